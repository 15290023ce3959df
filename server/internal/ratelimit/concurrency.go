package ratelimit

import (
	"context"
	"sync"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
)

// Semaphores bounds the work that one organization or channel has running on this instance, so that
// its flood or outage cannot take every worker and database connection.
type Semaphores struct {
	Size int64

	semaphoresByID sync.Map
}

// GetSemaphore returns the semaphore of the organization or channel with id.
func (s *Semaphores) GetSemaphore(id uuid.UUID) *semaphore.Weighted {
	stored, _ := s.semaphoresByID.LoadOrStore(id, semaphore.NewWeighted(s.Size))
	return stored.(*semaphore.Weighted)
}

// Run waits for a slot of the organization or channel with id, and holds it while work runs.
func (s *Semaphores) Run(ctx context.Context, id uuid.UUID, work func() error) error {
	slots := s.GetSemaphore(id)
	if err := slots.Acquire(ctx, 1); err != nil {
		return err
	}
	defer slots.Release(1)
	return work()
}
