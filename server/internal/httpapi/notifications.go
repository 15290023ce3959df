package httpapi

import (
	"context"

	"karwan/api"
)

func (h *Handlers) RegisterDevice(ctx context.Context, request api.RegisterDeviceRequestObject) (api.RegisterDeviceResponseObject, error) {
	return api.RegisterDevice204Response{}, h.Notifications.RegisterDevice(ctx, getActor(ctx), request.Body.Token)
}

func (h *Handlers) ListNotifications(ctx context.Context, request api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	list, err := h.Notifications.ListNotifications(ctx, getActor(ctx), request.Params)
	return api.ListNotifications200JSONResponse(list), err
}

func (h *Handlers) AcknowledgeNotifications(ctx context.Context, request api.AcknowledgeNotificationsRequestObject) (api.AcknowledgeNotificationsResponseObject, error) {
	return api.AcknowledgeNotifications204Response{}, h.Notifications.AcknowledgeNotifications(ctx, getActor(ctx), request.Body.Ids)
}

func (h *Handlers) SendTestNotification(ctx context.Context, _ api.SendTestNotificationRequestObject) (api.SendTestNotificationResponseObject, error) {
	return api.SendTestNotification204Response{}, h.Notifications.SendTestNotification(ctx, getActor(ctx))
}

func (h *Handlers) CreateTelegramLink(ctx context.Context, _ api.CreateTelegramLinkRequestObject) (api.CreateTelegramLinkResponseObject, error) {
	link, err := h.Notifications.CreateTelegramLink(ctx, getActor(ctx))
	return api.CreateTelegramLink201JSONResponse(link), err
}

func (h *Handlers) DeleteTelegramLink(ctx context.Context, _ api.DeleteTelegramLinkRequestObject) (api.DeleteTelegramLinkResponseObject, error) {
	return api.DeleteTelegramLink204Response{}, h.Notifications.DeleteTelegramLink(ctx, getActor(ctx))
}
