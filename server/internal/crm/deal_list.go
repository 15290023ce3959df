package crm

import (
	"cmp"
	"context"
	"math"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/database"
	"karwan/internal/model"
)

// dealRow is a row of selectDeals.
type dealRow struct {
	model.Deal
	ContactName string
	Ad          *api.AdReferral `gorm:"serializer:json"`
}

var dealOrder = database.TimeOrder[dealRow]{
	TimeColumn: "COALESCE(closed_at, stage_changed_at)",
	IDColumn:   "id",
	LoadRows:   database.LoadWithDriver[dealRow],
	GetKey: func(deal dealRow) database.TimeKey {
		return database.TimeKey{Time: *cmp.Or(deal.ClosedAt, &deal.StageChangedAt), ID: deal.ID}
	},
}

var historyOrder = database.TimeOrder[model.StageEvent]{
	TimeColumn: "at",
	IDColumn:   "id",
	GetKey:     func(event model.StageEvent) database.TimeKey { return database.TimeKey{Time: event.At, ID: event.ID} },
}

// GetDeal returns one deal.
func (s *Service) GetDeal(ctx context.Context, actor model.Actor, dealID uuid.UUID) (api.Deal, error) {
	return getPresentedDeal(s.DB.WithContext(ctx), actor.OrganizationID, dealID)
}

// ListDeals returns a page of deals, the most recently moved or closed first.
func (s *Service) ListDeals(ctx context.Context, actor model.Actor, params api.ListDealsParams) (api.DealList, error) {
	query := selectDeals(s.DB.WithContext(ctx)).Where("organization_id = ?", actor.OrganizationID)
	if params.StageID != nil {
		query = query.Where("stage_id = ?", params.StageID)
	}
	if params.ContactID != nil {
		query = query.Where("contact_id = ?", params.ContactID)
	}
	if params.ConversationID != nil {
		query = query.Where("conversation_id = ?", params.ConversationID)
	}
	if params.Outcome != nil {
		query = query.Where("outcome = ?", params.Outcome)
	}
	deals, nextCursor, err := dealOrder.FindPage(query, database.NewPage(params.Cursor, params.Limit))
	return api.DealList{Items: api.ToArray(deals, presentDeal), NextCursor: nextCursor}, err
}

// GetPipeline counts the open deals of each stage and totals them per currency.
func (s *Service) GetPipeline(ctx context.Context, actor model.Actor) (api.PipelineColumnList, error) {
	db := s.DB.WithContext(ctx)
	stages, err := loadPipeline(db, actor.OrganizationID)
	if err != nil {
		return api.PipelineColumnList{}, err
	}
	var totals []struct {
		StageID    uuid.UUID
		Currency   string
		DealCount  int
		ValueMinor int64
	}
	// One subquery per stage reads the totals index in order. A single GROUP BY scans the table and takes twice as long.
	err = db.Raw(`
		SELECT stages.id AS stage_id, totals.* FROM stages, LATERAL (
			SELECT currency, count(*) AS deal_count, LEAST(sum(value_minor), ?)::bigint AS value_minor FROM deals
			WHERE organization_id = stages.organization_id AND stage_id = stages.id AND outcome = 'open' GROUP BY currency
		) AS totals
		WHERE stages.organization_id = ? ORDER BY currency`, int64(math.MaxInt64), actor.OrganizationID).Scan(&totals).Error

	columns := api.ToArray(stages, func(stage model.Stage) api.PipelineColumn {
		column := api.PipelineColumn{StageID: stage.ID, Totals: []api.Money{}}
		for _, total := range totals {
			if total.StageID != stage.ID {
				continue
			}
			column.DealCount += total.DealCount
			if total.ValueMinor > 0 {
				column.Totals = append(column.Totals, api.Money{Currency: total.Currency, ValueMinor: total.ValueMinor})
			}
		}
		return column
	})
	return api.PipelineColumnList{Items: columns, NextCursor: database.NewEndCursor()}, err
}

// ListDealHistory returns a page of a deal's history, newest first.
func (s *Service) ListDealHistory(ctx context.Context, actor model.Actor, dealID uuid.UUID, params api.ListDealHistoryParams) (api.StageEventList, error) {
	db := s.DB.WithContext(ctx)
	if _, err := getDeal(db, actor.OrganizationID, dealID); err != nil {
		return api.StageEventList{}, err
	}
	stagesByID, err := loadStagesByID(db, actor.OrganizationID)
	if err != nil {
		return api.StageEventList{}, err
	}
	query := db.Where("organization_id = ? AND deal_id = ?", actor.OrganizationID, dealID)
	events, nextCursor, err := historyOrder.FindPage(query, database.NewPage(params.Cursor, params.Limit))
	items := api.ToArray(events, func(event model.StageEvent) api.StageEvent { return presentStageEvent(event, stagesByID) })
	return api.StageEventList{Items: items, NextCursor: nextCursor}, err
}

func selectDeals(db *gorm.DB) *gorm.DB {
	return db.Table("deals").Select(database.BuildSelectList[model.Deal]() + `,
		(SELECT display_name FROM contacts WHERE contacts.id = deals.contact_id) AS contact_name,
		(SELECT json_build_object('id', id, 'headline', headline, 'url', url) FROM ads WHERE ads.id = deals.ad_id) AS ad`)
}

func getDeal(db *gorm.DB, organizationID, dealID uuid.UUID) (*model.Deal, error) {
	return database.GetByID[model.Deal](db, "deal", organizationID, dealID)
}

func getPresentedDeal(db *gorm.DB, organizationID, dealID uuid.UUID) (api.Deal, error) {
	deal, err := database.GetByID[dealRow](selectDeals(db), "deal", organizationID, dealID)
	if err != nil {
		return api.Deal{}, err
	}
	return presentDeal(*deal), nil
}

func presentDeal(deal dealRow) api.Deal {
	return api.Deal{
		ID:                deal.ID,
		OrgID:             deal.OrganizationID,
		ContactID:         deal.ContactID,
		ContactName:       deal.ContactName,
		ConversationID:    api.ToNullable(deal.ConversationID),
		Title:             deal.Title,
		ValueMinor:        deal.ValueMinor,
		Currency:          deal.Currency,
		StageID:           deal.StageID,
		Outcome:           deal.Outcome,
		SourceChannelType: api.ToNullable(deal.SourceChannelType),
		FromChatChangeID:  api.ToNullable(deal.FromChatChangeID),
		SuggestedStageID:  api.ToNullable(deal.SuggestedStageID),
		CreditedUserID:    api.ToNullable(deal.CreditedUserID),
		Ad:                deal.Ad,
		ClosedAt:          api.ToNullable(deal.ClosedAt),
		StageChangedAt:    deal.StageChangedAt,
		CreatedAt:         deal.CreatedAt,
		UpdatedAt:         deal.UpdatedAt,
	}
}

func presentStageEvent(event model.StageEvent, stagesByID map[uuid.UUID]model.Stage) api.StageEvent {
	presented := api.StageEvent{
		ID:          event.ID,
		DealID:      event.DealID,
		Kind:        event.Kind,
		FromStageID: api.ToNullable(event.FromStageID),
		ToStageID:   event.ToStageID,
		ToStage:     stagesByID[event.ToStageID].ToAPI(),
		By:          event.Author,
		UserID:      api.ToNullable(event.UserID),
		At:          event.At,
	}
	if event.FromStageID != nil {
		presented.FromStage = new(stagesByID[*event.FromStageID].ToAPI())
	}
	return presented
}
