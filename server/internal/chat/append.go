package chat

import (
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/database"
)

// appendStatement reserves sequence numbers and inserts the messages. Rows are locked in id order, so the batches
// of two nodes cannot deadlock. Each bound sequence_number is an offset from the conversation's previous revision.
const appendStatement = `
	WITH locked AS (
		SELECT conversations.id, batch.message_count
		FROM unnest(?::uuid[], ?::bigint[], ?::bigint[]) AS batch (id, roster_version, message_count)
		JOIN conversations USING (id, roster_version)
		ORDER BY id FOR NO KEY UPDATE OF conversations
	), counters AS (
		UPDATE conversations SET revision = revision + locked.message_count, changed_at = ?
		FROM locked WHERE conversations.id = locked.id
		RETURNING conversations.id, organization_id, revision - locked.message_count AS previous_revision
	), inserted AS (
		INSERT INTO messages (id, organization_id, conversation_id, sequence_number, revision, sender_id, sender_number,
			client_id, kind, body, file_id, reply_to_message_id, details, hidden_from_user_ids, search_vector, sent_at)
		SELECT batch.id, counters.organization_id, conversation_id, previous_revision + sequence_number,
			previous_revision + sequence_number, sender_id, sender_number,
			client_id, kind, body, file_id, reply_to_message_id, details, hidden_from_user_ids, search_vector, sent_at
		FROM json_populate_recordset(NULL::messages, ?::json) AS batch
		JOIN counters ON counters.id = batch.conversation_id
	)
	SELECT id, previous_revision FROM counters`

// appendGroup is the new messages of one conversation, in order.
type appendGroup struct {
	rosterVersion int64
	rows          []*message
	isStored      bool
}

// appendMessages stores groups, keyed by conversation id, in one statement and sets the SequenceNumber and Revision of each stored row.
// A group whose rosterVersion is stale is skipped and keeps isStored false. No other code inserts messages.
func appendMessages(db *gorm.DB, groups map[uuid.UUID]*appendGroup, now time.Time) error {
	var conversationIDs database.Array[string]
	var rosterVersions, messageCounts database.Array[int64]
	var rows []*message
	for conversationID, group := range groups {
		conversationIDs = append(conversationIDs, conversationID.String())
		rosterVersions = append(rosterVersions, group.rosterVersion)
		messageCounts = append(messageCounts, int64(len(group.rows)))
		group.numberRows(0)
		rows = append(rows, group.rows...)
	}
	encodedRows, err := json.Marshal(rows)
	if err != nil {
		return fmt.Errorf("encode %d messages: %w", len(rows), err)
	}
	var counters []struct {
		ID               uuid.UUID
		PreviousRevision int64
	}
	err = db.Raw(appendStatement, conversationIDs, rosterVersions, messageCounts, now, string(encodedRows)).Scan(&counters).Error
	if err != nil {
		return fmt.Errorf("append %d messages: %w", len(rows), err)
	}
	for _, counter := range counters {
		groups[counter.ID].numberRows(counter.PreviousRevision)
		groups[counter.ID].isStored = true
	}
	return nil
}

func (g *appendGroup) numberRows(previousRevision int64) {
	for index, row := range g.rows {
		row.SequenceNumber = previousRevision + int64(index) + 1
		row.Revision = row.SequenceNumber
	}
}
