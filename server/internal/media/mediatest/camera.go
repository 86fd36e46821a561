package mediatest

import (
	"fmt"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/pion/rtp"
	"github.com/pion/webrtc/v4"
	"github.com/stretchr/testify/require"
)

const (
	videoFrameInterval = 50 * time.Millisecond
	videoFrameTicks    = 4500
	// A test frame is a VP8 descriptor that starts a partition, a frame tag and the sender's label.
	vp8StartDescriptor = 0x10
	vp8InterframeFlag  = 0x01
	videoHeaderSize    = 2
)

// VideoFrame is a frame that a phone received.
type VideoFrame struct {
	Label      string
	IsKeyframe bool
}

// Camera sends labelled frames in VP8 packets, with a keyframe only on request, and keeps the frames of other cameras.
type Camera struct {
	t                    testing.TB
	track                *webrtc.TrackLocalStaticRTP
	keyframeRequestCount atomic.Int64

	mutex           sync.Mutex
	framesByTrackID map[string][]VideoFrame
}

func newCamera(t testing.TB) *Camera {
	track, err := webrtc.NewTrackLocalStaticRTP(vp8Codec.RTPCodecCapability, "camera", "phone")
	require.NoError(t, err)
	return &Camera{t: t, track: track, framesByTrackID: make(map[string][]VideoFrame)}
}

// StartCamera sends frames that carry label until the test ends.
func (c *Camera) StartCamera(label string) {
	var frameCount, servedRequestCount int64
	runPeriodically(c.t, videoFrameInterval, func() {
		frameCount++
		frameTag := byte(vp8InterframeFlag)
		if requestCount := c.keyframeRequestCount.Load(); requestCount > servedRequestCount {
			frameTag, servedRequestCount = 0, requestCount
		}
		writePacket(c.t, c.track, &rtp.Packet{
			Header:  rtp.Header{Version: 2, Marker: true, SequenceNumber: uint16(frameCount), Timestamp: uint32(frameCount * videoFrameTicks)},
			Payload: append([]byte{vp8StartDescriptor, frameTag}, label...),
		})
	})
}

// ListVideoFrames returns the frames received on video slot slotIndex, oldest first.
func (c *Camera) ListVideoFrames(slotIndex int) []VideoFrame {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return slices.Clone(c.framesByTrackID[fmt.Sprintf("video-%d", slotIndex)])
}

func (c *Camera) receiveVideo(trackID string, packet *rtp.Packet) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	frame := VideoFrame{Label: string(packet.Payload[videoHeaderSize:]), IsKeyframe: packet.Payload[1]&vp8InterframeFlag == 0}
	c.framesByTrackID[trackID] = append(c.framesByTrackID[trackID], frame)
}
