package email

import (
	"cmp"
	"strconv"
	"strings"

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
	address, err := apperror.RequireText("credentials.address", api.ToValue(credentials.Address))
	if err != nil {
		return settings{}, err
	}
	address, ok := mail.NormalizeAddress(address)
	if !ok {
		return settings{}, apperror.NewForField("credentials.address", api.ErrorCodeInvalidEmail, "credentials.address must be an e-mail address")
	}
	parsed := settings{
		address:  address,
		username: cmp.Or(strings.TrimSpace(api.ToValue(credentials.Username)), address),
		password: api.ToValue(credentials.Password),
	}
	if _, err := apperror.RequireText(passwordField, parsed.password); err != nil {
		return settings{}, err
	}
	if parsed.imap, err = imapProtocol.parseEndpoint(credentials.IMAPHost, credentials.IMAPPort, credentials.IMAPSecurity); err != nil {
		return settings{}, err
	}
	parsed.smtp, err = smtpProtocol.parseEndpoint(credentials.SMTPHost, credentials.SMTPPort, credentials.SMTPSecurity)
	return parsed, err
}

// parseEndpoint derives a missing security from the port, and a missing port from the security.
func (p protocol) parseEndpoint(host *string, port *int, security *api.MailSecurity) (endpoint, error) {
	hostName, err := apperror.RequireText(p.hostField, api.ToValue(host))
	hasImplicitTLS := cmp.Or(api.ToValue(security), p.getPortSecurity(api.ToValue(port))) == api.MailSecurityTLS
	defaultPort := p.startTLSPort
	if hasImplicitTLS {
		defaultPort = p.implicitTLSPort
	}
	return endpoint{host: hostName, port: strconv.Itoa(cmp.Or(api.ToValue(port), defaultPort)), hasImplicitTLS: hasImplicitTLS}, err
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
