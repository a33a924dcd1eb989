package zonefile

import (
	"cmp"
	"fmt"
	"regexp"
	"strconv"
	"strings"
)

const (
	metresPerFoot = 0.3048
	maxAltitudeM  = 100_000
)

// layer is the lower limit of a volume, with ED-318's field names. The upper limit is not read: it is the
// top of the restricted volume, never the height that a pilot may reach.
type layer struct {
	Lower          text `json:"lower"`
	LowerReference text `json:"lowerReference"`
	Unit           text `json:"uom"`
	// defaultUnit is set for ED-318 only. The other formats define none.
	defaultUnit string
}

// withED318Defaults returns nil for a nil layer.
func (limits *layer) withED318Defaults() *layer {
	if limits != nil {
		limits.defaultUnit = "M"
	}
	return limits
}

var (
	metresPerUnit = map[string]float64{
		"M": 1, "METER": 1, "METERS": 1, "METRE": 1, "METRES": 1,
		"FT": metresPerFoot, "FEET": metresPerFoot, "FL": 100 * metresPerFoot,
	}
	references = map[string]Reference{
		"AGL": ReferenceGround, "GND": ReferenceGround, "SFC": ReferenceGround,
		"AMSL": ReferenceSeaLevel, "MSL": ReferenceSeaLevel, "QNH": ReferenceSeaLevel,
	}
	// altitudePattern matches "50", "120m AGL", "4000FT QNH" and "FL105".
	altitudePattern = regexp.MustCompile(`^(FL)? ?(-?\d+(?:\.\d+)?(?:E[-+]?\d+)?) ?(M\b|FT\b)? ?([A-Z]*)$`)
)

// parseFloor returns nil for the surface, which is also the stricter reading of an unreadable limit.
func (feature *Feature) parseFloor(limits *layer) *Floor {
	if limits == nil || limits.Lower == "" {
		return nil
	}
	floor, err := limits.parseAltitude()
	if err != nil {
		feature.AddRepair("lower limit read as the surface: " + err.Error())
		return nil
	}
	if floor.AltitudeM < 1 {
		return nil
	}
	return &floor
}

// parseAltitude prefers a unit and a reference inside the value to the separate fields.
func (limits layer) parseAltitude() (Floor, error) {
	value := strings.ToUpper(string(limits.Lower))
	if references[value] == ReferenceGround {
		return Floor{Reference: ReferenceGround}, nil
	}
	match := altitudePattern.FindStringSubmatch(value)
	if match == nil {
		return Floor{}, fmt.Errorf("%.40q is not an altitude", limits.Lower)
	}
	unit := cmp.Or(match[1], match[3], limits.Unit.toToken(), limits.defaultUnit)
	scale, isKnownUnit := metresPerUnit[unit]
	number, err := strconv.ParseFloat(match[2], 64)
	if !isKnownUnit && number != 0 {
		return Floor{}, fmt.Errorf("unit %.40q is not m or ft", limits.Unit)
	}
	if err != nil || number*scale > maxAltitudeM {
		return Floor{}, fmt.Errorf("%.40q is out of range", limits.Lower)
	}
	reference, isKnownReference := references[cmp.Or(match[4], limits.LowerReference.toToken())]
	if !isKnownReference || unit == "FL" {
		reference = ReferenceUnknown
	}
	return Floor{AltitudeM: number * scale, Reference: reference}, nil
}
