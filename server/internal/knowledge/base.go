package knowledge

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/knowledge/matcher"
)

const loadTimeout = 30 * time.Second

// Base is an immutable copy of an organization's entries with the matcher trained on them. The
// matcher's entry indexes are those of Entries.
type Base struct {
	Entries []Entry
	Matcher *matcher.Matcher
}

// NewBase trains a matcher on entries and on the feedback for each entry's ID.
func NewBase(entries []Entry, feedback map[uuid.UUID][]matcher.Feedback, calibrator matcher.Calibrator) *Base {
	trainingData := api.ToArray(entries, func(entry Entry) matcher.Entry {
		return matcher.Entry{Questions: entry.Questions, Feedback: feedback[entry.ID]}
	})
	return &Base{Entries: entries, Matcher: matcher.Train(trainingData, calibrator)}
}

// FindEntry returns the entry with entryID, or nil.
func (b *Base) FindEntry(entryID uuid.UUID) *Entry {
	if index := slices.IndexFunc(b.Entries, func(entry Entry) bool { return entry.ID == entryID }); index >= 0 {
		return &b.Entries[index]
	}
	return nil
}

func (b *Base) estimateSizeBytes() int {
	const fixedBytes = 1024
	size := fixedBytes + b.Matcher.EstimateSizeBytes()
	for _, entry := range b.Entries {
		for _, question := range entry.Questions {
			size += len(question)
		}
		for _, answer := range entry.Answers {
			size += len(answer)
		}
	}
	return size
}

// baseVersions is an organization's row of knowledge_versions, or zero when it has none.
type baseVersions struct {
	Version    int64
	MinVersion int64
}

// GetBase returns the organization's current entries. Its matcher lacks the latest feedback while a
// new one trains. It costs one query while nothing has changed. Do not call it inside a transaction,
// which would hold its connection during training.
func (s *Service) GetBase(ctx context.Context, organizationID uuid.UUID) (*Base, error) {
	versions, err := loadVersions(s.DB.WithContext(ctx), organizationID)
	if err != nil {
		return nil, err
	}
	return s.cache.getOrRefresh(organizationID, versions, func() (*Base, error) {
		// A refresh outlives the request that starts it.
		loadCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), loadTimeout)
		defer cancel()
		return loadBase(s.DB.WithContext(loadCtx), organizationID)
	})
}

// getLatestBase is GetBase, except that it waits for a matcher with the latest feedback.
func (s *Service) getLatestBase(ctx context.Context, organizationID uuid.UUID) (*Base, error) {
	db := s.DB.WithContext(ctx)
	versions, err := loadVersions(db, organizationID)
	if err != nil {
		return nil, err
	}
	return s.cache.getOrBuild(organizationID, versions.Version, func() (*Base, error) { return loadBase(db, organizationID) })
}

func loadVersions(db *gorm.DB, organizationID uuid.UUID) (baseVersions, error) {
	var versions baseVersions
	err := db.Raw("SELECT version, min_version FROM knowledge_versions WHERE organization_id = ?", organizationID).Scan(&versions).Error
	return versions, err
}

func loadBase(db *gorm.DB, organizationID uuid.UUID) (*Base, error) {
	var entries []Entry
	if err := db.Select("id", "title", "questions", "answers").Where("organization_id = ?", organizationID).Order("id").Find(&entries).Error; err != nil {
		return nil, err
	}
	var examples []learnedExample
	if err := db.Where("organization_id = ?", organizationID).Where(isLearnedCondition).Order("created_at, id").Find(&examples).Error; err != nil {
		return nil, err
	}
	feedback := map[uuid.UUID][]matcher.Feedback{}
	for _, example := range examples {
		feedback[example.EntryID] = append(feedback[example.EntryID],
			matcher.Feedback{Text: example.Text, IsPositive: example.IsPositive, BaseConfidence: *example.BaseConfidence})
	}
	return NewBase(entries, feedback, matcher.DefaultCalibrator), nil
}
