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

const membershipColumns = "memberships.*, conversations.revision, unread.*"

// unreadJoin counts at most 100 messages, so a send needs no write per member and a count stays cheap.
const unreadJoin = `CROSS JOIN LATERAL (
	SELECT count(*) AS unread_count,
		coalesce(bool_or(jsonb_exists(details -> 'mentionedUserIds', memberships.user_id::text)), false) AS has_unread_mention
	FROM (
		SELECT details FROM list_visible_messages(memberships)
		WHERE sequence_number > memberships.last_read_sequence_number AND kind <> 'system' AND deleted_at IS NULL
			AND sender_id IS DISTINCT FROM memberships.user_id
		ORDER BY sequence_number DESC LIMIT 100
	) AS newest
) AS unread`

// membershipView is a row of membershipColumns.
type membershipView struct {
	Membership
	Revision         int64
	UnreadCount      int
	HasUnreadMention bool
}

// UpdateMembership changes actor's own settings and read cursor in a conversation.
func (s *Service) UpdateMembership(
	ctx context.Context, actor auth.Actor, conversationID uuid.UUID, request apitypes.UpdateMembershipRequest,
) (apitypes.Membership, error) {
	if request.LastReadSequenceNumber != nil && request.MarkedUnread == nil {
		request.MarkedUnread = new(false)
	}
	err := s.transactAsMember(ctx, actor, conversationID, func(t *transaction, membership Membership) error {
		if request.Muted != nil && *request.Muted != membership.Muted {
			if err := t.saveRosterChange(); err != nil {
				return err
			}
		}
		if request.LastReadSequenceNumber != nil {
			cursor := apitypes.ReadCursor{ConversationID: conversationID, SequenceNumber: *request.LastReadSequenceNumber}
			if _, err := s.advanceReadCursors(t.db, actor.UserID, []apitypes.ReadCursor{cursor}); err != nil {
				return err
			}
		}
		return t.db.Exec(`
			UPDATE memberships SET pinned = coalesce(?, pinned), muted = coalesce(?, muted),
				marked_unread = coalesce(?, marked_unread), version = version + 1
			WHERE user_id = ? AND conversation_id = ?`,
			request.Pinned, request.Muted, request.MarkedUnread, actor.UserID, conversationID).Error
	})
	if err != nil {
		return apitypes.Membership{}, err
	}
	changed, err := s.publishMemberships(ctx, actor.UserID, []uuid.UUID{conversationID})
	if err != nil {
		return apitypes.Membership{}, err
	}
	return changed.Memberships[0], nil
}

// MarkRead advances actor's read cursors and clears their unread flags. It returns the memberships that changed,
// and ignores a conversation that actor is not a member of.
func (s *Service) MarkRead(ctx context.Context, actor auth.Actor, cursors []apitypes.ReadCursor) (apitypes.MembershipList, error) {
	changedIDs, err := s.advanceReadCursors(s.db.WithContext(ctx), actor.UserID, cursors)
	if err != nil {
		return apitypes.MembershipList{}, err
	}
	return s.publishMemberships(ctx, actor.UserID, changedIDs)
}

// MarkAllRead is MarkRead that also sets lastReadAt on every membership of actor.
// Without request.Cursors it reads every conversation to its end.
func (s *Service) MarkAllRead(ctx context.Context, actor auth.Actor, request apitypes.MarkAllReadRequest) (apitypes.MembershipList, error) {
	var endCursors []apitypes.ReadCursor
	err := s.db.WithContext(ctx).Raw(`
		UPDATE memberships SET last_read_at = ? WHERE user_id = ?
		RETURNING conversation_id, visible_through_sequence_number AS sequence_number`,
		s.clock.Now(), actor.UserID).Scan(&endCursors).Error
	if err != nil {
		return apitypes.MembershipList{}, fmt.Errorf("set lastReadAt of user %s: %w", actor.UserID, err)
	}
	return s.MarkRead(ctx, actor, getOrDefault(request.Cursors, endCursors))
}

// advanceReadCursors returns the ids of the conversations that changed. A cursor never passes the
// conversation's counter, so a client cannot mark future messages read.
func (s *Service) advanceReadCursors(db *gorm.DB, userID uuid.UUID, cursors []apitypes.ReadCursor) ([]uuid.UUID, error) {
	var conversationIDs database.Array[uuid.UUID]
	var sequenceNumbers database.Array[int64]
	for _, cursor := range cursors {
		conversationIDs = append(conversationIDs, cursor.ConversationID)
		sequenceNumbers = append(sequenceNumbers, cursor.SequenceNumber)
	}
	var changedIDs []uuid.UUID
	err := db.Raw(`
		UPDATE memberships SET last_read_sequence_number = greatest(last_read_sequence_number, least(sequence_number, revision)),
			last_read_at = ?, marked_unread = false, version = version + 1
		FROM unnest(?::uuid[], ?::bigint[]) AS cursors (id, sequence_number) JOIN conversations USING (id)
		WHERE user_id = ? AND conversation_id = cursors.id
			AND (marked_unread OR last_read_sequence_number < least(sequence_number, revision))
		RETURNING conversation_id`, s.clock.Now(), conversationIDs, sequenceNumbers, userID).Scan(&changedIDs).Error
	if err != nil {
		return nil, fmt.Errorf("advance %d read cursors: %w", len(cursors), err)
	}
	return changedIDs, nil
}

// publishMemberships sends the committed state of conversationIDs to every device of userID, even if ctx has ended.
func (s *Service) publishMemberships(ctx context.Context, userID uuid.UUID, conversationIDs []uuid.UUID) (apitypes.MembershipList, error) {
	list := apitypes.MembershipList{Memberships: []apitypes.Membership{}}
	if len(conversationIDs) == 0 {
		return list, nil
	}
	var views []membershipView
	err := queryMemberships(s.db.WithContext(context.WithoutCancel(ctx)), userID).Select(membershipColumns).
		Where("memberships.conversation_id = ANY(?)", database.Array[uuid.UUID](conversationIDs)).Find(&views).Error
	if err != nil {
		return list, fmt.Errorf("count unread messages of user %s: %w", userID, err)
	}
	for _, view := range views {
		list.Memberships = append(list.Memberships, view.toAPI())
	}
	s.bus.SendToUser(userID, FrameMembershipUpdate, list)
	return list, nil
}

func queryMemberships(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Table("memberships").Joins("JOIN conversations ON conversations.id = memberships.conversation_id").
		Joins(unreadJoin).Where("memberships.user_id = ?", userID)
}

func (v membershipView) toAPI() apitypes.Membership {
	state := apitypes.MembershipStateActive
	if v.hasLeft() {
		state = apitypes.MembershipStateLeft
	}
	return apitypes.Membership{
		ConversationID:             v.ConversationID,
		UserID:                     v.UserID,
		State:                      state,
		CanRejoin:                  v.State == stateLeft,
		Pinned:                     v.Pinned,
		Muted:                      v.Muted,
		MarkedUnread:               v.MarkedUnread,
		UnreadCount:                v.UnreadCount,
		HasUnreadMention:           v.HasUnreadMention,
		CountedThroughRevision:     v.Revision,
		LastReadSequenceNumber:     v.LastReadSequenceNumber,
		LastReadAt:                 v.LastReadAt,
		VisibleAfterSequenceNumber: v.VisibleAfterSequenceNumber,
		Version:                    v.Version,
	}
}
