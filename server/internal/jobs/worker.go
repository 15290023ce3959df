package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"golang.org/x/sync/errgroup"
)

const (
	// At shutdown a handler's context is cancelled after cancelDelay. Only a call to a platform, which
	// ignores that, can then run until shutdownTimeout.
	cancelDelay     = 5 * time.Second
	shutdownTimeout = 70 * time.Second
)

// Deliveries mostly wait for platforms, so their pool is large. Its short polling interval is the
// latency of a send, and costs a few percent of a core.
var workerConfigs = map[Priority]asynq.Config{
	PriorityDelivery: {Concurrency: 512, TaskCheckInterval: 6 * time.Millisecond, DelayedTaskCheckInterval: 250 * time.Millisecond},
	PriorityLive:     {Concurrency: 128, TaskCheckInterval: 20 * time.Millisecond, DelayedTaskCheckInterval: 25 * time.Millisecond},
	PriorityBulk:     {Concurrency: 4, TaskCheckInterval: 200 * time.Millisecond, DelayedTaskCheckInterval: 500 * time.Millisecond},
}

// Run processes jobs until ctx is cancelled, then waits for the running ones.
func (q *Queue) Run(ctx context.Context) error {
	group, ctx := errgroup.WithContext(ctx)
	for priority := range workerConfigs {
		group.Go(func() error { return q.runWorkers(ctx, priority) })
	}
	group.Go(func() error { return q.runScheduler(ctx) })
	return group.Wait()
}

// RunPeriodic runs every periodic job once, in the calling goroutine.
func (q *Queue) RunPeriodic(ctx context.Context) error {
	var errs []error
	for _, job := range q.periodic {
		if err := q.handlers[job.name](ctx, uuid.Nil); err != nil {
			errs = append(errs, fmt.Errorf("%s: %w", job.name, err))
		}
	}
	return errors.Join(errs...)
}

func (q *Queue) runWorkers(ctx context.Context, priority Priority) error {
	config := workerConfigs[priority]
	config.Queues = map[string]int{q.getQueueName(priority): 1}
	config.ShutdownTimeout = shutdownTimeout
	config.Logger = asynqLogger{q.logger}
	config.LogLevel = asynq.WarnLevel
	server := asynq.NewServerFromRedisClient(q.redis, config)
	handlerCtx, cancelHandlers := context.WithCancel(context.WithoutCancel(ctx))
	defer cancelHandlers()
	handler := func(_ context.Context, task *asynq.Task) error { return q.processTask(handlerCtx, task) }
	if err := server.Start(asynq.HandlerFunc(handler)); err != nil {
		return fmt.Errorf("start %s workers: %w", priority, err)
	}
	<-ctx.Done()
	defer time.AfterFunc(cancelDelay, cancelHandlers).Stop()
	server.Shutdown()
	return nil
}

func (q *Queue) runScheduler(ctx context.Context) error {
	// At a lower level, the scheduler logs an error on shutdown for not closing the shared Redis client.
	scheduler := asynq.NewSchedulerFromRedisClient(q.redis, &asynq.SchedulerOpts{LogLevel: asynq.FatalLevel})
	for _, job := range q.periodic {
		task := q.newTask(Type{Name: job.name, Priority: PriorityLive}, uuid.Nil.String())
		if _, err := scheduler.Register("@every "+job.interval.String(), task); err != nil {
			return fmt.Errorf("schedule %s: %w", job.name, err)
		}
	}
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start the scheduler: %w", err)
	}
	// Work that an earlier process left pending must not wait for the first interval.
	if err := q.RunPeriodic(ctx); err != nil && ctx.Err() == nil {
		q.logger.Error("periodic job failed", "error", err)
	}
	<-ctx.Done()
	scheduler.Shutdown()
	return nil
}

func (q *Queue) processTask(ctx context.Context, task *asynq.Task) error {
	if err := q.runHandler(ctx, task); err != nil {
		q.logger.Error("job failed", "job", task.Type(), "payload", string(task.Payload()), "error", err)
	}
	return nil
}

func (q *Queue) runHandler(ctx context.Context, task *asynq.Task) error {
	handler, ok := q.handlers[task.Type()]
	if !ok {
		return errors.New("no handler is registered")
	}
	payload, isMarked := strings.CutPrefix(string(task.Payload()), markedPayloadPrefix)
	id, err := uuid.Parse(payload)
	if err != nil {
		return err
	}
	if isMarked {
		if err := q.redis.Del(ctx, q.getMarkerKey(task.Type(), id)).Err(); err != nil {
			return err
		}
	}
	return handler(ctx, id)
}

type asynqLogger struct{ logger *slog.Logger }

func (l asynqLogger) Debug(arguments ...any) { l.logger.Debug(fmt.Sprint(arguments...)) }
func (l asynqLogger) Info(arguments ...any)  { l.logger.Info(fmt.Sprint(arguments...)) }
func (l asynqLogger) Warn(arguments ...any)  { l.logger.Warn(fmt.Sprint(arguments...)) }
func (l asynqLogger) Error(arguments ...any) { l.logger.Error(fmt.Sprint(arguments...)) }
func (l asynqLogger) Fatal(arguments ...any) { l.logger.Error(fmt.Sprint(arguments...)) }
