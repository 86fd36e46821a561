package media

import (
	"maps"
	"slices"
	"sync"

	"ringwell/internal/audio"
)

// mixer sums the selected sources into the single stream that an RTP leg receives.
type mixer struct {
	mutex   sync.Mutex
	buffers map[*leg]*jitterBuffer
}

func newMixer() *mixer {
	return &mixer{buffers: make(map[*leg]*jitterBuffer)}
}

func (m *mixer) selectSources(sources []*leg) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	maps.DeleteFunc(m.buffers, func(source *leg, _ *jitterBuffer) bool { return !slices.Contains(sources, source) })
	for _, source := range sources {
		if m.buffers[source] == nil {
			m.buffers[source] = newJitterBuffer()
		}
	}
}

func (m *mixer) writeFrame(source *leg, frame frame) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if buffer := m.buffers[source]; buffer != nil {
		buffer.writeFrame(frame)
	}
}

// readSamples returns the next 20 ms of the mix as narrowband PCM.
func (m *mixer) readSamples() []int16 {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	mix := make([]int16, narrowbandFrameSamples)
	for _, buffer := range m.buffers {
		audio.MixInto(mix, buffer.readSamples())
	}
	return mix
}
