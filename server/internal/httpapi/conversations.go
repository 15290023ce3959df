package httpapi

import (
	"context"

	"karwan/api"
)

func (h *Handlers) ListConversations(ctx context.Context, request api.ListConversationsRequestObject) (api.ListConversationsResponseObject, error) {
	list, err := h.Inbox.ListConversations(ctx, getActor(ctx), request.Params)
	return api.ListConversations200JSONResponse(list), err
}

func (h *Handlers) ListConversationChanges(ctx context.Context, request api.ListConversationChangesRequestObject) (api.ListConversationChangesResponseObject, error) {
	list, err := h.Inbox.ListConversationChanges(ctx, getActor(ctx), request.Params)
	return api.ListConversationChanges200JSONResponse(list), err
}

func (h *Handlers) GetConversationCounts(ctx context.Context, _ api.GetConversationCountsRequestObject) (api.GetConversationCountsResponseObject, error) {
	counts, err := h.Inbox.CountConversations(ctx, getActor(ctx))
	return api.GetConversationCounts200JSONResponse(counts), err
}

func (h *Handlers) StartConversation(ctx context.Context, request api.StartConversationRequestObject) (api.StartConversationResponseObject, error) {
	conversation, err := h.Inbox.StartConversation(ctx, getActor(ctx), *request.Body)
	return api.StartConversation200JSONResponse(conversation), err
}

func (h *Handlers) GetConversation(ctx context.Context, request api.GetConversationRequestObject) (api.GetConversationResponseObject, error) {
	conversation, err := h.Inbox.GetConversation(ctx, getActor(ctx), request.ID)
	return api.GetConversation200JSONResponse(conversation), err
}

func (h *Handlers) DeleteConversation(ctx context.Context, request api.DeleteConversationRequestObject) (api.DeleteConversationResponseObject, error) {
	conversation, err := h.Inbox.SetConversationDeleted(ctx, getActor(ctx), request.ID, true)
	return api.DeleteConversation200JSONResponse(conversation), err
}

func (h *Handlers) RestoreConversation(ctx context.Context, request api.RestoreConversationRequestObject) (api.RestoreConversationResponseObject, error) {
	conversation, err := h.Inbox.SetConversationDeleted(ctx, getActor(ctx), request.ID, false)
	return api.RestoreConversation200JSONResponse(conversation), err
}

func (h *Handlers) AssignConversation(ctx context.Context, request api.AssignConversationRequestObject) (api.AssignConversationResponseObject, error) {
	conversation, err := h.Inbox.AssignConversation(ctx, getActor(ctx), request.ID, api.ToPointer(request.Body.AssigneeID))
	return api.AssignConversation200JSONResponse(conversation), err
}

func (h *Handlers) MarkConversationRead(ctx context.Context, request api.MarkConversationReadRequestObject) (api.MarkConversationReadResponseObject, error) {
	conversation, err := h.Inbox.MarkConversationRead(ctx, getActor(ctx), request.ID)
	return api.MarkConversationRead200JSONResponse(conversation), err
}

func (h *Handlers) TakeOverConversation(ctx context.Context, request api.TakeOverConversationRequestObject) (api.TakeOverConversationResponseObject, error) {
	conversation, err := h.Inbox.TakeOverConversation(ctx, getActor(ctx), request.ID)
	return api.TakeOverConversation200JSONResponse(conversation), err
}

func (h *Handlers) ReturnConversationToAI(ctx context.Context, request api.ReturnConversationToAIRequestObject) (api.ReturnConversationToAIResponseObject, error) {
	conversation, err := h.Inbox.ReturnConversationToAI(ctx, getActor(ctx), request.ID)
	return api.ReturnConversationToAI200JSONResponse(conversation), err
}

func (h *Handlers) DismissConversation(ctx context.Context, request api.DismissConversationRequestObject) (api.DismissConversationResponseObject, error) {
	conversation, err := h.Inbox.DismissConversation(ctx, getActor(ctx), request.ID)
	return api.DismissConversation200JSONResponse(conversation), err
}

func (h *Handlers) SetReminder(ctx context.Context, request api.SetReminderRequestObject) (api.SetReminderResponseObject, error) {
	conversation, err := h.Inbox.SetReminder(ctx, getActor(ctx), request.ID, api.ToPointer(request.Body.RemindAt))
	return api.SetReminder200JSONResponse(conversation), err
}

func (h *Handlers) ReportPresence(ctx context.Context, request api.ReportPresenceRequestObject) (api.ReportPresenceResponseObject, error) {
	return api.ReportPresence204Response{}, h.Inbox.ReportPresence(ctx, getActor(ctx), request.ID, request.Body.State)
}
