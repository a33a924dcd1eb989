package zonefile

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"strings"
)

const maxAuthorityCount = 100

// eurocaeZone holds the zone fields of ED-269 and ED-318, which differ in few names.
type eurocaeZone struct {
	Identifier           text                `json:"identifier"`
	Name                 text                `json:"name"`
	Restriction          text                `json:"restriction"`
	Type                 text                `json:"type"`
	Reason               list[text]          `json:"reason"`
	Reasons              list[text]          `json:"reasons"`
	OtherReasonInfo      text                `json:"otherReasonInfo"`
	Message              text                `json:"message"`
	Conditions           text                `json:"restrictionConditions"`
	Authorities          list[authority]     `json:"zoneAuthority"`
	Applicability        list[applicability] `json:"applicability"`
	LimitedApplicability list[applicability] `json:"limitedApplicability"`
	ExtendedProperties   list[extension]     `json:"extendedProperties"`
	// Geometry is the ED-269 volume list, or the GeoJSON geometry of a feature's top level.
	Geometry list[geometry] `json:"geometry"`
}

type authority struct {
	Name    text `json:"name"`
	SiteURL text `json:"siteURL"`
	// ContactName is read only to remove the name from free text.
	ContactName text `json:"contactName"`
}

type extension struct {
	LocalizedMessages text `json:"localizedMessages"`
	// ExceptionPermit holds the conditions of a Finnish zone.
	ExceptionPermit text `json:"exceptionPermit"`
}

// eurocaeFeature is an ED-269 zone, or a GeoJSON feature with the zone in its properties.
type eurocaeFeature struct {
	eurocaeZone
	Properties *struct {
		eurocaeZone
		UASZone       *eurocaeZone `json:"UASZone"`
		VerticalLayer *layer       `json:"verticalLayer"`
	} `json:"properties"`
}

func parseEurocaeFeature(rawFeature json.RawMessage) (Feature, Format) {
	var decoded eurocaeFeature
	if err := json.Unmarshal(rawFeature, &decoded); err != nil {
		return newUnreadableFeature(describeDecodeError(err)), ""
	}
	zone, geometries := decoded.eurocaeZone, decoded.Geometry
	var defaultLayer *layer
	if properties := decoded.Properties; properties != nil {
		zone, defaultLayer = *cmp.Or(properties.UASZone, &properties.eurocaeZone), properties.VerticalLayer.withED318Defaults()
		// Estonia wraps whole ED-269 zones in GeoJSON, and only their volumes have the limits.
		if len(zone.Geometry) > 0 {
			geometries = zone.Geometry
		}
	}
	format := detectFormat(zone, geometries, defaultLayer)
	if format == "" {
		return newUnreadableFeature(errors.New("found no zone restriction, vertical layer or horizontalProjection")), ""
	}
	feature := zone.toFeature(format)
	feature.addGeometries(geometries, defaultLayer)
	return feature, format
}

func detectFormat(zone eurocaeZone, geometries []geometry, defaultLayer *layer) Format {
	hasProjection := slices.ContainsFunc(geometries, func(shape geometry) bool { return shape.HorizontalProjection != nil })
	hasLayer := slices.ContainsFunc(geometries, func(shape geometry) bool { return shape.Layer != nil })
	switch {
	case hasProjection || parseRestriction(zone.Restriction) != RestrictionUnknown:
		return FormatED269
	case hasLayer || defaultLayer != nil || parseRestriction(zone.Type) != RestrictionUnknown:
		return FormatED318
	default:
		return ""
	}
}

func (zone eurocaeZone) toFeature(format Format) Feature {
	restriction := zone.Restriction
	if format == FormatED318 {
		restriction = zone.Type
	}
	message, conditions := zone.Message, zone.Conditions
	for _, properties := range zone.ExtendedProperties {
		// ED-269 cuts "message" at 200 characters.
		message = cmp.Or(properties.LocalizedMessages, message)
		conditions = cmp.Or(conditions, properties.ExceptionPermit)
	}
	feature := Feature{
		Identifier:  cleanLine(zone.Identifier),
		Name:        cleanLine(zone.Name),
		Restriction: parseRestriction(restriction),
	}
	if feature.Restriction == RestrictionUnknown {
		feature.AddRepair(fmt.Sprintf("unknown restriction %.40q read as restricted", restriction))
	}
	for _, reason := range slices.Concat(zone.Reason, zone.Reasons) {
		feature.Reasons = append(feature.Reasons, reason.toToken())
	}
	feature.TextRestricts = restrictingTextPattern.MatchString(stripMarkup(message + " " + conditions))
	contactNames := feature.addAuthority(zone.Authorities)
	feature.Message = cleanProse(selectEnglishPart(cmp.Or(message, zone.OtherReasonInfo)), contactNames)
	feature.Conditions = cleanProse(conditions, contactNames)
	feature.addPeriods(slices.Concat(zone.Applicability, zone.LimitedApplicability))
	return feature
}

// addAuthority keeps the first named authority, and returns the names of the contact persons.
func (feature *Feature) addAuthority(authorities []authority) (contactNames []string) {
	for _, candidate := range authorities[:min(len(authorities), maxAuthorityCount)] {
		if feature.Authority == "" {
			feature.Authority = cleanProse(candidate.Name, nil)
			feature.AuthorityURL = cmp.Or(parseWebAddress(candidate.SiteURL), feature.AuthorityURL)
		}
		contactName := cleanLine(candidate.ContactName)
		if strings.Contains(contactName, " ") && !strings.Contains(string(candidate.Name), contactName) {
			contactNames = append(contactNames, contactName)
		}
	}
	return contactNames
}

func parseRestriction(value text) Restriction {
	restriction := Restriction(strings.NewReplacer("AUTHORISATION", "AUTHORIZATION", "U_SPACE", "USPACE").Replace(value.toToken()))
	switch restriction {
	case RestrictionProhibited, RestrictionAuthorization, RestrictionConditional, RestrictionUSpace, RestrictionNone:
		return restriction
	default:
		return RestrictionUnknown
	}
}
