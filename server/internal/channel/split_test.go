package channel

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"karwan/api"
	"karwan/internal/model"
)

func listPartTexts(parts []Part) []string {
	return api.ToArray(parts, func(part Part) string { return part.Text })
}

func TestSplitMessage_KeepsAllTextWithinTheLimit(t *testing.T) {
	capabilities := GetCapabilities(api.ChannelTypeInstagram)
	words := rapid.SliceOfN(rapid.SampledFrom([]string{"a", "سڵاو ", "გამარჯობა\n", "👨‍👩‍👧", "e\u0301"}), 300, 900)
	for seed := range 50 {
		text := strings.Join(words.Example(seed), "") + "."

		parts := listPartTexts(capabilities.SplitMessage(text, nil))

		require.Equal(t, text, strings.Join(parts, ""))
		for _, part := range parts {
			require.LessOrEqual(t, len(part), capabilities.MaxTextLength)
		}
	}
}

func TestSplitMessage_NeverSplitsAnEmoji(t *testing.T) {
	const family = "👨‍👩‍👧"

	parts := GetCapabilities(api.ChannelTypeInstagram).SplitMessage(strings.Repeat(family, 60), nil)

	require.Equal(t, []string{strings.Repeat(family, 55), strings.Repeat(family, 5)}, listPartTexts(parts))
}

func TestSplitMessage_UsesACaptionOnlyWhereThePlatformHasOne(t *testing.T) {
	photos := []model.Attachment{{Kind: api.AttachmentKindImage}, {Kind: api.AttachmentKindImage}}

	require.Equal(t, []string{"", "Oslo"}, listPartTexts(GetCapabilities(api.ChannelTypeTelegram).SplitMessage("Oslo", photos)))
	require.Equal(t, []string{"", "", "Oslo"}, listPartTexts(GetCapabilities(api.ChannelTypeInstagram).SplitMessage("Oslo", photos)))
}
