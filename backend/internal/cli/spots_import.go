package cli

import (
	"errors"
	"fmt"
	"os"

	"github.com/spf13/cobra"

	"hoverspot/internal/live"
	"hoverspot/internal/spotimport"
)

func newSpotsCommand() *cobra.Command {
	return newCommandGroup("spots", "Manage the spot catalogue", newSpotsImportCommand())
}

func newSpotsImportCommand() *cobra.Command {
	var isDryRun bool
	var encodingName string
	command := &cobra.Command{
		Use:   "import FILE",
		Short: "Add the spots of a CSV or GeoJSON file",
		Args:  cobra.ExactArgs(1),
		RunE: withEnvironment(func(command *cobra.Command, arguments []string, environment Environment) error {
			records, err := readSpotFile(arguments[0], encodingName)
			if err != nil {
				return err
			}
			plan, err := spotimport.BuildPlan(environment.DB, records)
			if err != nil {
				return err
			}
			if !isDryRun {
				if err := plan.Apply(environment.DB, environment.Now()); err != nil {
					return err
				}
				environment.newPublisher().Publish(command.Context(), live.Event{Type: live.SpotsChanged})
			}
			printSpotReport(command, plan.Report, isDryRun)
			if len(plan.Rejections) == len(records) {
				return errors.New("every row was rejected")
			}
			return nil
		}),
	}
	command.Flags().BoolVar(&isDryRun, "dry-run", false, "report the result and change nothing")
	command.Flags().StringVar(&encodingName, "encoding", "utf-8", "the character encoding of a file without a byte order mark")
	return command
}

func readSpotFile(path, encodingName string) ([]spotimport.Record, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	defer file.Close()
	records, err := spotimport.ReadRecords(file, encodingName)
	if err != nil {
		return nil, fmt.Errorf("read %s: %w", path, err)
	}
	return records, nil
}

func printSpotReport(command *cobra.Command, report spotimport.Report, isDryRun bool) {
	for _, problem := range report.Duplicates {
		command.Printf("line %d skipped: %s\n", problem.Line, problem.Cause)
	}
	for _, problem := range report.Rejections {
		command.Printf("line %d rejected: %s\n", problem.Line, problem.Cause)
	}
	command.Printf("%d added, %d changed, %d unchanged, %d skipped as duplicates, %d rejected\n",
		report.Added, report.Changed, report.Unchanged, len(report.Duplicates), len(report.Rejections))
	if isDryRun {
		command.Println("Dry run: nothing was written.")
	}
}
