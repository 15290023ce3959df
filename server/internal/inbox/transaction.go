package inbox

import (
	"cmp"
	"context"
	"reflect"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/database"
	"karwan/internal/jobs"
	"karwan/internal/model"
)

// transaction holds the Changes of one organization that are committed together.
type transaction struct {
	*database.Pipeline
	service        *Service
	organizationID uuid.UUID
	changes        []*Change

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
	t := &transaction{service: s, organizationID: organizationID}
	err := database.RunPipeline(ctx, s.DB, func(pipeline *database.Pipeline) error {
		t.Pipeline = pipeline
		if err := apply(t); err != nil {
			return err
		}
		t.queueChanges()
		return nil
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

func (t *transaction) lockConversation(conversationID uuid.UUID) (*model.Conversation, error) {
	locked, err := t.lockConversations(database.UpdateLock, conversationID)
	if len(locked) == 0 || err != nil {
		return nil, cmp.Or[error](err, apperror.NewNotFound("conversation", conversationID))
	}
	return locked[0], nil
}

func (t *transaction) lockConversations(lock clause.Locking, conversationIDs ...uuid.UUID) ([]*model.Conversation, error) {
	query := database.FilterByID(SelectConversations(t.Tx).Clauses(lock), t.organizationID, database.RequestedID)
	return database.LoadRows[model.Conversation](t.Pipeline, database.BuildQueryForEachID(query, conversationIDs))
}

// startChange starts the Change of a conversation whose row lock the transaction holds.
func (t *transaction) startChange(locked *model.Conversation) *Change {
	change := &Change{Pipeline: t.Pipeline, Conversation: locked, Now: t.service.Clock.Now(), service: t.service, transaction: t, original: *locked}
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

// queueChanges writes the changed conversations, and the new tasks, drafts and AI events, with one statement for each table.
func (t *transaction) queueChanges() {
	database.QueueWrite(t.Pipeline, database.BuildUpdate, t.prepareConversationUpdates())
	database.QueueWrite(t.Pipeline, buildTaskInsert, t.tasks)
	database.QueueWrite(t.Pipeline, database.BuildInsert, t.drafts)
	database.QueueWrite(t.Pipeline, database.BuildInsert, t.aiEvents)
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
