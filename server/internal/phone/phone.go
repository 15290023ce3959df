// Package phone reads phone numbers as people type them.
package phone

import (
	"github.com/nyaruka/phonenumbers"

	"karwan/internal/language"
)

// NormalizeNumber returns text in E.164 form. A number with no country code is read as one of
// country, an ISO 3166 code. ok is false when text cannot be a phone number.
func NormalizeNumber(text, country string) (number string, ok bool) {
	parsed, err := phonenumbers.Parse(language.NormalizeText(text), country)
	if err != nil || phonenumbers.IsPossibleNumberWithReason(parsed) != phonenumbers.IS_POSSIBLE {
		return "", false
	}
	return phonenumbers.Format(parsed, phonenumbers.E164), true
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
