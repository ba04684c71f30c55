package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"rimwise/server/internal/httpapi"
	"rimwise/server/internal/jobs"
)

const (
	readHeaderTimeout = 10 * time.Second
	// readTimeout allows for the console's uploads, and writeTimeout for a large snapshot on a poor connection.
	readTimeout     = 5 * time.Minute
	writeTimeout    = 15 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
	maxHeaderBytes  = 32 << 10
)

// Listeners are the sockets of a server. Metrics can be nil.
type Listeners struct {
	Public  net.Listener
	Metrics net.Listener
}

// Run serves the API and the console and processes jobs until ctx ends. It then lets requests in progress finish.
func Run(ctx context.Context, options Options, listeners Listeners) (err error) {
	queue, err := jobs.NewQueue(options.RedisURL, options.Logger)
	if err != nil {
		return fmt.Errorf("REDIS_URL: %w", err)
	}
	defer func() { err = errors.Join(err, queue.Close()) }()
	application, err := newApplication(options, queue)
	if err != nil {
		return err
	}
	defer application.imports.Close()

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return application.runWorker(ctx) })
	group.Go(func() error {
		application.versions.Poll(ctx)
		return nil
	})
	group.Go(func() error {
		return serveHTTP(ctx, listeners.Public, application.handler, options.Logger)
	})
	group.Go(func() error {
		<-ctx.Done()
		application.api.CloseEventStreams()
		return nil
	})
	if listeners.Metrics != nil {
		group.Go(func() error {
			return serveHTTP(ctx, listeners.Metrics, application.metrics.newHandler(), options.Logger)
		})
	}
	return group.Wait()
}

// serveHTTP serves until ctx ends, then waits up to shutdownTimeout for requests in progress.
func serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler, logger *slog.Logger) error {
	server := &http.Server{
		Handler:           handler,
		ConnContext:       httpapi.ContextWithConnection,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve %s: %w", listener.Addr(), err)
	case <-ctx.Done():
	}

	shutdownCtx, cancel := context.WithTimeout(context.Background(), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		logger.Warn("closing connections with unfinished requests", "error", err)
		return server.Close()
	}
	return nil
}
