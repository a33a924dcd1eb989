package cli_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/cli"
)

func TestMalformedRedisURLIsNamedWithoutItsPassword(t *testing.T) {
	t.Setenv("REDIS_URL", "redis://:top secret@127.0.0.1:6379")
	command := cli.NewRootCommand(cli.Options{})
	command.SetArgs([]string{"migrate"})

	err := command.ExecuteContext(t.Context())

	require.ErrorContains(t, err, "REDIS_URL")
	assert.NotContains(t, err.Error(), "secret")
}
