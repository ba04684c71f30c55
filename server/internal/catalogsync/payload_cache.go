package catalogsync

import (
	"context"
	"fmt"
	"log/slog"
	"sync/atomic"
	"time"

	"golang.org/x/sync/semaphore"
	"golang.org/x/sync/singleflight"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/mysql"
)

const (
	buildTimeout             = 2 * time.Minute
	maxConcurrentDeltaBuilds = 4
)

// payloadKey identifies the changes from since to current. The zero since stands for a snapshot.
type payloadKey struct {
	since, current catalog.Version
}

func (k payloadKey) isSnapshot() bool { return k.since.Number == 0 }

// PayloadCache builds each snapshot and delta once, however many clients request it. It holds the latest snapshot
// and a bounded set of deltas.
type PayloadCache struct {
	store    *mysql.CatalogStore
	versions *VersionTracker
	logger   *slog.Logger

	builds singleflight.Group
	// Snapshots and deltas have separate slots, so that neither kind waits for the other.
	snapshotSlots *semaphore.Weighted
	deltaSlots    *semaphore.Weighted

	snapshot atomic.Pointer[Payload]
	deltas   *deltaCache
}

// NewPayloadCache returns an empty cache.
func NewPayloadCache(store *mysql.CatalogStore, versions *VersionTracker, logger *slog.Logger) *PayloadCache {
	return &PayloadCache{
		store:         store,
		versions:      versions,
		logger:        logger,
		snapshotSlots: semaphore.NewWeighted(1),
		deltaSlots:    semaphore.NewWeighted(maxConcurrentDeltaBuilds),
		deltas:        newDeltaCache(),
	}
}

// Get returns the changes after since, or a snapshot if since is not in the database's history. The result is never
// older than the database was when Get was called.
func (c *PayloadCache) Get(ctx context.Context, since catalog.Version) (*Payload, error) {
	state, err := c.versions.GetCurrent(ctx)
	if err != nil {
		return nil, err
	}
	key := payloadKey{since: since, current: state.Version}
	if payload := c.findPayload(key); payload != nil {
		return payload, nil
	}

	needsSnapshot := key.isSnapshot()
	if !needsSnapshot {
		queryCtx, cancel := context.WithTimeout(ctx, queryTimeout)
		defer cancel()
		if key.current, needsSnapshot, err = c.store.GetSyncState(queryCtx, since); err != nil {
			return nil, err
		}
	}
	if needsSnapshot {
		key.since = catalog.Version{}
	}

	// A build outlives ctx: other clients can be waiting for it, and a client that timed out finds it on its next try.
	results := c.builds.DoChan(fmt.Sprintf("%#v", key), func() (any, error) { return c.buildPayload(key) })
	select {
	case result := <-results:
		return result.Val.(*Payload), result.Err
	case <-ctx.Done():
		return nil, ctx.Err()
	}
}

func (c *PayloadCache) findPayload(key payloadKey) *Payload {
	if !key.isSnapshot() {
		return c.deltas.findPayload(key)
	}
	if snapshot := c.snapshot.Load(); snapshot != nil && snapshot.Version == key.current {
		return snapshot
	}
	return nil
}

// buildPayload reads the database as it is now, which can be later than key.current, and caches the result under
// the version that it read.
func (c *PayloadCache) buildPayload(key payloadKey) (*Payload, error) {
	if payload := c.findPayload(key); payload != nil {
		return payload, nil
	}
	ctx, cancel := context.WithTimeout(context.Background(), buildTimeout)
	defer cancel()
	slots := c.deltaSlots
	if key.isSnapshot() {
		slots = c.snapshotSlots
	}
	if err := slots.Acquire(ctx, 1); err != nil {
		return nil, fmt.Errorf("wait for other catalog builds: %w", err)
	}
	defer slots.Release(1)

	var payload *Payload
	err := c.store.ReadChanges(ctx, key.since, func(changes catalog.Changes) (err error) {
		key.current = changes.Version
		if payload = c.findPayload(key); payload != nil {
			return nil // Another build read this version while this one waited for a slot.
		}
		if payload, err = encodePayload(changes); err == nil {
			c.storePayload(key, payload)
		}
		return err
	})
	return payload, err
}

func (c *PayloadCache) storePayload(key payloadKey, payload *Payload) {
	if err := payload.compressed.fileErr; err != nil {
		c.logger.Warn("serving a large catalog response from memory because TMPDIR is unusable", "error", err)
	}
	if key.isSnapshot() {
		c.snapshot.Store(payload)
		return
	}
	c.deltas.addPayload(key, payload)
}
