// Package catalogsync prepares what phones download: the current catalog version, and compressed snapshots and
// deltas. It shares database reads between concurrent requests.
package catalogsync

import (
	"context"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"sync"
	"sync/atomic"
	"time"

	"rimwise/server/internal/catalog"
)

const (
	// pollInterval bounds how long an edit on any instance takes to reach this instance's subscribers.
	pollInterval  = 250 * time.Millisecond
	maxVersionLag = time.Second
	queryTimeout  = 5 * time.Second
	// minQueryInterval makes a burst of downloads share queries instead of sending almost one each.
	minQueryInterval = 4 * time.Millisecond
)

// VersionState is an immutable catalog version with its encoded forms.
type VersionState struct {
	Version catalog.Version
	JSON    []byte
	ETag    string
	// Superseded is closed when the tracker reads a different version, which after a restore can be a lower one.
	Superseded chan struct{}
}

// versionRead is one query, shared by the callers that arrived before it started.
type versionRead struct {
	done      chan struct{}
	startedAt time.Time
	state     *VersionState
	err       error
}

// VersionTracker follows the database's catalog version with at most one query at a time.
type VersionTracker struct {
	queryVersion func(context.Context) (catalog.Version, error)
	lastSuccess  atomic.Pointer[versionRead]

	mutex      sync.Mutex
	nextRead   *versionRead
	isQuerying bool
	// nextQueryAt belongs to the goroutine that runs while isQuerying is true.
	nextQueryAt time.Time
}

// NewVersionTracker returns a tracker that reads the version with queryVersion.
func NewVersionTracker(queryVersion func(context.Context) (catalog.Version, error)) *VersionTracker {
	return &VersionTracker{queryVersion: queryVersion}
}

// Poll reads the version periodically until ctx ends.
func (t *VersionTracker) Poll(ctx context.Context) {
	ticker := time.NewTicker(pollInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ticker.C:
			_, _ = t.GetCurrent(ctx) // Requests report an outage, because the last read becomes too old for them.
		case <-ctx.Done():
			return
		}
	}
}

// GetCurrent returns the result of a query that starts after the call does.
func (t *VersionTracker) GetCurrent(ctx context.Context) (*VersionState, error) {
	read := t.joinNextRead()
	select {
	case <-read.done:
		return read.state, read.err
	case <-ctx.Done():
		return nil, ctx.Err()
	}
}

// GetRecent returns a version that lags the database by at most one second. While Poll runs, it needs no query.
func (t *VersionTracker) GetRecent(ctx context.Context) (*VersionState, error) {
	if read := t.lastSuccess.Load(); read != nil && time.Since(read.startedAt) < maxVersionLag {
		return read.state, nil
	}
	return t.GetCurrent(ctx)
}

// GetLast returns the last version read, whatever its age, or nil before the first.
func (t *VersionTracker) GetLast() *VersionState {
	if read := t.lastSuccess.Load(); read != nil {
		return read.state
	}
	return nil
}

func (t *VersionTracker) joinNextRead() *versionRead {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	if t.nextRead == nil {
		t.nextRead = &versionRead{done: make(chan struct{})}
	}
	if !t.isQuerying {
		t.isQuerying = true
		go t.executePendingReads()
	}
	return t.nextRead
}

func (t *VersionTracker) executePendingReads() {
	for hasPendingRead := true; hasPendingRead; hasPendingRead = t.continueQuerying() {
		time.Sleep(time.Until(t.nextQueryAt))
		t.nextQueryAt = time.Now().Add(minQueryInterval)
		t.executeRead(t.takeNextRead())
	}
}

// continueQuerying reports whether a read is pending. If none is, the next caller starts a new goroutine.
func (t *VersionTracker) continueQuerying() bool {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	t.isQuerying = t.nextRead != nil
	return t.isQuerying
}

func (t *VersionTracker) takeNextRead() *versionRead {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	read := t.nextRead
	t.nextRead = nil
	return read
}

func (t *VersionTracker) executeRead(read *versionRead) {
	defer close(read.done)
	ctx, cancel := context.WithTimeout(context.Background(), queryTimeout)
	defer cancel()

	read.startedAt = time.Now()
	version, err := t.queryVersion(ctx)
	if err != nil {
		read.err = err
		return
	}
	previous := t.GetLast()
	if previous != nil && previous.Version == version {
		read.state = previous
		t.lastSuccess.Store(read)
		return
	}
	if read.state, read.err = newVersionState(version); read.err != nil {
		return
	}
	t.lastSuccess.Store(read)
	if previous != nil {
		close(previous.Superseded)
	}
}

func newVersionState(version catalog.Version) (*VersionState, error) {
	encoded, err := json.Marshal(version)
	if err != nil {
		return nil, fmt.Errorf("encode catalog version: %w", err)
	}
	digest := sha256.Sum256(encoded)
	return &VersionState{Version: version, JSON: encoded, ETag: formatETag(digest[:]), Superseded: make(chan struct{})}, nil
}
