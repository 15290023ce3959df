package email

import (
	"bytes"
	"regexp"
	"strings"

	"github.com/jhillyerd/enmime/v2"

	"karwan/internal/mail"
)

var (
	anyValuePattern = regexp.MustCompile(`\S`)
	// automationHeaders are the marks of RFC 3834 and of common responders and mailing lists.
	automationHeaders = map[string]*regexp.Regexp{
		"Auto-Submitted":           regexp.MustCompile(`(?i)^auto`),
		"Content-Type":             regexp.MustCompile(`(?i)^multipart/report`),
		"Precedence":               regexp.MustCompile(`(?i)bulk|list|junk|auto_reply`),
		"Return-Path":              regexp.MustCompile(`^<\s*>`),
		"X-Auto-Response-Suppress": regexp.MustCompile(`(?i)\b(all|autoreply)\b`),
		"List-Id":                  anyValuePattern,
		"List-Unsubscribe":         anyValuePattern,
		"X-Autoreply":              anyValuePattern,
		"X-Autorespond":            anyValuePattern,
		"X-Failed-Recipients":      anyValuePattern,
	}
	automatedSenderPattern = regexp.MustCompile(`^(mailer-daemon|postmaster|owner-.+|.+-request|(no|do[-_.]?not)[-_.]?reply([-+.].*)?)@`)
)

// isAutomated reports whether a program sent the mail, or only a program would read a reply.
func isAutomated(envelope *enmime.Envelope, replyAddress string) bool {
	return hasAutomationHeader(envelope) || automatedSenderPattern.MatchString(replyAddress)
}

func hasAutomationHeader(envelope *enmime.Envelope) bool {
	for name, pattern := range automationHeaders {
		if pattern.MatchString(envelope.GetHeader(name)) {
			return true
		}
	}
	return false
}

// containsSystemMail reports whether the mail is, quotes, forwards or returns one of Karwan's own
// codes, invitations or digests. In the inbox, an agent could read an admin's sign-in code.
func containsSystemMail(envelope *enmime.Envelope) bool {
	const bracketedPrefix = "<" + mail.SystemMessageIDPrefix
	for _, name := range []string{"Message-ID", "In-Reply-To", "References", "X-Forwarded-Message-Id"} {
		if strings.Contains(envelope.GetHeader(name), bracketedPrefix) {
			return true
		}
	}
	return envelope.Root.DepthMatchFirst(func(part *enmime.Part) bool {
		return bytes.Contains(part.Content, []byte(mail.SystemTextMarker)) || bytes.Contains(part.Content, []byte(bracketedPrefix))
	}) != nil
}
