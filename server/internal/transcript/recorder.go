package transcript

import (
	"bytes"
	"context"
	"slices"
	"sync"

	"github.com/google/uuid"

	"ringwell/internal/clock"
	"ringwell/internal/media"
)

// Participant is an answered leg of a bridge.
type Participant struct {
	// LegID is also the call id of a user's history row.
	LegID uuid.UUID
	// UserID is uuid.Nil for an outside party.
	UserID uuid.UUID
	Number string
}

// EnqueueFunc queues write without blocking. The queue runs its writes in order, and repeats one that fails.
type EnqueueFunc func(write func(context.Context) error)

// Recorder records each speaker of the bridges that it is told about.
type Recorder struct {
	service *Service
	engine  *media.Engine
	enqueue EnqueueFunc

	mutex    sync.Mutex
	captures map[uuid.UUID]*capture
}

// capture is the period of a bridge that is being recorded.
type capture struct {
	period       *period
	participants []Participant
	recordings   []*media.Recording
	timer        clock.Timer
}

// NewRecorder returns a Recorder for the legs of engine, which writes to storage through enqueue.
func (s *Service) NewRecorder(engine *media.Engine, enqueue EnqueueFunc) *Recorder {
	return &Recorder{service: s, engine: engine, enqueue: enqueue, captures: make(map[uuid.UUID]*capture)}
}

// UpdateBridge declares who hears each other in bridgeID from now on. It is idempotent and does no I/O.
// Recording stops when fewer than two participants remain, or when none of them is a user.
func (r *Recorder) UpdateBridge(organizationID, bridgeID uuid.UUID, participants []Participant) {
	participants = slices.SortedFunc(slices.Values(participants), func(a, b Participant) int { return bytes.Compare(a.LegID[:], b.LegID[:]) })
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if current := r.captures[bridgeID]; current == nil || !slices.Equal(current.participants, participants) {
		r.replaceCapture(organizationID, bridgeID, participants)
	}
}

// replaceCapture registers the next period before it submits the previous one, so that a transcript stays pending in between.
func (r *Recorder) replaceCapture(organizationID, bridgeID uuid.UUID, participants []Participant) {
	if previous := r.captures[bridgeID]; previous != nil {
		delete(r.captures, bridgeID)
		r.stopCapture(previous)
		defer r.enqueue(func(ctx context.Context) error { return r.service.submitPeriod(ctx, previous.period) })
	}
	hasUser := slices.ContainsFunc(participants, func(participant Participant) bool { return participant.UserID != uuid.Nil })
	if len(participants) < 2 || !hasUser {
		return
	}
	next := r.startCapture(organizationID, participants)
	next.timer = r.service.clock.AfterFunc(maxPeriodDuration, func() {
		r.mutex.Lock()
		defer r.mutex.Unlock()
		if r.captures[bridgeID] == next {
			r.replaceCapture(organizationID, bridgeID, participants)
		}
	})
	r.captures[bridgeID] = next
	r.enqueue(func(ctx context.Context) error { return r.service.openPeriod(ctx, next.period) })
}

func (r *Recorder) startCapture(organizationID uuid.UUID, participants []Participant) *capture {
	period := &period{organizationID: organizationID, startedAt: r.service.clock.Now()}
	started := &capture{period: period, participants: participants}
	for _, participant := range participants {
		recordingID := uuid.New()
		speaker := &speaker{
			recordingID: recordingID, userID: participant.UserID, number: participant.Number, format: formatFrames,
			audio: r.service.spool.NewWriter(recordingID),
		}
		period.speakers = append(period.speakers, speaker)
		started.recordings = append(started.recordings, r.engine.StartRecording(participant.LegID, speaker.audio))
		if participant.UserID != uuid.Nil {
			period.listeners = append(period.listeners, listener{callID: participant.LegID, userID: participant.UserID})
		}
	}
	return started
}

func (r *Recorder) stopCapture(current *capture) {
	current.timer.Stop()
	for _, recording := range current.recordings {
		if err := recording.Stop(); err != nil {
			r.service.logger.Error("stop recording", "error", err)
		}
	}
}
