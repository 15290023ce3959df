package language

import (
	"cmp"
	"strings"
	"unicode"

	"karwan/api"
)

// DetectLocale returns the most likely language of text. previous, which may be empty, is the
// conversation's language so far.
func DetectLocale(text string, previous api.Locale) api.Locale {
	hasScript := func(script *unicode.RangeTable) bool {
		return strings.ContainsFunc(text, func(character rune) bool { return unicode.Is(script, character) })
	}
	switch {
	case hasScript(unicode.Georgian):
		return api.LocaleKa
	case strings.ContainsAny(text, "ڕڵێۆە"):
		return api.LocaleCkb
	case hasScript(unicode.Arabic):
		return api.LocaleAr
	case strings.ContainsAny(text, "ğışĞİŞ"):
		return api.LocaleTr
	}
	return cmp.Or(previous, api.LocaleEn)
}
