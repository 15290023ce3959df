package httpapi

import (
	"context"

	"karwan/api"
)

func (h *Handlers) GetDraft(ctx context.Context, request api.GetDraftRequestObject) (api.GetDraftResponseObject, error) {
	draft, err := h.Assistant.GetDraft(ctx, getActor(ctx), request.ID)
	return api.GetDraft200JSONResponse(draft), err
}

func (h *Handlers) ApproveDraft(ctx context.Context, request api.ApproveDraftRequestObject) (api.ApproveDraftResponseObject, error) {
	message, err := h.Assistant.ApproveDraft(ctx, getActor(ctx), request.ID)
	return api.ApproveDraft200JSONResponse(message), err
}

func (h *Handlers) EditDraft(ctx context.Context, request api.EditDraftRequestObject) (api.EditDraftResponseObject, error) {
	message, err := h.Assistant.EditDraft(ctx, getActor(ctx), request.ID, request.Body.Text)
	return api.EditDraft200JSONResponse(message), err
}

func (h *Handlers) DiscardDraft(ctx context.Context, request api.DiscardDraftRequestObject) (api.DiscardDraftResponseObject, error) {
	draft, err := h.Assistant.DiscardDraft(ctx, getActor(ctx), request.ID)
	return api.DiscardDraft200JSONResponse(draft), err
}

func (h *Handlers) ChooseDraftAnswer(ctx context.Context, request api.ChooseDraftAnswerRequestObject) (api.ChooseDraftAnswerResponseObject, error) {
	draft, err := h.Assistant.ChooseDraftAnswer(ctx, getActor(ctx), request.ID, request.Body.EntryID)
	return api.ChooseDraftAnswer200JSONResponse(draft), err
}

func (h *Handlers) SuggestReply(ctx context.Context, request api.SuggestReplyRequestObject) (api.SuggestReplyResponseObject, error) {
	draft, err := h.Assistant.SuggestReply(ctx, getActor(ctx), request.ID)
	return api.SuggestReply201JSONResponse(draft), err
}

func (h *Handlers) ListAIEvents(ctx context.Context, request api.ListAIEventsRequestObject) (api.ListAIEventsResponseObject, error) {
	list, err := h.Assistant.ListAIEvents(ctx, getActor(ctx), request.ID, request.Params)
	return api.ListAIEvents200JSONResponse(list), err
}

func (h *Handlers) MarkReplyWrong(ctx context.Context, request api.MarkReplyWrongRequestObject) (api.MarkReplyWrongResponseObject, error) {
	message, err := h.Assistant.MarkReplyWrong(ctx, getActor(ctx), request.ID)
	return api.MarkReplyWrong200JSONResponse(message), err
}
