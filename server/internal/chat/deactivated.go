package chat

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/database"
)

// A deactivated user keeps every membership, so that activating the account restores its conversations.
// Member counts and lists omit that user on reading, except in a direct chat, which is named after its members.

// memberCountColumn takes the result of listDeactivatedUserIDs as its parameter.
const memberCountColumn = `member_count - (
		SELECT count(*) FROM memberships AS members
		WHERE conversations.type <> 'direct' AND members.conversation_id = conversations.id
			AND members.state = 'active' AND members.user_id = ANY (?)
	) AS member_count`

func listDeactivatedUserIDs(db *gorm.DB, organizationID uuid.UUID) (database.Array[uuid.UUID], error) {
	var userIDs []uuid.UUID
	err := db.Raw("SELECT id FROM users WHERE organization_id = ? AND NOT is_active", organizationID).Scan(&userIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list deactivated users of organization %s: %w", organizationID, err)
	}
	return userIDs, nil
}

// listCountedMemberIDs returns the members whom memberCountColumn counts, in joining order.
func listCountedMemberIDs(db *gorm.DB, conversationID uuid.UUID) ([]uuid.UUID, error) {
	members, err := loadRoster(db, conversationID)
	if err != nil {
		return nil, err
	}
	if members.Type == typeDirect {
		return members.UserIDs, nil
	}
	deactivatedIDs, err := listDeactivatedUserIDs(db, members.OrganizationID)
	return excludeIDs(members.UserIDs, deactivatedIDs...), err
}
