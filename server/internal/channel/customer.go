package channel

import (
	"strings"

	"karwan/api"
	"karwan/internal/model"
)

// BuildCustomer returns how a platform addresses a contact who has not written there yet.
// ok is false when the platform does not allow that, or the contact lacks the phone or address.
func BuildCustomer(channelType api.ChannelType, contact model.Contact) (customer Customer, ok bool) {
	digits := strings.TrimPrefix(contact.Phone, "+")
	switch channelType {
	case api.ChannelTypeWhatsappCloud:
		return Customer{ExternalIDs: []string{digits}, Handle: contact.Phone}, digits != ""
	case api.ChannelTypeWhatsappQR:
		return Customer{ExternalIDs: []string{digits + "@s.whatsapp.net"}, Handle: contact.Phone}, digits != ""
	case api.ChannelTypeEmail:
		return Customer{ExternalIDs: []string{contact.Email}, Handle: contact.Email}, contact.Email != ""
	default:
		return Customer{}, false
	}
}
