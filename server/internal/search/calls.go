package search

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ringwell/internal/apitypes"
	"ringwell/internal/auth"
	"ringwell/internal/database"
	"ringwell/internal/searchtext"
)

const (
	callOrder           = "started_at DESC, id DESC"
	minNumberDigitCount = 3
)

type callRow struct {
	ID        uuid.UUID
	StartedAt time.Time
}

func getCallCursor(row callRow) cursor {
	return cursor{time: row.StartedAt, id: row.ID}
}

func (s *Service) searchCalls(ctx context.Context, r *request) (section apitypes.CallSearchSection, err error) {
	var rows []callRow
	err = s.runWithCustomPlans(ctx, func(db *gorm.DB) error {
		names, err := findMatchingNames(db, r)
		if err != nil {
			return err
		}
		isMatch := matchAnyParty(func(columns partyColumns) clause.Expr { return matchPartyText(db, r, names, columns) })
		return r.filterPeriod(selectCalls(db, r.actor, r.party, r.cursor), "started_at").
			Where("(? OR id IN (?))", isMatch, matchTranscripts(db, r).Select("call_id")).Limit(r.pageSize + 1).Find(&rows).Error
	})
	if err != nil {
		return section, fmt.Errorf("search calls: %w", err)
	}
	rows, section.NextCursor = cutPage(rows, r.pageSize, getCallCursor)
	section.Items, err = s.loadCallMatches(ctx, r, listCallIDs(rows))
	return section, err
}

// selectCalls selects actor's ended calls below position, newest first, and only those with other if it is set.
func selectCalls(db *gorm.DB, actor auth.Actor, other party, position cursor) *gorm.DB {
	query := db.Table("calls").Select("id, started_at").Where("calls.user_id = ? AND state = 'ended'", actor.UserID).Order(callOrder)
	if other.isSet() {
		query = query.Where(matchAnyParty(func(columns partyColumns) clause.Expr {
			return gorm.Expr(columns.userID+" = ? OR "+columns.number+" = ANY (?)", other.userID, other.numbers)
		}))
	}
	return position.filterOlder(query, "started_at", "0")
}

// partyColumns names the columns that describe one party of a call.
type partyColumns struct{ userID, number, name string }

// matchAnyParty returns the condition that the other side of a call, or someone in its conference, matches.
func matchAnyParty(match func(partyColumns) clause.Expr) clause.Expr {
	return gorm.Expr("(? OR is_conference AND (SELECT true FROM call_participants WHERE call_id = calls.id AND (?) LIMIT 1))",
		match(partyColumns{"remote_user_id", "remote_number", "remote_name"}),
		match(partyColumns{"call_participants.user_id", "identity", "name"}))
}

// findMatchingNames returns the colleague and caller names in actor's history that match.
// They have no search vector, and a user's history holds few distinct ones.
func findMatchingNames(db *gorm.DB, r *request) (database.Array[string], error) {
	var names []string
	err := db.Raw(`
		SELECT DISTINCT unnest(remote_name || CASE WHEN is_conference THEN ARRAY(SELECT name FROM call_participants WHERE call_id = calls.id) END)
		FROM calls WHERE user_id = ?`, r.actor.UserID).Scan(&names).Error
	if err != nil {
		return nil, fmt.Errorf("list names in call history: %w", err)
	}
	return slices.DeleteFunc(names, func(name string) bool { return !searchtext.MatchesQuery(name, r.text) }), nil
}

// matchPartyText returns the condition that a party has one of names, a matching contact or a matching number.
func matchPartyText(db *gorm.DB, r *request, names database.Array[string], columns partyColumns) clause.Expr {
	contactNumbers := matchContacts(db, r).Select("unnest(ARRAY(SELECT jsonb_array_elements(phones)->>'e164'))")
	condition := gorm.Expr(columns.name+" = ANY (?) OR "+columns.number+" IN (?)", names, contactNumbers)
	if digits := searchtext.ExtractNumberDigits(r.text); len(digits) >= minNumberDigitCount {
		return gorm.Expr("? OR strpos("+columns.number+", ?) > 0", condition, digits)
	}
	return condition
}

// matchTranscripts selects the first matching line of each of the actor's transcripts, which hold only what
// they heard. Reading one user's lines is faster than an index over everyone's, which ts_match_vq never uses.
func matchTranscripts(db *gorm.DB, r *request) *gorm.DB {
	return db.Table(`transcripts, LATERAL (
		SELECT start_ms, text FROM transcript_segments
		WHERE transcript_id = transcripts.id AND ts_match_vq(search_vector, ?::tsquery) ORDER BY start_ms LIMIT 1) AS line`, r.tsquery).
		Where("transcripts.user_id = ?", r.actor.UserID)
}

func (s *Service) loadCallMatches(ctx context.Context, r *request, callIDs []uuid.UUID) ([]apitypes.CallMatch, error) {
	if len(callIDs) == 0 {
		return []apitypes.CallMatch{}, nil
	}
	records, err := s.callHistory.FindRecords(ctx, r.actor.UserID, callIDs)
	if err != nil {
		return nil, err
	}
	var segments []struct {
		CallID uuid.UUID
		apitypes.TranscriptMatch
	}
	err = matchTranscripts(s.db.WithContext(ctx), r).Select("call_id, start_ms, text").
		Where("call_id = ANY (?)", database.Array[uuid.UUID](callIDs)).Find(&segments).Error
	if err != nil {
		return nil, fmt.Errorf("find matching transcript lines: %w", err)
	}
	linesByCallID := map[uuid.UUID]*apitypes.TranscriptMatch{}
	for _, segment := range segments {
		linesByCallID[segment.CallID] = &segment.TranscriptMatch
	}
	matches := make([]apitypes.CallMatch, len(records))
	for index, record := range records {
		matches[index] = apitypes.CallMatch{Call: record, TranscriptMatch: linesByCallID[record.ID]}
	}
	return matches, nil
}

func listCallIDs(rows []callRow) []uuid.UUID {
	ids := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		ids[index] = row.ID
	}
	return ids
}
