package netguard

import (
	"net"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/require"
)

func dialOwnListener(t *testing.T, allowedNetworks ...netip.Prefix) error {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	connection, err := NewDialer(allowedNetworks).DialContext(t.Context(), "tcp", listener.Addr().String())
	if err != nil {
		return err
	}
	return connection.Close()
}

func TestDialer_RefusesAPrivateAddress(t *testing.T) {
	require.True(t, IsProhibited(dialOwnListener(t)))
}

func TestDialer_ReachesAnAllowedNetwork(t *testing.T) {
	require.NoError(t, dialOwnListener(t, netip.MustParsePrefix("127.0.0.0/8")))
}
