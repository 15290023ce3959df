package campaign

import (
	"testing"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/model"
)

func TestParseCommand_FoldsSpellingsOfStopWord(t *testing.T) {
	for _, text := range []string{" STOP! ", "Please stop 🙏", "opt-out", "الغاء الإشتراك", "\u200fتوقّف", "تکایە رایگرە", "ABONELİKTEN ÇIK", "სტოპ."} {
		require.Contains(t, stopWords, parseCommand(model.Message{Text: text}, api.ChannelTypeTelegram), text)
	}
}

func TestParseCommand_FindsNoStopWordInOtherText(t *testing.T) {
	for _, text := range []string{"", "👍", "please", "don't stop", "stop 5", "Can I stop by tomorrow?", "durum nedir", "stop\n\nwhere is the bus stop?"} {
		require.NotContains(t, stopWords, parseCommand(model.Message{Text: text}, api.ChannelTypeTelegram), text)
	}
}

func TestParseCommand_ReadsFirstParagraphOrSubjectOfMail(t *testing.T) {
	for _, mail := range []model.Message{{Text: "Unsubscribe\n\nSent from my phone"}, {Details: model.MessageDetails{Subject: "Unsubscribe"}}} {
		require.Equal(t, "unsubscribe", parseCommand(mail, api.ChannelTypeEmail))
	}
}
