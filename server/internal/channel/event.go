package channel

import (
	"time"

	"karwan/api"
	"karwan/internal/model"
)

// Event is an InboundMessage, Receipt, Reaction, Edit or Deletion.
// Every external ID must be unique within its channel.
type Event interface {
	isEvent()
}

// Customer is the other party of a message.
type Customer struct {
	// ExternalIDs are all the identifiers that the event gives for this person.
	// Replies are addressed to the first.
	ExternalIDs []string
	ProfileName string
	// Handle is what people know the account by: @username, a phone number or an address.
	Handle string
	// Phone, in E.164 form, and Email, in lower case, are set only when the platform vouches for them.
	Phone string
	Email string
}

// AdReferral is the ad that a message came from.
type AdReferral struct {
	ExternalID string
	Headline   string
	URL        string
}

// InboundMessage is a message that the platform reports.
type InboundMessage struct {
	ExternalID  string
	Customer    Customer
	SentAt      time.Time
	ContentType api.ContentType
	Text        string
	// Attachments have a Reference for DownloadMedia, or a RemoteURL.
	Attachments       []model.Attachment
	Location          *api.Location
	SharedContacts    []api.SharedContact
	Ad                *AdReferral
	ReplyToExternalID string
	// IsEcho marks a message that the business sent, through Karwan or from the platform's own app.
	IsEcho bool
	// IsHistory marks an imported message, which is stored as read and triggers nothing.
	IsHistory bool
	// IsAutomated marks a message that a program sent. It starts no wait and gets no automatic reply.
	IsAutomated bool

	// The remaining fields are set on e-mail only.
	Subject string
	// FullText is the text with its quotes, when it differs from Text.
	FullText string
	// ThreadExternalIDs are the earlier messages that this one refers to.
	ThreadExternalIDs []string
}

// Receipt reports the status of the outbound message ExternalID or, when ExternalID is empty,
// of every message sent to CustomerExternalID up to Watermark.
type Receipt struct {
	ExternalID string
	// Key is the OutboundMessage.Key that the platform returned, if any.
	Key                string
	CustomerExternalID string
	Watermark          time.Time
	Status             api.MessageStatus
	// Failure is set when Status is failed.
	Failure *Error
}

// Reaction sets a reaction on a message. An empty Emoji removes it.
type Reaction struct {
	TargetExternalID string `json:"-"`
	Emoji            string
	// IsEcho marks a reaction made in the business's own app.
	IsEcho bool
}

// Edit replaces the text of a message.
type Edit struct {
	TargetExternalID string `json:"-"`
	Text             string
	EditedAt         time.Time
	// IsEcho marks an edit made in the business's own app. Each side can edit only its own messages.
	IsEcho bool
}

// Deletion erases the content of a message.
type Deletion struct {
	TargetExternalID string `json:"-"`
	// IsEcho marks a deletion made in the business's own app. Each side can delete only its own messages.
	IsEcho bool
}

func (InboundMessage) isEvent() {}
func (Receipt) isEvent()        {}
func (Reaction) isEvent()       {}
func (Edit) isEvent()           {}
func (Deletion) isEvent()       {}
