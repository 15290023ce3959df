package telegram

import (
	"context"
	"errors"
	"slices"
	"sync"
	"time"

	"karwan/test/standin"
)

const (
	maxUpdatesPerPoll = 100
	// maxOffsetLead is how far an offset may exceed the next update ID before Telegram ignores it.
	maxOffsetLead = 10
)

var errOtherPoll = errors.New("terminated by other getUpdates request")

// updateQueue holds a bot's updates until a poll with a higher offset confirms them.
type updateQueue struct {
	mutex   sync.Mutex
	nextID  int64
	updates []standin.Object
	// endPoll ends the poll that is waiting, if any.
	endPoll       context.CancelCauseFunc
	conflictCount int
}

func (q *updateQueue) push(kind string, content standin.Object) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	q.updates = append(q.updates, standin.Object{"update_id": q.nextID, kind: content})
	q.nextID++
	q.endPoll(nil)
}

// poll waits up to timeout for updates. A newer poll ends it with errOtherPoll.
func (q *updateQueue) poll(ctx context.Context, offset int64, timeout time.Duration) ([]standin.Object, error) {
	ctx, endPoll := context.WithCancelCause(ctx)
	defer endPoll(nil)
	if isEmpty := q.startPoll(offset, endPoll); isEmpty {
		select {
		case <-ctx.Done():
		case <-time.After(timeout):
		}
	}
	q.mutex.Lock()
	defer q.mutex.Unlock()
	if errors.Is(context.Cause(ctx), errOtherPoll) {
		q.conflictCount++
		return nil, errOtherPoll
	}
	return append([]standin.Object{}, q.updates[:min(len(q.updates), maxUpdatesPerPoll)]...), nil
}

func (q *updateQueue) startPoll(offset int64, endPoll context.CancelCauseFunc) (isEmpty bool) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	q.endPoll(errOtherPoll)
	q.endPoll = endPoll
	if offset <= q.nextID+maxOffsetLead {
		q.updates = slices.DeleteFunc(q.updates, func(update standin.Object) bool { return update["update_id"].(int64) < offset })
	}
	return len(q.updates) == 0
}

// interruptPoll makes the waiting poll return now.
func (q *updateQueue) interruptPoll() {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	q.endPoll(nil)
}

func (q *updateQueue) countConflicts() int {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	return q.conflictCount
}

func (q *updateQueue) countUpdates() int {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	return len(q.updates)
}
