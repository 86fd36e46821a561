package sms

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/chat"
	"ringwell/internal/sms/smpp"
)

const (
	// assemblyTimeout is how long a text waits for a missing segment before it is shown without it.
	assemblyTimeout = 10 * time.Minute
	// retransmissionWindow is how long a segment that equals an earlier one is taken for a retransmission.
	retransmissionWindow = time.Hour
)

// HandleSegment implements smpp.Handler.
func (s *Service) HandleSegment(ctx context.Context, segment smpp.Segment) error {
	segment.To = s.normalizeNumber(segment.To)
	var err error
	if segment.Total == 1 {
		err = s.receiveSingleSegment(ctx, segment)
	} else {
		err = s.addSegment(ctx, segment)
	}
	if errors.Is(err, chat.ErrUnknownCompanyNumber) {
		return fmt.Errorf("%w: destination %s: %w", smpp.ErrRefused, segment.To, err)
	}
	return err
}

// receiveSingleSegment deduplicates by the carrier's id only, since a customer may send the same words twice.
func (s *Service) receiveSingleSegment(ctx context.Context, segment smpp.Segment) error {
	body, err := smpp.DecodeText(segment.DataCoding, segment.Content)
	if err != nil {
		return fmt.Errorf("%w: %w", smpp.ErrRefused, err)
	}
	id := uuid.New()
	if segment.CarrierMessageID != "" {
		// The body is included because a carrier may reuse an id.
		id = deriveTextID(segment.From, segment.CarrierMessageID+"#"+body)
	}
	return s.receiveText(ctx, chat.InboundText{ID: id, From: segment.From, To: []string{segment.To}, Body: body})
}

func (s *Service) addSegment(ctx context.Context, segment smpp.Segment) error {
	s.assemblyMutex.Lock()
	defer s.assemblyMutex.Unlock()
	candidates, err := gorm.G[assembly](s.DB).
		Where("sender = ? AND recipient = ? AND reference = ?", segment.From, segment.To, segment.Reference).
		Where("NOT is_finished OR created_at >= ?", s.Clock.Now().Add(-retransmissionWindow)).Order("created_at DESC").Find(ctx)
	if err != nil {
		return fmt.Errorf("find assemblies: %w", err)
	}
	target := selectAssembly(candidates, segment)
	if target.IsFinished {
		return nil
	}
	target.Segments[segment.Number-1] = &segmentContent{DataCoding: segment.DataCoding, Content: segment.Content}
	if err := s.DB.WithContext(ctx).Save(&target).Error; err != nil {
		return fmt.Errorf("store segment: %w", err)
	}
	if !target.isComplete() {
		return nil
	}
	return s.finishAssembly(ctx, target)
}

// finishAssembly may be repeated after a crash, since the text takes the assembly's id.
func (s *Service) finishAssembly(ctx context.Context, finished assembly) error {
	text := chat.InboundText{ID: finished.ID, From: finished.Sender, To: []string{finished.Recipient}, Body: finished.decode()}
	receiveError := s.receiveText(ctx, text)
	if receiveError != nil && !errors.Is(receiveError, chat.ErrUnknownCompanyNumber) {
		return receiveError
	}
	_, err := gorm.G[assembly](s.DB).Where("id = ?", finished.ID).Update(ctx, "is_finished", true)
	return errors.Join(receiveError, err)
}

// finishStaleAssemblies acts on the bound node only: while the link is down, the carrier holds the missing segments.
func (s *Service) finishStaleAssemblies(ctx context.Context) error {
	if !s.IsBound() {
		return nil
	}
	s.assemblyMutex.Lock()
	defer s.assemblyMutex.Unlock()
	stale, err := gorm.G[assembly](s.DB).
		Where("NOT is_finished AND created_at <= ?", s.Clock.Now().Add(-assemblyTimeout)).Order("created_at").Find(ctx)
	for _, incomplete := range stale {
		err = errors.Join(err, s.finishAssembly(ctx, incomplete))
	}
	return err
}
