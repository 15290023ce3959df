package httpapi

import (
	"context"

	"karwan/api"
	"karwan/internal/database"
)

func (h *Handlers) ListCampaigns(ctx context.Context, request api.ListCampaignsRequestObject) (api.ListCampaignsResponseObject, error) {
	list, err := h.Campaigns.ListCampaigns(ctx, getActor(ctx), database.NewPage(request.Params.Cursor, request.Params.Limit))
	return api.ListCampaigns200JSONResponse(list), err
}

func (h *Handlers) CreateCampaign(ctx context.Context, request api.CreateCampaignRequestObject) (api.CreateCampaignResponseObject, error) {
	created, err := h.Campaigns.CreateCampaign(ctx, getActor(ctx), *request.Body)
	return api.CreateCampaign201JSONResponse(created), err
}

func (h *Handlers) PreviewCampaign(ctx context.Context, request api.PreviewCampaignRequestObject) (api.PreviewCampaignResponseObject, error) {
	preview, err := h.Campaigns.PreviewCampaign(ctx, getActor(ctx), *request.Body)
	return api.PreviewCampaign200JSONResponse(preview), err
}

func (h *Handlers) GetCampaign(ctx context.Context, request api.GetCampaignRequestObject) (api.GetCampaignResponseObject, error) {
	found, err := h.Campaigns.GetCampaign(ctx, getActor(ctx).OrganizationID, request.ID)
	return api.GetCampaign200JSONResponse(found), err
}

func (h *Handlers) CancelCampaign(ctx context.Context, request api.CancelCampaignRequestObject) (api.CancelCampaignResponseObject, error) {
	cancelled, err := h.Campaigns.CancelCampaign(ctx, getActor(ctx), request.ID)
	return api.CancelCampaign200JSONResponse(cancelled), err
}
