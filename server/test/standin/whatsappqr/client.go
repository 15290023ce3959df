package whatsappqr

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"go.mau.fi/whatsmeow"
	"go.mau.fi/whatsmeow/proto/waE2E"
	"go.mau.fi/whatsmeow/store"
	"go.mau.fi/whatsmeow/types"

	"karwan/api"
	connector "karwan/internal/channel/whatsappqr"
	"karwan/test/standin"
)

// client implements the connector's Client.
type client struct {
	connector.Codec
	network   *Network
	channelID uuid.UUID
	device    *store.Device
	handler   whatsmeow.EventHandlerWithSuccessStatus
	qrItems   chan whatsmeow.QRChannelItem
	// account is nil unless the client is logged in.
	account atomic.Pointer[Account]
	// isRecipientUnregistered makes the next IsOnWhatsApp call answer no.
	isRecipientUnregistered atomic.Bool
}

func (c *client) AddEventHandlerWithSuccessStatus(handler whatsmeow.EventHandlerWithSuccessStatus) uint32 {
	c.handler = handler
	return 1
}

func (c *client) GetQRChannel(context.Context) (<-chan whatsmeow.QRChannelItem, error) {
	if c.device.ID != nil {
		return nil, whatsmeow.ErrQRStoreContainsID
	}
	return c.qrItems, nil
}

func (c *client) PairPhone(context.Context, string, bool, whatsmeow.PairClientType, string) (string, error) {
	code := rand.Text()
	return code[:4] + "-" + code[4:8], nil
}

func (c *client) ConnectContext(context.Context) error {
	if c.device.ID == nil {
		c.qrItems <- whatsmeow.QRChannelItem{Event: whatsmeow.QRChannelEventCode, Code: "2@" + rand.Text()}
		c.network.pairingClients.Store(c.channelID, c)
		return nil
	}
	account := c.network.GetAccount(c.device.ID.User)
	if account.isUnreachable.Load() {
		return errors.New("failed to dial the websocket")
	}
	account.attachClient(c)
	return nil
}

func (c *client) WaitForConnection(time.Duration) bool {
	account := c.account.Load()
	return account != nil && !account.isUnreachable.Load()
}

func (c *client) Disconnect() {
	c.network.pairingClients.CompareAndDelete(c.channelID, c)
	if account := c.account.Swap(nil); account != nil {
		account.client.CompareAndSwap(c, nil)
	}
}

func (c *client) Logout(ctx context.Context) error {
	account := c.account.Load()
	if account == nil {
		return whatsmeow.ErrNotLoggedIn
	}
	account.logoutCount.Add(1)
	c.Disconnect()
	return c.device.Container.DeleteDevice(ctx, c.device)
}

func (c *client) SendMessage(_ context.Context, to types.JID, message *waE2E.Message, extra ...whatsmeow.SendRequestExtra) (whatsmeow.SendResponse, error) {
	response := whatsmeow.SendResponse{ID: rand.Text()}
	if len(extra) > 0 {
		response.ID = extra[0].ID
	}
	account := c.account.Load()
	if account == nil {
		return response, whatsmeow.ErrNotConnected
	}
	switch account.faults.TakeFault() {
	case standin.FaultRateLimit:
		return response, fmt.Errorf("%w 429", whatsmeow.ErrServerReturnedError)
	case standin.FaultServerError:
		return response, fmt.Errorf("%w 500", whatsmeow.ErrServerReturnedError)
	case standin.FaultBlocked:
		c.isRecipientUnregistered.Store(true)
		return response, errors.New("no LID found from server")
	case standin.FaultNoResponse:
		return response, errors.Join(account.receiveMessage(to, response.ID, message), whatsmeow.ErrMessageTimedOut)
	}
	return response, account.receiveMessage(to, response.ID, message)
}

func (c *client) IsOnWhatsApp(_ context.Context, phones []string) ([]types.IsOnWhatsAppResponse, error) {
	isRegistered := !c.isRecipientUnregistered.Swap(false)
	return api.ToArray(phones, func(phone string) types.IsOnWhatsAppResponse {
		return types.IsOnWhatsAppResponse{Query: phone, IsIn: isRegistered}
	}), nil
}

func (c *client) Upload(_ context.Context, content []byte, mediaType whatsmeow.MediaType) (whatsmeow.UploadResponse, error) {
	return whatsmeow.UploadResponse{DirectPath: c.network.storeFile(mediaType, content), FileLength: uint64(len(content))}, nil
}

func (c *client) Download(_ context.Context, message whatsmeow.DownloadableMessage) ([]byte, error) {
	return c.network.loadFile(message)
}
