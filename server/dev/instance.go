package main

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"golang.org/x/sync/errgroup"

	"karwan/dev/simulator"
	"karwan/internal/app"
	"karwan/internal/config"
)

// runInstance runs the real server for as long as use does.
func runInstance(ctx context.Context, settings config.Config, options app.Options, use func(context.Context, *simulator.Server) error) error {
	listener, err := net.Listen("tcp", settings.HTTPAddr)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR: %w", err)
	}
	instance, err := app.New(ctx, settings, options)
	if err != nil {
		return errors.Join(err, listener.Close())
	}
	ctx, cancel := context.WithCancel(ctx)
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return instance.Run(ctx) })
	group.Go(func() error { return app.ServeHTTP(ctx, listener, allowBrowserPreview(instance.Router)) })
	group.Go(func() error {
		defer cancel()
		return use(ctx, &simulator.Server{App: instance, LoopbackURL: fmt.Sprintf("http://127.0.0.1:%d", listener.Addr().(*net.TCPAddr).Port)})
	})
	return errors.Join(group.Wait(), instance.Close())
}

// allowBrowserPreview adds CORS, which a phone does not need.
func allowBrowserPreview(handler http.Handler) http.Handler {
	policy := cors.DefaultConfig()
	policy.AllowAllOrigins = true
	policy.AddAllowHeaders("Authorization")
	router := gin.New()
	router.Use(cors.New(policy))
	router.Any("/*path", gin.WrapH(handler))
	return router
}
