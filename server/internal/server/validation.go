package server

import (
	"errors"
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"hearthwatch/server/internal/api"
	"hearthwatch/server/internal/problem"
)

// routeTable maps a method and a Gin path to their operation in openapi.yaml.
type routeTable map[[2]string]*routers.Route

var loadRoutes = sync.OnceValues(func() (routeTable, error) {
	spec, err := api.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	routes := routeTable{}
	for path, item := range spec.Paths.Map() {
		for method, operation := range item.Operations() {
			route := &routers.Route{Spec: spec, Path: path, PathItem: item, Method: method, Operation: operation}
			routes[[2]string{method, toGinPath.Replace(path)}] = route
		}
	}
	return routes, nil
})

func (t routeTable) find(c *gin.Context) (*routers.Route, bool) {
	route, isKnown := t[[2]string{c.Request.Method, c.FullPath()}]
	return route, isKnown
}

// validateRequest checks a request against openapi.yaml. It runs after authenticate, which refuses unknown routes.
func validateRequest(routes routeTable) gin.HandlerFunc {
	options := &openapi3filter.Options{AuthenticationFunc: openapi3filter.NoopAuthenticationFunc, KeepValidatedValue: true}
	return func(c *gin.Context) {
		route, _ := routes.find(c)
		pathParameters := make(map[string]string, len(c.Params))
		for _, parameter := range c.Params {
			pathParameters[parameter.Key] = parameter.Value
		}
		input := &openapi3filter.RequestValidationInput{Request: c.Request, PathParams: pathParameters, Route: route, Options: options}
		if err := openapi3filter.ValidateRequest(c.Request.Context(), input); err != nil {
			writeProblem(c, toValidationProblem(err))
			return
		}
		if body, hasValue := c.Request.Body.(interface{ ValidatedValue() any }); hasValue && containsNUL(body.ValidatedValue()) {
			writeProblem(c, problem.ErrInvalidRequest)
		}
	}
}

// toValidationProblem keeps only the path of the invalid value, because the text of err quotes the value.
func toValidationProblem(err error) *problem.Error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return problem.ErrBodyTooLarge
	}
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Parameter != nil {
		return problem.ErrInvalidRequest.WithField(requestError.Parameter.Name)
	}
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		return problem.ErrInvalidRequest.WithField(strings.Join(schemaError.JSONPointer(), "."))
	}
	return problem.ErrInvalidRequest
}

// containsNUL reports whether a decoded JSON value holds U+0000, which PostgreSQL's text type cannot store.
func containsNUL(value any) bool {
	switch typed := value.(type) {
	case string:
		return strings.ContainsRune(typed, 0)
	case []any:
		return slices.ContainsFunc(typed, containsNUL)
	case map[string]any:
		return slices.ContainsFunc(slices.Collect(maps.Values(typed)), containsNUL)
	default:
		return false
	}
}
