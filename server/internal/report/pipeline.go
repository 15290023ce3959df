package report

import (
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/model"
)

func addStageMovements(tx *gorm.DB, current period, report *api.Report) error {
	type movementRow struct {
		model.Stage
		AutomaticCount int
		ManualCount    int
	}
	rows, err := queryRows[movementRow](tx, current, `
		SELECT stages.*, automatic_count, manual_count FROM stages LEFT JOIN (
			SELECT to_stage_id,
				count(*) FILTER (WHERE author = 'ai') AS automatic_count, count(*) FILTER (WHERE author = 'user') AS manual_count
			FROM stage_events WHERE organization_id = @organizationID AND kind = 'moved' AND at >= @start AND at < @end
			GROUP BY to_stage_id
		) AS moves ON moves.to_stage_id = stages.id
		WHERE organization_id = @organizationID AND (NOT removed OR to_stage_id IS NOT NULL) ORDER BY removed, position`)
	report.StageMovements = api.ToArray(rows, func(row movementRow) api.StageMovement {
		return api.StageMovement{Stage: row.ToAPI(), ByAICount: row.AutomaticCount, ByUserCount: row.ManualCount}
	})
	return err
}

func addPreviousStageMovements(tx *gorm.DB, current period, report *api.Report) error {
	var previous api.Report
	err := addStageMovements(tx, current.getPrevious(), &previous)
	for _, movement := range previous.StageMovements {
		report.PreviousStageMoveCount += movement.ByAICount + movement.ByUserCount
	}
	return err
}

// progressRow counts the conversations whose furthest deal is in one stage. Position is nil for those with no deal.
type progressRow struct {
	Position          *int
	IsWon             bool
	ConversationCount int
}

// addFunnel counts a conversation in every stage up to that of its furthest deal, and in all stages once a deal is won.
// A conversation that began with imported history or automated mail is not a lead.
func addFunnel(tx *gorm.DB, current period, report *api.Report) error {
	stages, err := queryRows[model.Stage](tx, current, "SELECT * FROM stages WHERE organization_id = @organizationID AND NOT removed ORDER BY position")
	if err != nil {
		return err
	}
	rows, err := queryRows[progressRow](tx, current, `
		SELECT position, is_won, count(*) AS conversation_count
		FROM conversations LEFT JOIN (
			SELECT conversation_id, max(position) AS position, bool_or(outcome = 'won') AS is_won
			FROM deals JOIN stages ON stages.id = deals.stage_id
			WHERE deals.organization_id = @organizationID AND COALESCE(closed_at, stage_changed_at) >= @start
			GROUP BY conversation_id
		) AS progress ON progress.conversation_id = conversations.id
		WHERE organization_id = @organizationID AND created_at >= @start AND created_at < @end AND last_inbound_at IS NOT NULL
			AND NOT EXISTS (
				SELECT FROM messages
				WHERE organization_id = @organizationID AND created_at = conversations.created_at AND conversation_id = conversations.id
					AND (origin = 'history' OR details ->> 'isAutomated' = 'true')
			)
		GROUP BY position, is_won`)

	funnel := &report.Funnel
	funnel.Stages = api.ToArray(stages, func(stage model.Stage) api.FunnelStage { return api.FunnelStage{Stage: stage.ToAPI()} })
	for _, row := range rows {
		funnel.ConversationCount += row.ConversationCount
		if row.IsWon {
			funnel.WonCount += row.ConversationCount
		}
		for index, stage := range stages {
			if row.IsWon || (row.Position != nil && *row.Position >= stage.Position) {
				funnel.Stages[index].DealCount += row.ConversationCount
			}
		}
	}
	return err
}

func addPreviousFunnel(tx *gorm.DB, current period, report *api.Report) error {
	var previous api.Report
	err := addFunnel(tx, current.getPrevious(), &previous)
	report.Funnel.PreviousConversationCount, report.Funnel.PreviousWonCount = previous.Funnel.ConversationCount, previous.Funnel.WonCount
	return err
}
