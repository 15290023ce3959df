package knowledge

import (
	"cmp"
	"context"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/database"
	"karwan/internal/knowledge/matcher"
	"karwan/internal/language"
	"karwan/internal/model"
)

const (
	recentPeriod = 30 * 24 * time.Hour
	// maxUnansweredCount lets one request dismiss the largest possible group.
	maxUnansweredCount = 500
	maxGroupCount      = 100
	maxGroupWordings   = 10
)

// ListUnansweredQuestions groups the recent questions that the knowledge still does not answer.
func (s *Service) ListUnansweredQuestions(ctx context.Context, actor model.Actor) (api.QuestionGroupList, error) {
	drafts, err := s.listUnansweredDrafts(ctx, actor.OrganizationID)
	questions := api.ToArray(drafts, func(draft model.Draft) string { return draft.Question })
	groups := api.ToArray(matcher.GroupTexts(questions), func(indexes []int) api.QuestionGroup {
		return buildQuestionGroup(api.ToArray(indexes, func(index int) model.Draft { return drafts[index] }))
	})
	slices.SortFunc(groups, func(first, second api.QuestionGroup) int {
		return cmp.Or(second.Count-first.Count, second.LastAskedAt.Compare(first.LastAskedAt))
	})
	return api.QuestionGroupList{Items: groups[:min(len(groups), maxGroupCount)], NextCursor: database.NewEndCursor()}, err
}

// DismissUnansweredQuestions hides the questions of the drafts with draftIDs.
func (s *Service) DismissUnansweredQuestions(ctx context.Context, actor model.Actor, draftIDs []uuid.UUID) error {
	result := s.DB.WithContext(ctx).Exec("UPDATE drafts SET is_question_dismissed = true WHERE organization_id = ? AND id IN ?", actor.OrganizationID, draftIDs)
	if result.Error == nil && result.RowsAffected == 0 {
		return apperror.NewNotFound("draft", draftIDs[0])
	}
	return result.Error
}

func (s *Service) listUnansweredDrafts(ctx context.Context, organizationID uuid.UUID) ([]model.Draft, error) {
	db := s.DB.WithContext(ctx)
	var organization model.Organization
	if err := db.Take(&organization, "id = ?", organizationID).Error; err != nil {
		return nil, err
	}
	base, err := s.GetBase(ctx, organizationID)
	if err != nil {
		return nil, err
	}
	var drafts []model.Draft
	err = db.Select("id", "conversation_id", "question", "state", "is_question_dismissed", "created_at").
		Where("organization_id = ? AND created_at >= ?", organizationID, s.Clock.Now().Add(-recentPeriod)).
		Where("question <> '' AND hold_reason <> 'suggestion'").
		Order("created_at DESC, id DESC").Limit(maxUnansweredCount).Find(&drafts).Error
	slices.Reverse(drafts)
	removeRepeatedMessages(drafts)
	return slices.DeleteFunc(drafts, func(draft model.Draft) bool {
		if draft.IsQuestionDismissed {
			return true
		}
		match := base.Matcher.Match(draft.Question)
		return match.HoldReason == "" && ReachesThreshold(match.Confidence, organization.AIThreshold)
	}), err
}

// removeRepeatedMessages counts each customer message once: the question of a draft starts with
// that of the draft that it superseded. drafts is sorted oldest first.
func removeRepeatedMessages(drafts []model.Draft) {
	previousQuestions := map[uuid.UUID]string{}
	for index, draft := range drafts {
		drafts[index].Question = strings.TrimPrefix(draft.Question, previousQuestions[draft.ConversationID]+"\n")
		previousQuestions[draft.ConversationID] = draft.Question
	}
}

// buildQuestionGroup takes drafts sorted oldest first.
func buildQuestionGroup(drafts []model.Draft) api.QuestionGroup {
	group := api.QuestionGroup{Count: len(drafts), LastAskedAt: drafts[len(drafts)-1].CreatedAt}
	wordingsByKey, counts := map[string]string{}, map[string]int{}
	for _, draft := range drafts {
		key := language.JoinWords(language.SplitWords(draft.Question))
		if wordingsByKey[key] == "" {
			wordingsByKey[key] = draft.Question
			group.Questions = append(group.Questions, draft.Question)
		}
		counts[wordingsByKey[key]]++
		group.DraftIds = append(group.DraftIds, draft.ID)
	}
	slices.SortStableFunc(group.Questions, func(first, second string) int { return counts[second] - counts[first] })
	group.Questions = group.Questions[:min(len(group.Questions), maxGroupWordings)]
	return group
}
