package model

import (
	"time"

	"github.com/google/uuid"

	"karwan/api"
)

// Message is an item of a conversation's timeline. Direction, Author and Status are empty on
// notes and events.
type Message struct {
	ID             uuid.UUID `gorm:"<-:create"`
	Sequence       int64     `gorm:"autoIncrement;<-:create"`
	OrganizationID uuid.UUID `gorm:"<-:create"`
	ConversationID uuid.UUID `gorm:"<-:create"`
	ChannelID      uuid.UUID `gorm:"<-:create"`
	Kind           api.MessageKind
	Direction      api.MessageDirection
	Author         api.MessageAuthor
	Origin         api.MessageOrigin
	UserID         *uuid.UUID
	ClientID       *uuid.UUID
	ExternalID     *string

	ContentType api.ContentType
	Text        string
	SearchText  string
	Attachments []Attachment        `gorm:"serializer:json"`
	Details     MessageDetails      `gorm:"serializer:json"`
	Reactions   map[string][]string `gorm:"serializer:json"`
	ReplyToID   *uuid.UUID
	AdID        *uuid.UUID

	Status        api.MessageStatus
	FailureCode   *api.ErrorCode
	SentPartCount int
	AttemptCount  int
	NextAttemptAt *time.Time
	SendStartedAt *time.Time

	// AwaitsResponse marks a customer message that starts or continues a wait.
	AwaitsResponse bool
	// WaitingSince is, on a response, the start of the wait that it ended.
	WaitingSince *time.Time

	EditedAt  *time.Time
	DeletedAt *time.Time
	// Removed marks the tombstone of an item that left the timeline.
	Removed bool
	// CreatedAt is the platform's time, and UpdatedAt the server's.
	CreatedAt time.Time
	UpdatedAt time.Time `gorm:"autoUpdateTime:false"`
}

// IsResponse reports whether the message ends a customer's wait.
func (m Message) IsResponse() bool {
	return m.Direction == api.MessageDirectionOut && m.Status != api.MessageStatusFailed && !m.Removed && !m.IsAnnouncement()
}

// IsAnnouncement reports whether the message is a campaign or away message, which answers nothing.
func (m Message) IsAnnouncement() bool {
	return m.Origin == api.MessageOriginCampaign || m.Origin == api.MessageOriginAway
}

// MessageDetails holds the values that only some timeline items have.
type MessageDetails struct {
	Location       *api.Location       `json:"location,omitempty"`
	SharedContacts []api.SharedContact `json:"sharedContacts,omitempty"`
	Ad             *api.AdReferral     `json:"ad,omitempty"`
	Template       *api.TemplateInput  `json:"template,omitempty"`
	CRMChange      *api.CRMChange      `json:"crmChange,omitempty"`
	Answer         *Answer             `json:"answer,omitempty"`
	// CorrectionLabel precedes the text of a correction on the platform.
	CorrectionLabel string `json:"correctionLabel,omitempty"`
	Subject         string `json:"subject,omitempty"`
	// FullText is an e-mail's text before its quotes were trimmed.
	FullText       string `json:"fullText,omitempty"`
	UnsubscribeURL string `json:"unsubscribeUrl,omitempty"`
	// EndedFollowUpSince is the conversation's FollowUpSince that this response cleared, and restores if it fails.
	EndedFollowUpSince *time.Time `json:"endedFollowUpSince,omitempty"`
	// ResendCount counts the retries after the platform took the whole message and then reported a failure.
	ResendCount int `json:"resendCount,omitempty"`
	// IsAutomated marks mail that a program sent.
	IsAutomated bool `json:"isAutomated,omitempty"`
}

// Answer records what an AI reply was based on.
type Answer struct {
	// InReplyToID is the conversation's LastInboundID at the time of the reply.
	InReplyToID uuid.UUID `json:"inReplyToId"`
	// Question is the customer's text when it may become a learned example.
	Question string     `json:"question,omitempty"`
	EntryID  *uuid.UUID `json:"entryId,omitempty"`
	// IsFallback marks "we'll check and get back to you", which keeps the conversation under Needs reply.
	IsFallback  bool `json:"isFallback,omitempty"`
	MarkedWrong bool `json:"markedWrong,omitempty"`
}
