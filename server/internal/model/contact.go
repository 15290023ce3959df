package model

import (
	"strings"
	"time"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/language"
	"karwan/internal/phone"
)

// Contact is a customer. Phone is in E.164 form and Email is normalized by mail.NormalizeAddress.
type Contact struct {
	ID             uuid.UUID
	OrganizationID uuid.UUID
	Name           string
	// ProfileName is the name on the platform, shown while Name is empty.
	ProfileName string
	Company     string
	Phone       string
	Email       string
	Title       string
	DisplayName string `gorm:"->"`
	Source      api.ContactSource
	// AIFields were filled from chat.
	AIFields []api.ContactField `gorm:"column:ai_fields;serializer:json"`
	// LockedFields were edited or cleared by a person, so the AI never writes them.
	LockedFields []api.ContactField `gorm:"serializer:json"`
	OtherValues  []api.ContactValue `gorm:"serializer:json"`
	OptedOut     bool
	SearchText   string
	CreatedAt    time.Time
	UpdatedAt    time.Time `gorm:"autoUpdateTime:false"`
}

// BuildSearchText returns the value that SearchText must have for the contact's current fields.
func (c Contact) BuildSearchText() string {
	values := []string{c.Name, c.ProfileName, c.Company, c.Email, c.Phone, phone.FormatNationalDigits(c.Phone)}
	for _, other := range c.OtherValues {
		values = append(values, other.Value)
	}
	return language.NormalizeText(strings.Join(values, " "))
}

// Identity is one identifier of a contact on a channel.
type Identity struct {
	ChannelID      uuid.UUID `gorm:"primaryKey"`
	ExternalID     string    `gorm:"primaryKey"`
	ChannelType    api.ChannelType
	ContactID      uuid.UUID
	ConversationID *uuid.UUID
	ProfileName    string
	Handle         string
}
