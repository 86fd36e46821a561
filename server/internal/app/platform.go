package app

import (
	"context"
	"errors"

	"ringwell/internal/events"
	"ringwell/internal/httpapi"
	"ringwell/internal/jobs"
	"ringwell/internal/realtime"
)

// wirePlatform constructs the transports and the job runner that every area uses.
func (a *App) wirePlatform() error {
	a.Bus = events.NewBus()
	a.Hub = realtime.NewHub(a.Bus, a.Logger)
	a.Jobs = jobs.NewRunner(a.Logger)
	a.RunInBackground(a.Jobs.Run)

	a.Echo = httpapi.NewEcho(a.Logger, a.Config.TrustedProxies)
	a.Echo.GET("/ws", a.Hub.NewHandler(a.Authenticate))
	a.Handler = a.Echo
	a.Handlers.HealthHandlers = httpapi.HealthHandlers{DB: a.DB}

	return errors.Join(
		a.Jobs.Schedule("check sockets", "@every "+realtime.CheckInterval.String(), a.Hub.RunChecks),
		a.Jobs.Schedule("send heartbeats", "@every "+realtime.HeartbeatInterval.String(), func(context.Context) error {
			a.Hub.SendHeartbeats()
			return nil
		}),
	)
}
