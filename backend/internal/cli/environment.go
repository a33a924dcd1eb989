package cli

import (
	"errors"
	"fmt"
	"log/slog"
	"net/url"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"hoverspot/internal/config"
	"hoverspot/internal/database"
	"hoverspot/internal/live"
)

// Environment holds the resources of a running command.
type Environment struct {
	Config config.Config
	// DB carries the context of the command.
	DB *gorm.DB
	// Redis connects on first use, so a command that does not use it runs without Redis.
	Redis  *redis.Client
	Logger *slog.Logger
	Now    func() time.Time
}

func (e Environment) newPublisher() *live.Publisher {
	return live.NewPublisher(e.Redis, e.Config.RedisPrefix, e.Logger)
}

// RunFunc is the body of a command.
type RunFunc func(command *cobra.Command, arguments []string, environment Environment) error

// withEnvironment opens the resources for run, and refuses a database with pending migrations.
func withEnvironment(run RunFunc) func(*cobra.Command, []string) error {
	return withUnmigratedEnvironment(func(command *cobra.Command, arguments []string, environment Environment) error {
		pool, err := environment.DB.DB()
		if err != nil {
			return err
		}
		if err := database.RequireCurrentSchema(command.Context(), pool); err != nil {
			return err
		}
		return run(command, arguments, environment)
	})
}

func withUnmigratedEnvironment(run RunFunc) func(*cobra.Command, []string) error {
	return func(command *cobra.Command, arguments []string) error {
		// cobra prints to stderr unless an output is set.
		command.SetOut(command.OutOrStdout())
		settings, err := config.Load()
		if err != nil {
			return err
		}
		redisOptions, err := parseRedisURL(settings.RedisURL)
		if err != nil {
			return err
		}
		db, err := database.Open(command.Context(), settings.DatabaseURL, settings.DatabaseMaxConnections)
		if err != nil {
			return err
		}
		environment := Environment{
			Config: settings,
			DB:     db.WithContext(command.Context()),
			Redis:  redis.NewClient(redisOptions),
			Logger: slog.New(slog.NewJSONHandler(command.ErrOrStderr(), &slog.HandlerOptions{Level: settings.LogLevel})),
			Now:    time.Now,
		}
		return errors.Join(run(command, arguments, environment), environment.Redis.Close(), database.Close(db))
	}
}

func parseRedisURL(address string) (*redis.Options, error) {
	options, err := redis.ParseURL(address)
	// The text of a url.Error repeats the address with its password.
	if urlError, isURLError := errors.AsType[*url.Error](err); isURLError {
		err = urlError.Err
	}
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	options.ContextTimeoutEnabled = true
	return options, nil
}
