// Package model holds the GORM structs of the tables that several packages use.
// GORM fills a zero CreatedAt from the injected clock; UpdatedAt is always set by the caller.
package model

import "github.com/google/uuid"

// NewID returns a time-ordered UUID, which keeps inserts at the end of a primary key's index.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}
