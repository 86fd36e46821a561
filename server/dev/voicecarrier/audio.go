package voicecarrier

import (
	"bytes"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"

	"ringwell/internal/audio"
	"ringwell/internal/audio/audiotest"
	"ringwell/internal/media"
)

const (
	listeningWindow = 500 * time.Millisecond
	// toneClipDuration holds a whole number of periods of any tone, so that repetitions join without a click.
	toneClipDuration = 5 * time.Second
)

// audioSource is what the customer says: a tone, the browser's microphone, both or neither.
type audioSource struct {
	ToneHz           int  `json:"toneHz"`
	UsesBrowserAudio bool `json:"usesBrowserAudio"`
}

func (c *Carrier) attachAudio(call *Call, source audioSource) {
	call.toneHz = source.ToneHz
	c.playTone(call)
	if source.UsesBrowserAudio {
		call.browserLegID = uuid.New()
		c.engine.OpenWebRTCLeg(call.browserLegID)
		c.engine.ConfigureLeg(call.browserLegID, media.LegState{Tone: media.ToneRingback})
	}
}

func (c *Carrier) playTone(call *Call) {
	if call.toneHz > 0 {
		c.engine.PlayClip(call.ID, "tone", audio.GenerateTone(toneClipDuration, float64(call.toneHz)))
	}
}

func (c *Carrier) activateCall(call *Call) {
	call.State = stateActive
	if call.browserLegID != uuid.Nil {
		c.engine.ConfigureLeg(call.ID, media.LegState{BridgeID: call.ID})
		c.engine.ConfigureLeg(call.browserLegID, media.LegState{BridgeID: call.ID})
	}
	c.listeners.Go(func() {
		for isActive := true; isActive; {
			isActive = c.storeFrequencies(call, c.detectFrequencies(call.ID))
		}
	})
}

// detectFrequencies listens to legID for one listeningWindow.
func (c *Carrier) detectFrequencies(legID uuid.UUID) []int {
	var buffer bytes.Buffer
	recording := c.engine.StartRecording(legID, &buffer)
	time.Sleep(listeningWindow)
	stopErr := recording.Stop()
	clip, decodeErr := media.DecodeRecording(&buffer)
	if err := errors.Join(stopErr, decodeErr); err != nil {
		c.logger.Error("listen to call", "call_id", legID, "error", err)
	}
	return audiotest.DetectFrequencies(clip)
}

func (c *Carrier) storeFrequencies(call *Call, frequenciesHz []int) (isActive bool) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	call.HeardFrequencies = append([]int{}, slices.Compact(slices.Sorted(slices.Values(slices.Concat(call.HeardFrequencies, frequenciesHz))))...)
	if call.State == stateActive {
		call.Frequencies = frequenciesHz
	}
	return call.State == stateActive
}
