package chat

import (
	"fmt"

	"github.com/google/uuid"

	"ringwell/internal/apitypes"
)

type viewer struct {
	UserID      uuid.UUID
	Muted       bool
	CanSeeQuote bool
}

// publishMessage sends row, after the commit, to the active members who may see it.
// It encodes the frame once, or twice when only some of them may see the quoted message.
func (t *transaction) publishMessage(frameType string, row *message) error {
	viewers, err := t.listViewers(row)
	if err != nil {
		return err
	}
	audience := &roster{OrganizationID: t.conversation.OrganizationID, Type: t.conversation.Type, Title: t.conversation.Title}
	userIDsByQuoteAccess := map[bool][]uuid.UUID{}
	for _, viewer := range viewers {
		userIDsByQuoteAccess[viewer.CanSeeQuote] = append(userIDsByQuoteAccess[viewer.CanSeeQuote], viewer.UserID)
		audience.UserIDs = append(audience.UserIDs, viewer.UserID)
		if viewer.Muted {
			audience.MutedUserIDs = append(audience.MutedUserIDs, viewer.UserID)
		}
	}
	for _, userIDs := range userIDsByQuoteAccess {
		presented, err := presentMessage(t.db, userIDs[0], row)
		if err != nil {
			return err
		}
		t.onCommit(func() { t.service.bus.SendToUsers(userIDs, frameType, presented) })
	}
	if frameType == FrameMessageNew {
		t.onCommit(func() { t.service.announceMessage(audience, row) })
	}
	return nil
}

func (t *transaction) listViewers(row *message) ([]viewer, error) {
	var viewers []viewer
	err := t.db.Raw(`
		SELECT user_id, muted, user_id IN (SELECT viewer_id FROM visible_messages WHERE id = ?) AS can_see_quote
		FROM memberships, list_visible_messages(memberships) AS messages
		WHERE messages.id = ? AND state = 'active'`, row.ReplyToMessageID, row.ID).Scan(&viewers).Error
	if err != nil {
		return nil, fmt.Errorf("list viewers of message %s: %w", row.ID, err)
	}
	return viewers, nil
}

// publishConversation tells userIDs, after the commit, to fetch conversationID again.
func (t *transaction) publishConversation(conversationID uuid.UUID, userIDs []uuid.UUID) {
	reference := apitypes.ConversationReference{ConversationID: conversationID}
	t.onCommit(func() { t.service.bus.SendToUsers(userIDs, FrameConversationUpdate, reference) })
}

// publishConversationToMembers is publishConversation for every active member of the locked conversation.
func (t *transaction) publishConversationToMembers() error {
	members, err := loadRoster(t.db, t.conversation.ID)
	if err != nil {
		return err
	}
	t.publishConversation(t.conversation.ID, members.UserIDs)
	return nil
}
