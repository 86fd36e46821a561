package isolation_test

import (
	"fmt"
	"maps"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"ringwell"
	"ringwell/internal/testutil"
)

type object = map[string]any

// exampleByInputName holds the strings for which any text would not do. Every secret starts with the query.
var exampleByInputName = map[string]string{
	"query": "secret", "emoji": "👍", "digits": "1", "number": customerNumber, "numbers": customerNumber,
	"externalNumbers": customerNumber, "e164": customerNumber, "emails": "dana@example.com",
}

// operation is an operation of the contract that needs a token.
type operation struct {
	*openapi3.Operation
	method, path string
	parameters   openapi3.Parameters
}

func listOperations(t *testing.T) (operations []operation) {
	contract, err := ringwell.LoadContract()
	require.NoError(t, err)
	for path, item := range contract.Paths.Map() {
		for method, definition := range item.Operations() {
			if definition.Security == nil {
				operations = append(operations, operation{definition, method, path, slices.Concat(item.Parameters, definition.Parameters)})
			}
		}
	}
	slices.SortFunc(operations, func(a, b operation) int { return strings.Compare(a.OperationID, b.OperationID) })
	return operations
}

func (o operation) getBodySchema() *openapi3.Schema {
	if o.RequestBody == nil || o.RequestBody.Value.GetMediaType("application/json") == nil {
		return nil
	}
	return o.RequestBody.Value.GetMediaType("application/json").Schema.Value
}

func (o operation) hasPathParameter(name string) bool {
	return strings.Contains(o.path, "{"+name+"}")
}

// listIDInputs returns the names of the parameters and body properties that hold an id.
func (o operation) listIDInputs() (names []string) {
	for _, parameter := range o.parameters {
		names = append(names, listIDNames(parameter.Value.Name, parameter.Value.Schema.Value)...)
	}
	if schema := o.getBodySchema(); schema != nil {
		names = append(names, listIDNames("", schema)...)
	}
	return slices.Compact(slices.Sorted(slices.Values(names)))
}

func listIDNames(name string, schema *openapi3.Schema) (names []string) {
	if _, isKnown := kindByInputName[name]; isKnown || schema.Format == "uuid" {
		return []string{name}
	}
	if schema.Items != nil {
		return listIDNames(name, schema.Items.Value)
	}
	for propertyName, property := range schema.Properties {
		names = append(names, listIDNames(propertyName, property.Value)...)
	}
	return names
}

// requestBuilder makes a valid request that has the required inputs and the one named targetName.
type requestBuilder struct {
	targetName string
	getID      func(name string) string
}

func (b requestBuilder) send(t *testing.T, client *testutil.Client, o operation) testutil.Response {
	path, query := o.path, url.Values{}
	for _, reference := range o.parameters {
		parameter := reference.Value
		if !parameter.Required && parameter.Name != b.targetName {
			continue
		}
		value := fmt.Sprint(b.buildValue(parameter.Name, parameter.Schema.Value))
		if parameter.In == openapi3.ParameterInPath {
			path = strings.Replace(path, "{"+parameter.Name+"}", value, 1)
		} else {
			query.Set(parameter.Name, value)
		}
	}
	var body any
	if schema := o.getBodySchema(); schema != nil {
		body = b.buildValue("", schema)
	}
	return client.Do(t, o.method, path+"?"+query.Encode(), body)
}

func (b requestBuilder) buildValue(name string, schema *openapi3.Schema) any {
	_, isID := kindByInputName[name]
	example, hasExample := exampleByInputName[name]
	switch {
	case len(schema.AllOf) > 0:
		return b.buildValue(name, schema.AllOf[0].Value)
	case schema.Items != nil:
		return []any{b.buildValue(name, schema.Items.Value)}
	case isID:
		return b.getID(name)
	case schema.Type.Is(openapi3.TypeObject):
		return b.buildObject(schema)
	case name == "kind" && b.targetName == "attachmentKeys":
		return "file"
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Type.Is(openapi3.TypeBoolean):
		return true
	case schema.Type.Is(openapi3.TypeInteger):
		return 0
	case hasExample:
		return example
	default:
		return "Changed"
	}
}

// buildObject adds an optional property to an object that would be empty, so that an update changes something.
func (b requestBuilder) buildObject(schema *openapi3.Schema) object {
	built := object{}
	names := slices.Sorted(maps.Keys(schema.Properties))
	for _, name := range names {
		property := schema.Properties[name].Value
		if b.needsOptionalProperty(name) || slices.Contains(schema.Required, name) || slices.Contains(listIDNames(name, property), b.targetName) {
			built[name] = b.buildValue(name, property)
		}
	}
	if len(built) == 0 && len(names) > 0 {
		name := names[len(names)-1]
		built[name] = b.buildValue(name, schema.Properties[name].Value)
	}
	return built
}

// needsOptionalProperty covers the schemas that require one of two properties.
func (b requestBuilder) needsOptionalProperty(name string) bool {
	return (name == "body" && b.targetName != "attachmentKeys") || (name == "targets" && b.targetName != "conversationId")
}
