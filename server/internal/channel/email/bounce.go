package email

import (
	"regexp"

	"github.com/jhillyerd/enmime/v2"

	"karwan/api"
	"karwan/internal/channel"
)

var (
	failedActionPattern = regexp.MustCompile(`(?im)^Action:\s*failed`)
	returnedIDPattern   = regexp.MustCompile(`(?im)^Message-ID:\s*<\S+>`)
)

// parseDeliveryReport reads a delivery report about a message that Karwan sent. The event is nil
// for a report of a delay or of a success.
func parseDeliveryReport(envelope *enmime.Envelope) (event channel.Event, isOwnReport bool) {
	status := envelope.Root.DepthMatchFirst(func(part *enmime.Part) bool {
		return part.ContentType == "message/delivery-status" || part.ContentType == "message/global-delivery-status"
	})
	if status == nil && envelope.GetHeader("X-Failed-Recipients") == "" {
		return nil, false
	}
	messageID := findReturnedMessageID(envelope)
	key, isOwnReport := parseMessageKey(messageID)
	if !isOwnReport || status != nil && !failedActionPattern.Match(status.Content) {
		return nil, isOwnReport
	}
	return channel.Receipt{
		ExternalID: messageID,
		Key:        key,
		Status:     api.MessageStatusFailed,
		Failure:    channel.NewError(channel.ClassPermanent, api.ErrorCodeBounced, "the mail was returned as undeliverable"),
	}, true
}

// findReturnedMessageID reads the original header, which a report may omit, and otherwise In-Reply-To.
func findReturnedMessageID(envelope *enmime.Envelope) string {
	field := envelope.GetHeader("In-Reply-To")
	returned := envelope.Root.DepthMatchFirst(func(part *enmime.Part) bool { return returnedIDPattern.Match(part.Content) })
	if returned != nil {
		field = string(returnedIDPattern.Find(returned.Content))
	}
	if messageIDs := parseMessageIDs(field); len(messageIDs) > 0 {
		return messageIDs[0]
	}
	return ""
}
