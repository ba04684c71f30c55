package jobs

import (
	"context"
	"fmt"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"rimwise/server/internal/account"
	"rimwise/server/internal/images"
)

const (
	workerConcurrency = 4
	pollInterval      = 500 * time.Millisecond
	// drainTimeout is how long running tasks may continue at shutdown before they are requeued.
	drainTimeout = 3 * time.Second
	// shutdownTimeout bounds asynq's shutdown, whose Redis calls stall when Redis does not answer.
	shutdownTimeout = drainTimeout + 2*time.Second
)

// RunWorker processes tasks until ctx ends. It starts while Redis is down and resumes when Redis returns.
func (q *Queue) RunWorker(ctx context.Context, accounts *account.Service, imageService *images.Service) error {
	mux := asynq.NewServeMux()
	mux.Handle(invitationTask, newTaskHandler(accounts.SendInvitation))
	mux.Handle(passwordResetTask, newTaskHandler(accounts.SendPasswordReset))
	mux.Handle(renditionTask, newTaskHandler(imageService.PrepareRendition))

	// The worker has its own client because asynq panics if its client closes before Shutdown returns.
	redisOptions := q.redisOptions
	redisClient := redis.NewClient(&redisOptions)
	redisClient.AddHook(errorDelayHook{})
	server := asynq.NewServerFromRedisClient(redisClient, asynq.Config{
		Concurrency:       workerConcurrency,
		TaskCheckInterval: pollInterval,
		ShutdownTimeout:   drainTimeout,
		Logger:            newThrottledLogger(q.logger),
		LogLevel:          asynq.WarnLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
			retryCount, _ := asynq.GetRetryCount(ctx)
			q.logger.ErrorContext(ctx, "job failed", "type", task.Type(), "retry_count", retryCount, "error", err)
		}),
	})
	if err := server.Start(mux); err != nil {
		return fmt.Errorf("start job worker: %w", err)
	}
	<-ctx.Done()

	closeResult := make(chan error, 1)
	go func() {
		server.Shutdown()
		closeResult <- redisClient.Close()
	}()
	select {
	case err := <-closeResult:
		return err
	case <-time.After(shutdownTimeout):
		q.logger.Warn("job worker shutdown timed out; unfinished tasks are retried after their lease expires")
		return nil
	}
}

func newTaskHandler(run func(ctx context.Context, payload string) error) asynq.HandlerFunc {
	return func(ctx context.Context, task *asynq.Task) error {
		return run(ctx, string(task.Payload()))
	}
}
