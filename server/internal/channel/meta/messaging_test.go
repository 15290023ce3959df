package meta

import (
	"testing"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/model"
	standin "karwan/test/standin/meta"
)

var eventSamples = map[string]struct {
	fields       string
	expectedType api.ContentType
	expectedText string
}{
	"quick reply":   {`"message":{"mid":"m","text":"Blue","quick_reply":{"payload":"B"}}`, api.ContentTypeButtonReply, "Blue"},
	"postback":      {`"postback":{"title":"Get started","payload":"START"}`, api.ContentTypeButtonReply, "Get started"},
	"ad tap":        {`"referral":{"source":"ADS","ad_id":"5"}`, api.ContentTypeButtonReply, ""},
	"story reply":   {`"message":{"mid":"m","text":"price?","reply_to":{"story":{"url":"https://cdn.example/s"}}}`, api.ContentTypeStoryReply, "price?"},
	"story mention": {buildAttachment("story_mention", `"url":"https://cdn.example/s"`), api.ContentTypeStoryReply, ""},
	"sticker":       {buildAttachment("image", `"url":"https://cdn.example/s","sticker_id":369`), api.ContentTypeSticker, ""},
	"location":      {buildAttachment("location", `"coordinates":{"lat":36.1,"long":44}`), api.ContentTypeLocation, ""},
	"shared link":   {buildAttachment("fallback", `"title":"Sofa","url":"https://shop.example"`), api.ContentTypeText, "Sofa\nhttps://shop.example"},
	"unknown kind":  {buildAttachment("hologram", ``), api.ContentTypeUnsupported, ""},
	"unsupported":   {`"message":{"mid":"m","is_unsupported":true}`, api.ContentTypeUnsupported, ""},
	"no message ID": {`"message":{"text":"hello"}`, api.ContentTypeText, "hello"},
}

func buildAttachment(attachmentType, payloadFields string) string {
	return `"message":{"mid":"m","attachments":[{"type":"` + attachmentType + `","payload":{` + payloadFields + `}}]}`
}

func parseEvent(array, fields string) ([]channel.Event, error) {
	account := channel.Account{Channel: model.Channel{ExternalAccountID: "1"}, Credentials: api.ChannelCredentials{AppSecret: new("secret")}}
	body := []byte(`{"entry":[{"id":"1","` + array + `":[{"sender":{"id":"2"},"recipient":{"id":"1"},"timestamp":1799000000000,` + fields + `}]}]}`)
	parser := MessagingParser{KindsByAttachmentType: map[string]api.AttachmentKind{"story_mention": api.AttachmentKindImage}}
	return parser.ParseWebhook(account, standin.BuildWebhookHeader("secret", body), body)
}

func TestMessagingParser_RecognizesEachKindOfContent(t *testing.T) {
	for name, sample := range eventSamples {
		t.Run(name, func(t *testing.T) {
			events, err := parseEvent("messaging", sample.fields)

			require.NoError(t, err)
			actual := events[0].(channel.InboundMessage)
			require.NotEmpty(t, actual.ExternalID)
			require.Equal(t, sample.expectedType, actual.ContentType)
			require.Equal(t, sample.expectedText, actual.Text)
		})
	}
}

func TestMessagingParser_ReadsAThreadThatAnotherAppOwns(t *testing.T) {
	events, err := parseEvent("standby", `"message":{"mid":"m","text":"hello"}`)

	require.NoError(t, err)
	require.Len(t, events, 1)
}

func TestClassifyMessagingCode_ReadsTheSubcodeFirst(t *testing.T) {
	for codes, expected := range map[[2]int]channel.ErrorClass{
		{10, 2018278}:  channel.ClassPermanent,
		{10, 1893063}:  channel.ClassReconnect,
		{200, 1545041}: channel.ClassPermanent,
		{200, 0}:       channel.ClassReconnect,
		{1, 1357046}:   channel.ClassUnknown,
		{613, 2534040}: channel.ClassRetryable,
	} {
		actual, _ := ClassifyMessagingCode(codes[0], codes[1])

		require.Equal(t, expected, actual, codes)
	}
}

func FuzzMessagingParser(f *testing.F) {
	for _, sample := range eventSamples {
		f.Add(sample.fields)
	}
	f.Fuzz(func(t *testing.T, fields string) {
		events, _ := parseEvent("messaging", fields)
		for _, event := range events {
			if message, ok := event.(channel.InboundMessage); ok {
				require.NotEmpty(t, message.ExternalID)
				require.True(t, message.ContentType.Valid())
			}
		}
	})
}
