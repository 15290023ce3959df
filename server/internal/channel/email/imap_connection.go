package email

import (
	"context"
	"crypto/tls"
	"net"
	"time"

	"github.com/emersion/go-imap/v2/imapclient"
)

// inactivityTimeout exceeds pollInterval, so only a server that stopped answering reaches it.
const inactivityTimeout = 3 * time.Minute

// monitoredConnection closes itself when nothing arrives for inactivityTimeout. imapclient waits for
// a response without a deadline, and overwrites any deadline that its caller sets.
type monitoredConnection struct {
	net.Conn
	timer *time.Timer
}

func (c monitoredConnection) Read(buffer []byte) (int, error) {
	c.timer.Reset(inactivityTimeout)
	defer c.timer.Stop()
	return c.Conn.Read(buffer)
}

// connectIMAP returns an authenticated client, which is closed when ctx ends.
func (c *Connector) connectIMAP(ctx context.Context, settings settings, handler *imapclient.UnilateralDataHandler) (*imapclient.Client, error) {
	connection, err := c.Dialer.DialContext(ctx, "tcp", net.JoinHostPort(settings.imap.host, settings.imap.port))
	if err != nil {
		return nil, imapProtocol.classifyConnectionError(err)
	}
	closeConnection := func() { _ = connection.Close() }
	context.AfterFunc(ctx, closeConnection)
	monitored := monitoredConnection{Conn: connection, timer: time.AfterFunc(inactivityTimeout, closeConnection)}

	client, err := startTLSClient(monitored, settings.imap, &imapclient.Options{
		TLSConfig:             &tls.Config{ServerName: settings.imap.host, RootCAs: c.RootCAs},
		UnilateralDataHandler: handler,
	})
	if err != nil {
		return nil, imapProtocol.classifyTLSError(err)
	}
	if err := client.Login(settings.username, settings.password).Wait(); err != nil {
		return nil, classifyLoginError(err)
	}
	return client, nil
}

func startTLSClient(connection net.Conn, server endpoint, options *imapclient.Options) (*imapclient.Client, error) {
	if !server.hasImplicitTLS {
		return imapclient.NewStartTLS(connection, options)
	}
	secured := tls.Client(connection, options.TLSConfig)
	if err := secured.Handshake(); err != nil {
		return nil, err
	}
	return imapclient.New(secured, options), nil
}
