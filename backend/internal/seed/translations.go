package seed

import (
	"github.com/jszwec/csvutil"

	"hoverspot/internal/airspace"
)

type zoneTextRecord struct {
	SourceID string `csv:"source"`
	English  string `csv:"en"`
	French   string `csv:"fr"`
	German   string `csv:"de"`
}

type descriptionRecord struct {
	SpotKey string `csv:"id"`
	French  string `csv:"description_fr"`
	German  string `csv:"description_de"`
}

func (l loader) readSourceTranslations(sourceID string) (airspace.Translations, error) {
	records, err := readCSV[zoneTextRecord](l.files, zoneTranslationsFile)
	if err != nil {
		return nil, err
	}
	translations := airspace.Translations{"fr": {}, "de": {}}
	for _, record := range records {
		if record.SourceID != sourceID {
			continue
		}
		for language, text := range mapByLanguage(record.French, record.German) {
			translations[language][record.English] = text
		}
	}
	return translations, nil
}

// readDescriptionTranslations returns the descriptions by spot key and language. Their columns are optional.
func (l loader) readDescriptionTranslations() (map[string]map[string]string, error) {
	records, err := readRecords[descriptionRecord](l.files, spotFiles, csvutil.Unmarshal)
	if err != nil {
		return nil, err
	}
	translationsByKey := make(map[string]map[string]string, len(records))
	for _, record := range records {
		translationsByKey[record.SpotKey] = mapByLanguage(record.French, record.German)
	}
	return translationsByKey, nil
}

// mapByLanguage omits an empty text, so that the app shows the English one.
func mapByLanguage(french, german string) map[string]string {
	texts := map[string]string{}
	if french != "" {
		texts["fr"] = french
	}
	if german != "" {
		texts["de"] = german
	}
	return texts
}
