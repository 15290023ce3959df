package model

import (
	"maps"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"karwan/api"
)

// Organization is a tenant.
type Organization struct {
	ID                uuid.UUID
	Name              string
	AIThreshold       int `gorm:"column:ai_threshold"`
	DefaultCurrency   string
	Country           string
	TimeZone          string
	WorkingHours      []api.WorkingHoursRange `gorm:"serializer:json"`
	AwayMessages      api.LocalizedText       `gorm:"serializer:json"`
	EscalationMinutes *int
	ReturnToAIHours   *int `gorm:"column:return_to_ai_hours"`
	CreatedAt         time.Time
}

// ToAPI converts the row to its API form.
func (o Organization) ToAPI() api.Organization {
	awayMessages := api.LocalizedText{}
	maps.Copy(awayMessages, o.AwayMessages)
	return api.Organization{
		ID:                o.ID,
		Name:              o.Name,
		AIThreshold:       o.AIThreshold,
		DefaultCurrency:   o.DefaultCurrency,
		Country:           o.Country,
		TimeZone:          o.TimeZone,
		WorkingHours:      append([]api.WorkingHoursRange{}, o.WorkingHours...),
		AwayMessages:      awayMessages,
		EscalationMinutes: api.ToNullable(o.EscalationMinutes),
		ReturnToAIHours:   api.ToNullable(o.ReturnToAIHours),
	}
}

// LoadLocation returns the organization's time zone.
func LoadLocation(db *gorm.DB, organizationID uuid.UUID) (*time.Location, error) {
	var organization Organization
	if err := db.Select("time_zone").Take(&organization, "id = ?", organizationID).Error; err != nil {
		return nil, err
	}
	return time.LoadLocation(organization.TimeZone)
}
