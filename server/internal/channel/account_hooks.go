package channel

import (
	"context"

	"karwan/api"
	"karwan/internal/model"
)

// Linker is a connector whose account is linked by pairing instead of credentials. Its channel is
// created disconnected, and reconnected once the pairing succeeds.
type Linker interface {
	// ReleaseAccount ends the session of a channel that is about to be disconnected.
	ReleaseAccount(ctx context.Context, stored model.Channel) error
}

// CustomerFetcher is a WebhookReceiver whose webhooks do not name the customer.
type CustomerFetcher interface {
	FetchCustomer(ctx context.Context, account Account, externalID string) (Customer, error)
}

// CredentialRenewer is a connector whose credentials expire unless they are exchanged for new ones.
type CredentialRenewer interface {
	RenewCredentials(ctx context.Context, account Account) (api.ChannelCredentials, error)
}
