package mediatest

import (
	"math"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/pion/opus"
	"github.com/pion/rtp"
	"github.com/pion/webrtc/v4"
	"github.com/stretchr/testify/require"

	"ringwell/internal/audio"
	"ringwell/internal/red"
)

const (
	frameDuration = 20 * time.Millisecond
	frameSamples  = audio.WidebandRate / 50
	frameTicks    = 960
	// microphoneBitrate is the default of WebRTC for mono Opus.
	microphoneBitrate = 32000
	// levelExtensionID is the id that the server's offer gives the only audio header extension.
	levelExtensionID = 1
	// toneLoopDuration is long because a decoder distorts the frames after each restart of the loop.
	toneLoopDuration = 5 * time.Second
)

// framesByToneHz caches the []encodedFrame of each tone, so that hundreds of phones need no encoder.
var framesByToneHz sync.Map

// Microphone sends a looping tone, or a clip that interrupts it. With RED each packet repeats one frame, as Chromium's do.
type Microphone struct {
	t       testing.TB
	track   *webrtc.TrackLocalStaticRTP
	usesRED bool

	mutex          sync.Mutex
	toneFrames     []encodedFrame
	toneStartCount int
	speechFrames   []encodedFrame
	dropInterval   int
	frameCount     int
	previous       []red.Block
}

type encodedFrame struct {
	opus  []byte
	level uint8
}

func newMicrophone(t testing.TB, options PhoneOptions) *Microphone {
	codec := redCodec
	if options.DeclinesRED {
		codec = opusCodec
	}
	track, err := webrtc.NewTrackLocalStaticRTP(codec.RTPCodecCapability, "microphone", "phone")
	require.NoError(t, err)
	microphone := &Microphone{t: t, track: track, usesRED: !options.DeclinesRED}
	microphone.SetTone(options.ToneHz)
	runPeriodically(t, frameDuration, microphone.sendFrame)
	return microphone
}

// SetTone changes the frequency that the microphone captures. Zero is silence.
func (m *Microphone) SetTone(toneHz int) {
	frames, isCached := framesByToneHz.Load(toneHz)
	if !isCached {
		frames = m.encodeFrames(audio.GenerateTone(toneLoopDuration, float64(toneHz)))
		framesByToneHz.Store(toneHz, frames)
	}
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.toneFrames, m.toneStartCount = frames.([]encodedFrame), m.frameCount
}

// Speak sends clip once in place of the tone.
func (m *Microphone) Speak(clip audio.Clip) {
	frames := m.encodeFrames(clip)
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.speechFrames = frames
}

// IsSpeaking reports whether part of the clip of Speak is still unsent.
func (m *Microphone) IsSpeaking() bool {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return len(m.speechFrames) > 0
}

// DropEveryNthPacket loses one in each interval packets on the way to the server.
func (m *Microphone) DropEveryNthPacket(interval int) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.dropInterval = interval
}

func (m *Microphone) encodeFrames(clip audio.Clip) []encodedFrame {
	const maxPacketSize, silentLevel = 1275, 127
	encoder, err := opus.NewEncoder(opus.WithBitrate(microphoneBitrate))
	require.NoError(m.t, err)
	var frames []encodedFrame
	for samples := range slices.Chunk(clip[:len(clip)-len(clip)%frameSamples], frameSamples) {
		packet := make([]byte, maxPacketSize)
		size, err := encoder.EncodeSILK(samples, opus.BandwidthWideband, packet)
		require.NoError(m.t, err)
		level := min(silentLevel, -20*math.Log10(audio.MeasureRMS(samples)/math.MaxInt16))
		frames = append(frames, encodedFrame{opus: packet[:size], level: uint8(level)})
	}
	return frames
}

func (m *Microphone) sendFrame() {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	frame := m.toneFrames[(m.frameCount-m.toneStartCount)%len(m.toneFrames)]
	m.frameCount++
	if len(m.speechFrames) > 0 {
		frame, m.speechFrames = m.speechFrames[0], m.speechFrames[1:]
	}
	packet := &rtp.Packet{
		Header:  rtp.Header{Version: 2, SequenceNumber: uint16(m.frameCount), Timestamp: uint32(m.frameCount * frameTicks)},
		Payload: frame.opus,
	}
	if m.usesRED {
		packet.Payload = red.AppendPayload(nil, m.previous, red.Block{PayloadType: opusPayloadType, Data: frame.opus})
		m.previous = []red.Block{{PayloadType: opusPayloadType, TimestampOffset: frameTicks, Data: frame.opus}}
	}
	if err := packet.SetExtension(levelExtensionID, []byte{frame.level}); err != nil {
		m.t.Errorf("set audio level: %v", err)
	}
	if m.dropInterval == 0 || m.frameCount%m.dropInterval != 0 {
		writePacket(m.t, m.track, packet)
	}
}

// writePacket only logs a failure, since a phone keeps capturing while its connection is down.
func writePacket(t testing.TB, track *webrtc.TrackLocalStaticRTP, packet *rtp.Packet) {
	if err := track.WriteRTP(packet); err != nil {
		t.Logf("write %s packet: %v", track.ID(), err)
	}
}

// runPeriodically calls step until the test ends, and makes up for calls that a busy machine delayed.
func runPeriodically(t testing.TB, interval time.Duration, step func()) {
	var worker sync.WaitGroup
	t.Cleanup(worker.Wait)
	worker.Go(func() {
		for dueAt := time.Now(); t.Context().Err() == nil; dueAt = dueAt.Add(interval) {
			time.Sleep(time.Until(dueAt))
			step()
		}
	})
}
