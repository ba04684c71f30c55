package config_test

import (
	"log/slog"
	"slices"
	"strings"
	"testing"

	"rimwise/server/internal/config"
)

var requiredVariables = []string{
	"DATABASE_DSN=rimwise:secret@tcp(127.0.0.1:3306)/rimwise",
	"PUBLIC_URL=https://rimwise.example.com/",
	"VEHICLE_PROVIDER_URL=https://vehicles.example.com/api/vehicles",
	"SESSION_SECRET=0123456789abcdef0123456789abcdef",
	"REDIS_URL=redis://127.0.0.1:6379/0",
	"SMTP_URL=smtp://mail.example.com:587",
	"MAIL_FROM=Rimwise <catalog@example.com>",
	"S3_ENDPOINT=https://s3.example.com",
	"S3_BUCKET=rimwise",
	"AWS_ACCESS_KEY_ID=example",
	"AWS_SECRET_ACCESS_KEY=example",
}

func parseServerWith(overrides ...string) (config.Server, error) {
	return config.ParseServer(slices.Concat(requiredVariables, overrides))
}

func TestDefaultsExposeNothing(t *testing.T) {
	actual, err := parseServerWith()
	if err != nil {
		t.Fatal(err)
	}
	if actual.HTTPAddr != "127.0.0.1:8080" || actual.MetricsAddr != "" || actual.TrustedProxies != nil || actual.LogLevel != slog.LevelInfo {
		t.Errorf("actual %+v, expected a loopback listener, no metrics, no trusted proxies and level info", actual)
	}
}

func TestPublicURLLosesItsTrailingSlash(t *testing.T) {
	server, _ := parseServerWith()
	if actual, expected := server.PublicURL, "https://rimwise.example.com"; actual != expected {
		t.Errorf("actual %q, expected %q", actual, expected)
	}
}

func TestTrustedProxiesAcceptAddressesAndPrefixes(t *testing.T) {
	server, err := parseServerWith("TRUSTED_PROXIES=10.0.0.0/8, 127.0.0.1,::1")
	expected := []string{"10.0.0.0/8", "127.0.0.1/32", "::1/128"}
	if err != nil || !slices.Equal(server.TrustedProxies, expected) {
		t.Errorf("actual %v, %v, expected %v", server.TrustedProxies, err, expected)
	}
}

func TestAllMissingVariablesAreNamedAtOnce(t *testing.T) {
	_, err := config.ParseServer([]string{"UNRELATED=1"})
	for _, entry := range requiredVariables {
		variable, _, _ := strings.Cut(entry, "=")
		if err == nil || !strings.Contains(err.Error(), variable) {
			t.Errorf("actual error %v, expected it to name %s", err, variable)
		}
	}
}

func TestInvalidVariableIsNamedWithoutItsValue(t *testing.T) {
	for _, entry := range []string{
		"DATABASE_DSN=mysql://user:hunter2@db/rimwise?x=%",
		"DATABASE_DSN=user:hunter2@tcp(db:3306)/",
		"HTTP_ADDR=8080",
		"METRICS_ADDR=localhost:99999",
		"PUBLIC_URL=shop.example.com",
		"PUBLIC_URL=https://example.com/rimwise",
		"TRUSTED_PROXIES=proxy.example.com",
		"VEHICLE_PROVIDER_URL=ftp://example.com/api/vehicles",
		"VEHICLE_PROVIDER_URL=https://example.com/api/vehicles?format=json",
		"SESSION_SECRET=hunter2",
		"REDIS_URL=127.0.0.1:6379",
		"SMTP_URL=https://user:hunter2@example.com",
		"MAIL_FROM=nobody",
		"S3_ENDPOINT=files.example.com",
		"LOG_LEVEL=loud",
	} {
		t.Run(entry, func(t *testing.T) {
			variable, value, _ := strings.Cut(entry, "=")
			_, err := parseServerWith(entry)
			if err == nil || !strings.Contains(err.Error(), variable) || strings.Contains(err.Error(), value) {
				t.Errorf("actual error %v, expected it to name %s and omit %q", err, variable, value)
			}
		})
	}
}

func TestDatabaseConfigurationNeedsOnlyTheDSN(t *testing.T) {
	expected := "root@tcp(127.0.0.1:3306)/rimwise"
	actual, err := config.ParseDatabase([]string{"DATABASE_DSN=" + expected})
	if err != nil || actual.DatabaseDSN != expected {
		t.Errorf("actual %q, %v, expected %q", actual.DatabaseDSN, err, expected)
	}
}
