package app

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"ringwell/internal/apperror"
	"ringwell/internal/auth"
	"ringwell/internal/database"
	"ringwell/internal/events"
	"ringwell/internal/realtime"
)

// sessionsEndedChannel connects the provisioning commands, which are outside the bus, to the serving nodes.
const sessionsEndedChannel = database.Channel("ringwell_sessions_ended")

// announceEndedSessions makes the serving nodes check their sockets whenever this process ends a session.
func (a *App) announceEndedSessions(ctx context.Context) {
	events.SessionsEnded.Subscribe(a.Bus, func(events.SessionEnd) {
		if err := sessionsEndedChannel.Notify(ctx, a.DB); err != nil {
			a.Logger.Warn("sockets stay open until the next check", "interval", realtime.CheckInterval, "error", err)
		}
	})
}

// watchEndedSessions checks this node's sockets when a command asks for it. The periodic check catches
// expiry, and revocations whose event did not reach this node.
func (a *App) watchEndedSessions() {
	a.Hub.OnCheck(a.closeEndedSessions)
	a.RunInBackground(func(ctx context.Context) {
		sessionsEndedChannel.Listen(ctx, a.Config.DatabaseURL, a.Logger, func(ctx context.Context) error {
			return a.closeEndedSessions(ctx, a.Hub.ListActors())
		})
	})
}

// closeEndedSessions publishes to every node, because a session's call may run on another one than its socket.
func (a *App) closeEndedSessions(ctx context.Context, actors []auth.Actor) error {
	if len(actors) == 0 {
		return nil
	}
	sessionIDs := make([]uuid.UUID, len(actors))
	for index, actor := range actors {
		sessionIDs[index] = actor.SessionID
	}
	failures, err := a.Auth.CheckSessions(ctx, sessionIDs)
	revoked, lapsed := events.SessionEnd{}, events.SessionEnd{IsPlanLapsed: true}
	for sessionID, failure := range failures {
		if errors.Is(failure, apperror.ErrPaymentRequired) {
			lapsed.SessionIDs = append(lapsed.SessionIDs, sessionID)
		} else {
			revoked.SessionIDs = append(revoked.SessionIDs, sessionID)
		}
	}
	for _, end := range []events.SessionEnd{revoked, lapsed} {
		if len(end.SessionIDs) > 0 {
			events.SessionsEnded.Publish(a.Bus, end)
		}
	}
	return err
}
