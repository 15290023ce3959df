package httpapi

import (
	"context"

	"karwan/api"
)

func (h *Handlers) ListMessages(ctx context.Context, request api.ListMessagesRequestObject) (api.ListMessagesResponseObject, error) {
	list, err := h.Inbox.ListMessages(ctx, getActor(ctx), request.ID, request.Params)
	return api.ListMessages200JSONResponse(list), err
}

func (h *Handlers) SendMessage(ctx context.Context, request api.SendMessageRequestObject) (api.SendMessageResponseObject, error) {
	message, err := h.Inbox.SendMessage(ctx, getActor(ctx), request.ID, *request.Body)
	return api.SendMessage201JSONResponse(message), err
}

func (h *Handlers) CreateNote(ctx context.Context, request api.CreateNoteRequestObject) (api.CreateNoteResponseObject, error) {
	note, err := h.Inbox.CreateNote(ctx, getActor(ctx), request.ID, *request.Body)
	return api.CreateNote201JSONResponse(note), err
}

func (h *Handlers) EditMessage(ctx context.Context, request api.EditMessageRequestObject) (api.EditMessageResponseObject, error) {
	message, err := h.Inbox.EditMessage(ctx, getActor(ctx), request.ID, request.Body.Text)
	return api.EditMessage200JSONResponse(message), err
}

func (h *Handlers) DeleteMessage(ctx context.Context, request api.DeleteMessageRequestObject) (api.DeleteMessageResponseObject, error) {
	message, err := h.Inbox.DeleteMessage(ctx, getActor(ctx), request.ID)
	return api.DeleteMessage200JSONResponse(message), err
}

func (h *Handlers) SetReaction(ctx context.Context, request api.SetReactionRequestObject) (api.SetReactionResponseObject, error) {
	message, err := h.Inbox.SetReaction(ctx, getActor(ctx), request.ID, api.ToValue(api.ToPointer(request.Body.Emoji)))
	return api.SetReaction200JSONResponse(message), err
}

func (h *Handlers) RetryMessage(ctx context.Context, request api.RetryMessageRequestObject) (api.RetryMessageResponseObject, error) {
	message, err := h.Inbox.RetryMessage(ctx, getActor(ctx), request.ID)
	return api.RetryMessage200JSONResponse(message), err
}

func (h *Handlers) GetFullText(ctx context.Context, request api.GetFullTextRequestObject) (api.GetFullTextResponseObject, error) {
	text, err := h.Inbox.GetFullText(ctx, getActor(ctx), request.ID)
	return api.GetFullText200JSONResponse(text), err
}
