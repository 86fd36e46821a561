package chat

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/apitypes"
	"ringwell/internal/auth"
	"ringwell/internal/database"
)

const defaultConversationPageSize = 100

const conversationColumns = membershipColumns + `,
	type, company_number, external_numbers, ` + memberCountColumn + `,
	CASE memberships.state WHEN 'removed' THEN title_at_removal ELSE title END AS title,
	CASE memberships.state WHEN 'removed' THEN description_at_removal ELSE description END AS description,
	(SELECT id FROM list_visible_messages(memberships) ORDER BY sequence_number DESC LIMIT 1) AS last_message_id,
	CASE WHEN type <> 'channel' AND memberships.state <> 'removed' THEN ARRAY(
		SELECT user_id FROM memberships AS members
		WHERE members.conversation_id = conversations.id AND members.state = 'active' ORDER BY joined_at, user_id
	) END AS participant_ids,
	CASE WHEN type = 'sms_group' THEN ARRAY(
		SELECT external_number FROM text_opt_outs
		WHERE organization_id = conversations.organization_id AND company_number = conversations.company_number
			AND external_number = ANY (external_numbers)
	) END AS opted_out_numbers`

// conversationView is a row of conversationColumns.
type conversationView struct {
	Member          membershipView `gorm:"embedded"`
	Type            apitypes.ConversationType
	Title           string
	Description     string
	CompanyNumber   string
	ExternalNumbers database.Array[string]
	MemberCount     int
	LastMessageID   *uuid.UUID
	ParticipantIDs  database.Array[uuid.UUID]
	OptedOutNumbers database.Array[string]
}

// ListConversations returns a page of actor's conversations in id order.
func (s *Service) ListConversations(
	ctx context.Context, actor auth.Actor, params apitypes.ListConversationsParams,
) (apitypes.ConversationPage, error) {
	limit := getOrDefault(params.Limit, defaultConversationPageSize)
	conversations, err := listConversations(s.db.WithContext(ctx), actor, limit+1,
		"memberships.conversation_id > ?", getOrDefault(params.AfterID, uuid.Nil))
	if len(conversations) <= limit {
		return apitypes.ConversationPage{Conversations: conversations}, err
	}
	return apitypes.ConversationPage{Conversations: conversations[:limit], NextAfterID: &conversations[limit-1].ID}, err
}

// GetConversation returns a conversation that actor is or was a member of.
func (s *Service) GetConversation(ctx context.Context, actor auth.Actor, conversationID uuid.UUID) (apitypes.Conversation, error) {
	conversations, err := listConversations(s.db.WithContext(ctx), actor, 1, "memberships.conversation_id = ?", conversationID)
	if err != nil {
		return apitypes.Conversation{}, err
	}
	if len(conversations) == 0 {
		return apitypes.Conversation{}, ErrConversationNotFound
	}
	return conversations[0], nil
}

func listConversations(db *gorm.DB, actor auth.Actor, limit int, condition string, conversationID uuid.UUID) ([]apitypes.Conversation, error) {
	deactivatedIDs, err := listDeactivatedUserIDs(db, actor.OrganizationID)
	if err != nil {
		return nil, err
	}
	var views []conversationView
	err = queryMemberships(db, actor.UserID).Select(conversationColumns, deactivatedIDs).Where(condition, conversationID).
		Order("memberships.conversation_id").Limit(limit).Find(&views).Error
	if err != nil {
		return nil, fmt.Errorf("list conversations of user %s: %w", actor.UserID, err)
	}
	lastMessages, err := getLastMessages(db, actor.UserID, views)
	if err != nil {
		return nil, err
	}
	conversations := make([]apitypes.Conversation, len(views))
	for index, view := range views {
		if view.Type != typeDirect {
			view.ParticipantIDs = excludeIDs(view.ParticipantIDs, deactivatedIDs...)
		}
		conversations[index] = view.toAPI(lastMessages[view.Member.ConversationID])
	}
	return conversations, nil
}

// getLastMessages returns the last messages of views by conversation id.
func getLastMessages(db *gorm.DB, userID uuid.UUID, views []conversationView) (map[uuid.UUID]*apitypes.Message, error) {
	var messageIDs []uuid.UUID
	for _, view := range views {
		if view.LastMessageID != nil {
			messageIDs = append(messageIDs, *view.LastMessageID)
		}
	}
	rows, err := listVisibleMessages(db, userID, messageIDs)
	if err != nil {
		return nil, err
	}
	messages, err := presentMessages(db, userID, rows)
	messagesByConversationID := make(map[uuid.UUID]*apitypes.Message, len(messages))
	for index := range messages {
		messagesByConversationID[messages[index].ConversationID] = &messages[index]
	}
	return messagesByConversationID, err
}

func (v conversationView) toAPI(lastMessage *apitypes.Message) apitypes.Conversation {
	conversation := apitypes.Conversation{
		ID:              v.Member.ConversationID,
		Type:            v.Type,
		Title:           v.Title,
		Description:     v.Description,
		IsPublic:        v.Type == typeChannel,
		ParticipantIDs:  append([]uuid.UUID{}, v.ParticipantIDs...),
		MemberCount:     v.MemberCount,
		CompanyNumber:   v.CompanyNumber,
		ExternalNumbers: append([]string{}, v.ExternalNumbers...),
		OptedOutNumbers: append([]string{}, v.OptedOutNumbers...),
		LastMessage:     lastMessage,
		LastMessageAt:   v.Member.JoinedAt,
		Revision:        v.Member.Revision,
		Membership:      v.Member.toAPI(),
	}
	if lastMessage != nil {
		conversation.LastMessageAt = lastMessage.SentAt
	}
	return conversation
}
