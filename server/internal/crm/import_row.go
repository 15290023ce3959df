package crm

import (
	"errors"
	"regexp"
	"slices"
	"strings"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/language"
	"karwan/internal/model"
	"karwan/internal/spreadsheet"
)

const maxSkippedValueLength = 100

var (
	// Google Contacts joins the values of one cell with ":::".
	valueSeparatorPattern = regexp.MustCompile(`[,;/|،\n]|:::| - `)
	// These stand for no value, except the salutations, which Outlook writes under "Title".
	ignoredCellPattern = regexp.MustCompile(`(?i)^(?:[^\pL\pN]+|#?n/a|null|(?:mr|mrs|ms|miss)\.?)$`)
)

// importedRow is a row's contact, or the reason why the row is skipped.
type importedRow struct {
	number  int
	contact model.Contact
	skipped *api.SkippedRow
}

func parseImportedRow(row spreadsheet.Row, country string) importedRow {
	imported := importedRow{number: row.Number, contact: model.Contact{Source: api.ContactSourceManual}}
	for key, cells := range row.Values {
		row.Values[key] = slices.DeleteFunc(cells, ignoredCellPattern.MatchString)
	}
	names := row.Values[string(api.ContactFieldName)]
	row.Values[string(api.ContactFieldName)] = slices.Replace(names, 0, min(len(names), 1), joinNameParts(row))
	for _, field := range contactFields {
		for _, cell := range row.Values[string(field)] {
			values, err := parseCell(field, cell, country)
			if err != nil {
				return imported.skipForError(err, cell)
			}
			for _, value := range values {
				addValue(&imported.contact, field, value)
			}
		}
	}
	return imported.skipForError(requireDisplayName(imported.contact), "")
}

// joinNameParts adds each part that the name column lacks: beside a last name, "Name" holds the first name only.
func joinNameParts(row spreadsheet.Row) string {
	name := row.GetValue(string(api.ContactFieldName))
	parts := []string{name}
	for _, key := range []string{firstNameKey, middleNameKey, lastNameKey} {
		if part := row.GetValue(key); !strings.Contains(" "+name+" ", " "+part+" ") {
			parts = append(parts, part)
		}
	}
	return strings.Join(parts, " ")
}

// parseCell returns a cell's normalized values. A phone or e-mail cell can list several.
func parseCell(field api.ContactField, cell, country string) ([]string, error) {
	if field == api.ContactFieldPhone {
		restored, ok := spreadsheet.RestoreDigits(cell)
		if !ok {
			return nil, apperror.New(api.ErrorCodeInvalidPhone, "phone %q has lost digits to rounding", cell)
		}
		cell = restored
	}
	value, err := normalizeField(field, cell, country)
	if !apperror.HasCode(err, api.ErrorCodeValueTooLong) && (field == api.ContactFieldPhone || field == api.ContactFieldEmail) {
		if values, ok := parseValueList(field, cell, country); ok {
			return values, nil
		}
	}
	return []string{value}, err
}

func parseValueList(field api.ContactField, cell, country string) (values []string, ok bool) {
	for _, text := range valueSeparatorPattern.Split(cell, -1) {
		value, err := normalizeField(field, text, country)
		if err != nil {
			return nil, false
		}
		values = append(values, value)
	}
	return values, true
}

// skipForError skips the row with the code of err, a validation error or nil.
func (r importedRow) skipForError(err error, value string) importedRow {
	if validationError, ok := errors.AsType[*apperror.Error](err); ok {
		r.skipped = new(r.buildSkippedRow(validationError.Code, value))
	}
	return r
}

func (r importedRow) buildSkippedRow(code api.ErrorCode, value string) api.SkippedRow {
	return api.SkippedRow{Row: r.number, Code: code, Value: language.TruncateText(collapseSpaces(value), maxSkippedValueLength)}
}
