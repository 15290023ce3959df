package crm

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"karwan/api"
	"karwan/internal/database"
	"karwan/internal/model"
)

var returnDisplayName = clause.Returning{Columns: []clause.Column{{Name: "display_name"}}}

// GetContact returns one contact.
func (s *Service) GetContact(ctx context.Context, actor model.Actor, contactID uuid.UUID) (api.Contact, error) {
	db := s.DB.WithContext(ctx)
	contact, err := getContact(db, actor.OrganizationID, contactID)
	if err != nil {
		return api.Contact{}, err
	}
	return presentContact(db, *contact)
}

// CreateContact stores a contact that a person typed or scanned. A known phone or address is
// accepted, because colleagues share them; the two contacts are then suggested as duplicates.
func (s *Service) CreateContact(ctx context.Context, actor model.Actor, input api.ContactInput) (presented api.Contact, err error) {
	err = s.runTransaction(ctx, actor.OrganizationID, func(t *transaction) error {
		organization, err := getOrganization(t.tx, t.organizationID)
		if err != nil {
			return err
		}
		contact := model.Contact{Source: cmp.Or(api.ToValue(input.Source), api.ContactSourceManual)}
		patch := api.ContactPatch{Name: input.Name, Company: input.Company, Title: input.Title, Phone: input.Phone, Email: input.Email}
		if err := applyContactPatch(&contact, patch, organization.Country); err != nil {
			return err
		}
		if err := requireDisplayName(contact); err != nil {
			return err
		}
		// A field left blank on a new contact was not cleared, so the AI may fill it.
		contact.LockedFields = nil
		t.initializeContact(&contact)
		if err := t.tx.Clauses(returnDisplayName).Create(&contact).Error; err != nil {
			return err
		}
		presented, err = t.publishContact(contact)
		return err
	})
	return presented, err
}

// UpdateContact applies a person's edit.
func (s *Service) UpdateContact(ctx context.Context, actor model.Actor, contactID uuid.UUID, patch api.ContactPatch) (presented api.Contact, err error) {
	err = s.runTransaction(ctx, actor.OrganizationID, func(t *transaction) error {
		organization, err := getOrganization(t.tx, t.organizationID)
		if err != nil {
			return err
		}
		contact, err := t.lockContact(contactID)
		if err != nil {
			return err
		}
		if err := applyContactPatch(contact, patch, organization.Country); err != nil {
			return err
		}
		// A contact from chat stays reachable through its conversation, even with every field blank.
		if err := requireDisplayName(*contact); err != nil && contact.Source != api.ContactSourceChat {
			return err
		}
		presented, err = t.saveContact(contact)
		return err
	})
	return presented, err
}

func getContact(db *gorm.DB, organizationID, contactID uuid.UUID) (*model.Contact, error) {
	return database.GetByID[model.Contact](db, "contact", organizationID, contactID)
}

func (t *transaction) lockContact(contactID uuid.UUID) (*model.Contact, error) {
	return getContact(t.tx.Clauses(database.UpdateLock), t.organizationID, contactID)
}

func (t *transaction) initializeContact(contact *model.Contact) {
	contact.ID, contact.OrganizationID = model.NewID(), t.organizationID
	contact.CreatedAt, contact.UpdatedAt = t.now, t.now
	contact.SearchText = contact.BuildSearchText()
}

// saveContact writes and publishes a locked contact.
func (t *transaction) saveContact(contact *model.Contact) (api.Contact, error) {
	previousDisplayName := contact.DisplayName
	contact.OtherValues = slices.DeleteFunc(contact.OtherValues, func(other api.ContactValue) bool {
		return other.Value == *getFieldPointer(contact, other.Field)
	})
	contact.SearchText = contact.BuildSearchText()
	contact.UpdatedAt = database.GetNextUpdateTime(t.now, contact.UpdatedAt)
	if err := t.startQuery().Clauses(returnDisplayName).Select("*").Updates(contact).Error; err != nil {
		return api.Contact{}, err
	}
	if contact.DisplayName != previousDisplayName {
		t.renamedContactID = &contact.ID
	}
	return t.publishContact(*contact)
}

func (t *transaction) publishContact(contact model.Contact) (api.Contact, error) {
	presented, err := presentContact(t.tx, contact)
	t.publishEvent(api.RealtimeEvent{Type: api.RealtimeEventTypeContactUpdated, Contact: &presented})
	return presented, err
}

func presentContact(db *gorm.DB, contact model.Contact) (api.Contact, error) {
	presented, err := presentContacts(db, []model.Contact{contact})
	if err != nil {
		return api.Contact{}, err
	}
	return presented[0], nil
}

func presentContacts(db *gorm.DB, contacts []model.Contact) ([]api.Contact, error) {
	handlesByContactID, err := loadHandles(db, api.ToArray(contacts, func(contact model.Contact) uuid.UUID { return contact.ID }))
	return api.ToArray(contacts, func(contact model.Contact) api.Contact {
		return api.Contact{
			ID:          contact.ID,
			OrgID:       contact.OrganizationID,
			Name:        contact.Name,
			DisplayName: contact.DisplayName,
			Company:     contact.Company,
			Phone:       contact.Phone,
			Email:       contact.Email,
			Title:       contact.Title,
			Handles:     handlesByContactID[contact.ID],
			OtherValues: append([]api.ContactValue{}, contact.OtherValues...),
			Source:      contact.Source,
			AIFields:    append([]api.ContactField{}, contact.AIFields...),
			OptedOut:    contact.OptedOut,
			CreatedAt:   contact.CreatedAt,
			UpdatedAt:   contact.UpdatedAt,
		}
	}), err
}

// loadHandles returns each contact's handles by channel type.
func loadHandles(db *gorm.DB, contactIDs []uuid.UUID) (map[uuid.UUID]map[string]string, error) {
	handlesByContactID := make(map[uuid.UUID]map[string]string, len(contactIDs))
	for _, contactID := range contactIDs {
		handlesByContactID[contactID] = map[string]string{}
	}
	var identities []model.Identity
	// An identity that has a handle sorts last, so it replaces one that has only an ID.
	err := db.Where("contact_id IN ?", contactIDs).Order("handle, external_id").Find(&identities).Error
	for _, identity := range identities {
		handlesByContactID[identity.ContactID][string(identity.ChannelType)] = cmp.Or(identity.Handle, identity.ProfileName, identity.ExternalID)
	}
	return handlesByContactID, err
}
