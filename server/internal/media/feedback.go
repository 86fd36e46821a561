package media

import (
	"errors"
	"io"
	"time"

	"github.com/pion/interceptor"
	"github.com/pion/rtcp"
)

const (
	minKeyframeInterval = 500 * time.Millisecond
	// congestedFractionLost is the audio loss, about 10%, from which a phone stops receiving video.
	congestedFractionLost = 26
)

// feedback is what a phone reported about one slot.
type feedback struct {
	hasReport     bool
	fractionLost  uint8
	needsKeyframe bool
}

type rtcpReader interface {
	ReadRTCP() ([]rtcp.Packet, interceptor.Attributes, error)
}

// readRTCP runs until the connection closes.
func (e *webrtcEndpoint) readRTCP(reader rtcpReader, handlePackets func([]rtcp.Packet)) {
	for {
		packets, _, err := reader.ReadRTCP()
		if err != nil {
			if !errors.Is(err, io.EOF) && !errors.Is(err, io.ErrClosedPipe) {
				e.leg.logger.Debug("stop reading RTCP", "error", err)
			}
			return
		}
		handlePackets(packets)
	}
}

// summarizeFeedback extracts what concerns ssrc from a compound packet, which may describe other slots too.
func summarizeFeedback(packets []rtcp.Packet, ssrc uint32) feedback {
	var summary feedback
	var blocks []rtcp.ReceptionReport
	for _, packet := range packets {
		switch packet := packet.(type) {
		case *rtcp.ReceiverReport:
			blocks = append(blocks, packet.Reports...)
		case *rtcp.SenderReport:
			blocks = append(blocks, packet.Reports...)
		case *rtcp.PictureLossIndication:
			summary.needsKeyframe = summary.needsKeyframe || packet.MediaSSRC == ssrc
		}
	}
	for _, block := range blocks {
		if block.SSRC == ssrc {
			summary.hasReport, summary.fractionLost = true, block.FractionLost
		}
	}
	return summary
}

func (e *webrtcEndpoint) handleAudioFeedback(source *leg, feedback feedback) {
	if !feedback.hasReport {
		return
	}
	if source != e.leg {
		source.audioLoss.reportLoss(feedback.fractionLost, time.Now())
	}
	if feedback.fractionLost >= congestedFractionLost {
		e.video.pause()
	}
}

func handleVideoFeedback(source *leg, feedback feedback) {
	if feedback.hasReport {
		source.videoLoss.reportLoss(feedback.fractionLost, time.Now())
	}
	if feedback.needsKeyframe {
		source.endpoint.requestKeyframe()
	}
}

// requestKeyframe asks the phone for a keyframe, at most once per minKeyframeInterval.
func (e *webrtcEndpoint) requestKeyframe() {
	now, requestedAt := time.Now(), e.keyframeRequestedAt.Load()
	if requestedAt != nil && now.Sub(*requestedAt) < minKeyframeInterval {
		return
	}
	if !e.keyframeRequestedAt.CompareAndSwap(requestedAt, &now) {
		return
	}
	request := &rtcp.PictureLossIndication{MediaSSRC: e.relay.videoSSRC.Load()}
	if err := e.connection.WriteRTCP([]rtcp.Packet{request}); err != nil {
		e.leg.logger.Debug("request keyframe", "error", err)
	}
}
