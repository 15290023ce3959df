package email_test

import (
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/emersion/go-imap/v2"
	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/mail"
	"karwan/test/standin/email"
	"karwan/test/standin/smtpsink"
)

func TestReceive_LeavesOutMailFromBeforeConnection(t *testing.T) {
	f := startUnconnected(t, nil)
	require.NoError(t, f.provider.AppendMail(email.Inbox, fromField+"\nold", time.Now().Add(-time.Hour)))
	f.connect()

	f.receiveMail(fromField, "new")

	require.Len(t, f.Agent.ListConversations(""), 1)
}

func TestReceive_UsesServerTimeInsteadOfDateHeader(t *testing.T) {
	f := startConnected(t)
	expected := time.Now().Add(-time.Hour).Truncate(time.Second).UTC()

	require.NoError(t, f.provider.AppendMail(email.Inbox, fromField+"Date: 1 Jan 2001 00:00:00 +0000\n\ntext", expected))

	require.Equal(t, expected, f.WaitForText("text").CreatedAt)
}

func TestReceive_ResumesAfterUIDValidityChanges(t *testing.T) {
	f := startConnected(t)
	f.receiveMail(fromField, "first")
	f.receiveMail(fromField, "second")

	f.Restart(func() {
		f.provider.Close()
		f.provider = startProvider(t, f.provider.GetOptions())
		f.Settings.Options.MailRootCAs = f.provider.RootCAs
		f.appendMail(email.Inbox, fromField+"\nsecond")
		f.appendMail(email.Inbox, fromField+"\nthird")
	})
	f.WaitForText("third")

	require.Len(t, f.Agent.ListConversations(""), 3)
}

func TestReceive_MakesLegacyCharsetSearchable(t *testing.T) {
	f := startConnected(t)

	f.appendMail(email.Inbox, fromField+"Content-Type: text/plain; charset=windows-1256\n\n\xE3\xD1\xCD\xC8\xC7")
	f.WaitForText("مرحبا")

	found := f.Agent.ListConversations("q=" + url.QueryEscape("مرحبا"))
	require.Len(t, found, 1)
	require.Equal(t, "مرحبا", found[0].LastSnippet)
}

func TestReceive_RemovesNULFromSubject(t *testing.T) {
	f := startConnected(t)

	received := f.receiveMail(fromField+"Subject: =?UTF-8?Q?Teklif=00?=\n", "first")

	require.Equal(t, "Teklif", f.Agent.GetConversation(received.ConversationID).Subject)
}

// Dovecot returns a NUL byte of a stored mail as 0x80.
func TestReceive_ReplacesInvalidUTF8(t *testing.T) {
	f := startConnected(t)

	f.appendMail(email.Inbox, fromField+"Content-Type: text/plain; charset=utf-8\n\nbefore\x80after")

	require.Equal(t, "before\uFFFDafter", f.WaitForMessageWhere("kind = 'message'").Text)
}

func TestReceive_ContinuesAfterBadMail(t *testing.T) {
	f := startConnected(t)
	f.appendMail(email.Inbox, "\x00\xFF not a mail")
	f.appendMail(email.Inbox, fromField+"Subject: =?UTF-8?Q?Teklif=00?=\nContent-Type: application/x\x00; name=\"\xFF\x00\"\n\n\x00")

	f.receiveMail(fromField, "valid")

	require.Len(t, f.Agent.ListConversations(""), 2)
}

func TestReceive_ShowsPlaceholderForOversizedMail(t *testing.T) {
	f := startConnected(t)

	f.appendMail(email.Inbox, fromField+"Subject: Plans\n\n"+strings.Repeat("a", 37<<20))

	require.Equal(t, "Plans", api.ToValue(f.WaitForMessageWhere("content_type = 'unsupported'").Subject))
}

func TestReceive_ShowsPlaceholderWhenServerRefusesBody(t *testing.T) {
	f := startConnected(t)
	f.provider.SetFaults(email.Faults{BodyFetchError: &imap.Error{Type: imap.StatusResponseTypeNo, Text: "Corrupt mail"}})

	f.appendMail(email.Inbox, fromField+"Subject: Plans\n\ntext")

	require.Equal(t, "Plans", api.ToValue(f.WaitForMessageWhere("content_type = 'unsupported'").Subject))
}

func TestReceive_KeepsBytesOfTextAttachment(t *testing.T) {
	f := startConnected(t)
	f.appendMail(email.Inbox, fromField+"Content-Type: multipart/mixed; boundary=b\n\n--b\nContent-Type: text/plain\n\nlist\n--b\n"+
		"Content-Type: text/csv; charset=windows-1256; name=list.csv\nContent-Transfer-Encoding: quoted-printable\n\n=E3=D1\n--b--\n")
	f.WaitForText("list")
	f.WaitForIdle()

	actual, err := f.App.Media.ReadFile(f.Organization.ID, *f.WaitForText("list").Attachments[0].FileID)

	require.NoError(t, err)
	require.Equal(t, []byte{0xE3, 0xD1}, actual)
}

func TestReceive_JoinsThreadThroughAnyKnownReference(t *testing.T) {
	f := startConnected(t)
	first := f.receiveMail(fromField+"Message-ID: <known@example.com>\n", "first")

	second := f.receiveMail(fromField+"In-Reply-To: <unknown@example.com>\nReferences: <known@example.com> <unknown@example.com>\n", "second")

	require.Equal(t, first.ConversationID, second.ConversationID)
}

func TestReceive_SeparatesCustomersWhoAnswerSameMail(t *testing.T) {
	f := startConnected(t)
	reference := "In-Reply-To: <" + f.waitForStatus(f.queueReply(), api.MessageStatusSent).ExternalID + ">\n"

	first := f.receiveMail(fromField+reference, "first")
	second := f.receiveMail("From: nino@customer.example\n"+reference, "second")

	require.NotEqual(t, first.ConversationID, second.ConversationID)
	require.Len(t, f.Agent.ListConversations(""), 2)
}

func TestReceive_DoesNotLetReplyToRedirectExistingThread(t *testing.T) {
	f := startConnected(t)
	first := f.receiveMail(fromField+"Message-ID: <1@example.com>\n", "first")
	f.receiveMail(fromField+"In-Reply-To: <1@example.com>\nReply-To: other@elsewhere.example\n", "second")

	f.waitForStatus(f.Agent.SendText(first.ConversationID, "answer"), api.MessageStatusSent)

	require.Equal(t, customer.Email, f.provider.GetLastSubmittedHeader().Get("To"))
}

func TestReceive_StoresReplyFromOtherMailClientAsEcho(t *testing.T) {
	f := startConnected(t)
	question := f.receiveMail(fromField+"Message-ID: <1@example.com>\n", "question")

	f.appendMail(email.Sent, "From: "+ownAddress+"\nTo: "+customer.Email+"\nIn-Reply-To: <1@example.com>\n\nanswer\n\n> question")

	require.Equal(t, api.MessageOriginEcho, f.WaitForText("answer").Origin)
	require.Equal(t, api.ConversationModeHuman, f.Agent.GetConversation(question.ConversationID).Mode)
}

func TestReceive_ReadsSentMailboxCreatedAfterConnection(t *testing.T) {
	f := startUnconnected(t, nil)
	f.provider.SetFaults(email.Faults{ListsOnlyInbox: true})
	f.connect()

	f.provider.SetFaults(email.Faults{})
	f.appendMail(email.Sent, "To: "+customer.Email+"\nIn-Reply-To: <1@example.com>\n\nanswer")
	f.receiveMail(fromField, "next question")

	require.Equal(t, api.MessageOriginEcho, f.WaitForText("answer").Origin)
}

func TestReceive_ReadsInboxWhenSentMailboxIsRefused(t *testing.T) {
	f := startUnconnected(t, nil)
	f.provider.SetFaults(email.Faults{SentSelectError: &imap.Error{Type: imap.StatusResponseTypeNo, Code: imap.ResponseCodeNoPerm, Text: "denied"}})
	f.connect()

	require.Equal(t, "question", f.receiveMail(fromField, "question").Text)
}

func TestReceive_KeepsForwardedSignInCodeOutOfInbox(t *testing.T) {
	f := startConnected(t)
	sink, err := smtpsink.Start(nil)
	require.NoError(t, err)
	defer sink.Close()
	mailer, err := mail.NewSMTPMailer(sink.URL, "karwan@karwan.example")
	require.NoError(t, err)
	require.NoError(t, mailer.Send(t.Context(), mail.Message{To: "admin@zagros.example", Text: "123456"}))

	f.appendMail(email.Inbox, "From: admin@zagros.example\nSubject: Fwd: code\n\n"+sink.ListMessages()[0].Text)
	f.receiveMail(fromField, "question")

	require.Len(t, f.Agent.ListConversations(""), 1)
}
