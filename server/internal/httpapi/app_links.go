package httpapi

import (
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/applink"
)

func (h *Handlers) registerAppLinkRoutes(router gin.IRouter) {
	router.GET("/open/inbox", serveAppLink)
	router.GET("/open/conversations/:id", serveAppLink)
}

// serveAppLink is public and reads nothing. A link with no valid conversation ID opens the inbox.
func serveAppLink(c *gin.Context) {
	var conversationID *uuid.UUID
	if parsed, err := uuid.Parse(c.Param("id")); err == nil {
		conversationID = &parsed
	}
	c.Header("Content-Type", "text/html; charset=utf-8")
	c.Header("Content-Security-Policy", "default-src 'none'; style-src 'unsafe-inline'")
	if err := applink.WritePage(c.Writer, conversationID, api.Locale(c.Query("locale"))); err != nil {
		abortWithError(c, err)
	}
}
