package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"

	"ringwell/dev/voicecarrier"
	"ringwell/internal/trunk/trunktest"
)

// setUpCarrier connects the SIP trunk to a carrier on loopback, unless SIP_ADDRESS names another.
func (d *devServer) setUpCarrier(context.Context) error {
	if d.config.Trunk.IsConfigured() {
		return nil
	}
	directory, err := os.MkdirTemp("", "ringwell-carrier-")
	if err != nil {
		return fmt.Errorf("create certificate directory: %w", err)
	}
	companySettings, carrierSettings, err := trunktest.CreateSettingsPair(directory)
	if err != nil {
		return err
	}
	carrier, err := voicecarrier.Start(carrierSettings, slog.Default().With("component", "dev voice carrier"))
	if err != nil {
		return err
	}
	d.config.Trunk = companySettings
	carrier.RegisterRoutes(d.routes.Group("/dev/voice/calls"))
	d.onAppCreated(func(context.Context) error {
		// A background task ends after the shutdown hooks, in which the trunk hangs up.
		d.app.RunInBackground(func(ctx context.Context) {
			<-ctx.Done()
			if err := errors.Join(carrier.Close(), os.RemoveAll(directory)); err != nil {
				slog.Warn("stop dev voice carrier", "error", err)
			}
		})
		return nil
	})
	return nil
}
