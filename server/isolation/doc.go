// Package isolation walks every operation of openapi.yaml with the ids of another user's resources,
// and checks that none reveals or changes them. It holds tests only.
package isolation
