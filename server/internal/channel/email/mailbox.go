package email

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"github.com/emersion/go-imap/v2"
	"github.com/emersion/go-imap/v2/imapclient"
)

const (
	inboxName = "INBOX"
	// maxMailBytes holds 25 MB of attachments in base64.
	maxMailBytes = 36 << 20
)

// sentMailboxNames identify the sent mail of a server that has no \Sent attribute.
var sentMailboxNames = []string{"sent", "sent items", "sent messages", "inbox.sent", "inbox/sent"}

var errMailNotFound = errors.New("the mail is no longer in its mailbox")

// mailbox is an IMAP connection with one mailbox selected read-only, so that no flag ever changes.
type mailbox struct {
	name     string
	client   *imapclient.Client
	selected *imap.SelectData
}

// openMailbox connects until ctx ends. changes, which may be nil, is signalled when mail arrives.
func (c *Connector) openMailbox(ctx context.Context, settings settings, name string, changes chan<- struct{}) (*mailbox, error) {
	client, err := c.connectIMAP(ctx, settings, &imapclient.UnilateralDataHandler{
		Mailbox: func(*imapclient.UnilateralDataMailbox) {
			select {
			case changes <- struct{}{}:
			default:
			}
		},
	})
	if err != nil {
		return nil, err
	}
	selected, err := client.Select(name, &imap.SelectOptions{ReadOnly: true}).Wait()
	if err != nil {
		_ = client.Close() // The listener's ctx can outlast a refused mailbox.
		return nil, fmt.Errorf("%w: %w", imapProtocol.classifyConnectionError(errors.New("IMAP EXAMINE failed")), err)
	}
	return &mailbox{name: name, client: client, selected: selected}, nil
}

// findSentMailbox returns "" when the account has no mailbox for sent mail.
func findSentMailbox(listed []*imap.ListData) string {
	var conventionalName string
	for _, candidate := range listed {
		switch {
		case slices.Contains(candidate.Attrs, imap.MailboxAttrNoSelect):
		case slices.Contains(candidate.Attrs, imap.MailboxAttrSent):
			return candidate.Mailbox
		case slices.Contains(sentMailboxNames, strings.ToLower(candidate.Mailbox)):
			conventionalName = cmp.Or(conventionalName, candidate.Mailbox)
		}
	}
	return conventionalName
}

// listMail returns the UID, INTERNALDATE and size of each mail in numbers, by ascending UID.
func (m *mailbox) listMail(numbers imap.NumSet) ([]*imapclient.FetchMessageBuffer, error) {
	listed, err := m.client.Fetch(numbers, &imap.FetchOptions{UID: true, InternalDate: true, RFC822Size: true}).Collect()
	if err != nil {
		return nil, fmt.Errorf("IMAP FETCH: %w", err)
	}
	slices.SortFunc(listed, func(first, second *imapclient.FetchMessageBuffer) int { return cmp.Compare(first.UID, second.UID) })
	return listed, nil
}

// fetchSection returns at most maxMailBytes of one section of a mail.
func (m *mailbox) fetchSection(uid imap.UID, section imap.FetchItemBodySection) ([]byte, error) {
	section.Peek = true
	command := m.client.Fetch(imap.UIDSetNum(uid), &imap.FetchOptions{BodySection: []*imap.FetchItemBodySection{&section}})
	content, err := readLiteral(command)
	return content, cmp.Or(command.Close(), err)
}

func readLiteral(command *imapclient.FetchCommand) ([]byte, error) {
	for message := command.Next(); message != nil; message = command.Next() {
		for item := message.Next(); item != nil; item = message.Next() {
			if body, ok := item.(imapclient.FetchItemDataBodySection); ok && body.Literal != nil {
				return io.ReadAll(io.LimitReader(body.Literal, maxMailBytes))
			}
		}
	}
	return nil, errMailNotFound
}

// runIdle lets the server announce mail until ctx ends. Without IDLE, it asks once ctx has ended.
func (m *mailbox) runIdle(ctx context.Context) error {
	if !m.client.Caps().Has(imap.CapIdle) {
		<-ctx.Done()
		return m.client.Noop().Wait()
	}
	command, err := m.client.Idle()
	if err != nil {
		return fmt.Errorf("IMAP IDLE: %w", err)
	}
	select {
	case <-m.client.Closed():
		return errors.New("the IMAP connection closed during IDLE")
	case <-ctx.Done():
		return errors.Join(command.Close(), command.Wait())
	}
}
