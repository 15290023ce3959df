package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"karwan/internal/model"
)

// SocketHub is implemented by realtime.Hub. infra.Resources says why it is an interface.
type SocketHub interface {
	ServeSocket(writer http.ResponseWriter, request *http.Request, actor model.Actor)
	CountSockets() int
}

func (h *Handlers) serveSocket(c *gin.Context) {
	actor, err := h.Auth.Authenticate(c.Request.Context(), c.Query("token"))
	if err != nil {
		abortWithError(c, err)
		return
	}
	h.Hub.ServeSocket(c.Writer, c.Request, actor)
}
