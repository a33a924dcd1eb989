package zonefile

import (
	"fmt"
	"slices"
	"strings"
	"time"
)

// maxUTCOffset is the most by which a local time differs from UTC.
const maxUTCOffset = 14 * time.Hour

type applicability struct {
	Permanent   text                `json:"permanent"`
	Start       text                `json:"startDateTime"`
	End         text                `json:"endDateTime"`
	Schedule    list[scheduleEntry] `json:"schedule"`
	DailyPeriod list[scheduleEntry] `json:"dailyPeriod"`
}

// timestamp is an instant with the span that its text can mean: a value without a UTC offset or
// without a time of day is imprecise.
type timestamp struct {
	instant, earliest, latest time.Time
}

// time.Parse accepts fractional seconds after any seconds field.
var timestampLayouts = []struct {
	layout        string
	before, after time.Duration
}{
	{layout: time.RFC3339},
	{layout: "2006-01-02T15:04Z07:00"},
	{layout: "2006-01-02T15:04:05Z0700"},
	{layout: "2006-01-02T15:04:05Z07"},
	{layout: "2006-01-02T15:04:05", before: maxUTCOffset, after: maxUTCOffset},
	{layout: "2006-01-02T15:04", before: maxUTCOffset, after: maxUTCOffset},
	{layout: time.DateOnly, before: maxUTCOffset, after: 24*time.Hour + maxUTCOffset},
}

func parseTimestamp(value string) (timestamp, error) {
	normalized := strings.Replace(strings.ToUpper(value), " ", "T", 1)
	for _, candidate := range timestampLayouts {
		instant, err := time.Parse(candidate.layout, normalized)
		// Exporters write year 1 or 1970 for "no date", and JSON cannot encode a year after 9999.
		if instant = instant.UTC(); err == nil && instant.Year() > 1970 && instant.Year() < 9999 {
			return timestamp{instant, instant.Add(-candidate.before), instant.Add(candidate.after)}, nil
		}
	}
	return timestamp{}, fmt.Errorf("%.40q is not an ISO 8601 timestamp between 1971 and 9998", value)
}

// addPeriods appends one Period for each entry, or one that is always active when there is none.
func (feature *Feature) addPeriods(entries []applicability) {
	if len(entries) == 0 {
		entries = []applicability{{}}
	}
	for _, entry := range entries {
		feature.Periods = append(feature.Periods, feature.parsePeriod(entry))
	}
}

// parsePeriod leaves a doubtful bound open, so that the zone is active for longer.
func (feature *Feature) parsePeriod(entry applicability) Period {
	period := Period{Schedule: formatSchedule(slices.Concat(entry.Schedule, entry.DailyPeriod))}
	if start := feature.parseBound("startDateTime", entry.Start); start != nil {
		period.From = &start.earliest
	}
	if permanent := entry.Permanent.toToken(); permanent == "YES" || permanent == "TRUE" {
		return period
	}
	if end := feature.parseBound("endDateTime", entry.End); end != nil {
		period.To = &end.latest
	}
	if period.From != nil && period.To != nil && period.To.Sub(*period.From) < time.Second {
		feature.AddRepair("period that does not end after its start read as always active")
		period.From, period.To = nil, nil
	}
	return period
}

func (feature *Feature) parseBound(fieldName string, value text) *timestamp {
	if value == "" {
		return nil
	}
	bound, err := parseTimestamp(string(value))
	if err != nil {
		feature.AddRepair(fieldName + " read as open: " + err.Error())
		return nil
	}
	return &bound
}
