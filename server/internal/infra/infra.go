// Package infra bundles the infrastructure that every domain service uses.
package infra

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/clock"
	"karwan/internal/jobs"
	"karwan/internal/mail"
	"karwan/internal/ratelimit"
	"karwan/internal/secret"
)

// Resources is embedded in each domain service.
//
// The parts that use Redis are interfaces for the sake of build time: the compiler spends seconds on
// go-redis's method wrappers in every package that can reach the client's type.
type Resources struct {
	DB       *gorm.DB
	Clock    clock.Clock
	Jobs     JobQueue
	Events   EventBus
	Limiter  RateLimiter
	Throttle *ratelimit.Throttle
	Mailer   mail.Mailer
	Keys     *secret.Keys
	Logger   *slog.Logger
	// PublicURL is PUBLIC_URL without a trailing slash.
	PublicURL string
}

// JobQueue is implemented by jobs.Queue.
type JobQueue interface {
	Handle(jobType jobs.Type, handler jobs.Handler)
	HandlePeriodic(name string, interval time.Duration, run func(context.Context) error)
	Enqueue(ctx context.Context, jobType jobs.Type, id uuid.UUID)
	EnqueueIn(ctx context.Context, jobType jobs.Type, id uuid.UUID, delay time.Duration)
	EnqueueOnce(ctx context.Context, jobType jobs.Type, id uuid.UUID)
	Run(ctx context.Context) error
	RunPeriodic(ctx context.Context) error
}

// EventBus is implemented by realtime.Bus.
type EventBus interface {
	Publish(ctx context.Context, organizationID uuid.UUID, events ...api.RealtimeEvent)
	PublishToUsers(ctx context.Context, organizationID uuid.UUID, userIDs []uuid.UUID, events ...api.RealtimeEvent)
	DisconnectUser(ctx context.Context, organizationID, userID uuid.UUID)
	DisconnectSession(ctx context.Context, organizationID, sessionID uuid.UUID)
}

// RateLimiter is implemented by ratelimit.Limiter.
type RateLimiter interface {
	Check(ctx context.Context, limit ratelimit.Limit, key string) error
	Reset(ctx context.Context, limit ratelimit.Limit, key string) error
}
