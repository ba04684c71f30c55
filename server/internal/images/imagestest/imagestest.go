// Package imagestest provides in-memory replacements for the object store and the job queue.
package imagestest

import (
	"context"
	"sync"

	"rimwise/server/internal/images"
)

// Backend implements images.ObjectStore and images.Queue. It records jobs without running them.
type Backend struct {
	// StoreError and QueueError, when set, simulate an outage.
	StoreError error
	QueueError error
	Objects    map[string][]byte
	QueuedKeys []string

	mutex sync.Mutex
}

// NewBackend returns an empty Backend.
func NewBackend() *Backend {
	return &Backend{Objects: map[string][]byte{}}
}

// NewService returns a service on a new Backend.
func NewService() *images.Service {
	backend := NewBackend()
	return images.NewService(backend, backend)
}

// PutObject implements images.ObjectStore.
func (b *Backend) PutObject(_ context.Context, name string, content []byte) error {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	if b.StoreError == nil {
		b.Objects[name] = content
	}
	return b.StoreError
}

// GetObject implements images.ObjectStore.
func (b *Backend) GetObject(_ context.Context, name string) ([]byte, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	if b.StoreError != nil {
		return nil, b.StoreError
	}
	content, exists := b.Objects[name]
	if !exists {
		return nil, images.ErrNotFound
	}
	return content, nil
}

// EnqueueRendition implements images.Queue.
func (b *Backend) EnqueueRendition(_ context.Context, key string) error {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	if b.QueueError == nil {
		b.QueuedKeys = append(b.QueuedKeys, key)
	}
	return b.QueueError
}
