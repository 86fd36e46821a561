package apitypes

import "ringwell/internal/apperror"

// NewError returns the representation of err that HTTP responses and `error` frames share.
func NewError(err *apperror.Error) Error {
	result := Error{Code: err.Code, Message: err.Message}
	for _, fieldError := range err.FieldErrors {
		result.FieldErrors = append(result.FieldErrors, FieldError{Field: fieldError.Field, Message: fieldError.Message})
	}
	return result
}
