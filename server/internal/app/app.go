// Package app wires the server by hand. The karwan command, the dev server and the tests all start it from here.
package app

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"maps"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/auth"
	"karwan/internal/channel"
	"karwan/internal/clock"
	"karwan/internal/config"
	"karwan/internal/httpapi"
	"karwan/internal/inbox"
	"karwan/internal/infra"
	"karwan/internal/mail"
	"karwan/internal/media"
	"karwan/internal/ratelimit"
)

const (
	// asynq rounds a delay up to a whole second, so the AI waits one to two seconds for a burst to end.
	defaultBurstDelay  = time.Second
	healthCheckTimeout = 2 * time.Second
)

// Options replaces parts of the production wiring. The zero value is production.
type Options struct {
	AssistantOptions
	CardOptions
	ChannelOptions
	CRMOptions
	TeamOptions

	Clock  clock.Clock
	Mailer mail.Mailer
	Logger *slog.Logger
	// Connectors replaces the connector of each type that it names.
	Connectors map[api.ChannelType]channel.Connector
	BurstDelay *time.Duration
}

// App is one server instance.
type App struct {
	httpapi.Handlers
	Resources infra.Resources
	Registry  *channel.Registry
	Router    http.Handler

	config    config.Config
	options   Options
	pingRedis func(context.Context) error
	closers   []func() error
	// runners work in the background until their context is cancelled.
	runners []func(context.Context) error
}

// New connects to PostgreSQL and Redis and wires every service. Call Run, and then Close.
func New(ctx context.Context, config config.Config, options Options) (*App, error) {
	app := &App{config: config, options: options}
	if err := app.connectResources(ctx); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	if err := app.wireServices(); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	return app, nil
}

// Run does the background work until ctx is cancelled: jobs, events and channel connections.
func (a *App) Run(ctx context.Context) error {
	group, ctx := errgroup.WithContext(ctx)
	for _, run := range a.runners {
		group.Go(func() error { return run(ctx) })
	}
	return group.Wait()
}

func (a *App) wireServices() (err error) {
	if a.Media, err = media.NewStore(a.Resources, a.config.StorageDir); err != nil {
		return err
	}
	a.Auth = auth.NewService(a.Resources)
	a.Registry = &channel.Registry{Resources: a.Resources, Connectors: map[api.ChannelType]channel.Connector{}}
	a.Inbox = inbox.NewService(a.Resources, a.Registry, a.Media, *cmp.Or(a.options.BurstDelay, new(defaultBurstDelay)))
	// The order is that of the inbox's observers: notifications must not wait for extraction.
	for _, wireArea := range []func() error{a.wireChannel, a.wireAssistant, a.wireTeam, a.wireCampaign, a.wireCRM, a.wireCard, a.wireReport} {
		if err := wireArea(); err != nil {
			return err
		}
	}
	maps.Copy(a.Registry.Connectors, a.options.Connectors)

	a.CheckHealth = a.pingStores
	a.Throttle = a.Resources.Throttle
	a.UserLimiter = &ratelimit.UserLimiter{RequestsPerMinute: a.config.UserRequestsPerMinute}
	if err := a.wireMetrics(); err != nil {
		return err
	}
	a.Router, err = httpapi.NewRouter(&a.Handlers, a.config.TrustedProxies, a.Resources.Logger)
	return err
}

func (a *App) pingStores(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, healthCheckTimeout)
	defer cancel()
	if err := a.Resources.DB.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return fmt.Errorf("%w: %w", apperror.New(api.ErrorCodeUnavailable, "PostgreSQL does not answer"), err)
	}
	if err := a.pingRedis(ctx); err != nil {
		return fmt.Errorf("%w: %w", apperror.New(api.ErrorCodeUnavailable, "Redis does not answer"), err)
	}
	return nil
}
