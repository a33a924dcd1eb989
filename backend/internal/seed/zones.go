package seed

import (
	"fmt"

	"github.com/paulmach/orb"

	"hoverspot/internal/airspace"
	"hoverspot/internal/geo"
)

// buildDrafts returns one draft for each polygon of the zone with key.
func buildDrafts(key string, content airspace.ZoneContent, polygons []orb.Polygon) []airspace.ZoneDraft {
	drafts := make([]airspace.ZoneDraft, len(polygons))
	for index, polygon := range polygons {
		content.Geometry = geo.Polygon(polygon)
		drafts[index] = airspace.ZoneDraft{Key: fmt.Sprintf("%s/%d", key, index), GroupKey: key, ZoneContent: content}
	}
	return drafts
}

func (l loader) replaceEstimatedZones(source airspace.Source, drafts []airspace.ZoneDraft) (string, error) {
	translations, err := l.readSourceTranslations(source.ID)
	if err != nil {
		return "", err
	}
	source.Kind, source.Translations = airspace.SourceEstimated, translations
	changes, err := airspace.ReplaceSourceZones(l.tx, source, drafts, l.now)
	if err != nil {
		return "", err
	}
	summary := fmt.Sprintf("%d added, %d changed, %d removed", changes.Added, changes.Changed, changes.Removed)
	if changes.Kept > 0 {
		summary += fmt.Sprintf(", %d kept as reviewers edited them", changes.Kept)
	}
	return summary, l.tx.Exec("ANALYZE zones").Error
}
