package email

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/emersion/go-imap/v2"
	"github.com/emersion/go-imap/v2/imapclient"
	"golang.org/x/sync/errgroup"

	"karwan/internal/channel"
)

// pollInterval bounds the delay of mail that the server fails to announce, and keeps NAT entries alive.
const pollInterval = time.Minute

// listener reads one account's mailboxes.
type listener struct {
	*Connector
	account  channel.Account
	settings settings
	sink     channel.Sink
	// mailboxes starts with the inbox, so that a customer's mail is stored before the reply to it.
	mailboxes []*mailbox
	// positions is the channel's sync cursor, by mailbox name.
	positions map[string]position
	changes   chan struct{}
	// isSentMailboxRefused lasts until the next connection. The inbox is read without the sent mailbox.
	isSentMailboxRefused bool
}

// Listen passes new mail of the inbox, and replies in the sent mailbox, to sink.
func (c *Connector) Listen(ctx context.Context, account channel.Account, sink channel.Sink) error {
	settings, err := parseSettings(account.Credentials)
	if err != nil {
		return err
	}
	reader := &listener{Connector: c, account: account, settings: settings, sink: sink, changes: make(chan struct{}, 1)}
	if err := json.Unmarshal([]byte(cmp.Or(account.SyncCursor, "{}")), &reader.positions); err != nil {
		return fmt.Errorf("decode the sync cursor: %w", err)
	}
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	if err := reader.addMailbox(ctx, inboxName); err != nil {
		return err
	}
	return reader.runSyncLoop(ctx)
}

func (l *listener) runSyncLoop(ctx context.Context) error {
	for {
		if err := l.addSentMailbox(ctx); err != nil {
			return err
		}
		for _, source := range l.mailboxes {
			if err := l.syncMailbox(ctx, source); err != nil {
				return err
			}
		}
		if err := l.sink.ReportConnected(ctx); err != nil {
			return err
		}
		if err := l.waitForChange(ctx); err != nil {
			return err
		}
	}
}

// addSentMailbox looks again on each round: on Dovecot, the mailbox does not exist until a mail client first sends.
func (l *listener) addSentMailbox(ctx context.Context) error {
	if len(l.mailboxes) > 1 || l.isSentMailboxRefused {
		return nil
	}
	listed, err := l.mailboxes[0].client.List("", "*", nil).Collect()
	if err != nil {
		return fmt.Errorf("IMAP LIST: %w", err)
	}
	if name := findSentMailbox(listed); name != "" {
		err = l.addMailbox(ctx, name)
	}
	if _, l.isSentMailboxRefused = findRefusal(err); l.isSentMailboxRefused {
		l.Logger.Warn("the IMAP server refused to open the sent mailbox", "channelId", l.account.ID, "error", err)
		return nil
	}
	return err
}

func (l *listener) addMailbox(ctx context.Context, name string) error {
	source, err := l.openMailbox(ctx, l.settings, name, l.changes)
	if err != nil {
		return err
	}
	l.mailboxes = append(l.mailboxes, source)
	if l.positions[name], err = resolvePosition(source, l.positions[name], l.account.CredentialsUpdatedAt); err != nil {
		return err
	}
	return l.saveCursor(ctx)
}

func (l *listener) waitForChange(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, pollInterval)
	defer cancel()
	group, ctx := errgroup.WithContext(ctx)
	for _, source := range l.mailboxes {
		group.Go(func() error { return source.runIdle(ctx) })
	}
	select {
	case <-l.changes:
		cancel()
	case <-ctx.Done():
	}
	return group.Wait()
}

func (l *listener) syncMailbox(ctx context.Context, source *mailbox) error {
	lastUID := l.positions[source.name].LastUID
	listed, err := source.listMail(imap.UIDSet{{Start: lastUID + 1}})
	if err != nil {
		return err
	}
	for _, summary := range listed {
		// The range n:* includes the last mail even when its UID is below n.
		if summary.UID <= lastUID {
			continue
		}
		if err := l.ingestMail(ctx, source, summary); err != nil {
			return err
		}
		l.positions[source.name] = l.positions[source.name].advanceTo(summary)
		if err := l.saveCursor(ctx); err != nil {
			return err
		}
	}
	return nil
}

// ingestMail fails only when the connection or the database does, so that no mail blocks the later ones.
func (l *listener) ingestMail(ctx context.Context, source *mailbox, summary *imapclient.FetchMessageBuffer) error {
	fetched, err := fetchMail(source, summary)
	if _, isRefused := findRefusal(err); isRefused || errors.Is(err, errMailNotFound) {
		l.Logger.Warn("skipped a mail that the IMAP server did not return", "channelId", l.account.ID, "uid", summary.UID, "error", err)
		return nil
	}
	if err != nil {
		return fmt.Errorf("fetch UID %d: %w", summary.UID, err)
	}
	event, err := parseMail(fetched, l.settings.address)
	if err != nil {
		l.Logger.Warn("skipped an unreadable mail", "channelId", l.account.ID, "uid", summary.UID, "error", err)
	}
	if event == nil {
		return nil
	}
	return l.sink.Ingest(ctx, event)
}

// fetchMail returns only the header of a mail that is too large, or whose body the server refuses.
func fetchMail(source *mailbox, summary *imapclient.FetchMessageBuffer) (fetched fetchedMail, err error) {
	fetched.location = location{Mailbox: source.name, UIDValidity: source.selected.UIDValidity, UID: summary.UID}
	fetched.receivedAt = summary.InternalDate
	if summary.RFC822Size <= maxMailBytes {
		fetched.content, err = source.fetchSection(summary.UID, imap.FetchItemBodySection{})
		if _, isRefused := findRefusal(err); !isRefused {
			return fetched, err
		}
	}
	fetched.isHeaderOnly = true
	fetched.content, err = source.fetchSection(summary.UID, imap.FetchItemBodySection{Specifier: imap.PartSpecifierHeader})
	return fetched, err
}

func (l *listener) saveCursor(ctx context.Context) error {
	cursor, err := json.Marshal(l.positions)
	if err != nil {
		return err
	}
	return l.sink.SaveCursor(ctx, string(cursor))
}
