package inbox

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"karwan/internal/jobs"
)

const recoveryBatchSize = 2000

// enqueuePendingWork enqueues the work that rows record as due, in case Redis lost its job or a handler failed.
func (s *Service) enqueuePendingWork(ctx context.Context) error {
	now := s.Clock.Now()
	enqueueEach := func(jobType jobs.Type, query string, arguments ...any) error {
		var ids []uuid.UUID
		err := s.DB.WithContext(ctx).Raw(query+" LIMIT ?", append(arguments, recoveryBatchSize)...).Scan(&ids).Error
		for _, id := range ids {
			s.Jobs.EnqueueOnce(ctx, jobType, id)
		}
		return err
	}
	const selectTaskOrganizations = "SELECT DISTINCT organization_id FROM message_tasks WHERE kind = ? AND due_at <= ?"
	return errors.Join(
		enqueueEach(deliveryJob, `
			SELECT conversation_id FROM (
				SELECT DISTINCT ON (conversation_id) conversation_id, next_attempt_at, send_started_at
				FROM messages WHERE is_queued ORDER BY conversation_id, created_at, sequence
			) AS first_queued
			WHERE (next_attempt_at IS NULL OR next_attempt_at <= ?) AND (send_started_at IS NULL OR send_started_at <= ?)`,
			now, now.Add(-claimTimeout)),
		enqueueEach(replyJob, "SELECT DISTINCT organization_id FROM conversations WHERE reply_due_at <= ?", now),
		enqueueEach(observeJob, selectTaskOrganizations, observeJob.Name, now),
		enqueueEach(slowObserveJob, selectTaskOrganizations, slowObserveJob.Name, now),
		enqueueEach(draftObserveJob, selectTaskOrganizations, draftObserveJob.Name, now),
		enqueueEach(downloadJob, selectTaskOrganizations, downloadJob.Name, now),
	)
}
