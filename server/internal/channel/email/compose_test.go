package email

import (
	"bytes"
	"strings"
	"testing"

	"github.com/jhillyerd/enmime/v2"
	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/channel"
)

func composeAndParse(t *testing.T, message channel.OutboundMessage) *enmime.Envelope {
	var content bytes.Buffer
	_, err := composeMail(ownAddress, "dilan@customer.example", message).WriteTo(&content)
	require.NoError(t, err)
	for line := range bytes.Lines(content.Bytes()) {
		require.LessOrEqual(t, len(line), 1000)
	}
	envelope, err := mimeParser.ReadEnvelope(&content)
	require.NoError(t, err)
	return envelope
}

func TestComposeMail_AnswersLastMailOfThread(t *testing.T) {
	actual := composeAndParse(t, channel.OutboundMessage{Subject: "نرخی قەنەفە", ThreadExternalIDs: []string{"1@a", "2@a"}})

	require.Equal(t, "Re: نرخی قەنەفە", actual.GetHeader("Subject"))
	require.Equal(t, "<2@a>", actual.GetHeader("In-Reply-To"))
	require.Equal(t, "<1@a> <2@a>", actual.GetHeader("References"))
}

func TestComposeMail_QuotesChosenMail(t *testing.T) {
	actual := composeAndParse(t, channel.OutboundMessage{
		Text: "Yes", ThreadExternalIDs: []string{"1@a", "2@a"}, ReplyTo: &channel.Target{ExternalID: "1@a", Text: "In blue?\nBy Monday?"},
	})

	require.Equal(t, "<1@a>", actual.GetHeader("In-Reply-To"))
	require.Equal(t, "Yes\r\n\r\n> In blue?\r\n> By Monday?", actual.Text)
}

func TestComposeMail_MarksOnlyUnattendedRepliesAsAutoSubmitted(t *testing.T) {
	for origin, expected := range map[api.MessageOrigin]string{
		api.MessageOriginAutomatic: "auto-replied", api.MessageOriginAway: "auto-replied", api.MessageOriginLive: "",
	} {
		require.Equal(t, expected, composeAndParse(t, channel.OutboundMessage{Origin: origin}).GetHeader("Auto-Submitted"))
	}
}

func TestComposeMail_OffersUnsubscribeOnCampaignMail(t *testing.T) {
	url := "https://karwan.example/unsubscribe/" + strings.Repeat("a", 100)

	actual := composeAndParse(t, channel.OutboundMessage{Text: "ფასდაკლება", Origin: api.MessageOriginCampaign, UnsubscribeURL: url})

	require.Equal(t, "<"+url+">", actual.GetHeader("List-Unsubscribe"))
	require.Equal(t, "List-Unsubscribe=One-Click", actual.GetHeader("List-Unsubscribe-Post"))
	require.Contains(t, actual.Text, unsubscribeLabel.Ka+"\r\n"+url)
}

func TestComposeMail_KeepsLineBreaksOutOfHeaders(t *testing.T) {
	const value = "a\"\r\nBcc: other@example.com"

	actual := composeAndParse(t, channel.OutboundMessage{
		Subject: value, ThreadExternalIDs: []string{value}, UnsubscribeURL: value,
		Files: []channel.OutboundFile{{Name: value, MIME: "application/pdf", Content: []byte("%PDF")}},
	})

	require.Empty(t, actual.GetHeader("Bcc"))
	require.Empty(t, actual.Attachments[0].Header.Get("Bcc"))
}

func TestComposeMail_ShortensLongFileNameAndKeepsExtension(t *testing.T) {
	file := channel.OutboundFile{Name: strings.Repeat("ფ", 200) + ".pdf", MIME: "application/pdf", Content: []byte("%PDF")}

	actual := composeAndParse(t, channel.OutboundMessage{Files: []channel.OutboundFile{file}})

	require.Equal(t, strings.Repeat("ფ", maxFileStemLength)+".pdf", actual.Attachments[0].FileName)
}
