package media

import (
	"sync"
	"time"

	"ringwell/internal/audio"
)

// player plays a looping tone, or a clip that interrupts it, to one leg. Its goroutine runs only while there is sound.
type player struct {
	leg    *leg
	worker sync.WaitGroup

	mutex        sync.Mutex
	tone         Tone
	toneClip     audio.Clip
	tonePosition int
	clip         *playingClip
	isRunning    bool
	isClosed     bool
}

type playingClip struct {
	id        string
	remaining audio.Clip
}

func newPlayer(leg *leg) *player {
	return &player{leg: leg}
}

func (p *player) setTone(tone Tone, toneClip audio.Clip) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if tone != p.tone {
		p.tone, p.toneClip, p.tonePosition = tone, toneClip, 0
		p.startWorker()
	}
}

func (p *player) playClip(clipID string, clip audio.Clip) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.clip = &playingClip{id: clipID, remaining: clip}
	p.startWorker()
}

// stopClip returns the unplayed part of the clip, or nil if none is playing.
func (p *player) stopClip() *playingClip {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	stopped := p.clip
	p.clip = nil
	return stopped
}

func (p *player) close() {
	p.mutex.Lock()
	p.isClosed = true
	p.mutex.Unlock()
	p.worker.Wait()
}

func (p *player) hasSound() bool {
	return !p.isClosed && (p.clip != nil || p.tone != ToneNone)
}

func (p *player) startWorker() {
	if p.hasSound() && !p.isRunning {
		p.isRunning = true
		p.leg.setPlaying(true)
		p.worker.Go(p.run)
	}
}

func (p *player) run() {
	var sequenceNumber uint16
	runFrameClock(func(timestamp uint32) bool {
		samples, isRunning := p.readSamples()
		if samples == nil {
			return isRunning
		}
		frame, err := p.leg.endpoint.encodePlayback(samples)
		if err != nil {
			p.leg.logger.Error("encode playback", "error", err)
			return true
		}
		sequenceNumber++
		frame.sequenceNumber, frame.timestamp = sequenceNumber, timestamp
		p.leg.endpoint.writeAudio(p.leg, frame)
		return true
	})
}

// readSamples returns the next 20 ms, or nil while the endpoint is not ready and once the sound has ended.
func (p *player) readSamples() (samples []int16, isRunning bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if !p.hasSound() {
		p.isRunning = false
		p.leg.setPlaying(false)
		return nil, false
	}
	if !p.leg.endpoint.isReady() {
		return nil, true
	}
	samples = make([]int16, widebandFrameSamples)
	if p.clip == nil {
		p.tonePosition = (p.tonePosition + copy(samples, p.toneClip[p.tonePosition:])) % len(p.toneClip)
		return samples, true
	}
	p.clip.remaining = p.clip.remaining[copy(samples, p.clip.remaining):]
	if len(p.clip.remaining) == 0 {
		p.leg.publishEvent(ClipFinished{LegID: p.leg.id, ClipID: p.clip.id})
		p.clip = nil
	}
	return samples, true
}

// maxFrameClockLag bounds the burst with which a stalled frame clock catches up.
const maxFrameClockLag = 200 * time.Millisecond

// runFrameClock calls handleTick with the timestamp of each 20 ms frame until it returns false.
// Unlike a time.Ticker it makes up for late ticks, so that the stream keeps its sample rate under load.
func runFrameClock(handleTick func(timestamp uint32) bool) {
	startedAt := time.Now()
	for offset := time.Duration(0); handleTick(uint32(convertToTicks(offset, audioClockRate))); {
		offset += frameDuration
		elapsed := time.Since(startedAt)
		if elapsed-offset > maxFrameClockLag {
			offset = elapsed.Truncate(frameDuration)
		}
		time.Sleep(offset - elapsed)
	}
}
