// Package jobs runs mail and image work in the background, through asynq and Redis.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

// Each task's payload is a single string: an email address or an image key.
const (
	invitationTask    = "mail:invitation"
	passwordResetTask = "mail:password-reset"
	renditionTask     = "image:rendition"
)

const (
	redisTimeout = 2 * time.Second
	taskTimeout  = 2 * time.Minute
	// maxRetries spans about an hour with asynq's default backoff.
	maxRetries = 7
)

// Queue implements account.Queue and images.Queue.
type Queue struct {
	redisOptions redis.Options
	redisClient  *redis.Client
	client       *asynq.Client
	logger       *slog.Logger
}

// NewQueue returns a Queue that connects on first use.
func NewQueue(redisURL string, logger *slog.Logger) (*Queue, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		// err is omitted because it can quote the URL's password.
		return nil, errors.New("redis URL must have the form redis[s]://[user:password@]host[:port][/database]")
	}
	options.DialTimeout = redisTimeout
	options.ContextTimeoutEnabled = true
	queue := &Queue{redisOptions: *options, redisClient: redis.NewClient(options), logger: logger}
	queue.client = asynq.NewClientFromRedisClient(queue.redisClient)
	return queue, nil
}

// Close releases the connections used for enqueueing.
func (q *Queue) Close() error {
	return q.redisClient.Close()
}

// EnqueueInvitation schedules the invitation to email.
func (q *Queue) EnqueueInvitation(ctx context.Context, email string) error {
	return q.enqueueTask(ctx, invitationTask, email)
}

// EnqueuePasswordReset schedules the password reset message to email.
func (q *Queue) EnqueuePasswordReset(ctx context.Context, email string) error {
	return q.enqueueTask(ctx, passwordResetTask, email)
}

// EnqueueRendition schedules the rendition of the image with key.
func (q *Queue) EnqueueRendition(ctx context.Context, key string) error {
	return q.enqueueTask(ctx, renditionTask, key)
}

func (q *Queue) enqueueTask(ctx context.Context, taskType, payload string) error {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	task := asynq.NewTask(taskType, []byte(payload), asynq.MaxRetry(maxRetries), asynq.Timeout(taskTimeout))
	if _, err := q.client.EnqueueContext(ctx, task); err != nil {
		return fmt.Errorf("enqueue %s: %w", taskType, err)
	}
	return nil
}
