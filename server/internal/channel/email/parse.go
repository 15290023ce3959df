package email

import (
	"bytes"
	"cmp"
	"errors"
	"strings"
	"time"

	"github.com/inbucket/html2text"
	"github.com/jhillyerd/enmime/v2"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/language"
)

const (
	maxPartCount = 200
	// maxBodyLength, in characters, bounds the work of converting HTML and of trimming quotes.
	maxBodyLength = 300000
)

var (
	errMalformedMail = errors.New("the mail is not valid MIME")
	errNoSender      = errors.New("the mail has no sender address")
)

// Detection is off because it would override a correctly declared charset.
var mimeParser = enmime.NewParser(
	enmime.DisableCharacterDetection(true),
	enmime.DisableTextConversion(true),
	enmime.SkipMalformedParts(true),
	enmime.MaxMIMEParts(maxPartCount),
	enmime.MaxStoredPartErrors(1),
)

// fetchedMail is a mail as the IMAP server returned it.
type fetchedMail struct {
	location location
	// receivedAt is the server's INTERNALDATE. The Date header is whatever the sender claims.
	receivedAt   time.Time
	content      []byte
	isHeaderOnly bool
}

// parseMail returns the event for a mail of the account ownAddress, or nil when the mail stays out of the inbox.
func parseMail(fetched fetchedMail, ownAddress string) (channel.Event, error) {
	envelope, err := mimeParser.ReadEnvelope(bytes.NewReader(fetched.content))
	if err != nil || fetched.isHeaderOnly {
		fetched.isHeaderOnly = true
		if envelope, err = readHeaderOnly(fetched.content); err != nil {
			return nil, errMalformedMail // The parser's error can quote the mail.
		}
	}
	switch {
	case containsSystemMail(envelope):
		return nil, nil
	case fetched.location.Mailbox != inboxName:
		return parseSentMail(fetched, envelope, ownAddress), nil
	}
	if receipt, isOwnReport := parseDeliveryReport(envelope); isOwnReport {
		return receipt, nil
	}
	customer, ok := findSender(envelope, ownAddress)
	if !ok {
		return nil, errNoSender
	}
	message := buildMessage(fetched, envelope, customer)
	message.IsAutomated = isAutomated(envelope, customer.Handle) || findAddress(envelope, "From", "").Address == ownAddress
	return message, nil
}

// readHeaderOnly parses a mail as if it had no body.
func readHeaderOnly(content []byte) (*enmime.Envelope, error) {
	// Of two Content-Type fields the parser reads the first.
	header := bytes.NewBufferString("Content-Type: text/plain; charset=utf-8\r\n")
	for line := range bytes.Lines(content) {
		if len(bytes.TrimRight(line, "\r\n")) == 0 {
			break
		}
		header.Write(line)
	}
	header.WriteString("\r\n")
	return mimeParser.ReadEnvelope(header)
}

// parseSentMail returns a person's reply from another mail client as an echo. The server's copy of
// a mail that Karwan sent proves that the mail left.
func parseSentMail(fetched fetchedMail, envelope *enmime.Envelope, ownAddress string) channel.Event {
	messageID := getMessageID(envelope, fetched.content)
	if key, ok := parseMessageKey(messageID); ok {
		return channel.Receipt{ExternalID: messageID, Key: key, Status: api.MessageStatusSent}
	}
	recipient := findAddress(envelope, "To", ownAddress)
	if recipient.Address == "" || len(listThreadIDs(envelope)) == 0 || hasAutomationHeader(envelope) {
		return nil
	}
	message := buildMessage(fetched, envelope, newCustomer(recipient))
	message.IsEcho = true
	return message
}

func buildMessage(fetched fetchedMail, envelope *enmime.Envelope, customer channel.Customer) channel.InboundMessage {
	fullText, err := extractText(envelope)
	message := channel.InboundMessage{
		ExternalID:        getMessageID(envelope, fetched.content),
		Customer:          customer,
		SentAt:            fetched.receivedAt,
		ContentType:       api.ContentTypeText,
		Subject:           language.CollapseSpaces(language.SanitizeText(envelope.GetHeader("Subject"))),
		Text:              trimQuotes(fullText),
		Attachments:       listAttachments(envelope, fetched.location),
		ThreadExternalIDs: listThreadIDs(envelope),
	}
	switch {
	case fetched.isHeaderOnly || err != nil:
		message.ContentType = api.ContentTypeUnsupported
	case message.Text != fullText:
		message.FullText = fullText
	case message.Text == "" && len(message.Attachments) > 0:
		message.ContentType = api.ContentType(message.Attachments[0].Kind)
	default:
		// Some people write their whole question in the subject.
		message.Text = cmp.Or(message.Text, message.Subject)
	}
	return message
}

func extractText(envelope *enmime.Envelope) (text string, err error) {
	if text = envelope.Text; strings.TrimSpace(text) == "" {
		text, err = html2text.FromString(language.TruncateText(envelope.HTML, maxBodyLength))
	}
	return strings.TrimSpace(strings.ReplaceAll(language.TruncateText(text, maxBodyLength), "\r\n", "\n")), err
}
