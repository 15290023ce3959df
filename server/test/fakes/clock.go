// Package fakes holds test doubles for the server's interfaces to the outside world.
package fakes

import (
	"sync"
	"time"

	"karwan/internal/clock"
)

// Clock runs with the machine's clock until it is frozen, and can be moved.
type Clock struct {
	mutex    sync.Mutex
	frozenAt *time.Time
	offset   time.Duration
}

// Now implements clock.Clock.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.frozenAt != nil {
		return c.frozenAt.Add(c.offset)
	}
	return clock.System{}.Now().Add(c.offset)
}

// Freeze stops the clock at instant.
func (c *Clock) Freeze(instant time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.frozenAt, c.offset = new(instant.UTC()), 0
}

// Advance moves the clock forward.
func (c *Clock) Advance(duration time.Duration) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.offset += duration
}
