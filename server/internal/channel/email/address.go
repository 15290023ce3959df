package email

import (
	"cmp"
	netmail "net/mail"
	"strings"

	"github.com/jhillyerd/enmime/v2"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/mail"
)

// unverifiedPrefix starts the external ID of an address that a mail only claims. It keeps such a
// mail out of the contact and the threads of the address's real owner.
const unverifiedPrefix = "unverified:"

// findAddress returns the first valid address of a header other than excluded, or the zero value.
func findAddress(envelope *enmime.Envelope, header, excluded string) netmail.Address {
	listed, _ := envelope.AddressList(header) // A missing or malformed header has no address.
	for _, candidate := range listed {
		if address, ok := mail.NormalizeAddress(candidate.Address); ok && address != excluded {
			return netmail.Address{Name: candidate.Name, Address: address}
		}
	}
	return netmail.Address{}
}

// findSender returns the person whom a reply reaches, so the address that the team sees is always
// the one that it writes to.
func findSender(envelope *enmime.Envelope, ownAddress string) (customer channel.Customer, ok bool) {
	from, replyTo := findAddress(envelope, "From", ""), findAddress(envelope, "Reply-To", ownAddress)
	switch {
	case replyTo.Address != "" && replyTo.Address != from.Address:
		return newUnverifiedCustomer(replyTo), true
	case from.Address == "" || hasFailedDMARC(envelope):
		claimed := cmp.Or(from, findAddress(envelope, "Sender", ""))
		return newUnverifiedCustomer(claimed), claimed.Address != ""
	}
	return newCustomer(from), true
}

func hasFailedDMARC(envelope *enmime.Envelope) bool {
	results := strings.Join(envelope.GetHeaderValues("Authentication-Results"), ";")
	return strings.Contains(strings.ToLower(results), "dmarc=fail")
}

func newCustomer(address netmail.Address) channel.Customer {
	return channel.Customer{ExternalIDs: []string{address.Address}, ProfileName: address.Name, Handle: address.Address, Email: address.Address}
}

func newUnverifiedCustomer(address netmail.Address) channel.Customer {
	return channel.Customer{ExternalIDs: []string{unverifiedPrefix + address.Address}, ProfileName: address.Name, Handle: address.Address}
}

func parseRecipientID(recipientID string) (string, error) {
	address, ok := mail.NormalizeAddress(strings.TrimPrefix(recipientID, unverifiedPrefix))
	if !ok {
		return "", channel.NewError(channel.ClassPermanent, api.ErrorCodeRecipientUnreachable, "the recipient is not an e-mail address")
	}
	return address, nil
}
