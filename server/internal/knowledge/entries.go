package knowledge

import (
	"cmp"
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/database"
	"karwan/internal/language"
	"karwan/internal/model"
)

// These limits bound the training time and the memory of one organization's matcher.
const (
	maxEntryCount           = 2000
	maxTotalQuestionsLength = 1_000_000
)

type titleKey struct {
	Title string    `json:"title"`
	ID    uuid.UUID `json:"id"`
}

// ListEntries returns a page of the entries whose title, questions or answers contain params.Q.
func (s *Service) ListEntries(ctx context.Context, actor model.Actor, params api.ListKnowledgeParams) (api.KnowledgeEntryList, error) {
	page := database.NewPage(params.Cursor, params.Limit)
	after, err := database.DecodeCursor[titleKey](page)
	if err != nil {
		return api.KnowledgeEntryList{}, err
	}
	query := selectEntries(s.DB.WithContext(ctx)).Where("organization_id = ?", actor.OrganizationID).Order("title, id")
	if after != nil {
		query = query.Where("(title, id) > (?, ?)", language.SanitizeText(after.Title), after.ID)
	}
	if search := language.NormalizeText(api.ToValue(params.Q)); search != "" {
		query = query.Where("search_text LIKE ?", database.BuildSubstringPattern(search))
	}
	entries, cursor, err := database.FindPage(query, page, func(entry Entry) titleKey { return titleKey{entry.Title, entry.ID} })
	return api.KnowledgeEntryList{Items: api.ToArray(entries, Entry.toAPI), NextCursor: cursor}, err
}

// GetEntry returns one entry.
func (s *Service) GetEntry(ctx context.Context, actor model.Actor, entryID uuid.UUID) (api.KnowledgeEntry, error) {
	entry, err := LoadEntry(s.DB.WithContext(ctx), actor.OrganizationID, entryID)
	return api.ToValue(entry).toAPI(), err
}

// CreateEntry adds an entry, which the next match already uses.
func (s *Service) CreateEntry(ctx context.Context, actor model.Actor, input api.KnowledgeEntryInput) (api.KnowledgeEntry, error) {
	entry := Entry{ID: model.NewID(), OrganizationID: actor.OrganizationID, Title: input.Title, Questions: input.Questions, Answers: input.Answers}
	if err := entry.prepareForWrite(s.Clock.Now()); err != nil {
		return api.KnowledgeEntry{}, err
	}
	err := s.changeKnowledge(ctx, actor.OrganizationID, func(tx *gorm.DB) error {
		if err := tx.Create(&entry).Error; err != nil {
			return err
		}
		return checkCapacity(tx, actor.OrganizationID)
	})
	return entry.toAPI(), err
}

// UpdateEntry replaces the fields that patch has.
func (s *Service) UpdateEntry(ctx context.Context, actor model.Actor, entryID uuid.UUID, patch api.KnowledgeEntryPatch) (api.KnowledgeEntry, error) {
	var entry *Entry
	err := s.changeKnowledge(ctx, actor.OrganizationID, func(tx *gorm.DB) (err error) {
		if entry, err = LoadEntry(tx, actor.OrganizationID, entryID); err != nil {
			return err
		}
		entry.Title = *cmp.Or(patch.Title, &entry.Title)
		entry.Questions = *cmp.Or(patch.Questions, &entry.Questions)
		entry.Answers = *cmp.Or(patch.Answers, &entry.Answers)
		if err := entry.prepareForWrite(s.Clock.Now()); err != nil {
			return err
		}
		if err := tx.Select("*").Updates(entry).Error; err != nil {
			return err
		}
		return checkCapacity(tx, actor.OrganizationID)
	})
	return api.ToValue(entry).toAPI(), err
}

// DeleteEntry removes an entry with its learned examples, and unlinks its ads.
func (s *Service) DeleteEntry(ctx context.Context, actor model.Actor, entryID uuid.UUID) error {
	return s.deleteRow(ctx, &Entry{}, "knowledge entry", actor.OrganizationID, entryID)
}

// LoadEntry returns the organization's entry, or a not_found error.
func LoadEntry(db *gorm.DB, organizationID, entryID uuid.UUID) (*Entry, error) {
	return database.GetByID[Entry](selectEntries(db), "knowledge entry", organizationID, entryID)
}

// MarkChanged makes every instance retrain the organization's matcher before its next match, once tx
// commits. Until then it blocks other changes to the organization's knowledge.
func MarkChanged(tx *gorm.DB, organizationID uuid.UUID) error {
	return tx.Exec(`
		INSERT INTO knowledge_versions (organization_id, version, min_version) VALUES (?, 1, 1)
		ON CONFLICT (organization_id) DO UPDATE
		SET version = knowledge_versions.version + 1, min_version = knowledge_versions.version + 1`, organizationID).Error
}

func (s *Service) changeKnowledge(ctx context.Context, organizationID uuid.UUID, apply func(tx *gorm.DB) error) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := MarkChanged(tx, organizationID); err != nil {
			return err
		}
		return apply(tx)
	})
}

func (s *Service) deleteRow(ctx context.Context, table any, resource string, organizationID, id uuid.UUID) error {
	return s.changeKnowledge(ctx, organizationID, func(tx *gorm.DB) error {
		result := tx.Where("organization_id = ? AND id = ?", organizationID, id).Delete(table)
		if result.Error == nil && result.RowsAffected == 0 {
			return apperror.NewNotFound(resource, id)
		}
		return result.Error
	})
}

func selectEntries(db *gorm.DB) *gorm.DB {
	return db.Model(&Entry{}).Select(`id, organization_id, title, questions, answers, updated_at, (
		SELECT count(*) FROM learned_examples WHERE entry_id = knowledge_entries.id AND ` + isLearnedCondition + `
	) AS learned_example_count`)
}

func checkCapacity(tx *gorm.DB, organizationID uuid.UUID) error {
	var usage struct{ EntryCount, QuestionsLength int }
	err := tx.Raw(`
		SELECT count(*) AS entry_count, COALESCE(sum(length(questions::text)), 0) AS questions_length
		FROM knowledge_entries WHERE organization_id = ?`, organizationID).Scan(&usage).Error
	if err == nil && (usage.EntryCount > maxEntryCount || usage.QuestionsLength > maxTotalQuestionsLength) {
		return newCapacityError()
	}
	return err
}

func newCapacityError() error {
	return apperror.New(api.ErrorCodeLimitReached,
		"an organization may have at most %d entries and %d characters of example questions", maxEntryCount, maxTotalQuestionsLength)
}
