// Package sms connects SMS threads to a carrier: SMPP for one-to-one text, MM4 for groups and pictures.
// docs/texting-carriers.md states its guarantees.
package sms

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"time"

	"golang.org/x/time/rate"
	"gorm.io/gorm"

	"ringwell/internal/chat"
	"ringwell/internal/clock"
	"ringwell/internal/events"
	"ringwell/internal/files"
	"ringwell/internal/sms/mm4"
	"ringwell/internal/sms/smpp"
)

// OutboxReady announces that SubmitSMS or SubmitMMS has work, to whichever node can do it.
const OutboxReady = events.Topic[struct{}]("sms.outbox_ready")

const (
	// receiptRetention is how long a finished submission can still take a receipt.
	receiptRetention      = 7 * 24 * time.Hour
	responseQueueCapacity = 256
)

// Dependencies holds what a Service needs.
type Dependencies struct {
	DB     *gorm.DB
	Bus    *events.Bus
	Clock  clock.Clock
	Logger *slog.Logger
	Chat   *chat.Service
	Files  *files.Service

	// Region is where the numbers that the carrier writes in national form belong.
	Region            string
	SMPP              smpp.Settings
	SegmentsPerSecond float64
	// MM4 is nil when the carrier takes no MMS.
	MM4             *mm4.Client
	MaxPictureBytes int64
}

// Service implements chat.TextCarrier.
type Service struct {
	Dependencies

	segmentLimiter *rate.Limiter
	mm4Responses   chan mm4.Message
	assemblyMutex  sync.Mutex

	// sessionMutex is held for reading while a segment is in flight, so that an unbind waits for its response.
	sessionMutex sync.RWMutex
	// session is nil unless this node is bound.
	session *smpp.Session
}

// NewService returns a Service whose link is down until RunSMPPLink is called.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		Dependencies:   dependencies,
		segmentLimiter: rate.NewLimiter(rate.Limit(dependencies.SegmentsPerSecond), 1),
		mm4Responses:   make(chan mm4.Message, responseQueueCapacity),
	}
}

// SupportsMMS implements chat.TextCarrier.
func (s *Service) SupportsMMS() bool {
	return s.MM4 != nil
}

// Wake implements chat.TextCarrier.
func (s *Service) Wake() {
	OutboxReady.Publish(s.Bus, struct{}{})
}

// Sweep finishes what has waited too long, and deletes the rows that are no longer needed.
func (s *Service) Sweep(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	return errors.Join(
		s.finishStaleSubmissions(ctx),
		s.finishStaleAssemblies(ctx),
		db.Delete(&submission{}, "next_attempt_at IS NULL AND created_at < ?", now.Add(-receiptRetention)).Error,
		db.Delete(&receipt{}, "created_at < ?", now.Add(-receiptRetention)).Error,
		db.Delete(&assembly{}, "is_finished AND created_at < ?", now.Add(-retransmissionWindow)).Error,
	)
}
