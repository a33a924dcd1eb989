package cli

import (
	"fmt"
	"os"
	"strings"

	"github.com/spf13/cobra"

	"hoverspot/internal/zoneimport"
	"hoverspot/internal/zoneimport/zonefile"
)

const allowRemovalUsage = "accept a file that lacks most of the source's zones"

func newZonesCommand() *cobra.Command {
	return newCommandGroup("zones", "Import official zones and keep them current", newZonesImportCommand(), newZoneSourcesCommand())
}

func newZonesImportCommand() *cobra.Command {
	var flags zoneSourceFlags
	var options zoneimport.Options
	var isVerbose bool
	command := &cobra.Command{
		Use:     "import FILE --source ID --country XX",
		Short:   "Replace the zones of a source with an ED-269, ED-318 or GeoJSON file, plain or zipped",
		Example: "  hoverspot zones import zones.json --source fr-sia --country FR --name \"SIA UAS zones\" --dry-run",
		Args:    cobra.ExactArgs(1),
		RunE: withEnvironment(func(command *cobra.Command, arguments []string, environment Environment) (err error) {
			if options.SourceSettings, err = flags.toSettings(command); err != nil {
				return err
			}
			report, err := importZoneFile(environment, arguments[0], options)
			if err != nil {
				return fmt.Errorf("import %s: %w", arguments[0], err)
			}
			command.Print(report.FormatText(isVerbose))
			if !options.DryRun {
				zoneimport.PublishChange(command.Context(), environment.newPublisher())
			}
			return nil
		}),
	}
	flags.addTo(command)
	command.Flags().BoolVar(&options.DryRun, "dry-run", false, "print the report and change nothing")
	command.Flags().BoolVar(&options.AllowRemoval, "allow-removal", false, allowRemovalUsage)
	command.Flags().BoolVar(&isVerbose, "verbose", false, "list every added, changed, removed and repaired zone")
	return command
}

func importZoneFile(environment Environment, filePath string, options zoneimport.Options) (zoneimport.Report, error) {
	info, err := os.Stat(filePath)
	if err != nil {
		return zoneimport.Report{}, err
	}
	content, err := zonefile.ReadFile(filePath)
	if err != nil {
		return zoneimport.Report{}, err
	}
	options.FileDate = info.ModTime()
	return zoneimport.Import(environment.DB, content, options, environment.Now())
}

// zoneSourceFlags are the flags that describe a source, in `zones import` and `zones sources add`.
type zoneSourceFlags struct {
	sourceID, countryCode, mapping, name, attribution string
	isPartial                                         bool
}

func (flags *zoneSourceFlags) addTo(command *cobra.Command) {
	set := command.Flags()
	set.StringVar(&flags.sourceID, "source", "", "id of the source, such as fr-sia (required)")
	set.StringVar(&flags.countryCode, "country", "", "ISO 3166-1 alpha-2 code of the country (required)")
	set.StringVar(&flags.mapping, "mapping", "", "field mapping for plain GeoJSON: de-dipul, ro-romatsa, us-faa-uasfm or a .json file")
	set.StringVar(&flags.name, "name", "", "name of the source that pilots see")
	set.StringVar(&flags.attribution, "attribution", "", "credit that the licence of the data requires")
	set.BoolVar(&flags.isPartial, "partial", false,
		"the source lacks some zones and publishes no rule; kept until --partial=false, which also skips the test for an excerpt")
	cobra.CheckErr(command.MarkFlagRequired("source"))
	cobra.CheckErr(command.MarkFlagRequired("country"))
}

func (flags *zoneSourceFlags) toSettings(command *cobra.Command) (settings zoneimport.SourceSettings, err error) {
	settings = zoneimport.SourceSettings{
		SourceID:    flags.sourceID,
		CountryCode: strings.ToUpper(flags.countryCode),
		Name:        strings.TrimSpace(flags.name),
		Attribution: strings.TrimSpace(flags.attribution),
	}
	if command.Flags().Changed("partial") {
		settings.Partial = &flags.isPartial
	}
	if flags.mapping != "" {
		settings.Mapping, err = zonefile.LoadMapping(flags.mapping)
	}
	return settings, err
}
