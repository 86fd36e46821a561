package httpapi

import (
	"context"
	"strings"

	"github.com/labstack/echo/v5"

	"ringwell/internal/auth"
)

type requestScopeKey struct{}

// requestScope carries what strict handlers, which receive only a context.Context, need from Echo.
type requestScope struct {
	actor       auth.Actor
	echoContext *echo.Context
}

func authenticate(operations operationTable, authenticator Authenticator) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) (err error) {
			request := c.Request()
			scope := requestScope{echoContext: c}
			if matched := operations.find(c); matched != nil && matched.requiresSession {
				resolveActor := authenticator.Authenticate
				if matched.survivesOutage {
					resolveActor = authenticator.AuthenticateDespiteOutage
				}
				if scope.actor, err = resolveActor(request.Context(), getBearerToken(c)); err != nil {
					return err
				}
			}
			c.SetRequest(request.WithContext(context.WithValue(request.Context(), requestScopeKey{}, scope)))
			return next(c)
		}
	}
}

func getBearerToken(c *echo.Context) string {
	scheme, token, _ := strings.Cut(c.Request().Header.Get(echo.HeaderAuthorization), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

func getRequestScope(ctx context.Context) requestScope {
	scope, _ := ctx.Value(requestScopeKey{}).(requestScope)
	return scope
}

// getActor returns the actor of the request's token, or the zero Actor if the operation requires no session.
func getActor(ctx context.Context) auth.Actor {
	return getRequestScope(ctx).actor
}

// getEchoContext gives access to the raw request and response. It is valid until the handler returns.
func getEchoContext(ctx context.Context) *echo.Context {
	return getRequestScope(ctx).echoContext
}

// getClientAddress returns the client's IP address, as reported by a trusted proxy if there is one.
func getClientAddress(ctx context.Context) string {
	return getEchoContext(ctx).RealIP()
}
