package httpapi

import (
	"cmp"
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/labstack/echo/v5"

	"ringwell/internal/apitypes"
	"ringwell/internal/apperror"
	"ringwell/internal/database"
)

var statusByKind = map[apperror.Kind]int{
	apperror.KindInternal:        http.StatusInternalServerError,
	apperror.KindInvalid:         http.StatusBadRequest,
	apperror.KindUnauthorized:    http.StatusUnauthorized,
	apperror.KindPaymentRequired: http.StatusPaymentRequired,
	apperror.KindForbidden:       http.StatusForbidden,
	apperror.KindNotFound:        http.StatusNotFound,
	apperror.KindConflict:        http.StatusConflict,
	apperror.KindTooLarge:        http.StatusRequestEntityTooLarge,
	apperror.KindRateLimited:     http.StatusTooManyRequests,
	apperror.KindUnavailable:     http.StatusServiceUnavailable,
}

// HandleError is the only place where an error becomes an HTTP response.
func HandleError(c *echo.Context, err error) {
	coded, status := classifyError(err)
	if status >= http.StatusInternalServerError && c.Request().Context().Err() == nil {
		// The route is logged, not the URL, whose query may hold a code or a search text.
		c.Logger().Error("request failed", "method", c.Request().Method, "route", c.Path(), "error", err)
	}
	if response, _ := echo.ResolveResponseStatus(c.Response(), err); response != nil && response.Committed {
		return
	}
	if coded.RetryAfter > 0 {
		c.Response().Header().Set(echo.HeaderRetryAfter, strconv.Itoa(int(math.Ceil(coded.RetryAfter.Seconds()))))
	}
	if err := c.JSON(status, apitypes.NewError(coded)); err != nil {
		c.Logger().Debug("write error response", "error", err)
	}
}

func classifyError(err error) (coded *apperror.Error, status int) {
	var tooLarge *http.MaxBytesError
	switch echoStatus := echo.StatusCode(err); {
	case errors.As(err, &coded):
	case errors.As(err, &tooLarge):
		coded = newBodyTooLargeError(tooLarge.Limit)
	case errors.Is(err, http.ErrNotMultipart), errors.Is(err, http.ErrMissingBoundary):
		coded = apperror.ErrInvalid.WithMessagef("%s", err)
	case echoStatus == http.StatusNotFound:
		coded = apperror.ErrNotFound.WithMessagef("no operation has this path")
	case echoStatus >= http.StatusBadRequest && echoStatus < http.StatusInternalServerError:
		return apperror.ErrInvalid.WithMessagef("%s", describeEchoError(err, echoStatus)), echoStatus
	default:
		coded = database.ClassifyError(err)
	}
	return coded, statusByKind[coded.Kind]
}

func describeEchoError(err error, status int) string {
	httpError, ok := errors.AsType[*echo.HTTPError](err)
	if !ok {
		return http.StatusText(status)
	}
	if cause := httpError.Unwrap(); cause != nil {
		return cause.Error()
	}
	return cmp.Or(httpError.Message, http.StatusText(status))
}
