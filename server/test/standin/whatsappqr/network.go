// Package whatsappqr stands in for WhatsApp's linked devices. Their protocol is end-to-end encrypted
// under WhatsApp's own certificate, so this replaces whatsmeow's client and emits its event types.
// The device store in PostgreSQL and the message builders are the library's own.
package whatsappqr

import (
	"context"
	"fmt"
	"sync"
	"time"

	"github.com/google/uuid"
	"go.mau.fi/whatsmeow"
	"go.mau.fi/whatsmeow/store"

	connector "karwan/internal/channel/whatsappqr"
)

const (
	pairingTimeout = 30 * time.Second
	pollInterval   = 20 * time.Millisecond
	// qrChannelCapacity is that of the library's channel.
	qrChannelCapacity = 8
)

// Network holds the accounts. The zero value is ready.
type Network struct {
	// accounts holds each *Account by its number.
	accounts sync.Map
	// pairingClients holds the *client that shows a QR code, by channel ID.
	pairingClients sync.Map
	// files holds uploaded content by its direct path.
	files sync.Map
}

// NewClient is a ClientFactory.
func (n *Network) NewClient(channelID uuid.UUID, device *store.Device) connector.Client {
	return &client{
		Codec: whatsmeow.NewClient(device, nil), network: n, channelID: channelID, device: device,
		qrItems: make(chan whatsmeow.QRChannelItem, qrChannelCapacity),
	}
}

// GetAccount returns the business's phone with number, creating it on first use.
func (n *Network) GetAccount(number string) *Account {
	account, _ := n.accounts.LoadOrStore(number, &Account{network: n, number: number})
	return account.(*Account)
}

// EmitPairingItem passes item to the channel's running pairing attempt: a new code, or its end.
func (n *Network) EmitPairingItem(ctx context.Context, channelID uuid.UUID, item whatsmeow.QRChannelItem) error {
	pairing, err := n.waitForPairingClient(ctx, channelID)
	if err == nil {
		pairing.qrItems <- item
	}
	return err
}

func (n *Network) waitForPairingClient(ctx context.Context, channelID uuid.UUID) (*client, error) {
	ctx, cancel := context.WithTimeout(ctx, pairingTimeout)
	defer cancel()
	for {
		if pairing, ok := n.pairingClients.Load(channelID); ok {
			return pairing.(*client), nil
		}
		select {
		case <-ctx.Done():
			return nil, fmt.Errorf("wait for channel %s to start pairing: %w", channelID, ctx.Err())
		case <-time.After(pollInterval):
		}
	}
}
