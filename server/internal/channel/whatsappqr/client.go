package whatsappqr

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"
	"go.mau.fi/whatsmeow"
	"go.mau.fi/whatsmeow/proto/waE2E"
	"go.mau.fi/whatsmeow/proto/waWeb"
	"go.mau.fi/whatsmeow/store"
	"go.mau.fi/whatsmeow/types"
	"go.mau.fi/whatsmeow/types/events"

	"karwan/internal/media"
)

// Codec is the part of *whatsmeow.Client that needs no connection.
type Codec interface {
	BuildEdit(chat types.JID, id types.MessageID, newContent *waE2E.Message) *waE2E.Message
	BuildRevoke(chat, sender types.JID, id types.MessageID) *waE2E.Message
	BuildReaction(chat, sender types.JID, id types.MessageID, reaction string) *waE2E.Message
	ParseWebMessage(chat types.JID, message *waWeb.WebMessageInfo) (*events.Message, error)
	DecryptSecretEncryptedMessage(ctx context.Context, event *events.Message) (*waE2E.Message, error)
}

// Client is the part of *whatsmeow.Client that the connector uses.
type Client interface {
	Codec
	AddEventHandlerWithSuccessStatus(handler whatsmeow.EventHandlerWithSuccessStatus) uint32
	GetQRChannel(ctx context.Context) (<-chan whatsmeow.QRChannelItem, error)
	PairPhone(ctx context.Context, phone string, showsNotification bool, clientType whatsmeow.PairClientType, displayName string) (string, error)
	ConnectContext(ctx context.Context) error
	WaitForConnection(timeout time.Duration) bool
	Disconnect()
	Logout(ctx context.Context) error
	SendMessage(ctx context.Context, to types.JID, message *waE2E.Message, extra ...whatsmeow.SendRequestExtra) (whatsmeow.SendResponse, error)
	IsOnWhatsApp(ctx context.Context, phones []string) ([]types.IsOnWhatsAppResponse, error)
	Upload(ctx context.Context, content []byte, mediaType whatsmeow.MediaType) (whatsmeow.UploadResponse, error)
	Download(ctx context.Context, message whatsmeow.DownloadableMessage) ([]byte, error)
}

// ClientFactory returns a channel's client, not yet connected.
type ClientFactory func(channelID uuid.UUID, device *store.Device) Client

func init() {
	// The phone shows this name under Linked devices.
	store.DeviceProps.Os = new("Karwan")
}

// NewClient is the ClientFactory that reaches WhatsApp. It has no logger, since the library logs message content.
func NewClient(_ uuid.UUID, device *store.Device) Client {
	client := whatsmeow.NewClient(device, nil)
	// A message is acknowledged only after its handler succeeds. A ciphertext decrypts only once,
	// so the buffer keeps the plaintext for a redelivery.
	client.SynchronousAck = true
	client.EnableDecryptedEventBuffer = true
	client.AutomaticMessageRerequestFromPhone = true
	client.SetMediaHTTPClient(&http.Client{Transport: limitedTransport{}})
	return client
}

// limitedTransport bounds a download, which the library holds in memory whatever length its sender declared.
type limitedTransport struct{}

func (limitedTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	response, err := http.DefaultTransport.RoundTrip(request)
	if err == nil {
		response.Body = http.MaxBytesReader(nil, response.Body, media.MaxDownloadBytes)
	}
	return response, err
}
