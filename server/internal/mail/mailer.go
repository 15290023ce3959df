// Package mail sends Karwan's own mail (codes, invitations and digests), and holds the SMTP client
// that the e-mail channel shares.
package mail

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/url"
	"strings"
	"time"

	"gopkg.in/gomail.v2"
)

// These mark Karwan's own mail, so that a connected mailbox can keep it out of the inbox.
const (
	// SystemMessageIDPrefix starts the Message-ID, which replies and bounces repeat.
	SystemMessageIDPrefix = "karwan-system."
	// SystemTextMarker ends the text, which is all that remains in an inline forward.
	SystemTextMarker = "[Karwan-account-mail]"
)

const sendTimeout = 15 * time.Second

// Message is a plain-text mail to one recipient.
type Message struct {
	To      string
	Subject string
	Text    string
}

// Mailer sends Karwan's own mail.
type Mailer interface {
	Send(ctx context.Context, message Message) error
}

// SMTPMailer sends through the operator's SMTP server.
type SMTPMailer struct {
	server Server
	from   *netmail.Address
}

// NewSMTPMailer parses SMTP_URL and MAIL_FROM.
func NewSMTPMailer(smtpURL, mailFrom string) (*SMTPMailer, error) {
	from, err := netmail.ParseAddress(mailFrom)
	if err != nil {
		return nil, fmt.Errorf("MAIL_FROM must be an e-mail address, got %q", mailFrom)
	}
	defaultPorts := map[string]string{"smtp": "587", "smtps": "465"}
	parsed, err := url.Parse(smtpURL)
	if err != nil || parsed.Hostname() == "" || defaultPorts[parsed.Scheme] == "" {
		return nil, errors.New("SMTP_URL must have the form smtp://user:password@host:port, or smtps:// for implicit TLS")
	}
	password, _ := parsed.User.Password()
	port := cmp.Or(parsed.Port(), defaultPorts[parsed.Scheme])
	return &SMTPMailer{from: from, server: Server{
		Host:        parsed.Hostname(),
		Port:        port,
		Username:    parsed.User.Username(),
		Password:    password,
		ImplicitTLS: parsed.Scheme == "smtps" || port == defaultPorts["smtps"],
		Dialer:      &net.Dialer{},
	}}, nil
}

// Send submits message and returns when the SMTP server has accepted it.
func (m *SMTPMailer) Send(ctx context.Context, message Message) error {
	_, domain, _ := strings.Cut(m.from.Address, "@")
	composed := gomail.NewMessage()
	composed.SetAddressHeader("From", m.from.Address, cmp.Or(m.from.Name, "Karwan"))
	composed.SetAddressHeader("To", message.To, "")
	composed.SetHeader("Subject", message.Subject)
	composed.SetHeader("Message-ID", "<"+SystemMessageIDPrefix+rand.Text()+"@"+domain+">")
	composed.SetHeader("Auto-Submitted", "auto-generated")
	composed.SetBody("text/plain", message.Text+"\n\n"+SystemTextMarker)

	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	return m.server.SubmitMessage(ctx, m.from.Address, message.To, composed)
}
