package email

import (
	"crypto/tls"
	"io"
	"net/textproto"
	"strings"
	"time"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/jhillyerd/enmime/v2"

	"karwan/api"
	"karwan/test/standin"
)

const (
	maxMessageBytes = 35 << 20
	maxLineBytes    = 1000
)

// GetLastSubmittedHeader returns the header of the last mail that the business sent.
func (p *Platform) GetLastSubmittedHeader() textproto.MIMEHeader {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.lastHeader
}

func (p *Platform) startSMTP(tlsConfig *tls.Config) error {
	listener, err := p.listen(&p.options.SMTPPort)
	if err != nil {
		return err
	}
	server := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		return &smtpSession{platform: p, connection: connection}, nil
	}))
	server.TLSConfig, server.ErrorLog = tlsConfig, discardLogger
	server.MaxMessageBytes, server.MaxLineLength = maxMessageBytes, maxLineBytes
	p.closers = append(p.closers, server)
	go func() { _ = server.Serve(listener) }()
	return nil
}

func (p *Platform) recordSubmission(recipient string, envelope *enmime.Envelope) {
	p.mutex.Lock()
	p.lastHeader = envelope.Root.Header
	p.mutex.Unlock()
	p.AddMessage(getChatKey(standin.Customer{Email: recipient}), standin.Message{
		ID:             strings.Trim(envelope.GetHeader("Message-ID"), "<>"),
		IsFromBusiness: true,
		Subject:        envelope.GetHeader("Subject"),
		Text:           strings.TrimSuffix(strings.ReplaceAll(envelope.Text, "\r\n", "\n"), "\n"),
		Files:          api.ToArray(envelope.Attachments, convertAttachment),
		ReplyToID:      strings.Trim(envelope.GetHeader("In-Reply-To"), "<>"),
		SentAt:         time.Now(),
	})
}

func convertAttachment(part *enmime.Part) standin.File {
	file := standin.File{Kind: api.AttachmentKindDocument, Name: part.FileName, MIME: part.ContentType, Content: part.Content}
	if topLevelType, _, _ := strings.Cut(part.ContentType, "/"); api.AttachmentKind(topLevelType).Valid() {
		file.Kind = api.AttachmentKind(topLevelType)
	}
	return file
}

type smtpSession struct {
	platform        *Platform
	connection      *smtp.Conn
	isAuthenticated bool
	recipient       string
}

func (s *smtpSession) Reset()        { s.recipient = "" }
func (s *smtpSession) Logout() error { return nil }

func (s *smtpSession) AuthMechanisms() []string {
	if s.platform.getFaults().OffersOnlyAuthLogin {
		return []string{sasl.Login}
	}
	return []string{sasl.Plain}
}

func (s *smtpSession) Auth(mechanism string) (sasl.Server, error) {
	switch {
	case mechanism != s.AuthMechanisms()[0]:
		return nil, smtp.ErrAuthUnknownMechanism
	case mechanism == sasl.Login:
		return &loginServer{session: s}, nil
	}
	return sasl.NewPlainServer(func(_, username, password string) error { return s.checkPassword(username, password) }), nil
}

func (s *smtpSession) checkPassword(username, password string) error {
	if s.platform.store.user.Login(username, password) != nil || s.platform.getFaults().LoginError != nil {
		return smtp.ErrAuthFailed
	}
	s.isAuthenticated = true
	return nil
}

func (s *smtpSession) Mail(from string, _ *smtp.MailOptions) error {
	switch {
	case !s.isAuthenticated:
		return smtp.ErrAuthRequired
	case from != s.platform.options.Address:
		return &smtp.SMTPError{Code: 553, Message: "Sender address is not owned by the user"}
	}
	return nil
}

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return s.platform.getFaults().RecipientError
}

func (s *smtpSession) Data(content io.Reader) error {
	faults := s.platform.getFaults()
	if faults.DataError != nil {
		return faults.DataError
	}
	envelope, err := enmime.NewParser(enmime.DisableCharacterDetection(true)).ReadEnvelope(content)
	if err != nil {
		return err
	}
	s.platform.recordSubmission(s.recipient, envelope)
	if faults.DropsConnectionAfterData {
		return s.connection.Conn().Close()
	}
	return nil
}

// loginServer is AUTH LOGIN, for which go-sasl has only a client.
type loginServer struct {
	session  *smtpSession
	username string
}

func (s *loginServer) Next(response []byte) (challenge []byte, isDone bool, err error) {
	switch {
	case len(response) == 0:
		return []byte("Username:"), false, nil
	case s.username == "":
		s.username = string(response)
		return []byte("Password:"), false, nil
	}
	return nil, true, s.session.checkPassword(s.username, string(response))
}
