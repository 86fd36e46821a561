// Package apitypes holds the models and the strict server interface generated from openapi.yaml.
// Edit the fragments in the openapi directory, then run `go generate ./...`.
package apitypes
