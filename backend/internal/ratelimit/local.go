package ratelimit

import (
	"fmt"
	"time"

	"github.com/go-redis/redis_rate/v10"
	lru "github.com/hashicorp/golang-lru/v2"
	"golang.org/x/time/rate"
)

// maxLocalKeyCount bounds the memory of localCounter to about 25 MB.
const maxLocalKeyCount = 100_000

// localCounter counts requests in the memory of one server instance.
type localCounter struct {
	buckets *lru.Cache[string, *rate.Limiter]
}

func newLocalCounter() (localCounter, error) {
	buckets, err := lru.New[string, *rate.Limiter](maxLocalKeyCount)
	if err != nil {
		return localCounter{}, fmt.Errorf("create local rate limit cache: %w", err)
	}
	return localCounter{buckets: buckets}, nil
}

func (c localCounter) consumeToken(key string, limit redis_rate.Limit) error {
	interval := limit.Period / time.Duration(limit.Rate)
	bucket := rate.NewLimiter(rate.Every(interval), limit.Burst)
	if stored, isStored, _ := c.buckets.PeekOrAdd(key, bucket); isStored {
		bucket = stored
		// Add marks the key as recently used, so that a subject under attack is evicted last.
		c.buckets.Add(key, bucket)
	}
	if !bucket.Allow() {
		return newExceededError(time.Duration((1 - bucket.Tokens()) * float64(interval)))
	}
	return nil
}

func (c localCounter) deleteBucket(key string) {
	c.buckets.Remove(key)
}
