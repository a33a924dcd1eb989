// Package httpapi implements the OpenAPI contract on Echo. Handlers convert between the generated types and the
// feature packages, which hold the rules.
package httpapi

import (
	"crypto/sha256"
	"log/slog"
	"time"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"hoverspot/internal/config"
	"hoverspot/internal/geocoding"
	"hoverspot/internal/live"
	"hoverspot/internal/mapversion"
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
	revisions    *mapversion.Tracker
	mapResponses *sizedCache[string, mapResponse]
	// spotLists is keyed by content, so an entry is never stale.
	spotLists  *sizedCache[[sha256.Size]byte, responseBody]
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
	mapResponses, err := newSizedCache[string](mapResponse.measureSize)
	if err != nil {
		return nil, err
	}
	spotLists, err := newSizedCache[[sha256.Size]byte](responseBody.measureSize)
	if err != nil {
		return nil, err
	}
	revisions := mapversion.NewTracker(dependencies.DB)
	return &handler{
		Dependencies: dependencies,
		revisions:    revisions,
		mapResponses: mapResponses,
		spotLists:    spotLists,
		spotIndex:    spot.NewMapIndex(dependencies.DB, revisions, dependencies.Now, encodeSpot),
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
