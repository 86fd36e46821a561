package transcript

import (
	"bytes"
	"context"
	"errors"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"ringwell/internal/apperror"
	"ringwell/internal/clock"
	"ringwell/internal/database"
	"ringwell/internal/eventqueue"
	"ringwell/internal/jobs"
	"ringwell/internal/media"
)

// storageTimeout bounds one attempt to write a period, which nothing else cancels.
const storageTimeout = time.Minute

var storageBackoff = jobs.Backoff{Initial: 200 * time.Millisecond, Max: 5 * time.Second}

// Participant is an answered leg of a bridge.
type Participant struct {
	// LegID is also the call id of a user's history row.
	LegID uuid.UUID
	// UserID is uuid.Nil for an outside party.
	UserID uuid.UUID
	Number string
}

// Recorder records each speaker of the bridges that it is told about. It writes to storage on its own goroutine.
type Recorder struct {
	service *Service
	engine  *media.Engine
	writes  *eventqueue.Queue[storageWrite]
	// closing is closed by Close, after which a write is not retried.
	closing chan struct{}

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

type storageWrite struct {
	period *period
	write  func(context.Context, *period) error
}

// NewRecorder returns a Recorder for the legs of engine.
func (s *Service) NewRecorder(engine *media.Engine) *Recorder {
	recorder := &Recorder{service: s, engine: engine, captures: make(map[uuid.UUID]*capture), closing: make(chan struct{})}
	recorder.writes = eventqueue.New(recorder.runStorageWrite)
	return recorder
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

// Close ends every recording and waits until its audio is stored. Call it once.
func (r *Recorder) Close() {
	close(r.closing)
	r.mutex.Lock()
	for bridgeID, current := range r.captures {
		r.replaceCapture(current.period.organizationID, bridgeID, nil)
	}
	r.mutex.Unlock()
	r.writes.Close()
}

// replaceCapture registers the next period before it submits the previous one, so that a transcript stays pending in between.
func (r *Recorder) replaceCapture(organizationID, bridgeID uuid.UUID, participants []Participant) {
	if previous := r.captures[bridgeID]; previous != nil {
		delete(r.captures, bridgeID)
		r.stopCapture(previous)
		defer r.writes.Publish(storageWrite{period: previous.period, write: r.service.submitPeriod})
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
	r.writes.Publish(storageWrite{period: next.period, write: r.service.registerPeriod})
}

func (r *Recorder) startCapture(organizationID uuid.UUID, participants []Participant) *capture {
	period := &period{organizationID: organizationID, startedAt: r.service.clock.Now()}
	started := &capture{period: period, participants: participants}
	for _, participant := range participants {
		speaker := &speaker{
			recordingID: uuid.New(), userID: participant.UserID, number: participant.Number, format: formatFrames, audio: new(bytes.Buffer),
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

// runStorageWrite waits out a database outage, since the audio exists nowhere else.
func (r *Recorder) runStorageWrite(pending storageWrite) {
	for attemptCount := 1; ; attemptCount++ {
		ctx, cancel := context.WithTimeout(context.Background(), storageTimeout)
		err := pending.write(ctx, pending.period)
		cancel()
		if err == nil {
			return
		}
		r.service.logger.Error("store call recording", "organization_id", pending.period.organizationID, "attempt_count", attemptCount, "error", err)
		if !errors.Is(database.ClassifyError(err), apperror.ErrUnavailable) {
			return
		}
		select {
		case <-time.After(storageBackoff.GetDelay(attemptCount)):
		case <-r.closing:
			return
		}
	}
}
