package media

import (
	"sync"
	"sync/atomic"
	"time"

	"github.com/pion/interceptor"
	"github.com/pion/rtcp"
)

const (
	// lossReportLifetime exceeds the longest interval, 7.5 s, between a phone's audio receiver reports.
	lossReportLifetime = 8 * time.Second
	// maxVideoBitrate keeps four received streams within a mobile downlink.
	maxVideoBitrate = 800_000
)

// lossTracker holds the highest recent RTCP fraction lost, in units of 1/256.
type lossTracker struct {
	mutex        sync.Mutex
	fractionLost uint8
	reportedAt   time.Time
}

func (t *lossTracker) reportLoss(fractionLost uint8, now time.Time) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	// A lower figure replaces one at half its lifetime, so that steady loss never expires between reports.
	if fractionLost >= t.fractionLost || now.Sub(t.reportedAt) > lossReportLifetime/2 {
		t.fractionLost, t.reportedAt = fractionLost, now
	}
}

func (t *lossTracker) getLoss(now time.Time) uint8 {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	if now.Sub(t.reportedAt) > lossReportLifetime {
		return 0
	}
	return t.fractionLost
}

// lossRelay raises the loss in the server's reports to a phone to that of the phone's worst receiver.
// A sender enables Opus FEC and lowers its video bitrate only when reports show loss, and the server's
// own reports cover the sender's link alone.
type lossRelay struct {
	interceptor.NoOp
	leg       *leg
	videoSSRC atomic.Uint32
}

// NewInterceptor implements interceptor.Factory. A relay serves one peer connection.
func (r *lossRelay) NewInterceptor(string) (interceptor.Interceptor, error) {
	return r, nil
}

// BindRTCPWriter implements interceptor.Interceptor.
func (r *lossRelay) BindRTCPWriter(writer interceptor.RTCPWriter) interceptor.RTCPWriter {
	return interceptor.RTCPWriterFunc(func(packets []rtcp.Packet, attributes interceptor.Attributes) (int, error) {
		for _, packet := range packets {
			if report, isReport := packet.(*rtcp.ReceiverReport); isReport {
				packets = append(packets, r.amendReport(report)...)
			}
		}
		return writer.Write(packets, attributes)
	})
}

// amendReport raises the loss in report, and returns the bitrate limit to send with a report on video.
func (r *lossRelay) amendReport(report *rtcp.ReceiverReport) (limits []rtcp.Packet) {
	for index := range report.Reports {
		block, tracker := &report.Reports[index], &r.leg.audioLoss
		if block.SSRC == r.videoSSRC.Load() {
			tracker = &r.leg.videoLoss
			limits = append(limits, &rtcp.ReceiverEstimatedMaximumBitrate{
				SenderSSRC: report.SSRC, Bitrate: maxVideoBitrate, SSRCs: []uint32{block.SSRC},
			})
		}
		block.FractionLost = max(block.FractionLost, tracker.getLoss(time.Now()))
	}
	return limits
}
