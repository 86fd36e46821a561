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

// callParties selects the other side of the current calls row, and everyone else who took part in it.
const callParties = `(SELECT remote_user_id AS user_id, remote_number AS identity, remote_name AS name
	UNION ALL SELECT user_id, identity, name FROM call_participants WHERE call_id = calls.id) AS parties`

type callRow struct {
	ID        uuid.UUID
	StartedAt time.Time
}

func getCallCursor(row callRow) cursor {
	return cursor{time: row.StartedAt, id: row.ID}
}

func (s *Service) searchCalls(ctx context.Context, r *request) (section apitypes.CallSearchSection, err error) {
	db := s.db.WithContext(ctx)
	names, err := findMatchingNames(db, r)
	if err != nil {
		return section, err
	}
	var rows []callRow
	err = r.filterPeriod(selectCalls(db, r.actor, r.party, r.cursor), "started_at").
		Where("(EXISTS (SELECT FROM "+callParties+" WHERE ?) OR EXISTS (?))",
			matchParty(db, r, names), matchSegments(db, r).Select("1").Where("call_id = calls.id")).
		Limit(r.pageSize + 1).Find(&rows).Error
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
		query = query.Where("EXISTS (SELECT FROM "+callParties+" WHERE parties.user_id = ? OR identity = ANY (?))", other.userID, other.numbers)
	}
	return position.filterOlder(query, "started_at", "0")
}

// findMatchingNames returns the colleague and caller names in actor's history that match.
// They have no search vector, and a user's history holds few distinct ones.
func findMatchingNames(db *gorm.DB, r *request) (database.Array[string], error) {
	var names []string
	if err := db.Raw("SELECT DISTINCT name FROM calls, LATERAL "+callParties+" WHERE calls.user_id = ?", r.actor.UserID).Scan(&names).Error; err != nil {
		return nil, fmt.Errorf("list names in call history: %w", err)
	}
	return slices.DeleteFunc(names, func(name string) bool { return !searchtext.MatchesQuery(name, r.text) }), nil
}

// matchParty returns the condition on callParties: a matching name, number or contact.
func matchParty(db *gorm.DB, r *request, names database.Array[string]) clause.Expr {
	contactNumbers := matchContacts(db, r).Select("jsonb_array_elements(phones)->>'e164'")
	condition := gorm.Expr("name = ANY (?) OR identity IN (?)", names, contactNumbers)
	if digits := searchtext.ExtractNumberDigits(r.text); len(digits) >= minNumberDigitCount {
		return gorm.Expr("? OR strpos(identity, ?) > 0", condition, digits)
	}
	return condition
}

// matchSegments selects the matching transcript lines. A transcript holds only what its user heard.
func matchSegments(db *gorm.DB, r *request) *gorm.DB {
	return db.Table("transcripts JOIN transcript_segments ON transcript_id = transcripts.id").
		Where("transcripts.user_id = ? AND transcript_segments.search_vector @@ ?::tsquery", r.actor.UserID, r.tsquery)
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
	err = matchSegments(s.db.WithContext(ctx), r).Select("DISTINCT ON (call_id) call_id, start_ms, text").
		Where("call_id = ANY (?)", database.Array[uuid.UUID](callIDs)).Order("call_id, start_ms").Find(&segments).Error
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
