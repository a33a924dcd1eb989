package cli

import "github.com/spf13/cobra"

// newCommandGroup returns a parent command. Without RunE, cobra exits with code 0 for a misspelled subcommand.
func newCommandGroup(name, summary string, subcommands ...*cobra.Command) *cobra.Command {
	group := &cobra.Command{
		Use:   name,
		Short: summary,
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return command.Help() },
	}
	group.AddCommand(subcommands...)
	return group
}
