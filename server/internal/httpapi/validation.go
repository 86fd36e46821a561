package httpapi

import (
	"cmp"
	"errors"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/labstack/echo/v5"

	"ringwell/internal/apperror"
)

const (
	maxFieldErrorCount = 20
	bodyFieldName      = "body"
)

func validate(operations operationTable) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			if matched := operations.find(c); matched != nil {
				if err := validateRequest(c, matched); err != nil {
					return describeValidationError(err)
				}
			}
			return next(c)
		}
	}
}

func validateRequest(c *echo.Context, matched *operation) error {
	pathParameters := map[string]string{}
	for _, parameter := range c.PathValues() {
		pathParameters[parameter.Name] = parameter.Value
	}
	return openapi3filter.ValidateRequest(c.Request().Context(), &openapi3filter.RequestValidationInput{
		Request:    c.Request(),
		PathParams: pathParameters,
		Route:      matched.route,
		Options: &openapi3filter.Options{
			ExcludeRequestBody:  matched.streamsBody,
			KeepValidatedValue:  true,
			MultiError:          true,
			SkipSettingDefaults: true,
		},
	})
}

// describeValidationError names each invalid field. It quotes no value, since values are users' text.
func describeValidationError(err error) error {
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return tooLarge
	}
	fieldErrors := collectFieldErrors(nil, bodyFieldName, err)
	result := apperror.ErrInvalid.WithMessagef("%s: %s", fieldErrors[0].Field, fieldErrors[0].Message)
	result.FieldErrors = fieldErrors
	return result
}

//nolint:errorlint // The switch walks the validator's error tree one level at a time.
func collectFieldErrors(collected []apperror.FieldError, field string, err error) []apperror.FieldError {
	if len(collected) == maxFieldErrorCount {
		return collected
	}
	var message string
	switch typed := err.(type) {
	case openapi3.MultiError:
		for _, child := range typed {
			collected = collectFieldErrors(collected, field, child)
		}
		return collected
	case *openapi3filter.RequestError:
		if typed.Parameter != nil {
			field = typed.Parameter.Name
		}
		if typed.Err != nil {
			return collectFieldErrors(collected, field, typed.Err)
		}
		message = typed.Reason
	case *openapi3.SchemaError:
		if field == bodyFieldName {
			field = cmp.Or(strings.Join(typed.JSONPointer(), "."), field)
		}
		message = cmp.Or(typed.Reason, "does not match the schema")
	case *openapi3filter.ParseError:
		message = cmp.Or(typed.Reason, "is not valid JSON")
	default:
		message = err.Error()
	}
	return append(collected, apperror.FieldError{Field: field, Message: message})
}
