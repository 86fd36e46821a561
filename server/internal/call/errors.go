package call

import "ringwell/internal/apperror"

// Errors of resolving a target. Those of the state machine are in package pbx.
var (
	ErrInvalidNumber           = apperror.New(apperror.KindInvalid, "invalid_number", "number is not a possible phone number")
	ErrEmergencyNumber         = apperror.New(apperror.KindInvalid, "emergency_number", "emergency numbers must be dialed by the phone")
	ErrUnknownExtension        = apperror.New(apperror.KindNotFound, "unknown_extension", "extension does not exist")
	ErrInvalidCallerID         = apperror.New(apperror.KindForbidden, "invalid_caller_id", "callerId is not a company number of the actor")
	ErrDestinationNotAllowed   = apperror.New(apperror.KindForbidden, "destination_not_allowed", "dialing policy refuses the number")
	ErrOutsideCallsUnavailable = apperror.New(apperror.KindConflict, "outside_calls_unavailable", "no SIP trunk is configured")
)

// Errors of routing an inbound call.
var (
	ErrUnknownCompanyNumber = apperror.New(apperror.KindNotFound, "unknown_company_number", "number is not in service")
	ErrNoRecipient          = apperror.New(apperror.KindConflict, "no_recipient", "no user receives this call")
)
