package zonefile_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"hoverspot/internal/zoneimport/zonefile"
	fixture "hoverspot/internal/zoneimport/zonefixture"
)

func parsePeriods(t *testing.T, applicability string) []zonefile.Period {
	t.Helper()
	return parseFeature(t, fixture.BuildZone(t, `{"applicability":`+applicability+`}`)).Periods
}

func TestParseReadsPeriodBounds(t *testing.T) {
	for name, testCase := range map[string]struct{ applicability, expectedFrom, expectedTo string }{
		"no applicability":         {`null`, "", ""},
		"not permanent, no dates":  {`[{"permanent":"NO"}]`, "", ""},
		"permanent with end date":  {`[{"permanent":"YES","startDateTime":"2020-01-01T00:00:00Z","endDateTime":"2021-01-01T00:00:00Z"}]`, "2020-01-01T00:00:00Z", ""},
		"without seconds":          {`[{"endDateTime":"2027-10-27T00:00Z"}]`, "", "2027-10-27T00:00:00Z"},
		"fractional seconds":       {`[{"endDateTime":"2027-10-27T00:00:00.000000Z"}]`, "", "2027-10-27T00:00:00Z"},
		"UTC offset":               {`[{"endDateTime":"2027-01-01T00:59:59+01:00"}]`, "", "2026-12-31T23:59:59Z"},
		"no UTC offset is widened": {`[{"startDateTime":"2027-03-01 14:00","endDateTime":"2027-03-02T00:00:00"}]`, "2027-03-01T00:00:00Z", "2027-03-02T14:00:00Z"},
		"date covers its day":      {`[{"endDateTime":"2027-03-01"}]`, "", "2027-03-02T14:00:00Z"},
		"ambiguous date":           {`[{"endDateTime":"01/02/2027"}]`, "", ""},
		"zero date":                {`[{"endDateTime":"0001-01-01T00:00:00Z"}]`, "", ""},
		"end before start":         {`[{"startDateTime":"2027-03-01T00:00Z","endDateTime":"2026-03-01T00:00Z"}]`, "", ""},
		"end equal to start":       {`[{"startDateTime":"2027-03-01T00:00Z","endDateTime":"2027-03-01T00:00Z"}]`, "", ""},
	} {
		t.Run(name, func(t *testing.T) {
			expected := []zonefile.Period{{From: parseTime(t, testCase.expectedFrom), To: parseTime(t, testCase.expectedTo)}}
			assert.Equal(t, expected, parsePeriods(t, testCase.applicability))
		})
	}
}

func TestParseKeepsEveryPeriod(t *testing.T) {
	assert.Equal(t,
		[]zonefile.Period{{To: parseTime(t, "2027-03-01T00:00:00Z")}, {From: parseTime(t, "2027-06-01T00:00:00Z")}},
		parsePeriods(t, `[{"endDateTime":"2027-03-01T00:00Z"},{"startDateTime":"2027-06-01T00:00Z"}]`))
}

func TestParseFormatsSchedule(t *testing.T) {
	for name, testCase := range map[string]struct{ period, expected string }{
		"whole day":           {`{"schedule":[{"day":["ANY"],"startTime":"00:00:00Z","endTime":"23:59:59Z"}]}`, ""},
		"00:00 to 00:00":      {`{"dailyPeriod":[{"day":["Any"],"startTime":"00:00:00.00+01:00","endTime":"00:00:00.00+01:00"}]}`, ""},
		"empty values":        {`{"dailyPeriod":[{"day":[""],"startTime":"","endTime":""}]}`, ""},
		"part of the day":     {`{"dailyPeriod":[{"day":["TUE","MON"],"startTime":"08:00:00+01:00","endTime":"17:30:00+01:00"}]}`, "Mon, Tue 08:00–17:30 UTC+01:00"},
		"across midnight":     {`{"schedule":[{"day":"ANY","startTime":"22:00Z","endTime":"06:00Z"}]}`, "22:00–06:00 UTC"},
		"solar events":        {`{"schedule":[{"day":["FRI"],"startEvent":"SR","endEvent":"EECT"}]}`, "Fri sunrise–dusk"},
		"one entry for a day": {`{"schedule":[{"day":["SUN"]},{"day":["MON"],"startTime":"08:00Z","endTime":"12:00Z"},{"day":["SAT"]}]}`, "Sat, Sun; Mon 08:00–12:00 UTC"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, []zonefile.Period{{Schedule: testCase.expected}}, parsePeriods(t, `[`+testCase.period+`]`))
		})
	}
}
