package chat

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/apitypes"
	"ringwell/internal/apperror"
	"ringwell/internal/auth"
)

const (
	defaultPageSize = 50
	maxChangeCount  = 200

	oldestFirst = "sequence_number"
	newestFirst = "sequence_number DESC"
)

// feed reads one member's view of a conversation as of throughRevision.
//
// The counter is read before the rows. Changes commit in counter order, so the rows include every change up to
// throughRevision. Later messages are left out; a later edit may be included, and is harmlessly reported again.
type feed struct {
	db              *gorm.DB
	userID          uuid.UUID
	conversationID  uuid.UUID
	throughRevision int64
}

// GetMessage returns a message that actor may see.
func (s *Service) GetMessage(ctx context.Context, actor auth.Actor, messageID uuid.UUID) (apitypes.Message, error) {
	db := s.db.WithContext(ctx)
	row, err := getVisibleMessage(db, actor.UserID, messageID)
	if err != nil {
		return apitypes.Message{}, err
	}
	return presentMessage(db, actor.UserID, row)
}

// ListMessages returns the page before, after or around a sequence number, or else the newest page.
func (s *Service) ListMessages(
	ctx context.Context, actor auth.Actor, conversationID uuid.UUID, params apitypes.ListMessagesParams,
) (apitypes.MessagePage, error) {
	window, err := getPageWindow(params)
	if err != nil {
		return apitypes.MessagePage{}, err
	}
	view, err := s.openFeed(ctx, actor, conversationID)
	if err != nil {
		return apitypes.MessagePage{}, err
	}
	older, hasOlder, err := view.listRows(newestFirst, window.olderCount, "sequence_number <= ?", window.boundary)
	if err != nil {
		return apitypes.MessagePage{}, err
	}
	newer, hasNewer, err := view.listRows(oldestFirst, window.newerCount, "sequence_number > ?", window.boundary)
	if err != nil {
		return apitypes.MessagePage{}, err
	}
	slices.Reverse(older)
	messages, err := presentMessages(view.db, actor.UserID, append(older, newer...))
	return apitypes.MessagePage{Messages: messages, HasOlder: hasOlder, HasNewer: hasNewer, ThroughRevision: view.throughRevision}, err
}

// ListMessageChanges returns the visible messages whose revision is above afterRevision.
func (s *Service) ListMessageChanges(
	ctx context.Context, actor auth.Actor, conversationID uuid.UUID, afterRevision int64,
) (apitypes.MessageChanges, error) {
	view, err := s.openFeed(ctx, actor, conversationID)
	if err != nil {
		return apitypes.MessageChanges{}, err
	}
	changes := apitypes.MessageChanges{Messages: []apitypes.Message{}, ThroughRevision: view.throughRevision}
	if afterRevision == view.throughRevision {
		return changes, nil
	}
	changed, hasMoreChanged, err := view.listChangedRows(afterRevision)
	if err != nil {
		return changes, err
	}
	created, hasMoreCreated, err := view.listRows(oldestFirst, maxChangeCount-len(changed), "sequence_number > ?", afterRevision)
	if err != nil {
		return changes, err
	}
	// A cursor ahead of the counter means that the database was restored from a backup.
	changes.IsTruncated = hasMoreChanged || hasMoreCreated || afterRevision > view.throughRevision
	if !changes.IsTruncated {
		changes.Messages, err = presentMessages(view.db, actor.UserID, append(changed, created...))
	}
	return changes, err
}

// ListAttachmentMessages returns the messages that have an attachment, newest first.
func (s *Service) ListAttachmentMessages(
	ctx context.Context, actor auth.Actor, conversationID uuid.UUID, params apitypes.ListAttachmentMessagesParams,
) (apitypes.AttachmentMessagePage, error) {
	view, err := s.openFeed(ctx, actor, conversationID)
	if err != nil {
		return apitypes.AttachmentMessagePage{}, err
	}
	rows, hasOlder, err := view.listRows(newestFirst, getOrDefault(params.Limit, defaultPageSize),
		"file_id IS NOT NULL AND sequence_number < ? AND kind = coalesce(?, kind)",
		getOrDefault(params.BeforeSequenceNumber, unboundedSequenceNumber), params.Kind)
	if err != nil {
		return apitypes.AttachmentMessagePage{}, err
	}
	messages, err := presentMessages(view.db, actor.UserID, rows)
	return apitypes.AttachmentMessagePage{Messages: messages, HasOlder: hasOlder}, err
}

func (s *Service) openFeed(ctx context.Context, actor auth.Actor, conversationID uuid.UUID) (feed, error) {
	view := feed{db: s.db.WithContext(ctx), userID: actor.UserID, conversationID: conversationID}
	err := view.db.Table("conversations").Select("revision").
		Joins("JOIN memberships ON memberships.conversation_id = conversations.id").
		Where("id = ? AND user_id = ?", conversationID, actor.UserID).Take(&view.throughRevision).Error
	return view, replaceNotFound(err, ErrConversationNotFound)
}

// listRows returns at most limit visible rows that match condition, and whether more match.
func (f feed) listRows(order string, limit int, condition string, arguments ...any) (rows []*message, hasMore bool, err error) {
	page := f.db.Table("list_visible_messages(memberships) AS messages").Select(messageColumns).
		Where("sequence_number <= ?", f.throughRevision).Where(condition, arguments...).Order(order).Limit(limit + 1)
	err = f.db.Raw(`
		SELECT page.* FROM memberships, LATERAL (?) AS page
		WHERE memberships.user_id = ? AND memberships.conversation_id = ?
		ORDER BY `+order, page, f.userID, f.conversationID).Scan(&rows).Error
	if err != nil {
		return nil, false, fmt.Errorf("list messages of conversation %s: %w", f.conversationID, err)
	}
	return rows[:min(len(rows), limit)], len(rows) > limit, nil
}

// listChangedRows returns the visible rows that existed at afterRevision and changed later, oldest first.
// It finds their ids in a query of its own: given the visible range too, the planner scans the whole conversation.
func (f feed) listChangedRows(afterRevision int64) (rows []*message, hasMore bool, err error) {
	var changedIDs []uuid.UUID
	err = f.db.Model(&message{}).Limit(maxChangeCount+1).
		Where("conversation_id = ? AND revision > ? AND revision > sequence_number", f.conversationID, afterRevision).
		Pluck("id", &changedIDs).Error
	if err != nil {
		return nil, false, fmt.Errorf("list changed messages of conversation %s: %w", f.conversationID, err)
	}
	if len(changedIDs) > maxChangeCount {
		return nil, true, nil
	}
	rows, err = listVisibleMessages(f.db, f.userID, changedIDs)
	rows = slices.DeleteFunc(rows, func(row *message) bool { return row.SequenceNumber > afterRevision })
	slices.SortFunc(rows, func(first, second *message) int { return cmp.Compare(first.SequenceNumber, second.SequenceNumber) })
	return rows, false, err
}

// pageWindow is olderCount messages up to and including the sequence number boundary, and newerCount above it.
type pageWindow struct {
	boundary               int64
	olderCount, newerCount int
}

func getPageWindow(params apitypes.ListMessagesParams) (pageWindow, error) {
	limit := getOrDefault(params.Limit, defaultPageSize)
	var windows []pageWindow
	if params.BeforeSequenceNumber != nil {
		windows = append(windows, pageWindow{boundary: *params.BeforeSequenceNumber - 1, olderCount: limit})
	}
	if params.AfterSequenceNumber != nil {
		windows = append(windows, pageWindow{boundary: *params.AfterSequenceNumber, newerCount: limit})
	}
	if params.AroundSequenceNumber != nil {
		windows = append(windows, pageWindow{boundary: *params.AroundSequenceNumber, olderCount: limit - limit/2, newerCount: limit / 2})
	}
	switch len(windows) {
	case 0:
		return pageWindow{boundary: unboundedSequenceNumber, olderCount: limit}, nil
	case 1:
		return windows[0], nil
	default:
		return pageWindow{}, apperror.ErrInvalid.WithMessagef(
			"beforeSequenceNumber, afterSequenceNumber and aroundSequenceNumber exclude each other")
	}
}

func getOrDefault[T any](value *T, fallback T) T {
	if value == nil {
		return fallback
	}
	return *value
}
