package mail

import (
	netmail "net/mail"
	"strings"

	"karwan/internal/language"
)

// NormalizeAddress returns the form in which addresses are stored and compared. ok is false when
// text is not a bare e-mail address.
func NormalizeAddress(text string) (address string, ok bool) {
	address = strings.ToLower(language.TrimText(text))
	parsed, err := netmail.ParseAddress(address)
	return address, err == nil && parsed.Address == address
}
