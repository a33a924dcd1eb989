package database_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hoverspot/internal/testenv"
)

func TestTimestampIsReadInUTC(t *testing.T) {
	var value time.Time

	require.NoError(t, testenv.New(t).DB.Raw("SELECT '9999-12-31T23:59:59Z'::timestamptz").Row().Scan(&value))

	assert.Same(t, time.UTC, value.Location())
}
