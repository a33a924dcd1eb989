package seed_test

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/jszwec/csvutil"
	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/language"

	"hoverspot/internal/dronemodel"
	"hoverspot/internal/geo"
	"hoverspot/internal/spot"
	"hoverspot/internal/testenv"
)

type catalogueRow struct {
	ID          string  `csv:"id"`
	Name        string  `csv:"name"`
	Lat         float64 `csv:"lat"`
	Lng         float64 `csv:"lng"`
	Country     string  `csv:"country"`
	Kind        string  `csv:"kind"`
	Styles      string  `csv:"styles"`
	Description string  `csv:"description"`
	French      string  `csv:"description_fr"`
	German      string  `csv:"description_de"`
}

func (r catalogueRow) point() orb.Point { return orb.Point{r.Lng, r.Lat} }

func listDataFiles(t *testing.T, pattern string) []string {
	t.Helper()
	paths, err := filepath.Glob(testenv.GetRepositoryPath("data/" + pattern))
	require.NoError(t, err)
	require.NotEmpty(t, paths)
	return paths
}

func readCSVFiles[Row any](t *testing.T, pattern string) []Row {
	t.Helper()
	var all []Row
	for _, path := range listDataFiles(t, pattern) {
		content, err := os.ReadFile(path)
		require.NoError(t, err)
		var rows []Row
		require.NoError(t, csvutil.Unmarshal(content, &rows), path)
		all = append(all, rows...)
	}
	return all
}

func readCatalogue(t *testing.T) []catalogueRow {
	t.Helper()
	return readCSVFiles[catalogueRow](t, "spots/*.csv")
}

func TestCatalogueFieldsAreWithinLimits(t *testing.T) {
	for _, row := range readCatalogue(t) {
		entry := spot.CatalogueEntry{Name: row.Name, Description: row.Description, Point: row.point(), Kind: row.Kind, Styles: strings.Split(row.Styles, "|")}
		assert.NoError(t, entry.Validate(), row.ID)
		assert.Regexp(t, "^"+strings.ToLower(row.Country)+"(-[a-z0-9]+)+$", row.ID)
		assert.NotEqual(t, spot.KindOther, row.Kind, row.ID)
		assert.NotEmpty(t, row.Description, row.ID)
	}
}

func TestCatalogueDescribesEverySpotInFrenchAndGerman(t *testing.T) {
	for _, row := range readCatalogue(t) {
		assert.NotContains(t, []string{row.French, row.German}, "", row.ID)
	}
}

func TestCatalogueRepeatsNoIDOrDescription(t *testing.T) {
	seen := map[string]bool{}
	for _, row := range readCatalogue(t) {
		for _, value := range []string{row.ID, row.Description} {
			assert.False(t, seen[value], "repeated: %s", value)
			seen[value] = true
		}
	}
}

func TestCatalogueHasNoTwoSpotsWithin200Metres(t *testing.T) {
	rows := readCatalogue(t)
	var closePairs []string
	for index, row := range rows {
		for _, other := range rows[:index] {
			if geo.MeasureDistanceM(row.point(), other.point()) <= 200 {
				closePairs = append(closePairs, row.ID+" and "+other.ID)
			}
		}
	}
	assert.Empty(t, closePairs)
}

func TestCatalogueHas2000SpotsIn90Countries(t *testing.T) {
	rows := readCatalogue(t)
	countries := map[string]bool{}
	for _, row := range rows {
		countries[row.Country] = true
	}
	assert.GreaterOrEqual(t, len(rows), 2000)
	assert.GreaterOrEqual(t, len(countries), 90)
}

func TestCatalogueHas100SpotsOnEachInhabitedContinent(t *testing.T) {
	rows := readCatalogue(t)
	m49CodeByContinent := map[string]string{
		"Africa": "002", "Asia": "142", "Europe": "150", "North America": "003", "Oceania": "009", "South America": "005",
	}
	for continent, m49Code := range m49CodeByContinent {
		var spotCount int
		for _, row := range rows {
			if language.MustParseRegion(m49Code).Contains(language.MustParseRegion(row.Country)) {
				spotCount++
			}
		}
		assert.GreaterOrEqual(t, spotCount, 100, continent)
	}
}

func TestCatalogueHas250SpotsOfEachStyle(t *testing.T) {
	countByStyle := map[string]int{}
	for _, row := range readCatalogue(t) {
		for style := range strings.SplitSeq(row.Styles, "|") {
			countByStyle[style]++
		}
	}
	for _, style := range spot.Styles {
		assert.GreaterOrEqual(t, countByStyle[style], 250, style)
	}
}

func TestAtLeast400NoFlyAreasGiveAuthorityAndReason(t *testing.T) {
	var areaCount int
	for _, path := range listDataFiles(t, "no-fly-areas/*.json") {
		for _, area := range readJSONFile[[]struct{ ID, Name, Type, Authority, Notes string }](t, path) {
			areaCount++
			assert.NotContains(t, []string{area.ID, area.Name, area.Authority, area.Notes}, "", area.ID)
			assert.Contains(t, []string{"prohibited", "restricted", "nature"}, area.Type, area.ID)
		}
	}
	assert.GreaterOrEqual(t, areaCount, 400)
}

func TestAtLeast88CountryRulesAreConsistent(t *testing.T) {
	rules := readJSONFile[[]struct {
		CountryCode, Registration, Summary, Authority string
		RegistrationAboveG                            *int
		SummaryTranslations                           map[string]string
	}](t, testenv.GetRepositoryPath("data/country-rules.json"))

	assert.GreaterOrEqual(t, len(rules), 88)
	for _, rule := range rules {
		assert.Equal(t, rule.Registration == "by_weight", rule.RegistrationAboveG != nil, rule.CountryCode)
		texts := []string{rule.Authority, rule.Summary, rule.SummaryTranslations["fr"], rule.SummaryTranslations["de"]}
		assert.NotContains(t, texts, "", rule.CountryCode)
	}
}

func TestAtLeast90DroneModelsHaveValidIDAndClass(t *testing.T) {
	models := readCSVFiles[dronemodel.Model](t, "drone-models.csv")

	assert.GreaterOrEqual(t, len(models), 90)
	for _, model := range models {
		assert.Regexp(t, "^[a-z0-9-]{1,80}$", model.ID)
		if model.Class != nil {
			assert.Regexp(t, "^C[0-6]$", *model.Class, model.ID)
		}
	}
}
