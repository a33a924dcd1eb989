// Command devserver is the server with a fake receipt verifier, console mail and the demo seed.
// It is never deployed.
package main

import (
	"os"

	"github.com/spf13/cobra"

	"hoverspot/internal/cli"
)

func main() {
	var accountsPath string
	os.Exit(cli.Execute(cli.Options{
		AddSeedFlags: func(command *cobra.Command) {
			command.Flags().StringVar(&accountsPath, "accounts", "../dev/demo-accounts.json", "file with the test logins and their sample data")
		},
		AfterSeed: func(command *cobra.Command, arguments []string, environment cli.Environment) error {
			if err := seedDemoCoverage(command, arguments, environment); err != nil {
				return err
			}
			file, err := readDemoFile(accountsPath)
			if err != nil {
				return err
			}
			return seedDemoAccounts(command.Context(), environment.DB, environment.Config.MediaDirectory, file, environment.Now())
		},
		MailSender:      consoleMailSender{output: os.Stdout, logPath: "../.local/mail.log"},
		RateLimits:      newBrowserTestLimits(),
		ReceiptVerifier: fakeReceiptVerifier{},
	}))
}
