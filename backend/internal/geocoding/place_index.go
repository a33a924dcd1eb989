package geocoding

import (
	"cmp"
	"fmt"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/lib/pq"
	"gorm.io/gorm"

	"hoverspot/internal/database"
	"hoverspot/internal/searchtext"
)

const (
	nameBatchSize = 50_000
	// alternateNameDivisor lowers the rank of a place that a prefix matches only by an alternate name.
	alternateNameDivisor = 30
)

// PlaceEntry is a place with the other names that the search accepts for it.
type PlaceEntry struct {
	Place
	AlternateNames []string
}

type placeName struct {
	searchName string
	place      *Place
	isPrimary  bool
}

type placePrefix struct {
	Prefix   string
	PlaceIDs pq.Int64Array `gorm:"column:place_ids;type:integer[]"`
}

// ReplacePlaces replaces the places and their search index. Call it in a transaction.
func ReplacePlaces(tx *gorm.DB, entries []PlaceEntry) error {
	// DELETE, unlike TRUNCATE, does not block the searches of a running server.
	if err := tx.Exec("DELETE FROM places; DELETE FROM place_names; DELETE FROM place_prefixes").Error; err != nil {
		return fmt.Errorf("delete places: %w", err)
	}
	places := make([]Place, len(entries))
	for index, entry := range entries {
		places[index] = entry.Place
	}
	if err := tx.CreateInBatches(places, database.BatchSize).Error; err != nil {
		return fmt.Errorf("insert places: %w", err)
	}
	names := listSortedNames(entries)
	for batch := range slices.Chunk(names, nameBatchSize) {
		if err := insertNames(tx, batch); err != nil {
			return fmt.Errorf("insert place names: %w", err)
		}
	}
	if err := tx.CreateInBatches(listFrequentPrefixes(names, ""), database.BatchSize).Error; err != nil {
		return fmt.Errorf("insert place prefixes: %w", err)
	}
	return nil
}

func listSortedNames(entries []PlaceEntry) []placeName {
	var names []placeName
	for index := range entries {
		entry := &entries[index]
		seen := map[string]bool{"": true}
		for position, name := range append([]string{entry.Name}, entry.AlternateNames...) {
			if searchName := searchtext.Normalize(name); !seen[searchName] {
				seen[searchName] = true
				names = append(names, placeName{searchName: searchName, place: &entry.Place, isPrimary: position == 0})
			}
		}
	}
	slices.SortFunc(names, func(a, b placeName) int { return strings.Compare(a.searchName, b.searchName) })
	return names
}

// insertNames passes one array per column, which is several times faster than a multi-row INSERT.
func insertNames(tx *gorm.DB, names []placeName) error {
	var searchNames pq.StringArray
	var primaryFlags pq.BoolArray
	var placeIDs, populations, cells pq.Int64Array
	for _, name := range names {
		searchNames = append(searchNames, name.searchName)
		primaryFlags = append(primaryFlags, name.isPrimary)
		placeIDs = append(placeIDs, int64(name.place.ID))
		populations = append(populations, int64(name.place.Population))
		cells = append(cells, computeCell(name.place.Lat, name.place.Lng))
	}
	return tx.Exec(`
		INSERT INTO place_names (search_name, is_primary, place_id, population, cell)
		SELECT * FROM unnest(?::text[], ?::boolean[], ?::integer[], ?::integer[], ?::integer[])`,
		searchNames, primaryFlags, placeIDs, populations, cells).Error
}

// listFrequentPrefixes returns the extensions of parent that more than maxScannedNames names start with.
// The names are sorted and all start with parent.
func listFrequentPrefixes(names []placeName, parent string) []placePrefix {
	var prefixes []placePrefix
	for len(names) > 0 {
		_, size := utf8.DecodeRuneInString(names[0].searchName[len(parent):])
		prefix := names[0].searchName[:len(parent)+size]
		count := 1
		for size > 0 && count < len(names) && strings.HasPrefix(names[count].searchName, prefix) {
			count++
		}
		if count > maxScannedNames {
			prefixes = append(prefixes, placePrefix{Prefix: prefix, PlaceIDs: listLargestPlaceIDs(names[:count])})
			prefixes = append(prefixes, listFrequentPrefixes(names[:count], prefix)...)
		}
		names = names[count:]
	}
	return prefixes
}

func listLargestPlaceIDs(names []placeName) pq.Int64Array {
	computeWeight := func(name placeName) int {
		if name.isPrimary {
			return name.place.Population
		}
		return name.place.Population / alternateNameDivisor
	}
	ranked := slices.Clone(names)
	slices.SortFunc(ranked, func(a, b placeName) int { return cmp.Compare(computeWeight(b), computeWeight(a)) })
	var ids pq.Int64Array
	for _, name := range ranked {
		if id := int64(name.place.ID); len(ids) < candidateCount && !slices.Contains(ids, id) {
			ids = append(ids, id)
		}
	}
	return ids
}
