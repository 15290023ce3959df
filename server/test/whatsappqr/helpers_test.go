package whatsappqr_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/test/standin"
	"karwan/test/standin/whatsappqr"
	"karwan/test/testserver"
)

const businessNumber = "9647700000001"

var customer = standin.Customer{Number: "9647501234567", Name: "Dilan"}

type fixture struct {
	*testserver.Server
	t       *testing.T
	network *whatsappqr.Network
	account *whatsappqr.Account
	// channel is the channel as it was created, before pairing.
	channel api.Channel
}

func startUnpaired(t *testing.T, configure ...func(*testserver.Settings)) *fixture {
	network := &whatsappqr.Network{}
	server := testserver.Start(t, append(configure, func(settings *testserver.Settings) {
		delete(settings.Options.Connectors, api.ChannelTypeWhatsappQR)
		settings.Options.NewWhatsAppClient = network.NewClient
	})...)
	created := testserver.Decode[api.Channel](server.Admin.Post("/channels", api.ChannelInput{Type: api.ChannelTypeWhatsappQR}))
	return &fixture{Server: server, t: t, network: network, account: network.GetAccount(businessNumber), channel: created}
}

func startPaired(t *testing.T, configure ...func(*testserver.Settings)) *fixture {
	f := startUnpaired(t, configure...)
	f.pairAccount(f.account)
	return f
}

func (f *fixture) buildPath(suffix string) string {
	return "/channels/" + f.channel.ID.String() + suffix
}

// startPairing returns the attempt once it has its first codes.
func (f *fixture) startPairing(input api.PairingInput) api.Pairing {
	f.Admin.Post(f.buildPath("/pairing"), input).RequireSuccess()
	return f.waitForPairing(api.PairingStateWaiting)
}

func (f *fixture) getPairing() api.Pairing {
	return testserver.Decode[api.Pairing](f.Admin.Get(f.buildPath("/pairing")))
}

func (f *fixture) waitForPairing(state api.PairingState) api.Pairing {
	f.WaitUntil("pairing is "+string(state), func() bool { return f.getPairing().State == state })
	return f.getPairing()
}

func (f *fixture) pairAccount(account *whatsappqr.Account) {
	f.startPairing(api.PairingInput{})
	require.NoError(f.t, account.CompleteSetup(f.t.Context(), f.channel))
}

func (f *fixture) sendFromPhone(message standin.Message) {
	_, err := f.account.SendMessage(f.t.Context(), customer, message)
	require.NoError(f.t, err)
}

func (f *fixture) receiveText(text string) api.Message {
	f.sendFromPhone(standin.Message{Text: text})
	return f.WaitForText(text)
}

func (f *fixture) countRows(table string) (rowCount int64) {
	require.NoError(f.t, f.DB.Table(table).Count(&rowCount).Error)
	return rowCount
}
