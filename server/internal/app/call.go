package app

import (
	"context"
	"errors"
	"fmt"
	"path/filepath"

	"github.com/google/uuid"

	"ringwell/internal/auth"
	"ringwell/internal/call"
	"ringwell/internal/call/pbx"
	"ringwell/internal/files"
	"ringwell/internal/httpapi"
	"ringwell/internal/lease"
	"ringwell/internal/presence"
	"ringwell/internal/reachability"
	"ringwell/internal/realtime"
	"ringwell/internal/telephony"
	"ringwell/internal/voicemail"
)

const (
	// CallCheckJobName is the name of the job that ends the calls of revoked sessions and lapsed plans.
	CallCheckJobName = "check call sessions"
	// CallProgressJobName is the name of the job that stores the duration of the calls in progress.
	CallProgressJobName = "save call progress"
)

// CallOptions holds what a caller may replace in the call area.
type CallOptions struct {
	// GetCallTimeouts returns the timeouts of an organization. Nil selects pbx.GetDefaultTimeouts.
	GetCallTimeouts func(organizationID uuid.UUID) pbx.Timeouts
}

// CallServices holds the services of the call area.
type CallServices struct {
	Calls        *call.Service
	CallHistory  *call.History
	Presence     *presence.Service
	Reachability *reachability.Service
	Voicemail    *voicemail.Service
	Telephony    *telephony.Supervisor
}

func (a *App) wireCall() error {
	if err := a.createCallServices(); err != nil {
		return err
	}
	a.Handlers.CallHandlers = httpapi.CallHandlers{
		Calls: a.Calls, CallHistory: a.CallHistory, Presence: a.Presence, Reachability: a.Reachability, Voicemail: a.Voicemail,
	}
	a.Capabilities.OutsideCalls = a.Config.Trunk.IsConfigured()
	realtime.HandleFrame(a.Hub, "call:answer", a.Calls.ApplyAnswer)
	realtime.HandleFrame(a.Hub, "call:reconnect", a.Calls.Reconnect)
	realtime.HandleFrame(a.Hub, "call:sync", func(ctx context.Context, actor auth.Actor, _ struct{}) error {
		return a.Calls.Synchronize(ctx, actor)
	})
	if err := a.Jobs.Schedule("expire do-not-disturb", "@every 15s", a.Reachability.ExpireDoNotDisturb); err != nil {
		return err
	}
	a.wirePresence()
	return a.wireTelephony()
}

func (a *App) createCallServices() error {
	blobs, err := files.NewBlobStore(filepath.Join(a.Config.DataDirectory, "voicemail"), a.Config.DeriveKey("voicemail"))
	if err != nil {
		return fmt.Errorf("open voicemail store: %w", err)
	}
	a.Calls = call.NewService(call.Options{
		DB: a.DB, Bus: a.Bus, Clock: a.Clock, HasTrunk: a.Config.Trunk.IsConfigured(), GetTimeouts: a.Options.GetCallTimeouts,
	})
	a.CallHistory = call.NewHistory(a.DB, a.Bus)
	a.Presence = presence.NewService(a.DB, a.Bus, a.Clock)
	a.Reachability = reachability.NewService(a.DB, a.Bus, a.Clock, a.Calls)
	a.Voicemail = voicemail.NewService(voicemail.Options{
		DB: a.DB, Bus: a.Bus, Clock: a.Clock, Logger: a.Logger, Blobs: blobs,
		History: a.CallHistory, Reachability: a.Reachability, Mail: a.MailQueue, Transcripts: a.Transcripts,
	})
	return nil
}

func (a *App) wirePresence() {
	a.Presence.OnChange = a.Jobs.AddWorker("flush presence", presence.FlushInterval, a.Presence.Flush)
	a.Hub.OnConnect(func(_ context.Context, actor auth.Actor) { a.Presence.AddSocket(actor.UserID) })
	a.Hub.OnDisconnect(func(_ context.Context, actor auth.Actor) { a.Presence.RemoveSocket(actor.UserID) })
	reachability.DoNotDisturbChanged.Subscribe(a.Bus, a.Presence.Refresh)
	a.OnShutdown(a.Presence.Close)
}

func (a *App) wireTelephony() (err error) {
	if a.Telephony, err = a.startTelephony(context.Background()); err != nil {
		return err
	}
	a.OnShutdown(a.Telephony.Close)
	a.Metrics.AddFlag("telephony_running", "Whether this node runs the calls.", a.Telephony.IsRunning)
	a.Metrics.AddGauge("call_legs", "Ringing and connected call legs on this node.", func() float64 { return float64(a.Telephony.CountLegs()) })
	return errors.Join(
		a.Jobs.Schedule(CallCheckJobName, "@every "+realtime.CheckInterval.String(), a.endUnauthorizedCalls),
		a.Jobs.Schedule(CallProgressJobName, "@every 30s", a.Telephony.SaveProgress),
	)
}

// endUnauthorizedCalls completes the hub's own check: a call needs no socket, and one between outside parties has no session.
func (a *App) endUnauthorizedCalls(ctx context.Context) error {
	if err := a.Telephony.EndLapsedCalls(ctx); err != nil {
		return err
	}
	return a.closeEndedSessions(ctx, a.Telephony.ListActors())
}

func (a *App) startTelephony(ctx context.Context) (*telephony.Supervisor, error) {
	options := telephony.Options{
		Settings:     a.Config.CallConfig,
		Logger:       a.Logger,
		Clock:        a.Clock,
		Bus:          a.Bus,
		Calls:        a.Calls,
		History:      a.CallHistory,
		Presence:     a.Presence,
		Reachability: a.Reachability,
		Voicemail:    a.Voicemail,
		Transcripts:  a.Transcripts,
	}
	if a.Config.NATSURL == "" {
		return telephony.StartWithoutLease(ctx, options)
	}
	return telephony.StartWithLease(ctx, options, lease.Lease{DatabaseURL: a.Config.DatabaseURL, Name: "telephony", Logger: a.Logger}), nil
}
