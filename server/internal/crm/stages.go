package crm

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/database"
	"karwan/internal/language"
	"karwan/internal/model"
)

const maxStageCount = 30

// pipeline holds the stages that are not removed, in order.
type pipeline []model.Stage

// ListStages returns the pipeline's stages in order.
func (s *Service) ListStages(ctx context.Context, actor model.Actor) (api.StageList, error) {
	stages, err := loadPipeline(s.DB.WithContext(ctx), actor.OrganizationID)
	return stages.presentList(), err
}

// CreateStage adds a last stage.
func (s *Service) CreateStage(ctx context.Context, actor model.Actor, name string) (api.Stage, error) {
	stage := model.Stage{ID: model.NewID(), OrganizationID: actor.OrganizationID}
	err := s.changePipeline(ctx, actor, func(t *transaction, stages pipeline) (err error) {
		if len(stages) >= maxStageCount {
			return apperror.New(api.ErrorCodeLimitReached, "a pipeline may have at most %d stages", maxStageCount)
		}
		if stage.Name, err = stages.validateName(stage.ID, name); err != nil {
			return err
		}
		stage.Position = len(stages)
		return t.tx.Create(&stage).Error
	})
	return stage.ToAPI(), err
}

// RenameStage gives a stage a name that is the same in every language.
func (s *Service) RenameStage(ctx context.Context, actor model.Actor, stageID uuid.UUID, name string) (api.Stage, error) {
	var stage model.Stage
	err := s.changePipeline(ctx, actor, func(t *transaction, stages pipeline) (err error) {
		if stage, err = stages.getStage(stageID); err != nil {
			return err
		}
		if stage.Name, err = stages.validateName(stageID, name); err != nil {
			return err
		}
		stage.DefaultKey = nil
		return t.startQuery().Select("name", "default_key").Updates(&stage).Error
	})
	return stage.ToAPI(), err
}

// ReorderStages puts the stages in the order of stageIDs, which must name each of them once.
func (s *Service) ReorderStages(ctx context.Context, actor model.Actor, stageIDs []uuid.UUID) (api.StageList, error) {
	var reordered pipeline
	err := s.changePipeline(ctx, actor, func(t *transaction, stages pipeline) error {
		for _, stageID := range appendMissing(nil, stageIDs...) {
			stage, err := stages.getStage(stageID)
			if err != nil {
				return err
			}
			reordered = append(reordered, stage)
		}
		if len(reordered) != len(stages) || len(stageIDs) != len(stages) {
			return apperror.NewForField("ids", api.ErrorCodeInvalidRequest, "ids must name each of the %d stages once", len(stages))
		}
		return t.savePositions(reordered)
	})
	return reordered.presentList(), err
}

// DeleteStage removes a stage. Its deals move to targetID, or else to an adjacent stage.
func (s *Service) DeleteStage(ctx context.Context, actor model.Actor, stageID uuid.UUID, targetID *uuid.UUID) error {
	return s.changePipeline(ctx, actor, func(t *transaction, stages pipeline) error {
		stage, err := stages.getStage(stageID)
		if err != nil {
			return err
		}
		stages = slices.DeleteFunc(stages, func(other model.Stage) bool { return other.ID == stageID })
		if len(stages) == 0 {
			return apperror.New(api.ErrorCodeLastStage, "stage %s is the only stage of the pipeline", stageID)
		}
		if api.ToValue(targetID) == stageID {
			return apperror.NewForField("moveToStageId", api.ErrorCodeInvalidRequest, "moveToStageId must differ from the stage's id %s", stageID)
		}
		target, err := stages.getStage(*cmp.Or(targetID, &stages[max(stage.Position-1, 0)].ID))
		if err != nil {
			return err
		}
		if err := t.moveAllDeals(actor, stageID, target.ID); err != nil {
			return err
		}
		if err := t.startQuery().Model(&stage).Update("removed", true).Error; err != nil {
			return err
		}
		return t.savePositions(stages)
	})
}

// changePipeline runs apply while no other transaction changes a stage or puts a deal in one.
func (s *Service) changePipeline(ctx context.Context, actor model.Actor, apply func(*transaction, pipeline) error) error {
	return s.runTransaction(ctx, actor.OrganizationID, func(t *transaction) error {
		if err := database.LockKeys(t.tx, t.getPipelineLockKey()); err != nil {
			return err
		}
		stages, err := loadPipeline(t.tx, t.organizationID)
		if err != nil {
			return err
		}
		t.publishEvent(api.RealtimeEvent{Type: api.RealtimeEventTypeStagesUpdated})
		return apply(t, stages)
	})
}

// lockPipelineShared returns the stages and keeps them unchanged until the transaction ends.
func (t *transaction) lockPipelineShared() (pipeline, error) {
	if err := t.tx.Exec("SELECT pg_advisory_xact_lock_shared(hashtextextended(?, 0))", t.getPipelineLockKey()).Error; err != nil {
		return nil, err
	}
	return loadPipeline(t.tx, t.organizationID)
}

func (t *transaction) getPipelineLockKey() string {
	return "pipeline:" + t.organizationID.String()
}

func (t *transaction) savePositions(stages pipeline) error {
	for index := range stages {
		stages[index].Position = index
		if err := t.startQuery().Select("position").Updates(&stages[index]).Error; err != nil {
			return err
		}
	}
	return nil
}

// moveAllDeals also moves closed deals, which can be reopened, but records history only for open ones.
func (t *transaction) moveAllDeals(actor model.Actor, fromStageID, toStageID uuid.UUID) error {
	err := t.startQuery().Model(&model.Deal{}).
		Where("(suggested_stage_id = ? OR (stage_id = ? AND suggested_stage_id IS NOT NULL))", fromStageID, fromStageID).
		Updates(map[string]any{"suggested_stage_id": nil, "updated_at": database.BuildNextUpdateTime(t.now)}).Error
	if err != nil {
		return err
	}
	return t.tx.Exec(`
		WITH moved AS (
			UPDATE deals SET stage_id = ?, updated_at = ? WHERE organization_id = ? AND stage_id = ?
			RETURNING id, organization_id, stage_id, outcome
		)
		INSERT INTO stage_events (id, organization_id, deal_id, kind, from_stage_id, to_stage_id, author, user_id, at)
		SELECT gen_random_uuid(), organization_id, id, 'moved', ?, stage_id, 'user', ?, ? FROM moved WHERE outcome = 'open'`,
		toStageID, database.BuildNextUpdateTime(t.now), t.organizationID, fromStageID, fromStageID, actor.UserID, t.now).Error
}

func loadPipeline(db *gorm.DB, organizationID uuid.UUID) (pipeline, error) {
	var stages pipeline
	err := db.Where("organization_id = ? AND NOT removed", organizationID).Order("position").Find(&stages).Error
	return stages, err
}

// loadStagesByID includes the removed stages.
func loadStagesByID(db *gorm.DB, organizationID uuid.UUID) (map[uuid.UUID]model.Stage, error) {
	var stages []model.Stage
	err := db.Where("organization_id = ?", organizationID).Find(&stages).Error
	return api.ToMap(stages, func(stage model.Stage) uuid.UUID { return stage.ID }), err
}

func (p pipeline) getStage(stageID uuid.UUID) (model.Stage, error) {
	for _, stage := range p {
		if stage.ID == stageID {
			return stage, nil
		}
	}
	return model.Stage{}, apperror.NewNotFound("stage", stageID)
}

func (p pipeline) validateName(stageID uuid.UUID, name string) (string, error) {
	for _, stage := range p {
		if stage.ID != stageID && language.NormalizeText(stage.Name) == language.NormalizeText(name) {
			return "", apperror.NewForField("name", api.ErrorCodeDuplicate, "name %q belongs to another stage", name)
		}
	}
	return apperror.RequireText("name", collapseSpaces(name))
}

func (p pipeline) presentList() api.StageList {
	return api.StageList{Items: api.ToArray(p, model.Stage.ToAPI), NextCursor: database.NewEndCursor()}
}
