package email

import (
	"io"
	"mime"
	"path"
	"slices"
	"strings"

	"gopkg.in/gomail.v2"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/language"
)

// A percent-encoded name of these lengths, in characters, fits SMTP's line limit of 998 bytes.
const (
	maxFileStemLength      = 70
	maxFileExtensionLength = 8
)

var unsubscribeLabel = language.Translation{
	En:  "To stop receiving these e-mails:",
	Ar:  "لإيقاف استلام هذه الرسائل:",
	Ckb: "بۆ ڕاگرتنی وەرگرتنی ئەم ئیمەیڵانە:",
	Tr:  "Bu e-postaları artık almak istemiyorsanız:",
	Ka:  "ამ წერილების გამოწერის გასაუქმებლად:",
}

// composeMail relies on gomail's SetHeader, which encodes any line break in a value.
func composeMail(from, to string, message channel.OutboundMessage) *gomail.Message {
	composed := gomail.NewMessage()
	composed.SetAddressHeader("From", from, "")
	composed.SetAddressHeader("To", to, "")
	composed.SetHeader("Message-ID", "<"+buildMessageID(message.Key, from)+">")
	composed.SetHeader("Subject", buildSubject(message))
	if references := listReferences(message); len(references) > 0 {
		composed.SetHeader("In-Reply-To", references[len(references)-1])
		composed.SetHeader("References", strings.Join(references, " "))
	}
	if message.Origin == api.MessageOriginAutomatic || message.Origin == api.MessageOriginAway {
		composed.SetHeader("Auto-Submitted", "auto-replied")
		composed.SetHeader("X-Auto-Response-Suppress", "OOF, AutoReply")
	}
	if message.UnsubscribeURL != "" {
		composed.SetHeader("List-Unsubscribe", "<"+message.UnsubscribeURL+">")
		composed.SetHeader("List-Unsubscribe-Post", "List-Unsubscribe=One-Click")
		composed.SetHeader("Precedence", "bulk")
	}
	composed.SetBody("text/plain", buildBody(message))
	for _, file := range message.Files {
		attachFile(composed, file)
	}
	return composed
}

func buildSubject(message channel.OutboundMessage) string {
	subject := language.CollapseSpaces(message.Subject)
	isReply := len(message.ThreadExternalIDs) > 0 && message.Origin != api.MessageOriginCampaign
	if isReply && !strings.HasPrefix(strings.ToLower(subject), "re:") {
		return "Re: " + subject
	}
	return subject
}

// listReferences returns the thread's IDs in angle brackets. The last is the mail that is answered.
func listReferences(message channel.OutboundMessage) []string {
	messageIDs := slices.Clone(message.ThreadExternalIDs)
	if quoted := message.ReplyTo; quoted != nil {
		messageIDs = slices.DeleteFunc(messageIDs, func(messageID string) bool { return messageID == quoted.ExternalID })
		messageIDs = append(messageIDs, quoted.ExternalID)
	}
	return api.ToArray(messageIDs, func(messageID string) string { return "<" + messageID + ">" })
}

func buildBody(message channel.OutboundMessage) string {
	body := message.Text
	if quoted := message.ReplyTo; quoted != nil && quoted.Text != "" {
		body += "\n\n> " + strings.ReplaceAll(quoted.Text, "\n", "\n> ")
	}
	if message.UnsubscribeURL != "" {
		body += "\n\n" + unsubscribeLabel.Localize(language.DetectLocale(message.Text, "")) + "\n" + message.UnsubscribeURL
	}
	return body
}

// attachFile sets the part's headers itself, because gomail writes a file's name into them unescaped.
func attachFile(composed *gomail.Message, file channel.OutboundFile) {
	extension := path.Ext(file.Name)
	name := language.TruncateText(strings.TrimSuffix(file.Name, extension), maxFileStemLength) +
		language.TruncateText(extension, maxFileExtensionLength)
	composed.Attach(name,
		gomail.SetHeader(map[string][]string{
			"Content-Type":        {mime.FormatMediaType(file.MIME, map[string]string{"name": name})},
			"Content-Disposition": {mime.FormatMediaType("attachment", map[string]string{"filename": name})},
		}),
		gomail.SetCopyFunc(func(writer io.Writer) error {
			_, err := writer.Write(file.Content)
			return err
		}))
}
