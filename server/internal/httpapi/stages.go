package httpapi

import (
	"context"

	"karwan/api"
)

func (h *Handlers) ListStages(ctx context.Context, _ api.ListStagesRequestObject) (api.ListStagesResponseObject, error) {
	list, err := h.CRM.ListStages(ctx, getActor(ctx))
	return api.ListStages200JSONResponse(list), err
}

func (h *Handlers) CreateStage(ctx context.Context, request api.CreateStageRequestObject) (api.CreateStageResponseObject, error) {
	stage, err := h.CRM.CreateStage(ctx, getActor(ctx), request.Body.Name)
	return api.CreateStage201JSONResponse(stage), err
}

func (h *Handlers) ReorderStages(ctx context.Context, request api.ReorderStagesRequestObject) (api.ReorderStagesResponseObject, error) {
	list, err := h.CRM.ReorderStages(ctx, getActor(ctx), request.Body.Ids)
	return api.ReorderStages200JSONResponse(list), err
}

func (h *Handlers) RenameStage(ctx context.Context, request api.RenameStageRequestObject) (api.RenameStageResponseObject, error) {
	stage, err := h.CRM.RenameStage(ctx, getActor(ctx), request.ID, request.Body.Name)
	return api.RenameStage200JSONResponse(stage), err
}

func (h *Handlers) DeleteStage(ctx context.Context, request api.DeleteStageRequestObject) (api.DeleteStageResponseObject, error) {
	return api.DeleteStage204Response{}, h.CRM.DeleteStage(ctx, getActor(ctx), request.ID, request.Params.MoveToStageID)
}
