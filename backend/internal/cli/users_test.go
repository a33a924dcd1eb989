package cli_test

import (
	"io"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/cli"
	"hoverspot/internal/openapi"
	"hoverspot/internal/testenv"
)

func runUsersCommand(t *testing.T, env *testenv.Env, arguments ...string) error {
	t.Setenv("DATABASE_URL", env.Config.DatabaseURL)
	command := cli.NewRootCommand(cli.NewProductionOptions())
	command.SetOut(io.Discard)
	command.SetArgs(append([]string{"users"}, arguments...))
	return command.ExecuteContext(t.Context())
}

func TestSetRoleMakesReviewer(t *testing.T) {
	env := testenv.New(t)
	pilot := env.SignUp()

	require.NoError(t, runUsersCommand(t, env, "set-role", pilot.User.Email, "reviewer"))

	assert.Equal(t, openapi.UserRoleReviewer, testenv.GetJSON[openapi.User](pilot.Client, "/me").Role)
}

func TestSetPlusIncludesLastDay(t *testing.T) {
	env := testenv.New(t)
	pilot := env.SignUp()

	require.NoError(t, runUsersCommand(t, env, "set-plus", pilot.User.Email, "--until", "2099-03-01"))

	assert.Equal(t, "2099-03-01 23:59:59 +0000 UTC", testenv.GetJSON[openapi.User](pilot.Client, "/me").PlusUntil.UTC().String())
}

func TestUsersCommandNamesInvalidArgument(t *testing.T) {
	env := testenv.New(t)
	for expectedText, arguments := range map[string][]string{
		`no user has the email "unknown@example.com"`: {"set-role", "unknown@example.com", "pilot"},
		`role is "admin"`:         {"set-role", "unknown@example.com", "admin"},
		`--until is "01/03/2099"`: {"set-plus", "unknown@example.com", "--until", "01/03/2099"},
	} {
		assert.ErrorContains(t, runUsersCommand(t, env, arguments...), expectedText)
	}
}
