package model

import (
	"time"

	"github.com/google/uuid"

	"karwan/api"
)

// Conversation is a thread with one customer on one channel. Write it through inbox.Change.
type Conversation struct {
	ID               uuid.UUID       `gorm:"<-:create"`
	OrganizationID   uuid.UUID       `gorm:"<-:create"`
	ChannelID        uuid.UUID       `gorm:"<-:create"`
	ChannelType      api.ChannelType `gorm:"<-:create"`
	ExternalThreadID string          `gorm:"<-:create"`
	ContactID        uuid.UUID
	// ContactName is the contact's display name, joined by inbox.SelectConversations.
	ContactName string `gorm:"->"`
	// RecipientID is the platform's identifier that replies are addressed to.
	RecipientID string
	Subject     string
	// Language is the customer's language; empty until it is detected.
	Language   api.Locale
	AssigneeID *uuid.UUID
	Mode       api.ConversationMode
	// TakenOver is true from an explicit Take over until Return to AI.
	TakenOver   bool
	UnreadCount int
	Deleted     bool

	LastMessageAt     time.Time
	LastSnippet       string
	LastContentType   api.ContentType
	LastAuthor        api.MessageAuthor
	LastUserID        *uuid.UUID
	LastInboundID     *uuid.UUID
	LastInboundAt     *time.Time
	LastUserMessageAt *time.Time

	PendingDraftID *uuid.UUID
	// ReplyDueAt is set while the AI owes a reply or a draft.
	ReplyDueAt *time.Time
	// WaitingSince is the time of the oldest unanswered customer message.
	WaitingSince *time.Time
	// FollowUpSince keeps the conversation under Needs reply without starting a wait:
	// a reminder is due, or only the fallback reply was sent.
	FollowUpSince *time.Time
	RemindAt      *time.Time
	RemindUserID  *uuid.UUID

	SourceCampaignID *uuid.UUID
	// AdID is the ad that the customer most recently wrote from.
	AdID      *uuid.UUID
	CreatedAt time.Time `gorm:"<-:create"`
	UpdatedAt time.Time `gorm:"autoUpdateTime:false"`
}

// NeedsReplySince returns the value of the generated needs_reply_since column.
func (c Conversation) NeedsReplySince() *time.Time {
	if c.WaitingSince == nil || (c.FollowUpSince != nil && c.FollowUpSince.Before(*c.WaitingSince)) {
		return c.FollowUpSince
	}
	return c.WaitingSince
}

// IsAssignedTo reports whether userID is the assignee.
func (c Conversation) IsAssignedTo(userID uuid.UUID) bool {
	return c.AssigneeID != nil && *c.AssigneeID == userID
}

// ConversationTombstone lets a phone that was offline learn that a conversation was erased.
type ConversationTombstone struct {
	ID             uuid.UUID
	OrganizationID uuid.UUID
	ChannelType    api.ChannelType
	UpdatedAt      time.Time `gorm:"autoUpdateTime:false"`
}

// ToConversation returns a deleted conversation that holds nothing of the customer.
func (t ConversationTombstone) ToConversation() Conversation {
	return Conversation{
		ID: t.ID, OrganizationID: t.OrganizationID, ChannelType: t.ChannelType, Deleted: true,
		Mode: api.ConversationModeHuman, LastContentType: api.ContentTypeDeleted, LastMessageAt: t.UpdatedAt, UpdatedAt: t.UpdatedAt,
	}
}
