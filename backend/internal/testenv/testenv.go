// Package testenv runs the server for tests, on a real PostgreSQL database and Redis. A test fails without them.
package testenv

import (
	"context"
	"crypto/rand"
	"log/slog"
	"net/http/httptest"
	"sync/atomic"
	"testing"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"hoverspot/internal/config"
	"hoverspot/internal/database"
	"hoverspot/internal/httpapi"
	"hoverspot/internal/live"
	"hoverspot/internal/ratelimit"
	"hoverspot/internal/subscription"
)

const maxConnectionsPerTest = 4

// Env is an isolated deployment: its own database, Redis prefix, media directory and clock.
// Its embedded Client sends requests as a guest.
type Env struct {
	Client
	Config config.Config
	DB     *gorm.DB
	Redis  *redis.Client
	Logger *slog.Logger

	t           testing.TB
	clockOffset atomic.Int64
}

// New starts a server on an empty, migrated database. Each configure function can change the settings first.
func New(t testing.TB, configure ...func(*config.Config)) *Env {
	t.Helper()
	settings, err := config.Load()
	require.NoError(t, err)
	settings.DatabaseURL = cloneDatabase(t, migrator{})
	settings.RedisPrefix = "hoverspot-test-" + rand.Text()
	settings.DataDirectory = GetRepositoryPath("data/dist")
	settings.MediaDirectory = t.TempDir()
	redisClient := connectRedis(t, settings)
	for _, apply := range configure {
		apply(&settings)
	}

	db, err := database.Open(t.Context(), settings.DatabaseURL, maxConnectionsPerTest)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })

	logger := slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn}))
	env := &Env{Config: settings, DB: db, Redis: redisClient, Logger: logger, t: t}
	env.Client = env.StartInstance()
	return env
}

// StartInstance starts another server on the same deployment. Each replace function can swap a dependency first.
func (e *Env) StartInstance(replace ...func(*httpapi.Dependencies)) Client {
	e.t.Helper()
	dependencies := httpapi.Dependencies{
		Config: e.Config,
		DB:     e.DB,
		Redis:  e.Redis,
		Logger: e.Logger,
		Now:    e.Now,

		RateLimits:      ratelimit.NewDefaultLimits(),
		ReceiptVerifier: subscription.RefusingVerifier{},
	}
	for _, apply := range replace {
		apply(&dependencies)
	}
	dependencies.Live = live.NewHub(live.NewPublisher(dependencies.Redis, e.Config.RedisPrefix, e.Logger), dependencies.DB, e.Now)
	e.t.Cleanup(e.RunInBackground(dependencies.Live.Run))
	router, err := httpapi.NewRouter(dependencies)
	require.NoError(e.t, err)
	server := httptest.NewServer(router)
	e.t.Cleanup(server.Close)
	return Client{URL: server.URL, t: e.t, httpClient: server.Client()}
}

// DisconnectRedis is an argument of StartInstance that makes every Redis command of the instance fail.
func (e *Env) DisconnectRedis(dependencies *httpapi.Dependencies) {
	dependencies.Redis = redis.NewClient(e.Redis.Options())
	require.NoError(e.t, dependencies.Redis.Close())
}

// Now returns the time on the clock of the server.
func (e *Env) Now() time.Time {
	return time.Now().Add(time.Duration(e.clockOffset.Load()))
}

// AdvanceClock moves the clock of the server forward.
func (e *Env) AdvanceClock(duration time.Duration) {
	e.clockOffset.Add(int64(duration))
}

// connectRedis also deletes the keys that contain the prefix of the test when it ends.
func connectRedis(t testing.TB, settings config.Config) *redis.Client {
	t.Helper()
	options, err := redis.ParseURL(settings.RedisURL)
	require.NoError(t, err)
	client := redis.NewClient(options)
	require.NoError(t, client.Ping(t.Context()).Err(), "Redis is not reachable: start it or set REDIS_URL")
	t.Cleanup(func() {
		ctx := context.WithoutCancel(t.Context())
		keys := client.Scan(ctx, 0, "*"+settings.RedisPrefix+"*", 1000).Iterator()
		for key := range keys.Vals(ctx) {
			require.NoError(t, client.Del(ctx, key).Err())
		}
		require.NoError(t, keys.Err())
		require.NoError(t, client.Close())
	})
	return client
}
