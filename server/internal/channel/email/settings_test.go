package email

import (
	"testing"

	"github.com/stretchr/testify/require"

	"karwan/api"
)

func TestParseSettings_AppliesDefaults(t *testing.T) {
	actual, err := parseSettings(api.ChannelCredentials{Address: new("Sales@Zagros.example")})

	require.NoError(t, err)
	require.Equal(t, settings{
		address: ownAddress, username: ownAddress, imap: endpoint{port: "993", hasImplicitTLS: true}, smtp: endpoint{port: "587"},
	}, actual)
}

func TestParseEndpoint_DerivesSecurityFromPort(t *testing.T) {
	require.False(t, imapProtocol.parseEndpoint(nil, new(143), nil).hasImplicitTLS)
	require.True(t, smtpProtocol.parseEndpoint(nil, new(465), nil).hasImplicitTLS)
}

func TestParseEndpoint_DerivesPortFromSecurity(t *testing.T) {
	require.Equal(t, "143", imapProtocol.parseEndpoint(nil, nil, new(api.MailSecurityStarttls)).port)
	require.Equal(t, "465", smtpProtocol.parseEndpoint(nil, nil, new(api.MailSecurityTLS)).port)
}
