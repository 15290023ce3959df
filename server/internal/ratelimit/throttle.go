package ratelimit

import (
	"context"
	"sync"
	"time"

	"github.com/google/uuid"
	"golang.org/x/time/rate"
)

const (
	// activityPeriod is how long an organization counts as active after its last request or work.
	activityPeriod = 5 * time.Second
	// burstDuration is the work that an organization may do at once. It is also the most that one call
	// is charged, so that a wait for a lock or for PostgreSQL does not block the organization afterwards.
	burstDuration = 100 * time.Millisecond
)

// Throttle limits how long one organization's work runs on this instance while another is active,
// so that its load leaves cores to the others. The only active organization is never limited.
type Throttle struct {
	// WorkPerSecond is an organization's quota: the sum of its calls' durations in each second.
	WorkPerSecond time.Duration

	limitersByID sync.Map

	mutex        sync.Mutex
	lastActiveID uuid.UUID
	lastActiveAt time.Time
	// otherActiveAt is the last activity of an organization other than lastActiveID.
	otherActiveAt time.Time
}

// RecordActivity marks the organization as active, and reports whether another one is too.
func (t *Throttle) RecordActivity(organizationID uuid.UUID) (isOtherActive bool) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	if organizationID != t.lastActiveID {
		t.lastActiveID, t.otherActiveAt = organizationID, t.lastActiveAt
	}
	t.lastActiveAt = time.Now()
	return t.lastActiveAt.Sub(t.otherActiveAt) < activityPeriod
}

// Run waits until the organization is within its quota, runs work, and charges it for the duration.
// Waiting calls resume together, so the caller must bound their number.
func (t *Throttle) Run(ctx context.Context, organizationID uuid.UUID, work func() error) error {
	if !t.RecordActivity(organizationID) {
		return work()
	}
	// A token is a nanosecond of work.
	stored, _ := t.limitersByID.LoadOrStore(organizationID, rate.NewLimiter(rate.Limit(t.WorkPerSecond), int(burstDuration)))
	limiter := stored.(*rate.Limiter)
	if err := limiter.Wait(ctx); err != nil {
		return err
	}
	startedAt := time.Now()
	err := work()
	limiter.ReserveN(time.Now(), int(min(time.Since(startedAt), burstDuration)))
	return err
}
