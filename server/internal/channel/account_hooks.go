package channel

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/model"
)

// ErrDisconnected is the cause with which a Listener's context is cancelled when its channel is disconnected.
var ErrDisconnected = errors.New("the channel is disconnected")

// Linker is a Listener whose account is linked by pairing. Until then, its ValidateAccount returns
// an empty Profile and the channel stays disconnected.
type Linker interface {
	// ListPairingChannelIDs returns the channels that need Listen to run whatever their status.
	ListPairingChannelIDs(ctx context.Context) ([]uuid.UUID, error)
	// UnlinkAccount deletes the session of a channel that was just disconnected.
	UnlinkAccount(ctx context.Context, disconnected model.Channel) error
}

// CustomerFetcher is a WebhookReceiver whose webhooks do not name the customer.
type CustomerFetcher interface {
	FetchCustomer(ctx context.Context, account Account, externalID string) (Customer, error)
}

// CredentialRenewer is a connector whose credentials expire unless they are exchanged for new ones.
type CredentialRenewer interface {
	RenewCredentials(ctx context.Context, account Account) (api.ChannelCredentials, error)
}
