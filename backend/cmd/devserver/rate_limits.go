package main

import (
	"github.com/go-redis/redis_rate/v10"

	"hoverspot/internal/ratelimit"
)

// newBrowserTestLimits raises every rate limit, because the browser tests create many accounts from one address.
func newBrowserTestLimits() ratelimit.Limits {
	limits := ratelimit.NewDefaultLimits()
	for rule := range limits {
		limits[rule] = redis_rate.PerMinute(10_000)
	}
	return limits
}
