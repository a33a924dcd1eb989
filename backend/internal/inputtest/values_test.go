package inputtest_test

import (
	"encoding/json"
	"maps"
	"math"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

// object is a JSON object, or the parameters of a request by name.
type object = map[string]any

// specialText holds the characters that have a meaning in SQL, LIKE patterns, GORM placeholders, templates and headers.
const specialText = "🚁 ' \" % _ \\ ? @id $1\r\n{{.}} <b>"

var (
	wrongTypeValues = []any{nil, true, 1, "text", []any{}, object{}}

	textValues = []any{"", "   ", specialText, "a\x00b", "a\xffb", json.RawMessage(`"a\ud800b"`), strings.Repeat("a b", 30_000)}

	numberValues = []any{
		0, -1, 0.5, math.MaxInt32 + 1, math.MaxInt64, math.MaxFloat64, math.SmallestNonzeroFloat64,
		json.Number("1e999"), json.Number("1.0"), "NaN", "Infinity",
	}

	valuesByFormat = map[string][]any{
		"uuid": {uuid.Nil.String(), uuid.Max.String()},
		"date": {"0000-01-01", "0001-01-01", "9999-12-31", "2027-02-30"},
		"date-time": {
			"0000-01-01T00:00:00+23:59", "0001-01-01T00:00:00Z", "9999-12-31T23:59:59.999999999Z", "9999-12-31T23:59:59-23:59",
			"2027-02-30T00:00:00Z", "2016-12-31T23:59:60Z", "2027-01-01T00:00:00+24:00",
		},
	}

	bboxValues = []any{"-180,-90,180,90", "180,90,-180,90", "179.5,0,-179.5,1", "0,0,0,0", "0,1,1,0", "NaN,0,1,Inf", "0,0,1", "180,89,180,90"}
)

// deriveValues returns the malformed and boundary values of schema. Each differs from valid in one position.
func deriveValues(schema *openapi3.Schema, valid any) []any {
	var values []any
	switch {
	case schema.Type.Is(openapi3.TypeObject):
		values = deriveObjects(schema, valid.(object))
	case schema.Type.Is(openapi3.TypeArray):
		values = deriveArrays(schema, valid.([]any))
	case schema.Type.Is(openapi3.TypeString):
		values = deriveStrings(schema)
	case schema.Type.Is(openapi3.TypeNumber), schema.Type.Is(openapi3.TypeInteger):
		values = deriveNumbers(schema)
	}
	return slices.Concat(wrongTypeValues, values)
}

func deriveObjects(schema *openapi3.Schema, valid object) (values []any) {
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		withoutProperty := maps.Clone(valid)
		delete(withoutProperty, name)
		// encoding/json matches a key in any case, and the validator does not.
		values = append(values, withoutProperty, replaceProperty(withoutProperty, strings.ToUpper(name), math.MaxInt64))
		for _, value := range deriveValues(schema.Properties[name].Value, valid[name]) {
			values = append(values, replaceProperty(valid, name, value))
		}
	}
	return values
}

func deriveArrays(schema *openapi3.Schema, valid []any) []any {
	values := []any{valid[1:], slices.Repeat(valid[:1], 2), slices.Repeat(valid[:1], 1000)}
	for _, item := range deriveValues(schema.Items.Value, valid[0]) {
		values = append(values, slices.Concat([]any{item}, valid[1:]))
	}
	return values
}

func deriveStrings(schema *openapi3.Schema) []any {
	values := slices.Concat(textValues, valuesByFormat[schema.Format], schema.Enum)
	if schema.MinLength > 0 {
		values = append(values, strings.Repeat("a", int(schema.MinLength)))
	}
	if schema.MaxLength != nil {
		values = append(values, strings.Repeat("🚁", int(*schema.MaxLength)), strings.Repeat("a", int(*schema.MaxLength)+1))
	}
	return values
}

func deriveNumbers(schema *openapi3.Schema) []any {
	values := slices.Clone(numberValues)
	for _, limit := range []*float64{schema.Min, schema.Max} {
		if limit != nil {
			values = append(values, int(*limit)-1, int(*limit), int(*limit)+1)
		}
	}
	return values
}

func replaceProperty(original object, name string, value any) object {
	replaced := object{}
	maps.Copy(replaced, original)
	replaced[name] = value
	return replaced
}
