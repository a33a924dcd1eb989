package httpapi_test

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/account"
	"hoverspot/internal/apperror"
	"hoverspot/internal/openapi"
	"hoverspot/internal/testenv"
)

func requestReset(client testenv.Client, email string) testenv.Response {
	return client.Send(http.MethodPost, "/auth/password-reset", openapi.PasswordResetRequest{Email: email})
}

func confirmReset(env *testenv.Env, pilot testenv.Account, code string) testenv.Response {
	body := openapi.PasswordResetConfirmation{Email: pilot.User.Email, Code: code, Password: "new password"}
	return env.Send(http.MethodPost, "/auth/password-reset/confirm", body)
}

func setUpReset(t *testing.T) (env *testenv.Env, pilot testenv.Account, code string) {
	t.Parallel()
	env = testenv.New(t)
	pilot = env.SignUp()
	requestReset(env.Client, pilot.User.Email).RequireStatus(http.StatusNoContent)
	messages := env.RunTasks()
	require.Len(t, messages, 1)
	require.Equal(t, pilot.User.Email, messages[0].To)
	return env, pilot, regexp.MustCompile(`\d{8}`).FindString(messages[0].Body)
}

func TestMailedCodeSetsPassword(t *testing.T) {
	env, pilot, code := setUpReset(t)

	confirmReset(env, pilot, code).RequireStatus(http.StatusOK)

	logIn(env.Client, pilot.User.Email, "new password").RequireStatus(http.StatusOK)
}

func TestResetCodeIgnoresSpaces(t *testing.T) {
	env, pilot, code := setUpReset(t)

	confirmReset(env, pilot, code[:4]+" "+code[4:]+" ").RequireStatus(http.StatusOK)
}

func TestResetReplacesEverySession(t *testing.T) {
	env, pilot, code := setUpReset(t)

	session := testenv.Decode[openapi.Session](confirmReset(env, pilot, code))

	pilot.Get("/me").RequireStatus(http.StatusUnauthorized)
	env.WithToken(session.Token).Get("/me").RequireStatus(http.StatusOK)
}

func TestResetCodeIsSingleUse(t *testing.T) {
	env, pilot, code := setUpReset(t)
	confirmReset(env, pilot, code).RequireStatus(http.StatusOK)

	confirmReset(env, pilot, code).RequireError(http.StatusBadRequest, apperror.InvalidResetCode)
}

func TestResetCodeExpires(t *testing.T) {
	env, pilot, code := setUpReset(t)

	env.AdvanceClock(account.ResetCodeLifetime)

	confirmReset(env, pilot, code).RequireError(http.StatusBadRequest, apperror.InvalidResetCode)
}

func TestResetCodeIsRefusedAfterMaximumAttempts(t *testing.T) {
	env, pilot, code := setUpReset(t)
	for range account.MaxResetAttempts {
		confirmReset(env, pilot, "0").RequireError(http.StatusBadRequest, apperror.InvalidResetCode)
	}

	confirmReset(env, pilot, code).RequireError(http.StatusBadRequest, apperror.InvalidResetCode)
}

func TestResetCodeOfAnotherUserIsRefused(t *testing.T) {
	env, _, code := setUpReset(t)

	confirmReset(env, env.SignUp(), code).RequireError(http.StatusBadRequest, apperror.InvalidResetCode)
}

func TestResetRequestForUnknownEmailSucceedsWithoutMail(t *testing.T) {
	env := testenv.New(t)

	requestReset(env.Client, "unknown@example.com").RequireStatus(http.StatusNoContent)

	assert.Empty(t, env.RunTasks())
}

func TestResetMailUsesLanguageOfUser(t *testing.T) {
	env := testenv.New(t)
	pilot := env.SignUp()
	pilot.Send(http.MethodPatch, "/me", openapi.UserUpdate{Language: new(openapi.LanguageFr)}).RequireStatus(http.StatusOK)

	requestReset(env.Client, pilot.User.Email).RequireStatus(http.StatusNoContent)

	assert.Equal(t, "Votre code de réinitialisation Hoverspot", env.RunTasks()[0].Subject)
}
