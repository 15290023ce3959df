// Package infra bundles the infrastructure that every domain service uses.
package infra

import (
	"log/slog"

	"gorm.io/gorm"

	"karwan/internal/clock"
	"karwan/internal/jobs"
	"karwan/internal/mail"
	"karwan/internal/ratelimit"
	"karwan/internal/realtime"
	"karwan/internal/secret"
)

// Resources is embedded in each domain service.
type Resources struct {
	DB      *gorm.DB
	Clock   clock.Clock
	Jobs    *jobs.Queue
	Events  *realtime.Bus
	Limiter *ratelimit.Limiter
	Mailer  mail.Mailer
	Keys    *secret.Keys
	Logger  *slog.Logger
	// PublicURL is PUBLIC_URL without a trailing slash.
	PublicURL string
}
