// Package app constructs the server's services and connects them to the transports.
// Each area has one file with its options, its services and its wire function.
package app

import (
	"cmp"
	"context"
	"log/slog"
	"net"
	"net/http"

	"github.com/labstack/echo/v5"
	"gorm.io/gorm"

	"ringwell/internal/clock"
	"ringwell/internal/config"
	"ringwell/internal/database"
	"ringwell/internal/events"
	"ringwell/internal/httpapi"
	"ringwell/internal/jobs"
	"ringwell/internal/metrics"
	"ringwell/internal/realtime"
)

// Options replaces the clock, the logger and outside systems. Its zero value is the production set-up.
type Options struct {
	Clock  clock.Clock
	Logger *slog.Logger

	AccountOptions
	TranscriptOptions
	CallOptions
}

// App is one node of the server.
type App struct {
	Config  config.Config
	Options Options
	Clock   clock.Clock
	Logger  *slog.Logger
	DB      *gorm.DB
	Bus     *events.Bus
	Hub     *realtime.Hub
	Jobs    *jobs.Runner
	Metrics *metrics.Registry
	// MetricsAddress is nil unless METRICS_ADDRESS is set.
	MetricsAddress net.Addr
	// Handlers is filled by the wire functions.
	Handlers httpapi.Handlers
	// Echo takes the routes outside the contract, which need no token.
	Echo *echo.Echo
	// Handler is what Serve serves. A caller may wrap it.
	Handler http.Handler

	AccountServices
	ContactServices
	ChatServices
	SMSServices
	TranscriptServices
	CallServices
	NotificationServices

	backgroundTasks []func(context.Context)
	shutdownHooks   []func(context.Context) error
	// closers release the connections that the background tasks use.
	closers []func()
}

// New connects to the migrated database and wires every area. The caller must then call Serve.
func New(ctx context.Context, settings config.Config, options Options) (*App, error) {
	a := &App{
		Config:  settings,
		Options: options,
		Clock:   cmp.Or[clock.Clock](options.Clock, clock.System{}),
		Logger:  cmp.Or(options.Logger, slog.Default()),
	}
	var err error
	a.DB, err = database.Open(ctx, settings.DatabaseURL, database.Options{PoolSize: settings.DatabasePoolSize, Clock: a.Clock})
	if err != nil {
		return nil, err
	}
	if err := a.wire(); err != nil {
		a.stopAreas(ctx)
		a.closeConnections()
		return nil, err
	}
	return a, nil
}

// wire runs in dependency order: an area may use the services of those before it.
func (a *App) wire() error {
	for _, wireArea := range []func() error{
		a.wirePlatform,
		a.wireAccount, a.wireContact, a.wireChat, a.wireSMS, a.wireTranscript, a.wireCall, a.wireNotification,
	} {
		if err := wireArea(); err != nil {
			return err
		}
	}
	return httpapi.RegisterOperations(a.Echo, &a.Handlers, a)
}

// RunInBackground registers a task that Serve starts. Its context ends after the last request and
// socket frame has been handled, and Serve waits for it to return before the database closes.
func (a *App) RunInBackground(task func(context.Context)) {
	a.backgroundTasks = append(a.backgroundTasks, task)
}

// OnShutdown registers a hook that runs after the last request, while the sockets are still open.
// Hooks run in reverse order of registration, and also when a later area fails to wire.
func (a *App) OnShutdown(hook func(context.Context) error) {
	a.shutdownHooks = append(a.shutdownHooks, hook)
}
