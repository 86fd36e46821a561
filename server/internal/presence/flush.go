package presence

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/apitypes"
	"ringwell/internal/database"
)

// FlushInterval is the longest time between two calls of Flush.
const FlushInterval = 10 * time.Second

// NodeTimeout is the time without a Flush after which the users of a node count as offline.
const NodeTimeout = 3 * FlushInterval

type uuidArray = database.Array[uuid.UUID]

// Flush renews this node, removes the nodes that have died, stores the local changes and announces them.
// Changes that fail are kept for the next call.
func (s *Service) Flush(ctx context.Context) error {
	if err := s.flushLimiter.Wait(ctx); err != nil {
		return fmt.Errorf("wait to flush presence: %w", err)
	}
	s.flushMutex.Lock()
	defer s.flushMutex.Unlock()
	if s.isClosed {
		return nil
	}
	if err := s.renewNode(ctx); err != nil {
		return err
	}
	if err := s.removeNodes(ctx, "expires_at < ?", s.clock.Now()); err != nil {
		return err
	}
	return s.flushChanges(ctx)
}

// Close removes this node for good, and announces the users who are offline as a result.
func (s *Service) Close(ctx context.Context) error {
	s.flushMutex.Lock()
	defer s.flushMutex.Unlock()
	s.isClosed = true
	if err := s.removeNodes(ctx, "id = ?", s.nodeID); err != nil {
		return err
	}
	return s.announce(ctx, s.local.takeChanges().changedIDs)
}

// renewNode stores every local user again if the node's row had been removed.
func (s *Service) renewNode(ctx context.Context) error {
	expiresAt := s.clock.Now().Add(NodeTimeout)
	result := s.db.WithContext(ctx).Exec("UPDATE presence_nodes SET expires_at = ? WHERE id = ?", expiresAt, s.nodeID)
	if result.Error == nil && result.RowsAffected == 0 {
		s.local.markChanged(s.local.listUserIDs())
		result = s.db.WithContext(ctx).Exec("INSERT INTO presence_nodes (id, expires_at) VALUES (?, ?)", s.nodeID, expiresAt)
	}
	if result.Error != nil {
		return fmt.Errorf("renew presence node %s: %w", s.nodeID, result.Error)
	}
	return nil
}

func (s *Service) removeNodes(ctx context.Context, condition string, argument any) error {
	var userIDs []uuid.UUID
	err := s.db.WithContext(ctx).Raw(`
		WITH removed AS (DELETE FROM presence_nodes WHERE ? RETURNING id)
		SELECT user_id FROM presence_entries JOIN removed ON removed.id = node_id`,
		gorm.Expr(condition, argument)).Scan(&userIDs).Error
	if err != nil {
		return fmt.Errorf("remove presence nodes: %w", err)
	}
	s.local.markChanged(userIDs)
	return nil
}

func (s *Service) flushChanges(ctx context.Context) error {
	changes := s.local.takeChanges()
	if len(changes.changedIDs) == 0 {
		return nil
	}
	err := s.storeChanges(ctx, changes)
	if err == nil {
		err = s.announce(ctx, changes.changedIDs)
	}
	if err != nil {
		s.local.markChanged(changes.changedIDs)
	}
	return err
}

func (s *Service) storeChanges(ctx context.Context, changes changeSet) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Exec("DELETE FROM presence_entries WHERE node_id = ? AND user_id = ANY(?)", s.nodeID, uuidArray(changes.changedIDs)).Error
		if err != nil {
			return err
		}
		return tx.Exec(`
			INSERT INTO presence_entries (user_id, node_id, is_on_call)
			SELECT user_id, ?, user_id = ANY(?) FROM unnest(CAST(? AS uuid[])) AS user_id`,
			s.nodeID, uuidArray(changes.onCallIDs), uuidArray(changes.presentIDs)).Error
	})
	if err != nil {
		return fmt.Errorf("store presence of %d users: %w", len(changes.changedIDs), err)
	}
	return nil
}

func (s *Service) announce(ctx context.Context, userIDs []uuid.UUID) error {
	rows, err := s.queryStatuses(ctx, gorm.Expr("users.id = ANY(?)", uuidArray(userIDs)))
	if err != nil {
		return err
	}
	changesByOrganization := map[uuid.UUID][]apitypes.Presence{}
	for _, row := range rows {
		changesByOrganization[row.OrganizationID] = append(changesByOrganization[row.OrganizationID], row.toAPI())
	}
	for organizationID, changes := range changesByOrganization {
		update := apitypes.PresenceUpdate{Presence: changes}
		if len(changes) > MaxChangesPerFrame {
			update = apitypes.PresenceUpdate{Presence: []apitypes.Presence{}, RequiresReload: true}
		}
		s.bus.SendToOrganization(organizationID, FrameUpdate, update)
	}
	return nil
}
