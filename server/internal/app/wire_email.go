package app

import (
	"crypto/x509"

	"karwan/api"
	"karwan/internal/channel/email"
	"karwan/internal/netguard"
)

// EmailOptions replaces parts of the e-mail channel's wiring.
type EmailOptions struct {
	// MailRootCAs replaces the system's root certificates for connected mailboxes.
	MailRootCAs *x509.CertPool
}

func (a *App) wireEmail() {
	a.Registry.Connectors[api.ChannelTypeEmail] = &email.Connector{
		Dialer:  netguard.NewDialer(a.config.AllowedPrivateNetworks),
		RootCAs: a.options.MailRootCAs,
		Logger:  a.Resources.Logger,
	}
}
