package app

import (
	"context"
	"errors"
	"fmt"
	"math"
	"net"
	"time"

	"ringwell/internal/events"
	"ringwell/internal/httpapi"
	"ringwell/internal/jobs"
	"ringwell/internal/metrics"
	"ringwell/internal/realtime"
	"ringwell/internal/tlsconfig"
)

const metricQueryTimeout = 5 * time.Second

// wirePlatform constructs the metrics, the transports and the job runner that every area uses.
func (a *App) wirePlatform() error {
	if err := a.wireMetrics(); err != nil {
		return err
	}
	if err := a.wireBus(); err != nil {
		return err
	}
	a.Jobs = jobs.NewRunner(a.Logger, a.Metrics.ObserveJobRun)
	a.RunInBackground(a.Jobs.Run)

	a.Echo = httpapi.NewEcho(a.Logger, a.Config.TrustedProxies, a.Metrics.ObserveRequest)
	a.Handler = a.Echo
	a.Handlers.HealthHandlers = httpapi.HealthHandlers{DB: a.DB}
	return a.wireHub()
}

func (a *App) wireHub() error {
	a.Hub = realtime.NewHub(a.Bus, a.Logger, a.Metrics.ObserveFrame)
	a.Echo.GET("/ws", a.Hub.NewHandler(a.Authenticate))
	a.Metrics.AddGauge("open_sockets", "WebSockets on this node.", func() float64 { return float64(len(a.Hub.ListActors())) })
	return errors.Join(
		a.Jobs.Schedule("check sockets", "@every "+realtime.CheckInterval.String(), a.Hub.RunChecks),
		a.Jobs.Schedule("send heartbeats", "@every "+realtime.HeartbeatInterval.String(), func(context.Context) error {
			a.Hub.SendHeartbeats()
			return nil
		}),
	)
}

func (a *App) wireBus() (err error) {
	if a.Config.NATSURL == "" {
		a.Bus = events.NewBus()
		return nil
	}
	options := events.NATSOptions{
		URL: a.Config.NATSURL, SubjectPrefix: fmt.Sprintf("ringwell.%x.", a.Config.DeriveKey("NATS subject")[:8]), Logger: a.Logger,
	}
	if a.Config.UsesNATSTLS() {
		// The NATS client verifies each server under its own name.
		if options.TLS, err = tlsconfig.NewClient("", a.Config.NATSCAFile); err != nil {
			return fmt.Errorf("NATS_CA_FILE: %w", err)
		}
	}
	var transport *events.NATS
	if a.Bus, transport, err = events.ConnectNATS(options); err != nil {
		return err
	}
	a.closers = append(a.closers, transport.Close)
	a.Metrics.AddFlag("nats_connected", "Whether this node is connected to NATS.", transport.IsConnected)
	return nil
}

func (a *App) wireMetrics() error {
	pool, err := a.DB.DB()
	if err != nil {
		return fmt.Errorf("get connection pool: %w", err)
	}
	a.Metrics = metrics.NewRegistry(pool)
	if a.Config.MetricsAddress == "" {
		return nil
	}
	listener, err := net.Listen("tcp", a.Config.MetricsAddress)
	if err != nil {
		return fmt.Errorf("open METRICS_ADDRESS: %w", err)
	}
	a.MetricsAddress = listener.Addr()
	a.RunInBackground(func(ctx context.Context) {
		if err := a.serveHTTP(ctx, listener, a.Metrics.NewHandler()); err != nil {
			a.Logger.Error("metrics listener stopped", "error", err)
		}
	})
	return nil
}

// addCountGauge adds a gauge that is read from the database, and is NaN when count fails.
func (a *App) addCountGauge(name, help string, count func(context.Context) (int64, error)) {
	a.Metrics.AddGauge(name, help, func() float64 {
		ctx, cancel := context.WithTimeout(context.Background(), metricQueryTimeout)
		defer cancel()
		value, err := count(ctx)
		if err != nil {
			a.Logger.Warn("read metric", "name", name, "error", err)
			return math.NaN()
		}
		return float64(value)
	})
}
