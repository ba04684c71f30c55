package main

import (
	"context"
	"io"
	"net"
	"net/http"
	"strconv"
	"testing"

	"rimwise/server/api/apitest"
	"rimwise/server/internal/catalog"
	"rimwise/server/internal/mysql"
	"rimwise/server/internal/testserver"
	"rimwise/server/internal/testutil/assert"
)

// deployment is the configuration of `rimwise serve`. Redis, S3, SMTP and the vehicle provider are closed ports.
type deployment struct {
	apitest.Client
	environment []string
	metricsURL  string
}

func newDeployment(t *testing.T, dsn string, overrides ...string) deployment {
	addresses := findClosedAddresses(t, 3)
	public, metrics, closed := addresses[0], addresses[1], addresses[2]
	return deployment{
		Client:     apitest.Client{BaseURL: "http://" + public},
		metricsURL: "http://" + metrics + "/metrics",
		environment: append([]string{
			"DATABASE_DSN=" + dsn,
			"HTTP_ADDR=" + public,
			"METRICS_ADDR=" + metrics,
			"PUBLIC_URL=http://" + public,
			"SESSION_SECRET=0123456789abcdef0123456789abcdef",
			"VEHICLE_PROVIDER_URL=http://" + closed + "/api/vehicles",
			"REDIS_URL=redis://" + closed,
			"SMTP_URL=smtp://" + closed,
			"MAIL_FROM=catalog@example.com",
			"S3_ENDPOINT=http://" + closed,
			"S3_BUCKET=rimwise",
			"AWS_ACCESS_KEY_ID=test",
			"AWS_SECRET_ACCESS_KEY=test",
		}, overrides...),
	}
}

func (d deployment) startServer(t *testing.T) *process {
	t.Helper()
	return d.waitUntilServing(t, startProcess(t, d.environment, "serve"))
}

func (d deployment) waitUntilServing(t *testing.T, server *process) *process {
	t.Helper()
	testserver.WaitUntil(t, func(context.Context) error {
		select {
		case <-server.exited:
			t.Fatal("rimwise serve exited before it was ready")
		default:
		}
		_, err := d.Send(http.MethodGet, "/catalog/version", "")
		return err
	})
	return server
}

func (d deployment) readMetrics(t *testing.T) string {
	t.Helper()
	response, err := http.Get(d.metricsURL)
	assert.NoError(t, err)
	defer response.Body.Close()
	metrics, err := io.ReadAll(response.Body)
	assert.NoError(t, err)
	return string(metrics)
}

func findClosedAddresses(t *testing.T, count int) []string {
	addresses := make([]string, count)
	for index := range addresses {
		listener, err := net.Listen("tcp", "127.0.0.1:0")
		assert.NoError(t, err)
		defer listener.Close()
		addresses[index] = listener.Addr().String()
	}
	return addresses
}

// publishContacts publishes a version in which each of contactCount contacts has the given region.
func publishContacts(ctx context.Context, store *mysql.CatalogStore, contactCount int, region string) (catalog.Version, error) {
	batch := catalog.Batch{Editor: "editor@example.com"}
	for index := range contactCount {
		id := "contact-" + strconv.Itoa(index)
		batch.Upserts.Contacts = append(batch.Upserts.Contacts, catalog.Contact{ID: id, Name: id, Region: region, Email: "sales@example.com"})
	}
	result, err := store.ApplyBatch(ctx, batch, catalog.ApplyOptions{})
	return result.Version, err
}
