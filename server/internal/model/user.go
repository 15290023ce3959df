package model

import (
	"time"

	"github.com/google/uuid"

	"karwan/api"
)

// User is a member of an organization. Email is normalized by mail.NormalizeAddress.
type User struct {
	ID                uuid.UUID
	OrganizationID    uuid.UUID
	Email             string
	DisplayName       string
	Role              api.Role
	Locale            api.Locale
	PushEnabled       bool
	Active            bool
	FirstSignedInAt   *time.Time
	TelegramChannelID *uuid.UUID
	TelegramChatID    *string
	CreatedAt         time.Time
}

// ToAPI converts the row to its API form.
func (u User) ToAPI() api.User {
	return api.User{
		ID:                u.ID,
		OrgID:             u.OrganizationID,
		Email:             u.Email,
		DisplayName:       u.DisplayName,
		Role:              u.Role,
		Locale:            u.Locale,
		PushEnabled:       u.PushEnabled,
		Active:            u.Active,
		InvitationPending: u.FirstSignedInAt == nil,
		TelegramLinked:    u.TelegramChatID != nil,
	}
}

// Actor is the authenticated user of a request.
type Actor struct {
	UserID         uuid.UUID
	OrganizationID uuid.UUID
	SessionID      uuid.UUID
	Role           api.Role
	Locale         api.Locale
	TokenExpiresAt time.Time
}

// IsManager reports whether the actor has a manager's permissions.
func (a Actor) IsManager() bool {
	return IsManagerRole(a.Role)
}

// IsManagerRole reports whether role has a manager's permissions, which an admin has too.
func IsManagerRole(role api.Role) bool {
	return role == api.RoleManager || role == api.RoleAdmin
}
