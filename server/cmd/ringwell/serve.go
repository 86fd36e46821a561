package main

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"

	"ringwell/internal/app"
	"ringwell/internal/clock"
	"ringwell/internal/config"
	"ringwell/internal/database"
	"ringwell/internal/tlsconfig"
)

type serveCommand struct{}

func (serveCommand) Help() string {
	return "Requires DATABASE_URL, SECRET_KEY, PUBLIC_URL, and either TLS_CERTIFICATE_FILE with TLS_KEY_FILE or TRUSTED_PROXIES.\n\n" +
		"Example:\n\n  LISTEN_ADDRESS=:443 ringwell serve"
}

func (serveCommand) Run(ctx context.Context, settings config.Config) error {
	if err := settings.Validate(); err != nil {
		return err
	}
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel})))
	if err := database.Migrate(ctx, settings.DatabaseURL); err != nil {
		return err
	}
	listener, err := openListener(ctx, settings)
	if err != nil {
		return err
	}
	server, err := app.New(ctx, settings, app.Options{})
	if err != nil {
		return errors.Join(err, listener.Close())
	}
	slog.Info("serving", "address", listener.Addr().String())
	return server.Serve(ctx, listener)
}

func openListener(ctx context.Context, settings config.Config) (net.Listener, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.ListenAddress)
	if err != nil {
		return nil, fmt.Errorf("open LISTEN_ADDRESS: %w", err)
	}
	if settings.TLSCertificateFile == "" {
		return listener, nil
	}
	tlsConfig, err := tlsconfig.NewServer(settings.TLSCertificateFile, settings.TLSKeyFile, clock.System{})
	if err != nil {
		return nil, errors.Join(err, listener.Close())
	}
	tlsConfig.NextProtos = []string{"h2", "http/1.1"}
	return tls.NewListener(listener, tlsConfig), nil
}
