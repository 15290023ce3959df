package crm

import (
	"bytes"
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/model"
)

// contactReferenceTables lists every table with a contact_id column.
var contactReferenceTables = []string{"conversations", "identities", "deals", "campaign_recipients"}

// MergeContacts moves everything of the contact duplicateID into the contact contactID, and deletes the former.
func (s *Service) MergeContacts(ctx context.Context, actor model.Actor, contactID, duplicateID uuid.UUID) (presented api.Contact, err error) {
	if contactID == duplicateID {
		return presented, apperror.NewForField("duplicateId", api.ErrorCodeInvalidRequest, "duplicateId must differ from the contact's id %s", contactID)
	}
	err = s.runTransaction(ctx, actor.OrganizationID, func(t *transaction) error {
		contactsByID, err := t.lockMergedContacts(contactID, duplicateID)
		if err != nil {
			return err
		}
		for _, table := range contactReferenceTables {
			if err := t.tx.Table(table).Where("contact_id = ?", duplicateID).Update("contact_id", contactID).Error; err != nil {
				return err
			}
		}
		mergeFields(contactsByID[contactID], contactsByID[duplicateID])
		if presented, err = t.saveContact(contactsByID[contactID]); err != nil {
			return err
		}
		// The moved conversations and deals have a new contact even when its name is unchanged.
		t.renamedContactID = &contactID
		return t.deleteContact(duplicateID)
	})
	return presented, err
}

// lockMergedContacts locks in the order of the IDs, so that two opposite merges cannot deadlock.
func (t *transaction) lockMergedContacts(contactIDs ...uuid.UUID) (map[uuid.UUID]*model.Contact, error) {
	if _, err := t.lockConversations(contactIDs...); err != nil {
		return nil, err
	}
	slices.SortFunc(contactIDs, func(first, second uuid.UUID) int { return bytes.Compare(first[:], second[:]) })
	contactsByID := map[uuid.UUID]*model.Contact{}
	for _, contactID := range contactIDs {
		contact, err := getContact(t.tx.Clauses(deletionLock), t.organizationID, contactID)
		if err != nil {
			return nil, err
		}
		contactsByID[contactID] = contact
	}
	return contactsByID, nil
}

func mergeFields(contact, duplicate *model.Contact) {
	for _, field := range contactFields {
		value, duplicateValue := *getFieldPointer(contact, field), *getFieldPointer(duplicate, field)
		isDuplicateFromChat := slices.Contains(duplicate.AIFields, field)
		if value == "" && isDuplicateFromChat {
			contact.AIFields = appendMissing(contact.AIFields, field)
		}
		if value == duplicateValue && !isDuplicateFromChat {
			contact.AIFields = removeField(contact.AIFields, field)
		}
		addValue(contact, field, duplicateValue)
	}
	contact.OtherValues = appendMissing(contact.OtherValues, duplicate.OtherValues...)
	contact.LockedFields = appendMissing(contact.LockedFields, duplicate.LockedFields...)
	contact.ProfileName = cmp.Or(contact.ProfileName, duplicate.ProfileName)
	contact.OptedOut = contact.OptedOut || duplicate.OptedOut
	if duplicate.CreatedAt.Before(contact.CreatedAt) {
		contact.CreatedAt = duplicate.CreatedAt
	}
}
