package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/cardscan"
	"karwan/internal/knowledge"
	"karwan/internal/media"
	"karwan/internal/model"
)

const (
	maxJSONBytes = 1 << 20
	// multipartOverheadBytes allows for the boundaries and headers around an upload.
	multipartOverheadBytes = 16 << 10

	maxImportBytes = 10 << 20
)

var maxUploadBytesByOperation = map[string]int64{
	"uploadFile":      media.MaxUploadBytes,
	"extractCard":     cardscan.MaxImageBytes,
	"importContacts":  maxImportBytes,
	"importKnowledge": knowledge.MaxImportBytes,
}

type (
	actorKey         struct{}
	clientAddressKey struct{}
)

// getActor returns the authenticated user of an operation that has a security requirement.
func getActor(ctx context.Context) model.Actor {
	return ctx.Value(actorKey{}).(model.Actor)
}

func getClientAddress(ctx context.Context) string {
	return ctx.Value(clientAddressKey{}).(string)
}

// loadRoutes indexes the contract's operations by method and Gin path, such as "GET /drafts/:id".
func loadRoutes() (map[string]*routers.Route, error) {
	contract, err := openapi3.NewLoader().LoadFromData(api.Contract)
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	routes := map[string]*routers.Route{}
	for path, item := range contract.Paths.Map() {
		for method, operation := range item.Operations() {
			key := method + " " + strings.ReplaceAll(path, "{id}", ":id")
			routes[key] = &routers.Route{Spec: contract, Path: path, PathItem: item, Method: method, Operation: operation}
		}
	}
	return routes, nil
}

// enforceContract checks each request's token, role, size and schema against its operation.
func (h *Handlers) enforceContract(routes map[string]*routers.Route) gin.HandlerFunc {
	return func(c *gin.Context) {
		route := routes[c.Request.Method+" "+c.FullPath()]
		for _, check := range []func(*gin.Context, *routers.Route) error{h.authorizeRequest, limitBody, validateRequest} {
			if err := check(c, route); err != nil {
				abortWithError(c, err)
				return
			}
		}
	}
}

func (h *Handlers) authorizeRequest(c *gin.Context, route *routers.Route) error {
	ctx, requirements := c.Request.Context(), *route.Operation.Security
	if len(requirements) == 0 {
		c.Request = c.Request.WithContext(context.WithValue(ctx, clientAddressKey{}, c.ClientIP()))
		return nil
	}
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return apperror.New(api.ErrorCodeUnauthorized, "the Authorization header must hold a bearer token")
	}
	actor, err := h.Auth.Authenticate(ctx, token)
	if err != nil {
		return err
	}
	if roles := requirements[0]["bearerAuth"]; !slices.Contains(roles, string(actor.Role)) {
		return apperror.New(api.ErrorCodeForbidden, "role must be one of %v, got %s", roles, actor.Role)
	}
	c.Request = c.Request.WithContext(context.WithValue(ctx, actorKey{}, actor))
	h.Throttle.RecordActivity(actor.OrganizationID)
	return h.UserLimiter.Check(actor.UserID)
}

func limitBody(c *gin.Context, route *routers.Route) error {
	contentLimit, bodyLimit := int64(maxJSONBytes), int64(maxJSONBytes)
	if uploadLimit, ok := maxUploadBytesByOperation[route.Operation.OperationID]; ok {
		contentLimit, bodyLimit = uploadLimit, uploadLimit+multipartOverheadBytes
	}
	if c.Request.ContentLength > bodyLimit {
		return &http.MaxBytesError{Limit: contentLimit}
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, bodyLimit)
	return nil
}
