package jobs

import (
	"context"
	"errors"
	"time"

	"github.com/redis/go-redis/v9"
)

const errorDelay = 250 * time.Millisecond

// errorDelayHook is a redis.Hook that delays each failed command. asynq repeats a failed dequeue at once, and go-redis
// backs off only for network errors, so an error reply such as a rejected password would occupy a CPU core.
type errorDelayHook struct{}

func (errorDelayHook) ProcessHook(next redis.ProcessHook) redis.ProcessHook {
	return func(ctx context.Context, command redis.Cmder) error {
		err := next(ctx, command)
		if err != nil && !errors.Is(err, redis.Nil) && !redis.HasErrorPrefix(err, "NOSCRIPT") {
			time.Sleep(errorDelay)
		}
		return err
	}
}

func (errorDelayHook) DialHook(next redis.DialHook) redis.DialHook { return next }

func (errorDelayHook) ProcessPipelineHook(next redis.ProcessPipelineHook) redis.ProcessPipelineHook {
	return next
}
