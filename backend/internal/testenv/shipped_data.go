package testenv

import (
	"os"

	"github.com/stretchr/testify/require"

	"hoverspot/internal/seed"
)

// SeedShippedData loads data/dist, which takes about half a minute.
func (e *Env) SeedShippedData() {
	e.t.Helper()
	require.NoError(e.t, seed.Run(e.DB, os.DirFS(e.Config.DataDirectory), e.Now(), func(string, ...any) {}))
}
