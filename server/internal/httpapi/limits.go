package httpapi

import (
	"io"
	"net/http"
	"time"

	"github.com/labstack/echo/v5"

	"ringwell/internal/apperror"
)

const (
	// MaxBodyBytes limits the body of every request that is not streamed.
	MaxBodyBytes = 1 << 20
	// streamIdleTimeout limits the pause between two reads of a streamed body, whose total time is unlimited.
	streamIdleTimeout = time.Minute
)

func limitBody(operations operationTable) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			request := c.Request()
			matched := operations.find(c)
			switch {
			case request.Body == http.NoBody:
			case matched != nil && matched.streamsBody:
				request.Body = streamedBody{request.Body, http.NewResponseController(c.Response())}
			case request.ContentLength > MaxBodyBytes:
				return newBodyTooLargeError(MaxBodyBytes)
			default:
				request.Body = http.MaxBytesReader(c.Response(), request.Body, MaxBodyBytes)
			}
			return next(c)
		}
	}
}

func newBodyTooLargeError(limitBytes int64) *apperror.Error {
	return apperror.ErrTooLarge.WithMessagef("request body exceeds the limit of %d bytes", limitBytes)
}

// streamedBody moves the connection's read deadline forward for as long as data arrives.
type streamedBody struct {
	io.ReadCloser
	controller *http.ResponseController
}

func (b streamedBody) Read(buffer []byte) (int, error) {
	if err := b.controller.SetReadDeadline(time.Now().Add(streamIdleTimeout)); err != nil {
		return 0, err
	}
	return b.ReadCloser.Read(buffer)
}
