package email

import (
	"context"
	"net"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/channel"
)

// startClosingServer returns an account whose IMAP server closes a connection at once, as one that is restarting does.
func startClosingServer(t *testing.T) channel.Account {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	go func() {
		if connection, err := listener.Accept(); err == nil {
			_ = connection.Close()
		}
	}()
	return channel.Account{Credentials: api.ChannelCredentials{
		Address: new(ownAddress), IMAPHost: new("127.0.0.1"), IMAPPort: new(listener.Addr().(*net.TCPAddr).Port),
	}}
}

func TestListen_TreatsInterruptedHandshakeAsRetryable(t *testing.T) {
	err := (&Connector{Dialer: &net.Dialer{}}).Listen(t.Context(), startClosingServer(t), nil)

	require.Equal(t, channel.ClassRetryable, channel.ClassifyError(err).Class)
}

func TestValidateAccount_GivesLoginAllOfCallersTime(t *testing.T) {
	expected := time.Now().Add(time.Hour)
	ctx, cancel := context.WithDeadline(t.Context(), expected)
	defer cancel()
	var actual time.Time
	dialer := &net.Dialer{ControlContext: func(ctx context.Context, _, _ string, _ syscall.RawConn) error {
		actual, _ = ctx.Deadline()
		return nil
	}}

	_, err := (&Connector{Dialer: dialer}).ValidateAccount(ctx, startClosingServer(t))

	require.Error(t, err)
	require.Equal(t, expected, actual)
}
