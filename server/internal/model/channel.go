package model

import (
	"time"

	"github.com/google/uuid"

	"karwan/api"
)

// Channel is an organization's account on a platform.
type Channel struct {
	ID                   uuid.UUID
	OrganizationID       uuid.UUID
	Type                 api.ChannelType
	Label                string
	ExternalAccountID    string
	AccountName          string
	Status               api.ChannelStatus
	AutoSend             bool
	LastError            *api.ErrorCode
	EncryptedCredentials []byte
	CredentialsUpdatedAt time.Time
	// SyncCursor is a listener's position: a Telegram offset, or an IMAP UID.
	SyncCursor string
	CreatedAt  time.Time
}

// Ad is an advertisement that customers wrote from.
type Ad struct {
	ID             uuid.UUID
	OrganizationID uuid.UUID
	ExternalID     string
	Headline       string
	URL            string
	// EntryID is the knowledge entry that answers questions asked under the ad.
	EntryID   *uuid.UUID
	CreatedAt time.Time
}

// ToReferral converts the row to the form that messages, deals and reports embed.
func (a Ad) ToReferral() api.AdReferral {
	return api.AdReferral{ID: a.ID, Headline: a.Headline, URL: a.URL}
}
