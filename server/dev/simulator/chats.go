package simulator

import (
	"context"
	"fmt"

	"github.com/gin-gonic/gin"

	"karwan/api"
	"karwan/test/standin"
)

// chatRequest is a request about one customer's chat with the seeded company.
type chatRequest struct {
	platform  standin.Platform
	customer  standin.Customer
	messageID string
	body      requestBody
}

func (h handler) registerChatRoutes(router gin.IRouter) {
	router.GET("/messages", h.serveChat(func(_ context.Context, chat chatRequest) (any, error) {
		return append([]standin.Message{}, chat.platform.ListMessages(chat.customer)...), nil
	}))
	router.POST("/messages", h.serveChat(func(ctx context.Context, chat chatRequest) (any, error) {
		messageID, err := chat.platform.SendMessage(ctx, chat.customer, chat.body.Message)
		return gin.H{"id": messageID}, err
	}))
	router.PATCH("/messages/:id", h.serveChat(func(ctx context.Context, chat chatRequest) (any, error) {
		return nil, chat.platform.EditMessage(ctx, chat.customer, chat.messageID, chat.body.Text)
	}))
	router.DELETE("/messages/:id", h.serveChat(func(ctx context.Context, chat chatRequest) (any, error) {
		return nil, chat.platform.DeleteMessage(ctx, chat.customer, chat.messageID)
	}))
	router.PUT("/messages/:id/reaction", h.serveChat(func(ctx context.Context, chat chatRequest) (any, error) {
		return nil, chat.platform.SetReaction(ctx, chat.customer, chat.messageID, chat.body.Emoji)
	}))
	router.POST("/read", h.serveChat(func(ctx context.Context, chat chatRequest) (any, error) {
		return nil, chat.platform.MarkRead(ctx, chat.customer)
	}))
}

func (h handler) serveChat(handle func(context.Context, chatRequest) (any, error)) gin.HandlerFunc {
	return serveJSON(func(c *gin.Context, body requestBody) (any, error) {
		channelType := api.ChannelType(c.Param("channelType"))
		platform, ok := h.world.Platforms[channelType]
		if !ok {
			return nil, fmt.Errorf("channel type %q does not exist", channelType)
		}
		customer := h.world.RegisterCustomer(channelType, standin.Customer{Number: c.Param("number"), Name: body.Name, Email: body.Email})
		return handle(c.Request.Context(), chatRequest{platform: platform, customer: customer, messageID: c.Param("id"), body: body})
	})
}
