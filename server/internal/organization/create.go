// Package organization manages tenants, their settings and their users.
package organization

import (
	"context"
	"errors"
	"strings"
	"time"
	_ "time/tzdata" // The server must know time zones on a machine that has no zone database.

	"github.com/bojanz/currency"
	"github.com/google/uuid"
	"github.com/nyaruka/phonenumbers"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/database"
	"karwan/internal/mail"
	"karwan/internal/model"
)

const defaultAIThreshold = 80

// NewOrganization describes an organization to create.
type NewOrganization struct {
	Name       string
	AdminEmail string
	Country    string
	Currency   string
	TimeZone   string
}

// CreateOrganization stores an organization with the default pipeline and its first admin.
func CreateOrganization(ctx context.Context, db *gorm.DB, input NewOrganization) (model.Organization, model.User, error) {
	name, nameErr := apperror.RequireText("name", input.Name)
	organization := model.Organization{
		ID:              model.NewID(),
		Name:            name,
		AIThreshold:     defaultAIThreshold,
		DefaultCurrency: strings.ToUpper(input.Currency),
		Country:         strings.ToUpper(input.Country),
		TimeZone:        input.TimeZone,
	}
	admin, adminErr := NewUser(organization.ID, input.AdminEmail, api.RoleAdmin)
	if err := errors.Join(nameErr, adminErr, validateRegion(organization)); err != nil {
		return organization, admin, err
	}
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&organization).Error; err != nil {
			return err
		}
		if err := tx.Create(new(model.NewDefaultStages(organization.ID))).Error; err != nil {
			return err
		}
		return insertUser(tx, &admin)
	})
	return organization, admin, err
}

// NewUser returns an unsaved active user, named after the local part of email.
func NewUser(organizationID uuid.UUID, email string, role api.Role) (model.User, error) {
	address, ok := mail.NormalizeAddress(email)
	if !ok {
		return model.User{}, apperror.NewForField("email", api.ErrorCodeInvalidEmail, "email must be an e-mail address, got %q", email)
	}
	localPart, _, _ := strings.Cut(address, "@")
	return model.User{
		ID:             model.NewID(),
		OrganizationID: organizationID,
		Email:          address,
		DisplayName:    localPart,
		Role:           role,
		Locale:         api.LocaleEn,
		PushEnabled:    true,
		Active:         true,
	}, nil
}

func insertUser(tx *gorm.DB, user *model.User) error {
	err := tx.Create(user).Error
	if database.IsUniqueViolation(err) {
		return newEmailTakenError(user.Email)
	}
	return err
}

func newEmailTakenError(email string) error {
	return apperror.NewForField("email", api.ErrorCodeEmailTaken, "email %s already has an account", email)
}

func validateRegion(organization model.Organization) error {
	if phonenumbers.GetCountryCodeForRegion(organization.Country) == 0 {
		return apperror.NewForField("country", api.ErrorCodeInvalidRequest,
			"country must be an ISO 3166 code such as IQ, got %q", organization.Country)
	}
	if _, ok := currency.GetDigits(organization.DefaultCurrency); !ok {
		return apperror.NewForField("defaultCurrency", api.ErrorCodeInvalidRequest,
			"currency must be an ISO 4217 code such as IQD, got %q", organization.DefaultCurrency)
	}
	if _, err := time.LoadLocation(organization.TimeZone); err != nil || organization.TimeZone == "" || organization.TimeZone == "Local" {
		return apperror.NewForField("timeZone", api.ErrorCodeInvalidRequest,
			"time zone must be an IANA name such as Asia/Baghdad, got %q", organization.TimeZone)
	}
	return nil
}
