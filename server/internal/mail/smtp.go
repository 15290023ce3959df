package mail

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"io"
	"net"
	"net/smtp"
)

// Server is an SMTP submission server. gomail's own dialer has no deadline and hides reply codes,
// so messages are composed with gomail and written to net/smtp.
type Server struct {
	Host     string
	Port     string
	Username string
	Password string
	// ImplicitTLS starts with a TLS handshake. Otherwise STARTTLS is used when the server offers it.
	ImplicitTLS bool
	Dialer      *net.Dialer
}

// Session is an authenticated SMTP connection.
type Session struct {
	client *smtp.Client
}

// Connect opens a session, which ends when ctx does.
func (s Server) Connect(ctx context.Context) (*Session, error) {
	connection, err := s.Dialer.DialContext(ctx, "tcp", net.JoinHostPort(s.Host, s.Port))
	if err != nil {
		return nil, fmt.Errorf("connect to SMTP server: %w", err)
	}
	context.AfterFunc(ctx, func() { _ = connection.Close() })
	client, err := s.startSession(connection)
	if err != nil {
		return nil, errors.Join(fmt.Errorf("start SMTP session: %w", err), connection.Close())
	}
	return &Session{client: client}, nil
}

func (s Server) startSession(connection net.Conn) (*smtp.Client, error) {
	tlsConfig := &tls.Config{ServerName: s.Host, MinVersion: tls.VersionTLS12}
	if s.ImplicitTLS {
		connection = tls.Client(connection, tlsConfig)
	}
	client, err := smtp.NewClient(connection, s.Host)
	if err != nil {
		return nil, err
	}
	if offersTLS, _ := client.Extension("STARTTLS"); offersTLS && !s.ImplicitTLS {
		if err := client.StartTLS(tlsConfig); err != nil {
			return nil, err
		}
	}
	if s.Username == "" {
		return client, nil
	}
	// PlainAuth refuses to send the password without TLS, except to localhost.
	return client, client.Auth(smtp.PlainAuth("", s.Username, s.Password, s.Host))
}

// Submit sends one message.
func (s *Session) Submit(from, to string, message io.WriterTo) error {
	if err := s.client.Mail(from); err != nil {
		return fmt.Errorf("SMTP MAIL: %w", err)
	}
	if err := s.client.Rcpt(to); err != nil {
		return fmt.Errorf("SMTP RCPT: %w", err)
	}
	body, err := s.client.Data()
	if err != nil {
		return fmt.Errorf("SMTP DATA: %w", err)
	}
	if _, err := message.WriteTo(body); err != nil {
		return fmt.Errorf("write message: %w", err)
	}
	return body.Close()
}

// Close ends the session.
func (s *Session) Close() {
	_ = s.client.Close()
}
