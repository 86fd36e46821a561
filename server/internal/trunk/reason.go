package trunk

import "github.com/emiago/sipgo/sip"

// Reason says why a call ended.
type Reason string

// The reasons of Ended.
const (
	ReasonHungUp             Reason = "hung_up"
	ReasonBusy               Reason = "busy"
	ReasonDeclined           Reason = "declined"
	ReasonNoAnswer           Reason = "no_answer"
	ReasonInvalidNumber      Reason = "invalid_number"
	ReasonForbidden          Reason = "carrier_refused"
	ReasonUnavailable        Reason = "carrier_unavailable"
	ReasonEncryptionRequired Reason = "encryption_required"
	ReasonMediaTimeout       Reason = "media_timeout"
	ReasonCapacity           Reason = "trunk_full"
	ReasonDurationLimit      Reason = "duration_limit"
)

// status is the start line of a SIP response.
type status struct {
	code   int
	phrase string
}

var (
	statusOK               = status{sip.StatusOK, "OK"}
	statusRinging          = status{sip.StatusRinging, "Ringing"}
	statusBadRequest       = status{sip.StatusBadRequest, "Bad Request"}
	statusForbidden        = status{sip.StatusForbidden, "Forbidden"}
	statusMethodNotAllowed = status{sip.StatusMethodNotAllowed, "Method Not Allowed"}
	statusBadExtension     = status{sip.StatusBadExtension, "Bad Extension"}
	statusNoSuchDialog     = status{sip.StatusCallTransactionDoesNotExists, "Call/Transaction Does Not Exist"}
	statusNotAcceptable    = status{sip.StatusNotAcceptableHere, "Not Acceptable Here"}
	statusUnavailable      = status{sip.StatusServiceUnavailable, "Service Unavailable"}
)

// getStatus returns the response that refuses an inbound call for the reason.
func (r Reason) getStatus() status {
	switch r {
	case ReasonBusy:
		return status{sip.StatusBusyHere, "Busy Here"}
	case ReasonDeclined, ReasonHungUp:
		return status{sip.StatusGlobalDecline, "Decline"}
	case ReasonNoAnswer:
		return status{sip.StatusTemporarilyUnavailable, "Temporarily Unavailable"}
	case ReasonInvalidNumber:
		return status{sip.StatusNotFound, "Not Found"}
	case ReasonForbidden:
		return statusForbidden
	case ReasonEncryptionRequired:
		return statusNotAcceptable
	default:
		return statusUnavailable
	}
}

// classifyStatus returns the reason for a final response other than 2xx. A redirect counts as a refusal.
func classifyStatus(code int) Reason {
	switch code {
	case sip.StatusBusyHere, sip.StatusGlobalBusyEverywhere:
		return ReasonBusy
	case sip.StatusGlobalDecline:
		return ReasonDeclined
	case sip.StatusRequestTimeout, sip.StatusTemporarilyUnavailable, sip.StatusRequestTerminated:
		return ReasonNoAnswer
	case sip.StatusNotFound, sip.StatusGone, sip.StatusAddressIncomplete, sip.StatusGlobalDoesNotExistAnywhere:
		return ReasonInvalidNumber
	case sip.StatusNotAcceptableHere, sip.StatusGlobalNotAcceptable:
		return ReasonEncryptionRequired
	}
	if code < sip.StatusInternalServerError {
		return ReasonForbidden
	}
	return ReasonUnavailable
}
