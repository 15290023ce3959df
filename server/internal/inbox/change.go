package inbox

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/database"
	"karwan/internal/model"
)

// ConversationColumns selects a model.Conversation with its ContactName.
var ConversationColumns = database.BuildSelectList[model.Conversation]() + `,
	COALESCE((SELECT display_name FROM contacts WHERE contacts.id = conversations.contact_id), '') AS contact_name`

// Change is a write to one conversation, under its row lock. Fields of Conversation that
// differ at the end are written and published. Run every query on the Pipeline: a second connection taken
// from the pool meanwhile can deadlock it.
type Change struct {
	*database.Pipeline
	Conversation *model.Conversation
	Now          time.Time

	service     *Service
	transaction *transaction
	original    model.Conversation
}

// ChangeConversation runs apply in a Change and returns the conversation as it was committed.
func (s *Service) ChangeConversation(ctx context.Context, organizationID, conversationID uuid.UUID, apply func(*Change) error) (api.Conversation, error) {
	return s.runChange(ctx, organizationID, func(t *transaction) (*model.Conversation, error) {
		return t.lockConversation(conversationID)
	}, apply)
}

// ChangeMessage runs apply in a Change of the message's conversation, with the message as it is
// under the lock. apply calls UpdateMessage for what it changes.
func (s *Service) ChangeMessage(ctx context.Context, organizationID, messageID uuid.UUID, apply func(*Change, *model.Message) error) (api.Message, error) {
	unlocked, err := getMessage(s.DB.WithContext(ctx), organizationID, messageID)
	if err != nil {
		return api.Message{}, err
	}
	var presented api.Message
	err = s.changeMessage(ctx, unlocked, func(change *Change, message *model.Message) error {
		if err := apply(change, message); err != nil {
			return err
		}
		presented, err = change.PresentMessage(message)
		return err
	})
	return presented, err
}

// Publish sends event to the organization after the commit.
func (c *Change) Publish(event api.RealtimeEvent) {
	c.transaction.events = append(c.transaction.events, event)
}

// AfterCommit runs action after the commit and the events.
func (c *Change) AfterCommit(action func(context.Context)) {
	c.transaction.afterCommit = append(c.transaction.afterCommit, action)
}

// LockContactReplies serializes the Changes that decide on an automatic message by all of the contact's conversations.
// The lock is queued, so it is held from the next statement on.
func (c *Change) LockContactReplies() {
	c.QueueStatement(database.BuildKeyLocks("automatic-replies:" + c.Conversation.ContactID.String()))
}

func (s *Service) changeMessage(ctx context.Context, unlocked *model.Message, apply func(*Change, *model.Message) error) error {
	_, err := s.ChangeConversation(ctx, unlocked.OrganizationID, unlocked.ConversationID, func(change *Change) error {
		message, err := getMessage(change.Tx, unlocked.OrganizationID, unlocked.ID)
		if err != nil {
			return err
		}
		return apply(change, message)
	})
	return err
}

func (s *Service) runChange(ctx context.Context, organizationID uuid.UUID, lock func(*transaction) (*model.Conversation, error), apply func(*Change) error) (api.Conversation, error) {
	var conversation *model.Conversation
	err := s.runTransaction(ctx, organizationID, func(t *transaction) (err error) {
		if conversation, err = lock(t); err != nil {
			return err
		}
		return apply(t.startChange(conversation))
	})
	if err != nil {
		return api.Conversation{}, err
	}
	return PresentConversation(*conversation), nil
}

func getLaterTime(first, second time.Time) time.Time {
	if first.After(second) {
		return first
	}
	return second
}

// SelectConversations starts a query for conversations with their ContactName.
func SelectConversations(db *gorm.DB) *gorm.DB {
	return db.Model(&model.Conversation{}).Select(ConversationColumns)
}

// loadConversations leaves out the conversations that do not exist. db must not be a transaction.
func loadConversations(db *gorm.DB, conversationIDs []uuid.UUID) ([]model.Conversation, error) {
	conversations := make([]model.Conversation, 0, len(conversationIDs))
	query := database.BuildQueryForEachID(SelectConversations(db).Where("id = ?", database.RequestedID), conversationIDs)
	err := database.LoadWithDriver(db.Raw("?", query), &conversations)
	return conversations, err
}

func getConversation(db *gorm.DB, organizationID, conversationID uuid.UUID) (*model.Conversation, error) {
	return database.GetByID[model.Conversation](SelectConversations(db), "conversation", organizationID, conversationID)
}

func getMessage(db *gorm.DB, organizationID, messageID uuid.UUID) (*model.Message, error) {
	return database.GetByID[model.Message](db.Where("NOT removed"), "message", organizationID, messageID)
}
