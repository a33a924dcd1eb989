package seed

import (
	"fmt"
	"strings"

	"github.com/paulmach/orb"

	"hoverspot/internal/database"
	"hoverspot/internal/spot"
)

type spotRecord struct {
	ID          string  `csv:"id"`
	Name        string  `csv:"name"`
	Lat         float64 `csv:"lat"`
	Lng         float64 `csv:"lng"`
	Kind        string  `csv:"kind"`
	Styles      string  `csv:"styles"`
	Description string  `csv:"description"`
}

func (l loader) loadSpots() (string, error) {
	records, err := readCSV[spotRecord](l.files, spotFiles)
	if err != nil {
		return "", err
	}
	translationsByKey, err := l.readDescriptionTranslations()
	if err != nil {
		return "", err
	}
	entries := make([]spot.CatalogueEntry, len(records))
	ids := make(database.UUIDArray, len(records))
	seenKeys := map[string]bool{}
	for index, record := range records {
		entry := spot.CatalogueEntry{
			Key: record.ID, Name: record.Name, Description: record.Description, DescriptionTranslations: translationsByKey[record.ID],
			Point: orb.Point{record.Lng, record.Lat}, Kind: record.Kind, Styles: strings.Split(record.Styles, "|"),
		}
		if err := entry.Validate(); err != nil {
			return "", fmt.Errorf("spot %q: %w", record.ID, err)
		}
		if seenKeys[entry.Key] {
			return "", fmt.Errorf("spot id %q is used twice", record.ID)
		}
		seenKeys[entry.Key] = true
		entries[index], ids[index] = entry, entry.ID()
	}
	writtenCount, err := spot.UpsertCatalogue(l.tx, entries, true, l.now)
	if err != nil {
		return "", err
	}
	removed := l.tx.Where("seeded AND id <> ALL(?)", ids).Delete(&spot.Spot{})
	return fmt.Sprintf("%d added or changed, %d removed", writtenCount, removed.RowsAffected), removed.Error
}
