package app

import (
	"context"
	"math"
	"net/http"
	"net/http/pprof"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

// NewMetricsHandler returns the handler of METRICS_ADDR: Prometheus metrics and Go profiles, with no authentication.
func (a *App) NewMetricsHandler() http.Handler {
	router := http.NewServeMux()
	router.Handle("GET /metrics", promhttp.HandlerFor(a.Metrics, promhttp.HandlerOpts{}))
	router.HandleFunc("GET /debug/pprof/", pprof.Index)
	router.HandleFunc("GET /debug/pprof/profile", pprof.Profile)
	return router
}

func (a *App) wireMetrics() error {
	pool, err := a.Resources.DB.DB()
	if err != nil {
		return err
	}
	a.Metrics = prometheus.NewRegistry()
	a.Metrics.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(pool, "karwan"),
		prometheus.NewGaugeFunc(prometheus.GaugeOpts{Name: "karwan_open_sockets", Help: "WebSockets open on this instance."},
			func() float64 { return float64(a.Hub.CountSockets()) }),
		a.newRowCountGauge("karwan_queued_messages", "Outbound messages not yet sent.",
			"SELECT count(*) FROM messages WHERE is_queued"),
		a.newRowCountGauge("karwan_pending_replies", "Conversations that await an AI reply or draft.",
			"SELECT count(*) FROM conversations WHERE reply_due_at IS NOT NULL"),
		a.newRowCountGauge("karwan_pending_message_tasks", "Received messages that await notification, extraction or a download.",
			"SELECT count(*) FROM message_tasks"),
		a.newRowCountGauge("karwan_channels_in_error", "Channels that an admin must reconnect.",
			"SELECT count(*) FROM channels WHERE status = 'error'"),
	)
	return nil
}

// newRowCountGauge returns a gauge that runs query on each scrape, and is NaN while PostgreSQL does not answer.
func (a *App) newRowCountGauge(name, help, query string) prometheus.Collector {
	return prometheus.NewGaugeFunc(prometheus.GaugeOpts{Name: name, Help: help}, func() float64 {
		ctx, cancel := context.WithTimeout(context.Background(), healthCheckTimeout)
		defer cancel()
		var rowCount int64
		if err := a.Resources.DB.WithContext(ctx).Raw(query).Scan(&rowCount).Error; err != nil {
			return math.NaN()
		}
		return float64(rowCount)
	})
}
