package inbox

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"karwan/api"
	"karwan/internal/database"
	"karwan/internal/jobs"
)

const (
	// taskLease is how long a claimed task waits before it is given to another worker.
	taskLease       = time.Minute
	maxTaskAttempts = 10
)

// messageTask is a row of message_tasks.
type messageTask struct {
	MessageID      uuid.UUID
	Kind           string
	OrganizationID uuid.UUID
	AttemptCount   int
	DueAt          time.Time
}

// addTask records work for a message. The job drains all of the organization's tasks of its kind,
// so a flood of messages needs few jobs.
func (c *Change) addTask(jobType jobs.Type, messageID uuid.UUID) {
	t := c.transaction
	t.tasks = append(t.tasks, &messageTask{MessageID: messageID, Kind: jobType.Name, OrganizationID: c.Conversation.OrganizationID, DueAt: c.Now})
	if !slices.Contains(t.taskJobs, jobType) {
		t.taskJobs = append(t.taskJobs, jobType)
	}
}

// buildTaskInsert starts a task that already exists over, so that a worker that has read the older state does not delete it.
func buildTaskInsert(tasks []*messageTask) clause.Expr {
	return gorm.Expr("? ON CONFLICT (message_id, kind) DO UPDATE SET attempt_count = 0, due_at = excluded.due_at", database.BuildInsert(tasks))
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
	return s.DB.WithContext(ctx).Exec("DELETE FROM message_tasks WHERE kind = ? AND message_id = ANY (?) AND attempt_count > 0",
		jobType.Name, database.BuildUUIDArray(listMessageIDs(tasks))).Error
}

func listMessageIDs(tasks []messageTask) []uuid.UUID {
	return api.ToArray(tasks, func(task messageTask) uuid.UUID { return task.MessageID })
}
