package cardscan

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"karwan/internal/language"
)

const (
	minPhoneDigits = 9
	maxPhoneDigits = 15
)

var (
	emailPattern = regexp.MustCompile(`[a-z0-9][a-z0-9._%+-]*@[a-z0-9-]+(?:\.[a-z0-9-]+)*\.[a-z]{2,}`)
	// OCR puts spaces around the punctuation of an address.
	spacedPunctuationPattern = regexp.MustCompile(` ?[@_] ?| \. ?|[.,] ?(?:com|net|org)\b`)
	websitePattern           = regexp.MustCompile(`(?:https?://|www\.)[a-z0-9.-]+|[a-z0-9.-]+\.(?:com|net|org|io|iq|krd|ge|tr)\b`)
	// A number is groups of digits with one separator between them, so " - " and " / " end it.
	phonePattern = regexp.MustCompile(`\(?(?:\+ ?)?\(?\d+(?:(?:[ .-]| ?\(|\) ?)\d+)*`)
)

// labelledPhone is a number with the text that precedes it, such as "Fax:".
type labelledPhone struct {
	label, number string
}

func parseEmail(text string) string {
	if label, _, hasHandle := strings.Cut(text, " @"); hasHandle && socialLabels.matchesText(label) {
		text = strings.Replace(text, " @", " ", 1)
	}
	text = spacedPunctuationPattern.ReplaceAllStringFunc(strings.ToLower(text), strings.NewReplacer(" ", "", ",", ".").Replace)
	return emailPattern.FindString(text)
}

func parseWebsite(text string) string {
	if strings.Contains(text, "@") {
		return ""
	}
	return websitePattern.FindString(strings.ToLower(text))
}

func parsePhones(text string) []labelledPhone {
	text = language.NormalizeDigits(text)
	var phones []labelledPhone
	labelStart := 0
	for _, span := range phonePattern.FindAllStringIndex(text, -1) {
		number := text[span[0]:span[1]]
		if digitCount := countRunes(number, unicode.IsDigit); digitCount >= minPhoneDigits && digitCount <= maxPhoneDigits {
			phones = append(phones, labelledPhone{label: text[labelStart:span[0]], number: number})
			labelStart = span[1]
		}
	}
	return phones
}

// findFirstValue returns the first non-empty result of parse.
func findFirstValue(lines []textLine, parse func(string) string) string {
	for _, line := range lines {
		if value := parse(line.text); value != "" {
			return value
		}
	}
	return ""
}

// findPhone prefers a number labelled as mobile, which WhatsApp can reach, and never takes a fax or tax number.
func findPhone(lines []textLine) string {
	var phones []labelledPhone
	for _, line := range lines {
		phones = append(phones, parsePhones(line.text)...)
	}
	phones = slices.DeleteFunc(phones, func(item labelledPhone) bool { return otherNumberLabels.matchesText(item.label) })
	if len(phones) == 0 {
		return ""
	}
	mobileIndex := slices.IndexFunc(phones, func(item labelledPhone) bool { return mobileLabels.matchesText(item.label) })
	return phones[max(mobileIndex, 0)].number
}

func hasEmailOrPhone(text string) bool {
	return parseEmail(text) != "" || len(parsePhones(text)) > 0
}
