package httpapi

import (
	"context"
	"fmt"
	"time"

	"hoverspot/internal/openapi"
)

const (
	databaseProbeTimeout = 3 * time.Second
	redisProbeTimeout    = 500 * time.Millisecond
)

// GetHealth stays successful without Redis, because browsing and the check do not need it.
func (h *handler) GetHealth(ctx context.Context, _ openapi.GetHealthRequestObject) (openapi.GetHealthResponseObject, error) {
	databaseContext, cancel := context.WithTimeout(ctx, databaseProbeTimeout)
	defer cancel()
	if err := h.DB.WithContext(databaseContext).Exec("SELECT 1").Error; err != nil {
		return nil, fmt.Errorf("probe PostgreSQL: %w", err)
	}
	redisContext, cancel := context.WithTimeout(ctx, redisProbeTimeout)
	defer cancel()
	return openapi.GetHealth200JSONResponse{Database: true, Redis: h.Redis.Ping(redisContext).Err() == nil}, nil
}

func (h *handler) GetPing(context.Context, openapi.GetPingRequestObject) (openapi.GetPingResponseObject, error) {
	return openapi.GetPing204Response{}, nil
}
