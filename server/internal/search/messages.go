package search

import (
	"context"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ringwell/internal/apitypes"
	"ringwell/internal/auth"
	"ringwell/internal/chat"
)

// recentMessageCount is how many of the organization's newest messages are scanned before the index is used.
// A common word fills a page from these at once, while the index would return most of the table.
const recentMessageCount = 20_000

const (
	messageOrder   = "sent_at DESC, sequence_number DESC, id DESC"
	summaryColumns = `id, conversation_id, sequence_number, sender_id AS sender_user_id, sender_number, kind, body, sent_at,
		coalesce(details->'attachment'->>'name', '') AS file_name,
		(SELECT type FROM conversations WHERE conversations.id = conversation_id) AS conversation_type`
)

func getMessageCursor(message apitypes.MessageSummary) cursor {
	return cursor{message.SentAt, message.SequenceNumber, message.ID}
}

func (s *Service) searchMessages(ctx context.Context, r *request) (section apitypes.MessageSearchSection, err error) {
	db := s.db.WithContext(ctx)
	messages, err := findMatchingMessages(selectRecentMessages(db, r), r)
	if err == nil && len(messages) <= r.pageSize {
		messages, err = findMatchingMessages(filterMessagePeriod(chat.VisibleMessages(db, r.actor.UserID), r), r)
	}
	section.Items, section.NextCursor = cutPage(messages, r.pageSize, getMessageCursor)
	return section, err
}

// selectRecentMessages selects the visible messages among the organization's newest.
func selectRecentMessages(db *gorm.DB, r *request) *gorm.DB {
	recent := filterMessagePeriod(db.Table("messages"), r).
		Where("organization_id = ?", r.actor.OrganizationID).Order("sent_at DESC").Limit(recentMessageCount)
	// The LIMIT keeps this a lookup per matching row, so the scan ends as soon as the page is full.
	visibility := chat.VisibleMessages(db, r.actor.UserID).Select("1").
		Where("conversation_id = recent.conversation_id AND sequence_number = recent.sequence_number").Limit(1)
	return db.Table("(?) AS recent, LATERAL (?) AS visibility", recent, visibility).
		Where("conversation_id = ANY (ARRAY(SELECT conversation_id FROM memberships WHERE user_id = ?))", r.actor.UserID)
}

func filterMessagePeriod(query *gorm.DB, r *request) *gorm.DB {
	return r.cursor.filterOlder(r.filterPeriod(query, "sent_at"), "sent_at", "sequence_number")
}

func findMatchingMessages(query *gorm.DB, r *request) ([]apitypes.MessageSummary, error) {
	query = query.Select(summaryColumns).Where("search_vector @@ ?::tsquery", r.tsquery)
	if r.requiresFile {
		query = query.Where("file_id IS NOT NULL")
	}
	if r.party.isSet() {
		query = query.Where("(sender_id = ? OR conversation_id = ANY (?))", r.party.userID, listConversationIDs(r.actor, r.party))
	}
	messages := []apitypes.MessageSummary{}
	if err := query.Order(messageOrder).Limit(r.pageSize + 1).Find(&messages).Error; err != nil {
		return nil, fmt.Errorf("search messages: %w", err)
	}
	return messages, nil
}

// listConversationIDs returns the array of the direct chat with a colleague, or of the SMS threads with any of the numbers.
func listConversationIDs(actor auth.Actor, other party) clause.Expr {
	if other.userID != nil {
		return gorm.Expr("ARRAY(SELECT id FROM conversations WHERE organization_id = ? AND type = 'direct' AND unique_key = ?)",
			actor.OrganizationID, chat.DirectKey(actor.UserID, *other.userID))
	}
	return gorm.Expr("ARRAY(SELECT id FROM conversations WHERE organization_id = ? AND external_numbers && ?::text[])",
		actor.OrganizationID, other.numbers)
}
