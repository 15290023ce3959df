package language

import "karwan/api"

// Translation is a text that users or customers read. The linter requires all five languages.
type Translation struct {
	En, Ar, Ckb, Tr, Ka string
}

// Localize returns the text in locale, or in English when locale is empty.
func (t Translation) Localize(locale api.Locale) string {
	switch locale {
	case api.LocaleAr:
		return t.Ar
	case api.LocaleCkb:
		return t.Ckb
	case api.LocaleTr:
		return t.Tr
	case api.LocaleKa:
		return t.Ka
	default:
		return t.En
	}
}

// IsRightToLeft reports whether locale is written from right to left.
func IsRightToLeft(locale api.Locale) bool {
	return locale == api.LocaleAr || locale == api.LocaleCkb
}
