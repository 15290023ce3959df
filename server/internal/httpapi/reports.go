package httpapi

import (
	"context"

	"karwan/api"
)

func (h *Handlers) GetReport(ctx context.Context, request api.GetReportRequestObject) (api.GetReportResponseObject, error) {
	report, err := h.Reports.GetReport(ctx, getActor(ctx), request.Params.From.Time, request.Params.To.Time)
	return api.GetReport200JSONResponse(report), err
}

func (h *Handlers) ListAIConversations(ctx context.Context, request api.ListAIConversationsRequestObject) (api.ListAIConversationsResponseObject, error) {
	list, err := h.Reports.ListAIConversations(ctx, getActor(ctx), request.Params)
	return api.ListAIConversations200JSONResponse(list), err
}

func (h *Handlers) ExportReport(ctx context.Context, request api.ExportReportRequestObject) (api.ExportReportResponseObject, error) {
	download, err := h.Reports.ExportReport(ctx, getActor(ctx), request.Params.From.Time, request.Params.To.Time)
	return api.ExportReport200JSONResponse(download), err
}
