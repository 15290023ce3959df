package httpapi

import (
	"context"

	"karwan/api"
)

func (h *Handlers) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200JSONResponse{Status: "ok"}, h.CheckHealth(ctx)
}
