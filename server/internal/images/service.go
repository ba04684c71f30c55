// Package images accepts uploaded pictures and serves their phone-sized renditions.
package images

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"io"
	"regexp"
	"time"

	"golang.org/x/sync/semaphore"
	"golang.org/x/sync/singleflight"
)

// Upload limits.
const (
	MaxUploadBytes = 10 << 20
	MaxMegapixels  = 40
)

const (
	// Originals keep their metadata, such as a GPS position, and are never served.
	originalPrefix  = "originals/"
	renditionPrefix = "images/"

	// maxConcurrentDecodes bounds memory: the largest picture decodes to 320 MB.
	maxConcurrentDecodes = 2
	renditionTimeout     = time.Minute
)

// Errors that the console and the API explain to the user.
var (
	ErrUnsupportedFormat = errors.New("image is not JPEG, PNG or WebP")
	ErrCorrupt           = errors.New("image data is corrupt or truncated")
	ErrTooManyBytes      = fmt.Errorf("image is larger than %d bytes", MaxUploadBytes)
	ErrTooManyPixels     = fmt.Errorf("image is larger than %d megapixels", MaxMegapixels)
	ErrNotFound          = errors.New("image not found")
	ErrStoreUnavailable  = errors.New("object store is unavailable")
	ErrQueueUnavailable  = errors.New("job queue is unavailable")
)

var keyPattern = regexp.MustCompile(`^[A-Za-z0-9][A-Za-z0-9._-]{0,127}$`)

// ObjectStore holds files by name.
type ObjectStore interface {
	PutObject(ctx context.Context, name string, content []byte) error
	// GetObject returns ErrNotFound when name does not exist.
	GetObject(ctx context.Context, name string) ([]byte, error)
}

// Queue schedules Service.PrepareRendition.
type Queue interface {
	EnqueueRendition(ctx context.Context, key string) error
}

// Service stores and serves images.
type Service struct {
	store       ObjectStore
	queue       Queue
	decodeSlots *semaphore.Weighted
	renditions  singleflight.Group
}

// NewService returns a Service. It performs no I/O.
func NewService(store ObjectStore, queue Queue) *Service {
	return &Service{store: store, queue: queue, decodeSlots: semaphore.NewWeighted(maxConcurrentDecodes)}
}

// Upload validates and stores a picture, queues its rendition and returns its URL path. The key
// is the hash of the content, so a key never changes meaning and a repeated upload stores nothing new.
func (s *Service) Upload(ctx context.Context, reader io.Reader) (string, error) {
	original, err := io.ReadAll(io.LimitReader(reader, MaxUploadBytes+1))
	if err != nil {
		return "", fmt.Errorf("read upload: %w", err)
	}
	if len(original) > MaxUploadBytes {
		return "", ErrTooManyBytes
	}
	if err := s.validateImage(ctx, original); err != nil {
		return "", err
	}
	hash := sha256.Sum256(original)
	key := hex.EncodeToString(hash[:])
	if err := s.store.PutObject(ctx, originalPrefix+key, original); err != nil {
		return "", fmt.Errorf("%w: %w", ErrStoreUnavailable, err)
	}
	if err := s.queue.EnqueueRendition(ctx, key); err != nil {
		return "", fmt.Errorf("%w: %w", ErrQueueUnavailable, err)
	}
	return "/images/" + key, nil
}

// PrepareRendition is the job behind Queue.EnqueueRendition. It is idempotent.
func (s *Service) PrepareRendition(ctx context.Context, key string) error {
	_, err := s.GetRendition(ctx, key)
	return err
}

// GetRendition returns the upright, phone-sized JPEG or PNG of key. A request that arrives before
// the job has run creates the rendition itself, so a new picture shows at once and a lost job is harmless.
func (s *Service) GetRendition(ctx context.Context, key string) ([]byte, error) {
	if !keyPattern.MatchString(key) {
		return nil, ErrNotFound
	}
	rendition, err := s.store.GetObject(ctx, renditionPrefix+key)
	if !errors.Is(err, ErrNotFound) {
		return rendition, err
	}
	result, err, _ := s.renditions.Do(key, func() (any, error) {
		// Concurrent callers share the result, so one caller's cancellation must not end the work.
		sharedContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), renditionTimeout)
		defer cancel()
		return s.createRendition(sharedContext, key)
	})
	rendition, _ = result.([]byte)
	return rendition, err
}

func (s *Service) createRendition(ctx context.Context, key string) ([]byte, error) {
	original, err := s.store.GetObject(ctx, originalPrefix+key)
	if err != nil {
		return nil, err
	}
	if err := s.decodeSlots.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer s.decodeSlots.Release(1)
	rendition, err := renderImage(original)
	if err != nil {
		return nil, err
	}
	return rendition, s.store.PutObject(ctx, renditionPrefix+key, rendition)
}

// validateImage decodes all of content, so that a truncated file is refused while the editor is present.
func (s *Service) validateImage(ctx context.Context, content []byte) error {
	if err := s.decodeSlots.Acquire(ctx, 1); err != nil {
		return err
	}
	defer s.decodeSlots.Release(1)
	_, _, err := decodeImage(content)
	return err
}
