package zoneimport

import (
	"cmp"
	"math"
	"regexp"
	"slices"
	"strconv"

	"hoverspot/internal/airspace"
	"hoverspot/internal/zoneimport/zonefile"
)

const (
	estoniaCountryCode = "EE"
	// roundingToleranceM keeps a converted value such as 49.99999999 at 50.
	roundingToleranceM = 1e-6
)

var (
	// Ireland states the height limits around airports only in the message.
	heightLimitPattern = regexp.MustCompile(`(?i)(?:^the greater of|\bheight restriction of(?: the greater of)?) (\d{1,4}) ?m\b`)
	heliportPattern    = regexp.MustCompile(`(?i)h[eé]li(port|pad|station|kopter|copter)`)

	floorReferences = map[zonefile.Reference]airspace.FloorReference{
		zonefile.ReferenceGround:   airspace.FloorAboveGround,
		zonefile.ReferenceSeaLevel: airspace.FloorAboveSeaLevel,
		zonefile.ReferenceUnknown:  airspace.FloorUnknown,
	}
)

// classifier maps the features of one country to zone types and height limits.
type classifier struct {
	countryCode string
	// defaultMaxAltitudeM is nil when the country has no known limit. No floor is then above a pilot's reach.
	defaultMaxAltitudeM *int
}

// describeFeature returns the content that the parts of feature share, as for a volume that starts at the surface.
func (c classifier) describeFeature(feature zonefile.Feature) airspace.ZoneContent {
	content := airspace.ZoneContent{
		Name:       cmp.Or(feature.Name, feature.Identifier, "UAS zone"),
		Type:       c.classifyType(feature),
		Category:   classifyCategory(feature),
		Authority:  feature.Authority,
		Notes:      feature.Message,
		Conditions: feature.Conditions,
	}
	if feature.AuthorityURL != "" {
		content.AuthorityURL = &feature.AuthorityURL
	}
	if feature.CeilingM != nil {
		content.MaxAltitudeM = new(roundDown(*feature.CeilingM))
	} else if match := heightLimitPattern.FindStringSubmatch(feature.Message); match != nil {
		if heightM, err := strconv.Atoi(match[1]); err == nil {
			content.MaxAltitudeM = &heightM
		}
	}
	return content
}

func (c classifier) classifyType(feature zonefile.Feature) airspace.ZoneType {
	isNature := slices.Contains(feature.Reasons, zonefile.ReasonNature)
	switch feature.Restriction {
	case zonefile.RestrictionProhibited:
		return airspace.Prohibited
	case zonefile.RestrictionUSpace:
		return airspace.Controlled
	case zonefile.RestrictionNone:
		if !c.isRestrictingDespiteValue(feature) {
			return airspace.Advisory
		}
	case zonefile.RestrictionAuthorization:
		if !isNature && slices.Contains(feature.Reasons, zonefile.ReasonAirTraffic) {
			return airspace.Controlled
		}
	}
	if isNature {
		return airspace.Nature
	}
	return airspace.Restricted
}

// isRestrictingDespiteValue reports whether a NO_RESTRICTION feature needs a permission all the same.
func (c classifier) isRestrictingDespiteValue(feature zonefile.Feature) bool {
	isProtected := slices.Contains(feature.Reasons, zonefile.ReasonSensitive) || slices.Contains(feature.Reasons, zonefile.ReasonNature)
	return (c.countryCode == estoniaCountryCode && isProtected) || feature.TextRestricts
}

func classifyCategory(feature zonefile.Feature) airspace.Category {
	// A CONDITIONAL or NO_RESTRICTION zone for air traffic is often a model flying site or a training area.
	isAirport := slices.Contains(feature.Reasons, zonefile.ReasonAirTraffic) &&
		(feature.Restriction == zonefile.RestrictionAuthorization || feature.Restriction == zonefile.RestrictionProhibited)
	switch {
	case slices.Contains(feature.Reasons, zonefile.ReasonNature):
		return airspace.CategoryPark
	case isAirport && heliportPattern.MatchString(feature.Name):
		return airspace.CategoryHeliport
	case isAirport:
		return airspace.CategoryAirport
	case slices.Contains(feature.Reasons, zonefile.ReasonPopulation):
		return airspace.CategoryCity
	default:
		return airspace.CategoryOther
	}
}

// applyFloor returns content for a volume that starts at floor. The height that a pilot may reach comes from the floor.
func (c classifier) applyFloor(content airspace.ZoneContent, floor *zonefile.Floor) airspace.ZoneContent {
	if floor == nil {
		if content.Type == airspace.Prohibited {
			content.MaxAltitudeM = new(0)
		}
		return content
	}
	heightM := roundDown(floor.AltitudeM)
	content.FloorAltitudeM, content.FloorReference = new(heightM), new(floorReferences[floor.Reference])
	if content.Type == airspace.Advisory {
		return content
	}
	if content.Type == airspace.Prohibited {
		content.Type = airspace.Restricted
	}
	// Without an elevation model, any other floor may lie at the surface.
	if floor.Reference != zonefile.ReferenceGround {
		return content
	}
	// Estonia writes 51 for "higher than 50 metres".
	if c.countryCode == estoniaCountryCode {
		heightM--
	}
	if content.MaxAltitudeM != nil {
		heightM = min(heightM, *content.MaxAltitudeM)
	}
	content.MaxAltitudeM = &heightM
	if c.defaultMaxAltitudeM != nil && heightM >= *c.defaultMaxAltitudeM {
		content.Type = airspace.Advisory
	}
	return content
}

func roundDown(altitudeM float64) int {
	return int(math.Floor(altitudeM + roundingToleranceM))
}
