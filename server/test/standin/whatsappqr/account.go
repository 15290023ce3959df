package whatsappqr

import (
	"context"
	"crypto/ed25519"
	"math"
	"math/rand/v2"
	"slices"
	"sync"
	"sync/atomic"

	"go.mau.fi/whatsmeow"
	"go.mau.fi/whatsmeow/proto/waAdv"
	"go.mau.fi/whatsmeow/types"
	"go.mau.fi/whatsmeow/types/events"

	"karwan/api"
	"karwan/test/standin"
)

// Account is a business's phone. It implements standin.Platform.
type Account struct {
	standin.Transcript
	network *Network
	number  string
	faults  standin.Faults
	// client is the linked device's connection, or nil.
	client        atomic.Pointer[client]
	logoutCount   atomic.Int32
	isUnreachable atomic.Bool

	// mutex makes the device handle one event at a time, as the library does.
	mutex          sync.Mutex
	unacknowledged []any
}

// GetCredentials returns none, since the account is linked by pairing.
func (a *Account) GetCredentials() api.ChannelCredentials {
	return api.ChannelCredentials{}
}

// CompleteSetup scans the code of a pairing attempt, which the caller starts through the API. It
// returns when the server has accepted or refused the number.
func (a *Account) CompleteSetup(ctx context.Context, created api.Channel) error {
	if created.Status == api.ChannelStatusConnected {
		return nil
	}
	pairing, err := a.network.waitForPairingClient(ctx, created.ID)
	if err != nil {
		return err
	}
	a.network.pairingClients.Delete(created.ID)
	signature := make([]byte, ed25519.SignatureSize)
	pairing.device.ID = &types.JID{User: a.number, Device: 1 + rand.N[uint16](math.MaxUint16), Server: types.DefaultUserServer}
	pairing.device.LID = GetLID(standin.Customer{Number: a.number})
	pairing.device.Account = &waAdv.ADVSignedDeviceIdentity{
		Details: []byte{}, AccountSignatureKey: make([]byte, ed25519.PublicKeySize), AccountSignature: signature, DeviceSignature: signature,
	}
	if err := pairing.device.Save(ctx); err != nil {
		return err
	}
	a.attachClient(pairing)
	pairing.qrItems <- whatsmeow.QRChannelSuccess
	// The connector holds back every event until it has decided, so this receipt is what waits.
	pairing.handler(newReceipt(a.getJID(), types.ReceiptTypeDelivered, "SENT-BEFORE-PAIRING"))
	return nil
}

// EmitEvent passes one of the library's events to the linked device. An event that is not
// acknowledged is delivered again on the next connection.
func (a *Account) EmitEvent(event any) (isAcknowledged bool) {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	linked := a.client.Load()
	isAcknowledged = linked != nil && linked.handler(event)
	if _, isDisconnect := event.(events.PermanentDisconnect); !isAcknowledged && !isDisconnect {
		a.unacknowledged = append(a.unacknowledged, event)
	}
	return isAcknowledged
}

// RevokeCredentials removes the device from the phone's list.
func (a *Account) RevokeCredentials() {
	a.EmitEvent(&events.LoggedOut{Reason: events.ConnectFailureLoggedOut})
}

// SetUnreachable drops or restores the network between the linked device and WhatsApp.
func (a *Account) SetUnreachable(isUnreachable bool) {
	a.isUnreachable.Store(isUnreachable)
}

// FailNextSends answers each of the next sends with one of faults, in order.
func (a *Account) FailNextSends(faults ...standin.Fault) {
	a.faults.FailNextSends(faults...)
}

// CountLogouts returns how many devices have removed themselves from the phone's list.
func (a *Account) CountLogouts() int {
	return int(a.logoutCount.Load())
}

func (a *Account) attachClient(linked *client) {
	linked.account.Store(a)
	a.client.Store(linked)
	go func() {
		a.mutex.Lock()
		defer a.mutex.Unlock()
		a.unacknowledged = slices.DeleteFunc(a.unacknowledged, linked.handler)
	}()
}

func (a *Account) getJID() types.JID {
	return types.NewJID(a.number, types.DefaultUserServer)
}
