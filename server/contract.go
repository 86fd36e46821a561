// Package ringwell embeds the OpenAPI contract of the server.
package ringwell

import (
	_ "embed"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go run ./openapi/join openapi openapi.yaml
//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml

//go:embed openapi.yaml
var contractSource []byte

// LoadContract returns the parsed openapi.yaml. Callers share the result and must not modify it.
var LoadContract = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(contractSource)
})
