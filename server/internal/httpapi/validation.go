package httpapi

import (
	"cmp"
	"errors"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/language"
)

var codeBySchemaKeyword = map[string]api.ErrorCode{
	"required":  api.ErrorCodeMissingValue,
	"minLength": api.ErrorCodeMissingValue,
	"minItems":  api.ErrorCodeMissingValue,
	"maxLength": api.ErrorCodeValueTooLong,
}

func validateRequest(c *gin.Context, route *routers.Route) error {
	sanitizeQuery(c.Request)
	input := &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: map[string]string{"id": c.Param("id")},
		Route:      route,
		Options:    &openapi3filter.Options{KeepValidatedValue: true},
	}
	for _, parameter := range route.Operation.Parameters {
		if err := openapi3filter.ValidateParameter(c.Request.Context(), input, parameter.Value); err != nil {
			return convertValidationError(err, parameter.Value.Name)
		}
	}
	body := route.Operation.RequestBody
	// The validator would hold a multipart body in memory several times over, so handlers stream those.
	if body == nil || body.Value.Content.Get(gin.MIMEJSON) == nil {
		return nil
	}
	if err := openapi3filter.ValidateRequestBody(c.Request.Context(), input, body.Value); err != nil {
		return convertValidationError(err, "")
	}
	if validated, ok := c.Request.Body.(interface{ ValidatedValue() any }); ok {
		sanitizeValue(validated.ValidatedValue())
	}
	return nil
}

// sanitizeQuery also drops empty parameters, so that `?filter=&q=` means the same as no query.
func sanitizeQuery(request *http.Request) {
	query := request.URL.Query()
	for name := range query {
		if value := language.SanitizeText(query.Get(name)); value != "" {
			query.Set(name, value)
		} else {
			query.Del(name)
		}
	}
	request.URL.RawQuery = query.Encode()
}

// sanitizeValue removes from every string of a decoded JSON value what PostgreSQL cannot store.
func sanitizeValue(value any) any {
	switch value := value.(type) {
	case string:
		return language.SanitizeText(value)
	case []any:
		for index, item := range value {
			value[index] = sanitizeValue(item)
		}
	case map[string]any:
		for name, member := range value {
			value[name] = sanitizeValue(member)
		}
	}
	return value
}

// convertValidationError names the field and the reason only: the validator's own text repeats the
// submitted value, which can be a credential.
func convertValidationError(err error, parameterName string) error {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return sizeError
	}
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	switch {
	case ok:
		field := cmp.Or(parameterName, strings.Join(schemaError.JSONPointer(), "."))
		code := cmp.Or(codeBySchemaKeyword[schemaError.SchemaField], api.ErrorCodeInvalidRequest)
		return apperror.NewForField(field, code, "%s: %s", cmp.Or(field, "body"), schemaError.Reason)
	case parameterName != "":
		return apperror.NewForField(parameterName, api.ErrorCodeInvalidRequest, "parameter %s is missing or malformed", parameterName)
	}
	return apperror.New(api.ErrorCodeInvalidRequest, "the body must be JSON with Content-Type application/json")
}
