package httpapi

import (
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/labstack/echo/v5"

	"ringwell"
)

const (
	streamsBodyExtension    = "x-streams-body"
	survivesOutageExtension = "x-survives-database-outage"
)

// operation is what the middleware needs to know about one operation of the contract.
type operation struct {
	route *routers.Route
	// requiresSession is false for an operation with its own security: it is public, or its handler checks the token.
	requiresSession bool
	streamsBody     bool
	survivesOutage  bool
}

type routeKey struct {
	method   string
	echoPath string
}

// operationTable finds an operation by the route that Echo matched, so a request is routed only once.
type operationTable map[routeKey]*operation

func loadOperations() (operationTable, error) {
	contract, err := ringwell.LoadContract()
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	toEchoPath := strings.NewReplacer("{", ":", "}", "")
	operations := operationTable{}
	for path, pathItem := range contract.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			operations[routeKey{method, toEchoPath.Replace(path)}] = &operation{
				route:           &routers.Route{Spec: contract, Path: path, PathItem: pathItem, Method: method, Operation: removeSecurity(*definition)},
				requiresSession: definition.Security == nil,
				streamsBody:     definition.Extensions[streamsBodyExtension] == true,
				survivesOutage:  definition.Extensions[survivesOutageExtension] == true,
			}
		}
	}
	return operations, nil
}

// removeSecurity stops the validator from buffering a body to check a token that is already verified.
func removeSecurity(definition openapi3.Operation) *openapi3.Operation {
	definition.Security = openapi3.NewSecurityRequirements()
	return &definition
}

// find returns nil for a route outside the contract.
func (t operationTable) find(c *echo.Context) *operation {
	route := c.RouteInfo()
	return t[routeKey{route.Method, route.Path}]
}
