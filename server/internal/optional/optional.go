// Package optional converts between values and the pointers that represent optional fields and columns.
package optional

// OmitZero returns a pointer to value, or nil if it is the zero value.
func OmitZero[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}

// GetValue returns the value of pointer, or the zero value if it is nil.
func GetValue[T any](pointer *T) T {
	if pointer == nil {
		var zero T
		return zero
	}
	return *pointer
}
