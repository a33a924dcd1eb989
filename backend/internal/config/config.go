// Package config reads the settings of the server from the environment.
package config

import (
	"fmt"
	"log/slog"
	"net/netip"

	"github.com/caarlos0/env/v11"

	"hoverspot/internal/mail"
)

// Config holds the settings. The defaults match local services and a working directory of backend/.
type Config struct {
	// A DatabaseURL without a user name connects as the operating system user.
	DatabaseURL            string `env:"DATABASE_URL" envDefault:"postgres://localhost:5432/hoverspot"`
	DatabaseMaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"10"`
	RedisURL               string `env:"REDIS_URL" envDefault:"redis://localhost:6379"`
	// RedisPrefix separates the keys, queues and channels of deployments that share a Redis server.
	RedisPrefix    string `env:"REDIS_PREFIX" envDefault:"hoverspot"`
	HTTPAddress    string `env:"HTTP_ADDRESS" envDefault:":8080"`
	DataDirectory  string `env:"DATA_DIRECTORY" envDefault:"../data/dist"`
	MediaDirectory string `env:"MEDIA_DIRECTORY" envDefault:"../.local/media"`
	// TrustedProxies are the CIDR ranges whose X-Forwarded-For header is used.
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`
	// AllowedOrigins may be a wildcard because the API uses bearer tokens and no cookies.
	AllowedOrigins []string        `env:"ALLOWED_ORIGINS" envDefault:"*"`
	LogLevel       slog.Level      `env:"LOG_LEVEL" envDefault:"info"`
	SMTP           mail.SMTPConfig `envPrefix:"SMTP_"`
}

// Load reads Config from the environment.
func Load() (Config, error) {
	config, err := env.ParseAs[Config]()
	if err != nil {
		return Config{}, fmt.Errorf("read configuration: %w", err)
	}
	return config, nil
}
