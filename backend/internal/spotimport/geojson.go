package spotimport

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"maps"
	"slices"
	"strconv"
	"strings"
)

func readGeoJSON(text []byte) ([]Record, error) {
	var document struct {
		Type     string
		Features []json.RawMessage
	}
	if err := json.Unmarshal(text, &document); err != nil {
		if syntaxError, ok := errors.AsType[*json.SyntaxError](err); ok {
			return nil, fmt.Errorf("line %d: invalid JSON: %w", countLines(text[:syntaxError.Offset])+1, err)
		}
		return nil, fmt.Errorf("invalid GeoJSON: %w", err)
	}
	if document.Type == "Feature" {
		document.Features = []json.RawMessage{text}
	} else if document.Type != "FeatureCollection" {
		return nil, fmt.Errorf("the GeoJSON type is %q, expected FeatureCollection or Feature", document.Type)
	}
	records := make([]Record, len(document.Features))
	line := 1
	for index, feature := range document.Features {
		before, after, _ := bytes.Cut(text, feature)
		line += countLines(before)
		values, err := readFeature(feature)
		if err != nil {
			err = fmt.Errorf("feature %d: %w", index+1, err)
		}
		records[index] = Record{Line: line, values: values, err: err}
		text, line = after, line+countLines(feature)
	}
	return records, nil
}

func readFeature(encoded json.RawMessage) (map[field]string, error) {
	var feature struct {
		Properties map[string]any
		Geometry   *struct {
			Type        string
			Coordinates json.RawMessage
		}
	}
	if err := json.Unmarshal(encoded, &feature); err != nil {
		return nil, err
	}
	if feature.Geometry == nil {
		return nil, errors.New("the geometry is missing")
	}
	position, err := readPosition(feature.Geometry.Type, feature.Geometry.Coordinates)
	if err != nil {
		return nil, err
	}
	values := map[field]string{}
	keys := slices.Sorted(maps.Keys(feature.Properties))
	for name, index := range matchFields(keys) {
		values[name] = formatProperty(feature.Properties[keys[index]])
	}
	values[lngField], values[latField] = formatProperty(position[0]), formatProperty(position[1])
	return values, nil
}

// readPosition also accepts a MultiPoint of one position, which GIS tools write for point layers.
func readPosition(geometryType string, coordinates json.RawMessage) ([]any, error) {
	var position []any
	if err := json.Unmarshal(coordinates, &position); err == nil && geometryType == "MultiPoint" && len(position) == 1 {
		position, _ = position[0].([]any)
	} else if geometryType != "Point" {
		return nil, fmt.Errorf("the geometry is a %s, expected a Point", geometryType)
	}
	if len(position) < 2 {
		return nil, errors.New("the coordinates are not [longitude, latitude]")
	}
	return position, nil
}

func formatProperty(value any) string {
	switch typed := value.(type) {
	case string:
		return typed
	case float64:
		return strconv.FormatFloat(typed, 'f', -1, 64)
	case []any:
		items := make([]string, len(typed))
		for index, item := range typed {
			items[index] = formatProperty(item)
		}
		return strings.Join(items, "|")
	default:
		return ""
	}
}
