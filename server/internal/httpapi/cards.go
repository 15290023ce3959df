package httpapi

import (
	"context"

	"karwan/api"
	"karwan/internal/cardscan"
)

func (h *Handlers) ExtractCard(ctx context.Context, request api.ExtractCardRequestObject) (api.ExtractCardResponseObject, error) {
	_, content, err := readUpload(request.Body, cardscan.MaxImageBytes)
	if err != nil {
		return nil, err
	}
	fields, err := h.Cards.ExtractCard(ctx, getActor(ctx), content)
	return api.ExtractCard200JSONResponse(fields), err
}
