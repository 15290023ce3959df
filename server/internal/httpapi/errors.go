package httpapi

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/channel"
)

// statusClientClosedRequest is logged for a request whose client went away. Nobody receives it.
const statusClientClosedRequest = 499

// statusByCode holds every code whose status is not 422.
var statusByCode = map[api.ErrorCode]int{
	api.ErrorCodeInvalidRequest:          http.StatusBadRequest,
	api.ErrorCodeMissingValue:            http.StatusBadRequest,
	api.ErrorCodeValueTooLong:            http.StatusBadRequest,
	api.ErrorCodeInvalidEmail:            http.StatusBadRequest,
	api.ErrorCodeInvalidPhone:            http.StatusBadRequest,
	api.ErrorCodeUnauthorized:            http.StatusUnauthorized,
	api.ErrorCodeCodeInvalid:             http.StatusUnauthorized,
	api.ErrorCodeForbidden:               http.StatusForbidden,
	api.ErrorCodeDealAssignedToOther:     http.StatusForbidden,
	api.ErrorCodeNotFound:                http.StatusNotFound,
	api.ErrorCodeAccountNotFound:         http.StatusNotFound,
	api.ErrorCodeConflict:                http.StatusConflict,
	api.ErrorCodeDuplicate:               http.StatusConflict,
	api.ErrorCodeEmailTaken:              http.StatusConflict,
	api.ErrorCodeLastAdmin:               http.StatusConflict,
	api.ErrorCodeLastStage:               http.StatusConflict,
	api.ErrorCodeDraftNotPending:         http.StatusConflict,
	api.ErrorCodeChannelAlreadyConnected: http.StatusConflict,
	api.ErrorCodeChangeNotUndoable:       http.StatusConflict,
	api.ErrorCodeDealAlreadyOpen:         http.StatusConflict,
	api.ErrorCodeCampaignFinished:        http.StatusConflict,
	api.ErrorCodePayloadTooLarge:         http.StatusRequestEntityTooLarge,
	api.ErrorCodeRateLimited:             http.StatusTooManyRequests,
	api.ErrorCodeInternal:                http.StatusInternalServerError,
	api.ErrorCodePlatformUnavailable:     http.StatusBadGateway,
	api.ErrorCodeUnavailable:             http.StatusServiceUnavailable,
	api.ErrorCodeOCRUnavailable:          http.StatusServiceUnavailable,
}

// abortWithError is the one function that turns an error into a response.
func abortWithError(c *gin.Context, err error) {
	if errors.Is(c.Request.Context().Err(), context.Canceled) {
		c.AbortWithStatus(statusClientClosedRequest)
		return
	}
	body := describeError(err)
	status, ok := statusByCode[body.Code]
	if !ok {
		status = http.StatusUnprocessableEntity
	}
	if status >= http.StatusInternalServerError {
		_ = c.Error(err) // The access log prints it.
	}
	c.AbortWithStatusJSON(status, body)
}

// abortWithRequestError reports a request that the generated code could not decode.
func abortWithRequestError(c *gin.Context, err error) {
	abortWithError(c, apperror.New(api.ErrorCodeInvalidRequest, "the request is malformed: %.200v", err))
}

func describeError(err error) api.Error {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return api.Error{Code: api.ErrorCodePayloadTooLarge, Message: fmt.Sprintf("the content must be at most %d bytes", sizeError.Limit)}
	}
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return api.Error{Code: appError.Code, Message: appError.Message, Field: api.ToOptional(appError.Field)}
	}
	if platformError, ok := errors.AsType[*channel.Error](err); ok {
		if platformError.Class == channel.ClassUnknown {
			return api.Error{Code: api.ErrorCodePlatformUnavailable, Message: platformError.Message}
		}
		return api.Error{Code: platformError.Code, Message: platformError.Message, Field: api.ToOptional(platformError.Field)}
	}
	return api.Error{Code: api.ErrorCodeInternal, Message: "internal server error"}
}
