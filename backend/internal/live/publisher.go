// Package live tells connected apps which data to fetch again. Events travel between server instances through Redis
// pub/sub, carry no record content, and may be lost: no client depends on them for correctness.
package live

import (
	"context"
	"encoding/json"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const publishTimeout = 300 * time.Millisecond

// EventType names the data that changed.
type EventType string

// SubmissionsChanged goes to Event.OwnerID only, ReviewChanged to reviewers only, and the others to every client.
const (
	ZonesChanged        EventType = "zones"
	SpotsChanged        EventType = "spots"
	CountryRulesChanged EventType = "country_rules"
	SubmissionsChanged  EventType = "submissions"
	ReviewChanged       EventType = "review"
)

// Bounds is an area in degrees.
type Bounds struct {
	West  float64 `json:"west"`
	South float64 `json:"south"`
	East  float64 `json:"east"`
	North float64 `json:"north"`
}

// NewPointBounds returns the bounds of one point.
func NewPointBounds(lat, lng float64) *Bounds {
	return &Bounds{West: lng, South: lat, East: lng, North: lat}
}

// Event is one invalidation. Without Bounds it applies everywhere.
type Event struct {
	Type   EventType `json:"type"`
	Bounds *Bounds   `json:"bounds,omitempty"`
	// OwnerID selects the recipient and is not sent to clients.
	OwnerID uuid.UUID `json:"ownerId,omitzero"`
}

// Publisher sends events to the hubs of all server instances.
type Publisher struct {
	redis   *redis.Client
	channel string
	logger  *slog.Logger
}

// NewPublisher returns a publisher on the channel of namespace. Redis pub/sub ignores the database number, so the
// namespace is what separates deployments.
func NewPublisher(redisClient *redis.Client, namespace string, logger *slog.Logger) *Publisher {
	return &Publisher{redis: redisClient, channel: namespace + ":live", logger: logger}
}

// Publish sends the events of a committed write. A failure is logged, because the write itself has succeeded.
func (p *Publisher) Publish(ctx context.Context, events ...Event) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), publishTimeout)
	defer cancel()
	payload, err := json.Marshal(events)
	if err == nil {
		err = p.redis.Publish(ctx, p.channel, payload).Err()
	}
	if err != nil {
		p.logger.WarnContext(ctx, "publish live events", "error", err)
	}
}
