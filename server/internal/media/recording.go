package media

import (
	"encoding/binary"
	"errors"
	"fmt"
	"io"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"ringwell/internal/audio"
)

// A recording is a sequence of records, each a recordHeader and a payload. It stores frames as they
// arrived, which keeps decoding off the path of live calls.
type recordHeader struct {
	Encoding uint8
	// GapTicks is the time from the previous record, or from the start of the recording.
	GapTicks    uint32
	PayloadSize uint16
}

const (
	encodingOpus uint8 = iota + 1
	encodingNarrowbandPCM
)

const (
	// maxRecordingSkewTicks is how far a sender's timestamps may depart from the server's clock.
	maxRecordingSkewTicks = audioClockRate
	// minRecordGapTicks is the shortest packet duration that is recorded, which bounds the data rate.
	minRecordGapTicks = frameTicks / 2
	// maxRecordingDuration bounds the memory that DecodeRecording allocates.
	maxRecordingDuration = time.Hour
	// maxConcealedSamples is the longest gap that is concealed; a longer one becomes silence.
	maxConcealedSamples = 3 * widebandFrameSamples
)

// Recording captures what one leg says while it is not muted.
type Recording struct {
	set       *recordingSet
	writer    io.Writer
	startedAt time.Time

	// The fields below are guarded by set.mutex.
	hasFrames     bool
	lastTimestamp uint32
	offsetTicks   int64
	err           error
}

// recordingSet holds the running recordings of a leg.
type recordingSet struct {
	mutex      sync.Mutex
	recordings []*Recording
}

// StartRecording writes the audio of legID to writer, which must not block, in the format of DecodeRecording.
// Each write is one record, so the output up to any write can be decoded.
func (e *Engine) StartRecording(legID uuid.UUID, writer io.Writer) *Recording {
	set := &recordingSet{}
	if leg := e.findLeg(legID); leg != nil {
		set = leg.recordings
	}
	recording := &Recording{set: set, writer: writer, startedAt: time.Now()}
	set.mutex.Lock()
	defer set.mutex.Unlock()
	set.recordings = append(set.recordings, recording)
	return recording
}

// Stop ends the recording and returns its first write error. Nothing is written after it returns.
func (r *Recording) Stop() error {
	r.set.mutex.Lock()
	defer r.set.mutex.Unlock()
	r.set.recordings = slices.DeleteFunc(r.set.recordings, func(other *Recording) bool { return other == r })
	return r.err
}

func (s *recordingSet) writeFrame(frame frame) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for _, recording := range s.recordings {
		if recording.err == nil {
			recording.err = recording.writeFrame(frame, time.Since(recording.startedAt))
		}
	}
}

func (r *Recording) writeFrame(frame frame, elapsed time.Duration) error {
	clockGapTicks := convertToTicks(elapsed, audioClockRate) - r.offsetTicks
	gapTicks := int64(int32(frame.timestamp - r.lastTimestamp))
	if !r.hasFrames || max(gapTicks-clockGapTicks, clockGapTicks-gapTicks) > maxRecordingSkewTicks {
		gapTicks = clockGapTicks
	}
	if r.hasFrames && gapTicks < minRecordGapTicks {
		return nil
	}
	r.hasFrames, r.lastTimestamp = true, frame.timestamp
	r.offsetTicks += gapTicks

	encoding, payload := encodingOpus, frame.opus
	if frame.narrowband != nil {
		encoding, payload = encodingNarrowbandPCM, audio.AppendPCM(nil, frame.narrowband)
	}
	header := recordHeader{Encoding: encoding, GapTicks: uint32(gapTicks), PayloadSize: uint16(len(payload))}
	record, err := binary.Append(nil, binary.BigEndian, header)
	if err != nil {
		return fmt.Errorf("encode record header: %w", err)
	}
	if _, err := r.writer.Write(append(record, payload...)); err != nil {
		return fmt.Errorf("write record: %w", err)
	}
	return nil
}

// DecodeRecording returns the audio of a recording. Sample 0 is the moment of StartRecording.
func DecodeRecording(reader io.Reader) (audio.Clip, error) {
	decoder := recordingDecoder{opus: opusDecoder{sampleRate: audio.WidebandRate}}
	for {
		var header recordHeader
		if err := binary.Read(reader, binary.BigEndian, &header); errors.Is(err, io.EOF) {
			return decoder.clip, nil
		} else if err != nil {
			return nil, fmt.Errorf("read record header: %w", err)
		}
		payload := make([]byte, header.PayloadSize)
		if _, err := io.ReadFull(reader, payload); err != nil {
			return nil, fmt.Errorf("read record payload of %d bytes: %w", header.PayloadSize, err)
		}
		if err := decoder.appendRecord(header, payload); err != nil {
			return nil, err
		}
	}
}

type recordingDecoder struct {
	opus        opusDecoder
	upsampler   audio.Upsampler
	offsetTicks int64
	clip        audio.Clip
}

func (d *recordingDecoder) appendRecord(header recordHeader, payload []byte) error {
	d.offsetTicks += int64(header.GapTicks)
	if d.offsetTicks > convertToTicks(maxRecordingDuration, audioClockRate) {
		return fmt.Errorf("recording is longer than %s", maxRecordingDuration)
	}
	startIndex := int(d.offsetTicks / ticksPerWideband)
	switch header.Encoding {
	case encodingOpus:
		d.concealLoss(startIndex, payload)
		d.writeSamples(startIndex, d.opus.decode(payload))
	case encodingNarrowbandPCM:
		d.writeSamples(startIndex, d.upsampler.Upsample(audio.DecodePCM(payload)))
	default:
		return fmt.Errorf("record has unknown encoding %d", header.Encoding)
	}
	return nil
}

// concealLoss fills a short gap before startIndex, where nextPacket begins.
func (d *recordingDecoder) concealLoss(startIndex int, nextPacket []byte) {
	if startIndex-len(d.clip) > maxConcealedSamples {
		return
	}
	for startIndex-len(d.clip) >= 2*widebandFrameSamples {
		d.clip = append(d.clip, d.opus.conceal(nil)...)
	}
	if startIndex-len(d.clip) >= widebandFrameSamples {
		d.clip = append(d.clip, d.opus.conceal(nextPacket)...)
	}
}

// writeSamples pads the clip with silence, or truncates it, so that samples begin at startIndex.
func (d *recordingDecoder) writeSamples(startIndex int, samples []int16) {
	d.clip = append(d.clip, make([]int16, max(0, startIndex-len(d.clip)))...)
	d.clip = append(d.clip[:startIndex], samples...)
}
