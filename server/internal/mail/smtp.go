package mail

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"
	"io"
	"net"
	"net/smtp"
	"net/textproto"
	"slices"
	"strings"
)

// Stage is a step of an SMTP session.
type Stage string

// The stages of a session, in order. Only in StageCommit can the server have taken the message.
const (
	StageConnect   Stage = "connect"
	StageTLS       Stage = "TLS"
	StageAuth      Stage = "AUTH"
	StageSender    Stage = "MAIL"
	StageRecipient Stage = "RCPT"
	StageData      Stage = "DATA"
	StageCommit    Stage = "end of DATA"
)

// ErrNoPasswordAuth means that the server offers neither AUTH PLAIN nor AUTH LOGIN.
var ErrNoPasswordAuth = errors.New("the server offers neither AUTH PLAIN nor AUTH LOGIN")

// SMTPError is a failed step of a session.
type SMTPError struct {
	Stage Stage
	Err   error
}

// Error omits the text of the server's reply, which can repeat addresses and content.
func (e *SMTPError) Error() string {
	if code := e.GetReplyCode(); code != 0 {
		return fmt.Sprintf("SMTP %s: reply code %d", e.Stage, code)
	}
	return fmt.Sprintf("SMTP %s: %.200v", e.Stage, e.Err)
}

func (e *SMTPError) Unwrap() error { return e.Err }

// GetReplyCode returns the server's reply code, or 0 when it did not reply.
func (e *SMTPError) GetReplyCode() int {
	if reply, ok := errors.AsType[*textproto.Error](e.Err); ok {
		return reply.Code
	}
	return 0
}

// Server is an SMTP submission server. gomail's own dialer has no deadline and hides reply codes,
// so messages are composed with gomail and written to net/smtp. Every error is an *SMTPError.
type Server struct {
	Host     string
	Port     string
	Username string
	Password string
	// ImplicitTLS starts with a TLS handshake. Otherwise STARTTLS is used when the server offers it.
	ImplicitTLS bool
	// RequiresTLS refuses a server that does not offer STARTTLS.
	RequiresTLS bool
	// RootCAs replaces the system's root certificates when it is not nil.
	RootCAs *x509.CertPool
	Dialer  *net.Dialer
}

// CheckLogin connects and authenticates, and sends nothing.
func (s Server) CheckLogin(ctx context.Context) error {
	return s.runSession(ctx, func(*smtp.Client) error { return nil })
}

// SubmitMessage returns nil when the server has accepted message.
func (s Server) SubmitMessage(ctx context.Context, from, to string, message io.WriterTo) error {
	return s.runSession(ctx, func(client *smtp.Client) error {
		if err := client.Mail(from); err != nil {
			return wrapError(StageSender, err)
		}
		if err := client.Rcpt(to); err != nil {
			return wrapError(StageRecipient, err)
		}
		body, err := client.Data()
		if err != nil {
			return wrapError(StageData, err)
		}
		if _, err := message.WriteTo(body); err != nil {
			return wrapError(StageData, err)
		}
		return wrapError(StageCommit, body.Close())
	})
}

func (s Server) runSession(ctx context.Context, run func(*smtp.Client) error) error {
	connection, err := s.Dialer.DialContext(ctx, "tcp", net.JoinHostPort(s.Host, s.Port))
	if err != nil {
		return wrapError(StageConnect, err)
	}
	defer connection.Close()
	defer context.AfterFunc(ctx, func() { _ = connection.Close() })()

	client, err := s.startClient(ctx, connection)
	if err != nil {
		return err
	}
	if err := s.authenticate(client); err != nil {
		return wrapError(StageAuth, err)
	}
	return run(client)
}

func (s Server) startClient(ctx context.Context, connection net.Conn) (*smtp.Client, error) {
	tlsConfig := &tls.Config{ServerName: s.Host, RootCAs: s.RootCAs}
	if s.ImplicitTLS {
		secured := tls.Client(connection, tlsConfig)
		if err := secured.HandshakeContext(ctx); err != nil {
			return nil, wrapError(StageTLS, err)
		}
		connection = secured
	}
	client, err := smtp.NewClient(connection, s.Host)
	if err != nil {
		return nil, wrapError(StageConnect, err)
	}
	// Extension would hide a failed EHLO.
	if err := client.Hello("localhost"); err != nil {
		return nil, wrapError(StageConnect, err)
	}
	if offersTLS, _ := client.Extension("STARTTLS"); !s.ImplicitTLS && (offersTLS || s.RequiresTLS) {
		return client, wrapError(StageTLS, client.StartTLS(tlsConfig))
	}
	return client, nil
}

func (s Server) authenticate(client *smtp.Client) error {
	if s.Username == "" {
		return nil
	}
	// PlainAuth refuses to send the password without TLS, except to localhost.
	plain := smtp.PlainAuth("", s.Username, s.Password, s.Host)
	_, offered := client.Extension("AUTH")
	switch mechanisms := strings.Fields(strings.ToUpper(offered)); {
	case slices.Contains(mechanisms, "PLAIN"):
		return client.Auth(plain)
	case slices.Contains(mechanisms, "LOGIN"):
		return client.Auth(&loginAuth{plain: plain, responses: []string{s.Username, s.Password}})
	}
	return ErrNoPasswordAuth
}

// loginAuth is AUTH LOGIN, which net/smtp lacks. It has the TLS requirement of plain.
type loginAuth struct {
	plain     smtp.Auth
	responses []string
}

func (a *loginAuth) Start(server *smtp.ServerInfo) (string, []byte, error) {
	_, _, err := a.plain.Start(server)
	return "LOGIN", nil, err
}

func (a *loginAuth) Next(_ []byte, expectsResponse bool) ([]byte, error) {
	if !expectsResponse {
		return nil, nil
	}
	if len(a.responses) == 0 {
		return nil, errors.New("AUTH LOGIN sent a third challenge")
	}
	response := a.responses[0]
	a.responses = a.responses[1:]
	return []byte(response), nil
}

func wrapError(stage Stage, err error) error {
	if err == nil {
		return nil
	}
	return &SMTPError{Stage: stage, Err: err}
}
