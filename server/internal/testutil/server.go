// Package testutil runs the whole server for a test, over real HTTP, WebSocket and PostgreSQL.
// It imports every area, so use it from external test packages (package chat_test).
package testutil

import (
	"context"
	"crypto/rand"
	"log/slog"
	"net"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ringwell/internal/app"
	"ringwell/internal/clock"
	"ringwell/internal/config"
	"ringwell/internal/database/databasetest"
	"ringwell/internal/media/mediatest"
)

const (
	// Timeout limits every wait. It is reached only by a failing test.
	Timeout      = 30 * time.Second
	pollInterval = 5 * time.Millisecond
)

// Setup is the input of app.New, as options see it.
type Setup struct {
	Config  config.Config
	Options app.Options
}

// Option changes the Setup of a test server.
type Option func(*Setup)

// WithSystemClock replaces the fake clock, for tests in which time must pass by itself.
func WithSystemClock(setup *Setup) {
	setup.Options.Clock = clock.System{}
}

// Server is a running node. Its embedded App gives access to the database and the services.
type Server struct {
	*app.App
	URL string
	// FakeClock is the app's clock. Heartbeats and job schedules do not follow it: use Jobs.RunNow.
	FakeClock *clock.Fake
	// Stop shuts the node down and waits for it. It is called when the test ends.
	Stop func()

	setup Setup
}

// StartServer starts a node with an empty database of its own.
func StartServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	settings, err := config.Parse(map[string]string{
		"DATABASE_URL":       databasetest.CreateURL(t),
		"DATABASE_POOL_SIZE": "6",
		"DATA_DIRECTORY":     t.TempDir(),
		"SECRET_KEY":         rand.Text() + rand.Text(),
	})
	require.NoError(t, err)
	logger := slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn}))
	setup := Setup{Config: settings, Options: app.Options{Clock: clock.NewFake(), Logger: logger}}
	setup.Config.Media = mediatest.NewSettings()
	return startNode(t, setup, options)
}

// StartPeer starts another node with the same database, files and clock.
func (s *Server) StartPeer(t testing.TB, options ...Option) *Server {
	t.Helper()
	return startNode(t, s.setup, options)
}

// Restart replaces the node with a new one on the same data. Existing clients follow it.
func (s *Server) Restart(t testing.TB, options ...Option) {
	t.Helper()
	s.Stop()
	*s = *s.StartPeer(t, options...)
}

func startNode(t testing.TB, setup Setup, options []Option) *Server {
	t.Helper()
	listener := Listen(t)
	setup.Config.PublicURL = "http://" + listener.Addr().String()
	url := setup.Config.PublicURL
	for _, option := range options {
		option(&setup)
	}
	node, err := app.New(t.Context(), setup.Config, setup.Options)
	require.NoError(t, err)

	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error, 1)
	go func() { result <- node.Serve(ctx, listener) }()
	stop := sync.OnceFunc(func() {
		httpClient.CloseIdleConnections()
		cancel()
		require.NoError(t, <-result)
	})
	t.Cleanup(stop)
	fakeClock, _ := setup.Options.Clock.(*clock.Fake)
	return &Server{App: node, URL: url, FakeClock: fakeClock, Stop: stop, setup: setup}
}

// Listen opens a free TCP port on loopback.
func Listen(t testing.TB) net.Listener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}

// WaitUntil polls condition on the test's goroutine, and fails the test if it stays false for Timeout.
func WaitUntil(t testing.TB, description string, condition func() bool) {
	t.Helper()
	ticker := time.NewTicker(pollInterval)
	defer ticker.Stop()
	for deadline := time.Now().Add(Timeout); !condition(); <-ticker.C {
		require.True(t, time.Now().Before(deadline), "timed out waiting until %s", description)
	}
}
