package cli

import (
	"fmt"

	"github.com/spf13/cobra"

	"hoverspot/internal/zoneimport"
)

func newZoneSourcesCommand() *cobra.Command {
	return newCommandGroup("sources", "Manage the official sources and the URLs that are refreshed daily",
		newZoneSourcesAddCommand(), newZoneSourcesListCommand(), newZoneSourcesRefreshCommand(), newZoneSourcesRemoveCommand())
}

func newZoneRefresher(environment Environment) zoneimport.Refresher {
	return zoneimport.Refresher{
		DB:         environment.DB,
		HTTPClient: zoneimport.NewHTTPClient(),
		Publisher:  environment.newPublisher(),
		Logger:     environment.Logger,
		Now:        environment.Now,
	}
}

func newZoneSourcesAddCommand() *cobra.Command {
	var flags zoneSourceFlags
	command := &cobra.Command{
		Use:   "add URL --source ID --country XX",
		Short: "Register or replace the URL of a source",
		Args:  cobra.ExactArgs(1),
		RunE: withEnvironment(func(command *cobra.Command, arguments []string, environment Environment) error {
			settings, err := flags.toSettings(command)
			if err != nil {
				return err
			}
			if err := zoneimport.RegisterFeed(environment.DB, settings, arguments[0]); err != nil {
				return err
			}
			command.Printf("Registered %s. A running server downloads it now, and then daily.\n", settings.SourceID)
			return nil
		}),
	}
	flags.addTo(command)
	return command
}

func newZoneSourcesListCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "list",
		Short: "List the official sources, with the result of their last refresh",
		Args:  cobra.NoArgs,
		RunE: withEnvironment(func(command *cobra.Command, _ []string, environment Environment) error {
			statuses, err := zoneimport.ListSources(environment.DB)
			if err != nil {
				return err
			}
			if len(statuses) == 0 {
				command.Println("There is no official source. Add one with `zones import` or `zones sources add`.")
			}
			for _, status := range statuses {
				command.Print(status.FormatText(environment.Now()))
			}
			return nil
		}),
	}
}

func newZoneSourcesRefreshCommand() *cobra.Command {
	var allowRemoval bool
	command := &cobra.Command{
		Use:   "refresh ID",
		Short: "Download and import the URL of a source now",
		Args:  cobra.ExactArgs(1),
		RunE: withEnvironment(func(command *cobra.Command, arguments []string, environment Environment) error {
			report, err := newZoneRefresher(environment).Refresh(command.Context(), arguments[0], allowRemoval)
			if err != nil {
				return fmt.Errorf("refresh %s: %w", arguments[0], err)
			}
			if report == nil {
				command.Println("The file has not changed.")
				return nil
			}
			command.Print(report.FormatText(false))
			return nil
		}),
	}
	command.Flags().BoolVar(&allowRemoval, "allow-removal", false, allowRemovalUsage)
	return command
}

func newZoneSourcesRemoveCommand() *cobra.Command {
	var deletesZones bool
	command := &cobra.Command{
		Use:   "remove ID",
		Short: "Unregister the URL of a source",
		Args:  cobra.ExactArgs(1),
		RunE: withEnvironment(func(command *cobra.Command, arguments []string, environment Environment) error {
			sourceID := arguments[0]
			if !deletesZones {
				if err := zoneimport.UnregisterFeed(environment.DB, sourceID); err != nil {
					return err
				}
				command.Printf("Unregistered %s. Its zones stay and are no longer refreshed; --delete-zones deletes them.\n", sourceID)
				return nil
			}
			changes, err := zoneimport.DeleteSource(environment.DB, sourceID, environment.Now())
			if err != nil {
				return err
			}
			command.Printf("Removed %s and %d polygons. Kept %d that a reviewer changed.\n", sourceID, changes.Removed, changes.Kept)
			zoneimport.PublishChange(command.Context(), environment.newPublisher())
			return nil
		}),
	}
	command.Flags().BoolVar(&deletesZones, "delete-zones", false, "also delete the source and its zones, which unpublishes its country")
	return command
}
