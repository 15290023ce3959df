// Package smtpsink is a plain SMTP server on loopback that keeps the mail it receives. The dev
// server and tests point SMTP_URL at it to read Karwan's own codes, invitations and digests.
package smtpsink

import (
	"errors"
	"io"
	"net"
	"net/textproto"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/jhillyerd/enmime/v2"
)

const maxMessageCount = 500

// Message is a received mail, decoded.
type Message struct {
	To         string               `json:"to"`
	Subject    string               `json:"subject"`
	Text       string               `json:"text"`
	ReceivedAt time.Time            `json:"receivedAt"`
	Header     textproto.MIMEHeader `json:"-"`
}

// Server is a running sink.
type Server struct {
	// URL is the value for SMTP_URL.
	URL string

	server    *smtp.Server
	listener  net.Listener
	onMessage func(Message)
	mutex     sync.Mutex
	messages  []Message
}

// Start listens on a free port. onMessage, which may be nil, is called with each mail.
func Start(onMessage func(Message)) (*Server, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	sink := &Server{URL: "smtp://" + listener.Addr().String(), listener: listener, onMessage: onMessage}
	sink.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &session{sink: sink}, nil }))
	go func() { _ = sink.server.Serve(listener) }()
	return sink, nil
}

// ListMessages returns the latest mail, oldest first.
func (s *Server) ListMessages() []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages)
}

// Close stops the server.
func (s *Server) Close() {
	// The server knows its listener only once Serve has started.
	_ = errors.Join(s.server.Close(), s.listener.Close())
}

func (s *Server) addMessage(message Message) {
	s.mutex.Lock()
	s.messages = append(s.messages[max(0, len(s.messages)-maxMessageCount+1):], message)
	s.mutex.Unlock()
	if s.onMessage != nil {
		s.onMessage(message)
	}
}

type session struct {
	sink      *Server
	recipient string
}

func (s *session) Mail(string, *smtp.MailOptions) error { return nil }
func (s *session) Reset()                               { s.recipient = "" }
func (s *session) Logout() error                        { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *session) Data(content io.Reader) error {
	envelope, err := enmime.ReadEnvelope(content)
	if err != nil {
		return err
	}
	s.sink.addMessage(Message{
		To:         s.recipient,
		Subject:    envelope.GetHeader("Subject"),
		Text:       strings.TrimSpace(strings.ReplaceAll(envelope.Text, "\r\n", "\n")),
		ReceivedAt: time.Now(),
		Header:     envelope.Root.Header,
	})
	return nil
}
