package httpapi

import (
	"sync/atomic"

	lru "github.com/hashicorp/golang-lru/v2"
)

const (
	maxCacheEntryCount = 16384
	maxCacheBytes      = 64 << 20
)

// sizedCache is an LRU cache that limits the total size of its values as well as their number.
type sizedCache[Key comparable, Value any] struct {
	entries     *lru.Cache[Key, Value]
	measureSize func(Value) int
	totalBytes  atomic.Int64
}

func newSizedCache[Key comparable, Value any](measureSize func(Value) int) (cache *sizedCache[Key, Value], err error) {
	cache = &sizedCache[Key, Value]{measureSize: measureSize}
	cache.entries, err = lru.NewWithEvict(maxCacheEntryCount, func(_ Key, value Value) {
		cache.totalBytes.Add(-int64(measureSize(value)))
	})
	return cache, err
}

func (c *sizedCache[Key, Value]) getValue(key Key) (value Value, found bool) {
	return c.entries.Get(key)
}

func (c *sizedCache[Key, Value]) setValue(key Key, value Value) {
	// Replacing a value would not call the eviction function.
	c.entries.Remove(key)
	if exists, _ := c.entries.ContainsOrAdd(key, value); !exists {
		c.totalBytes.Add(int64(c.measureSize(value)))
	}
	for isRemoved := true; isRemoved && c.totalBytes.Load() > maxCacheBytes; {
		_, _, isRemoved = c.entries.RemoveOldest()
	}
}
