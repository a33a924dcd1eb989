// Package zonefile parses the zone files that aviation authorities publish: EUROCAE ED-269, ED-318 and
// GeoJSON with a field mapping. It normalizes what a file says and decides nothing about legality.
package zonefile

import (
	"slices"
	"time"

	"github.com/paulmach/orb"
)

// Format is the layout of a zone file.
type Format string

// The supported formats.
const (
	FormatED269   Format = "ED-269"
	FormatED318   Format = "ED-318"
	FormatGeoJSON Format = "GeoJSON"
)

// Restriction is a normalized ED-269 restriction or ED-318 zone type.
type Restriction string

// The restrictions. RestrictionUnknown stands for a missing or unrecognized value.
const (
	RestrictionProhibited    Restriction = "PROHIBITED"
	RestrictionAuthorization Restriction = "REQ_AUTHORIZATION"
	RestrictionConditional   Restriction = "CONDITIONAL"
	RestrictionUSpace        Restriction = "USPACE"
	RestrictionNone          Restriction = "NO_RESTRICTION"
	RestrictionUnknown       Restriction = "UNKNOWN"
)

// The reasons that affect a zone's type or category.
const (
	ReasonAirTraffic = "AIR_TRAFFIC"
	ReasonNature     = "NATURE"
	ReasonPopulation = "POPULATION"
	ReasonSensitive  = "SENSITIVE"
)

// Reference is the datum of a Floor.
type Reference string

// The references. Flight levels and ellipsoidal heights are ReferenceUnknown.
const (
	ReferenceGround   Reference = "ground"
	ReferenceSeaLevel Reference = "sea_level"
	ReferenceUnknown  Reference = "unknown"
)

// Document is a parsed zone file.
type Document struct {
	Format Format
	// DataDate is nil when the file states no date.
	DataDate *time.Time
	Features []Feature
}

// Feature is one published zone. Its text is plain and holds no contact details.
type Feature struct {
	// Index is the zero-based position in the file.
	Index        int
	Identifier   string
	Name         string
	Restriction  Restriction
	Reasons      []string
	Message      string
	Conditions   string
	Authority    string
	AuthorityURL string
	// TextRestricts is true when the message or the conditions demand a permission, or name a restricted or
	// danger area. It also covers the sentences that were removed for their contact details.
	TextRestricts bool
	// CeilingM is the height that a pilot may reach, where the file states it as such. It is never
	// the upper limit of a volume.
	CeilingM *float64
	Volumes  []Volume
	// Periods has at least one element.
	Periods []Period
	// Repairs describes each value that was corrected or read in the stricter way.
	Repairs []string
	// Errors describes each part that could not be read and is missing from Volumes.
	Errors []string
}

// Volume is either polygons or a circle, with its lower limit.
type Volume struct {
	// Polygons have closed rings and valid coordinates. They may self-intersect or cross 180°.
	Polygons []orb.Polygon
	Circle   *Circle
	// Floor is nil for a volume that starts at the surface.
	Floor *Floor
}

// Circle is a geodesic circle.
type Circle struct {
	Center  orb.Point
	RadiusM float64
}

// Floor is a lower limit above the surface.
type Floor struct {
	AltitudeM float64
	Reference Reference
}

// Period is a time span in which a zone applies. A nil bound is open.
type Period struct {
	From     *time.Time
	To       *time.Time
	Schedule string
}

// maxIssueCount bounds Feature.Repairs and Feature.Errors, which are for a person to read.
const maxIssueCount = 20

// AddRepair records description in Repairs, once.
func (feature *Feature) AddRepair(description string) {
	feature.Repairs = appendIssue(feature.Repairs, description)
}

// AddError records err in Errors, once.
func (feature *Feature) AddError(err error) {
	feature.Errors = appendIssue(feature.Errors, err.Error())
}

func appendIssue(issues []string, issue string) []string {
	if len(issues) >= maxIssueCount || slices.Contains(issues, issue) {
		return issues
	}
	return append(issues, issue)
}
