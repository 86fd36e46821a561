package httpapi

import (
	"time"

	"github.com/labstack/echo/v5"
)

// RequestObserver receives the outcome of each request that matched a route.
type RequestObserver func(method, route string, status int, duration time.Duration)

func observeRequests(observe RequestObserver) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			start := time.Now()
			err := next(c)
			_, status := echo.ResolveResponseStatus(c.Response(), nil)
			if err != nil {
				_, status = classifyError(err)
			}
			// Any other request could make the client choose a label value.
			if route := c.RouteInfo(); route.Method == c.Request().Method {
				observe(route.Method, route.Path, status, time.Since(start))
			}
			return err
		}
	}
}
