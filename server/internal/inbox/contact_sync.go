package inbox

import (
	"cmp"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/database"
	"karwan/internal/model"
)

// syncContact returns the customer's contact, created or updated from what the platform says.
func (t *transaction) syncContact(identity *model.Identity, customer channel.Customer) (*model.Contact, error) {
	contact, err := lockContact(t.Tx, t.organizationID, identity, customer)
	if err != nil {
		return nil, err
	}
	if contact == nil {
		contact = t.newContact(customer)
		return contact, t.insertContacts(contact)
	}
	applyProfile(contact, customer)
	contact.UpdatedAt = t.service.Clock.Now()
	return contact, t.Tx.Clauses(clause.Returning{Columns: []clause.Column{{Name: "display_name"}}}).
		Select("profile_name", "phone", "email", "search_text", "updated_at").Updates(contact).Error
}

func (t *transaction) newContact(customer channel.Customer) *model.Contact {
	now := t.service.Clock.Now()
	contact := &model.Contact{ID: model.NewID(), OrganizationID: t.organizationID, Source: api.ContactSourceChat, CreatedAt: now, UpdatedAt: now}
	applyProfile(contact, customer)
	return contact
}

// insertContacts sets the DisplayName of each contact, which PostgreSQL generates.
func (t *transaction) insertContacts(contacts ...*model.Contact) error {
	inserted, err := database.LoadRows[model.Contact](t.Pipeline, gorm.Expr("? RETURNING id, display_name", database.BuildInsert(contacts)))
	contactsByID := api.ToMap(contacts, func(contact *model.Contact) uuid.UUID { return contact.ID })
	for _, row := range inserted {
		contactsByID[row.ID].DisplayName = row.DisplayName
	}
	return err
}

// lockContact finds the identity's contact. A new identity joins a contact only through a phone or
// address that the platform vouches for and that was not filled from chat, where anyone can claim it.
func lockContact(tx *gorm.DB, organizationID uuid.UUID, identity *model.Identity, customer channel.Customer) (*model.Contact, error) {
	query := tx.Clauses(database.UpdateLock)
	if identity != nil {
		return database.FindOne[model.Contact](database.FilterByID(query, organizationID, identity.ContactID))
	}
	query = query.Where("organization_id = ?", organizationID)
	switch {
	case customer.Phone != "":
		query = query.Where(`phone = ? AND phone <> '' AND (ai_fields @> '["phone"]') IS NOT TRUE`, customer.Phone)
	case customer.Email != "":
		query = query.Where(`email = ? AND email <> '' AND (ai_fields @> '["email"]') IS NOT TRUE`, customer.Email)
	default:
		return nil, nil
	}
	return database.FindOne[model.Contact](query)
}

func applyProfile(contact *model.Contact, customer channel.Customer) {
	contact.ProfileName = cmp.Or(customer.ProfileName, contact.ProfileName, customer.Handle)
	if !slices.Contains(contact.LockedFields, api.ContactFieldPhone) {
		contact.Phone = cmp.Or(contact.Phone, customer.Phone)
	}
	if !slices.Contains(contact.LockedFields, api.ContactFieldEmail) {
		contact.Email = cmp.Or(contact.Email, customer.Email)
	}
	contact.SearchText = contact.BuildSearchText()
}
