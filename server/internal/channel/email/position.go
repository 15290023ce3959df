package email

import (
	"cmp"
	"time"

	"github.com/emersion/go-imap/v2"
	"github.com/emersion/go-imap/v2/imapclient"
)

// maxRescanCount is how many of a mailbox's last mails are examined when no UID is known.
const maxRescanCount = 1000

// position is how far one mailbox has been read.
type position struct {
	UIDValidity uint32   `json:"uidValidity"`
	LastUID     imap.UID `json:"lastUid"`
	// ReadUntil replaces LastUID when UIDVALIDITY changes.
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

// resolvePosition returns stored while its UID is valid. A mailbox that was never read starts at connectedAt.
func resolvePosition(source *mailbox, stored position, connectedAt time.Time) (position, error) {
	if stored.UIDValidity == source.selected.UIDValidity {
		return stored, nil
	}
	readUntil := cmp.Or(stored.ReadUntil, connectedAt.Truncate(time.Second))
	lastUID, err := findLastUIDBefore(source, readUntil)
	return position{UIDValidity: source.selected.UIDValidity, LastUID: lastUID, ReadUntil: readUntil}, err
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
