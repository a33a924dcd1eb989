package zoneimport

import (
	"fmt"
	"strings"
	"time"
)

const maxListedFindingCount = 10

// FormatText returns the report for an operator. Unless isVerbose, it lists the first findings of each kind and every skipped zone.
func (report Report) FormatText(isVerbose bool) string {
	lines := []string{fmt.Sprintf("Read %d %s zones for source %s, data of %s.",
		report.FeatureCount, report.Format, report.Source.ID, report.Source.DataDate.UTC().Format(time.DateOnly))}
	lines = append(lines, formatFindings("Added", report.Added, isVerbose)...)
	lines = append(lines, formatFindings("Changed", report.Changed, isVerbose)...)
	lines = append(lines, formatFindings("Removed", report.Removed, isVerbose)...)
	lines = append(lines, formatFindings("Repaired", report.Repaired, isVerbose)...)
	lines = append(lines, formatFindings("Skipped", report.Skipped, true)...)
	polygons := report.Polygons
	lines = append(lines, fmt.Sprintf("Polygons: %d added, %d changed, %d removed, %d unchanged.",
		polygons.Added, polygons.Changed, polygons.Removed, polygons.Unchanged))
	lines = append(lines, report.listWarnings()...)
	lines = append(lines, report.describePublication())
	if report.IsDryRun {
		lines = append(lines, "Dry run: nothing was changed.")
	}
	return strings.Join(lines, "\n") + "\n"
}

func formatFindings(heading string, findings []Finding, listsAll bool) []string {
	lines := []string{fmt.Sprintf("%s: %d", heading, len(findings))}
	for index, finding := range findings {
		if !listsAll && index == maxListedFindingCount {
			return append(lines, fmt.Sprintf("  and %d more (--verbose lists them)", len(findings)-index))
		}
		lines = append(lines, "  "+finding.String())
	}
	return lines
}

func (report Report) listWarnings() []string {
	var warnings []string
	if !report.HasStatedDate {
		warnings = append(warnings, "Warning: the file states no date, so its modification time is the data date.")
	}
	if report.HasStatedDate && report.IsOlderEdition {
		warnings = append(warnings, "Warning: the file is older than the data that it replaces.")
	}
	if report.Polygons.Kept > 0 {
		warnings = append(warnings, fmt.Sprintf(
			"Warning: the authority changed or removed %d polygons that stay as a reviewer left them. Each new version is stored too.",
			report.Polygons.Kept))
	}
	if report.IsExpired {
		warnings = append(warnings, "Warning: most zones of the source have expired. Import a current file.")
	}
	return warnings
}

func (report Report) describePublication() string {
	subject := "The rule of " + report.Source.CountryCodes[0]
	switch rule := report.Rule; {
	case rule == nil:
		return subject + " is not published: the country has no rule."
	case rule.Published && report.Source.Partial:
		return subject + " is published by a reviewer or by another source, not by this one."
	case rule.Published && rule.PublishedUntil != nil:
		return subject + " is published until " + rule.PublishedUntil.UTC().Format(time.DateOnly) + ", when most zones expire."
	case rule.Published:
		return subject + " is published."
	default:
		return subject + " is not published: " + report.explainWithholding() + "."
	}
}

func (report Report) explainWithholding() string {
	switch {
	case report.Source.Partial:
		return "the source is partial"
	case report.UnreadCount > 0:
		return fmt.Sprintf("%d of the skipped zones may restrict flights", report.UnreadCount)
	case report.Excerpt != nil:
		return fmt.Sprintf("the file has zones at %d of the %d airports, so it is read as an excerpt "+
			"(repeat with --partial if it is one, or with --partial=false if it holds every zone)",
			report.Excerpt.CoveredCount, report.Excerpt.AirportCount)
	case report.IsExpired:
		return "most zones have expired"
	case !report.Rule.IsPublishable():
		return "flights need a permit, or the height limit is unknown"
	case report.Rule.PublicationOverride != nil && !*report.Rule.PublicationOverride:
		return "a reviewer withdrew it"
	default:
		return "another source of the country is incomplete or has expired"
	}
}
