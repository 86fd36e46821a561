// Package messagefill writes a long history into a conversation, for tests and for the preview.
package messagefill

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/apitypes"
	"ringwell/internal/app"
	"ringwell/internal/chat"
	"ringwell/internal/database"
	"ringwell/internal/searchtext"
)

const appendStatement = `
	WITH counter AS (
		UPDATE conversations SET revision = revision + @count, changed_at = @now WHERE id = @conversationID
		RETURNING id, organization_id, revision - @count AS previous_revision
	)
	INSERT INTO messages (id, organization_id, conversation_id, sequence_number, revision, sender_id, kind, body, search_vector, sent_at)
	SELECT gen_random_uuid(), organization_id, counter.id, previous_revision + number, previous_revision + number,
		sender_id, 'text', body, CAST(search_vector AS tsvector), @now
	FROM counter, unnest(CAST(@senderIDs AS uuid[]), CAST(@bodies AS text[]), CAST(@searchVectors AS text[]))
		WITH ORDINALITY AS batch (sender_id, body, search_vector, number)`

// Request describes the messages "<BodyPrefix> 1" to "<BodyPrefix> <Count>".
type Request struct {
	ConversationID uuid.UUID
	Count          int
	BodyPrefix     string
	// SenderIDs take turns. They default to the active members.
	SenderIDs []uuid.UUID
}

// AppendMessages stores the messages of request in one statement. They raise no notification and reach
// no carrier; connected members are told to fetch the conversation again.
func AppendMessages(ctx context.Context, node *app.App, request Request) error {
	db := node.DB.WithContext(ctx)
	memberIDs, err := listMemberIDs(db, request.ConversationID)
	if err != nil {
		return err
	}
	if len(request.SenderIDs) == 0 {
		request.SenderIDs = memberIDs
	}
	var senderIDs database.Array[uuid.UUID]
	var bodies, searchVectors database.Array[string]
	for index := range request.Count {
		body := fmt.Sprintf("%s %d", request.BodyPrefix, index+1)
		senderIDs = append(senderIDs, request.SenderIDs[index%len(request.SenderIDs)])
		bodies = append(bodies, body)
		searchVectors = append(searchVectors, searchtext.BuildVector(body))
	}
	err = db.Exec(appendStatement, map[string]any{
		"conversationID": request.ConversationID, "count": request.Count, "now": node.Clock.Now(),
		"senderIDs": senderIDs, "bodies": bodies, "searchVectors": searchVectors,
	}).Error
	if err != nil {
		return fmt.Errorf("append %d messages to conversation %s: %w", request.Count, request.ConversationID, err)
	}
	node.Bus.SendToUsers(memberIDs, chat.FrameConversationUpdate, apitypes.ConversationReference{ConversationID: request.ConversationID})
	return nil
}

func listMemberIDs(db *gorm.DB, conversationID uuid.UUID) (memberIDs []uuid.UUID, err error) {
	err = db.Model(&chat.Membership{}).Where("conversation_id = ? AND state = 'active'", conversationID).
		Order("user_id").Pluck("user_id", &memberIDs).Error
	if err == nil && len(memberIDs) == 0 {
		return nil, chat.ErrConversationNotFound
	}
	return memberIDs, err
}
