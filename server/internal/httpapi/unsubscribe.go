package httpapi

import (
	"context"

	"github.com/gin-gonic/gin"

	"karwan/internal/campaign"
)

// The POST route reads no body, so it serves both the page's form and a mail client's one-click request (RFC 8058).
func (h *Handlers) registerUnsubscribeRoutes(router gin.IRouter) {
	router.GET("/unsubscribe/:token", serveSubscription(h.Campaigns.GetSubscription))
	router.POST("/unsubscribe/:token", serveSubscription(h.Campaigns.Unsubscribe))
}

func serveSubscription(handleToken func(ctx context.Context, token string) (campaign.Subscription, error)) gin.HandlerFunc {
	return func(c *gin.Context) {
		subscription, err := handleToken(c.Request.Context(), c.Param("token"))
		if err != nil {
			abortWithError(c, err)
			return
		}
		c.Header("Content-Type", "text/html; charset=utf-8")
		c.Header("Content-Security-Policy", "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'")
		c.Header("Cache-Control", "no-store")
		if err := subscription.WritePage(c.Writer); err != nil {
			abortWithError(c, err)
		}
	}
}
