package crm

import (
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/database"
	"karwan/internal/language"
	"karwan/internal/model"
)

const (
	maxDuplicateCount          = 20
	maxDuplicateCandidateCount = 200
)

// ListDuplicateContacts returns the contacts that share a phone or an address with a contact, and
// then those that share its full name.
func (s *Service) ListDuplicateContacts(ctx context.Context, actor model.Actor, contactID uuid.UUID) (api.ContactList, error) {
	list := api.ContactList{NextCursor: database.NewEndCursor()}
	err := runWithCustomPlans(s.DB.WithContext(ctx), func(tx *gorm.DB) error {
		contact, err := getContact(tx, actor.OrganizationID, contactID)
		if err != nil {
			return err
		}
		var duplicates []model.Contact
		for _, listKeys := range []func(model.Contact) []string{listAddresses, listFullNames} {
			if duplicates, err = appendDuplicates(tx, duplicates, *contact, listKeys); err != nil {
				return err
			}
		}
		list.Items, err = presentContacts(tx, duplicates[:min(len(duplicates), maxDuplicateCount)])
		return err
	})
	return list, err
}

// appendDuplicates adds the other contacts that have one of contact's keys.
func appendDuplicates(tx *gorm.DB, duplicates []model.Contact, contact model.Contact, listKeys func(model.Contact) []string) ([]model.Contact, error) {
	keys := listKeys(contact)
	if len(keys) == 0 {
		return duplicates, nil
	}
	excludedIDs := append(api.ToArray(duplicates, func(duplicate model.Contact) uuid.UUID { return duplicate.ID }), contact.ID)
	query := tx.Where("organization_id = ? AND id NOT IN ?", contact.OrganizationID, excludedIDs)
	var candidates []model.Contact
	err := filterByTerms(query, api.ToArray(keys, language.NormalizeText)).Limit(maxDuplicateCandidateCount).Find(&candidates).Error
	for _, candidate := range candidates {
		if slices.ContainsFunc(listKeys(candidate), func(key string) bool { return slices.Contains(keys, key) }) {
			duplicates = append(duplicates, candidate)
		}
	}
	return duplicates, err
}

// listFullNames returns the normalized names that have several words: too many people share a first name.
func listFullNames(contact model.Contact) []string {
	names := api.ToArray(append(listValues(contact, api.ContactFieldName), contact.ProfileName), language.NormalizeText)
	return slices.DeleteFunc(names, func(name string) bool { return !strings.Contains(name, " ") })
}
