// Package email connects a mailbox: it receives through IMAP IDLE and sends through SMTP.
package email

import (
	"context"
	"crypto/x509"
	"log/slog"
	"net"
	"strings"

	"karwan/internal/channel"
	"karwan/internal/mail"
)

// Connector implements channel.Connector and channel.Listener.
type Connector struct {
	// Dialer must come from netguard, because an admin names the hosts.
	Dialer *net.Dialer
	// RootCAs replaces the system's root certificates when it is not nil.
	RootCAs *x509.CertPool
	Logger  *slog.Logger
}

// ValidateAccount logs in to both servers, and sends nothing.
func (c *Connector) ValidateAccount(ctx context.Context, account channel.Account) (channel.Profile, error) {
	settings, err := parseSettings(account.Credentials)
	if err != nil {
		return channel.Profile{}, err
	}
	// The login gets all of the caller's time: after a wrong password, Dovecot delays the right one too.
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	if _, err := c.openMailbox(ctx, settings, inboxName, nil); err != nil {
		return channel.Profile{}, err
	}
	if err := c.newSMTPServer(settings).CheckLogin(ctx); err != nil {
		return channel.Profile{}, classifySMTPError(err)
	}
	// The login is what was proven. Anybody with a server of their own could claim the address.
	accountID := strings.ToLower(settings.imap.host + "/" + settings.username)
	return channel.Profile{ExternalAccountID: accountID, AccountName: settings.address}, nil
}

// SendMessage submits one mail and returns its Message-ID.
func (c *Connector) SendMessage(ctx context.Context, account channel.Account, message channel.OutboundMessage) (string, error) {
	settings, err := parseSettings(account.Credentials)
	if err != nil {
		return "", err
	}
	recipient, err := parseRecipientID(message.RecipientID)
	if err != nil {
		return "", err
	}
	composed := composeMail(settings.address, recipient, message)
	if err := c.newSMTPServer(settings).SubmitMessage(ctx, settings.address, recipient, composed); err != nil {
		return "", classifySMTPError(err)
	}
	return buildMessageID(message.Key, settings.address), nil
}

func (c *Connector) newSMTPServer(settings settings) mail.Server {
	return mail.Server{
		Host:        settings.smtp.host,
		Port:        settings.smtp.port,
		Username:    settings.username,
		Password:    settings.password,
		ImplicitTLS: settings.smtp.hasImplicitTLS,
		RequiresTLS: true,
		RootCAs:     c.RootCAs,
		Dialer:      c.Dialer,
	}
}
