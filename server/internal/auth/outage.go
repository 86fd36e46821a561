package auth

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"ringwell/internal/apperror"
	"ringwell/internal/database"
	"ringwell/internal/events"
)

const (
	// sessionCheckTimeout is how long AuthenticateDespiteOutage waits for a database that does not respond.
	sessionCheckTimeout = 2 * time.Second
	// failureCacheSize holds every session of a large organization whose plan lapses.
	failureCacheSize = 100_000
)

// AuthenticateDespiteOutage is Authenticate, except that while the database is unavailable it accepts a genuine,
// unexpired token unless this node knows that its session has ended. Use it only for a call in progress.
func (s *Service) AuthenticateDespiteOutage(ctx context.Context, token string) (Actor, error) {
	actor, err := s.parseToken(token)
	if err != nil {
		return Actor{}, apperror.ErrUnauthorized
	}
	ctx, cancel := context.WithTimeout(ctx, sessionCheckTimeout)
	defer cancel()
	failures, err := s.CheckSessions(ctx, []uuid.UUID{actor.SessionID})
	switch {
	case err == nil:
		return actor, failures[actor.SessionID]
	case errors.Is(ctx.Err(), context.DeadlineExceeded), errors.Is(database.ClassifyError(err), apperror.ErrUnavailable):
		failure, _ := s.knownFailures.Get(actor.SessionID)
		return actor, failure
	default:
		return Actor{}, err
	}
}

func (s *Service) cacheSessionEnd(end events.SessionEnd) {
	failure := apperror.ErrUnauthorized
	if end.IsPlanLapsed {
		failure = apperror.ErrPaymentRequired
	}
	for _, sessionID := range end.SessionIDs {
		s.knownFailures.Add(sessionID, failure)
	}
}

// cacheCheckResult forgets only a lapsed plan. A revocation is final, and may be newer than a check that passed.
func (s *Service) cacheCheckResult(sessionID uuid.UUID, failure error) {
	if failure != nil {
		s.knownFailures.Add(sessionID, failure)
	} else if previous, _ := s.knownFailures.Peek(sessionID); errors.Is(previous, apperror.ErrPaymentRequired) {
		s.knownFailures.Remove(sessionID)
	}
}
