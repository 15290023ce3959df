package channels_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/test/standin"
	"karwan/test/standin/email"
	"karwan/test/standin/whatsappqr"
	"karwan/test/testserver"
)

func init() {
	platformFactories[api.ChannelTypeEmail] = startEmail
	platformFactories[api.ChannelTypeWhatsappQR] = startWhatsAppQR
}

func startEmail(t *testing.T, settings *testserver.Settings) standin.Platform {
	provider, err := email.Start(email.Options{Address: "sales@zagros.example"})
	require.NoError(t, err)
	t.Cleanup(provider.Close)
	settings.Options.MailRootCAs = provider.RootCAs
	return provider
}

func startWhatsAppQR(_ *testing.T, settings *testserver.Settings) standin.Platform {
	network := &whatsappqr.Network{}
	settings.Options.NewWhatsAppClient = network.NewClient
	return network.GetAccount("9647700000001")
}
