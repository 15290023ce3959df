package knowledge

import (
	"context"
	"crypto/sha256"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/database"
	"karwan/internal/inbox"
	"karwan/internal/language"
	"karwan/internal/model"
)

const (
	isLearnedCondition = "base_confidence IS NOT NULL"
	learnBatchSize     = 500
	// maxLearnedExampleCount is per organization; the oldest examples give way.
	maxLearnedExampleCount = 5000
)

// learnedExample is a customer's question for which a person accepted or rejected an entry.
type learnedExample struct {
	ID             uuid.UUID
	EntryID        uuid.UUID
	Text           string
	IsPositive     bool
	BaseConfidence *float64
	CreatedAt      time.Time
}

var learnedExampleOrder = database.TimeOrder[learnedExample]{
	TimeColumn: "created_at", IDColumn: "id",
	GetKey: func(example learnedExample) database.TimeKey {
		return database.TimeKey{Time: example.CreatedAt, ID: example.ID}
	},
}

// RecordFeedback stores that the entry was the right or the wrong answer to question, for the
// learning job. It replaces an opposite decision on the same question. It does nothing when
// question is empty, or entryID is nil or was deleted.
func (s *Service) RecordFeedback(change *inbox.Change, entryID *uuid.UUID, question string, isPositive bool) error {
	if entryID == nil || question == "" {
		return nil
	}
	organizationID := change.Conversation.OrganizationID
	change.AfterCommit(func(ctx context.Context) { s.Jobs.EnqueueOnce(ctx, learnJob, organizationID) })
	textHash := sha256.Sum256([]byte(language.JoinWords(language.SplitWords(question))))
	return change.Tx.Exec(`
		INSERT INTO learned_examples (id, organization_id, entry_id, conversation_id, text, text_hash, is_positive, created_at)
		SELECT ?, organization_id, id, ?, ?, ?, ?, ? FROM knowledge_entries WHERE organization_id = ? AND id = ? FOR KEY SHARE
		ON CONFLICT (entry_id, text_hash) DO UPDATE
		SET is_positive = excluded.is_positive, created_at = excluded.created_at, base_confidence = NULL
		WHERE learned_examples.is_positive <> excluded.is_positive`,
		model.NewID(), change.Conversation.ID, question, textHash[:], isPositive, change.Now, organizationID, *entryID).Error
}

// ListLearnedExamples returns a page of an entry's learned examples, newest first.
func (s *Service) ListLearnedExamples(ctx context.Context, actor model.Actor, entryID uuid.UUID, params api.ListLearnedExamplesParams) (api.LearnedExampleList, error) {
	db := s.DB.WithContext(ctx)
	if _, err := LoadEntry(db, actor.OrganizationID, entryID); err != nil {
		return api.LearnedExampleList{}, err
	}
	query := db.Where("organization_id = ? AND entry_id = ?", actor.OrganizationID, entryID).Where(isLearnedCondition)
	examples, cursor, err := learnedExampleOrder.FindPage(query, database.NewPage(params.Cursor, params.Limit))
	items := api.ToArray(examples, func(example learnedExample) api.LearnedExample {
		return api.LearnedExample{ID: example.ID, EntryID: example.EntryID, Text: example.Text, Positive: example.IsPositive, CreatedAt: example.CreatedAt}
	})
	return api.LearnedExampleList{Items: items, NextCursor: cursor}, err
}

// DeleteLearnedExample undoes everything that was learned from one example.
func (s *Service) DeleteLearnedExample(ctx context.Context, actor model.Actor, exampleID uuid.UUID) error {
	return s.deleteRow(ctx, &learnedExample{}, "learned example", actor.OrganizationID, exampleID)
}

// learnFromFeedback records how confident the matcher was before each new decision, which its
// offsets are fitted on, and retrains it with the new examples.
func (s *Service) learnFromFeedback(ctx context.Context, organizationID uuid.UUID) error {
	var pending []learnedExample
	err := s.DB.WithContext(ctx).Where("organization_id = ? AND base_confidence IS NULL", organizationID).Limit(learnBatchSize).Find(&pending).Error
	if err != nil || len(pending) == 0 {
		return err
	}
	base, err := s.getLatestBase(ctx, organizationID)
	if err != nil {
		return err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := markFeedbackLearned(tx, organizationID); err != nil {
			return err
		}
		for _, example := range pending {
			if err := tx.Model(&example).Update("base_confidence", base.GetBaseConfidence(example.EntryID, example.Text)).Error; err != nil {
				return err
			}
		}
		return tx.Exec(`
			DELETE FROM learned_examples WHERE id IN (
				SELECT id FROM learned_examples WHERE organization_id = ? ORDER BY created_at DESC, id DESC OFFSET ?
			)`, organizationID, maxLearnedExampleCount).Error
	})
	if err != nil {
		return err
	}
	_, err = s.getLatestBase(ctx, organizationID)
	return err
}

// markFeedbackLearned is MarkChanged, except that the previous matcher stays in use during retraining.
func markFeedbackLearned(tx *gorm.DB, organizationID uuid.UUID) error {
	return tx.Exec(`
		INSERT INTO knowledge_versions (organization_id, version, min_version) VALUES (?, 1, 0)
		ON CONFLICT (organization_id) DO UPDATE SET version = knowledge_versions.version + 1`, organizationID).Error
}

// GetBaseConfidence returns the matcher.Feedback.BaseConfidence of a decision on the entry for text.
func (b *Base) GetBaseConfidence(entryID uuid.UUID, text string) float64 {
	match := b.Matcher.Match(text)
	if len(match.EntryIndexes) == 0 || b.Entries[match.EntryIndexes[0]].ID != entryID || match.HoldReason != "" {
		return 0
	}
	return match.BaseConfidence
}

func (s *Service) enqueuePendingFeedback(ctx context.Context) error {
	var organizationIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Raw("SELECT DISTINCT organization_id FROM learned_examples WHERE base_confidence IS NULL").Scan(&organizationIDs).Error
	for _, organizationID := range organizationIDs {
		s.Jobs.EnqueueOnce(ctx, learnJob, organizationID)
	}
	return err
}
