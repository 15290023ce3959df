package inbox

import (
	"context"
	"reflect"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"karwan/api"
	"karwan/internal/database"
	"karwan/internal/jobs"
	"karwan/internal/model"
)

// transaction holds the Changes of one organization that are committed together.
type transaction struct {
	service *Service
	tx      *gorm.DB
	changes []*Change

	tasks       []*messageTask
	taskJobs    []jobs.Type
	drafts      []*model.Draft
	aiEvents    []*model.AIEvent
	events      []api.RealtimeEvent
	afterCommit []func(context.Context)
	// replyDueAt is the time of the last reply that was scheduled. One job serves the earlier ones too.
	replyDueAt time.Time
}

func (s *Service) runTransaction(ctx context.Context, organizationID uuid.UUID, apply func(*transaction) error) error {
	t := &transaction{service: s}
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		t.tx = tx
		if err := apply(t); err != nil {
			return err
		}
		return t.writeChanges()
	})
	if err != nil {
		return err
	}
	s.Events.Publish(ctx, organizationID, t.events...)
	for _, jobType := range t.taskJobs {
		s.Jobs.EnqueueOnce(ctx, jobType, organizationID)
	}
	if !t.replyDueAt.IsZero() {
		s.Jobs.EnqueueIn(ctx, replyJob, organizationID, t.replyDueAt.Sub(s.Clock.Now()))
	}
	for _, action := range t.afterCommit {
		action(ctx)
	}
	return nil
}

// startChange starts the Change of a conversation whose row lock the transaction holds.
func (t *transaction) startChange(locked *model.Conversation) *Change {
	change := &Change{Tx: t.tx, Conversation: locked, Now: t.service.Clock.Now(), service: t.service, transaction: t, original: *locked}
	t.changes = append(t.changes, change)
	return change
}

// findChange returns nil when the transaction has no Change of the conversation.
func (t *transaction) findChange(conversationID uuid.UUID) *Change {
	for _, change := range t.changes {
		if change.Conversation.ID == conversationID {
			return change
		}
	}
	return nil
}

// writeChanges writes the changed conversations, and the new tasks, drafts and AI events, in one statement.
func (t *transaction) writeChanges() error {
	var writes []clause.Expr
	if changed := t.prepareConversationUpdates(); len(changed) > 0 {
		writes = append(writes, database.BuildUpdate(changed))
	}
	if len(t.tasks) > 0 {
		writes = append(writes, buildTaskInsert(t.tasks))
	}
	if len(t.drafts) > 0 {
		writes = append(writes, database.BuildInsert(t.drafts))
	}
	if len(t.aiEvents) > 0 {
		writes = append(writes, database.BuildInsert(t.aiEvents))
	}
	return database.ExecWrites(t.tx, writes)
}

// prepareConversationUpdates publishes a new version of each conversation that differs from its original, and returns them.
func (t *transaction) prepareConversationUpdates() []*model.Conversation {
	var changed []*model.Conversation
	for _, change := range t.changes {
		conversation := change.Conversation
		if reflect.DeepEqual(&change.original, conversation) {
			continue
		}
		conversation.UpdatedAt = database.GetNextUpdateTime(change.Now, conversation.UpdatedAt)
		change.Publish(api.RealtimeEvent{Type: api.RealtimeEventTypeConversationUpdated, Conversation: new(PresentConversation(*conversation))})
		changed = append(changed, conversation)
	}
	return changed
}
