package server_test

import (
	"maps"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hearthwatch/server/internal/api"
)

// operation is one operation of openapi.yaml, so that a new one is tested without being listed here.
type operation struct {
	*openapi3.Operation
	method string
	path   string
}

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

func listOperations(t *testing.T) []operation {
	spec, err := api.GetSpec()
	require.NoError(t, err)
	var operations []operation
	for _, path := range slices.Sorted(maps.Keys(spec.Paths.Map())) {
		for method, definition := range spec.Paths.Value(path).Operations() {
			operations = append(operations, operation{Operation: definition, method: method, path: path})
		}
	}
	return operations
}

func (o operation) isPublic() bool {
	return o.Security != nil && len(*o.Security) == 0
}

// getPath fills each path parameter with the value that ids has for its name, or a random UUID.
func (o operation) getPath(ids map[string]uuid.UUID) string {
	return pathParameterPattern.ReplaceAllStringFunc(o.path, func(parameter string) string {
		if id, isGiven := ids[strings.Trim(parameter, "{}")]; isGiven {
			return id.String()
		}
		return uuid.NewString()
	})
}

// getBodySchema returns nil for an operation without a body.
func (o operation) getBodySchema() *openapi3.Schema {
	if o.RequestBody == nil {
		return nil
	}
	return o.RequestBody.Value.Content.Get("application/json").Schema.Value
}

// newValidBody returns a body that passes the operation's schema, or nil.
func (o operation) newValidBody(t *testing.T) any {
	schema := o.getBodySchema()
	if schema == nil {
		return nil
	}
	body := newValidValue("", schema)
	require.NoError(t, schema.VisitJSON(body), o.OperationID)
	return body
}

func newValidValue(name string, schema *openapi3.Schema) any {
	switch {
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Type.Is("object"):
		object := map[string]any{}
		for propertyName, property := range schema.Properties {
			object[propertyName] = newValidValue(propertyName, property.Value)
		}
		return object
	case schema.Type.Is("array"):
		return []any{newValidValue(name, schema.Items.Value)}
	case schema.Type.Is("boolean"):
		return true
	case schema.Type.Is("integer"):
		return 1.0
	case schema.Format == "uuid":
		return uuid.NewString()
	case schema.Format == "date-time":
		return "2027-01-04T09:00:00Z"
	case name == "email" || name == "address":
		return "valid@example.com"
	case schema.Pattern != "" && regexp.MustCompile(schema.Pattern).MatchString("123456"):
		return "123456"
	default:
		return "12345678"
	}
}
