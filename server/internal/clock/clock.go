// Package clock lets tests control the time.
package clock

import "time"

// Clock tells the time.
type Clock interface {
	Now() time.Time
}

// System is the machine's clock.
type System struct{}

// Now returns UTC truncated to PostgreSQL's precision, so that a stored time equals the original.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}
