package call

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ringwell/internal/apitypes"
	"ringwell/internal/call/pbx"
	"ringwell/internal/database"
	"ringwell/internal/events"
	"ringwell/internal/optional"
	"ringwell/internal/organization"
)

// MissedCalls announces, on the node that stored it, each missed call that its user did not decline.
const MissedCalls = events.Topic[MissedCall]("call.missed")

// MissedCall identifies a missed call and its caller.
type MissedCall struct {
	OrganizationID uuid.UUID
	UserID         uuid.UUID
	CallID         uuid.UUID
	// RemoteUserID is nil for an outside caller.
	RemoteUserID *uuid.UUID
	RemoteNumber string
	RemoteName   string
}

// NewMissedCall returns the MissedCall of record.
func NewMissedCall(record pbx.Record) MissedCall {
	return MissedCall{
		OrganizationID: record.OrganizationID,
		UserID:         record.User.UserID,
		CallID:         record.CallID,
		RemoteUserID:   optional.OmitZero(record.Remote.UserID),
		RemoteNumber:   record.Remote.Number,
		RemoteName:     record.Remote.Name,
	}
}

// Save stores record, and announces it if the call has ended. It is idempotent.
func (h *History) Save(ctx context.Context, record pbx.Record) error {
	if err := h.upsertRecord(ctx, record); err != nil {
		return fmt.Errorf("save call %s: %w", record.CallID, err)
	}
	if record.State != apitypes.CallStateEnded {
		return nil
	}
	if err := h.AnnounceRecord(ctx, record.User.UserID, record.CallID); err != nil {
		return err
	}
	if record.Direction == apitypes.CallDirectionMissed && !record.WasDeclined() {
		MissedCalls.PublishLocally(h.bus, NewMissedCall(record))
	}
	return nil
}

// upsertRecord never replaces the row of another user, since apps choose call ids.
func (h *History) upsertRecord(ctx context.Context, record pbx.Record) error {
	replaceOwnRow := clause.OnConflict{
		Columns:   []clause.Column{{Name: "id"}},
		Where:     clause.Where{Exprs: []clause.Expression{gorm.Expr("calls.user_id = excluded.user_id")}},
		UpdateAll: true,
	}
	return h.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Clauses(replaceOwnRow).Create(new(newCallRow(record)))
		if result.Error != nil || result.RowsAffected == 0 || len(record.Peers) == 0 {
			return result.Error
		}
		return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(new(newParticipantRows(record))).Error
	})
}

// Discard deletes the row of a call that was answered by someone else.
func (h *History) Discard(ctx context.Context, record pbx.Record) error {
	if _, err := gorm.G[callRow](h.db).Where("id = ?", record.CallID).Delete(ctx); err != nil {
		return fmt.Errorf("discard call %s: %w", record.CallID, err)
	}
	return nil
}

// SaveProgress records that the answered calls among callIDs are still in progress at now.
func (h *History) SaveProgress(ctx context.Context, callIDs []uuid.UUID, now time.Time) error {
	err := gorm.G[callRow](h.db).Exec(ctx, "UPDATE calls SET checked_at = ? WHERE id = ANY(?) AND state <> 'ended' AND answered_at IS NOT NULL",
		now, database.Array[uuid.UUID](callIDs))
	if err != nil {
		return fmt.Errorf("save progress of %d calls: %w", len(callIDs), err)
	}
	return nil
}

// EndStaleCalls ends the rows that a crashed node left in progress, as of their last SaveProgress, and tells the
// devices on the surviving nodes that no call or park slot remains. Only the node that is about to run the
// state machine may call it.
func (h *History) EndStaleCalls(ctx context.Context) error {
	err := gorm.G[callRow](h.db).Exec(ctx, `
		UPDATE calls SET
			direction = CASE WHEN direction = 'in' AND state = 'ringing' THEN 'missed' ELSE direction END,
			state = 'ended', end_reason = ?, ended_at = greatest(checked_at, answered_at, started_at),
			duration_sec = greatest(0, extract(epoch FROM checked_at - answered_at))
		WHERE state <> 'ended'`, apitypes.CallEndReasonServerRestart)
	if err != nil {
		return fmt.Errorf("end stale calls: %w", err)
	}
	var organizationIDs []uuid.UUID
	if err := h.db.WithContext(ctx).Model(&organization.Organization{}).Pluck("id", &organizationIDs).Error; err != nil {
		return fmt.Errorf("list organizations: %w", err)
	}
	for _, organizationID := range organizationIDs {
		h.bus.SendToOrganization(organizationID, pbx.FrameList, apitypes.CallList{Calls: []apitypes.CallSnapshot{}, ParkSlots: []apitypes.ParkSlot{}})
	}
	return nil
}
