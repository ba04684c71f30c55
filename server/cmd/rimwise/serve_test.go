package main

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"syscall"
	"testing"

	"github.com/gorilla/websocket"

	"rimwise/server/api"
	"rimwise/server/api/apitest"
	"rimwise/server/internal/mysql"
	"rimwise/server/internal/mysql/mysqltest"
	"rimwise/server/internal/testutil/assert"
)

const (
	sampleVIN         = "JHLRD77854C000101"
	decodeRequestBody = `{"vin":"` + sampleVIN + `"}`
)

// startProvider returns the VEHICLE_PROVIDER_URL entry of a vPIC service that calls onRequest before each decode.
func startProvider(t *testing.T, onRequest func()) string {
	provider := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		onRequest()
		_, _ = io.WriteString(w, `{"Count":1,"Results":[{"ModelYear":"2004","Make":"HONDA","Model":"CR-V"}]}`)
	}))
	t.Cleanup(provider.Close)
	return "VEHICLE_PROVIDER_URL=" + provider.URL + "/api/vehicles"
}

func (d deployment) assertStatus(t *testing.T, path string, expected int) {
	t.Helper()
	if actual := d.GetStatus(path); actual != expected {
		t.Errorf("GET %s: actual status %d, expected %d", path, actual, expected)
	}
}

func TestPhoneAPIServesWithRedisS3AndSMTPUnreachable(t *testing.T) {
	t.Parallel()
	dsn := mysqltest.CreateDatabase(t)
	d := newDeployment(t, dsn, startProvider(t, func() {}))
	d.startServer(t)
	stream := d.OpenEventStream(t, nil)
	apitest.ReadEvent(t, stream)

	expected, err := publishContacts(t.Context(), mysql.NewCatalogStore(mysqltest.Connect(t, dsn)), 1, "North")
	assert.NoError(t, err)
	if actual := apitest.ReadEvent(t, stream); actual.RevisionID != expected.RevisionID {
		t.Errorf("actual event %+v, expected %+v", actual, expected)
	}
	if actual := apitest.Decode[api.CatalogChanges](t, d.Get(t, "/catalog")); len(actual.Contacts) != 1 {
		t.Errorf("actual contacts %+v, expected one", actual.Contacts)
	}
	if actual := apitest.Decode[api.DecodedVehicle](t, d.Post(t, "/vehicles/decode", decodeRequestBody)); actual.Make != "Honda" {
		t.Errorf("actual vehicle %+v, expected a Honda", actual)
	}
	d.WaitUntilReady(t)
	apitest.AssertError(t, d.Get(t, "/images/"+strings.Repeat("a", 64)), http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
}

func TestLogHasRequestIDsAndNoVINs(t *testing.T) {
	t.Parallel()
	d := newDeployment(t, mysqltest.CreateDatabase(t), "LOG_LEVEL=debug")
	server := d.startServer(t)
	response := d.Post(t, "/vehicles/decode", decodeRequestBody)
	apitest.AssertError(t, response, http.StatusBadGateway, api.ErrorCodeProviderFailure)
	d.assertStatus(t, "/vehicles/decode/"+sampleVIN, http.StatusNotFound)
	d.assertStatus(t, "/vehicles/makes?year="+sampleVIN, http.StatusBadRequest)
	server.signal(t, syscall.SIGTERM)
	server.wait()

	output := server.readOutput(t)
	if actual := strings.Count(output, `"request_id":"`+response.Header.Get("X-Request-Id")+`"`); actual != 2 {
		t.Errorf("actual count of records with the request ID %d, expected 2: the provider failure and the request", actual)
	}
	if strings.Contains(output, sampleVIN) {
		t.Error("the log contains the VIN")
	}
}

func TestMetricsAreServedOnlyOnTheirOwnListener(t *testing.T) {
	t.Parallel()
	d := newDeployment(t, mysqltest.CreateDatabase(t))
	d.startServer(t)
	d.Get(t, "/vehicles/years")

	d.assertStatus(t, "/metrics", http.StatusNotFound)
	const expected = `rimwise_http_request_duration_seconds_count{route="/vehicles/years",status="200"} 1`
	if actual := d.readMetrics(t); !strings.Contains(actual, expected) {
		t.Errorf("actual metrics:\n%s\nexpected the line %s", actual, expected)
	}
}

func TestReadinessFailsOnAnOldSchemaButNotDuringAMigration(t *testing.T) {
	t.Parallel()
	dsn := mysqltest.CreateDatabase(t)
	database := mysqltest.Connect(t, dsn)
	d := newDeployment(t, dsn)
	d.startServer(t)

	database.MustExec("UPDATE schema_migrations SET version = version + 1, dirty = 1")
	d.WaitUntilReady(t)
	database.MustExec("UPDATE schema_migrations SET version = 1, dirty = 0")
	d.assertStatus(t, "/readyz", http.StatusServiceUnavailable)
	d.assertStatus(t, "/healthz", http.StatusOK)
}

func TestShutdownClosesStreamsAndFinishesRequestsInProgress(t *testing.T) {
	t.Parallel()
	providerCalled, providerReleased := make(chan struct{}), make(chan struct{})
	d := newDeployment(t, mysqltest.CreateDatabase(t), startProvider(t, func() {
		close(providerCalled)
		select {
		case <-providerReleased:
		case <-t.Context().Done():
		}
	}))
	server := d.startServer(t)
	stream := d.OpenEventStream(t, nil)
	apitest.ReadEvent(t, stream)
	statuses := make(chan int, 1)
	go func() {
		response, _ := d.Send(http.MethodPost, "/vehicles/decode", decodeRequestBody)
		statuses <- response.Status
	}()
	<-providerCalled

	server.signal(t, syscall.SIGTERM)
	if _, _, err := stream.ReadMessage(); !websocket.IsCloseError(err, websocket.CloseGoingAway) {
		t.Errorf("actual stream error %v, expected close code 1001", err)
	}
	apitest.WaitForValue(t, 0, func() int { return d.GetStatus("/healthz") })
	close(providerReleased)

	if actual := <-statuses; actual != http.StatusOK {
		t.Errorf("actual status %d, expected 200", actual)
	}
	if actual := server.wait(); actual != 0 {
		t.Errorf("actual exit code %d, expected 0", actual)
	}
}
