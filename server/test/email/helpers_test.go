package email_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/test/standin"
	"karwan/test/standin/email"
	"karwan/test/testserver"
)

const (
	ownAddress = "sales@zagros.example"
	fromField  = "From: Dilan <dilan@customer.example>\n"
)

var customer = standin.Customer{Name: "Dilan", Email: "dilan@customer.example"}

type fixture struct {
	*testserver.Server
	t        *testing.T
	provider *email.Platform
	channel  api.Channel
}

func startProvider(t *testing.T, options email.Options) *email.Platform {
	provider, err := email.Start(options)
	require.NoError(t, err)
	t.Cleanup(provider.Close)
	return provider
}

func startUnconnected(t *testing.T, configure func(*testserver.Settings)) *fixture {
	provider := startProvider(t, email.Options{Address: ownAddress})
	server := testserver.Start(t, func(settings *testserver.Settings) {
		delete(settings.Options.Connectors, api.ChannelTypeEmail)
		settings.Options.MailRootCAs = provider.RootCAs
		settings.Environment["ALLOWED_PRIVATE_NETWORKS"] = "127.0.0.1/32"
		if configure != nil {
			configure(settings)
		}
	})
	return &fixture{Server: server, t: t, provider: provider}
}

func startConnected(t *testing.T) *fixture {
	f := startUnconnected(t, nil)
	f.connect()
	return f
}

func (f *fixture) connect() {
	f.channel = testserver.Decode[api.Channel](f.postChannel(f.provider.GetCredentials()))
	require.NoError(f.t, f.provider.CompleteSetup(f.t.Context(), f.channel))
}

func (f *fixture) postChannel(credentials api.ChannelCredentials) testserver.Response {
	return f.Admin.Post("/channels", api.ChannelInput{Type: api.ChannelTypeEmail, Credentials: &credentials})
}

func (f *fixture) appendMail(mailbox, content string) {
	require.NoError(f.t, f.provider.AppendMail(mailbox, strings.ReplaceAll(content, "\n", "\r\n"), time.Now()))
}

// receiveMail delivers a mail and returns its message. Every earlier mail of the inbox has then been handled.
func (f *fixture) receiveMail(header, text string) api.Message {
	f.appendMail(email.Inbox, header+"\n"+text)
	return f.WaitForText(text)
}

// queueReply answers a new customer mail with the text "answer".
func (f *fixture) queueReply() api.Message {
	return f.Agent.SendText(f.receiveMail(fromField, "question").ConversationID, "answer")
}

func (f *fixture) waitForStatus(message api.Message, status api.MessageStatus) api.Message {
	return f.WaitForMessageWhere("id = ? AND status = ?", message.ID, status)
}
