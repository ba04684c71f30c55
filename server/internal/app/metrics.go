package app

import (
	"net/http"
	"strconv"
	"time"

	"github.com/jmoiron/sqlx"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"rimwise/server/internal/catalogsync"
	"rimwise/server/internal/httpapi"
)

type metrics struct {
	registry         *prometheus.Registry
	requestDurations *prometheus.HistogramVec
}

func newMetrics(database *sqlx.DB, versions *catalogsync.VersionTracker, api *httpapi.Server) *metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(database.DB, "rimwise"),
	)
	factory := promauto.With(registry)
	factory.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "rimwise_event_streams", Help: "Open WebSockets of /catalog/events."},
		func() float64 { return float64(api.CountEventStreams()) },
	)
	factory.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "rimwise_catalog_version", Help: "The catalog version that this instance last read."},
		func() float64 {
			if state := versions.GetLast(); state != nil {
				return float64(state.Version.Number)
			}
			return 0
		},
	)
	requestDurations := factory.NewHistogramVec(
		prometheus.HistogramOpts{Name: "rimwise_http_request_duration_seconds", Help: "Duration of HTTP requests."},
		[]string{"route", "status"},
	)
	return &metrics{registry: registry, requestDurations: requestDurations}
}

func (m *metrics) recordRequest(route string, status int, duration time.Duration) {
	m.requestDurations.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())
}

func (m *metrics) newHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{}))
	return mux
}
