// Package phone reads phone numbers as people type them.
package phone

import (
	"github.com/nyaruka/phonenumbers"

	"karwan/internal/language"
)

// minForeignDigitCount keeps a mistyped local number from being read as a short foreign one.
const minForeignDigitCount = 11

// NormalizeNumber returns text in E.164 form. A number with no country code is read as one of
// country, an ISO 3166 code. ok is false when text cannot be a phone number.
func NormalizeNumber(text, country string) (number string, ok bool) {
	text = language.NormalizeText(text)
	number, ok = parseNumber(text, country)
	if IsAssignableNumber(number) {
		return number, true
	}
	// Spreadsheets and WhatsApp drop the plus sign of a foreign number.
	if foreignNumber, _ := parseNumber("+"+text, ""); IsAssignableNumber(foreignNumber) && len(foreignNumber) > minForeignDigitCount {
		return foreignNumber, true
	}
	return number, ok
}

func parseNumber(text, country string) (number string, ok bool) {
	parsed, err := phonenumbers.Parse(text, country)
	if err != nil || phonenumbers.IsPossibleNumberWithReason(parsed) != phonenumbers.IS_POSSIBLE {
		return "", false
	}
	return phonenumbers.Format(parsed, phonenumbers.E164), true
}

// IsAssignableNumber reports whether an E.164 number lies in a range that its country has in use.
// That is stricter than NormalizeNumber, and tells a phone number from other digits in a text.
func IsAssignableNumber(number string) bool {
	parsed, err := phonenumbers.Parse(number, "")
	return err == nil && phonenumbers.IsValidNumber(parsed)
}

// FormatNationalDigits returns an E.164 number as it is dialled in its own country, such as
// 07501234567. It returns "" for any other text.
func FormatNationalDigits(number string) string {
	parsed, err := phonenumbers.Parse(number, "")
	if err != nil {
		return ""
	}
	return phonenumbers.NormalizeDigitsOnly(phonenumbers.Format(parsed, phonenumbers.NATIONAL))
}
