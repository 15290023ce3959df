package campaign

import (
	"time"

	"github.com/google/uuid"

	"karwan/api"
)

// Campaign is a row of campaigns.
type Campaign struct {
	ID             uuid.UUID
	OrganizationID uuid.UUID
	ClientID       *uuid.UUID
	UserID         uuid.UUID
	Name           string
	ChannelID      uuid.UUID
	ChannelType    api.ChannelType
	State          api.CampaignState
	Audience       api.Audience `gorm:"serializer:json"`
	Content        Content      `gorm:"serializer:json"`
	ScheduledAt    time.Time
	CreatedAt      time.Time
}

// RecipientStatus is the progress of a campaign's message to one contact.
type RecipientStatus string

// The recipient statuses. From queued on, a database trigger copies the status from the message.
const (
	RecipientPending RecipientStatus = "pending"
	RecipientQueued  RecipientStatus = "queued"
	RecipientSent    RecipientStatus = "sent"
	RecipientFailed  RecipientStatus = "failed"
	RecipientSkipped RecipientStatus = "skipped"
)

// Recipient is a contact in a campaign. Its references become nil when the contact is erased.
type Recipient struct {
	ID             int64
	CampaignID     uuid.UUID
	ContactID      *uuid.UUID
	ConversationID *uuid.UUID
	MessageID      *uuid.UUID
	Status         RecipientStatus
	QueuedAt       *time.Time
	RepliedAt      *time.Time
}

// TableName implements GORM's Tabler.
func (Recipient) TableName() string { return "campaign_recipients" }
