package pbx

import "ringwell/internal/apperror"

// Errors returned by the commands of Machine.
var (
	ErrCallNotFound      = apperror.New(apperror.KindNotFound, "call_not_found", "call does not exist")
	ErrInvalidState      = apperror.New(apperror.KindConflict, "invalid_call_state", "call state does not permit the command")
	ErrCannotCallSelf    = apperror.New(apperror.KindInvalid, "cannot_call_self", "target is the actor")
	ErrAlreadyInCall     = apperror.New(apperror.KindConflict, "already_in_call", "target is already a participant")
	ErrTargetUnavailable = apperror.New(apperror.KindConflict, "target_unavailable", "target does not accept the call")
	ErrTooManyCalls      = apperror.New(apperror.KindConflict, "too_many_calls", "simultaneous call limit is reached")
	ErrConferenceFull    = apperror.New(apperror.KindConflict, "conference_full", "conference size limit is reached")
	ErrNotOrganizer      = apperror.New(apperror.KindForbidden, "not_organizer", "actor is not the conference organizer")
	ErrNoFreeParkSlot    = apperror.New(apperror.KindConflict, "no_free_park_slot", "every park slot is occupied")
	ErrAlreadyRetrieved  = apperror.New(apperror.KindConflict, "call_already_retrieved", "call is no longer parked")
	ErrShuttingDown      = apperror.ErrUnavailable.WithMessagef("call service is shutting down")
)
