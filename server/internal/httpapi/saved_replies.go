package httpapi

import (
	"context"

	"karwan/api"
)

func (h *Handlers) ListSavedReplies(ctx context.Context, _ api.ListSavedRepliesRequestObject) (api.ListSavedRepliesResponseObject, error) {
	list, err := h.SavedReplies.ListSavedReplies(ctx, getActor(ctx))
	return api.ListSavedReplies200JSONResponse(list), err
}

func (h *Handlers) CreateSavedReply(ctx context.Context, request api.CreateSavedReplyRequestObject) (api.CreateSavedReplyResponseObject, error) {
	reply, err := h.SavedReplies.CreateSavedReply(ctx, getActor(ctx), *request.Body)
	return api.CreateSavedReply201JSONResponse(reply), err
}

func (h *Handlers) UpdateSavedReply(ctx context.Context, request api.UpdateSavedReplyRequestObject) (api.UpdateSavedReplyResponseObject, error) {
	reply, err := h.SavedReplies.UpdateSavedReply(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdateSavedReply200JSONResponse(reply), err
}

func (h *Handlers) DeleteSavedReply(ctx context.Context, request api.DeleteSavedReplyRequestObject) (api.DeleteSavedReplyResponseObject, error) {
	return api.DeleteSavedReply204Response{}, h.SavedReplies.DeleteSavedReply(ctx, getActor(ctx), request.ID)
}
