// Package cli defines the commands that cmd/hoverspot and cmd/devserver share, one file each.
package cli

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	redislogging "github.com/redis/go-redis/v9/logging"
	"github.com/spf13/cobra"

	"hoverspot/internal/mail"
	"hoverspot/internal/ratelimit"
	"hoverspot/internal/subscription"
)

// Options holds what differs between the production and the development binary.
type Options struct {
	// AfterSeed runs at the end of the seed command when it is set.
	AfterSeed RunFunc
	// AddSeedFlags declares the flags of AfterSeed when it is set.
	AddSeedFlags func(seedCommand *cobra.Command)
	// MailSender replaces SMTP when it is set.
	MailSender      mail.Sender
	RateLimits      ratelimit.Limits
	ReceiptVerifier subscription.ReceiptVerifier
}

// NewProductionOptions returns the options of the production binary.
func NewProductionOptions() Options {
	return Options{RateLimits: ratelimit.NewDefaultLimits(), ReceiptVerifier: subscription.RefusingVerifier{}}
}

// NewRootCommand returns the command tree.
func NewRootCommand(options Options) *cobra.Command {
	root := &cobra.Command{
		Use:           "hoverspot",
		Short:         "The Hoverspot server and its operator commands",
		SilenceUsage:  true,
		SilenceErrors: true,
	}
	root.AddCommand(
		newMigrateCommand(),
		newSeedCommand(options),
		newSpotsCommand(),
		newServeCommand(options),
		newUsersCommand(),
		newZonesCommand(),
	)
	return root
}

// Execute runs the command that the process arguments name, until SIGINT or SIGTERM, and returns the exit code.
func Execute(options Options) int {
	// go-redis prints each failed connection as plain text, and also returns the error to a caller that logs it.
	redislogging.Disable()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	if err := NewRootCommand(options).ExecuteContext(ctx); err != nil {
		fmt.Fprintln(os.Stderr, "Error:", err)
		return 1
	}
	return 0
}
