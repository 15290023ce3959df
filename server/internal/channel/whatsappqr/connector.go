// Package whatsappqr connects a WhatsApp number as a linked device, through whatsmeow. That library
// links libsignal, which is GPL-3.0, so no other package of the server imports it.
package whatsappqr

import (
	"bytes"
	"context"
	"io"
	"sync"
	"time"

	"github.com/google/uuid"
	"go.mau.fi/whatsmeow/store/sqlstore"
	"go.mau.fi/whatsmeow/types"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/infra"
	"karwan/internal/model"
)

// PairingCompleter connects a channel to the account that was just paired, or refuses that account.
type PairingCompleter func(ctx context.Context, paired model.Channel, profile channel.Profile) error

// Connector implements channel.Connector, Listener, Linker, Editor and Reactor.
type Connector struct {
	infra.Resources
	devices         *sqlstore.Container
	newClient       ClientFactory
	completePairing PairingCompleter
	// clients holds the Client of each channel that this instance listens to, by channel ID.
	clients sync.Map
}

// NewConnector returns the connector and registers its periodic job.
func NewConnector(resources infra.Resources, newClient ClientFactory, completePairing PairingCompleter) (*Connector, error) {
	pool, err := resources.DB.DB()
	if err != nil {
		return nil, err
	}
	connector := &Connector{Resources: resources, devices: newContainer(pool), newClient: newClient, completePairing: completePairing}
	resources.Jobs.HandlePeriodic("whatsappqr:delete_abandoned_commands", time.Minute, connector.deleteAbandonedCommands)
	resources.Jobs.HandlePeriodic("whatsappqr:delete_unpaired_channels", time.Minute, connector.deleteUnpairedChannels)
	return connector, nil
}

// ValidateAccount returns the linked number, or an empty profile when no device is linked.
func (c *Connector) ValidateAccount(ctx context.Context, account channel.Account) (channel.Profile, error) {
	device, err := c.findDevice(ctx, account.ID)
	if device == nil || err != nil {
		return channel.Profile{}, err
	}
	return newProfile(device.GetJID()), nil
}

// SendMessage derives the message's ID from its key, so that a repeated attempt is the same message to WhatsApp.
func (c *Connector) SendMessage(ctx context.Context, account channel.Account, message channel.OutboundMessage) (string, error) {
	_, err := c.runCommand(ctx, account.ID, command{Message: &message, OwnNumber: account.ExternalAccountID})
	return deriveMessageID(message.Key), err
}

// EditMessage implements channel.Editor.
func (c *Connector) EditMessage(ctx context.Context, account channel.Account, target channel.Target, text string) error {
	_, err := c.runCommand(ctx, account.ID, command{Action: &action{Type: api.MessageActionTypeEdit, Target: target, Text: text}})
	return err
}

// DeleteMessage implements channel.Editor.
func (c *Connector) DeleteMessage(ctx context.Context, account channel.Account, target channel.Target) error {
	_, err := c.runCommand(ctx, account.ID, command{Action: &action{Type: api.MessageActionTypeDelete, Target: target}})
	return err
}

// SetReaction implements channel.Reactor.
func (c *Connector) SetReaction(ctx context.Context, account channel.Account, target channel.Target, emoji string) error {
	_, err := c.runCommand(ctx, account.ID, command{Action: &action{Type: api.MessageActionTypeReact, Target: target, Text: emoji}})
	return err
}

// DownloadMedia implements channel.Connector.
func (c *Connector) DownloadMedia(ctx context.Context, account channel.Account, reference string) (io.ReadCloser, error) {
	content, err := c.runCommand(ctx, account.ID, command{MediaReference: reference})
	if err != nil {
		return nil, err
	}
	return io.NopCloser(bytes.NewReader(content)), nil
}

func (c *Connector) runCommand(ctx context.Context, channelID uuid.UUID, command command) ([]byte, error) {
	if client, isLocal := c.clients.Load(channelID); isLocal {
		return command.execute(ctx, client.(Client))
	}
	return c.relayCommand(ctx, channelID, command)
}

func newProfile(deviceJID types.JID) channel.Profile {
	return channel.Profile{ExternalAccountID: deviceJID.User, AccountName: "+" + deviceJID.User}
}
