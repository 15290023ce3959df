// Package ratelimit limits request rates across server instances.
package ratelimit

import (
	"context"
	"fmt"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"

	"karwan/api"
	"karwan/internal/apperror"
)

// Limit allows Burst requests at once and Rate requests per Period on average.
type Limit struct {
	Name   string
	Rate   int
	Burst  int
	Period time.Duration
}

// Limiter counts requests in Redis.
type Limiter struct {
	limiter   *redis_rate.Limiter
	namespace string
}

// NewLimiter returns a limiter whose counters are separate from those of other namespaces.
func NewLimiter(client redis.UniversalClient, namespace string) *Limiter {
	return &Limiter{limiter: redis_rate.NewLimiter(client), namespace: namespace}
}

// Check counts one request for key, and returns a rate_limited error when limit is exceeded.
func (l *Limiter) Check(ctx context.Context, limit Limit, key string) error {
	result, err := l.limiter.Allow(ctx, l.buildKey(limit, key), redis_rate.Limit{Rate: limit.Rate, Burst: limit.Burst, Period: limit.Period})
	if err != nil {
		return fmt.Errorf("check rate limit %s: %w", limit.Name, err)
	}
	if result.Allowed == 0 {
		return apperror.New(api.ErrorCodeRateLimited, "rate limit %s of %d per %s is exceeded; retry in %s",
			limit.Name, limit.Rate, limit.Period, result.RetryAfter.Round(time.Second))
	}
	return nil
}

// Reset forgets the requests counted for key.
func (l *Limiter) Reset(ctx context.Context, limit Limit, key string) error {
	return l.limiter.Reset(ctx, l.buildKey(limit, key))
}

func (l *Limiter) buildKey(limit Limit, key string) string {
	return l.namespace + ":" + limit.Name + ":" + key
}
