package auth

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"ringwell/internal/apperror"
	"ringwell/internal/database"
)

// sessionCheckTimeout is how long AuthenticateDespiteOutage waits for a database that does not respond.
const sessionCheckTimeout = 2 * time.Second

// AuthenticateDespiteOutage is Authenticate, except that it accepts any genuine, unexpired token while the
// database is unavailable. Use it only for an operation that a revoked session cannot abuse.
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
		return actor, nil
	default:
		return Actor{}, err
	}
}
