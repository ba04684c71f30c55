package jobs

import (
	"context"
	"log/slog"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/alicebob/miniredis/v2/server"

	"rimwise/server/internal/testutil/assert"
)

func TestWorkerBacksOffWhileRedisRejectsItsCommands(t *testing.T) {
	const maxCommandCount = 100
	var commandCount atomic.Int64
	redisServer := miniredis.RunT(t)
	redisServer.Server().SetPreHook(func(peer *server.Peer, _ string, _ ...string) bool {
		commandCount.Add(1)
		peer.WriteError("NOAUTH Authentication required.")
		return true
	})
	queue, err := NewQueue("redis://"+redisServer.Addr(), slog.New(slog.DiscardHandler))
	assert.NoError(t, err)
	defer queue.Close()
	ctx, cancel := context.WithTimeout(t.Context(), time.Second)
	defer cancel()

	assert.NoError(t, queue.RunWorker(ctx, nil, nil))

	if actual := commandCount.Load(); actual > maxCommandCount {
		t.Errorf("command count is %d, expected at most %d", actual, maxCommandCount)
	}
}
