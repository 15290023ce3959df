package httpapi

import (
	"context"

	"karwan/api"
)

func (h *Handlers) GetPipeline(ctx context.Context, _ api.GetPipelineRequestObject) (api.GetPipelineResponseObject, error) {
	list, err := h.CRM.GetPipeline(ctx, getActor(ctx))
	return api.GetPipeline200JSONResponse(list), err
}

func (h *Handlers) ListDeals(ctx context.Context, request api.ListDealsRequestObject) (api.ListDealsResponseObject, error) {
	list, err := h.CRM.ListDeals(ctx, getActor(ctx), request.Params)
	return api.ListDeals200JSONResponse(list), err
}

func (h *Handlers) CreateDeal(ctx context.Context, request api.CreateDealRequestObject) (api.CreateDealResponseObject, error) {
	deal, err := h.CRM.CreateDeal(ctx, getActor(ctx), *request.Body)
	return api.CreateDeal201JSONResponse(deal), err
}

func (h *Handlers) ExportDeals(ctx context.Context, _ api.ExportDealsRequestObject) (api.ExportDealsResponseObject, error) {
	download, err := h.CRM.ExportDeals(ctx, getActor(ctx))
	return api.ExportDeals200JSONResponse(download), err
}

func (h *Handlers) GetDeal(ctx context.Context, request api.GetDealRequestObject) (api.GetDealResponseObject, error) {
	deal, err := h.CRM.GetDeal(ctx, getActor(ctx), request.ID)
	return api.GetDeal200JSONResponse(deal), err
}

func (h *Handlers) UpdateDeal(ctx context.Context, request api.UpdateDealRequestObject) (api.UpdateDealResponseObject, error) {
	deal, err := h.CRM.UpdateDeal(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdateDeal200JSONResponse(deal), err
}

func (h *Handlers) ListDealHistory(ctx context.Context, request api.ListDealHistoryRequestObject) (api.ListDealHistoryResponseObject, error) {
	list, err := h.CRM.ListDealHistory(ctx, getActor(ctx), request.ID, request.Params)
	return api.ListDealHistory200JSONResponse(list), err
}
