package crm

import (
	"cmp"
	"context"
	"slices"

	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/database"
	"karwan/internal/language"
	"karwan/internal/model"
	"karwan/internal/spreadsheet"
)

// batchSize is how many rows an import or an export reads or writes in one statement.
const batchSize = 1000

// ImportContacts adds the new contacts of a CSV or Excel file, and gives a reason for every other row.
func (s *Service) ImportContacts(ctx context.Context, actor model.Actor, content []byte) (result api.ImportResult, err error) {
	rows, err := spreadsheet.ReadRows(content, importColumns)
	if err != nil {
		return result, err
	}
	organization, err := getOrganization(s.DB.WithContext(ctx), actor.OrganizationID)
	if err != nil {
		return result, err
	}
	importedRows := api.ToArray(rows, func(row spreadsheet.Row) importedRow { return parseImportedRow(row, organization.Country) })

	err = s.runTransaction(ctx, actor.OrganizationID, func(t *transaction) error {
		// Two uploads of one file must not both find its contacts missing.
		if err := database.LockKeys(t.tx, "contact-import:"+t.organizationID.String()); err != nil {
			return err
		}
		isStored, err := t.findStoredKeys(importedRows)
		if err != nil {
			return err
		}
		contacts, skippedRows := partitionRows(importedRows, isStored)
		result = api.ImportResult{ImportedCount: len(contacts), SkippedCount: len(skippedRows), SkippedRows: skippedRows}
		for _, contact := range contacts {
			t.initializeContact(contact)
		}
		return t.tx.CreateInBatches(contacts, batchSize).Error
	})
	return result, err
}

// findStoredKeys reports, for each import key of rows, whether a stored contact has it.
func (t *transaction) findStoredKeys(rows []importedRow) (map[string]bool, error) {
	isStored := map[string]bool{}
	for _, row := range rows {
		for _, key := range listImportKeys(row.contact) {
			isStored[key] = false
		}
	}
	var contacts []model.Contact
	query := t.startQuery().Select("id", "name", "profile_name", "company", "phone", "email", "other_values")
	err := query.FindInBatches(&contacts, batchSize, func(*gorm.DB, int) error {
		for _, contact := range contacts {
			for _, key := range append(listAddresses(contact), buildNameKey(contact)) {
				if _, isInFile := isStored[key]; isInFile {
					isStored[key] = true
				}
			}
		}
		return nil
	}).Error
	return isStored, err
}

// partitionRows separates the new contacts from the invalid rows and the duplicates.
func partitionRows(rows []importedRow, isStored map[string]bool) (contacts []*model.Contact, skippedRows []api.SkippedRow) {
	skippedRows = []api.SkippedRow{}
	for index, row := range rows {
		keys := listImportKeys(row.contact)
		switch {
		case row.skipped != nil:
			skippedRows = append(skippedRows, *row.skipped)
		case slices.ContainsFunc(keys, func(key string) bool { return isStored[key] }):
			skippedRows = append(skippedRows, row.buildSkippedRow(api.ErrorCodeDuplicate, cmp.Or(row.contact.Name, row.contact.Company, keys[0])))
		default:
			contacts = append(contacts, &rows[index].contact)
			for _, key := range append(keys, buildNameKey(row.contact)) {
				isStored[key] = true
			}
		}
	}
	return contacts, skippedRows
}

// listImportKeys returns what identifies a row: its phones and addresses, or else its name and company.
func listImportKeys(contact model.Contact) []string {
	if addresses := listAddresses(contact); len(addresses) > 0 {
		return addresses
	}
	return []string{buildNameKey(contact)}
}

func buildNameKey(contact model.Contact) string {
	return language.NormalizeText(cmp.Or(contact.Name, contact.ProfileName)) + "\n" + language.NormalizeText(contact.Company)
}
