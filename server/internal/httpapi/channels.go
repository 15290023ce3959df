package httpapi

import (
	"context"

	"karwan/api"
)

func (h *Handlers) ListChannels(ctx context.Context, _ api.ListChannelsRequestObject) (api.ListChannelsResponseObject, error) {
	list, err := h.Connections.ListChannels(ctx, getActor(ctx))
	return api.ListChannels200JSONResponse(list), err
}

func (h *Handlers) CreateChannel(ctx context.Context, request api.CreateChannelRequestObject) (api.CreateChannelResponseObject, error) {
	created, err := h.Connections.CreateChannel(ctx, getActor(ctx), *request.Body)
	return api.CreateChannel201JSONResponse(created), err
}

func (h *Handlers) UpdateChannel(ctx context.Context, request api.UpdateChannelRequestObject) (api.UpdateChannelResponseObject, error) {
	updated, err := h.Connections.UpdateChannel(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdateChannel200JSONResponse(updated), err
}

func (h *Handlers) ReconnectChannel(ctx context.Context, request api.ReconnectChannelRequestObject) (api.ReconnectChannelResponseObject, error) {
	updated, err := h.Connections.ReconnectChannel(ctx, getActor(ctx), request.ID, api.ToValue(request.Body))
	return api.ReconnectChannel200JSONResponse(updated), err
}

func (h *Handlers) DisconnectChannel(ctx context.Context, request api.DisconnectChannelRequestObject) (api.DisconnectChannelResponseObject, error) {
	updated, err := h.Connections.DisconnectChannel(ctx, getActor(ctx), request.ID)
	return api.DisconnectChannel200JSONResponse(updated), err
}

func (h *Handlers) ListTemplates(ctx context.Context, request api.ListTemplatesRequestObject) (api.ListTemplatesResponseObject, error) {
	list, err := h.Connections.ListTemplates(ctx, getActor(ctx), request.ID)
	return api.ListTemplates200JSONResponse(list), err
}
