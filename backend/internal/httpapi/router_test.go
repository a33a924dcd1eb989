package httpapi_test

import (
	"bytes"
	"io"
	"log/slog"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/airspace"
	"hoverspot/internal/apperror"
	"hoverspot/internal/httpapi"
	"hoverspot/internal/openapi"
	"hoverspot/internal/testenv"
)

func TestHealthReportsBothServices(t *testing.T) {
	env := testenv.New(t)

	assert.Equal(t, openapi.Health{Database: true, Redis: true}, testenv.GetJSON[openapi.Health](env.Client, "/healthz"))
}

func TestHealthSucceedsWithoutRedis(t *testing.T) {
	env := testenv.New(t)
	client := env.StartInstance(env.DisconnectRedis)

	assert.Equal(t, openapi.Health{Database: true, Redis: false}, testenv.GetJSON[openapi.Health](client, "/healthz"))
}

func TestPingReturnsNoContent(t *testing.T) {
	testenv.New(t).Get("/ping").RequireStatus(http.StatusNoContent)
}

func TestUnknownPathReturnsCodedErrorWithRequestID(t *testing.T) {
	response := testenv.New(t).Get("/unknown")

	body := response.RequireError(http.StatusNotFound, apperror.NotFound)
	assert.NotEmpty(t, body.RequestID)
	assert.Equal(t, response.Header.Get("X-Request-Id"), body.RequestID)
}

func TestUnsupportedMethodReturnsMethodNotAllowed(t *testing.T) {
	testenv.New(t).Send(http.MethodDelete, "/zones", nil).RequireError(http.StatusMethodNotAllowed, apperror.MethodNotAllowed)
}

func TestProtectedOperationRefusesGuest(t *testing.T) {
	testenv.New(t).Get("/me").RequireError(http.StatusUnauthorized, apperror.Unauthenticated)
}

func TestPreflightRequestSucceeds(t *testing.T) {
	client := testenv.New(t).WithHeader("Origin", "http://localhost:8081").WithHeader("Access-Control-Request-Method", "GET")

	response := client.Send(http.MethodOptions, "/me", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, "*", response.Header.Get("Access-Control-Allow-Origin"))
}

func TestCORSExposesDateAndETag(t *testing.T) {
	response := testenv.New(t).WithHeader("Origin", "http://localhost:8081").Get("/country-rules")

	assert.Subset(t, strings.Split(response.Header.Get("Access-Control-Expose-Headers"), ","), []string{"Date", "ETag"})
}

func TestMatchingETagReturnsNotModified(t *testing.T) {
	env := testenv.New(t)
	tag := env.Get("/country-rules").Header.Get("ETag")

	env.WithHeader("If-None-Match", tag).Get("/country-rules").RequireStatus(http.StatusNotModified)
}

func TestETagChangesWithContent(t *testing.T) {
	env := testenv.New(t)
	tag := env.Get("/country-rules").Header.Get("ETag")
	env.CreateCountryRule("FR")

	env.WithHeader("If-None-Match", tag).Get("/country-rules").RequireStatus(http.StatusOK)
}

func TestChunkedBodyOverLimitReturnsPayloadTooLarge(t *testing.T) {
	// io.MultiReader hides the length, so the request is sent chunked.
	body := io.MultiReader(strings.NewReader(`{"email":"` + strings.Repeat("a", 1<<20) + `"}`))

	testenv.New(t).Send(http.MethodPost, "/auth/login", body).RequireError(http.StatusRequestEntityTooLarge, apperror.PayloadTooLarge)
}

func TestValidationErrorNamesFieldWithoutValue(t *testing.T) {
	request := map[string]string{"email": "pilot@example.com", "displayName": "Pilot", "password": "secret"}

	response := testenv.New(t).Send(http.MethodPost, "/auth/signup", request)

	assert.Contains(t, response.RequireError(http.StatusBadRequest, apperror.ValidationFailed).Fields, "password")
	assert.NotContains(t, string(response.Body), "secret")
}

func TestRequestLogOmitsCoordinates(t *testing.T) {
	var log bytes.Buffer
	env := testenv.New(t)
	router, err := httpapi.NewRouter(httpapi.Dependencies{Config: env.Config, DB: env.DB, Redis: env.Redis, Now: env.Now, Logger: slog.New(slog.NewJSONHandler(&log, nil))})
	require.NoError(t, err)

	assert.HTTPSuccess(t, router.ServeHTTP, http.MethodGet, "/zones", map[string][]string{"bbox": {"2.3456,48,3,49"}})

	assert.Contains(t, log.String(), `"route":"/zones"`)
	assert.NotContains(t, log.String(), "2.3456")
}

func TestLargeResponseIsCompressed(t *testing.T) {
	env := testenv.New(t)
	env.CreateCountryRule("FR", func(rule *airspace.CountryRule) { rule.Summary = strings.Repeat("a", 200_000) })
	expected := env.WithHeader("Accept-Encoding", "identity").Get("/country-rules").Body

	// The second response comes from the cache of compressed bodies.
	for range 2 {
		request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, env.URL+"/country-rules", nil)
		require.NoError(t, err)
		response, err := http.DefaultClient.Do(request)
		require.NoError(t, err)
		body, err := io.ReadAll(response.Body)
		require.NoError(t, err)
		require.NoError(t, response.Body.Close())

		assert.True(t, response.Uncompressed)
		assert.Equal(t, expected, body)
	}
}
