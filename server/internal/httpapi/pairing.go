package httpapi

import (
	"context"

	"karwan/api"
)

func (h *Handlers) StartPairing(ctx context.Context, request api.StartPairingRequestObject) (api.StartPairingResponseObject, error) {
	pairing, err := h.WhatsAppQR.StartPairing(ctx, getActor(ctx), request.ID, *request.Body)
	return api.StartPairing200JSONResponse(pairing), err
}

func (h *Handlers) GetPairing(ctx context.Context, request api.GetPairingRequestObject) (api.GetPairingResponseObject, error) {
	pairing, err := h.WhatsAppQR.GetPairing(ctx, getActor(ctx), request.ID)
	return api.GetPairing200JSONResponse(pairing), err
}
