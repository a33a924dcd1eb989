package cli

import (
	"fmt"
	"time"

	"github.com/spf13/cobra"

	"hoverspot/internal/account"
)

func newUsersCommand() *cobra.Command {
	return newCommandGroup("users", "Manage accounts", newSetRoleCommand(), newSetPlusCommand())
}

func newSetRoleCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "set-role EMAIL ROLE",
		Short: "Make an account a pilot or a reviewer",
		Args:  cobra.ExactArgs(2),
		RunE: withEnvironment(func(command *cobra.Command, arguments []string, environment Environment) error {
			email, role := arguments[0], account.Role(arguments[1])
			if err := account.SetRole(environment.DB, email, role); err != nil {
				return err
			}
			command.Printf("%s is now a %s.\n", email, role)
			return nil
		}),
	}
}

func newSetPlusCommand() *cobra.Command {
	var until string
	setPlus := &cobra.Command{
		Use:   "set-plus EMAIL --until DATE",
		Short: "Grant Plus through a date, or end it with a past date",
		Args:  cobra.ExactArgs(1),
		RunE: withEnvironment(func(command *cobra.Command, arguments []string, environment Environment) error {
			lastDay, err := time.Parse(time.DateOnly, until)
			if err != nil {
				return fmt.Errorf("--until is %q, expected a date as YYYY-MM-DD", until)
			}
			end := lastDay.AddDate(0, 0, 1).Add(-time.Second)
			if err := account.SetPlusUntil(environment.DB, arguments[0], end); err != nil {
				return err
			}
			command.Printf("Plus of %s ends at %s.\n", arguments[0], end.Format(time.RFC3339))
			return nil
		}),
	}
	setPlus.Flags().StringVar(&until, "until", "", "last day of Plus in UTC, as YYYY-MM-DD (required)")
	return setPlus
}
