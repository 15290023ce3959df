// Package language normalizes, detects and translates text in Arabic, Sorani, Turkish, Georgian and English.
package language

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/rivo/uniseg"
	"golang.org/x/text/unicode/norm"
)

// letterVariants maps letters that people type for each other to one form. NFKD has already
// removed hamza, madda and Turkish diacritics by the time it applies.
var letterVariants = map[rune]rune{
	'ı': 'i',
	'ٱ': 'ا',
	'ک': 'ك', 'ڪ': 'ك',
	'ی': 'ي', 'ى': 'ي', 'ێ': 'ي',
	'ة': 'ه', 'ە': 'ه', 'ھ': 'ه', 'ہ': 'ه',
	'ۆ': 'و', 'ڕ': 'ر', 'ڵ': 'ل', 'ڤ': 'ف',
}

const (
	tatweel         = 'ـ'
	zeroWidthSpaces = "\u200b\u2060\ufeff"
)

// NormalizeText folds case, marks, letter variants, digits and white space, so that equivalent
// spellings compare equal. Stored search_text columns hold its result: changing it needs a migration.
func NormalizeText(text string) string {
	return CollapseSpaces(strings.Map(foldRune, norm.NFKD.String(text)))
}

func foldRune(character rune) rune {
	if character == tatweel || unicode.In(character, unicode.Mn, unicode.Cf) {
		return -1
	}
	character = unicode.ToLower(character)
	if variant, ok := letterVariants[character]; ok {
		return variant
	}
	return foldDigit(character)
}

// NormalizeDigits replaces Arabic-Indic and Persian digits with ASCII ones.
func NormalizeDigits(text string) string {
	return strings.Map(foldDigit, text)
}

func foldDigit(character rune) rune {
	switch {
	case character >= '٠' && character <= '٩':
		return '0' + character - '٠'
	case character >= '۰' && character <= '۹':
		return '0' + character - '۰'
	}
	return character
}

// SanitizeText removes what PostgreSQL cannot store: NUL and invalid UTF-8.
func SanitizeText(text string) string {
	return strings.ReplaceAll(strings.ToValidUTF8(text, "\uFFFD"), "\x00", "")
}

// TrimText removes surrounding white space, zero-width spaces, and the invisible direction marks that
// come with text pasted from a right-to-left app.
func TrimText(text string) string {
	return strings.TrimFunc(text, func(character rune) bool {
		return unicode.IsSpace(character) || unicode.Is(unicode.Bidi_Control, character) || strings.ContainsRune(zeroWidthSpaces, character)
	})
}

// CollapseSpaces returns text on one line, with single spaces between its words.
func CollapseSpaces(text string) string {
	return strings.Join(strings.Fields(text), " ")
}

// TruncateText returns at most maxRunes runes of text, and never splits a grapheme cluster.
func TruncateText(text string, maxRunes int) string {
	if utf8.RuneCountInString(text) <= maxRunes {
		return text
	}
	runeCount := 0
	graphemes := uniseg.NewGraphemes(text)
	for graphemes.Next() {
		runeCount += len(graphemes.Runes())
		if runeCount > maxRunes {
			start, _ := graphemes.Positions()
			return text[:start]
		}
	}
	return text
}
