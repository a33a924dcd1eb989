// Package httpapi implements the OpenAPI contract on Echo. Handlers convert between the generated types and the
// feature packages, which hold the rules.
package httpapi

import (
	"log/slog"
	"time"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"hoverspot/internal/config"
	"hoverspot/internal/geocoding"
	"hoverspot/internal/live"
	"hoverspot/internal/media"
	"hoverspot/internal/ratelimit"
	"hoverspot/internal/spot"
	"hoverspot/internal/subscription"
)

// Dependencies are the resources that the handlers use.
type Dependencies struct {
	Config config.Config
	DB     *gorm.DB
	Redis  *redis.Client
	Logger *slog.Logger
	Now    func() time.Time

	// Live must be running for its clients to receive events.
	Live            *live.Hub
	RateLimits      ratelimit.Limits
	ReceiptVerifier subscription.ReceiptVerifier
}

// handler implements the operations, in one file per feature.
type handler struct {
	Dependencies
	spotIndex  *spot.MapIndex
	ipLocator  *geocoding.IPLocator
	limiter    *ratelimit.Limiter
	mediaStore *media.Store
}

func newHandler(dependencies Dependencies) (*handler, error) {
	limiter, err := ratelimit.NewLimiter(dependencies.Redis, dependencies.Config.RedisPrefix, dependencies.RateLimits, dependencies.Logger)
	if err != nil {
		return nil, err
	}
	return &handler{
		Dependencies: dependencies,
		spotIndex:    spot.NewMapIndex(dependencies.DB, dependencies.Now, encodeSpot),
		ipLocator:    geocoding.NewIPLocator(dependencies.Config.DataDirectory),
		limiter:      limiter,
		mediaStore:   media.NewStore(dependencies.DB, dependencies.Config.MediaDirectory),
	}, nil
}

// convertAll applies convert to each item. The result is never nil, so it is encoded as a JSON array.
func convertAll[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}
