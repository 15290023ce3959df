package email_test

import (
	"crypto/x509"
	"net/http"
	"net/netip"
	"strings"
	"testing"

	"github.com/emersion/go-imap/v2"
	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/test/standin/email"
	"karwan/test/standin/smtpsink"
	"karwan/test/testserver"
)

func (f *fixture) requireRefusal(credentials api.ChannelCredentials, expectedCode api.ErrorCode, expectedField string) {
	actual := f.postChannel(credentials).RequireError(http.StatusUnprocessableEntity, expectedCode)
	require.Equal(f.t, "credentials."+expectedField, api.ToValue(actual.Field))
}

func TestConnect_NamesWrongPassword(t *testing.T) {
	f := startUnconnected(t, nil)
	credentials := f.provider.GetCredentials()
	credentials.Password = new("wrong")

	f.requireRefusal(credentials, api.ErrorCodeCredentialsInvalid, "password")
}

func TestConnect_NamesWrongSecurity(t *testing.T) {
	f := startUnconnected(t, nil)
	credentials := f.provider.GetCredentials()
	credentials.SMTPSecurity = new(api.MailSecurityTLS)

	f.requireRefusal(credentials, api.ErrorCodeTLSFailed, "smtpSecurity")
}

func TestConnect_RefusesSMTPServerWithoutTLS(t *testing.T) {
	f := startUnconnected(t, nil)
	sink, err := smtpsink.Start(nil)
	require.NoError(t, err)
	defer sink.Close()
	credentials := f.provider.GetCredentials()
	credentials.SMTPPort = new(int(netip.MustParseAddrPort(strings.TrimPrefix(sink.URL, "smtp://")).Port()))

	f.requireRefusal(credentials, api.ErrorCodeTLSFailed, "smtpSecurity")
}

func TestConnect_RefusesUntrustedCertificate(t *testing.T) {
	f := startUnconnected(t, func(settings *testserver.Settings) { settings.Options.MailRootCAs = x509.NewCertPool() })

	f.requireRefusal(f.provider.GetCredentials(), api.ErrorCodeTLSFailed, "imapHost")
}

func TestConnect_RefusesPrivateAddressByDefault(t *testing.T) {
	f := startUnconnected(t, func(settings *testserver.Settings) { delete(settings.Environment, "ALLOWED_PRIVATE_NETWORKS") })

	f.requireRefusal(f.provider.GetCredentials(), api.ErrorCodeHostNotAllowed, "imapHost")
}

func TestConnect_DoesNotBlamePasswordForTemporaryRefusal(t *testing.T) {
	f := startUnconnected(t, nil)
	f.provider.SetFaults(email.Faults{LoginError: &imap.Error{Type: imap.StatusResponseTypeNo, Code: imap.ResponseCodeUnavailable, Text: "Busy"}})

	f.requireRefusal(f.provider.GetCredentials(), api.ErrorCodeHostUnreachable, "imapHost")
}

func TestConnect_AuthenticatesWithAuthLogin(t *testing.T) {
	f := startUnconnected(t, nil)
	f.provider.SetFaults(email.Faults{OffersOnlyAuthLogin: true})

	f.connect()

	require.Equal(t, ownAddress, f.channel.AccountName)
}
