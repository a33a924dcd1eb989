package review_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"hoverspot/internal/airspace"
	"hoverspot/internal/apperror"
	"hoverspot/internal/openapi"
	"hoverspot/internal/testenv"
)

func putRule(env *testenv.Env, modify func(*openapi.CountryRuleInput)) testenv.Response {
	input := openapi.CountryRuleInput{
		Version: 1, DefaultMaxAltitudeM: new(120), Registration: openapi.RegistrationRequirementUnknown,
		Summary: "Keep the drone in sight.", Authority: "Test authority",
	}
	modify(&input)
	return env.SignUpReviewer().Send(http.MethodPut, "/review/country-rules/CH", input)
}

func publishRule(input *openapi.CountryRuleInput) { input.Published = true }

func getPublicRule(env *testenv.Env) openapi.CountryRule {
	return testenv.GetJSON[openapi.CountryRuleList](env.Client, "/country-rules").Items[0]
}

func TestReviewerPublishesRule(t *testing.T) {
	env := testenv.New(t)
	env.CreateCountryRule("CH")

	putRule(env, publishRule).RequireStatus(http.StatusOK)

	assert.True(t, getPublicRule(env).Published)
}

func TestLaterImportKeepsWithdrawal(t *testing.T) {
	env := testenv.New(t)
	env.CreateCountryRule("CH")
	importZone(env, 8)
	putRule(env, func(input *openapi.CountryRuleInput) { input.Published = false }).RequireStatus(http.StatusOK)

	importZone(env, 9)

	assert.False(t, getPublicRule(env).Published)
}

func TestContentEditLeavesPublicationToImports(t *testing.T) {
	env := testenv.New(t)
	env.CreateCountryRule("CH")
	putRule(env, func(input *openapi.CountryRuleInput) { input.DefaultMaxAltitudeM = new(100) }).RequireStatus(http.StatusOK)

	importZone(env, 8)

	assert.True(t, getPublicRule(env).Published)
}

func TestReversedWithdrawalLeavesPublicationToImports(t *testing.T) {
	env := testenv.New(t)
	env.CreateCountryRule("CH", func(rule *airspace.CountryRule) { rule.PublicationOverride = new(false) })
	source := testenv.NewOfficialSource("ch", "CH")
	env.ReplaceZones(source)
	putRule(env, publishRule).RequireStatus(http.StatusOK)

	source.Partial, source.PublishesRules = true, false
	env.ReplaceZones(source)

	assert.False(t, getPublicRule(env).Published)
}

func TestRefusedPublicationNamesIncompleteSource(t *testing.T) {
	env := testenv.New(t)
	env.CreateCountryRule("CH")
	source := testenv.NewOfficialSource("ch", "CH")
	source.PublishesRules = false
	env.ReplaceZones(source)

	refusal := putRule(env, publishRule).RequireError(http.StatusConflict, apperror.RuleNotPublishable)

	assert.Contains(t, refusal.Message, "incomplete")
}

func TestRuleThatNeedsPermitCannotBePublished(t *testing.T) {
	env := testenv.New(t)
	env.CreateCountryRule("CH", func(rule *airspace.CountryRule) { rule.Regime = airspace.RegimePermit })

	putRule(env, publishRule).RequireError(http.StatusConflict, apperror.RuleNotPublishable)

	assert.Equal(t, 1, getPublicRule(env).Version)
}

func TestNewSummaryRemovesTranslations(t *testing.T) {
	env := testenv.New(t)
	env.CreateCountryRule("CH", func(rule *airspace.CountryRule) { rule.SummaryTranslations["fr"] = "Gardez le drone en vue." })

	putRule(env, func(input *openapi.CountryRuleInput) { input.Summary = "Do not fly at night." }).RequireStatus(http.StatusOK)

	assert.Empty(t, getPublicRule(env).SummaryTranslations)
}

func TestEditOfStaleRuleIsRefused(t *testing.T) {
	env := testenv.New(t)
	env.CreateCountryRule("CH")
	putRule(env, publishRule).RequireStatus(http.StatusOK)

	putRule(env, publishRule).RequireError(http.StatusConflict, apperror.VersionConflict)
}

func TestRegistrationByWeightRequiresWeight(t *testing.T) {
	putRule(testenv.New(t), func(input *openapi.CountryRuleInput) { input.Registration = openapi.RegistrationRequirementByWeight }).
		RequireInvalidField("registrationAboveG")
}
