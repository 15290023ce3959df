package httpapi

import (
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

func measureRequests(registry prometheus.Registerer) gin.HandlerFunc {
	durations := promauto.With(registry).NewHistogramVec(prometheus.HistogramOpts{
		Name: "karwan_http_request_duration_seconds",
		Help: "Duration of HTTP requests.",
	}, []string{"method", "route", "status"})
	return func(c *gin.Context) {
		startedAt := time.Now()
		c.Next()
		// An unmatched request would let a client create a series for any method it invents.
		if route := c.FullPath(); route != "" && !c.IsWebsocket() {
			durations.WithLabelValues(c.Request.Method, route, strconv.Itoa(c.Writer.Status())).Observe(time.Since(startedAt).Seconds())
		}
	}
}
