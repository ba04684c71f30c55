package app

import (
	"errors"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/jmoiron/sqlx"

	"rimwise/server/api"
	"rimwise/server/api/apitest"
)

func startObservedServer(t *testing.T, handler http.HandlerFunc) apitest.Client {
	router := chi.NewRouter()
	router.Use(observeRequests(slog.New(slog.DiscardHandler), newMetrics(&sqlx.DB{}, nil, nil)))
	router.Get("/catalog", handler)
	server := httptest.NewServer(router)
	t.Cleanup(server.Close)
	return apitest.Client{BaseURL: server.URL}
}

func TestPanicBecomesAnInternalError(t *testing.T) {
	client := startObservedServer(t, func(http.ResponseWriter, *http.Request) { panic("defect") })
	apitest.AssertError(t, client.Get(t, "/catalog"), http.StatusInternalServerError, api.ErrorCodeInternal)
}

func TestPanicAfterTheResponseBeganClosesTheConnection(t *testing.T) {
	client := startObservedServer(t, func(w http.ResponseWriter, _ *http.Request) {
		_, _ = io.WriteString(w, `{"version":`)
		_ = http.NewResponseController(w).Flush()
		panic("defect")
	})
	if _, actual := client.Send(http.MethodGet, "/catalog", ""); !errors.Is(actual, io.ErrUnexpectedEOF) || errors.Is(actual, apitest.ErrContractViolation) {
		t.Errorf("actual error %v, expected a truncated transfer", actual)
	}
}

func TestForwardedAddressIsBelievedOnlyFromTrustedProxies(t *testing.T) {
	for _, testCase := range []struct {
		trustedProxies []string
		expected       string
	}{
		{nil, "10.0.0.5"},
		{[]string{"10.9.0.0/16"}, "10.0.0.5"},
		{[]string{"10.0.0.0/8"}, "192.0.2.7"},
	} {
		request := httptest.NewRequest(http.MethodGet, "/", nil)
		request.RemoteAddr = "10.0.0.5:40000"
		request.Header.Set("X-Forwarded-For", "198.51.100.1, 192.0.2.7")
		var actual string
		selectClientIPResolver(testCase.trustedProxies)(http.HandlerFunc(func(_ http.ResponseWriter, r *http.Request) {
			actual = middleware.GetClientIP(r.Context())
		})).ServeHTTP(httptest.NewRecorder(), request)
		if actual != testCase.expected {
			t.Errorf("trusted proxies %v: actual %q, expected %q", testCase.trustedProxies, actual, testCase.expected)
		}
	}
}
