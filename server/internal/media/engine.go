// Package media carries the audio and video of calls.
//
// A leg is one connection: WebRTC to a phone, or RTP to the carrier. A bridge is the legs that hear each
// other. Audio between phones is forwarded as Opus frames; only RTP legs are transcoded and mixed.
//
// Locks are taken in the order engine, bridge, leg, endpoint.
package media

import (
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"sync/atomic"

	"github.com/google/uuid"

	"ringwell/internal/audio"
	"ringwell/internal/config"
	"ringwell/internal/eventqueue"
)

// The number of other legs that one leg hears and sees at a time.
const (
	AudioSlotCount = 3
	VideoSlotCount = 4
)

// Errors of ApplyAnswer.
var (
	ErrUnknownLeg    = errors.New("media: legID is not an open WebRTC leg")
	ErrStaleOffer    = errors.New("media: offerID is not the outstanding offer")
	ErrInvalidAnswer = errors.New("media: sdp is not a valid answer")
)

// Tone is a sound that loops to one leg.
type Tone int

// The tones of LegState.
const (
	ToneNone Tone = iota
	ToneRingback
	ToneHoldMusic
)

var getToneClips = sync.OnceValue(func() map[Tone]audio.Clip {
	return map[Tone]audio.Clip{ToneRingback: audio.GenerateRingback(), ToneHoldMusic: audio.GenerateHoldMusic()}
})

// LegState is what a leg hears and contributes.
type LegState struct {
	// BridgeID groups the legs that hear each other. uuid.Nil isolates the leg.
	BridgeID       uuid.UUID
	IsMuted        bool
	IsSendingVideo bool
	Tone           Tone
}

// Options are the dependencies of an Engine.
type Options struct {
	Settings config.Media
	Logger   *slog.Logger
	// OnEvent receives events in order on one goroutine. It may call any Engine method except Close.
	OnEvent func(Event)
}

// Engine owns all legs and bridges of a server. Its methods are safe for concurrent use and wait for no
// network I/O. Unless a method returns an error, it ignores a legID that is not open.
type Engine struct {
	logger     *slog.Logger
	transport  *transport
	events     *eventqueue.Queue[Event]
	tones      map[Tone]audio.Clip
	offerCount atomic.Int64
	closers    sync.WaitGroup

	mutex    sync.Mutex
	legs     map[uuid.UUID]*leg
	bridges  map[uuid.UUID]*bridge
	isClosed bool
}

// NewEngine binds the media port.
func NewEngine(options Options) (*Engine, error) {
	transport, err := listenTransport(options.Settings, options.Logger)
	if err != nil {
		return nil, err
	}
	return &Engine{
		logger:    options.Logger,
		transport: transport,
		events:    eventqueue.New(options.OnEvent),
		tones:     getToneClips(),
		legs:      make(map[uuid.UUID]*leg),
		bridges:   make(map[uuid.UUID]*bridge),
	}, nil
}

// Close closes every leg, releases the media port and delivers the remaining events.
func (e *Engine) Close() error {
	e.mutex.Lock()
	e.isClosed = true
	for _, leg := range e.legs {
		e.removeLeg(leg)
	}
	e.mutex.Unlock()
	e.closers.Wait()
	e.events.Close()
	return e.transport.close()
}

// ConfigureLeg applies state. Once it returns, no packet passes between the leg and its previous bridge.
func (e *Engine) ConfigureLeg(legID uuid.UUID, state LegState) {
	e.mutex.Lock()
	defer e.mutex.Unlock()
	if leg, isOpen := e.legs[legID]; isOpen {
		e.configureLeg(leg, state)
	}
}

// PlayClip plays clip once to legID alone, in place of any clip that is playing, and then publishes
// ClipFinished. Playback waits while the leg has no media.
func (e *Engine) PlayClip(legID uuid.UUID, clipID string, clip audio.Clip) {
	if leg := e.findLeg(legID); leg != nil {
		leg.player.playClip(clipID, clip)
	}
}

// StopClip cancels the clip that is playing to legID, without ClipFinished.
func (e *Engine) StopClip(legID uuid.UUID) {
	if leg := e.findLeg(legID); leg != nil {
		leg.player.stopClip()
	}
}

// CloseLeg disconnects legID.
func (e *Engine) CloseLeg(legID uuid.UUID) {
	e.mutex.Lock()
	defer e.mutex.Unlock()
	if leg, isOpen := e.legs[legID]; isOpen {
		e.removeLeg(leg)
	}
}

// CountLegs returns the number of open legs.
func (e *Engine) CountLegs() int {
	e.mutex.Lock()
	defer e.mutex.Unlock()
	return len(e.legs)
}

// addLeg opens a leg on the endpoint that createEndpoint returns, in place of any open leg with that id.
func addLeg[Endpoint endpoint](e *Engine, legID uuid.UUID, createEndpoint func(*leg) (Endpoint, error)) (Endpoint, error) {
	var created Endpoint
	e.mutex.Lock()
	defer e.mutex.Unlock()
	if e.isClosed {
		return created, fmt.Errorf("open leg %s: the engine is closed", legID)
	}
	leg := &leg{id: legID, events: e.events, logger: e.logger.With("leg_id", legID), recordings: &recordingSet{}}
	previous := e.legs[legID]
	if previous != nil {
		leg.recordings = previous.recordings
	}
	created, err := createEndpoint(leg)
	if err != nil {
		return created, fmt.Errorf("open leg %s: %w", legID, err)
	}
	leg.endpoint = created
	leg.player = newPlayer(leg)
	if previous != nil {
		e.replaceLeg(previous, leg)
	}
	e.legs[legID] = leg
	return created, nil
}

func (e *Engine) replaceLeg(previous, replacement *leg) {
	state, clip := previous.state, previous.player.stopClip()
	e.removeLeg(previous)
	e.configureLeg(replacement, state)
	if clip != nil {
		replacement.player.playClip(clip.id, clip.remaining)
	}
}

// findEndpoint returns the endpoint of legID if the leg is open and of that kind.
func findEndpoint[Endpoint endpoint](e *Engine, legID uuid.UUID) (found Endpoint, isFound bool) {
	if leg := e.findLeg(legID); leg != nil {
		found, isFound = leg.endpoint.(Endpoint)
	}
	return found, isFound
}

func (e *Engine) findLeg(legID uuid.UUID) *leg {
	e.mutex.Lock()
	defer e.mutex.Unlock()
	return e.legs[legID]
}

func (e *Engine) removeLeg(leg *leg) {
	e.configureLeg(leg, LegState{})
	leg.isRemoved.Store(true)
	delete(e.legs, leg.id)
	e.closers.Go(leg.close)
}

func (e *Engine) configureLeg(leg *leg, state LegState) {
	if previous := leg.bridge.Load(); previous != nil && previous.id != state.BridgeID {
		if remainingCount := previous.removeMember(leg); remainingCount == 0 {
			delete(e.bridges, previous.id)
		}
	}
	leg.state = state
	leg.isMuted.Store(state.IsMuted)
	if state.IsSendingVideo {
		leg.endpoint.enableVideo()
	}
	if state.BridgeID != uuid.Nil {
		if e.bridges[state.BridgeID] == nil {
			e.bridges[state.BridgeID] = &bridge{id: state.BridgeID}
		}
		e.bridges[state.BridgeID].updateMember(leg, state)
	}
	leg.player.setTone(state.Tone, e.tones[state.Tone])
}
