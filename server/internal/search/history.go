package search

import (
	"context"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"ringwell/internal/apitypes"
	"ringwell/internal/apperror"
	"ringwell/internal/auth"
)

// ListHistory returns one page of actor's calls and visible messages with a colleague or with numbers.
// It matches by number, so it needs no contact, and sharing a contact grants no history.
func (s *Service) ListHistory(ctx context.Context, actor auth.Actor, params apitypes.ListPartyHistoryParams) (page apitypes.PartyHistoryPage, err error) {
	other := party{params.UserID, params.Numbers}
	if !other.isSet() {
		return page, apperror.NewInvalidField("numbers", "is required without userId")
	}
	position, err := decodeCursor(params.Cursor)
	if err != nil {
		return page, err
	}
	records, err := s.listPartyCalls(ctx, actor, other, position)
	if err != nil {
		return page, err
	}
	messages, err := listPartyMessages(s.db.WithContext(ctx), actor, other, position)
	if err != nil {
		return page, err
	}
	items := []apitypes.PartyHistoryItem{}
	for _, record := range records {
		items = append(items, apitypes.PartyHistoryItem{Call: &record})
	}
	for _, message := range messages {
		items = append(items, apitypes.PartyHistoryItem{Message: &message})
	}
	slices.SortFunc(items, func(a, b apitypes.PartyHistoryItem) int { return getItemCursor(b).compare(getItemCursor(a)) })
	page.Items, page.NextCursor = cutPage(items, pageSize, getItemCursor)
	return page, nil
}

func getItemCursor(item apitypes.PartyHistoryItem) cursor {
	if item.Message != nil {
		return getMessageCursor(*item.Message)
	}
	return getCallCursor(callRow{item.Call.ID, item.Call.StartedAt})
}

func (s *Service) listPartyCalls(ctx context.Context, actor auth.Actor, other party, position cursor) ([]apitypes.CallRecord, error) {
	var rows []callRow
	if err := selectCalls(s.db.WithContext(ctx), actor, other, position).Limit(pageSize + 1).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("list calls with a party: %w", err)
	}
	if len(rows) == 0 {
		return nil, nil
	}
	return s.callHistory.FindRecords(ctx, actor.UserID, listCallIDs(rows))
}

func listPartyMessages(db *gorm.DB, actor auth.Actor, other party, position cursor) ([]apitypes.MessageSummary, error) {
	// Sequence order is indexed, and differs from time order only among simultaneous sends: two pages cover that.
	newest := position.filterOlder(db.Table("list_visible_messages(memberships) AS messages"), "sent_at", "sequence_number").
		Where("kind <> 'system' AND deleted_at IS NULL").Order("sequence_number DESC").Limit(2 * pageSize)
	candidates := db.Table("memberships, LATERAL (?) AS newest", newest).Select("newest.*").
		Where("user_id = ? AND memberships.conversation_id = ANY (ARRAY(?))", actor.UserID, selectPartyConversations(db, actor, other))
	var messages []apitypes.MessageSummary
	if err := db.Table("(?) AS candidates", candidates).Select(summaryColumns).Order(messageOrder).Limit(pageSize + 1).Find(&messages).Error; err != nil {
		return nil, fmt.Errorf("list messages with a party: %w", err)
	}
	return messages, nil
}
