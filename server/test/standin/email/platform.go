// Package email is a stand-in mail provider with one mailbox: an IMAP server with implicit TLS and
// an SMTP submission server with STARTTLS, both on loopback.
package email

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"
	"io"
	"log"
	"net"
	"net/textproto"
	"strconv"
	"sync"
	"time"

	"github.com/emersion/go-imap/v2/imapserver"

	"karwan/api"
	"karwan/test/standin"
)

const (
	host         = "127.0.0.1"
	setupTimeout = 30 * time.Second
	pollInterval = 50 * time.Millisecond
)

// Clients drop their connections without LOGOUT or QUIT, which both servers would log.
var discardLogger = log.New(io.Discard, "", 0)

// Options describes the mailbox.
type Options struct {
	Address string
	// A zero port is a free one. With fixed ports, a stored channel still works after a restart.
	IMAPPort, SMTPPort int
}

// Faults are the ways in which the provider misbehaves. The zero value is a healthy provider.
type Faults struct {
	// LoginError answers IMAP LOGIN, and makes SMTP AUTH fail.
	LoginError error
	// SentSelectError answers SELECT and EXAMINE of the sent mailbox.
	SentSelectError error
	// BodyFetchError answers the FETCH of a whole mail.
	BodyFetchError error
	// RecipientError and DataError answer SMTP RCPT and the end of DATA.
	RecipientError, DataError error
	// DropsConnectionAfterData takes the mail, and closes the connection instead of replying.
	DropsConnectionAfterData bool
	OffersOnlyAuthLogin      bool
	ListsOnlyInbox           bool
}

// Platform implements standin.Platform.
type Platform struct {
	standin.Transcript
	// RootCAs holds the certificate of both servers.
	RootCAs *x509.CertPool

	options  Options
	password string
	store    *mailStore
	closers  []io.Closer

	mutex      sync.Mutex
	faults     Faults
	lastHeader textproto.MIMEHeader
}

// Start runs both servers until Close.
func Start(options Options) (*Platform, error) {
	certificate, err := createCertificate()
	if err != nil {
		return nil, err
	}
	platform := &Platform{RootCAs: x509.NewCertPool(), options: options, password: standin.DeriveSecret(options.Address, "password")}
	platform.RootCAs.AddCert(certificate.Leaf)
	if platform.store, err = newMailStore(options.Address, platform.password); err != nil {
		return nil, err
	}
	tlsConfig := &tls.Config{Certificates: []tls.Certificate{certificate}}
	if err := errors.Join(platform.startIMAP(tlsConfig), platform.startSMTP(tlsConfig)); err != nil {
		platform.Close()
		return nil, err
	}
	return platform, nil
}

// Close stops both servers.
func (p *Platform) Close() {
	for _, closer := range p.closers {
		_ = closer.Close()
	}
}

// GetOptions returns the options with which Start gives the same credentials again.
func (p *Platform) GetOptions() Options {
	return p.options
}

// GetCredentials implements standin.Platform.
func (p *Platform) GetCredentials() api.ChannelCredentials {
	return api.ChannelCredentials{
		Address: new(p.options.Address), Password: new(p.password),
		IMAPHost: new(host), IMAPPort: new(p.options.IMAPPort),
		SMTPHost: new(host), SMTPPort: new(p.options.SMTPPort),
	}
}

// CompleteSetup waits until the connector is in IDLE. It would take an earlier mail with a past
// SentAt for one from before the connection.
func (p *Platform) CompleteSetup(ctx context.Context, created api.Channel) error {
	ctx, cancel := context.WithTimeout(ctx, setupTimeout)
	defer cancel()
	for created.Status == api.ChannelStatusConnected && p.store.idleCount.Load() == 0 {
		select {
		case <-ctx.Done():
			return fmt.Errorf("wait for an IMAP client to start IDLE: %w", ctx.Err())
		case <-time.After(pollInterval):
		}
	}
	return nil
}

// SetFaults replaces the provider's faults.
func (p *Platform) SetFaults(faults Faults) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.faults = faults
}

// RevokeCredentials makes both servers refuse the password.
func (p *Platform) RevokeCredentials() {
	p.SetFaults(Faults{LoginError: imapserver.ErrAuthFailed})
}

// RestoreCredentials undoes RevokeCredentials.
func (p *Platform) RestoreCredentials() {
	p.SetFaults(Faults{})
}

func (p *Platform) getFaults() Faults {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.faults
}

// listen stores the bound port in *port.
func (p *Platform) listen(port *int) (net.Listener, error) {
	listener, err := net.Listen("tcp", net.JoinHostPort(host, strconv.Itoa(*port)))
	if err != nil {
		return nil, err
	}
	*port = listener.Addr().(*net.TCPAddr).Port
	p.closers = append(p.closers, listener)
	return listener, nil
}
