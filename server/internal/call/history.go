package call

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ringwell/internal/apitypes"
	"ringwell/internal/call/pbx"
	"ringwell/internal/events"
)

// FrameHistory is the type of the frame that announces a changed history row or missed-call count.
const FrameHistory = "call:history"

const defaultPageSize = 50

// History reads and writes the users' call history.
type History struct {
	db  *gorm.DB
	bus *events.Bus
}

// NewHistory returns a History.
func NewHistory(db *gorm.DB, bus *events.Bus) *History {
	return &History{db: db, bus: bus}
}

// recordRow is a call with its transcript and voicemail.
type recordRow struct {
	Call                 callRow `gorm:"embedded"`
	TranscriptID         *uuid.UUID
	VoicemailDurationSec *int
	IsVoicemailHeard     bool
}

// List returns one page of the ended calls of userID, newest first.
func (h *History) List(ctx context.Context, userID uuid.UUID, params apitypes.ListCallsParams) (apitypes.CallHistoryPage, error) {
	pageSize := defaultPageSize
	if params.Limit != nil {
		pageSize = *params.Limit
	}
	condition := gorm.Expr("true")
	if params.Before != nil {
		condition = gorm.Expr("(calls.started_at, calls.id) < (SELECT started_at, id FROM calls WHERE id = ? AND user_id = ?)",
			*params.Before, userID)
	}
	records, err := h.queryRecords(ctx, userID, condition, pageSize+1)
	if err != nil {
		return apitypes.CallHistoryPage{}, err
	}
	page := apitypes.CallHistoryPage{Calls: records}
	if len(records) > pageSize {
		page.Calls = records[:pageSize]
		page.NextCursor = &records[pageSize-1].ID
	}
	page.UnseenMissedCount, err = h.countUnseenMissedCalls(ctx, userID)
	return page, err
}

// Get returns the ended call callID of userID, or pbx.ErrCallNotFound.
func (h *History) Get(ctx context.Context, userID, callID uuid.UUID) (apitypes.CallRecord, error) {
	records, err := h.FindRecords(ctx, userID, []uuid.UUID{callID})
	if err != nil {
		return apitypes.CallRecord{}, err
	}
	if len(records) == 0 {
		return apitypes.CallRecord{}, pbx.ErrCallNotFound.WithMessagef("call %s is not in the history", callID)
	}
	return records[0], nil
}

// FindRecords returns those of callIDs that are ended calls of userID, in the order of callIDs.
func (h *History) FindRecords(ctx context.Context, userID uuid.UUID, callIDs []uuid.UUID) ([]apitypes.CallRecord, error) {
	records, err := h.queryRecords(ctx, userID, gorm.Expr("calls.id IN ?", callIDs), len(callIDs))
	slices.SortFunc(records, func(a, b apitypes.CallRecord) int {
		return slices.Index(callIDs, a.ID) - slices.Index(callIDs, b.ID)
	})
	return records, err
}

// ListMissedRecords returns the missed calls of any user that match condition, which may name the table calls.
func (h *History) ListMissedRecords(ctx context.Context, condition clause.Expr) ([]pbx.Record, error) {
	rows, err := gorm.G[callRow](h.db).Where("direction = 'missed' AND ?", condition).Find(ctx)
	if err != nil {
		return nil, fmt.Errorf("list missed calls: %w", err)
	}
	records := make([]pbx.Record, len(rows))
	for index, row := range rows {
		records[index] = row.toMissedRecord()
	}
	return records, nil
}

// MarkMissedCallsSeen clears the missed-call badge on every device of userID.
func (h *History) MarkMissedCallsSeen(ctx context.Context, userID uuid.UUID) error {
	if _, err := h.selectUnseenMissedCalls(userID).Update(ctx, "is_seen", true); err != nil {
		return fmt.Errorf("mark missed calls of user %s seen: %w", userID, err)
	}
	h.bus.SendToUser(userID, FrameHistory, apitypes.CallHistoryUpdate{})
	return nil
}

// AnnounceRecord sends the current history row of callID to every device of userID.
func (h *History) AnnounceRecord(ctx context.Context, userID, callID uuid.UUID) error {
	record, err := h.Get(ctx, userID, callID)
	if err != nil {
		return err
	}
	unseenCount, err := h.countUnseenMissedCalls(ctx, userID)
	if err != nil {
		return err
	}
	h.bus.SendToUser(userID, FrameHistory, apitypes.CallHistoryUpdate{Call: &record, UnseenMissedCount: unseenCount})
	return nil
}

func (h *History) selectUnseenMissedCalls(userID uuid.UUID) gorm.ChainInterface[callRow] {
	return gorm.G[callRow](h.db).Where("user_id = ? AND direction = 'missed' AND NOT is_seen", userID)
}

func (h *History) countUnseenMissedCalls(ctx context.Context, userID uuid.UUID) (int, error) {
	count, err := h.selectUnseenMissedCalls(userID).Count(ctx, "*")
	if err != nil {
		return 0, fmt.Errorf("count missed calls of user %s: %w", userID, err)
	}
	return int(count), nil
}

func (h *History) queryRecords(ctx context.Context, userID uuid.UUID, condition clause.Expr, limit int) ([]apitypes.CallRecord, error) {
	rows, err := gorm.G[recordRow](h.db).Raw(`
		SELECT calls.*, transcripts.id AS transcript_id,
			voicemails.duration_sec AS voicemail_duration_sec, voicemails.is_heard AS is_voicemail_heard
		FROM calls
		LEFT JOIN transcripts ON transcripts.call_id = calls.id
		LEFT JOIN voicemails ON voicemails.call_id = calls.id
		WHERE calls.user_id = ? AND calls.state = 'ended' AND ?
		ORDER BY calls.started_at DESC, calls.id DESC
		LIMIT ?`, userID, condition, limit).Find(ctx)
	if err != nil {
		return nil, fmt.Errorf("list calls of user %s: %w", userID, err)
	}
	partiesByCall, err := h.listConferenceParties(ctx, rows)
	if err != nil {
		return nil, err
	}
	records := make([]apitypes.CallRecord, len(rows))
	for index, row := range rows {
		records[index] = row.toAPI(partiesByCall[row.Call.ID])
	}
	return records, nil
}

// listConferenceParties lists a party who left and was invited again once.
func (h *History) listConferenceParties(ctx context.Context, rows []recordRow) (map[uuid.UUID][]pbx.Party, error) {
	var conferenceIDs []uuid.UUID
	for _, row := range rows {
		if row.Call.IsConference {
			conferenceIDs = append(conferenceIDs, row.Call.ID)
		}
	}
	partiesByCall := map[uuid.UUID][]pbx.Party{}
	if len(conferenceIDs) == 0 {
		return partiesByCall, nil
	}
	participants, err := gorm.G[participantRow](h.db).Where("call_id IN ?", conferenceIDs).Order("joined_at, name").Find(ctx)
	if err != nil {
		return nil, fmt.Errorf("list conference participants: %w", err)
	}
	for _, participant := range participants {
		if party := participant.getParty(); !slices.Contains(partiesByCall[participant.CallID], party) {
			partiesByCall[participant.CallID] = append(partiesByCall[participant.CallID], party)
		}
	}
	return partiesByCall, nil
}

func (r recordRow) toAPI(parties []pbx.Party) apitypes.CallRecord {
	record := apitypes.CallRecord{
		ID:           r.Call.ID,
		UserID:       r.Call.UserID,
		ExtensionID:  r.Call.ExtensionID,
		Extension:    r.Call.ExtensionNumber,
		Direction:    r.Call.Direction,
		State:        r.Call.State,
		Remote:       r.Call.getRemoteParty().ToAPI(),
		RemoteNumber: r.Call.RemoteNumber,
		CallerIDUsed: r.Call.CallerIDUsed,
		Participants: make([]apitypes.CallParty, len(parties)),
		StartedAt:    r.Call.StartedAt,
		DurationSec:  r.Call.DurationSec,
		IsAnswered:   r.Call.AnsweredAt != nil,
		IsConference: r.Call.IsConference,
		IsVideo:      r.Call.IsVideo,
		EndReason:    r.Call.EndReason,
		TranscriptID: r.TranscriptID,
	}
	for index, party := range parties {
		record.Participants[index] = party.ToAPI()
	}
	if r.VoicemailDurationSec != nil {
		record.Voicemail = &apitypes.CallVoicemail{DurationSec: *r.VoicemailDurationSec, IsHeard: r.IsVoicemailHeard}
	}
	return record
}
