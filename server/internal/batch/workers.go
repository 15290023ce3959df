package batch

import (
	"sync"

	"github.com/google/uuid"
)

// Workers lets at most MaxWorkers callers work for a key at a time. A further caller leaves its ID
// to them and returns, so a backlog holds no goroutine.
type Workers struct {
	MaxWorkers int

	backlogsByKey sync.Map
}

type backlog struct {
	mutex       sync.Mutex
	workerCount int
	waitingIDs  []uuid.UUID
	isWaiting   map[uuid.UUID]bool
}

// Run adds id to the key's backlog, unless it is already waiting. A caller that becomes a worker then
// passes each waiting ID, oldest first, to work.
func (w *Workers) Run(key, id uuid.UUID, work func(id uuid.UUID)) {
	stored, _ := w.backlogsByKey.LoadOrStore(key, &backlog{isWaiting: map[uuid.UUID]bool{}})
	backlog := stored.(*backlog)
	backlog.mutex.Lock()
	defer backlog.mutex.Unlock()
	if !backlog.isWaiting[id] {
		backlog.waitingIDs, backlog.isWaiting[id] = append(backlog.waitingIDs, id), true
	}
	for len(backlog.waitingIDs) > 0 && backlog.workerCount < w.MaxWorkers {
		backlog.runOldest(work)
	}
}

// runOldest releases the mutex while work runs.
func (b *backlog) runOldest(work func(id uuid.UUID)) {
	id := b.waitingIDs[0]
	b.waitingIDs = b.waitingIDs[1:]
	delete(b.isWaiting, id)
	b.workerCount++
	b.mutex.Unlock()
	defer func() {
		b.mutex.Lock()
		b.workerCount--
	}()
	work(id)
}
