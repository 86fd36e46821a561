// Package telephony runs the call state machine and connects it to the media engine, the SIP trunk and storage.
package telephony

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"ringwell/internal/call"
	"ringwell/internal/call/pbx"
	"ringwell/internal/clock"
	"ringwell/internal/config"
	"ringwell/internal/events"
	"ringwell/internal/media"
	"ringwell/internal/presence"
	"ringwell/internal/reachability"
	"ringwell/internal/transcript"
	"ringwell/internal/voicemail"
)

// Options holds the dependencies of a Runtime.
type Options struct {
	Settings     config.CallConfig
	Logger       *slog.Logger
	Clock        clock.Clock
	Bus          *events.Bus
	Calls        *call.Service
	History      *call.History
	Presence     *presence.Service
	Reachability *reachability.Service
	Voicemail    *voicemail.Service
	Transcripts  *transcript.Service
}

// Runtime runs every call of a deployment. Only one may run at a time.
type Runtime struct {
	options     Options
	machine     *pbx.Machine
	media       *mediaAdapter
	trunk       *trunkAdapter
	observer    *observer
	stopServing func()
}

// startRuntime binds the media port, ends the calls that an earlier Runtime left behind, and serves the carrier
// and the call commands of every node. The port comes first, so that a second server on the same host fails
// before it touches the calls of the first.
func startRuntime(ctx context.Context, options Options) (*Runtime, error) {
	r := &Runtime{options: options, media: &mediaAdapter{options: options}, trunk: &trunkAdapter{options: options}, stopServing: func() {}}
	engine, err := media.NewEngine(media.Options{Settings: options.Settings.Media, Logger: options.Logger, OnEvent: r.media.handleEvent})
	if err != nil {
		return nil, fmt.Errorf("start media engine: %w", err)
	}
	r.observer = newObserver(ctx, options, engine)
	r.machine = pbx.NewMachine(pbx.Options{
		Clock:            options.Clock,
		Bus:              options.Bus,
		Media:            r.media,
		Trunk:            r.trunk,
		Observer:         r.observer,
		MaxOutboundCalls: options.Settings.MaxOutboundCalls,
	})
	r.media.engine, r.media.machine = engine, r.machine
	if err := r.acceptCalls(ctx, options); err != nil {
		return nil, errors.Join(err, r.close(ctx))
	}
	return r, nil
}

func (r *Runtime) acceptCalls(ctx context.Context, options Options) error {
	if err := r.recoverFromCrash(ctx, options); err != nil {
		return err
	}
	if err := r.trunk.start(ctx, r.machine, r.media.engine); err != nil {
		return fmt.Errorf("start SIP trunk: %w", err)
	}
	stopServing, err := call.ServeCommands(options.Bus, r.machine)
	if err == nil {
		r.stopServing = stopServing
	}
	return err
}

// recoverFromCrash concludes whatever an earlier Runtime left in progress.
func (r *Runtime) recoverFromCrash(ctx context.Context, options Options) error {
	if err := options.History.EndStaleCalls(ctx); err != nil {
		return err
	}
	return errors.Join(options.Presence.ClearCalls(ctx), options.Transcripts.ResumeInterruptedPeriods(ctx), r.observer.recoverVoicemail(ctx))
}

// close ends every call, releases the ports, and stores the pending history and voicemail until ctx ends.
func (r *Runtime) close(ctx context.Context) error {
	r.stopServing()
	r.machine.Close()
	trunkErr := r.trunk.close()
	r.observer.close(ctx)
	return errors.Join(trunkErr, r.media.close())
}
