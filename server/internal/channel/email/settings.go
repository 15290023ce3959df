package email

import (
	"cmp"
	"strconv"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/mail"
)

const passwordField = "credentials.password"

// protocol holds the conventions of IMAP or SMTP.
type protocol struct {
	hostField, securityField      string
	implicitTLSPort, startTLSPort int
	defaultSecurity               api.MailSecurity
}

var (
	imapProtocol = protocol{
		hostField: "credentials.imapHost", securityField: "credentials.imapSecurity",
		implicitTLSPort: 993, startTLSPort: 143, defaultSecurity: api.MailSecurityTLS,
	}
	smtpProtocol = protocol{
		hostField: "credentials.smtpHost", securityField: "credentials.smtpSecurity",
		implicitTLSPort: 465, startTLSPort: 587, defaultSecurity: api.MailSecurityStarttls,
	}
)

type endpoint struct {
	host, port     string
	hasImplicitTLS bool
}

// settings are a mailbox's credentials with the defaults applied.
type settings struct {
	address, username, password string
	imap, smtp                  endpoint
}

func parseSettings(credentials api.ChannelCredentials) (settings, error) {
	address, ok := mail.NormalizeAddress(api.ToValue(credentials.Address))
	if !ok {
		return settings{}, apperror.NewForField("credentials.address", api.ErrorCodeInvalidEmail, "credentials.address must be an e-mail address")
	}
	return settings{
		address:  address,
		username: cmp.Or(api.ToValue(credentials.Username), address),
		password: api.ToValue(credentials.Password),
		imap:     imapProtocol.parseEndpoint(credentials.IMAPHost, credentials.IMAPPort, credentials.IMAPSecurity),
		smtp:     smtpProtocol.parseEndpoint(credentials.SMTPHost, credentials.SMTPPort, credentials.SMTPSecurity),
	}, nil
}

// parseEndpoint derives a missing security from the port, and a missing port from the security.
func (p protocol) parseEndpoint(host *string, port *int, security *api.MailSecurity) endpoint {
	hasImplicitTLS := cmp.Or(api.ToValue(security), p.getPortSecurity(api.ToValue(port))) == api.MailSecurityTLS
	defaultPort := p.startTLSPort
	if hasImplicitTLS {
		defaultPort = p.implicitTLSPort
	}
	return endpoint{host: api.ToValue(host), port: strconv.Itoa(cmp.Or(api.ToValue(port), defaultPort)), hasImplicitTLS: hasImplicitTLS}
}

func (p protocol) getPortSecurity(port int) api.MailSecurity {
	switch port {
	case p.implicitTLSPort:
		return api.MailSecurityTLS
	case p.startTLSPort:
		return api.MailSecurityStarttls
	}
	return p.defaultSecurity
}
