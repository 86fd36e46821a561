package media

import (
	"log/slog"
	"sync"
	"sync/atomic"

	"github.com/google/uuid"
	"github.com/pion/rtp"

	"ringwell/internal/eventqueue"
)

// endpoint is the protocol side of a leg. No method but close waits for the network.
type endpoint interface {
	// selectAudioSources names the at most AudioSlotCount legs whose frames writeAudio accepts.
	selectAudioSources(sources []*leg)
	writeAudio(source *leg, frame frame)
	// encodePlayback turns 20 ms of wideband audio into a frame for writeAudio.
	encodePlayback(samples []int16) (frame, error)
	// isReady reports whether written audio can reach the other end.
	isReady() bool

	enableVideo()
	// selectVideoSources names the at most VideoSlotCount legs whose packets writeVideo accepts.
	selectVideoSources(sources []*leg)
	writeVideo(source *leg, packet *rtp.Packet)
	requestKeyframe()

	close() error
}

// leg joins an endpoint to its bridge, player and recordings.
type leg struct {
	id         uuid.UUID
	events     *eventqueue.Queue[Event]
	logger     *slog.Logger
	endpoint   endpoint
	player     *player
	recordings *recordingSet
	// state is guarded by the engine's mutex.
	state LegState

	bridge    atomic.Pointer[bridge]
	isMuted   atomic.Bool
	isRemoved atomic.Bool

	// The worst loss that the receivers of this leg's streams report.
	audioLoss lossTracker
	videoLoss lossTracker

	mutex         sync.Mutex
	bridgeSources []*leg
	isPlaying     bool
}

// publishEvent discards the events of a removed leg, whose id may belong to its replacement.
func (l *leg) publishEvent(event Event) {
	if !l.isRemoved.Load() {
		l.events.Publish(event)
	}
}

// publishAudio passes a frame that this leg received to its recordings and its bridge.
func (l *leg) publishAudio(frame frame) {
	if l.isMuted.Load() {
		return
	}
	l.recordings.writeFrame(frame)
	if bridge := l.bridge.Load(); bridge != nil {
		bridge.forwardAudio(l, frame)
	}
}

func (l *leg) publishVideo(packet *rtp.Packet) {
	if bridge := l.bridge.Load(); bridge != nil {
		bridge.forwardVideo(l, packet)
	}
}

func (l *leg) setBridgeSources(sources []*leg) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.bridgeSources = sources
	l.applyAudioSources()
}

func (l *leg) setPlaying(isPlaying bool) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.isPlaying = isPlaying
	l.applyAudioSources()
}

// applyAudioSources gives the player, which writes with this leg as its source, priority over the bridge.
func (l *leg) applyAudioSources() {
	sources := l.bridgeSources
	if l.isPlaying {
		sources = append([]*leg{l}, sources[:min(len(sources), AudioSlotCount-1)]...)
	}
	l.endpoint.selectAudioSources(sources)
}

func (l *leg) close() {
	l.player.close()
	if err := l.endpoint.close(); err != nil {
		l.logger.Warn("close media leg", "error", err)
	}
}
