package zoneimport

import (
	"cmp"
	"fmt"
	"maps"
	"slices"

	"github.com/paulmach/orb"
	"gorm.io/gorm"

	"hoverspot/internal/airspace"
	"hoverspot/internal/geocoding"
)

const maxLocationSampleSize = 1000

// checkLocation refuses drafts unless most of them lie in the country. It relies on positions, because plain GeoJSON
// names no country and a file with swapped coordinates names the right one.
func checkLocation(db *gorm.DB, drafts []airspace.ZoneDraft, countryCode string) error {
	groups := slices.CompactFunc(slices.Clone(drafts), func(first, second airspace.ZoneDraft) bool { return first.GroupKey == second.GroupKey })
	var centers []orb.Point
	for index := 0; index < len(groups); index += 1 + len(groups)/maxLocationSampleSize {
		centers = append(centers, orb.Polygon(groups[index].Geometry).Bound().Center())
	}
	codes, err := geocoding.FindCountryCodes(db, centers)
	if err != nil {
		return err
	}
	countsByCode := map[string]int{}
	for _, code := range codes {
		countsByCode[*cmp.Or(code, new("no country"))]++
	}
	matchCount := countsByCode[countryCode]
	if 2*matchCount > len(centers) {
		return nil
	}
	delete(countsByCode, countryCode)
	otherCode := slices.MaxFunc(slices.Sorted(maps.Keys(countsByCode)), func(first, second string) int {
		return countsByCode[first] - countsByCode[second]
	})
	return fmt.Errorf("%w: %d of %d sampled zones lie in %s and %d in %s: check --country, and that positions are [longitude, latitude]",
		ErrRefused, matchCount, len(centers), countryCode, countsByCode[otherCode], otherCode)
}

// checkRetention refuses drafts that lack more than half of the unexpired zones of the source.
func checkRetention(storedGroups []zoneGroup, sourceID string, drafts []airspace.ZoneDraft) error {
	isSupplied := map[string]bool{}
	for _, draft := range drafts {
		isSupplied[sourceID+":"+draft.GroupKey] = true
	}
	unexpiredCount, missingCount := 0, 0
	for _, group := range storedGroups {
		if !group.IsUnexpired {
			continue
		}
		unexpiredCount++
		if !isSupplied[group.GroupID] {
			missingCount++
		}
	}
	if 2*missingCount > unexpiredCount {
		return fmt.Errorf("%w: the file lacks %d of the %d unexpired zones of source %q: if that is correct, repeat with --allow-removal",
			ErrRefused, missingCount, unexpiredCount, sourceID)
	}
	return nil
}
