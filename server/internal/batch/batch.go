// Package batch groups concurrent calls, so that they share a transaction, a query or a worker.
package batch

import (
	"context"
	"sync"
	"time"

	"github.com/google/uuid"
)

const (
	// runTimeout replaces the callers' deadlines, since one caller's cancellation must not fail the others.
	runTimeout = 30 * time.Second
	// largeGroupSize is the size from which a group is worth a transaction beside the running one.
	largeGroupSize = 8
)

// Runner passes to Run the items that were submitted under one key while an earlier call was
// running. It has no timer: an item that finds its key idle runs at once, in its caller's goroutine.
type Runner[Item any] struct {
	// MaxWorkers and MaxItems are the concurrent calls of Run, and the items waiting or running, per key.
	MaxWorkers int
	MaxItems   int
	Run        func(ctx context.Context, items []Item)

	queuesByKey sync.Map
}

type queue[Item any] struct {
	// Only a large group may take one of extraWorkerSlots.
	firstWorkerSlot  chan struct{}
	extraWorkerSlots chan struct{}
	itemSlots        chan struct{}

	mutex   sync.Mutex
	pending *group[Item]
}

type group[Item any] struct {
	items       []Item
	becameLarge chan struct{}
	done        chan struct{}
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
	workerSlots := queue.acquireWorker(joined)
	defer func() { <-workerSlots }()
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
			firstWorkerSlot:  make(chan struct{}, 1),
			extraWorkerSlots: make(chan struct{}, r.MaxWorkers-1),
			itemSlots:        make(chan struct{}, r.MaxItems),
		})
	}
	return stored.(*queue[Item])
}

func (q *queue[Item]) joinPending(item Item) (joined *group[Item], isFirst bool) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	if q.pending == nil {
		q.pending = &group[Item]{becameLarge: make(chan struct{}), done: make(chan struct{})}
	}
	q.pending.items = append(q.pending.items, item)
	if len(q.pending.items) == largeGroupSize {
		close(q.pending.becameLarge)
	}
	return q.pending, len(q.pending.items) == 1
}

// acquireWorker returns the channel in which it took a slot.
func (q *queue[Item]) acquireWorker(waiting *group[Item]) chan struct{} {
	select {
	case q.firstWorkerSlot <- struct{}{}:
		return q.firstWorkerSlot
	case <-waiting.becameLarge:
	}
	select {
	case q.firstWorkerSlot <- struct{}{}:
		return q.firstWorkerSlot
	case q.extraWorkerSlots <- struct{}{}:
		return q.extraWorkerSlots
	}
}

// closePending makes the next item start a new group.
func (q *queue[Item]) closePending() {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	q.pending = nil
}
