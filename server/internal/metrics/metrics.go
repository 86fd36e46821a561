// Package metrics exposes a node's measurements to Prometheus. No label holds a tenant's or user's data.
package metrics

import (
	"database/sql"
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

const namespace = "ringwell"

var durationBucketsSeconds = []float64{0.001, 0.0025, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 5}

// Registry holds the metrics of one node.
type Registry struct {
	registry         *prometheus.Registry
	requestDurations *prometheus.HistogramVec
	frameDurations   *prometheus.HistogramVec
	jobRuns          *prometheus.CounterVec
}

// NewRegistry returns a Registry that also reports the Go runtime, the process and pool.
func NewRegistry(pool *sql.DB) *Registry {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(pool, namespace),
	)
	factory := promauto.With(registry)
	return &Registry{
		registry: registry,
		requestDurations: factory.NewHistogramVec(prometheus.HistogramOpts{
			Namespace: namespace, Name: "http_request_duration_seconds", Help: "Time to handle an HTTP request.", Buckets: durationBucketsSeconds,
		}, []string{"method", "route", "status"}),
		frameDurations: factory.NewHistogramVec(prometheus.HistogramOpts{
			Namespace: namespace, Name: "socket_frame_duration_seconds", Help: "Time to handle a WebSocket frame.", Buckets: durationBucketsSeconds,
		}, []string{"type"}),
		jobRuns: factory.NewCounterVec(prometheus.CounterOpts{
			Namespace: namespace, Name: "job_runs_total", Help: "Runs of a background job.",
		}, []string{"name", "succeeded"}),
	}
}

// NewHandler returns the handler of GET /metrics.
func (r *Registry) NewHandler() http.Handler {
	router := http.NewServeMux()
	router.Handle("GET /metrics", promhttp.HandlerFor(r.registry, promhttp.HandlerOpts{}))
	return router
}

// AddGauge adds ringwell_<name>, whose value getValue returns at each scrape.
func (r *Registry) AddGauge(name, help string, getValue func() float64) {
	promauto.With(r.registry).NewGaugeFunc(prometheus.GaugeOpts{Namespace: namespace, Name: name, Help: help}, getValue)
}

// AddFlag adds a gauge that is 1 while isSet returns true, and 0 otherwise.
func (r *Registry) AddFlag(name, help string, isSet func() bool) {
	r.AddGauge(name, help, func() float64 {
		if isSet() {
			return 1
		}
		return 0
	})
}

// ObserveRequest records one HTTP request. route is the pattern that matched, not the path.
func (r *Registry) ObserveRequest(method, route string, status int, duration time.Duration) {
	r.requestDurations.WithLabelValues(method, route, strconv.Itoa(status)).Observe(duration.Seconds())
}

// ObserveFrame records one handled WebSocket frame.
func (r *Registry) ObserveFrame(frameType string, duration time.Duration) {
	r.frameDurations.WithLabelValues(frameType).Observe(duration.Seconds())
}

// ObserveJobRun records one run of a job.
func (r *Registry) ObserveJobRun(name string, err error) {
	r.jobRuns.WithLabelValues(name, strconv.FormatBool(err == nil)).Inc()
}
