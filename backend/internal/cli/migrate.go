package cli

import (
	"github.com/spf13/cobra"

	"hoverspot/internal/database"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply the pending database migrations",
		Args:  cobra.NoArgs,
		RunE: withUnmigratedEnvironment(func(command *cobra.Command, _ []string, environment Environment) error {
			pool, err := environment.DB.DB()
			if err != nil {
				return err
			}
			appliedCount, err := database.Migrate(command.Context(), pool)
			if err != nil {
				return err
			}
			command.Printf("Applied %d migrations.\n", appliedCount)
			return nil
		}),
	}
}
