package zoneimport

import (
	"fmt"
	"strings"
	"time"

	"gorm.io/gorm"

	"hoverspot/internal/airspace"
	"hoverspot/internal/zoneimport/zonefile"
)

// Finding names a published zone, with the reasons for which it was repaired or skipped.
type Finding struct {
	Label   string
	Reasons []string
}

func newFinding(feature zonefile.Feature, reasons ...string) Finding {
	label := fmt.Sprintf("feature %d", feature.Index)
	if feature.Identifier != "" || feature.Name != "" {
		label = fmt.Sprintf("%s (%s)", formatLabel(feature.Identifier, feature.Name), label)
	}
	return Finding{Label: label, Reasons: reasons}
}

func formatLabel(identifier, name string) string {
	if name == identifier {
		return name
	}
	return strings.TrimSpace(identifier + " " + name)
}

func (finding Finding) String() string {
	if len(finding.Reasons) == 0 {
		return finding.Label
	}
	return finding.Label + ": " + strings.Join(finding.Reasons, "; ")
}

// Report describes an import. Its findings count published zones, each of which is stored as one or more polygons.
type Report struct {
	Format       zonefile.Format
	IsDryRun     bool
	FeatureCount int
	Polygons     airspace.ZoneChanges

	Added, Changed, Removed, Repaired, Skipped []Finding
	// UnreadCount counts the skipped zones that may restrict flights. Any of them withholds the publication.
	UnreadCount int
	// Excerpt is set when the file omits so many airports that it withholds the publication.
	Excerpt *AirportCoverage

	HasStatedDate  bool
	IsOlderEdition bool
	// Source and Rule are as the import left them. Rule is nil when the country has none.
	Source    airspace.Source
	IsExpired bool
	Rule      *airspace.CountryRule
}

// zoneGroup summarizes the stored polygons of one published zone.
type zoneGroup struct {
	GroupID     string
	Name        string
	Digest      string
	IsUnexpired bool
}

func readGroups(db *gorm.DB, sourceID string, now time.Time) ([]zoneGroup, error) {
	var groups []zoneGroup
	err := db.Raw(`
		SELECT group_id, min(name) AS name, md5(string_agg(id::text || version, ',' ORDER BY id)) AS digest,
			bool_or(reviewed_at IS NULL AND (valid_to IS NULL OR valid_to >= ?)) AS is_unexpired
		FROM zones WHERE source_id = ? GROUP BY group_id ORDER BY group_id`, now, sourceID).Scan(&groups).Error
	if err != nil {
		return nil, fmt.Errorf("read zones of source %q: %w", sourceID, err)
	}
	return groups, nil
}

// readOutcome completes the report from the database, after the zones were replaced.
func (report *Report) readOutcome(tx *gorm.DB, sourceID string, groupsBefore []zoneGroup, now time.Time) error {
	if err := tx.Take(&report.Source, "id = ?", sourceID).Error; err != nil {
		return fmt.Errorf("read source %q: %w", sourceID, err)
	}
	report.IsExpired = report.Source.IsExpired(now)
	groupsAfter, err := readGroups(tx, sourceID, now)
	if err != nil {
		return err
	}
	report.compareGroups(groupsBefore, groupsAfter)
	report.Rule, err = airspace.FindCountryRule(tx, report.Source.CountryCodes[0], now)
	return err
}

func (report *Report) compareGroups(groupsBefore, groupsAfter []zoneGroup) {
	describe := func(group zoneGroup) Finding {
		return Finding{Label: formatLabel(strings.TrimPrefix(group.GroupID, report.Source.ID+":"), group.Name)}
	}
	remainingDigests := make(map[string]string, len(groupsBefore))
	for _, group := range groupsBefore {
		remainingDigests[group.GroupID] = group.Digest
	}
	for _, group := range groupsAfter {
		if digest, existed := remainingDigests[group.GroupID]; !existed {
			report.Added = append(report.Added, describe(group))
		} else if digest != group.Digest {
			report.Changed = append(report.Changed, describe(group))
		}
		delete(remainingDigests, group.GroupID)
	}
	for _, group := range groupsBefore {
		if _, isRemoved := remainingDigests[group.GroupID]; isRemoved {
			report.Removed = append(report.Removed, describe(group))
		}
	}
}
