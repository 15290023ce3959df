package inbox

import (
	"context"
	"time"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/database"
	"karwan/internal/jobs"
)

const (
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
	return s.DB.WithContext(ctx).Exec("DELETE FROM message_tasks WHERE kind = ? AND message_id = ANY (?)", jobType.Name, listMessageIDs(tasks)).Error
}

func listMessageIDs(tasks []messageTask) database.UUIDArray {
	return api.ToArray(tasks, func(task messageTask) uuid.UUID { return task.MessageID })
}
