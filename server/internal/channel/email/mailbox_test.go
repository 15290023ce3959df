package email

import (
	"testing"

	"github.com/emersion/go-imap/v2"
	"github.com/stretchr/testify/require"
)

func TestFindSentMailbox_PrefersAttributeToName(t *testing.T) {
	listed := []*imap.ListData{{Mailbox: "Sent"}, {Mailbox: "Gönderilmiş", Attrs: []imap.MailboxAttr{imap.MailboxAttrSent}}}

	require.Equal(t, "Gönderilmiş", findSentMailbox(listed))
}

func TestFindSentMailbox_SkipsMailboxThatCannotBeSelected(t *testing.T) {
	require.Empty(t, findSentMailbox([]*imap.ListData{{Mailbox: "Sent", Attrs: []imap.MailboxAttr{imap.MailboxAttrNoSelect}}}))
}
