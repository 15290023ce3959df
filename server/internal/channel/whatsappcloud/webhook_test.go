package whatsappcloud

import (
	"testing"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/test/standin/meta"
)

var contentSamples = map[string]struct {
	expectedType api.ContentType
	expectedText string
	fields       string
}{
	"video":           {api.ContentTypeVideo, "look", `"type":"video","video":{"id":"1","caption":"look"}`},
	"audio":           {api.ContentTypeAudio, "", `"type":"audio","audio":{"id":"1"}`},
	"voice":           {api.ContentTypeVoice, "", `"type":"audio","audio":{"id":"1","voice":true}`},
	"sticker":         {api.ContentTypeSticker, "", `"type":"sticker","sticker":{"id":"1"}`},
	"contact":         {api.ContentTypeContact, "", `"type":"contacts","contacts":[{"name":{"formatted_name":"Aram"},"phones":[{"phone":"+964"}]},{}]`},
	"template button": {api.ContentTypeButtonReply, "Yes", `"type":"button","button":{"text":"Yes","payload":"Y"}`},
	"list reply":      {api.ContentTypeButtonReply, "Blue", `"type":"interactive","interactive":{"list_reply":{"id":"1","title":"Blue"}}`},
	"forward":         {api.ContentTypeText, "hi", `"type":"text","text":{"body":"hi"},"context":{"forwarded":true}`},
	"order":           {api.ContentTypeUnsupported, "Two please", `"type":"order","order":{"text":"Two please"}`},
	"unknown kind":    {api.ContentTypeUnsupported, "", `"type":"hologram","hologram":{}`},
	"changed shape":   {api.ContentTypeUnsupported, "", `"type":"text","text":["hi"]`},
}

func parseMessage(phoneNumberID, fields string) ([]channel.Event, error) {
	body := []byte(`{"entry":[{"changes":[{"value":{"metadata":{"phone_number_id":"` + phoneNumberID + `"},
		"messages":[{"id":"wamid.1","from":"9647501234567","timestamp":"1799000000",` + fields + `}]}}]}]}`)
	return new(Connector).ParseWebhook(testAccount, meta.BuildWebhookHeader(*testAccount.Credentials.AppSecret, body), body)
}

func TestParseWebhook_RecognizesEachKindOfContent(t *testing.T) {
	for name, sample := range contentSamples {
		events, err := parseMessage(testAccount.ExternalAccountID, sample.fields)

		require.NoError(t, err, name)
		require.Equal(t, sample.expectedType, events[0].(channel.InboundMessage).ContentType, name)
		require.Equal(t, sample.expectedText, events[0].(channel.InboundMessage).Text, name)
	}
}

func TestParseWebhook_IgnoresAnotherNumberOfTheApp(t *testing.T) {
	events, err := parseMessage("999", contentSamples["forward"].fields)

	require.NoError(t, err)
	require.Empty(t, events)
}

func FuzzParseWebhook(f *testing.F) {
	for _, sample := range contentSamples {
		f.Add(sample.fields)
	}
	f.Fuzz(func(t *testing.T, fields string) {
		events, _ := parseMessage(testAccount.ExternalAccountID, fields)
		for _, event := range events {
			message, isMessage := event.(channel.InboundMessage)
			require.Equal(t, isMessage, message.ContentType.Valid())
		}
	})
}
