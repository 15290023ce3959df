package knowledge

import (
	"context"

	"karwan/api"
	"karwan/internal/model"
)

// MinThreshold is the lowest threshold that an organization can set.
const MinThreshold = 50

const (
	maxThreshold        = 99
	maxRecentReplyCount = 500
)

// ReachesThreshold reports whether confidence, from 0 to 1, is at least threshold, in percent.
func ReachesThreshold(confidence float64, threshold int) bool {
	// Dividing is exact where multiplying is not: 0.57 * 100 is less than 57.
	return confidence >= float64(threshold)/100
}

// GetSummary counts the entries, and the recent replies that each threshold would have sent.
func (s *Service) GetSummary(ctx context.Context, actor model.Actor) (api.KnowledgeSummary, error) {
	db := s.DB.WithContext(ctx)
	var entryCount int64
	if err := db.Model(&Entry{}).Where("organization_id = ?", actor.OrganizationID).Count(&entryCount).Error; err != nil {
		return api.KnowledgeSummary{}, err
	}
	// A draft that a guard held counts with confidence 0, since no threshold would have sent it.
	var confidences []float64
	err := db.Raw(`
		SELECT confidence FROM (
			(SELECT confidence, at FROM ai_events
			WHERE organization_id = @organizationID AND at >= @since AND kind = 'auto_sent' ORDER BY at DESC LIMIT @limit)
			UNION ALL
			(SELECT CASE WHEN hold_reason = 'low_confidence' THEN confidence ELSE 0 END, created_at FROM drafts
			WHERE organization_id = @organizationID AND created_at >= @since AND hold_reason <> 'suggestion' ORDER BY created_at DESC LIMIT @limit)
		) AS replies ORDER BY at DESC LIMIT @limit`,
		map[string]any{"organizationID": actor.OrganizationID, "since": s.Clock.Now().Add(-recentPeriod), "limit": maxRecentReplyCount},
	).Scan(&confidences).Error

	summary := api.KnowledgeSummary{EntryCount: int(entryCount), RecentReplyCount: len(confidences)}
	for threshold := MinThreshold; threshold <= maxThreshold; threshold++ {
		count := api.ThresholdCount{Threshold: threshold}
		for _, confidence := range confidences {
			if ReachesThreshold(confidence, threshold) {
				count.SentCount++
			}
		}
		summary.Thresholds = append(summary.Thresholds, count)
	}
	return summary, err
}
