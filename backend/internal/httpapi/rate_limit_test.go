package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/go-redis/redis_rate/v10"
	"github.com/stretchr/testify/assert"

	"hoverspot/internal/apperror"
	"hoverspot/internal/httpapi"
	"hoverspot/internal/media"
	"hoverspot/internal/ratelimit"
	"hoverspot/internal/testenv"
)

// startLimitedInstance starts a server that allows one request an hour under rule.
func startLimitedInstance(env *testenv.Env, rule ratelimit.Rule, replace ...func(*httpapi.Dependencies)) testenv.Client {
	return env.StartInstance(append(replace, func(dependencies *httpapi.Dependencies) {
		dependencies.RateLimits[rule] = redis_rate.PerHour(1)
	})...)
}

func TestPasswordAttemptsAreLimitedAcrossInstancesAndSpellings(t *testing.T) {
	env := testenv.New(t)
	email := env.SignUp().User.Email
	logIn(startLimitedInstance(env, ratelimit.PasswordAttemptsPerEmail), email, "wrong").RequireStatus(http.StatusForbidden)

	response := logIn(startLimitedInstance(env, ratelimit.PasswordAttemptsPerEmail), strings.ToUpper(email), testenv.Password)

	response.RequireError(http.StatusTooManyRequests, apperror.RateLimited)
	assert.NotEmpty(t, response.Header.Get("Retry-After"))
}

func TestSuccessfulLogInClearsPasswordAttempts(t *testing.T) {
	env := testenv.New(t)
	email, instance := env.SignUp().User.Email, startLimitedInstance(env, ratelimit.PasswordAttemptsPerEmail)
	logIn(instance, email, testenv.Password).RequireStatus(http.StatusOK)

	logIn(instance, email, testenv.Password).RequireStatus(http.StatusOK)
}

func TestPasswordAttemptsAreLimitedWithoutRedis(t *testing.T) {
	env := testenv.New(t)
	email, instance := env.SignUp().User.Email, startLimitedInstance(env, ratelimit.PasswordAttemptsPerEmail, env.DisconnectRedis)
	logIn(instance, email, "wrong").RequireStatus(http.StatusForbidden)

	response := logIn(instance, email, testenv.Password)

	response.RequireError(http.StatusTooManyRequests, apperror.RateLimited)
	assert.NotEmpty(t, response.Header.Get("Retry-After"))
}

func TestSuccessfulLogInClearsPasswordAttemptsWithoutRedis(t *testing.T) {
	env := testenv.New(t)
	email, instance := env.SignUp().User.Email, startLimitedInstance(env, ratelimit.PasswordAttemptsPerEmail, env.DisconnectRedis)
	logIn(instance, email, testenv.Password).RequireStatus(http.StatusOK)

	logIn(instance, email, testenv.Password).RequireStatus(http.StatusOK)
}

func TestForwardedHeaderOfUntrustedClientDoesNotAvoidSignUpLimit(t *testing.T) {
	instance := startLimitedInstance(testenv.New(t), ratelimit.SignUpsPerAddress)
	signUp(instance, "first@example.com", testenv.Password).RequireStatus(http.StatusCreated)

	signUp(instance.WithHeader("X-Forwarded-For", "203.0.113.9"), "second@example.com", testenv.Password).RequireStatus(http.StatusTooManyRequests)
}

func TestResetMailsAreLimitedForUnknownEmailToo(t *testing.T) {
	instance := startLimitedInstance(testenv.New(t), ratelimit.ResetMailsPerEmail)
	requestReset(instance, "unknown@example.com").RequireStatus(http.StatusNoContent)

	requestReset(instance, "unknown@example.com").RequireStatus(http.StatusTooManyRequests)
}

func TestUploadsAreLimited(t *testing.T) {
	env := testenv.New(t)
	pilot := startLimitedInstance(env, ratelimit.UploadsPerUser).WithToken(env.SignUp().Token)
	pilot.UploadPhoto(media.SpotPhoto)

	pilot.SendUpload(testenv.NewPhotoUpload(t, media.SpotPhoto, 8, 8)).RequireStatus(http.StatusTooManyRequests)
}

func TestAddressesOfOneIPv6NetworkShareLimit(t *testing.T) {
	assert.Equal(t, ratelimit.GetAddressSubject("2001:db8::1"), ratelimit.GetAddressSubject("2001:db8::ffff:2"))
}
