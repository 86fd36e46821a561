package chat

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"ringwell/internal/apitypes"
	"ringwell/internal/auth"
	"ringwell/internal/database"
)

// recentChangeWindow spans three of the hub's 30 s checks, so one failed check loses nothing.
const recentChangeWindow = 95 * time.Second

// SendTyping tells the other active members that actor is typing. It does nothing for a non-member.
func (s *Service) SendTyping(ctx context.Context, actor auth.Actor, conversationID uuid.UUID) error {
	members, err := s.getCachedRoster(ctx, conversationID, actor.UserID)
	if members == nil {
		return err
	}
	event := apitypes.TypingEvent{ConversationID: conversationID, UserID: actor.UserID}
	s.bus.SendToUsers(excludeIDs(members.UserIDs, actor.UserID), FrameTyping, event)
	return nil
}

// SendRecentRevisions sends each actor the counters of their recently changed conversations.
// It lets a connected client detect an event that was lost between commit and publish.
func (s *Service) SendRecentRevisions(ctx context.Context, actors []auth.Actor) error {
	userIDs := make(database.Array[uuid.UUID], len(actors))
	for index, actor := range actors {
		userIDs[index] = actor.UserID
	}
	var rows []struct {
		UserID uuid.UUID
		apitypes.ConversationRevision
	}
	err := s.db.WithContext(ctx).Raw(`
		SELECT user_id, conversation_id, revision FROM memberships JOIN conversations ON id = conversation_id
		WHERE user_id = ANY(?) AND state = 'active' AND changed_at > ?`,
		userIDs, s.clock.Now().Add(-recentChangeWindow)).Scan(&rows).Error
	if err != nil {
		return fmt.Errorf("list recent revisions of %d users: %w", len(userIDs), err)
	}
	revisionsByUserID := map[uuid.UUID][]apitypes.ConversationRevision{}
	for _, row := range rows {
		revisionsByUserID[row.UserID] = append(revisionsByUserID[row.UserID], row.ConversationRevision)
	}
	for userID, revisions := range revisionsByUserID {
		s.bus.SendToUser(userID, FrameConversationRevisions, apitypes.ConversationRevisionsEvent{Revisions: revisions})
	}
	return nil
}
