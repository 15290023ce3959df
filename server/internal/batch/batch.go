// Package batch groups concurrent calls, so that they share one transaction or query.
package batch

import (
	"context"
	"sync"
	"time"

	"github.com/google/uuid"
)

// runTimeout replaces the callers' deadlines, since one caller's cancellation must not fail the others.
const runTimeout = 30 * time.Second

// Runner passes to Run the items that were submitted under one key while that key's workers were
// busy. It has no timer: an item that finds a free worker runs at once, in its caller's goroutine.
type Runner[Item any] struct {
	// MaxWorkers and MaxItems are the concurrent calls of Run, and the items waiting or running, per key.
	MaxWorkers int
	MaxItems   int
	Run        func(ctx context.Context, items []Item)

	queuesByKey sync.Map
}

type queue[Item any] struct {
	workerSlots chan struct{}
	itemSlots   chan struct{}

	mutex   sync.Mutex
	pending *group[Item]
}

type group[Item any] struct {
	items []Item
	done  chan struct{}
}

// Submit returns when Run has returned for item. It fails only when ctx ends before item is admitted.
func (r *Runner[Item]) Submit(ctx context.Context, key uuid.UUID, item Item) error {
	queue := r.getQueue(key)
	select {
	case queue.itemSlots <- struct{}{}:
		defer func() { <-queue.itemSlots }()
	case <-ctx.Done():
		return ctx.Err()
	}
	joined, isFirst := queue.joinPending(item)
	if !isFirst {
		<-joined.done
		return nil
	}

	defer close(joined.done)
	queue.workerSlots <- struct{}{}
	defer func() { <-queue.workerSlots }()
	queue.closePending()
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), runTimeout)
	defer cancel()
	r.Run(ctx, joined.items)
	return nil
}

func (r *Runner[Item]) getQueue(key uuid.UUID) *queue[Item] {
	stored, ok := r.queuesByKey.Load(key)
	if !ok {
		stored, _ = r.queuesByKey.LoadOrStore(key, &queue[Item]{
			workerSlots: make(chan struct{}, r.MaxWorkers), itemSlots: make(chan struct{}, r.MaxItems),
		})
	}
	return stored.(*queue[Item])
}

func (q *queue[Item]) joinPending(item Item) (joined *group[Item], isFirst bool) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	if q.pending == nil {
		q.pending = &group[Item]{done: make(chan struct{})}
	}
	q.pending.items = append(q.pending.items, item)
	return q.pending, len(q.pending.items) == 1
}

// closePending makes the next item start a new group.
func (q *queue[Item]) closePending() {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	q.pending = nil
}
