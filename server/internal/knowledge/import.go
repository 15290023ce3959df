package knowledge

import (
	"cmp"
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/language"
	"karwan/internal/model"
)

// MaxImportBytes limits the size of an imported file.
const MaxImportBytes = 5 << 20

const (
	maxListedSkippedRows  = 200
	maxSkippedValueLength = 80
	insertBatchSize       = 200
)

// ImportEntries adds the entries of a CSV or Excel file. The result counts rows. An entry whose
// questions all exist already is skipped, so importing a file twice adds nothing.
func (s *Service) ImportEntries(ctx context.Context, actor model.Actor, content []byte) (api.ImportResult, error) {
	parsed, err := parseEntries(content)
	if err != nil {
		return api.ImportResult{}, err
	}
	var result api.ImportResult
	err = s.changeKnowledge(ctx, actor.OrganizationID, func(tx *gorm.DB) error {
		var existing []Entry
		if err := tx.Select("questions").Where("organization_id = ?", actor.OrganizationID).Find(&existing).Error; err != nil {
			return err
		}
		var accepted []Entry
		accepted, result = selectNewEntries(parsed, existing, actor.OrganizationID, s.Clock.Now())
		if err := tx.CreateInBatches(accepted, insertBatchSize).Error; err != nil {
			return err
		}
		return checkCapacity(tx, actor.OrganizationID)
	})
	return result, err
}

func selectNewEntries(parsed []*parsedEntry, existing []Entry, organizationID uuid.UUID, now time.Time) ([]Entry, api.ImportResult) {
	isKnown := map[string]bool{}
	addQuestions := func(entry Entry) {
		for _, question := range entry.Questions {
			isKnown[language.NormalizeText(question)] = true
		}
	}
	for _, entry := range existing {
		addQuestions(entry)
	}

	var accepted []Entry
	result := api.ImportResult{SkippedRows: []api.SkippedRow{}}
	for _, entry := range parsed {
		entry.ID, entry.OrganizationID = model.NewID(), organizationID
		if refusal, isInvalid := errors.AsType[*apperror.Error](entry.prepareForWrite(now)); isInvalid {
			result.SkippedRows = append(result.SkippedRows, entry.listSkippedRows(refusal.Code)...)
		} else if !slices.ContainsFunc(entry.Questions, func(question string) bool { return !isKnown[language.NormalizeText(question)] }) {
			result.SkippedRows = append(result.SkippedRows, entry.listSkippedRows(api.ErrorCodeDuplicate)...)
		} else {
			addQuestions(entry.Entry)
			accepted = append(accepted, entry.Entry)
			result.ImportedCount += len(entry.rowNumbers)
		}
	}
	result.SkippedCount = len(result.SkippedRows)
	slices.SortFunc(result.SkippedRows, func(first, second api.SkippedRow) int { return cmp.Compare(first.Row, second.Row) })
	result.SkippedRows = result.SkippedRows[:min(result.SkippedCount, maxListedSkippedRows)]
	return accepted, result
}

func (e *parsedEntry) listSkippedRows(code api.ErrorCode) []api.SkippedRow {
	return api.ToArray(e.rowNumbers, func(number int) api.SkippedRow {
		return api.SkippedRow{Row: number, Code: code, Value: language.TruncateText(e.Title, maxSkippedValueLength)}
	})
}
