package media

import (
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/pion/rtp"
)

// videoPauseDuration exceeds the interval between audio reports, so that video stays paused while loss lasts.
const videoPauseDuration = 10 * time.Second

// videoOutput assigns the video slots of one phone, and empties them while its audio needs the bandwidth.
type videoOutput struct {
	leg   *leg
	slots []*videoSlot

	mutex        sync.Mutex
	sources      []*leg
	sourceLegIDs [VideoSlotCount]uuid.UUID
	// resumeTimer is non-nil while video is paused.
	resumeTimer *time.Timer
}

func newVideoOutput(leg *leg) *videoOutput {
	output := &videoOutput{leg: leg}
	for index := range VideoSlotCount {
		output.slots = append(output.slots, newVideoSlot(index))
	}
	return output
}

func (o *videoOutput) selectSources(sources []*leg) {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	o.sources = sources
	o.applySources()
}

func (o *videoOutput) writePacket(source *leg, packet *rtp.Packet) {
	for _, slot := range o.slots {
		needsKeyframe, err := slot.writePacket(source, packet)
		if err != nil {
			o.leg.logger.Debug("write video", "error", err)
		}
		if needsKeyframe {
			source.endpoint.requestKeyframe()
		}
	}
}

// pause empties the slots until videoPauseDuration after the last call.
func (o *videoOutput) pause() {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	if len(o.sources) == 0 {
		return
	}
	o.stopResumeTimer()
	o.resumeTimer = time.AfterFunc(videoPauseDuration, o.resume)
	o.applySources()
}

func (o *videoOutput) resume() {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	o.stopResumeTimer()
	o.applySources()
}

func (o *videoOutput) close() {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	o.stopResumeTimer()
}

func (o *videoOutput) stopResumeTimer() {
	if o.resumeTimer != nil {
		o.resumeTimer.Stop()
		o.resumeTimer = nil
	}
}

func (o *videoOutput) applySources() {
	sources := o.sources
	if o.resumeTimer != nil {
		sources = nil
	}
	assignSlots(o.slots, sources)
	var sourceLegIDs [VideoSlotCount]uuid.UUID
	for index, slot := range o.slots {
		if source := slot.getSource(); source != nil {
			sourceLegIDs[index] = source.id
		}
	}
	if sourceLegIDs != o.sourceLegIDs {
		o.sourceLegIDs = sourceLegIDs
		o.leg.publishEvent(VideoSlotsChanged{LegID: o.leg.id, SourceLegIDs: sourceLegIDs})
	}
}
