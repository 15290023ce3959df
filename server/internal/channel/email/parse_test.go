package email

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/mail"
)

const (
	ownAddress = "sales@zagros.example"
	fromField  = "From: Dilan <Dilan@Customer.example>\n"
	ownID      = "karwan.KEY.0.0@zagros.example"
)

func parseText(t *testing.T, mailbox, content string) channel.Event {
	event, err := parseMail(fetchedMail{location: location{Mailbox: mailbox}, content: []byte(strings.ReplaceAll(content, "\n", "\r\n"))}, ownAddress)
	require.NoError(t, err)
	return event
}

func parseInbound(t *testing.T, content string) channel.InboundMessage {
	event := parseText(t, inboxName, content)
	require.IsType(t, channel.InboundMessage{}, event)
	return event.(channel.InboundMessage)
}

func buildMultipart(mediaType string, parts ...string) string {
	return "Content-Type: " + mediaType + "; boundary=b\n\n--b\n" + strings.Join(parts, "\n--b\n") + "\n--b--\n"
}

func buildReport(action, returnedHeader string) string {
	return "From: MAILER-DAEMON@mx.example\n" + buildMultipart("multipart/report; report-type=delivery-status",
		"Content-Type: text/plain\n\nYour message was not delivered.",
		"Content-Type: message/delivery-status\n\nReporting-MTA: dns; mx.example\n\nAction: "+action,
		"Content-Type: text/rfc822-headers\n\n"+returnedHeader)
}

func TestParseMail_DecodesLegacyCharsets(t *testing.T) {
	for expected, content := range map[string]string{
		"مرحبا": "Subject: =?windows-1256?Q?=E3=D1=CD=C8=C7?=\nContent-Type: text/plain; charset=windows-1256\n\n\xE3\xD1\xCD\xC8\xC7",
		"Şişli": "Subject: =?iso-8859-9?Q?=DEi=FEli?=\nContent-Type: text/html; charset=iso-8859-9\n\n<p>\xDE\x69\xFE\x6C\x69</p>",
	} {
		actual := parseInbound(t, fromField+content)

		require.Equal(t, expected, actual.Text)
		require.Equal(t, expected, actual.Subject)
	}
}

func TestParseMail_ConvertsHTMLToTextWithoutItsQuote(t *testing.T) {
	actual := parseInbound(t, fromField+"Content-Type: text/html; charset=utf-8\n\n"+
		`<style>p{color:red}</style><script>run()</script><div>Size &lt;M&gt;<br>please</div>`+
		`<div class="gmail_quote"><div>On 4 Jan 2027, Zagros wrote:</div><blockquote>Which size?</blockquote></div>`)

	require.Equal(t, "Size <M>\nplease", actual.Text)
	require.Contains(t, actual.FullText, "Which size?")
}

func TestParseMail_UsesSubjectOfMailWithoutBody(t *testing.T) {
	require.Equal(t, "Are you open?", parseInbound(t, fromField+"Subject: Are you open?\n\n").Text)
}

func TestParseMail_DerivesMissingMessageIDFromContent(t *testing.T) {
	expected := parseInbound(t, fromField+"\nfirst").ExternalID

	require.Equal(t, expected, parseInbound(t, fromField+"\nfirst").ExternalID)
	require.NotEqual(t, expected, parseInbound(t, fromField+"\nsecond").ExternalID)
}

func TestParseMail_ReturnsPlaceholderForUnreadableBody(t *testing.T) {
	for name, content := range map[string]string{
		"no boundary":    "Content-Type: multipart/mixed\n\ntext",
		"too many parts": buildMultipart("multipart/mixed", strings.Split(strings.Repeat("\ntext,", 2*maxPartCount), ",")...),
		"deep HTML":      "Content-Type: text/html\n\n" + strings.Repeat("<blockquote>", 10000),
	} {
		t.Run(name, func(t *testing.T) {
			actual := parseInbound(t, fromField+"Subject: Order\n"+content)

			require.Equal(t, api.ContentTypeUnsupported, actual.ContentType)
			require.Equal(t, "Order", actual.Subject)
		})
	}
}

func TestParseMail_FlagsAutomatedMail(t *testing.T) {
	for header, expected := range map[string]bool{
		fromField + "Auto-Submitted: auto-replied":                     true,
		fromField + "Precedence: bulk":                                 true,
		fromField + "List-Unsubscribe: <https://list.example>":         true,
		fromField + "Return-Path: <>":                                  true,
		fromField + "X-Auto-Response-Suppress: All":                    true,
		"From: no-reply@bank.example":                                  true,
		"From: " + ownAddress:                                          true,
		fromField + "Auto-Submitted: no":                               false,
		"From: noreply@form.example\nReply-To: dilan@customer.example": false,
	} {
		require.Equal(t, expected, parseInbound(t, header+"\n\ntext").IsAutomated, header)
	}
}

func TestParseMail_VouchesForSenderAddress(t *testing.T) {
	const address = "dilan@customer.example"
	expected := channel.Customer{ExternalIDs: []string{address}, ProfileName: "Dilan", Handle: address, Email: address}

	require.Equal(t, expected, parseInbound(t, fromField+"Reply-To: "+address+"\n\ntext").Customer)
}

func TestParseMail_DoesNotVouchForClaimedAddress(t *testing.T) {
	for header, expectedAddress := range map[string]string{
		"Reply-To: other@elsewhere.example":              "other@elsewhere.example",
		"Authentication-Results: mx.example; dmarc=fail": "dilan@customer.example",
	} {
		actual := parseInbound(t, fromField+header+"\n\ntext").Customer

		require.Equal(t, []string{unverifiedPrefix + expectedAddress}, actual.ExternalIDs)
		require.Equal(t, expectedAddress, actual.Handle)
		require.Empty(t, actual.Email)
	}
}

func TestParseMail_DropsSystemMail(t *testing.T) {
	const systemID = "<" + mail.SystemMessageIDPrefix + "A@karwan.example>"
	for name, content := range map[string]string{
		"original":         fromField + "Message-ID: " + systemID + "\n\n123456",
		"rewritten ID":     fromField + "Message-ID: <1@relay.example>\n\n123456\n\n" + mail.SystemTextMarker,
		"reply":            fromField + "In-Reply-To: " + systemID + "\n\n> 123456",
		"HTML forward":     fromField + "Content-Type: text/html\n\n<p>123456</p><p>" + mail.SystemTextMarker + "</p>",
		"attached forward": fromField + buildMultipart("multipart/mixed", "Content-Type: message/rfc822\n\nMessage-ID: "+systemID+"\n\n123456"),
		"bounce":           buildReport("failed", "Message-ID: "+systemID),
	} {
		require.Nil(t, parseText(t, inboxName, content), name)
		require.Nil(t, parseText(t, "Sent", "To: a@b.example\nReferences: <1@b.example>\n"+content), name)
	}
}

func TestParseMail_ReadsBounceAsFailureOfReturnedMessage(t *testing.T) {
	for name, content := range map[string]string{
		"standard report":    buildReport("failed", "References: <karwan.EARLIER@zagros.example>\nMessage-ID:\n <"+ownID+">"),
		"no returned header": "In-Reply-To: <" + ownID + ">\n" + buildReport("failed", ""),
		"plain text":         "From: <>\nX-Failed-Recipients: a@b.example\n\nThis is a copy:\n\nMessage-Id: <" + ownID + ">",
	} {
		actual, _ := parseText(t, inboxName, content).(channel.Receipt)

		require.Equal(t, ownID, actual.ExternalID, name)
		require.Equal(t, api.MessageStatusFailed, actual.Status, name)
	}
}

func TestParseMail_IgnoresDelayReport(t *testing.T) {
	require.Nil(t, parseText(t, inboxName, buildReport("delayed", "Message-ID: <"+ownID+">")))
}

func TestParseMail_IgnoresSentMailThatIsNotHumanReply(t *testing.T) {
	for _, header := range []string{"Subject: Payroll", "In-Reply-To: <1@customer.example>\nAuto-Submitted: auto-replied"} {
		require.Nil(t, parseText(t, "Sent", "To: dilan@customer.example\n"+header+"\n\ntext"), header)
	}
}

func FuzzParseMail(f *testing.F) {
	f.Add(fromField + "Subject: =?UTF-8?Q?Teklif=00?=\nReferences: <a@b> <c@d>\n\nYes\n\nOn 2027, A wrote:\n> text")
	f.Add(buildReport("failed", "Message-ID: <"+ownID+">"))
	f.Add(fromField + buildMultipart("multipart/mixed",
		"Content-Type: text/html\n\n<blockquote><b>a</b></blockquote>", "Content-Type: image/png\nContent-Transfer-Encoding: base64\n\nAAAA"))
	f.Fuzz(func(t *testing.T, content string) {
		event, _ := parseMail(fetchedMail{location: location{Mailbox: inboxName}, content: []byte(content)}, ownAddress)
		if message, ok := event.(channel.InboundMessage); ok {
			recipient, err := parseRecipientID(message.Customer.ExternalIDs[0])
			require.NoError(t, err)
			require.NotContains(t, recipient+message.ExternalID+message.Subject, "\n")
		}
	})
}
