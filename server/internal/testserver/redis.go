package testserver

import (
	"context"
	"testing"

	"github.com/redis/go-redis/v9"
)

// StartRedis starts a Redis server whose data survives a restart.
func StartRedis(t testing.TB) *Process {
	t.Helper()
	port := findFreePorts(t, 1)[0]
	arguments := []string{
		"redis-server", "--bind", loopbackHost, "--port", port, "--dir", createDataDirectory(t), "--save", "", "--appendonly", "yes",
	}
	return startProcess(t, port, arguments, func(ctx context.Context) error {
		client := redis.NewClient(&redis.Options{Addr: formatAddress(port)})
		defer client.Close()
		return client.Ping(ctx).Err()
	})
}
