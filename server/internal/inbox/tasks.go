package inbox

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/jobs"
	"karwan/internal/model"
)

const (
	observeBatchSize = 100
	// taskLease is how long a claimed task waits before it is given to another worker.
	taskLease       = time.Minute
	maxTaskAttempts = 10
)

// messageTask is a claimed row of message_tasks.
type messageTask struct {
	MessageID    uuid.UUID
	AttemptCount int
}

// addTask records work for a message. The job drains all of the organization's tasks of its kind,
// so a flood of messages needs few jobs.
func (c *Change) addTask(jobType jobs.Type, messageID uuid.UUID) error {
	organizationID := c.Conversation.OrganizationID
	c.AfterCommit(func(ctx context.Context) { c.service.Jobs.EnqueueOnce(ctx, jobType, organizationID) })
	return c.Tx.Exec(`
		INSERT INTO message_tasks (message_id, kind, organization_id, attempt_count, due_at) VALUES (?, ?, ?, 0, ?)
		ON CONFLICT DO NOTHING`, messageID, jobType.Name, organizationID, c.Now).Error
}

func (s *Service) claimTasks(ctx context.Context, jobType jobs.Type, organizationID uuid.UUID, limit int, lease time.Duration) ([]messageTask, error) {
	now := s.Clock.Now()
	var tasks []messageTask
	err := s.DB.WithContext(ctx).Raw(`
		WITH due AS MATERIALIZED (
			SELECT message_id, kind FROM message_tasks WHERE organization_id = ? AND kind = ? AND due_at <= ?
			ORDER BY due_at LIMIT ? FOR UPDATE SKIP LOCKED
		)
		UPDATE message_tasks SET due_at = ?, attempt_count = attempt_count + 1
		FROM due WHERE message_tasks.message_id = due.message_id AND message_tasks.kind = due.kind
		RETURNING message_tasks.message_id, attempt_count`,
		organizationID, jobType.Name, now, limit, now.Add(lease)).Scan(&tasks).Error
	return tasks, err
}

func (s *Service) deleteTasks(ctx context.Context, jobType jobs.Type, tasks ...messageTask) error {
	return s.DB.WithContext(ctx).Exec("DELETE FROM message_tasks WHERE kind = ? AND message_id IN ?", jobType.Name, listMessageIDs(tasks)).Error
}

func listMessageIDs(tasks []messageTask) []uuid.UUID {
	return api.ToArray(tasks, func(task messageTask) uuid.UUID { return task.MessageID })
}

// observeMessages passes the organization's new customer messages to the observers.
func (s *Service) observeMessages(ctx context.Context, organizationID uuid.UUID) error {
	for {
		tasks, err := s.claimTasks(ctx, observeJob, organizationID, observeBatchSize, taskLease)
		if len(tasks) == 0 || err != nil {
			return err
		}
		if err := s.observeBatch(ctx, tasks); err != nil {
			return errors.Join(err, s.observeSeparately(ctx, tasks))
		}
	}
}

// observeSeparately keeps one message that makes an observer fail from holding back its batch.
func (s *Service) observeSeparately(ctx context.Context, tasks []messageTask) error {
	var errs []error
	for _, task := range tasks {
		err := s.observeBatch(ctx, []messageTask{task})
		if err != nil && task.AttemptCount >= maxTaskAttempts {
			s.Logger.Error("abandoned a message task", "messageId", task.MessageID, "error", err)
			errs = append(errs, s.deleteTasks(ctx, observeJob, task))
		}
	}
	return errors.Join(errs...)
}

func (s *Service) observeBatch(ctx context.Context, tasks []messageTask) error {
	batch, err := s.loadCustomerMessages(ctx, listMessageIDs(tasks))
	if err != nil {
		return err
	}
	if len(batch) > 0 {
		for _, observe := range s.Observers {
			err = errors.Join(err, observe(ctx, batch))
		}
	}
	if err != nil {
		return err
	}
	return s.deleteTasks(ctx, observeJob, tasks...)
}

func (s *Service) loadCustomerMessages(ctx context.Context, messageIDs []uuid.UUID) ([]CustomerMessage, error) {
	db := s.DB.WithContext(ctx)
	var messages []model.Message
	if err := db.Where("id IN ?", messageIDs).Order("sequence").Find(&messages).Error; err != nil {
		return nil, err
	}
	var conversations []model.Conversation
	conversationIDs := api.ToArray(messages, func(message model.Message) uuid.UUID { return message.ConversationID })
	if err := SelectConversations(db).Where("id IN ?", conversationIDs).Find(&conversations).Error; err != nil {
		return nil, err
	}
	conversationsByID := make(map[uuid.UUID]model.Conversation, len(conversations))
	for _, conversation := range conversations {
		conversationsByID[conversation.ID] = conversation
	}
	batch := make([]CustomerMessage, 0, len(messages))
	for _, message := range messages {
		if conversation, ok := conversationsByID[message.ConversationID]; ok {
			batch = append(batch, CustomerMessage{Message: message, Conversation: conversation})
		}
	}
	return batch, nil
}
