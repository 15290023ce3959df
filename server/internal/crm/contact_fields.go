package crm

import (
	"cmp"
	"slices"
	"unicode/utf8"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/language"
	"karwan/internal/mail"
	"karwan/internal/model"
	"karwan/internal/phone"
)

const (
	maxFieldLength = 200
	maxEmailLength = 320
)

var contactFields = []api.ContactField{
	api.ContactFieldName, api.ContactFieldCompany, api.ContactFieldTitle, api.ContactFieldPhone, api.ContactFieldEmail,
}

func getFieldPointer(contact *model.Contact, field api.ContactField) *string {
	switch field {
	case api.ContactFieldCompany:
		return &contact.Company
	case api.ContactFieldTitle:
		return &contact.Title
	case api.ContactFieldPhone:
		return &contact.Phone
	case api.ContactFieldEmail:
		return &contact.Email
	default:
		return &contact.Name
	}
}

// normalizeField returns the form in which text is stored in field. Blank text gives "".
func normalizeField(field api.ContactField, text, country string) (string, error) {
	text = collapseSpaces(text)
	maxLength := maxFieldLength
	if field == api.ContactFieldEmail {
		maxLength = maxEmailLength
	}
	switch length := utf8.RuneCountInString(text); {
	case length == 0:
		return "", nil
	case length > maxLength:
		return "", apperror.NewForField(string(field), api.ErrorCodeValueTooLong, "%s must have at most %d characters, got %d", field, maxLength, length)
	case field == api.ContactFieldPhone:
		if number, ok := phone.NormalizeNumber(text, country); ok {
			return number, nil
		}
		return "", apperror.NewForField("phone", api.ErrorCodeInvalidPhone, "phone must be a number of %s or have a country code, got %q", country, text)
	case field == api.ContactFieldEmail:
		if address, ok := mail.NormalizeAddress(text); ok {
			return address, nil
		}
		return "", apperror.NewForField("email", api.ErrorCodeInvalidEmail, "email must be an e-mail address, got %q", text)
	}
	return text, nil
}

func collapseSpaces(text string) string {
	return language.CollapseSpaces(language.TrimText(text))
}

// setFieldByUser stores a person's value, which the AI never replaces, even when it is empty.
func setFieldByUser(contact *model.Contact, field api.ContactField, value string) {
	*getFieldPointer(contact, field) = value
	contact.AIFields = removeField(contact.AIFields, field)
	contact.LockedFields = appendMissing(contact.LockedFields, field)
}

func applyContactPatch(contact *model.Contact, patch api.ContactPatch, country string) error {
	texts := map[api.ContactField]*string{
		api.ContactFieldName: patch.Name, api.ContactFieldCompany: patch.Company, api.ContactFieldTitle: patch.Title,
		api.ContactFieldPhone: patch.Phone, api.ContactFieldEmail: patch.Email,
	}
	for _, field := range contactFields {
		if texts[field] == nil {
			continue
		}
		value, err := normalizeField(field, *texts[field], country)
		if err != nil {
			return err
		}
		setFieldByUser(contact, field, value)
	}
	contact.OptedOut = *cmp.Or(patch.OptedOut, &contact.OptedOut)
	return nil
}

// addValue stores value in field, or among the other values when field holds a different one.
func addValue(contact *model.Contact, field api.ContactField, value string) {
	stored := getFieldPointer(contact, field)
	if *stored == "" {
		*stored = value
	} else if value != "" && value != *stored {
		contact.OtherValues = appendMissing(contact.OtherValues, api.ContactValue{Field: field, Value: value})
	}
}

// listValues returns the non-empty values of fields, the other values included.
func listValues(contact model.Contact, fields ...api.ContactField) []string {
	var values []string
	for _, field := range fields {
		if value := *getFieldPointer(&contact, field); value != "" {
			values = append(values, value)
		}
	}
	for _, other := range contact.OtherValues {
		if slices.Contains(fields, other.Field) {
			values = append(values, other.Value)
		}
	}
	return values
}

func listAddresses(contact model.Contact) []string {
	return listValues(contact, api.ContactFieldPhone, api.ContactFieldEmail)
}

func requireDisplayName(contact model.Contact) error {
	if cmp.Or(contact.Name, contact.ProfileName, contact.Company, contact.Phone, contact.Email) == "" {
		return apperror.NewForField("name", api.ErrorCodeMissingValue, "one of name, company, phone and email must not be blank")
	}
	return nil
}

func removeField(fields []api.ContactField, field api.ContactField) []api.ContactField {
	return slices.DeleteFunc(fields, func(other api.ContactField) bool { return other == field })
}

func appendMissing[Item comparable](items []Item, additions ...Item) []Item {
	for _, addition := range additions {
		if !slices.Contains(items, addition) {
			items = append(items, addition)
		}
	}
	return items
}
