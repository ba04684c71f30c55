// Package config parses and validates the server's environment variables. Its errors name the variable and never
// repeat its value, which can hold a password.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/mail"
	"net/netip"
	"net/url"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/go-sql-driver/mysql"
)

const minSessionSecretBytes = 32

// Database is the configuration that every command needs.
type Database struct {
	DatabaseDSN string `env:"DATABASE_DSN,notEmpty"`
}

// Server is the configuration of `rimwise serve`.
type Server struct {
	Database
	HTTPAddr string `env:"HTTP_ADDR" envDefault:"127.0.0.1:8080"`
	// MetricsAddr is empty when the metrics listener is off.
	MetricsAddr string `env:"METRICS_ADDR"`
	// PublicURL has no trailing slash.
	PublicURL string `env:"PUBLIC_URL,notEmpty"`
	// TrustedProxies are CIDR prefixes.
	TrustedProxies     []string `env:"TRUSTED_PROXIES"`
	VehicleProviderURL string   `env:"VEHICLE_PROVIDER_URL,notEmpty"`
	SessionSecret      string   `env:"SESSION_SECRET,notEmpty"`
	RedisURL           string   `env:"REDIS_URL,notEmpty"`
	SMTPURL            string   `env:"SMTP_URL,notEmpty"`
	MailFrom           string   `env:"MAIL_FROM,notEmpty"`
	S3Endpoint         string   `env:"S3_ENDPOINT,notEmpty"`
	S3Bucket           string   `env:"S3_BUCKET,notEmpty"`
	AWSRegion          string   `env:"AWS_REGION" envDefault:"us-east-1"`
	AWSAccessKeyID     string   `env:"AWS_ACCESS_KEY_ID,notEmpty"`
	AWSSecretAccessKey string   `env:"AWS_SECRET_ACCESS_KEY,notEmpty"`
	AWSSessionToken    string   `env:"AWS_SESSION_TOKEN"`
	LogLevelName       string   `env:"LOG_LEVEL" envDefault:"info"`
	LogLevel           slog.Level
}

// ParseDatabase parses environment, whose entries have the form KEY=value.
func ParseDatabase(environment []string) (Database, error) {
	database, err := env.ParseAsWithOptions[Database](env.Options{Environment: env.ToMap(environment)})
	if err != nil {
		return Database{}, err
	}
	return database, validateDSN(database.DatabaseDSN)
}

// ParseServer parses environment, whose entries have the form KEY=value. It reports all missing variables at once,
// and then all invalid ones.
func ParseServer(environment []string) (Server, error) {
	server, err := env.ParseAsWithOptions[Server](env.Options{Environment: env.ToMap(environment)})
	if err != nil {
		return Server{}, err
	}
	server.PublicURL = strings.TrimRight(server.PublicURL, "/")

	var proxiesErr, logLevelErr error
	server.TrustedProxies, proxiesErr = parseTrustedProxies(server.TrustedProxies)
	if server.LogLevel.UnmarshalText([]byte(server.LogLevelName)) != nil {
		logLevelErr = errors.New("LOG_LEVEL must be debug, info, warn or error")
	}
	return server, errors.Join(
		validateDSN(server.DatabaseDSN),
		validateListenAddress("HTTP_ADDR", server.HTTPAddr),
		validateListenAddress("METRICS_ADDR", server.MetricsAddr),
		validatePublicURL(server.PublicURL),
		proxiesErr,
		validateProviderURL(server.VehicleProviderURL),
		validateSessionSecret(server.SessionSecret),
		validateURL("REDIS_URL", server.RedisURL, "redis", "rediss"),
		validateURL("SMTP_URL", server.SMTPURL, "smtp", "smtps"),
		validateMailFrom(server.MailFrom),
		validateURL("S3_ENDPOINT", server.S3Endpoint, "https", "http"),
		logLevelErr,
	)
}

func validateDSN(dsn string) error {
	if parsed, err := mysql.ParseDSN(dsn); err != nil || parsed.DBName == "" {
		return errors.New("DATABASE_DSN must have the form user:password@tcp(host:3306)/database")
	}
	return nil
}

// validateListenAddress accepts an empty address, which only an optional variable can have.
func validateListenAddress(variable, address string) error {
	if address == "" {
		return nil
	}
	_, port, err := net.SplitHostPort(address)
	if err == nil {
		_, err = net.LookupPort("tcp", port)
	}
	if err != nil {
		return fmt.Errorf("%s must have the form host:port", variable)
	}
	return nil
}

func validateURL(variable, rawURL string, schemes ...string) error {
	if parsed, err := url.Parse(rawURL); err != nil || parsed.Hostname() == "" || !slices.Contains(schemes, parsed.Scheme) {
		return fmt.Errorf("%s must be a URL with a host and the scheme %s", variable, strings.Join(schemes, " or "))
	}
	return nil
}

func validatePublicURL(rawURL string) error {
	parsed, err := url.Parse(rawURL)
	if err != nil || rawURL != parsed.Scheme+"://"+parsed.Host {
		return errors.New("PUBLIC_URL must be an origin without a path, such as https://rimwise.example.com")
	}
	return validateURL("PUBLIC_URL", rawURL, "https", "http")
}

func validateProviderURL(rawURL string) error {
	if strings.ContainsAny(rawURL, "?#") {
		return errors.New("VEHICLE_PROVIDER_URL must be a base URL without a query, up to and including /api/vehicles")
	}
	return validateURL("VEHICLE_PROVIDER_URL", rawURL, "https", "http")
}

func validateSessionSecret(secret string) error {
	if len(secret) < minSessionSecretBytes {
		return fmt.Errorf("SESSION_SECRET must be at least %d bytes", minSessionSecretBytes)
	}
	return nil
}

func validateMailFrom(address string) error {
	if _, err := mail.ParseAddress(address); err != nil {
		return errors.New("MAIL_FROM must be an email address, such as Rimwise <catalog@example.com>")
	}
	return nil
}

// parseTrustedProxies converts entries, which are IP addresses or CIDR prefixes, to CIDR prefixes.
func parseTrustedProxies(entries []string) ([]string, error) {
	var prefixes []string
	for index, entry := range entries {
		entry = strings.TrimSpace(entry)
		if address, err := netip.ParseAddr(entry); err == nil {
			entry = netip.PrefixFrom(address, address.BitLen()).String()
		}
		if _, err := netip.ParsePrefix(entry); err != nil {
			return nil, fmt.Errorf("TRUSTED_PROXIES entry %d must be an IP address or a CIDR prefix", index+1)
		}
		prefixes = append(prefixes, entry)
	}
	return prefixes, nil
}
