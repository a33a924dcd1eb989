package zonefile

import (
	"cmp"
	"regexp"
	"slices"
	"strings"
)

type scheduleEntry struct {
	Days       list[text] `json:"day"`
	StartTime  text       `json:"startTime"`
	EndTime    text       `json:"endTime"`
	StartEvent text       `json:"startEvent"`
	EndEvent   text       `json:"endEvent"`
}

var (
	weekdays    = []string{"Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"}
	solarEvents = map[string]string{"BMCT": "dawn", "SR": "sunrise", "SS": "sunset", "EECT": "dusk"}
	// timeOfDayPattern captures the hours with the minutes, and the UTC offset.
	timeOfDayPattern = regexp.MustCompile(`^(\d\d:\d\d)(?::\d\d(?:\.\d+)?)?(Z|[+-]\d\d:?\d\d)?$`)
)

// formatSchedule returns text such as "Mon, Tue 08:00–17:00 UTC+01:00", or "" for a zone that applies at all times.
func formatSchedule(entries []scheduleEntry) string {
	var hourRanges []string
	daysByHourRange := map[string][]bool{}
	for _, entry := range entries {
		hourRange := entry.formatHourRange()
		if daysByHourRange[hourRange] == nil {
			hourRanges = append(hourRanges, hourRange)
			daysByHourRange[hourRange] = make([]bool, len(weekdays))
		}
		entry.markDays(daysByHourRange[hourRange])
	}
	var parts []string
	for _, hourRange := range hourRanges {
		part := strings.TrimSpace(formatDays(daysByHourRange[hourRange]) + " " + hourRange)
		if part == "" {
			return ""
		}
		parts = append(parts, part)
	}
	return truncate(strings.Join(parts, "; "), maxProseLength)
}

// markDays marks every weekday for ANY, for no day, and for a day that it does not recognize.
func (entry scheduleEntry) markDays(isActive []bool) {
	isDaily := len(entry.Days) == 0
	for _, day := range entry.Days {
		index := slices.IndexFunc(weekdays, func(weekday string) bool { return strings.EqualFold(weekday, string(day)) })
		if index < 0 {
			isDaily = true
			continue
		}
		isActive[index] = true
	}
	for index := range isActive {
		isActive[index] = isActive[index] || isDaily
	}
}

func formatDays(isActive []bool) string {
	if !slices.Contains(isActive, false) {
		return ""
	}
	var days []string
	for index, weekday := range weekdays {
		if isActive[index] {
			days = append(days, weekday)
		}
	}
	return strings.Join(days, ", ")
}

// formatHourRange returns "" for the whole day, and for times that are missing or unreadable.
func (entry scheduleEntry) formatHourRange() string {
	start, startOffset := formatTimeOfDay(entry.StartTime, entry.StartEvent)
	end, endOffset := formatTimeOfDay(entry.EndTime, entry.EndEvent)
	if start == "" || end == "" || start == end || (start == "00:00" && (end == "23:59" || end == "24:00")) {
		return ""
	}
	if startOffset != "" && endOffset != "" && startOffset != endOffset {
		return start + startOffset + "–" + end + endOffset
	}
	return start + "–" + end + cmp.Or(endOffset, startOffset)
}

func formatTimeOfDay(clockTime, solarEvent text) (timeOfDay, offset string) {
	match := timeOfDayPattern.FindStringSubmatch(string(clockTime))
	if match == nil {
		return solarEvents[solarEvent.toToken()], ""
	}
	if match[2] == "" {
		return match[1], ""
	}
	return match[1], " UTC" + strings.TrimPrefix(match[2], "Z")
}
