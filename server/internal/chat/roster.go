package chat

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/apitypes"
	"ringwell/internal/database"
)

const rosterCacheSize = 20_000

// roster is a conversation's active members at one RosterVersion. It is never modified after loading.
// A cached roster may be stale; appendMessages stores nothing for a stale version.
type roster struct {
	OrganizationID uuid.UUID
	Type           apitypes.ConversationType
	Title          string
	RosterVersion  int64
	UserIDs        database.Array[uuid.UUID]
	MutedUserIDs   database.Array[uuid.UUID]
}

// loadRoster returns an empty roster when conversationID does not exist.
func loadRoster(db *gorm.DB, conversationID uuid.UUID) (*roster, error) {
	var loaded roster
	err := db.Raw(`
		SELECT organization_id, type, title, roster_version, members.*
		FROM conversations, LATERAL (
			SELECT array_agg(user_id ORDER BY joined_at, user_id) AS user_ids,
				array_agg(user_id) FILTER (WHERE muted) AS muted_user_ids
			FROM memberships WHERE conversation_id = conversations.id AND state = 'active'
		) AS members
		WHERE id = ?`, conversationID).Scan(&loaded).Error
	if err != nil {
		return nil, fmt.Errorf("load roster of conversation %s: %w", conversationID, err)
	}
	return &loaded, nil
}

// getCachedRoster returns a roster that contains userID, or nil when userID is not an active member.
func (s *Service) getCachedRoster(ctx context.Context, conversationID, userID uuid.UUID) (*roster, error) {
	if cached, isCached := s.rosters.Get(conversationID); isCached && cached.contains(userID) {
		return cached, nil
	}
	loaded, err := loadRoster(s.db.WithContext(ctx), conversationID)
	if err != nil || !loaded.contains(userID) {
		return nil, err
	}
	s.rosters.Add(conversationID, loaded)
	return loaded, nil
}

func (r *roster) contains(userID uuid.UUID) bool {
	return slices.Contains(r.UserIDs, userID)
}

// filterMembers returns those of userIDs who are in r, once each.
func (r *roster) filterMembers(userIDs []uuid.UUID) []uuid.UUID {
	var memberIDs []uuid.UUID
	for _, userID := range userIDs {
		if r.contains(userID) && !slices.Contains(memberIDs, userID) {
			memberIDs = append(memberIDs, userID)
		}
	}
	return memberIDs
}

func excludeIDs(ids []uuid.UUID, excludedIDs ...uuid.UUID) []uuid.UUID {
	return slices.DeleteFunc(slices.Clone(ids), func(id uuid.UUID) bool { return slices.Contains(excludedIDs, id) })
}
