// Package standin defines the customer's side of a stand-in platform. Each subpackage speaks one
// platform's real protocol to the real connector. The connector contract test and the dev server's
// customer simulator drive them all through Platform.
package standin

import (
	"context"
	"errors"
	"time"

	"karwan/api"
)

// ErrUnsupported is returned for something that the real platform does not offer.
var ErrUnsupported = errors.New("the platform does not support this")

// Customer is a person on a platform. The stand-in derives its own identifiers from Number.
type Customer struct {
	// Number has the digits of an international phone number, such as 9647501234567.
	Number string `json:"number"`
	Name   string `json:"name"`
	// Email is used on e-mail only, and is derived from Number when empty.
	Email string `json:"email,omitempty"`
}

// File is an attachment.
type File struct {
	Kind    api.AttachmentKind `json:"kind"`
	Name    string             `json:"name"`
	MIME    string             `json:"mime"`
	Content []byte             `json:"content"`
}

// Ad is the advertisement that a customer writes from.
type Ad struct {
	ID       string `json:"id"`
	Headline string `json:"headline"`
	URL      string `json:"url"`
}

// Message is a message as the customer's app shows it.
type Message struct {
	// ID is set by the platform. IDs do not repeat after the process restarts.
	ID string `json:"id"`
	// IsFromBusiness on a message passed to SendMessage means that it was typed in the platform's own app.
	IsFromBusiness bool          `json:"isFromBusiness"`
	Subject        string        `json:"subject,omitempty"`
	Text           string        `json:"text"`
	Files          []File        `json:"files,omitempty"`
	Location       *api.Location `json:"location,omitempty"`
	Ad             *Ad           `json:"ad,omitempty"`
	ReplyToID      string        `json:"replyToId,omitempty"`
	// SentAt is now when zero.
	SentAt           time.Time `json:"sentAt"`
	IsEdited         bool      `json:"isEdited"`
	IsDeleted        bool      `json:"isDeleted"`
	CustomerReaction string    `json:"customerReaction,omitempty"`
	BusinessReaction string    `json:"businessReaction,omitempty"`
}

// Platform is one business account on a stand-in platform. It is safe for concurrent use.
type Platform interface {
	// GetCredentials returns what an admin enters to connect the account. They are derived from
	// the account's name, so a stored channel still works after the stand-in restarts.
	GetCredentials() api.ChannelCredentials
	// CompleteSetup does what the admin does on the platform once the channel exists: it enters the
	// webhook address, or scans the QR code. It may be called again after a restart.
	CompleteSetup(ctx context.Context, created api.Channel) error

	SendMessage(ctx context.Context, customer Customer, message Message) (messageID string, err error)
	EditMessage(ctx context.Context, customer Customer, messageID, text string) error
	DeleteMessage(ctx context.Context, customer Customer, messageID string) error
	SetReaction(ctx context.Context, customer Customer, messageID, emoji string) error
	// MarkRead reports that the customer has read everything that the business sent.
	MarkRead(ctx context.Context, customer Customer) error
	// ListMessages returns the customer's chat, oldest first.
	ListMessages(customer Customer) []Message

	// ExportChats and ImportChats carry the chats across a restart, as JSON.
	ExportChats() ([]byte, error)
	ImportChats(exported []byte) error
}
