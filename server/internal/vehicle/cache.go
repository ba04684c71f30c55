package vehicle

import (
	"context"
	"time"

	lru "github.com/hashicorp/golang-lru/v2"
	"golang.org/x/sync/singleflight"
)

// freshnessLifetime is how long an answer is served before the provider is asked again.
const freshnessLifetime = 24 * time.Hour

type cacheEntry[V any] struct {
	value     V
	fetchedAt time.Time
}

// lookupCache holds a bounded number of successful answers and merges concurrent fetches of one key.
type lookupCache[V any] struct {
	entries *lru.Cache[string, cacheEntry[V]]
	fetches singleflight.Group
	gate    *providerGate
}

func newLookupCache[V any](capacity int, gate *providerGate) *lookupCache[V] {
	entries, err := lru.New[string, cacheEntry[V]](capacity)
	if err != nil {
		panic(err) // capacity is a positive constant
	}
	return &lookupCache[V]{entries: entries, gate: gate}
}

// get returns the answer for key. A stale answer is returned at once and refreshed in the background, so it remains
// available for as long as the provider fails. A fetch outlives ctx, because other callers can be waiting for it.
func (c *lookupCache[V]) get(ctx context.Context, key string, fetch func(context.Context) (V, error)) (V, error) {
	entry, isCached := c.entries.Get(key)
	if isCached && time.Since(entry.fetchedAt) < freshnessLifetime {
		return entry.value, nil
	}

	results := c.fetches.DoChan(key, func() (any, error) {
		var value V
		err := c.gate.call(context.WithoutCancel(ctx), func(ctx context.Context) (err error) {
			value, err = fetch(ctx)
			return err
		})
		if err != nil {
			return nil, err
		}
		c.entries.Add(key, cacheEntry[V]{value: value, fetchedAt: time.Now()})
		return value, nil
	})
	if isCached {
		return entry.value, nil
	}

	var zero V
	select {
	case result := <-results:
		if result.Err != nil {
			return zero, result.Err
		}
		return result.Val.(V), nil
	case <-ctx.Done():
		return zero, context.Cause(ctx)
	}
}
