package httpapi

import (
	"io"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/apperror"
)

// maxWebhookBytes leaves a margin above Meta's largest batch, 3 MB.
const maxWebhookBytes = 4 << 20

// Webhooks are outside the contract, because their signature covers the raw body.
func (h *Handlers) registerWebhookRoutes(router gin.IRouter) {
	router.GET("/webhooks/:id", adaptWebhookHandler(h.verifyWebhook))
	router.POST("/webhooks/:id", adaptWebhookHandler(h.receiveWebhook))
}

func adaptWebhookHandler(handle func(c *gin.Context, channelID uuid.UUID) error) gin.HandlerFunc {
	return func(c *gin.Context) {
		if channelID, err := uuid.Parse(c.Param("id")); err != nil {
			abortWithError(c, apperror.New(api.ErrorCodeNotFound, "id must be the UUID of a channel"))
		} else if err := handle(c, channelID); err != nil {
			abortWithError(c, err)
		}
	}
}

func (h *Handlers) verifyWebhook(c *gin.Context, channelID uuid.UUID) error {
	if c.Query("hub.mode") != "subscribe" {
		return apperror.New(api.ErrorCodeInvalidRequest, "hub.mode must be subscribe")
	}
	if err := h.Connections.CheckVerifyToken(channelID, c.Query("hub.verify_token")); err != nil {
		return err
	}
	c.Header("X-Content-Type-Options", "nosniff")
	c.String(http.StatusOK, "%s", c.Query("hub.challenge"))
	return nil
}

func (h *Handlers) receiveWebhook(c *gin.Context, channelID uuid.UUID) error {
	if c.Request.ContentLength > maxWebhookBytes {
		return &http.MaxBytesError{Limit: maxWebhookBytes}
	}
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxWebhookBytes))
	if err != nil {
		return err
	}
	return h.Connections.ReceiveWebhook(c.Request.Context(), channelID, c.Request.Header, body)
}
