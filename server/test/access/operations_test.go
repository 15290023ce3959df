package access_test

import (
	"maps"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"karwan/api"
)

// exampleByField holds the values that a schema alone does not give. These fields are sent even when optional.
var exampleByField = map[string]any{
	"text": "Hello", "from": "2027-01-01", "to": "2027-01-31", "since": "2020-01-01T00:00:00Z", "remindAt": nil, "emoji": "👍",
}

// operation is an operation of openapi.yaml.
type operation struct {
	*openapi3.Operation
	method string
	path   string
}

func listOperations(t *testing.T) []operation {
	contract, err := openapi3.NewLoader().LoadFromData(api.Contract)
	require.NoError(t, err)
	var operations []operation
	for path, item := range contract.Paths.Map() {
		for method, described := range item.Operations() {
			operations = append(operations, operation{Operation: described, method: method, path: path})
		}
	}
	slices.SortFunc(operations, func(first, second operation) int { return strings.Compare(first.OperationID, second.OperationID) })
	return operations
}

// listRoles returns nil for a public operation.
func (o operation) listRoles() []string {
	if len(*o.Security) == 0 {
		return nil
	}
	return (*o.Security)[0]["bearerAuth"]
}

func (o operation) getResourceName() string {
	return strings.Split(o.path, "/")[1]
}

func (o operation) getBodySchema() *openapi3.Schema {
	if o.RequestBody == nil || o.RequestBody.Value.Content["application/json"] == nil {
		return nil
	}
	return o.RequestBody.Value.Content["application/json"].Schema.Value
}

// listIDNames returns the name of every ID in the path, the query and the body.
func (o operation) listIDNames() []string {
	var names []string
	for _, parameter := range o.Parameters {
		if parameter.Value.In == openapi3.ParameterInPath {
			names = append(names, o.getResourceName())
		} else {
			names = append(names, listSchemaIDNames(parameter.Value.Name, parameter.Value.Schema.Value)...)
		}
	}
	if body := o.getBodySchema(); body != nil {
		names = append(names, listSchemaIDNames("", body)...)
	}
	return names
}

func listSchemaIDNames(name string, schema *openapi3.Schema) []string {
	if schema.Format == "uuid" {
		return []string{name}
	}
	if schema.Items != nil {
		return listSchemaIDNames(name, schema.Items.Value)
	}
	var names []string
	for _, propertyName := range slices.Sorted(maps.Keys(schema.Properties)) {
		names = append(names, listSchemaIDNames(propertyName, schema.Properties[propertyName].Value)...)
	}
	return names
}

// requestBuilder writes the smallest valid request that holds the ID named focusName.
type requestBuilder struct {
	focusName string
	getID     func(name string) string
}

func (b requestBuilder) buildRequest(o operation) (path string, body any) {
	path, query := o.path, url.Values{}
	for _, reference := range o.Parameters {
		if parameter := reference.Value; parameter.In == openapi3.ParameterInPath {
			path = strings.Replace(path, "{id}", b.getID(o.getResourceName()), 1)
		} else if parameter.Required || parameter.Name == b.focusName {
			query.Set(parameter.Name, b.buildValue(parameter.Name, parameter.Schema.Value).(string))
		}
	}
	if schema := o.getBodySchema(); schema != nil {
		body = b.buildValue("", schema)
	}
	return path + "?" + query.Encode(), body
}

func (b requestBuilder) buildValue(name string, schema *openapi3.Schema) any {
	example, hasExample := exampleByField[name]
	switch {
	case hasExample:
		return example
	case schema.Format == "uuid":
		return b.getID(name)
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Items != nil:
		return []any{b.buildValue(name, schema.Items.Value)}
	case schema.Type.Is(openapi3.TypeString):
		return "Example"
	}
	object := map[string]any{}
	for propertyName, property := range schema.Properties {
		_, hasExample := exampleByField[propertyName]
		if hasExample || slices.Contains(schema.Required, propertyName) || slices.Contains(listSchemaIDNames(propertyName, property.Value), b.focusName) {
			object[propertyName] = b.buildValue(propertyName, property.Value)
		}
	}
	return object
}
