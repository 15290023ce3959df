package inbox

import (
	"cmp"
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/clock"
	"karwan/internal/database"
	"karwan/internal/jobs"
	"karwan/internal/model"
)

const (
	observeBatchSize = 100
	// observeBatchInterval lets a stream of messages form large batches, since each batch costs about ten queries.
	observeBatchInterval = 200 * time.Millisecond
)

// observation is a list of observers with the job that runs them.
type observation struct {
	*Service
	jobType   jobs.Type
	observers *[]Observer
}

func (c *Change) scheduleObservers(messageID uuid.UUID) {
	c.addTask(observeJob, messageID)
	if len(c.service.SlowObservers) > 0 {
		c.addTask(slowObserveJob, messageID)
	}
}

// ScheduleDraftObservers passes the message that the pending draft answers to the DraftObservers.
func (c *Change) ScheduleDraftObservers(draft model.Draft) {
	c.addTask(draftObserveJob, draft.InReplyToID)
}

// observeMessages passes the organization's new customer messages to the observers.
func (o observation) observeMessages(ctx context.Context, organizationID uuid.UUID) error {
	for {
		tasks, err := o.claimTasks(ctx, o.jobType, organizationID, observeBatchSize, taskLease)
		if len(tasks) == 0 || err != nil {
			return err
		}
		if err := o.observeThrottledBatch(ctx, organizationID, tasks); err != nil {
			return errors.Join(err, o.observeSeparately(ctx, tasks))
		}
		if len(tasks) < observeBatchSize {
			clock.Sleep(ctx, observeBatchInterval)
		}
	}
}

func (o observation) observeThrottledBatch(ctx context.Context, organizationID uuid.UUID, tasks []messageTask) error {
	if o.jobType == slowObserveJob {
		return o.observeBatch(ctx, tasks) // These observers mostly wait for another server.
	}
	return o.Throttle.Run(ctx, organizationID, func() error { return o.observeBatch(ctx, tasks) })
}

// observeSeparately keeps one message that makes an observer fail from holding back its batch.
func (o observation) observeSeparately(ctx context.Context, tasks []messageTask) error {
	var errs []error
	for _, task := range tasks {
		err := o.observeBatch(ctx, []messageTask{task})
		if err != nil && task.AttemptCount >= maxTaskAttempts {
			o.Logger.Error("abandoned a message task", "messageId", task.MessageID, "error", err)
			errs = append(errs, o.deleteTasks(ctx, o.jobType, task))
		}
	}
	return errors.Join(errs...)
}

func (o observation) observeBatch(ctx context.Context, tasks []messageTask) error {
	batch, err := o.loadCustomerMessages(ctx, listMessageIDs(tasks))
	if err != nil {
		return err
	}
	if len(batch) > 0 {
		for _, observe := range *o.observers {
			err = errors.Join(err, observe(ctx, batch))
		}
	}
	if err != nil {
		return err
	}
	return o.deleteTasks(ctx, o.jobType, tasks...)
}

func (s *Service) loadCustomerMessages(ctx context.Context, messageIDs []uuid.UUID) ([]CustomerMessage, error) {
	db := s.DB.WithContext(ctx)
	messages, err := database.FindByIDs[model.Message](db.Table("messages"), messageIDs)
	if err != nil {
		return nil, err
	}
	slices.SortFunc(messages, func(first, second model.Message) int { return cmp.Compare(first.Sequence, second.Sequence) })
	conversations, err := loadConversations(db, api.ToArray(messages, func(message model.Message) uuid.UUID { return message.ConversationID }))
	if err != nil {
		return nil, err
	}
	conversationsByID := api.ToMap(conversations, func(conversation model.Conversation) uuid.UUID { return conversation.ID })
	batch := make([]CustomerMessage, 0, len(messages))
	for _, message := range messages {
		if conversation, ok := conversationsByID[message.ConversationID]; ok {
			batch = append(batch, CustomerMessage{Message: message, Conversation: conversation})
		}
	}
	return batch, nil
}
