// Package inputtest_test sends every operation the malformed, oversized and boundary values that its schema implies.
package inputtest_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/openapi"
	"hoverspot/internal/testenv"
)

func TestDerivedInputCausesNoServerErrorAndNoPartialWrite(t *testing.T) {
	fixture := newFixture(t)
	readState := fixture.newStateReader()
	for _, target := range listOperations(t) {
		variants := target.deriveRequests(fixture.buildValidRequest(target))
		for index := range variants {
			variant, stateBefore := variants[index], readState()

			response := target.send(t, variant)

			description := fmt.Sprintf("%s %.200s with body %.300v: %s", target.method, target.buildPath(variant.parameters), variant.body, response.Body)
			assert.Less(t, response.Status, http.StatusInternalServerError, description)
			if !isAccepted(response) {
				assert.Equal(t, stateBefore, readState(), description)
			}
			if target.consumesValidRequest(response) {
				variants = target.deriveRequests(fixture.buildValidRequest(target))
			}
		}
	}
}

func TestRequestsThatInputIsDerivedFromSucceed(t *testing.T) {
	fixture := newFixture(t)
	for _, target := range listOperations(t) {
		if !takesOnlyID(target) {
			response := target.send(t, fixture.buildValidRequest(target))

			assert.True(t, isAccepted(response), "%s: %s", target.OperationID, response.Body)
		}
	}
}

func TestSpecialCharactersAreStoredUnchanged(t *testing.T) {
	fieldsByOperationID := map[string][]string{
		"updateMe":       {"displayName"},
		"putDrone":       {"nickname", "serial", "registrationNo"},
		"putLicence":     {"authority", "number"},
		"putSpot":        {"name", "description"},
		"putReport":      {"text"},
		"putZone":        {"name", "authority", "notes"},
		"putCountryRule": {"summary", "authority"},
	}
	fixture := newFixture(t)
	for _, target := range listOperations(t) {
		for _, field := range fieldsByOperationID[target.OperationID] {
			sent := fixture.buildValidRequest(target)
			sent.body = replaceProperty(sent.body.(object), field, specialText)

			stored := testenv.Decode[object](target.send(t, sent).RequireStatus(http.StatusOK))

			assert.Equal(t, specialText, stored[field], "%s of %s", field, target.OperationID)
		}
	}
}

// consumesValidRequest reports whether the call used up a version, an id, an upload or an attempt of a reset code.
func (o operation) consumesValidRequest(response testenv.Response) bool {
	if isAccepted(response) {
		return o.method != http.MethodGet
	}
	return testenv.Decode[openapi.ErrorResponse](response).Code == openapi.ErrorCodeInvalidResetCode
}

// newStateReader returns a function whose result changes with every committed write and every media file.
// It omits password_resets, which counts refused attempts.
func (f fixture) newStateReader() func() string {
	var query string
	require.NoError(f.t, f.env.DB.Raw(`
		SELECT string_agg(format('SELECT concat_ws('' '', %L, count(*), sum(xmin::text::bigint)) FROM %1$I', tablename), ' UNION ALL ')
		FROM pg_tables WHERE schemaname = 'public' AND tablename NOT IN ('spatial_ref_sys', 'password_resets')`).Scan(&query).Error)
	return func() string {
		var tableStates []string
		require.NoError(f.t, f.env.DB.Raw(query+" ORDER BY 1").Scan(&tableStates).Error)
		return fmt.Sprint(tableStates, len(f.env.ListMediaFiles()))
	}
}
