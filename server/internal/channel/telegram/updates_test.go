package telegram

import (
	"testing"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/channel/platformhttp"
)

var contentSamples = map[string]struct {
	fields            string
	expectedType      api.ContentType
	expectedReference string
}{
	"largest photo":    {`"photo":[{"file_id":"small"},{"file_id":"large"}]`, api.ContentTypeImage, "large"},
	"animation":        {`"animation":{"file_id":"a"},"document":{"file_id":"a"}`, api.ContentTypeVideo, "a"},
	"video note":       {`"video_note":{"file_id":"a"}`, api.ContentTypeVideo, "a"},
	"voice":            {`"voice":{"file_id":"a","duration":3}`, api.ContentTypeVoice, "a"},
	"audio":            {`"audio":{"file_id":"a"}`, api.ContentTypeAudio, "a"},
	"sticker":          {`"sticker":{"file_id":"a","thumbnail":{"file_id":"b"}}`, api.ContentTypeSticker, "a"},
	"animated sticker": {`"sticker":{"file_id":"a","is_animated":true,"thumbnail":{"file_id":"b"}}`, api.ContentTypeSticker, "b"},
	"contact":          {`"contact":{"first_name":"Aram","phone_number":"+9647501234567"}`, api.ContentTypeContact, ""},
	"story reply":      {`"text":"nice","reply_to_story":{"id":1}`, api.ContentTypeStoryReply, ""},
	"unknown kind":     {`"poll":{"question":"Which?"}`, api.ContentTypeUnsupported, ""},
}

func buildMessageUpdate(fields string) string {
	return `[{"update_id":1,"message":{"message_id":7,"chat":{"id":42,"type":"private"},` + fields + `}}]`
}

func parseUpdates(t *testing.T, body string) []channel.Event {
	var updates []update
	require.NoError(t, platformhttp.DecodeJSON([]byte(body), &updates))
	return convertUpdates(updates)
}

func TestConvertUpdates_RecognizesEachKindOfContent(t *testing.T) {
	for name, sample := range contentSamples {
		t.Run(name, func(t *testing.T) {
			actual := parseUpdates(t, buildMessageUpdate(sample.fields))[0].(channel.InboundMessage)

			require.Equal(t, sample.expectedType, actual.ContentType)
			if sample.expectedReference != "" {
				require.Equal(t, sample.expectedReference, actual.Attachments[0].Reference)
			}
		})
	}
}

func TestConvertUpdates_ReadsAStartParameterAsAReferral(t *testing.T) {
	actual := parseUpdates(t, buildMessageUpdate(`"text":"/start spring_sale"`))[0].(channel.InboundMessage)

	require.Equal(t, &channel.AdReferral{ExternalID: "telegram:spring_sale", Headline: "spring_sale"}, actual.Ad)
}

func TestConvertUpdates_ReadsACallbackQueryAsAButtonReply(t *testing.T) {
	events := parseUpdates(t, `[{"callback_query":{"id":"9","data":"Yes","message":{"message_id":7,"chat":{"id":42,"type":"private"}}}}]`)

	actual := events[0].(channel.InboundMessage)
	require.Equal(t, api.ContentTypeButtonReply, actual.ContentType)
	require.Equal(t, "Yes", actual.Text)
}

func TestConvertUpdates_IgnoresGroups(t *testing.T) {
	require.Empty(t, parseUpdates(t, `[{"message":{"message_id":7,"chat":{"id":-42,"type":"group"},"text":"hello"}}]`))
}

func FuzzConvertUpdates(f *testing.F) {
	for _, sample := range contentSamples {
		f.Add([]byte(buildMessageUpdate(sample.fields)))
	}
	f.Fuzz(func(t *testing.T, body []byte) {
		var updates []update
		if platformhttp.DecodeJSON(body, &updates) != nil {
			return
		}
		for _, event := range convertUpdates(updates) {
			if message, ok := event.(channel.InboundMessage); ok {
				require.True(t, message.ContentType.Valid())
				require.NotEmpty(t, message.ExternalID)
			}
		}
	})
}
