package zoneimport

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/airspace"
	"hoverspot/internal/zoneimport/zonefile"
	fixture "hoverspot/internal/zoneimport/zonefixture"
)

var (
	france  = classifier{countryCode: "FR", defaultMaxAltitudeM: new(120)}
	estonia = classifier{countryCode: "EE", defaultMaxAltitudeM: new(120)}
)

func classifyZone(t *testing.T, country classifier, zoneMembers, volumeMembers string) airspace.ZoneContent {
	t.Helper()
	document, err := zonefile.Parse(fixture.BuildFile(fixture.BuildZone(t, zoneMembers, fixture.BuildVolume(t, volumeMembers))), nil)
	require.NoError(t, err)
	feature := document.Features[0]
	return country.applyFloor(country.describeFeature(feature), feature.Volumes[0].Floor)
}

func TestClassifyType(t *testing.T) {
	for name, testCase := range map[string]struct {
		country  classifier
		members  string
		expected airspace.ZoneType
	}{
		"prohibited for nature":         {france, `{"reason":["NATURE"]}`, airspace.Prohibited},
		"authorization for nature":      {france, `{"restriction":"REQ_AUTHORISATION","reason":["AIR_TRAFFIC","NATURE"]}`, airspace.Nature},
		"conditional for nature":        {france, `{"restriction":"CONDITIONAL","reason":["NATURE"]}`, airspace.Nature},
		"authorization for air traffic": {france, `{"restriction":"REQ_AUTHORISATION","reason":["AIR_TRAFFIC"]}`, airspace.Controlled},
		"conditional for air traffic":   {france, `{"restriction":"CONDITIONAL","reason":["AIR_TRAFFIC"]}`, airspace.Restricted},
		"U-space":                       {france, `{"restriction":"USPACE"}`, airspace.Controlled},
		"authorization":                 {france, `{"restriction":"REQ_AUTHORISATION"}`, airspace.Restricted},
		"unknown value":                 {france, `{"restriction":"FORBIDDEN"}`, airspace.Restricted},
		"no restriction":                {france, `{"restriction":"NO_RESTRICTION","reason":["SENSITIVE"]}`, airspace.Advisory},
		"Estonian sensitive":            {estonia, `{"restriction":"NO_RESTRICTION","reason":["Sensitive"]}`, airspace.Restricted},
		"Estonian nature":               {estonia, `{"restriction":"NO_RESTRICTION","reason":["Nature"]}`, airspace.Nature},
		"Estonian caution":              {estonia, `{"restriction":"NO_RESTRICTION","message":"Operate with caution."}`, airspace.Advisory},
		"text names a restricted area":  {estonia, `{"restriction":"NO_RESTRICTION","message":"TEMPORARY RESTRICTED AREA 1"}`, airspace.Restricted},
		"text demands an authorization": {france, `{"restriction":"NO_RESTRICTION","message":"You must hold an authorisation."}`, airspace.Restricted},
		"text shares a sentence with a contact": {
			france, `{"restriction":"NO_RESTRICTION","message":"You must obtain permission from a@example.org."}`, airspace.Restricted,
		},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, classifyZone(t, testCase.country, testCase.members, `{}`).Type)
		})
	}
}

func TestClassifyHeightLimit(t *testing.T) {
	const needsAuthorization = `{"restriction":"REQ_AUTHORISATION","reason":["AIR_TRAFFIC"]}`
	for name, testCase := range map[string]struct {
		country           classifier
		zone, volume      string
		expectedType      airspace.ZoneType
		expectedAltitudeM *int
	}{
		"prohibited from the surface":  {france, `{}`, `{}`, airspace.Prohibited, new(0)},
		"upper limit is no allowance":  {france, needsAuthorization, `{"upperLimit":60}`, airspace.Controlled, nil},
		"prohibited from 50 m":         {france, `{}`, `{"lowerLimit":50}`, airspace.Restricted, new(50)},
		"feet round down":              {france, needsAuthorization, `{"lowerLimit":150,"uomDimensions":"FT"}`, airspace.Controlled, new(45)},
		"just below the default":       {france, `{}`, `{"lowerLimit":119.9}`, airspace.Restricted, new(119)},
		"at the default":               {france, `{}`, `{"lowerLimit":120}`, airspace.Advisory, new(120)},
		"country without a default":    {classifier{}, `{}`, `{"lowerLimit":500}`, airspace.Restricted, new(500)},
		"above sea level":              {france, `{}`, `{"lowerLimit":900,"lowerVerticalReference":"AMSL"}`, airspace.Restricted, nil},
		"no reference":                 {france, `{}`, `{"lowerLimit":900,"lowerVerticalReference":null}`, airspace.Restricted, nil},
		"Estonian floor is exclusive":  {estonia, needsAuthorization, `{"lowerLimit":51}`, airspace.Controlled, new(50)},
		"advisory floor sets no limit": {france, `{"restriction":"NO_RESTRICTION"}`, `{"lowerLimit":30}`, airspace.Advisory, nil},
		"limit in the message":         {france, `{"restriction":"CONDITIONAL","message":"Height restriction of 90m applies."}`, `{}`, airspace.Restricted, new(90)},
		"limit with an obstacle rule":  {france, `{"restriction":"CONDITIONAL","message":"The greater of 30M AGL or an obstacle within 50M."}`, `{}`, airspace.Restricted, new(30)},
	} {
		t.Run(name, func(t *testing.T) {
			content := classifyZone(t, testCase.country, testCase.zone, testCase.volume)
			assert.Equal(t, testCase.expectedType, content.Type)
			assert.Equal(t, testCase.expectedAltitudeM, content.MaxAltitudeM)
		})
	}
}

func TestClassifyKeepsZoneWithCeilingAtTheDefaultControlled(t *testing.T) {
	feature := zonefile.Feature{Restriction: zonefile.RestrictionAuthorization, Reasons: []string{zonefile.ReasonAirTraffic}, CeilingM: new(121.92)}
	content := france.applyFloor(france.describeFeature(feature), nil)

	assert.Equal(t, airspace.Controlled, content.Type)
	assert.Equal(t, new(121), content.MaxAltitudeM)
}

func TestClassifyCategory(t *testing.T) {
	for members, expected := range map[string]airspace.Category{
		`{"reason":["NATURE"]}`:                                  airspace.CategoryPark,
		`{"reason":["POPULATION"]}`:                              airspace.CategoryCity,
		`{"reason":["AIR_TRAFFIC"]}`:                             airspace.CategoryAirport,
		`{"reason":["AIR_TRAFFIC"],"name":"Hélistation Nord"}`:   airspace.CategoryHeliport,
		`{"reason":["AIR_TRAFFIC"],"restriction":"CONDITIONAL"}`: airspace.CategoryOther,
	} {
		t.Run(members, func(t *testing.T) {
			assert.Equal(t, expected, classifyZone(t, france, members, `{}`).Category)
		})
	}
}
