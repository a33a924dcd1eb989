package mapversion_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"hoverspot/internal/mapversion"
	"hoverspot/internal/testenv"
)

const (
	// A fault shows only in a round that is faster than the lease.
	roundCount     = 20
	writeStatement = "UPDATE country_rules SET version = version + 1"
)

func getRevision(t *testing.T, tracker *mapversion.Tracker) string {
	t.Helper()
	revision, err := tracker.GetRevision(t.Context())
	require.NoError(t, err)
	return revision
}

func TestRevisionChangesAsSoonAsWriteHasCommitted(t *testing.T) {
	env := testenv.New(t)
	for range roundCount {
		tracker := mapversion.NewTracker(env.DB)
		previous := getRevision(t, tracker)

		require.NoError(t, env.DB.Exec(writeStatement).Error)

		require.NotEqual(t, previous, getRevision(t, tracker))
	}
}

func TestRevisionThatIsReadJustBeforeCommitIsNotReused(t *testing.T) {
	env := testenv.New(t)
	for range roundCount {
		tracker := mapversion.NewTracker(env.DB)
		tx := env.DB.Begin()
		// This runs the deferred triggers now, so that only the commit is left.
		require.NoError(t, tx.Exec("SET CONSTRAINTS ALL IMMEDIATE").Exec(writeStatement).Error)
		previous := getRevision(t, tracker)

		require.NoError(t, tx.Commit().Error)

		require.NotEqual(t, previous, getRevision(t, tracker))
	}
}
