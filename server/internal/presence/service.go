// Package presence derives whether each user is available, on a call, in do-not-disturb or offline.
// Every node stores the users whom it has a socket or a call of, so any node can answer for all.
package presence

import (
	"context"
	"fmt"
	"sync"

	"github.com/google/uuid"
	"golang.org/x/time/rate"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ringwell/internal/apitypes"
	"ringwell/internal/clock"
	"ringwell/internal/events"
	"ringwell/internal/reachability"
)

// FrameUpdate is the type of the frame that carries changed presence.
const FrameUpdate = "presence:update"

// Every change goes to every socket of the organization, so a mass reconnect would cost the square of its
// size. Flushes are therefore limited in rate, and frames in length.
const (
	flushesPerSecond = 1
	flushBurst       = 5
	// MaxChangesPerFrame is the number of changes above which a frame only asks for a reload.
	MaxChangesPerFrame = 50
)

// Service tracks the users of this node and reads the presence of all.
type Service struct {
	db           *gorm.DB
	bus          *events.Bus
	clock        clock.Clock
	nodeID       uuid.UUID
	flushLimiter *rate.Limiter
	local        *localState
	// flushMutex orders Flush and Close, and guards isClosed.
	flushMutex sync.Mutex
	isClosed   bool
	// OnChange is called whenever Flush has new work. Set it before the first change; it must not block.
	OnChange func()
}

// NewService returns a Service for a new node.
func NewService(db *gorm.DB, bus *events.Bus, timeSource clock.Clock) *Service {
	return &Service{
		db:           db,
		bus:          bus,
		clock:        timeSource,
		nodeID:       uuid.New(),
		flushLimiter: rate.NewLimiter(flushesPerSecond, flushBurst),
		local:        newLocalState(),
		OnChange:     func() {},
	}
}

// AddSocket records that a device of userID has connected to this node.
func (s *Service) AddSocket(userID uuid.UUID) {
	s.updateUser(userID, func(user *localUser) { user.socketCount++ })
}

// RemoveSocket records that a device of userID has disconnected from this node.
func (s *Service) RemoveSocket(userID uuid.UUID) {
	s.updateUser(userID, func(user *localUser) { user.socketCount-- })
}

// SetOnCall records whether userID has a call on this node.
func (s *Service) SetOnCall(userID uuid.UUID, isOnCall bool) {
	s.updateUser(userID, func(user *localUser) { user.isOnCall = isOnCall })
}

// ClearCalls marks every user of every node as not on a call. Only the node that is about to run the calls may
// use it.
func (s *Service) ClearCalls(ctx context.Context) error {
	var userIDs []uuid.UUID
	err := s.db.WithContext(ctx).Raw("UPDATE presence_entries SET is_on_call = false WHERE is_on_call RETURNING user_id").Scan(&userIDs).Error
	if err != nil {
		return fmt.Errorf("clear calls from presence: %w", err)
	}
	s.local.markChanged(userIDs)
	s.OnChange()
	return nil
}

// Refresh announces the presence of userID after a change that is already stored.
func (s *Service) Refresh(userID uuid.UUID) {
	s.local.markChanged([]uuid.UUID{userID})
	s.OnChange()
}

func (s *Service) updateUser(userID uuid.UUID, change func(*localUser)) {
	if s.local.updateUser(userID, change) {
		s.OnChange()
	}
}

type statusRow struct {
	OrganizationID uuid.UUID
	UserID         uuid.UUID
	Status         apitypes.PresenceStatus
}

func (r statusRow) toAPI() apitypes.Presence {
	return apitypes.Presence{UserID: r.UserID, Status: r.Status}
}

// List returns the presence of the users of organizationID who are not offline.
func (s *Service) List(ctx context.Context, organizationID uuid.UUID) (apitypes.PresenceList, error) {
	rows, err := s.queryStatuses(ctx, gorm.Expr("users.organization_id = ?", organizationID))
	list := apitypes.PresenceList{Presence: []apitypes.Presence{}}
	for _, row := range rows {
		if row.Status != apitypes.PresenceStatusOffline {
			list.Presence = append(list.Presence, row.toAPI())
		}
	}
	return list, err
}

func (s *Service) queryStatuses(ctx context.Context, condition clause.Expr) ([]statusRow, error) {
	rows, err := gorm.G[statusRow](s.db).Raw(`
		SELECT users.organization_id, users.id AS user_id, CASE
			WHEN NOT users.is_active THEN 'offline'
			WHEN bool_or(presence_entries.is_on_call) THEN 'on_call'
			WHEN bool_or(?) THEN 'do_not_disturb'
			WHEN count(presence_entries.node_id) > 0 THEN 'available'
			ELSE 'offline' END AS status
		FROM users
		LEFT JOIN presence_entries ON presence_entries.user_id = users.id
		LEFT JOIN reachability_settings ON reachability_settings.user_id = users.id
		WHERE ?
		GROUP BY users.id`, reachability.IsDoNotDisturbAt(s.clock.Now()), condition).Find(ctx)
	if err != nil {
		return nil, fmt.Errorf("query presence: %w", err)
	}
	return rows, nil
}
