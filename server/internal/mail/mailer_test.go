package mail_test

import (
	"context"
	"net"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"karwan/internal/mail"
	"karwan/test/standin/smtpsink"
)

func startSink(t *testing.T) *smtpsink.Server {
	sink, err := smtpsink.Start(nil)
	require.NoError(t, err)
	t.Cleanup(sink.Close)
	return sink
}

func createMailer(t *testing.T, smtpURL string) *mail.SMTPMailer {
	mailer, err := mail.NewSMTPMailer(smtpURL, "کاروان <karwan@karwan.example>")
	require.NoError(t, err)
	return mailer
}

func sendToSink(t *testing.T, message mail.Message) smtpsink.Message {
	sink := startSink(t)
	require.NoError(t, createMailer(t, sink.URL).Send(t.Context(), message))
	require.Len(t, sink.ListMessages(), 1)
	return sink.ListMessages()[0]
}

func TestSend_DeliversSoraniText(t *testing.T) {
	actual := sendToSink(t, mail.Message{To: "admin@zagros.example", Subject: "کۆدی چوونەژوورەوە", Text: "کۆدەکەت:\n.\n123456"})

	require.Equal(t, "admin@zagros.example", actual.To)
	require.Equal(t, "کۆدی چوونەژوورەوە", actual.Subject)
	require.Equal(t, "کۆدەکەت:\n.\n123456\n\n"+mail.SystemTextMarker, actual.Text)
}

func TestSend_MarksMailAsSystemMail(t *testing.T) {
	actual := sendToSink(t, mail.Message{To: "admin@zagros.example"})

	require.True(t, strings.HasPrefix(actual.Header.Get("Message-ID"), "<"+mail.SystemMessageIDPrefix))
	require.Equal(t, "auto-generated", actual.Header.Get("Auto-Submitted"))
}

func TestSend_KeepsLineBreakInSubjectOutOfHeaders(t *testing.T) {
	actual := sendToSink(t, mail.Message{To: "admin@zagros.example", Subject: "Zagros\r\nBcc: other@example.com"})

	require.Empty(t, actual.Header.Get("Bcc"))
}

func TestSend_RejectsLineBreakInRecipient(t *testing.T) {
	sink := startSink(t)

	err := createMailer(t, sink.URL).Send(t.Context(), mail.Message{To: "a@example.com\r\nBcc: other@example.com"})

	require.Error(t, err)
	require.Empty(t, sink.ListMessages())
}

func TestSend_FailsWhenServerOffersNoPasswordAuth(t *testing.T) {
	smtpURL := strings.Replace(startSink(t).URL, "//", "//user:password@", 1)

	err := createMailer(t, smtpURL).Send(t.Context(), mail.Message{To: "admin@zagros.example"})

	require.ErrorIs(t, err, mail.ErrNoPasswordAuth)
}

func TestSend_ReturnsWhenContextEndsBeforeGreeting(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	ctx, cancel := context.WithCancel(t.Context())
	go func() {
		defer cancel()
		if connection, err := listener.Accept(); err == nil {
			t.Cleanup(func() { _ = connection.Close() })
		}
	}()

	err = createMailer(t, "smtp://"+listener.Addr().String()).Send(ctx, mail.Message{To: "admin@zagros.example"})

	require.ErrorContains(t, err, "SMTP connect")
}

func TestNewSMTPMailer_RejectsMalformedURLWithoutRepeatingIt(t *testing.T) {
	_, err := mail.NewSMTPMailer("http://user:hunter2@mail.example", "karwan@karwan.example")

	require.ErrorContains(t, err, "SMTP_URL")
	require.NotContains(t, err.Error(), "hunter2")
}
