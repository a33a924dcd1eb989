package spotimport

import (
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"unicode"

	"github.com/paulmach/orb"
	"golang.org/x/text/unicode/norm"

	"hoverspot/internal/searchtext"
	"hoverspot/internal/spot"
)

type field string

const (
	nameField        field = "name"
	latField         field = "latitude"
	lngField         field = "longitude"
	descriptionField field = "description"
	kindField        field = "kind"
	stylesField      field = "styles"
)

var requiredFields = []field{nameField, latField, lngField}

// summaryRowNames label rows whose sums of coordinates can look like a valid position.
var summaryRowNames = []string{"total", "totals", "grand total", "subtotal", "sum", "average"}

// labelsByField lists the accepted column and property names, normalized and in order of preference.
var labelsByField = map[field][]string{
	nameField:        {"name", "spot name", "title", "spot"},
	latField:         {"latitude", "lat", "latitude deg", "y"},
	lngField:         {"longitude", "lng", "lon", "long", "longitude deg", "x"},
	descriptionField: {"description", "desc"},
	kindField:        {"kind"},
	stylesField:      {"styles", "style"},
}

// coordinatePattern matches decimal degrees with an optional degree sign and hemisphere.
var coordinatePattern = regexp.MustCompile(`^([+-]?(?:\d+\.?\d*|\.\d+)(?:E[+-]?\d+)?)\s*°?\s*([NSEW]?)$`)

// matchFields returns the index in labels of each field that it names.
func matchFields(labels []string) map[field]int {
	normalized := make([]string, len(labels))
	for index, label := range labels {
		normalized[index] = searchtext.Normalize(label)
	}
	indexByField := map[field]int{}
	for name, acceptedLabels := range labelsByField {
		for _, label := range slices.Backward(acceptedLabels) {
			if index := slices.Index(normalized, label); index >= 0 {
				indexByField[name] = index
			}
		}
	}
	return indexByField
}

func (r Record) parseEntry() (spot.CatalogueEntry, error) {
	if r.err != nil {
		return spot.CatalogueEntry{}, r.err
	}
	for _, name := range requiredFields {
		if strings.TrimSpace(r.values[name]) == "" {
			return spot.CatalogueEntry{}, fmt.Errorf("%s is missing", name)
		}
	}
	point, err := r.parsePoint()
	if err != nil {
		return spot.CatalogueEntry{}, err
	}
	entry := spot.CatalogueEntry{
		Name:        strings.Join(strings.Fields(norm.NFC.String(r.values[nameField])), " "),
		Description: strings.TrimSpace(norm.NFC.String(r.values[descriptionField])),
		Point:       point,
		Kind:        searchtext.Normalize(r.values[kindField]),
		Styles:      parseStyles(r.values[stylesField]),
	}
	if strings.ContainsFunc(entry.Name+entry.Description, isNonSpaceControl) {
		return spot.CatalogueEntry{}, errors.New("the name or the description contains a control character")
	}
	if slices.Contains(summaryRowNames, searchtext.Normalize(entry.Name)) {
		return spot.CatalogueEntry{}, fmt.Errorf("%q is the summary row of a spreadsheet", entry.Name)
	}
	if !slices.Contains(spot.Kinds, entry.Kind) {
		entry.Kind = spot.KindOther
	}
	// An id column is ignored, because two files can number their rows alike. 4 decimals are about 10 m.
	entry.Key = fmt.Sprintf("import/%.4f/%.4f/%s", point.Lat(), point.Lon(), searchtext.Normalize(entry.Name))
	return entry, entry.Validate()
}

func isNonSpaceControl(character rune) bool {
	return unicode.IsControl(character) && !unicode.IsSpace(character)
}

func (r Record) parsePoint() (orb.Point, error) {
	lat, err := r.parseCoordinate(latField, "N", "S")
	if err != nil {
		return orb.Point{}, err
	}
	lng, err := r.parseCoordinate(lngField, "E", "W")
	if err != nil {
		return orb.Point{}, err
	}
	if lat == 0 && lng == 0 {
		return orb.Point{}, errors.New("the coordinates are 0, 0, which tools write for an unknown position")
	}
	return orb.Point{lng, lat}, nil
}

func (r Record) parseCoordinate(name field, positiveHemisphere, negativeHemisphere string) (float64, error) {
	text := strings.ToUpper(strings.TrimSpace(norm.NFKC.String(r.values[name])))
	match := coordinatePattern.FindStringSubmatch(coordinateReplacer.Replace(text))
	invalid := func() error { return fmt.Errorf("%s %.40q is not a number in decimal degrees", name, r.values[name]) }
	if match == nil {
		return 0, invalid()
	}
	degrees, err := strconv.ParseFloat(match[1], 64)
	switch hemisphere := match[2]; {
	case err == nil && hemisphere == "", err == nil && degrees >= 0 && hemisphere == positiveHemisphere:
		return degrees, nil
	case err == nil && degrees >= 0 && hemisphere == negativeHemisphere:
		return -degrees, nil
	default:
		return 0, invalid()
	}
}

// coordinateReplacer accepts a decimal comma and a typographic minus sign. A coordinate has no thousands separator.
var coordinateReplacer = strings.NewReplacer(",", ".", "−", "-", "–", "-")

// parseStyles returns the distinct styles in a list with any separator, in alphabetical order.
func parseStyles(text string) []string {
	styles := strings.Fields(strings.ReplaceAll(searchtext.Normalize(text), "mini quad", "miniquad"))
	slices.Sort(styles)
	return slices.Compact(styles)
}
