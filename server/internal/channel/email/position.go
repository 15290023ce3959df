package email

import (
	"cmp"
	"encoding/json"
	"fmt"
	"time"

	"github.com/emersion/go-imap/v2"
	"github.com/emersion/go-imap/v2/imapclient"

	"karwan/internal/channel"
)

// maxRescanCount is how many of a mailbox's last mails are examined when no UID is known.
const maxRescanCount = 1000

// position is how far one mailbox has been read.
type position struct {
	UIDValidity uint32   `json:"uidValidity"`
	LastUID     imap.UID `json:"lastUid"`
	// ReadUntil takes the place of LastUID when UIDVALIDITY changes.
	ReadUntil time.Time `json:"readUntil"`
}

func (p position) advanceTo(summary *imapclient.FetchMessageBuffer) position {
	p.LastUID = summary.UID
	// A mail client chooses the INTERNALDATE of a mail that it appends, so the date can be in the future.
	if summary.InternalDate.After(p.ReadUntil) && summary.InternalDate.Before(time.Now()) {
		p.ReadUntil = summary.InternalDate.UTC()
	}
	return p
}

// loadPositions returns a valid position for each mailbox. A new channel starts at the time of its connection.
func loadPositions(account channel.Account, mailboxes []*mailbox) (map[string]position, error) {
	positions := map[string]position{}
	if err := json.Unmarshal([]byte(cmp.Or(account.SyncCursor, "{}")), &positions); err != nil {
		return nil, fmt.Errorf("decode the sync cursor: %w", err)
	}
	for _, source := range mailboxes {
		stored, isStored := positions[source.name]
		if isStored && stored.UIDValidity == source.selected.UIDValidity {
			continue
		}
		readUntil := cmp.Or(stored.ReadUntil, account.CredentialsUpdatedAt.Truncate(time.Second))
		lastUID, err := findLastUIDBefore(source, readUntil)
		if err != nil {
			return nil, err
		}
		positions[source.name] = position{UIDValidity: source.selected.UIDValidity, LastUID: lastUID, ReadUntil: readUntil}
	}
	return positions, nil
}

// findLastUIDBefore returns the UID that precedes the first mail received at or after instant.
func findLastUIDBefore(source *mailbox, instant time.Time) (lastUID imap.UID, err error) {
	mailCount := source.selected.NumMessages
	if mailCount == 0 {
		return 0, nil
	}
	listed, err := source.listMail(imap.SeqSet{{Start: mailCount - min(mailCount, maxRescanCount) + 1, Stop: mailCount}})
	for _, summary := range listed {
		if !summary.InternalDate.Before(instant) {
			return summary.UID - 1, nil
		}
		lastUID = summary.UID
	}
	return lastUID, err
}
