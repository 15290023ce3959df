package campaign

import (
	"testing"

	"github.com/stretchr/testify/require"

	"karwan/api"
)

func TestParseCommand_FoldsSpellingsOfStopWord(t *testing.T) {
	for _, text := range []string{" STOP! ", "Please stop 🙏", "opt-out", "الغاء الإشتراك", "\u200fتوقّف", "تکایە رایگرە", "ABONELİKTEN ÇIK", "სტოპ."} {
		require.Contains(t, stopWords, parseCommand(text, api.ChannelTypeTelegram), text)
	}
}

func TestParseCommand_FindsNoStopWordInOtherText(t *testing.T) {
	for _, text := range []string{"", "👍", "please", "don't stop", "stop 5", "Can I stop by tomorrow?", "durum nedir", "stop\n\nwhere is the bus stop?"} {
		require.NotContains(t, stopWords, parseCommand(text, api.ChannelTypeTelegram), text)
	}
}

func TestParseCommand_IgnoresMailSignature(t *testing.T) {
	require.Equal(t, "unsubscribe", parseCommand("Unsubscribe\n\nSent from my phone", api.ChannelTypeEmail))
}
