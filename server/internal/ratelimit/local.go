package ratelimit

import (
	"sync"
	"time"

	"github.com/google/uuid"
	"golang.org/x/time/rate"

	"karwan/api"
	"karwan/internal/apperror"
)

// UserLimiter limits each user's requests to one instance. It counts in memory, so it adds no
// round trip to a request and works while Redis is down.
type UserLimiter struct {
	RequestsPerMinute int

	limitersByUserID sync.Map
}

// Check counts one request, and returns a rate_limited error when the user is over the limit.
func (l *UserLimiter) Check(userID uuid.UUID) error {
	limiter, ok := l.limitersByUserID.Load(userID)
	if !ok {
		requestsPerSecond := rate.Limit(float64(l.RequestsPerMinute) / time.Minute.Seconds())
		limiter, _ = l.limitersByUserID.LoadOrStore(userID, rate.NewLimiter(requestsPerSecond, l.RequestsPerMinute))
	}
	if !limiter.(*rate.Limiter).Allow() {
		return apperror.New(api.ErrorCodeRateLimited, "a user may send %d requests a minute", l.RequestsPerMinute)
	}
	return nil
}
