// Package httpapi serves the contract in server/api. Handlers only pass a request to a domain
// service; there is one file per resource.
package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"sync"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/auth"
	"karwan/internal/inbox"
	"karwan/internal/media"
	"karwan/internal/ratelimit"
	"karwan/internal/report"
)

// Handlers implements api.StrictServerInterface.
type Handlers struct {
	AssistantServices
	CampaignServices
	CardServices
	ChannelServices
	CRMServices
	TeamServices

	Auth        *auth.Service
	Inbox       *inbox.Service
	Media       *media.Store
	Reports     *report.Service
	Hub         SocketHub
	UserLimiter *ratelimit.UserLimiter
	Throttle    *ratelimit.Throttle
	Metrics     *prometheus.Registry
	CheckHealth func(context.Context) error
}

var getRoutes = sync.OnceValues(loadRoutes)

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the server's HTTP handler. X-Forwarded-For is trusted only from trustedProxies.
func NewRouter(handlers *Handlers, trustedProxies []string, logger *slog.Logger) (http.Handler, error) {
	routes, err := getRoutes()
	if err != nil {
		return nil, err
	}
	router := gin.New()
	router.ContextWithFallback = true
	if err := router.SetTrustedProxies(trustedProxies); err != nil {
		return nil, fmt.Errorf("TRUSTED_PROXIES must list addresses or CIDR ranges: %w", err)
	}
	router.Use(logRequests(logger), measureRequests(handlers.Metrics), recoverPanics())
	router.NoRoute(func(c *gin.Context) {
		abortWithError(c, apperror.New(api.ErrorCodeNotFound, "no route matches this method and path"))
	})

	router.GET("/ws", handlers.serveSocket)
	router.GET("/files/:id", handlers.serveFile)
	handlers.registerWebhookRoutes(router)
	handlers.registerAppLinkRoutes(router)
	handlers.registerUnsubscribeRoutes(router)

	strictHandler := api.NewStrictHandlerWithOptions(handlers, []api.StrictMiddlewareFunc{copyContext}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  abortWithRequestError,
		HandlerErrorFunc:         abortWithError,
		ResponseErrorHandlerFunc: abortWithError,
	})
	api.RegisterHandlersWithOptions(router.Group("", handlers.enforceContract(routes)), strictHandler, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { abortWithRequestError(c, err) },
	})
	return router, nil
}

// copyContext keeps Gin's pooled context away from handlers: database/sql reads a context after the request ends.
func copyContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}
