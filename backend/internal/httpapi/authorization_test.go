package httpapi_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/api"
	"hoverspot/internal/account"
	"hoverspot/internal/apperror"
	"hoverspot/internal/httpapi"
	"hoverspot/internal/testenv"
)

type contractOperation struct {
	method, path string
}

// publicOperations lists every operation that a guest may call. A new operation is private until it is added here.
var publicOperations = []string{
	"GET /healthz", "GET /ping", "GET /live", "GET /zones", "GET /zone-sources", "GET /country-rules", "GET /spots",
	"GET /spots/{id}", "GET /media/{id}", "GET /search", "GET /geocode/reverse", "GET /geo/ip", "GET /drone-models",
	"POST /auth/signup", "POST /auth/login", "POST /auth/password-reset", "POST /auth/password-reset/confirm",
}

func listContractOperations(t *testing.T, include func(contractOperation) bool) (operations []contractOperation) {
	document, err := api.LoadDocument()
	require.NoError(t, err)
	for path, item := range document.Paths.Map() {
		for method, declared := range item.Operations() {
			require.NotNil(t, declared.Security, "%s %s declares no security", method, path)
			if operation := (contractOperation{method: method, path: path}); include(operation) {
				operations = append(operations, operation)
			}
		}
	}
	require.NotEmpty(t, operations)
	return operations
}

func (o contractOperation) String() string { return o.method + " " + o.path }

func (o contractOperation) isPrivate() bool { return !slices.Contains(publicOperations, o.String()) }

func (o contractOperation) isReview() bool { return strings.HasPrefix(o.path, "/review/") }

func (o contractOperation) buildPath(id uuid.UUID) string {
	return strings.NewReplacer("{id}", id.String(), "{spotId}", id.String(), "{countryCode}", "FR").Replace(o.path)
}

func TestEveryPrivateOperationRefusesGuest(t *testing.T) {
	env := testenv.New(t)
	for _, operation := range listContractOperations(t, contractOperation.isPrivate) {
		assert.Equal(t, http.StatusUnauthorized, env.Send(operation.method, operation.buildPath(uuid.New()), nil).Status, operation)
	}
}

func TestEveryOperationRefusesInvalidToken(t *testing.T) {
	client := testenv.New(t).WithToken("unknown")
	for _, operation := range listContractOperations(t, func(contractOperation) bool { return true }) {
		assert.Equal(t, http.StatusUnauthorized, client.Send(operation.method, operation.buildPath(uuid.New()), nil).Status, operation)
	}
}

func TestEveryReviewOperationRefusesPilot(t *testing.T) {
	pilot := testenv.New(t).SignUpWithPlus()
	for _, operation := range listContractOperations(t, contractOperation.isReview) {
		assert.Equal(t, http.StatusForbidden, pilot.Send(operation.method, operation.buildPath(uuid.New()), nil).Status, operation)
	}
}

func TestEveryRecordOperationRefusesAnotherUser(t *testing.T) {
	env := testenv.New(t)
	owner, other := env.SignUp(), env.SignUp()
	records, otherRecords := env.CreateRecords(owner), env.CreateRecords(other)
	exportBefore := owner.Get("/me/export").Body
	for _, operation := range listContractOperations(t, func(o contractOperation) bool { return strings.Contains(o.path, "{id}") && !o.isReview() }) {
		collection := strings.Split(operation.path, "/")[1]
		require.Contains(t, records, collection, "add a record for %s to CreateRecords", operation)
		var body any
		if operation.method == http.MethodPut {
			body = otherRecords[collection].Input
		}

		assert.Equal(t, http.StatusNotFound, other.Send(operation.method, operation.buildPath(records[collection].ID), body).Status, operation)
	}
	assert.JSONEq(t, string(exportBefore), string(owner.Get("/me/export").Body))
}

func TestEveryPrivateListOmitsRecordsOfAnotherUser(t *testing.T) {
	env := testenv.New(t)
	records, other := env.CreateRecords(env.SignUp()), env.SignUp()
	isList := func(o contractOperation) bool {
		return o.method == http.MethodGet && o.isPrivate() && !o.isReview() && !strings.Contains(o.path, "{") && !strings.HasPrefix(o.path, "/regions/")
	}
	for _, operation := range listContractOperations(t, isList) {
		body := string(other.Get(operation.path).RequireStatus(http.StatusOK).Body)
		for _, record := range records {
			assert.NotContains(t, body, record.ID.String(), operation)
		}
	}
}

func TestRevokedRoleAppliesToNextRequest(t *testing.T) {
	env := testenv.New(t)
	reviewer := env.SignUpReviewer()
	reviewer.Get("/review/summary").RequireStatus(http.StatusOK)

	require.NoError(t, account.SetRole(env.DB, reviewer.User.Email, account.Pilot))

	reviewer.Get("/review/summary").RequireError(http.StatusForbidden, apperror.Forbidden)
}

func TestGuestUploadIsRefusedBeforeBodyIsRead(t *testing.T) {
	env, body := testenv.New(t), strings.NewReader("unread")
	router, err := httpapi.NewRouter(httpapi.Dependencies{Config: env.Config, DB: env.DB, Redis: env.Redis, Now: env.Now, Logger: env.Logger})
	require.NoError(t, err)
	recorder := httptest.NewRecorder()

	router.ServeHTTP(recorder, httptest.NewRequestWithContext(t.Context(), http.MethodPost, "/media", body))

	assert.Equal(t, http.StatusUnauthorized, recorder.Code)
	assert.Equal(t, len("unread"), body.Len())
}

func TestUploadPassesValidator(t *testing.T) {
	testenv.New(t).SignUp().SendUpload(testenv.NewPhotoUpload(t, "avatar", 8, 8)).RequireInvalidField("purpose")
}

func TestKeyInAnotherCaseDoesNotBypassValidation(t *testing.T) {
	body := `{"nickname":"Mini","NICKNAME":"Unvalidated","SERIAL":"Unvalidated","weightG":249,"updatedAt":"2027-01-01T00:00:00Z"}`

	response := testenv.New(t).SignUp().Put("drones", uuid.New(), strings.NewReader(body)).RequireStatus(http.StatusOK)

	assert.NotContains(t, string(response.Body), "Unvalidated")
}

func TestChunkedBodyOverLimitOnPrivateOperationReturnsPayloadTooLarge(t *testing.T) {
	body := io.MultiReader(strings.NewReader(`{"nickname":"` + strings.Repeat("a", 1<<20) + `"}`))

	testenv.New(t).SignUp().Put("drones", uuid.New(), body).RequireError(http.StatusRequestEntityTooLarge, apperror.PayloadTooLarge)
}

func TestSignedInUseWorksWithoutRedis(t *testing.T) {
	env := testenv.New(t)
	pilot := env.SignUp()
	instance := env.StartInstance(env.DisconnectRedis)
	logIn(instance, pilot.User.Email, testenv.Password).RequireStatus(http.StatusOK)
	pilot.Client = instance.WithToken(pilot.Token)

	env.CreateRecords(pilot)

	assert.Equal(t, []int{1, 1, 1, 1, 1}, testenv.CountExportedRecords(pilot.Client))
}
