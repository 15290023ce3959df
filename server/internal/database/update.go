package database

import (
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// GetNextUpdateTime makes updatedAt a version number: it grows by at least a millisecond, which is
// JavaScript's precision, even when the clocks of two instances disagree.
func GetNextUpdateTime(now, previous time.Time) time.Time {
	if earliest := previous.Add(time.Millisecond); earliest.After(now) {
		return earliest
	}
	return now
}

// BuildNextUpdateTime is GetNextUpdateTime for a statement that updates many rows.
func BuildNextUpdateTime(now time.Time) clause.Expr {
	return gorm.Expr("GREATEST(?, updated_at + interval '1 millisecond')", now)
}
