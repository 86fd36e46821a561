package notification

import (
	"context"
	"log/slog"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/apitypes"
	"ringwell/internal/call"
	"ringwell/internal/chat"
	"ringwell/internal/clock"
	"ringwell/internal/events"
)

// FrameNotificationNew is the type of the socket frame that carries an apitypes.Notification.
const FrameNotificationNew = "notification:new"

const (
	// dispatchInterval is the period of batches. A batch costs one query, however many messages it holds.
	dispatchInterval = 200 * time.Millisecond
	// dispatchTimeout bounds the events that pile up behind a stalled database.
	dispatchTimeout = 5 * time.Second
)

// Service queues events and dispatches their notifications in batches, off the send path.
type Service struct {
	db     *gorm.DB
	bus    *events.Bus
	clock  clock.Clock
	logger *slog.Logger

	// dispatchMutex keeps batches in order.
	dispatchMutex sync.Mutex
	queueMutex    sync.Mutex
	queue         []event
}

// NewService returns a Service, which dispatches nothing until Run.
func NewService(db *gorm.DB, bus *events.Bus, source clock.Clock, logger *slog.Logger) *Service {
	return &Service{db: db, bus: bus, clock: source, logger: logger}
}

// NotifyMessage queues a new message. It does not block.
func (s *Service) NotifyMessage(created chat.NewMessage) {
	s.enqueue(newMessageEvent(created))
}

// NotifyMissedCall queues a missed call. It does not block.
func (s *Service) NotifyMissedCall(missed call.MissedCall) {
	s.enqueue(newCallEvent(apitypes.NotificationCategoryMissedCall, missed, s.clock.Now()))
}

// NotifyVoicemail queues a voicemail. It does not block.
func (s *Service) NotifyVoicemail(missed call.MissedCall) {
	s.enqueue(newCallEvent(apitypes.NotificationCategoryVoicemail, missed, s.clock.Now()))
}

// Run dispatches the queue until ctx ends.
func (s *Service) Run(ctx context.Context) {
	ticker := time.NewTicker(dispatchInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			if err := s.DispatchQueue(ctx); err != nil && ctx.Err() == nil {
				s.logger.Error("dispatch notifications", "error", err)
			}
		}
	}
}

// DispatchQueue sends the notifications of every queued event. On an error those events are dropped;
// the messages and calls still show as unread.
func (s *Service) DispatchQueue(ctx context.Context) error {
	s.dispatchMutex.Lock()
	defer s.dispatchMutex.Unlock()
	batch := s.takeQueue()
	if len(batch) == 0 {
		return nil
	}
	ctx, cancel := context.WithTimeout(ctx, dispatchTimeout)
	defer cancel()
	subscribersByID, err := s.loadSubscribers(ctx, listRecipientIDs(batch))
	if err != nil || len(subscribersByID) == 0 {
		return err
	}
	for _, queued := range batch {
		s.dispatchEvent(queued, subscribersByID)
	}
	return nil
}

// dispatchEvent encodes each variant of the notification once, for all the users who get that variant.
func (s *Service) dispatchEvent(queued event, subscribersByID map[uuid.UUID]subscriber) {
	type variant struct {
		category    apitypes.NotificationCategory
		hasPreviews bool
	}
	notificationsByVariant := map[variant]apitypes.Notification{}
	userIDsByVariant := map[variant][]uuid.UUID{}
	for _, userID := range queued.recipientIDs {
		recipient, isSubscribed := subscribersByID[userID]
		if !isSubscribed {
			continue
		}
		if notification, isNotified := queued.selectNotification(recipient); isNotified {
			key := variant{notification.Category, recipient.Preferences.Previews}
			notificationsByVariant[key] = notification
			userIDsByVariant[key] = append(userIDsByVariant[key], userID)
		}
	}
	for key, notification := range notificationsByVariant {
		s.bus.SendToUsers(userIDsByVariant[key], FrameNotificationNew, notification)
	}
}

func (s *Service) enqueue(queued event) {
	s.queueMutex.Lock()
	defer s.queueMutex.Unlock()
	s.queue = append(s.queue, queued)
}

func (s *Service) takeQueue() []event {
	s.queueMutex.Lock()
	defer s.queueMutex.Unlock()
	batch := s.queue
	s.queue = nil
	return batch
}

func listRecipientIDs(batch []event) []uuid.UUID {
	userIDs := map[uuid.UUID]struct{}{}
	for _, queued := range batch {
		for _, userID := range queued.recipientIDs {
			userIDs[userID] = struct{}{}
		}
	}
	return slices.Collect(maps.Keys(userIDs))
}
