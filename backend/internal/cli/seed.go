package cli

import (
	"os"

	"github.com/spf13/cobra"

	"hoverspot/internal/seed"
)

func newSeedCommand(options Options) *cobra.Command {
	seedCommand := &cobra.Command{
		Use:   "seed",
		Short: "Load the files in DATA_DIRECTORY that changed since the last run",
		Args:  cobra.NoArgs,
		RunE: withEnvironment(func(command *cobra.Command, arguments []string, environment Environment) error {
			files := os.DirFS(environment.Config.DataDirectory)
			if err := seed.Run(environment.DB, files, environment.Now(), command.Printf); err != nil {
				return err
			}
			if options.AfterSeed == nil {
				return nil
			}
			return options.AfterSeed(command, arguments, environment)
		}),
	}
	if options.AddSeedFlags != nil {
		options.AddSeedFlags(seedCommand)
	}
	return seedCommand
}
