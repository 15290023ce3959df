package httpapi

import "github.com/gin-gonic/gin"

// ChannelServices are the services behind the channel handlers.
type ChannelServices struct{}

func (h *Handlers) registerWebhookRoutes(_ gin.IRouter) {}
