package pbx

import (
	"time"

	"github.com/google/uuid"

	"ringwell/internal/apitypes"
	"ringwell/internal/auth"
	"ringwell/internal/optional"
)

// Timeouts holds the durations that differ between production and browser tests.
type Timeouts struct {
	// Ring is how long a colleague rings.
	Ring time.Duration
	// Park is how long a call stays parked before it rings the parker.
	Park time.Duration
	// Reconnect is how long a call survives without a media connection.
	Reconnect time.Duration
}

// GetDefaultTimeouts returns the production timeouts.
func GetDefaultTimeouts() Timeouts {
	return Timeouts{Ring: 25 * time.Second, Park: 120 * time.Second, Reconnect: 30 * time.Second}
}

// Organization holds the settings that a call keeps from its start.
type Organization struct {
	ID                     uuid.UUID
	IsTranscriptionEnabled bool
	Timeouts               Timeouts
}

// Party identifies a colleague or, when UserID is uuid.Nil, an outside party.
type Party struct {
	UserID      uuid.UUID
	ExtensionID uuid.UUID
	Name        string
	// Number is a colleague's extension or an outside number. It is empty when withheld.
	Number string
}

// IsColleague reports whether p is a user of the organization.
func (p Party) IsColleague() bool {
	return p.UserID != uuid.Nil
}

// ToAPI returns p as the app receives it.
func (p Party) ToAPI() apitypes.CallParty {
	party := apitypes.CallParty{UserID: optional.OmitZero(p.UserID), Name: optional.OmitZero(p.Name)}
	if p.IsColleague() {
		party.Extension = optional.OmitZero(p.Number)
	} else {
		party.E164 = optional.OmitZero(p.Number)
	}
	return party
}

func (p Party) isSameAs(other Party) bool {
	if p.IsColleague() || other.IsColleague() {
		return p.UserID == other.UserID
	}
	return p.Number != "" && p.Number == other.Number
}

// OutboundCall is a trunk call that has passed the organization's dialing policy.
type OutboundCall struct {
	To             string
	From           string
	FromName       string
	PostDialDigits string
}

// Recipient is a colleague to be rung.
type Recipient struct {
	Party          Party
	LineLabel      string
	IsDoNotDisturb bool
	// Mobile is rung together with the app. It is nil unless the user has turned that on.
	Mobile *OutboundCall
}

// Destination is a resolved call target. Exactly one field is set.
type Destination struct {
	Recipient *Recipient
	Outbound  *OutboundCall
}

func (d Destination) getParty() Party {
	if d.Recipient != nil {
		return d.Recipient.Party
	}
	return Party{Number: d.Outbound.To}
}

// CallRef names a call and the device that acts on it.
type CallRef struct {
	Actor  auth.Actor
	CallID uuid.UUID
}

// NewCall describes a call that a device opens under an id of its choice.
type NewCall struct {
	CallRef
	Organization Organization
	Caller       Party
}
