package httpapi

import (
	"context"

	"karwan/api"
)

func (h *Handlers) GetCurrentUser(ctx context.Context, _ api.GetCurrentUserRequestObject) (api.GetCurrentUserResponseObject, error) {
	user, err := h.Organizations.GetCurrentUser(ctx, getActor(ctx))
	return api.GetCurrentUser200JSONResponse(user), err
}

func (h *Handlers) UpdateCurrentUser(ctx context.Context, request api.UpdateCurrentUserRequestObject) (api.UpdateCurrentUserResponseObject, error) {
	user, err := h.Organizations.UpdateCurrentUser(ctx, getActor(ctx), *request.Body)
	return api.UpdateCurrentUser200JSONResponse(user), err
}

func (h *Handlers) ListUsers(ctx context.Context, _ api.ListUsersRequestObject) (api.ListUsersResponseObject, error) {
	list, err := h.Organizations.ListUsers(ctx, getActor(ctx))
	return api.ListUsers200JSONResponse(list), err
}

func (h *Handlers) InviteUser(ctx context.Context, request api.InviteUserRequestObject) (api.InviteUserResponseObject, error) {
	user, err := h.Organizations.InviteUser(ctx, getActor(ctx), *request.Body)
	return api.InviteUser201JSONResponse(user), err
}

func (h *Handlers) UpdateUser(ctx context.Context, request api.UpdateUserRequestObject) (api.UpdateUserResponseObject, error) {
	user, err := h.Organizations.UpdateUser(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdateUser200JSONResponse(user), err
}

func (h *Handlers) ResendInvitation(ctx context.Context, request api.ResendInvitationRequestObject) (api.ResendInvitationResponseObject, error) {
	return api.ResendInvitation204Response{}, h.Organizations.ResendInvitation(ctx, getActor(ctx), request.ID)
}
