package search

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/apitypes"
	"ringwell/internal/auth"
	"ringwell/internal/chat"
	"ringwell/internal/database"
	"ringwell/internal/searchtext"
)

// The index returns every message with a word, so it suits rare words. Common words fill a page from the
// organization's newest messages instead. A sample of those tells which words are common.
const (
	sampleMessageCount = 2000
	recentMessageCount = 20_000
	// minCommonTermCount is the number of sampled messages from which a term counts as common.
	minCommonTermCount = 4
	// maxIndexedTermRatio excludes from the index lookup the terms that are this much more frequent than the rarest.
	maxIndexedTermRatio = 20
	// maxListedConversationCount is the length from which a list of ids costs more to plan than it saves.
	maxListedConversationCount = 200
)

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
	var messages []apitypes.MessageSummary
	err = s.runWithCustomPlans(ctx, func(db *gorm.DB) (err error) {
		messages, err = findMessages(db, r)
		return err
	})
	if err != nil {
		return section, fmt.Errorf("search messages: %w", err)
	}
	section.Items, section.NextCursor = cutPage(messages, r.pageSize, getMessageCursor)
	return section, nil
}

func findMessages(db *gorm.DB, r *request) ([]apitypes.MessageSummary, error) {
	filter, err := buildMessageFilter(db, r)
	if err != nil {
		return nil, err
	}
	sample, err := sampleMessages(db, r, filter)
	if err != nil {
		return nil, err
	}
	if expectedCount := sample.matchCount * recentMessageCount / sampleMessageCount; expectedCount > int64(r.pageSize) {
		messages, err := findVisibleMessages(db, r, db.Table("(?) AS recent", selectNewestMessages(db, r, recentMessageCount)).Where(filter))
		if err != nil || len(messages) > r.pageSize {
			return messages, err
		}
	}
	candidates := filterMessagePeriod(db.Table("messages"), r).Where(filter)
	// One party has fewer messages than a common word has.
	if !r.party.isSet() || slices.Min(sample.termCounts) < minCommonTermCount {
		candidates = candidates.Where("search_vector @@ ?::tsquery", sample.joinRareTerms())
	}
	return findVisibleMessages(db, r, candidates)
}

func selectNewestMessages(db *gorm.DB, r *request, count int) *gorm.DB {
	return filterMessagePeriod(db.Table("messages"), r).Where("organization_id = ?", r.actor.OrganizationID).Order("sent_at DESC").Limit(count)
}

func filterMessagePeriod(query *gorm.DB, r *request) *gorm.DB {
	return r.cursor.filterOlder(r.filterPeriod(query, "sent_at"), "sent_at", "sequence_number")
}

// messageSample counts, among the newest messages, those with each term and those that match the whole request.
type messageSample struct {
	terms      database.Array[string]
	termCounts database.Array[int64]
	matchCount int64
}

func sampleMessages(db *gorm.DB, r *request, filter *gorm.DB) (messageSample, error) {
	sample := messageSample{terms: searchtext.ListTerms(r.text)}
	err := db.Raw(`
		WITH sample AS MATERIALIZED (?)
		SELECT ARRAY(SELECT (SELECT count(*) FROM sample WHERE search_vector @@ term) FROM unnest(?::text[]::tsquery[]) AS term), (?)`,
		selectNewestMessages(db, r, sampleMessageCount).Select("search_vector, conversation_id, sender_id, file_id"),
		sample.terms, db.Table("sample").Select("count(*)").Where(filter),
	).Row().Scan(&sample.termCounts, &sample.matchCount)
	return sample, err
}

func (s messageSample) joinRareTerms() string {
	var rareTerms []string
	for index, term := range s.terms {
		if s.termCounts[index] <= maxIndexedTermRatio*(slices.Min(s.termCounts)+1) {
			rareTerms = append(rareTerms, term)
		}
	}
	return searchtext.JoinTerms(rareTerms)
}

// buildMessageFilter returns the request's conditions on a message. Conversation ids are passed as values,
// from which the planner can tell whether they narrow the search more than the words do.
func buildMessageFilter(db *gorm.DB, r *request) (*gorm.DB, error) {
	var joinedIDs, partyIDs database.Array[uuid.UUID]
	err := db.Raw("SELECT ARRAY(SELECT conversation_id FROM memberships WHERE user_id = ? LIMIT ?), ARRAY(?)",
		r.actor.UserID, maxListedConversationCount, selectPartyConversations(db, r.actor, r.party)).Row().Scan(&joinedIDs, &partyIDs)
	if err != nil {
		return nil, err
	}
	// ts_match_vq is @@ without the index.
	filter := db.Where("ts_match_vq(search_vector, ?::tsquery)", r.tsquery)
	if len(joinedIDs) < maxListedConversationCount {
		filter = filter.Where("conversation_id = ANY (?)", joinedIDs)
	} else {
		// IS TRUE keeps this a hash lookup, where a join would reorder the scan.
		filter = filter.Where("(conversation_id IN (SELECT conversation_id FROM memberships WHERE user_id = ?)) IS TRUE", r.actor.UserID)
	}
	if r.requiresFile {
		filter = filter.Where("file_id IS NOT NULL")
	}
	if r.party.isSet() {
		filter = filter.Where("(sender_id = ? OR conversation_id = ANY (?))", r.party.userID, partyIDs)
	}
	return filter, nil
}

// findVisibleMessages returns the newest of candidates that the actor may see, up to one more than a page.
func findVisibleMessages(db *gorm.DB, r *request, candidates *gorm.DB) ([]apitypes.MessageSummary, error) {
	// The LIMIT keeps this a lookup per candidate, which ends as soon as the page is full.
	visible := chat.VisibleMessages(db, r.actor.UserID).Select(summaryColumns).
		Where("conversation_id = candidates.conversation_id AND sequence_number = candidates.sequence_number").
		// A former member's version of a message may lack the words of a later edit.
		Where("ts_match_vq(search_vector, ?::tsquery)", r.tsquery).Limit(1)
	messages := []apitypes.MessageSummary{}
	err := db.Table("(?) AS candidates, LATERAL (?) AS visible", candidates.Select("id, conversation_id, sequence_number, sent_at").Order(messageOrder), visible).
		Select("visible.*").Order("candidates.sent_at DESC, candidates.sequence_number DESC, candidates.id DESC").
		Limit(r.pageSize + 1).Find(&messages).Error
	return messages, err
}

// selectPartyConversations selects the id of the direct chat with a colleague, or of the SMS threads with any of the numbers.
func selectPartyConversations(db *gorm.DB, actor auth.Actor, other party) *gorm.DB {
	query := db.Table("conversations").Select("id").Where("organization_id = ?", actor.OrganizationID)
	if other.userID != nil {
		return query.Where("type = 'direct' AND unique_key = ?", chat.DirectKey(actor.UserID, *other.userID))
	}
	return query.Where("external_numbers && ?::text[]", other.numbers)
}
