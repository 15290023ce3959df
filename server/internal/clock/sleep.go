package clock

import (
	"context"
	"time"
)

// Sleep returns after duration, or as soon as ctx is cancelled.
func Sleep(ctx context.Context, duration time.Duration) {
	select {
	case <-ctx.Done():
	case <-time.After(duration):
	}
}
