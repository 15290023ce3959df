package email

import (
	"crypto/sha256"
	"fmt"
	"regexp"
	"strings"

	"github.com/jhillyerd/enmime/v2"
)

const (
	// ownMessageIDPrefix starts the Message-ID of a message from the inbox. OutboundMessage.Key follows it.
	ownMessageIDPrefix = "karwan."
	maxThreadIDCount   = 50
)

// messageIDPattern allows printable ASCII without spaces and angle brackets, so a match is safe in a header.
var messageIDPattern = regexp.MustCompile(`<([!-;=?-~]{1,400})>`)

func buildMessageID(key, ownAddress string) string {
	return ownMessageIDPrefix + key + ownAddress[strings.LastIndex(ownAddress, "@"):]
}

func parseMessageKey(messageID string) (key string, ok bool) {
	localPart, _, _ := strings.Cut(messageID, "@")
	return strings.CutPrefix(localPart, ownMessageIDPrefix)
}

// parseMessageIDs returns the IDs in a header's value, without their angle brackets.
func parseMessageIDs(value string) []string {
	var messageIDs []string
	for _, match := range messageIDPattern.FindAllStringSubmatch(value, -1) {
		messageIDs = append(messageIDs, match[1])
	}
	return messageIDs
}

// getMessageID derives an ID from the content of a mail that has none, so that it is stored once.
func getMessageID(envelope *enmime.Envelope, content []byte) string {
	if messageIDs := parseMessageIDs(envelope.GetHeader("Message-ID")); len(messageIDs) > 0 {
		return messageIDs[0]
	}
	return fmt.Sprintf("%x@karwan.invalid", sha256.Sum256(content))
}

// listThreadIDs returns the latest mails that envelope refers to.
func listThreadIDs(envelope *enmime.Envelope) []string {
	messageIDs := parseMessageIDs(envelope.GetHeader("References") + envelope.GetHeader("In-Reply-To"))
	return messageIDs[max(0, len(messageIDs)-maxThreadIDCount):]
}
