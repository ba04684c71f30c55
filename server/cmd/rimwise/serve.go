package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"

	"rimwise/server/internal/app"
	"rimwise/server/internal/config"
	"rimwise/server/internal/mail"
	"rimwise/server/internal/s3"
	"rimwise/server/internal/vpic"
)

func runServe(ctx context.Context, args []string, streams standardStreams) error {
	if err := requireNoArguments(args); err != nil {
		return err
	}
	settings, err := config.ParseServer(os.Environ())
	if err != nil {
		return err
	}
	mailer, err := mail.NewSMTPMailer(settings.SMTPURL, settings.MailFrom)
	if err != nil {
		return fmt.Errorf("SMTP_URL or MAIL_FROM: %w", err)
	}
	database, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer database.Close()

	var listeners app.Listeners
	if listeners.Public, err = net.Listen("tcp", settings.HTTPAddr); err != nil {
		return fmt.Errorf("HTTP_ADDR: %w", err)
	}
	defer listeners.Public.Close()
	if settings.MetricsAddr != "" {
		if listeners.Metrics, err = net.Listen("tcp", settings.MetricsAddr); err != nil {
			return fmt.Errorf("METRICS_ADDR: %w", err)
		}
		defer listeners.Metrics.Close()
	}

	logger := app.NewLogger(slog.NewJSONHandler(streams.stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	slog.SetDefault(logger) // Libraries that use the standard log package then write JSON too.
	logger.Info("listening", "address", listeners.Public.Addr().String())
	return app.Run(ctx, app.Options{
		Database:        database,
		VehicleProvider: vpic.NewClient(settings.VehicleProviderURL),
		Mailer:          mailer,
		ObjectStore: s3.NewBucket(s3.Config{
			Endpoint:        settings.S3Endpoint,
			Bucket:          settings.S3Bucket,
			Region:          settings.AWSRegion,
			AccessKeyID:     settings.AWSAccessKeyID,
			SecretAccessKey: settings.AWSSecretAccessKey,
			SessionToken:    settings.AWSSessionToken,
		}),
		RedisURL:       settings.RedisURL,
		PublicURL:      settings.PublicURL,
		TrustedProxies: settings.TrustedProxies,
		SessionSecret:  []byte(settings.SessionSecret),
		Logger:         logger,
	}, listeners)
}
