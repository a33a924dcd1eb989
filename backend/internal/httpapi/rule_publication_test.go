package httpapi_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/airspace"
	"hoverspot/internal/openapi"
	"hoverspot/internal/testenv"
)

func getOnlyRule(t *testing.T, env *testenv.Env) openapi.CountryRule {
	t.Helper()
	rules := testenv.GetJSON[openapi.CountryRuleList](env.Client, "/country-rules").Items
	require.Len(t, rules, 1)
	return rules[0]
}

func TestRulePublication(t *testing.T) {
	partialSource, incompleteSource := testenv.NewOfficialSource("partial", "FR"), testenv.NewOfficialSource("incomplete", "FR")
	partialSource.Partial, partialSource.PublishesRules, incompleteSource.PublishesRules = true, false, false
	keepRule := func(*airspace.CountryRule) {}
	publish := func(rule *airspace.CountryRule) { rule.PublicationOverride = new(true) }
	withdraw := func(rule *airspace.CountryRule) { rule.PublicationOverride = new(false) }
	requirePermit := func(rule *airspace.CountryRule) { rule.Regime = airspace.RegimePermit }
	removeAltitude := func(rule *airspace.CountryRule) { rule.DefaultMaxAltitudeM = nil }

	for name, testCase := range map[string]struct {
		modifyRule func(*airspace.CountryRule)
		sources    []airspace.Source
		expected   bool
	}{
		"no source":                                    {keepRule, nil, false},
		"complete source":                              {keepRule, []airspace.Source{frenchSource}, true},
		"source of another country":                    {keepRule, []airspace.Source{testenv.NewOfficialSource("de", "DE")}, false},
		"partial source":                               {keepRule, []airspace.Source{partialSource}, false},
		"complete and partial source":                  {keepRule, []airspace.Source{frenchSource, partialSource}, true},
		"complete and incomplete source":               {keepRule, []airspace.Source{frenchSource, incompleteSource}, false},
		"published by reviewer":                        {publish, nil, true},
		"published by reviewer with incomplete source": {publish, []airspace.Source{incompleteSource}, false},
		"withdrawn by reviewer":                        {withdraw, []airspace.Source{frenchSource}, false},
		"permit regime":                                {requirePermit, []airspace.Source{frenchSource}, false},
		"unknown altitude":                             {removeAltitude, []airspace.Source{frenchSource}, false},
	} {
		t.Run(name, func(t *testing.T) {
			env := testenv.New(t)
			env.CreateCountryRule("FR", testCase.modifyRule)
			for _, source := range testCase.sources {
				env.ReplaceZones(source)
			}

			assert.Equal(t, testCase.expected, getOnlyRule(t, env).Published)
		})
	}
}

func TestRuleIsPublishedUntilMostZonesExpire(t *testing.T) {
	env := testenv.New(t)
	env.CreateCountryRule("FR")
	start := env.Now().Truncate(time.Second)
	drafts := []airspace.ZoneDraft{testenv.NewZoneDraft("permanent", testenv.NewRectangle(2, 48, 3, 49))}
	for _, hours := range []time.Duration{1, 3} {
		draft := testenv.NewZoneDraft(fmt.Sprint(hours), testenv.NewRectangle(2, 48, 3, 49))
		draft.ValidTo = new(start.Add(hours * time.Hour))
		drafts = append(drafts, draft)
	}
	env.ReplaceZones(frenchSource, drafts...)

	env.AdvanceClock(2 * time.Hour)
	rule := getOnlyRule(t, env)
	assert.True(t, rule.Published)
	assert.WithinDuration(t, start.Add(3*time.Hour), *rule.PublishedUntil, 0)

	env.AdvanceClock(2 * time.Hour)
	assert.False(t, getOnlyRule(t, env).Published)
	assert.True(t, testenv.GetJSON[openapi.ZoneSourceList](env.Client, "/zone-sources").Items[0].Expired)
}
