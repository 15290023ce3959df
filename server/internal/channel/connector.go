// Package channel defines what a platform connector does and what each platform allows.
// A connector only parses and sends; package inbox stores.
package channel

import (
	"context"
	"io"
	"net/http"

	"karwan/api"
	"karwan/internal/model"
)

// Account is a channel with its decrypted credentials.
type Account struct {
	model.Channel
	Credentials api.ChannelCredentials
	// WebhookURL and VerifyToken are what a WebhookReceiver's platform must be configured with.
	WebhookURL  string
	VerifyToken string
}

// Profile identifies the business's account on a platform.
type Profile struct {
	ExternalAccountID string
	AccountName       string
}

// Connector is implemented by every platform. Its methods return a *channel.Error for a failure
// of the platform. The other interfaces of this file are optional.
type Connector interface {
	// ValidateAccount checks account.Credentials with the platform before they are stored.
	ValidateAccount(ctx context.Context, account Account) (Profile, error)
	// SendMessage sends one part of a message and returns its external ID.
	SendMessage(ctx context.Context, account Account, message OutboundMessage) (externalID string, err error)
	// DownloadMedia opens the file that an inbound attachment's Reference names.
	DownloadMedia(ctx context.Context, account Account, reference string) (io.ReadCloser, error)
}

// WebhookReceiver is a connector whose platform posts events.
type WebhookReceiver interface {
	// ParseWebhook verifies the signature of body and returns the events addressed to account.
	ParseWebhook(account Account, header http.Header, body []byte) ([]Event, error)
}

// Listener is a connector that holds a connection open. One instance at a time listens to an account.
type Listener interface {
	// Listen passes events to sink until ctx is cancelled or the connection fails.
	Listen(ctx context.Context, account Account, sink Sink) error
}

// Sink receives a Listener's events.
type Sink interface {
	// Ingest returns nil once events are committed. Only then may the platform be acknowledged.
	Ingest(ctx context.Context, events ...Event) error
	// IngestAnswered is Ingest for events that end with the business's answer. It schedules no AI reply.
	IngestAnswered(ctx context.Context, events ...Event) error
	// ReportConnected ends an outage. Listen calls it, from its own goroutine, whenever it is up to date with the platform.
	ReportConnected(ctx context.Context) error
	// SaveCursor stores the position that the next Listen call finds in account.SyncCursor.
	SaveCursor(ctx context.Context, cursor string) error
}

// Editor is a connector that can change and delete sent messages.
type Editor interface {
	EditMessage(ctx context.Context, account Account, target Target, text string) error
	DeleteMessage(ctx context.Context, account Account, target Target) error
}

// Reactor is a connector that can react to messages.
type Reactor interface {
	// SetReaction replaces the business's reaction. An empty emoji removes it.
	SetReaction(ctx context.Context, account Account, target Target, emoji string) error
}

// TemplateLister is a connector whose platform has approved message templates.
type TemplateLister interface {
	ListTemplates(ctx context.Context, account Account) ([]api.Template, error)
}

// Target is a message on the platform that an action or a reply refers to.
type Target struct {
	RecipientID   string
	ExternalID    string
	IsOutbound    bool
	HasAttachment bool
	Text          string
}

// OutboundMessage is one part of a message, already within the platform's text limit.
type OutboundMessage struct {
	// Key identifies the part and stays the same across attempts. Use it to derive an idempotency
	// key, or have the platform return it in Receipt.Key.
	Key         string
	RecipientID string
	// Text is the caption when Files is not empty.
	Text string
	// Files has at most one item, except on a platform whose Capabilities.SendsWholeMessage is set.
	Files    []OutboundFile
	Template *api.TemplateInput
	ReplyTo  *Target
	Origin   api.MessageOrigin
	// NeedsHumanAgentTag is true for a person's message after the standard reply window.
	NeedsHumanAgentTag bool

	// The remaining fields are set on e-mail only.
	Subject string
	// ThreadExternalIDs are the latest earlier messages of the conversation, oldest first.
	ThreadExternalIDs []string
	UnsubscribeURL    string
}

// OutboundFile is an attachment to send.
type OutboundFile struct {
	Kind       api.AttachmentKind
	MIME       string
	Name       string
	DurationMs int
	Content    []byte
	// URL serves the stored file to a platform that fetches it.
	URL string
}
