package app

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"runtime"
	"time"

	"github.com/redis/go-redis/v9"

	"karwan/internal/clock"
	"karwan/internal/database"
	"karwan/internal/infra"
	"karwan/internal/jobs"
	"karwan/internal/mail"
	"karwan/internal/ratelimit"
	"karwan/internal/realtime"
	"karwan/internal/secret"
)

// getOrganizationQuota returns the work per second that a Throttle allows: a quarter of the cores, and at least one.
func getOrganizationQuota() time.Duration {
	return max(time.Duration(runtime.GOMAXPROCS(0))*time.Second/4, time.Second)
}

// connectResources fills a.Resources.
func (a *App) connectResources(ctx context.Context) (err error) {
	a.Resources = infra.Resources{
		Clock:     cmp.Or[clock.Clock](a.options.Clock, clock.System{}),
		Logger:    cmp.Or(a.options.Logger, slog.Default()),
		Mailer:    a.options.Mailer,
		PublicURL: a.config.PublicURL,
		Throttle:  &ratelimit.Throttle{WorkPerSecond: getOrganizationQuota()},
	}
	if a.Resources.Keys, err = secret.NewKeys(a.config.SecretKey); err != nil {
		return err
	}
	if a.Resources.Mailer == nil {
		if a.Resources.Mailer, err = mail.NewSMTPMailer(a.config.SMTPURL, a.config.MailFrom); err != nil {
			return err
		}
	}
	if err := a.connectPostgres(ctx); err != nil {
		return err
	}
	return a.connectRedis(ctx)
}

func (a *App) connectPostgres(ctx context.Context) (err error) {
	if a.Resources.DB, err = database.Open(a.config.DatabaseURL, a.config.DatabasePoolSize, a.Resources.Clock); err != nil {
		return err
	}
	pool, err := a.Resources.DB.DB()
	if err != nil {
		return err
	}
	a.closers = append(a.closers, pool.Close)
	return database.CheckMigrated(ctx, pool)
}

func (a *App) connectRedis(ctx context.Context) error {
	options, err := redis.ParseURL(a.config.RedisURL)
	if err != nil {
		// The parser's error can repeat the password.
		return errors.New("REDIS_URL must have the form redis://user:password@host:port/database")
	}
	options.ContextTimeoutEnabled = true
	client := redis.NewClient(options)
	a.closers = append(a.closers, client.Close)
	a.pingRedis = func(ctx context.Context) error { return client.Ping(ctx).Err() }
	if err := a.pingRedis(ctx); err != nil {
		return fmt.Errorf("connect to REDIS_URL: %w", err)
	}

	// asynq has no key prefix and pub/sub ignores the Redis database number, so the namespace is what
	// keeps two installations on one Redis apart.
	namespace := fmt.Sprintf("karwan:%s:%d", a.Resources.DB.WithContext(ctx).Migrator().CurrentDatabase(), options.DB)
	bus := realtime.NewBus(client, namespace, a.Resources.Clock, a.Resources.Logger)
	hub, err := realtime.NewHub(ctx, bus)
	if err != nil {
		return err
	}
	a.Resources.Events, a.Hub = bus, hub
	a.Resources.Jobs = jobs.NewQueue(client, namespace, a.Resources.Logger)
	a.Resources.Limiter = ratelimit.NewLimiter(client, namespace)
	a.runners = append(a.runners, hub.Run, a.Resources.Jobs.Run)
	return nil
}

// Close releases the connections to PostgreSQL and Redis.
func (a *App) Close() (err error) {
	for _, closeConnections := range a.closers {
		err = errors.Join(err, closeConnections())
	}
	return err
}
