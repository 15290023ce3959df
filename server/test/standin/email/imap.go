package email

import (
	"crypto/tls"
	"errors"
	"math/rand/v2"
	"strings"
	"sync/atomic"
	"time"

	"github.com/emersion/go-imap/v2"
	"github.com/emersion/go-imap/v2/imapserver"
	"github.com/emersion/go-imap/v2/imapserver/imapmemserver"
)

// The account's mailboxes.
const (
	Inbox = "INBOX"
	Sent  = "Sent"
)

type mailStore struct {
	user *imapmemserver.User
	// uidValidity differs on each start, because the UIDs begin at 1 again.
	uidValidity uint32
	idleCount   atomic.Int32
}

func newMailStore(username, password string) (*mailStore, error) {
	user := imapmemserver.NewUser(username, password)
	return &mailStore{user: user, uidValidity: rand.Uint32() | 1}, errors.Join(user.Create(Inbox, nil), user.Create(Sent, nil))
}

// AppendMail stores a raw mail in mailbox, with receivedAt as its INTERNALDATE.
func (p *Platform) AppendMail(mailbox, content string, receivedAt time.Time) error {
	_, err := p.store.user.Append(mailbox, strings.NewReader(content), &imap.AppendOptions{Time: receivedAt})
	return err
}

func (p *Platform) startIMAP(tlsConfig *tls.Config) error {
	listener, err := p.listen(&p.options.IMAPPort)
	if err != nil {
		return err
	}
	backend := imapmemserver.New()
	backend.AddUser(p.store.user)
	server := imapserver.New(&imapserver.Options{
		Logger: discardLogger,
		NewSession: func(*imapserver.Conn) (imapserver.Session, *imapserver.GreetingData, error) {
			return imapSession{Session: backend.NewSession(), platform: p}, nil, nil
		},
	})
	p.closers = append(p.closers, server)
	go func() { _ = server.Serve(tls.NewListener(listener, tlsConfig)) }()
	return nil
}

type imapSession struct {
	imapserver.Session
	platform *Platform
}

func (s imapSession) Login(username, password string) error {
	if err := s.platform.getFaults().LoginError; err != nil {
		return err
	}
	return s.Session.Login(username, password)
}

func (s imapSession) List(writer *imapserver.ListWriter, reference string, patterns []string, options *imap.ListOptions) error {
	if s.platform.getFaults().ListsOnlyInbox {
		patterns = []string{Inbox}
	}
	return s.Session.List(writer, reference, patterns, options)
}

func (s imapSession) Select(mailbox string, options *imap.SelectOptions) (*imap.SelectData, error) {
	if err := s.platform.getFaults().SentSelectError; err != nil && mailbox == Sent {
		return nil, err
	}
	selected, err := s.Session.Select(mailbox, options)
	if err == nil {
		selected.UIDValidity = s.platform.store.uidValidity
	}
	return selected, err
}

func (s imapSession) Fetch(writer *imapserver.FetchWriter, numbers imap.NumSet, options *imap.FetchOptions) error {
	isBodyFetch := len(options.BodySection) > 0 && options.BodySection[0].Specifier == imap.PartSpecifierNone
	if err := s.platform.getFaults().BodyFetchError; err != nil && isBodyFetch {
		return err
	}
	return s.Session.Fetch(writer, numbers, options)
}

// Idle polls, because imapmemserver does not announce a mail that arrived just before IDLE. Real servers do.
func (s imapSession) Idle(writer *imapserver.UpdateWriter, stop <-chan struct{}) error {
	s.platform.store.idleCount.Add(1)
	defer s.platform.store.idleCount.Add(-1)
	for {
		if err := s.Poll(writer, true); err != nil {
			return err
		}
		select {
		case <-stop:
			return nil
		case <-time.After(pollInterval):
		}
	}
}
