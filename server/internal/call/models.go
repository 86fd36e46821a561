package call

import (
	"time"

	"github.com/google/uuid"

	"ringwell/internal/apitypes"
	"ringwell/internal/call/pbx"
	"ringwell/internal/optional"
)

// callRow is one user's part in a call.
type callRow struct {
	ID             uuid.UUID
	OrganizationID uuid.UUID
	UserID         uuid.UUID
	// ExtensionID is written once, since the extension may be deleted during the call.
	ExtensionID     *uuid.UUID `gorm:"<-:create"`
	ExtensionNumber string
	Direction       apitypes.CallDirection
	State           apitypes.CallState
	RemoteUserID    *uuid.UUID
	RemoteNumber    string
	RemoteName      string
	CallerIDUsed    *string
	StartedAt       time.Time
	AnsweredAt      *time.Time
	EndedAt         *time.Time
	DurationSec     int
	IsConference    bool
	IsVideo         bool
	EndReason       *apitypes.CallEndReason
	// IsSeen is false for a missed call that still counts in the badge.
	IsSeen bool
}

// TableName implements GORM's Tabler.
func (callRow) TableName() string { return "calls" }

// participantRow is a party that the user of a call talked to.
type participantRow struct {
	CallID    uuid.UUID `gorm:"primaryKey"`
	LegID     uuid.UUID `gorm:"primaryKey"`
	UserID    *uuid.UUID
	Identity  string
	Name      string
	JoinedAt  time.Time
	RemovedAt *time.Time
}

// TableName implements GORM's Tabler.
func (participantRow) TableName() string { return "call_participants" }

func newCallRow(record pbx.Record) callRow {
	row := callRow{
		ID:              record.CallID,
		OrganizationID:  record.OrganizationID,
		UserID:          record.User.UserID,
		ExtensionID:     optional.OmitZero(record.User.ExtensionID),
		ExtensionNumber: record.User.Number,
		Direction:       record.Direction,
		State:           record.State,
		RemoteUserID:    optional.OmitZero(record.Remote.UserID),
		RemoteNumber:    record.Remote.Number,
		RemoteName:      record.Remote.Name,
		CallerIDUsed:    optional.OmitZero(record.CallerID),
		StartedAt:       record.StartedAt,
		AnsweredAt:      optional.OmitZero(record.AnsweredAt),
		EndedAt:         optional.OmitZero(record.EndedAt),
		IsConference:    record.IsConference,
		IsVideo:         record.IsVideo,
		EndReason:       optional.OmitZero(record.EndReason),
		IsSeen:          record.WasDeclined(),
	}
	if row.AnsweredAt != nil && row.EndedAt != nil {
		row.DurationSec = max(0, int(record.EndedAt.Sub(record.AnsweredAt).Round(time.Second).Seconds()))
	}
	return row
}

func newParticipantRows(record pbx.Record) []participantRow {
	rows := make([]participantRow, len(record.Peers))
	for index, peer := range record.Peers {
		rows[index] = participantRow{
			CallID:    record.CallID,
			LegID:     peer.LegID,
			UserID:    optional.OmitZero(peer.Party.UserID),
			Identity:  peer.Party.Number,
			Name:      peer.Party.Name,
			JoinedAt:  peer.JoinedAt,
			RemovedAt: optional.OmitZero(peer.RemovedAt),
		}
	}
	return rows
}

// toMissedRecord omits the fields that only an answered or outgoing call has.
func (r callRow) toMissedRecord() pbx.Record {
	return pbx.Record{
		CallID:         r.ID,
		OrganizationID: r.OrganizationID,
		User:           pbx.Party{UserID: r.UserID, ExtensionID: optional.GetValue(r.ExtensionID), Number: r.ExtensionNumber},
		Remote:         r.getRemoteParty(),
		Direction:      r.Direction,
		State:          r.State,
		StartedAt:      r.StartedAt,
		EndedAt:        optional.GetValue(r.EndedAt),
		EndReason:      optional.GetValue(r.EndReason),
	}
}

func (r callRow) getRemoteParty() pbx.Party {
	return pbx.Party{UserID: optional.GetValue(r.RemoteUserID), Name: r.RemoteName, Number: r.RemoteNumber}
}

func (r participantRow) getParty() pbx.Party {
	return pbx.Party{UserID: optional.GetValue(r.UserID), Name: r.Name, Number: r.Identity}
}
