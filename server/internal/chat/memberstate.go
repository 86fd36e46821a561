package chat

import (
	"fmt"
	"slices"

	"github.com/google/uuid"

	"ringwell/internal/apitypes"
	"ringwell/internal/database"
)

const maxGroupMemberCount = 250

// activateMembers makes userIDs, none of whom is active, active members with nothing unread. One who never was
// active sees the messages above the sequence number historyStart; one who returns sees only later messages.
func (t *transaction) activateMembers(userIDs []uuid.UUID, historyStart int64) error {
	if len(userIDs) == 0 {
		return nil
	}
	err := t.db.Exec(`
		INSERT INTO memberships (conversation_id, user_id, state, visible_after_sequence_number,
			visible_through_sequence_number, last_read_sequence_number, last_read_at, joined_at)
		SELECT ?, unnest(?::uuid[]), 'active', ?, ?, ?, ?, ?
		ON CONFLICT (user_id, conversation_id) DO UPDATE SET
			state = excluded.state,
			visible_after_sequence_number = CASE memberships.visible_through_sequence_number
				WHEN 0 THEN excluded.visible_after_sequence_number ELSE excluded.last_read_sequence_number END,
			visible_through_sequence_number = excluded.visible_through_sequence_number,
			last_read_sequence_number = excluded.last_read_sequence_number,
			joined_at = excluded.joined_at,
			version = memberships.version + 1`,
		t.conversation.ID, database.Array[uuid.UUID](userIDs), historyStart, unboundedSequenceNumber,
		t.conversation.Revision, t.now, t.now).Error
	if err != nil {
		return fmt.Errorf("activate %d members of conversation %s: %w", len(userIDs), t.conversation.ID, err)
	}
	if err := t.checkGroupSize(); err != nil {
		return err
	}
	return t.saveMemberChange(userIDs)
}

func (t *transaction) checkGroupSize() error {
	if t.conversation.Type != typeGroup {
		return nil
	}
	userIDs, err := listCountedMemberIDs(t.db, t.conversation.ID)
	if len(userIDs) > maxGroupMemberCount {
		return ErrGroupFull
	}
	return err
}

// deactivateMember ends userID's visible range at the current revision, and clears the pin and unread state.
func (t *transaction) deactivateMember(userID uuid.UUID, state membershipState) error {
	err := t.db.Exec(`
		UPDATE memberships SET state = ?, visible_through_sequence_number = least(visible_through_sequence_number, ?),
			last_read_sequence_number = ?, marked_unread = false, pinned = false, version = version + 1
		WHERE user_id = ? AND conversation_id = ?`,
		state, t.conversation.Revision, t.conversation.Revision, userID, t.conversation.ID).Error
	if err != nil {
		return fmt.Errorf("deactivate member %s of conversation %s: %w", userID, t.conversation.ID, err)
	}
	return t.saveMemberChange([]uuid.UUID{userID})
}

// restorePendingMember undoes leaving for a user who never wrote, so that rejoining does not replace a first text.
func (t *transaction) restorePendingMember(membership Membership) error {
	t.publishConversation(t.conversation.ID, []uuid.UUID{membership.UserID})
	return t.db.Model(&membership).Updates(Membership{State: statePending, Version: membership.Version + 1}).Error
}

// saveMemberChange recounts the members and tells the clients. In a channel it tells only changedUserIDs,
// since a join would otherwise make thousands of devices fetch the conversation.
func (t *transaction) saveMemberChange(changedUserIDs []uuid.UUID) error {
	members, err := loadRoster(t.db, t.conversation.ID)
	if err != nil {
		return err
	}
	t.conversation.MemberCount = len(members.UserIDs)
	t.publishConversation(t.conversation.ID, changedUserIDs)
	if t.conversation.Type != typeChannel {
		t.publishConversation(t.conversation.ID, excludeIDs(members.UserIDs, changedUserIDs...))
	}
	return t.saveRosterChange()
}

// recordMemberEvent appends a system line, except in a channel.
func (t *transaction) recordMemberEvent(actorID uuid.UUID, event apitypes.SystemEvent) error {
	if t.conversation.Type == typeChannel {
		return nil
	}
	return t.appendSystemMessage(actorID, event)
}

// requireWriter returns membership if it is active, activates it from now on if it is pending, and otherwise fails.
func (t *transaction) requireWriter(membership Membership) (Membership, error) {
	if membership.hasLeft() {
		return membership, ErrNotMember
	}
	if membership.State == stateActive {
		return membership, nil
	}
	if err := t.activateMembers([]uuid.UUID{membership.UserID}, t.conversation.Revision); err != nil {
		return membership, err
	}
	return getMembership(t.db, t.conversation.ID, membership.UserID)
}

func (t *transaction) requireType(allowedTypes ...apitypes.ConversationType) error {
	if !slices.Contains(allowedTypes, t.conversation.Type) {
		return ErrTypeUnsupported.WithMessagef("operation does not apply to a conversation of type %s", t.conversation.Type)
	}
	return nil
}
