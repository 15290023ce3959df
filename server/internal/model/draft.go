package model

import (
	"time"

	"github.com/google/uuid"

	"karwan/api"
)

// Draft is an AI reply that waits for a person's decision.
type Draft struct {
	ID             uuid.UUID
	OrganizationID uuid.UUID
	ConversationID uuid.UUID
	InReplyToID    uuid.UUID
	// Question is the customer's text when it may become a learned example.
	Question   string
	Text       string
	Confidence float64
	State      api.DraftState
	EntryID    *uuid.UUID
	EntryTitle *string
	HoldReason api.HoldReason
	DecidedBy  *uuid.UUID
	// IsQuestionDismissed hides Question from the unanswered questions.
	IsQuestionDismissed bool
	CreatedAt           time.Time
}

// ToAPI converts the row to its API form.
func (d Draft) ToAPI() api.Draft {
	return api.Draft{
		ID:             d.ID,
		ConversationID: d.ConversationID,
		InReplyToID:    d.InReplyToID,
		Text:           d.Text,
		Confidence:     d.Confidence,
		State:          d.State,
		EntryID:        api.ToNullable(d.EntryID),
		EntryTitle:     api.ToNullable(d.EntryTitle),
		HoldReason:     d.HoldReason,
		DecidedBy:      api.ToNullable(d.DecidedBy),
		CreatedAt:      d.CreatedAt,
	}
}

// AIEvent is an entry of a conversation's AI activity.
type AIEvent struct {
	ID             uuid.UUID
	OrganizationID uuid.UUID
	ConversationID uuid.UUID
	Kind           api.AIEventKind
	Confidence     *float64
	Text           string
	UserID         *uuid.UUID
	// MessageID is the reply, or the timeline event of a crm_update.
	MessageID *uuid.UUID
	At        time.Time
}

// TableName names the table for GORM.
func (AIEvent) TableName() string { return "ai_events" }
