package campaign

import (
	"cmp"
	"slices"
	"strings"
	"unicode"

	"karwan/api"
	"karwan/internal/language"
	"karwan/internal/model"
)

// maxCommandBytes spares ordinary messages the cost of normalization.
const maxCommandBytes = 100

var (
	stopWords = api.ToArray([]string{
		"stop", "stop all", "stop promotions", "unsubscribe", "unsubscribe me", "opt out",
		"توقف", "قف", "إيقاف", "أوقف", "وقف", "ستوب", "إلغاء الاشتراك", "إيقاف العروض الترويجية",
		"بوەستە", "وەستان", "ڕاگرتن", "ڕایگرە", "ڕایبگرە", "بیوەستێنە", "ستۆپ", "هەڵوەشاندنەوەی بەشداری",
		"dur", "durdur", "abonelikten çık", "abonelik iptal", "aboneliği iptal et",
		"სტოპ", "სდექ", "შეჩერება", "გაჩერება", "შეწყვეტა", "გამოწერის გაუქმება",
	}, normalizeCommand)
	// cancelWords can also be about an order, so they opt out only as the first reply to a campaign.
	cancelWords = api.ToArray([]string{"cancel", "إلغاء", "هەڵوەشاندنەوە", "iptal", "ret", "გაუქმება"}, normalizeCommand)

	courtesyWords = api.ToArray([]string{"please", "رجاء", "لطفًا", "تکایە", "lütfen", "გთხოვთ"}, language.NormalizeText)
)

// parseCommand returns a short message in the form of stopWords, and an empty string for a long one.
// Of an e-mail it reads the first paragraph, because a signature can follow, or else the subject.
func parseCommand(message model.Message, channelType api.ChannelType) string {
	text := message.Text
	if channelType == api.ChannelTypeEmail {
		text, _, _ = strings.Cut(cmp.Or(strings.TrimSpace(text), message.Details.Subject), "\n\n")
	}
	if len(text) > maxCommandBytes {
		return ""
	}
	return normalizeCommand(text)
}

// normalizeCommand folds spelling, and drops punctuation, emoji and "please".
func normalizeCommand(text string) string {
	words := strings.FieldsFunc(language.NormalizeText(text), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
	return strings.Join(slices.DeleteFunc(words, func(word string) bool { return slices.Contains(courtesyWords, word) }), " ")
}
