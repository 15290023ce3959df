package language_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"karwan/api"
	"karwan/internal/language"
)

func TestDetectLanguage_RecognizesEverydayTyping(t *testing.T) {
	for expected, texts := range map[api.Locale][]string{
		api.LocaleEn:  {"price?", "Do you deliver to Şişli?", "how much is the قنفة"},
		api.LocaleTr:  {"fiyat?", "kargo ucreti ne kadar", "iPhone 15 Pro Max var mı"},
		api.LocaleAr:  {"السلام عليكم", "شگد سعر الچرباية", "عدكم iPhone 15 Pro Max"},
		api.LocaleCkb: {"سڵاو", "نرخی iPhone 15 چەندە؟", "ئةم قةنةفةية بة جةندة"},
		api.LocaleKa:  {"რა ღირს Samsung Galaxy?"},
	} {
		for _, text := range texts {
			assert.Equal(t, []api.Locale{expected}, language.DetectLanguage(text, "").Candidates, text)
		}
	}
}

func TestDetectLocale_ShortMessageInheritsConversationLanguage(t *testing.T) {
	for _, text := range []string{"ok", "iPhone 15", "250", "👍"} {
		assert.Equal(t, api.LocaleCkb, language.DetectLocale(text, api.LocaleCkb), text)
	}
}

func TestDetectLocale_ClearMessageOverridesConversationLanguage(t *testing.T) {
	assert.Equal(t, api.LocaleEn, language.DetectLocale("Where is your shop?", api.LocaleTr))
}

func TestDetectLanguage_HasNoCandidateForUnsupportedScript(t *testing.T) {
	assert.Empty(t, language.DetectLanguage("Сколько стоит iPhone?", api.LocaleKa).Candidates)
}

func TestIsPersonRequest_RecognizesEachLanguage(t *testing.T) {
	for _, text := range []string{
		"I want to speak to a real person", "اريد احجي ويا موظف", "دەمەوێت لەگەڵ کارمەندێک قسە بکەم",
		"Bir yetkiliyle görüşmek istiyorum", "ოპერატორთან დამაკავშირეთ",
	} {
		assert.True(t, language.IsPersonRequest(language.SplitWords(text)), text)
	}
}

func TestIsPersonRequest_IgnoresOtherMentionsOfPeople(t *testing.T) {
	for _, text := range []string{"I am the manager of Citadel Hotel", "I need a bed for one person", "عدكم اقساط للموظفين"} {
		assert.False(t, language.IsPersonRequest(language.SplitWords(text)), text)
	}
}

func TestTrimText_RemovesInvisibleCharactersAtBothEnds(t *testing.T) {
	assert.Equal(t, "a\u200bb", language.TrimText("\ufeff\u200f a\u200bb\u2060\u200b\n"))
}
