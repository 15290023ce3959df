package httpapi

import (
	"context"

	"karwan/api"
)

func (h *Handlers) RequestCode(ctx context.Context, request api.RequestCodeRequestObject) (api.RequestCodeResponseObject, error) {
	return api.RequestCode204Response{}, h.Auth.RequestCode(ctx, getClientAddress(ctx), *request.Body)
}

func (h *Handlers) VerifyCode(ctx context.Context, request api.VerifyCodeRequestObject) (api.VerifyCodeResponseObject, error) {
	session, err := h.Auth.VerifyCode(ctx, getClientAddress(ctx), *request.Body)
	return api.VerifyCode200JSONResponse(session), err
}

func (h *Handlers) RefreshSession(ctx context.Context, request api.RefreshSessionRequestObject) (api.RefreshSessionResponseObject, error) {
	session, err := h.Auth.RefreshSession(ctx, request.Body.RefreshToken)
	return api.RefreshSession200JSONResponse(session), err
}

func (h *Handlers) LogOut(ctx context.Context, request api.LogOutRequestObject) (api.LogOutResponseObject, error) {
	return api.LogOut204Response{}, h.Auth.EndSession(ctx, request.Body.RefreshToken)
}
