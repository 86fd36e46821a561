// Package httpapi serves the operations of openapi.yaml. Handlers are thin: they read the actor,
// call a service and return its error unchanged.
package httpapi

import (
	"context"
	"log/slog"
	"net"
	"net/netip"

	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"

	"ringwell/internal/apitypes"
	"ringwell/internal/auth"
)

// Handlers implements every operation of the contract, through one struct per area.
type Handlers struct {
	HealthHandlers
	AccountHandlers
	ChatHandlers
	ContactHandlers
	CallHandlers
	TranscriptHandlers
	NotificationHandlers
}

// Authenticator resolves a bearer token to its actor.
type Authenticator interface {
	Authenticate(ctx context.Context, token string) (auth.Actor, error)
	// AuthenticateDespiteOutage serves the operations that have x-survives-database-outage.
	AuthenticateDespiteOutage(ctx context.Context, token string) (auth.Actor, error)
}

// NewEcho returns a router with the error mapping and no routes.
// X-Forwarded-For is honoured only on connections from trustedProxies.
func NewEcho(logger *slog.Logger, trustedProxies []netip.Prefix, observe RequestObserver) *echo.Echo {
	router := echo.New()
	router.Logger = logger
	router.HTTPErrorHandler = HandleError
	router.IPExtractor = newIPExtractor(trustedProxies)
	router.Use(observeRequests(observe), middleware.Recover(), setDefaultHeaders)
	return router
}

// RegisterOperations adds the contract's operations to router, behind authentication and validation.
// Routes added to router directly need no token, and only their body size is checked.
func RegisterOperations(router *echo.Echo, handlers *Handlers, authenticator Authenticator) error {
	operations, err := loadOperations()
	if err != nil {
		return err
	}
	// Authentication comes first, so that no anonymous request has its body read.
	router.Use(authenticate(operations, authenticator), limitBody(operations), validate(operations))
	apitypes.RegisterHandlers(router, apitypes.NewStrictHandler(handlers, nil))
	return nil
}

func newIPExtractor(trustedProxies []netip.Prefix) echo.IPExtractor {
	options := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, prefix := range trustedProxies {
		network := &net.IPNet{IP: prefix.Masked().Addr().AsSlice(), Mask: net.CIDRMask(prefix.Bits(), prefix.Addr().BitLen())}
		options = append(options, echo.TrustIPRange(network))
	}
	return echo.ExtractIPFromXFFHeader(options...)
}

func setDefaultHeaders(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		header := c.Response().Header()
		header.Set(echo.HeaderCacheControl, "no-store")
		header.Set(echo.HeaderXContentTypeOptions, "nosniff")
		return next(c)
	}
}
