// Command devserver is the server with the development stand-ins and the demo seed. It is never deployed.
package main

import (
	"os"

	"hoverspot/internal/cli"
)

func main() {
	os.Exit(cli.Execute(cli.Options{
		AfterSeed:       seedDemoCoverage,
		MailSender:      consoleMailSender{output: os.Stdout},
		RateLimits:      newBrowserTestLimits(),
		ReceiptVerifier: fakeReceiptVerifier{},
	}))
}
