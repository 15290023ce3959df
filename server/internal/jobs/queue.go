// Package jobs runs background work on asynq.
//
// A job carries only a row's ID, and the pending work itself is recorded in PostgreSQL. So a job is
// never retried by asynq: a handler is idempotent, and a periodic job enqueues again whatever
// failed or was lost.
package jobs

import (
	"context"
	"log/slog"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

// Priority selects a worker pool. The pools are separate, so neither bulk work nor a silent platform delays live work.
type Priority string

// The priorities.
const (
	PriorityLive     Priority = "live"
	PriorityDelivery Priority = "delivery"
	PriorityBulk     Priority = "bulk"
)

const (
	enqueueTimeout = 2 * time.Second
	// jobTimeout exceeds any backlog that a job drains. After it, a shutdown would no longer wait for the handler.
	jobTimeout = 30 * 24 * time.Hour
	// waitingMarkerTTL bounds how long a job that was lost after its marker was set blocks EnqueueOnce.
	waitingMarkerTTL = 5 * time.Second
)

// Type identifies a kind of job.
type Type struct {
	Name     string
	Priority Priority
}

// Handler does the work that is pending for the row with id.
type Handler func(ctx context.Context, id uuid.UUID) error

// Queue enqueues jobs and runs their handlers.
type Queue struct {
	redis     redis.UniversalClient
	client    *asynq.Client
	namespace string
	logger    *slog.Logger
	handlers  map[string]Handler
	periodic  []periodicJob
}

type periodicJob struct {
	name     string
	interval time.Duration
}

// NewQueue returns a queue whose Redis keys are separate from those of other namespaces.
func NewQueue(client redis.UniversalClient, namespace string, logger *slog.Logger) *Queue {
	return &Queue{
		redis:     client,
		client:    asynq.NewClientFromRedisClient(client),
		namespace: namespace,
		logger:    logger,
		handlers:  map[string]Handler{},
	}
}

// Handle registers the handler of jobType. Call it before Run.
func (q *Queue) Handle(jobType Type, handler Handler) {
	q.handlers[jobType.Name] = handler
}

// HandlePeriodic registers work that every instance runs once per interval, possibly concurrently.
// Call it before Run.
func (q *Queue) HandlePeriodic(name string, interval time.Duration, run func(context.Context) error) {
	q.handlers[name] = func(ctx context.Context, _ uuid.UUID) error { return run(ctx) }
	q.periodic = append(q.periodic, periodicJob{name: name, interval: interval})
}

// Enqueue runs a job as soon as possible. A failure is only logged, since the work is recorded in PostgreSQL.
func (q *Queue) Enqueue(ctx context.Context, jobType Type, id uuid.UUID) {
	q.enqueue(ctx, jobType, id.String())
}

// EnqueueIn runs a job after delay, and never earlier. Calls that are due in the same second share one job.
func (q *Queue) EnqueueIn(ctx context.Context, jobType Type, id uuid.UUID, delay time.Duration) {
	if delay <= 0 {
		q.Enqueue(ctx, jobType, id)
		return
	}
	// asynq truncates a schedule to whole seconds.
	processAt := time.Now().Add(delay).Truncate(time.Second).Add(time.Second)
	markerKey := q.getMarkerKey(jobType.Name, id) + ":" + strconv.FormatInt(processAt.Unix(), 10)
	if q.setMarker(ctx, markerKey) {
		q.enqueue(ctx, jobType, id.String(), asynq.ProcessAt(processAt))
	}
}

// EnqueueOnce is Enqueue, unless the same job is already waiting to start.
func (q *Queue) EnqueueOnce(ctx context.Context, jobType Type, id uuid.UUID) {
	if q.setMarker(ctx, q.getMarkerKey(jobType.Name, id)) {
		q.enqueue(ctx, jobType, markedPayloadPrefix+id.String())
	}
}

func (q *Queue) setMarker(ctx context.Context, key string) (isNew bool) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), enqueueTimeout)
	defer cancel()
	isNew, err := q.redis.SetNX(ctx, key, "", waitingMarkerTTL).Result()
	if err != nil {
		q.logger.Warn("enqueue failed", "marker", key, "error", err)
	}
	return isNew
}

// markedPayloadPrefix precedes the ID of a job whose waiting marker is deleted when it starts.
const markedPayloadPrefix = "once:"

func (q *Queue) enqueue(ctx context.Context, jobType Type, payload string, options ...asynq.Option) {
	// The work is committed, so a caller that went away must not cancel its job.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), enqueueTimeout)
	defer cancel()
	if _, err := q.client.EnqueueContext(ctx, q.newTask(jobType, payload), options...); err != nil {
		q.logger.Warn("enqueue failed", "job", jobType.Name, "error", err)
	}
}

func (q *Queue) newTask(jobType Type, payload string) *asynq.Task {
	return asynq.NewTask(jobType.Name, []byte(payload), asynq.Queue(q.getQueueName(jobType.Priority)), asynq.MaxRetry(0), asynq.Timeout(jobTimeout))
}

func (q *Queue) getQueueName(priority Priority) string {
	return q.namespace + ":" + string(priority)
}

func (q *Queue) getMarkerKey(name string, id uuid.UUID) string {
	return q.namespace + ":waiting:" + name + ":" + id.String()
}
