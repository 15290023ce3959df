package httpapi

import "github.com/gin-gonic/gin"

func (h *Handlers) serveSocket(c *gin.Context) {
	actor, err := h.Auth.Authenticate(c.Request.Context(), c.Query("token"))
	if err != nil {
		abortWithError(c, err)
		return
	}
	h.Hub.ServeSocket(c.Writer, c.Request, actor)
}
