package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/account"
	"hoverspot/internal/apperror"
	"hoverspot/internal/openapi"
	"hoverspot/internal/testenv"
)

func signUp(client testenv.Client, email, password string) testenv.Response {
	return client.Send(http.MethodPost, "/auth/signup", openapi.SignUpRequest{Email: email, Password: password, DisplayName: "Pilot"})
}

func logIn(client testenv.Client, email, password string) testenv.Response {
	return client.Send(http.MethodPost, "/auth/login", openapi.LogInRequest{Email: email, Password: password})
}

func openSecondSession(env *testenv.Env, pilot testenv.Account) testenv.Client {
	response := logIn(env.Client, pilot.User.Email, testenv.Password).RequireStatus(http.StatusOK)
	return env.WithToken(testenv.Decode[openapi.Session](response).Token)
}

func TestSignUpCreatesFreePilot(t *testing.T) {
	pilot := testenv.New(t).SignUp()

	user := testenv.GetJSON[openapi.User](pilot.Client, "/me")

	assert.Equal(t, pilot.User.ID, user.ID)
	assert.Equal(t, openapi.UserRolePilot, user.Role)
	assert.False(t, user.Plus)
}

func TestSignUpIgnoresRoleAndPlusInBody(t *testing.T) {
	body := map[string]string{"email": "a@example.com", "password": testenv.Password, "displayName": "A", "role": "reviewer", "plusUntil": "2099-01-01T00:00:00Z"}

	user := testenv.Decode[openapi.Session](testenv.New(t).Send(http.MethodPost, "/auth/signup", body).RequireStatus(http.StatusCreated)).User

	assert.Equal(t, openapi.UserRolePilot, user.Role)
	assert.False(t, user.Plus)
}

func TestSignUpRefusesTakenEmailInAnotherCase(t *testing.T) {
	env := testenv.New(t)
	signUp(env.Client, "pilot@example.com", testenv.Password).RequireStatus(http.StatusCreated)

	signUp(env.Client, " Pilot@Example.com ", testenv.Password).RequireError(http.StatusConflict, apperror.EmailTaken)
}

func TestSignUpRefusesMalformedEmail(t *testing.T) {
	env := testenv.New(t)
	for _, email := range []string{"pilot", "pilot@example", "Pilot <pilot@example.com>", "a@example.com\r\nBcc: b@example.com", "a\x00@example.com"} {
		signUp(env.Client, email, testenv.Password).RequireInvalidField("email")
	}
}

func TestSignUpRefusesPasswordOver72Bytes(t *testing.T) {
	signUp(testenv.New(t).Client, "pilot@example.com", strings.Repeat("é", 37)).RequireInvalidField("password")
}

func TestLogInIgnoresEmailCaseAndSpaces(t *testing.T) {
	env := testenv.New(t)

	logIn(env.Client, " "+strings.ToUpper(env.SignUp().User.Email)+" ", testenv.Password).RequireStatus(http.StatusOK)
}

func TestLogInGivesSameErrorForUnknownEmailAndWrongPassword(t *testing.T) {
	env := testenv.New(t)

	wrongPassword := logIn(env.Client, env.SignUp().User.Email, "wrong").RequireError(http.StatusForbidden, apperror.InvalidCredentials)
	unknownEmail := logIn(env.Client, "unknown@example.com", "wrong").RequireError(http.StatusForbidden, apperror.InvalidCredentials)

	assert.Equal(t, wrongPassword.Message, unknownEmail.Message)
}

func TestLogInRefusesPasswordThatDiffersAfter72Bytes(t *testing.T) {
	env := testenv.New(t)
	password := strings.Repeat("é", 36)
	signUp(env.Client, "pilot@example.com", password).RequireStatus(http.StatusCreated)

	logIn(env.Client, "pilot@example.com", password+"x").RequireError(http.StatusForbidden, apperror.InvalidCredentials)
}

func TestDatabaseHoldsNeitherTokenNorPassword(t *testing.T) {
	env := testenv.New(t)
	pilot := env.SignUp()

	var stored string
	require.NoError(t, env.DB.Raw("SELECT users::text || sessions::text FROM users, sessions").Row().Scan(&stored))

	assert.NotContains(t, stored, pilot.Token)
	assert.NotContains(t, stored, testenv.Password)
}

func TestLogOutRevokesOnlyItsToken(t *testing.T) {
	env := testenv.New(t)
	pilot := env.SignUp()
	secondDevice := openSecondSession(env, pilot)

	pilot.Send(http.MethodPost, "/auth/logout", nil).RequireStatus(http.StatusNoContent)

	pilot.Get("/me").RequireError(http.StatusUnauthorized, apperror.Unauthenticated)
	secondDevice.Get("/me").RequireStatus(http.StatusOK)
}

func TestUnusedSessionExpires(t *testing.T) {
	env := testenv.New(t)
	pilot := env.SignUp()

	env.AdvanceClock(account.SessionLifetime)

	pilot.Get("/me").RequireError(http.StatusUnauthorized, apperror.Unauthenticated)
}

func TestUseRenewsSession(t *testing.T) {
	env := testenv.New(t)
	pilot := env.SignUp()
	env.AdvanceClock(account.SessionLifetime - time.Hour)
	pilot.Get("/me").RequireStatus(http.StatusOK)

	env.AdvanceClock(account.SessionLifetime - time.Hour)

	pilot.Get("/me").RequireStatus(http.StatusOK)
}

func TestUpdateMeKeepsAbsentFields(t *testing.T) {
	pilot := testenv.New(t).SignUp()
	pilot.Send(http.MethodPatch, "/me", openapi.UserUpdate{Language: new(openapi.LanguageDe)}).RequireStatus(http.StatusOK)

	user := testenv.Decode[openapi.User](pilot.Send(http.MethodPatch, "/me", openapi.UserUpdate{DisplayName: new(" Zoë 🚁 ")}))

	assert.Equal(t, "Zoë 🚁", user.DisplayName)
	assert.Equal(t, openapi.LanguageDe, user.Language)
}

func TestUpdateMeRefusesBlankDisplayName(t *testing.T) {
	testenv.New(t).SignUp().Send(http.MethodPatch, "/me", openapi.UserUpdate{DisplayName: new("  ")}).RequireInvalidField("displayName")
}

func changePassword(pilot testenv.Account, currentPassword string) testenv.Response {
	return pilot.Send(http.MethodPost, "/me/password", openapi.PasswordChange{CurrentPassword: currentPassword, NewPassword: "new password"})
}

func TestChangePasswordReplacesPassword(t *testing.T) {
	env := testenv.New(t)
	pilot := env.SignUp()

	changePassword(pilot, testenv.Password).RequireStatus(http.StatusNoContent)

	logIn(env.Client, pilot.User.Email, testenv.Password).RequireStatus(http.StatusForbidden)
	logIn(env.Client, pilot.User.Email, "new password").RequireStatus(http.StatusOK)
}

func TestChangePasswordRevokesOtherSessions(t *testing.T) {
	env := testenv.New(t)
	pilot := env.SignUp()
	secondDevice := openSecondSession(env, pilot)

	changePassword(pilot, testenv.Password).RequireStatus(http.StatusNoContent)

	secondDevice.Get("/me").RequireStatus(http.StatusUnauthorized)
	pilot.Get("/me").RequireStatus(http.StatusOK)
}

func TestChangePasswordRefusesWrongCurrentPassword(t *testing.T) {
	changePassword(testenv.New(t).SignUp(), "wrong").RequireError(http.StatusForbidden, apperror.InvalidCredentials)
}
