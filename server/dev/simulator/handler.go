package simulator

import (
	"cmp"
	"context"
	"crypto/rand"
	"embed"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"net/http"
	"slices"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/model"
	"karwan/internal/organization"
	"karwan/test/standin"
	"karwan/test/standin/smtpsink"
)

const scanTimeout = 20 * time.Second

//go:embed page
var pageFiles embed.FS

// requestBody has the fields of every simulator request.
type requestBody struct {
	standin.Message
	Name   string `json:"name"`
	Email  string `json:"email"`
	Number string `json:"number"`
	Emoji  string `json:"emoji"`
}

type handler struct {
	server *Server
	world  *World
}

// NewHandler returns the simulator's page and its API. It signs anyone in, so serve it on loopback only.
func NewHandler(ctx context.Context, server *Server, world *World) (http.Handler, error) {
	page, err := fs.Sub(pageFiles, "page")
	if err != nil {
		return nil, err
	}
	h := handler{server: server, world: world}
	router := gin.New()
	router.NoRoute(gin.WrapH(http.FileServerFS(page)))
	router.GET("/api/state", serveJSON(h.getState))
	router.GET("/api/mail", serveJSON(h.listMail))
	router.POST("/api/sessions", serveJSON(h.createSession))
	router.POST("/api/organizations", serveJSON(h.createOrganization))
	router.POST("/api/accounts/:channelType", serveJSON(h.createAccount))
	router.POST("/api/scan", serveJSON(h.scanQRCode))
	h.registerChatRoutes(router.Group("/api/chats/:channelType/:number"))
	return router, world.ResumeChannels(ctx, server)
}

func serveJSON(handle func(*gin.Context, requestBody) (any, error)) gin.HandlerFunc {
	return func(c *gin.Context) {
		var body requestBody
		if err := c.ShouldBindJSON(&body); err != nil && !errors.Is(err, io.EOF) {
			c.JSON(http.StatusBadRequest, gin.H{"message": err.Error()})
			return
		}
		result, err := handle(c, body)
		if err != nil {
			c.JSON(http.StatusUnprocessableEntity, gin.H{"message": err.Error()})
			return
		}
		c.JSON(http.StatusOK, result)
	}
}

func (h handler) getState(c *gin.Context, _ requestBody) (any, error) {
	var users []model.User
	err := h.server.App.Resources.DB.WithContext(c.Request.Context()).Where("active").Order("id").Find(&users).Error
	return gin.H{"users": api.ToArray(users, model.User.ToAPI), "customers": h.world.ListCustomers()}, err
}

func (h handler) listMail(c *gin.Context, _ requestBody) (any, error) {
	messages := []smtpsink.Message{}
	for _, message := range slices.Backward(h.world.mail.ListMessages()) {
		if recipient := c.Query("to"); recipient == "" || recipient == message.To {
			messages = append(messages, message)
		}
	}
	return messages, nil
}

func (h handler) createSession(c *gin.Context, body requestBody) (any, error) {
	return h.server.SignIn(c.Request.Context(), body.Email)
}

func (h handler) createOrganization(c *gin.Context, _ requestBody) (any, error) {
	_, admin, err := organization.CreateOrganization(c.Request.Context(), h.server.App.Resources.DB, organization.NewOrganization{
		Name: "Bazaar Home", AdminEmail: "owner@" + strings.ToLower(rand.Text()[:8]) + ".example",
		Country: "IQ", Currency: "USD", TimeZone: "Asia/Baghdad",
	})
	return gin.H{"adminEmail": admin.Email}, err
}

func (h handler) createAccount(c *gin.Context, body requestBody) (any, error) {
	platform, err := h.world.CreateAccount(api.ChannelType(c.Param("channelType")), body.Name)
	if err != nil {
		return nil, err
	}
	return platform.GetCredentials(), nil
}

// scanQRCode links the phone with body.Number, or else the company's, to the newest unlinked channel.
func (h handler) scanQRCode(c *gin.Context, body requestBody) (any, error) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), scanTimeout)
	defer cancel()
	var unlinked model.Channel
	err := h.server.App.Resources.DB.WithContext(ctx).Where("type = 'whatsapp_qr' AND status <> 'connected'").Last(&unlinked).Error
	if err != nil {
		return nil, fmt.Errorf("find a QR WhatsApp channel to link: %w", err)
	}
	return nil, h.world.whatsApp.GetAccount(cmp.Or(body.Number, companyNumber)).CompleteSetup(ctx, channel.PresentChannel(unlinked))
}
