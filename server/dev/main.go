// Command dev runs the server for development. It needs only MySQL: it creates, migrates and seeds its database, and
// replaces the vehicle provider, Redis, S3 and SMTP with stand-ins.
package main

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"flag"
	"fmt"
	"io"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"path/filepath"
	"strings"
	"syscall"

	"github.com/alicebob/miniredis/v2"

	"rimwise/server/internal/app"
)

type settings struct {
	databaseDSN     string
	httpAddr        string
	publicURL       string
	sampleDirectory string
	catalogPath     string
	skipsSeeding    bool
	dropsDatabase   bool
}

func main() {
	settings := settings{
		databaseDSN: cmp.Or(os.Getenv("DATABASE_DSN"), "root@tcp(127.0.0.1:3306)/"),
		httpAddr:    cmp.Or(os.Getenv("HTTP_ADDR"), "127.0.0.1:8080"),
		publicURL:   strings.TrimRight(os.Getenv("PUBLIC_URL"), "/"),
		// The working directory is server/.
		sampleDirectory: filepath.Join("..", "dev"),
	}
	flag.StringVar(&settings.catalogPath, "catalog", filepath.Join(settings.sampleDirectory, "catalog.json"), "the `file` that seeds an empty database")
	flag.BoolVar(&settings.skipsSeeding, "empty", false, "do not load the sample catalog")
	flag.BoolVar(&settings.dropsDatabase, "drop-database", false, "drop the database and its uploads on exit")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx, settings, os.Stdout)
	stop()
	if err != nil && !errors.Is(err, context.Canceled) {
		fmt.Fprintln(os.Stderr, "dev server:", err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context, settings settings, output io.Writer) (err error) {
	provider, err := readJSONFile[sampleProvider](filepath.Join(settings.sampleDirectory, "vehicles.json"))
	if err != nil {
		return err
	}
	// Listening comes first, so that a second dev server fails before it touches the first one's database.
	listener, err := net.Listen("tcp", settings.httpAddr)
	if err != nil {
		return fmt.Errorf("%w (set HTTP_ADDR to use another address)", err)
	}
	defer listener.Close()

	storage, err := createStorage(ctx, settings.databaseDSN)
	if err != nil {
		return err
	}
	defer func() {
		if settings.dropsDatabase && !errors.Is(err, errForeignDatabase) {
			err = errors.Join(err, storage.drop())
		}
	}()
	database, err := storage.openDatabase(ctx)
	if err != nil {
		return err
	}
	defer database.Close()
	if err := seedEditor(ctx, database); err != nil {
		return err
	}
	if !settings.skipsSeeding {
		if err := seedCatalog(ctx, database, settings.catalogPath); err != nil {
			return err
		}
	}

	redis, err := miniredis.Run()
	if err != nil {
		return fmt.Errorf("start miniredis: %w", err)
	}
	defer redis.Close()

	publicURL := cmp.Or(settings.publicURL, formatLocalURL(listener.Addr().(*net.TCPAddr)))
	fmt.Fprintf(output, "API:        %s\nConsole:    %[1]s/console\nTest login: %s / %s\n", publicURL, editorEmail, editorPassword)
	return app.Run(ctx, app.Options{
		Database:        database,
		VehicleProvider: provider,
		Mailer:          newPrintMailer(output),
		ObjectStore:     newImageDirectory(storage.uploadDirectory, filepath.Join(settings.sampleDirectory, "public")),
		RedisURL:        "redis://" + redis.Addr(),
		PublicURL:       publicURL,
		SessionSecret:   []byte(rand.Text() + rand.Text()),
		Logger:          app.NewLogger(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		Middlewares:     []func(http.Handler) http.Handler{allowCrossOriginAPI},
	}, app.Listeners{Public: listener})
}

func formatLocalURL(address *net.TCPAddr) string {
	if address.IP.IsUnspecified() {
		return fmt.Sprintf("http://127.0.0.1:%d", address.Port)
	}
	return "http://" + address.String()
}
