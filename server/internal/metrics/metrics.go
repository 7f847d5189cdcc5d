// Package metrics exposes the server's Prometheus metrics.
package metrics

import (
	"context"
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

const readTimeout = 5 * time.Second

// Metrics is the registry of one server.
type Metrics struct {
	registry        *prometheus.Registry
	providerErrors  *prometheus.CounterVec
	requestDuration *prometheus.HistogramVec
}

// New returns a registry with the process, request and provider metrics.
func New() *Metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	factory := promauto.With(registry)
	return &Metrics{
		registry: registry,
		providerErrors: factory.NewCounterVec(prometheus.CounterOpts{
			Name: "hearthwatch_provider_errors_total",
			Help: "Failed calls to an outside service.",
		}, []string{"provider"}),
		requestDuration: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name: "hearthwatch_request_duration_seconds",
			Help: "Duration of API requests.",
		}, []string{"operation", "status"}),
	}
}

// Handler serves the metrics. A gauge that cannot be read is left out.
func (m *Metrics) Handler() http.Handler {
	return promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{ErrorHandling: promhttp.ContinueOnError})
}

// CountProviderError counts one failed call to provider.
func (m *Metrics) CountProviderError(provider string) {
	m.providerErrors.WithLabelValues(provider).Inc()
}

// ObserveRequest records one API request.
func (m *Metrics) ObserveRequest(operation string, status int, duration time.Duration) {
	m.requestDuration.WithLabelValues(operation, strconv.Itoa(status)).Observe(duration.Seconds())
}

// Sample is one value of a gauge, with a value for each of the gauge's labels.
type Sample struct {
	Labels []string
	Value  float64
}

// Gauge is read at each scrape, usually from the database, so every replica reports the same values.
type Gauge struct {
	Name   string
	Help   string
	Labels []string
	Read   func(ctx context.Context) ([]Sample, error)
}

// AddGauge registers gauge.
func (m *Metrics) AddGauge(gauge Gauge) {
	description := prometheus.NewDesc(gauge.Name, gauge.Help, gauge.Labels, nil)
	m.registry.MustRegister(gaugeCollector{description: description, read: gauge.Read})
}

type gaugeCollector struct {
	description *prometheus.Desc
	read        func(ctx context.Context) ([]Sample, error)
}

func (c gaugeCollector) Describe(descriptions chan<- *prometheus.Desc) {
	descriptions <- c.description
}

func (c gaugeCollector) Collect(collected chan<- prometheus.Metric) {
	ctx, cancel := context.WithTimeout(context.Background(), readTimeout)
	defer cancel()
	samples, err := c.read(ctx)
	if err != nil {
		collected <- prometheus.NewInvalidMetric(c.description, err)
		return
	}
	for _, sample := range samples {
		collected <- prometheus.MustNewConstMetric(c.description, prometheus.GaugeValue, sample.Value, sample.Labels...)
	}
}
