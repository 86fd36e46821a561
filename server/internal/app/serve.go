package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"slices"
	"sync"
	"time"

	"ringwell/internal/database"
)

const (
	readHeaderTimeout = 10 * time.Second
	readTimeout       = 30 * time.Second
	idleTimeout       = 2 * time.Minute
	maxHeaderBytes    = 32 << 10
	shutdownTimeout   = 10 * time.Second
)

// Serve serves on listener until ctx ends. It then finishes the requests in progress, runs the
// shutdown hooks, closes the sockets, stops the background tasks and closes the database.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	uncancelled := context.WithoutCancel(ctx)
	defer a.closeConnections()
	stopBackgroundTasks := a.startBackgroundTasks(uncancelled)
	defer stopBackgroundTasks()
	defer a.Hub.Close()
	defer a.stopAreas(uncancelled)

	return a.serveHTTP(ctx, listener, a.Handler)
}

func (a *App) serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.Logger.Handler(), slog.LevelDebug),
	}
	failure := make(chan error, 1)
	go func() { failure <- server.Serve(listener) }()
	select {
	case err := <-failure:
		return errors.Join(fmt.Errorf("serve HTTP: %w", err), server.Close())
	case <-ctx.Done():
	}

	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownContext); err != nil {
		a.Logger.Warn("aborting requests that outlast the shutdown timeout", "timeout", shutdownTimeout)
		return server.Close()
	}
	return nil
}

func (a *App) startBackgroundTasks(ctx context.Context) (stop func()) {
	ctx, cancel := context.WithCancel(ctx)
	var tasks sync.WaitGroup
	for _, task := range a.backgroundTasks {
		tasks.Go(func() { task(ctx) })
	}
	return func() {
		cancel()
		tasks.Wait()
	}
}

func (a *App) stopAreas(ctx context.Context) {
	ctx, cancel := context.WithTimeout(ctx, shutdownTimeout)
	defer cancel()
	for _, hook := range slices.Backward(a.shutdownHooks) {
		if err := hook(ctx); err != nil {
			a.Logger.Error("shutdown hook failed", "error", err)
		}
	}
}

func (a *App) closeConnections() {
	for _, closeConnection := range a.closers {
		closeConnection()
	}
	database.Close(a.DB)
}
