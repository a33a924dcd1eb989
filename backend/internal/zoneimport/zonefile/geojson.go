package zonefile

import (
	"cmp"
	"encoding/json"
	"fmt"
	"strings"
)

type geoJSONFeature struct {
	Properties map[string]property `json:"properties"`
	Geometry   list[geometry]      `json:"geometry"`
}

// property is a text that reads a value of any other structure as empty, because most properties are unused.
type property struct{ value text }

func (decoded *property) UnmarshalJSON(data []byte) error {
	if decoded.value.UnmarshalJSON(data) != nil {
		decoded.value = ""
	}
	return nil
}

func (mapping *Mapping) parseFeature(rawFeature json.RawMessage) (Feature, Format) {
	var decoded geoJSONFeature
	if err := json.Unmarshal(rawFeature, &decoded); err != nil {
		return newUnreadableFeature(describeDecodeError(err)), ""
	}
	properties := decoded.Properties
	identifier, hasIdentifier := properties[mapping.IdentifierProperty]
	if !hasIdentifier {
		return newUnreadableFeature(fmt.Errorf("property %q is missing", mapping.IdentifierProperty)), ""
	}
	feature := Feature{
		Identifier:   cleanLine(identifier.value),
		Restriction:  parseRestriction(text(mapping.Restriction)),
		Reasons:      []string{text(mapping.Reason).toToken()},
		Message:      cleanProse(properties[mapping.NotesProperty].value, nil),
		Conditions:   mapping.Conditions,
		Authority:    mapping.Authority,
		AuthorityURL: parseWebAddress(text(mapping.AuthorityURL)),
		Periods:      []Period{{}},
	}
	for _, name := range mapping.NameProperties {
		feature.Name = cmp.Or(feature.Name, cleanLine(properties[name].value))
	}
	feature.applyOverrides(mapping.Overrides, properties)
	if mapping.Ceiling != nil {
		feature.CeilingM = new(feature.parseCeiling(mapping.Ceiling.toLayer(properties)))
	}
	feature.addGeometries(decoded.Geometry, mapping.findLayer(properties))
	return feature, FormatGeoJSON
}

func (feature *Feature) applyOverrides(overrides []Override, properties map[string]property) {
	for _, override := range overrides {
		value := strings.ToLower(string(properties[override.Property].value))
		if !strings.Contains(value, strings.ToLower(override.Contains)) {
			continue
		}
		feature.Conditions = cmp.Or(override.Conditions, feature.Conditions)
		if override.Restriction != "" {
			feature.Restriction = parseRestriction(text(override.Restriction))
		}
	}
}

// parseCeiling returns 0, the stricter reading, for a value that is not a height above ground.
func (feature *Feature) parseCeiling(limits *layer) float64 {
	ceiling, err := limits.parseAltitude()
	if err != nil || ceiling.Reference != ReferenceGround || ceiling.AltitudeM < 0 {
		feature.AddRepair(fmt.Sprintf("ceiling %.40q is not a height above ground and was read as 0", limits.Lower))
		return 0
	}
	return ceiling.AltitudeM
}

func (mapping *Mapping) findLayer(properties map[string]property) *layer {
	for _, floor := range mapping.Floors {
		if limits := floor.toLayer(properties); limits.Lower != "" {
			return limits
		}
	}
	return nil
}

func (altitude AltitudeProperty) toLayer(properties map[string]property) *layer {
	return &layer{Lower: properties[altitude.Property].value, LowerReference: text(altitude.Reference), Unit: text(altitude.Unit)}
}
