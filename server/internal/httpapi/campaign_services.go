package httpapi

import "github.com/gin-gonic/gin"

// CampaignServices are the services behind the campaign handlers.
type CampaignServices struct{}

func (h *Handlers) registerUnsubscribeRoutes(_ gin.IRouter) {}
