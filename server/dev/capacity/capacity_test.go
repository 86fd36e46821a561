package capacity_test

import (
	"flag"
	"fmt"
	"os"
	"slices"
	"strconv"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/pion/rtp"
	"github.com/stretchr/testify/require"

	"ringwell/internal/media/mediatest"
)

const (
	warmUpDuration = 3 * time.Second
	windowDuration = 20 * time.Second
	frameDuration  = 20 * time.Millisecond
	// maxLateness is the extra delay from which a frame counts as lost, since a phone would have concealed it.
	maxLateness    = 100 * time.Millisecond
	audioClockRate = 48000
	// clockTicksPerSecond is the unit of CPU time in /proc on Linux.
	clockTicksPerSecond = 100
)

var callCounts = flag.String("calls", "160,200,240,320", "comma-separated numbers of simultaneous calls")

// stream records when each frame reached one phone.
type stream struct {
	mutex    sync.Mutex
	arrivals []arrival
}

type arrival struct {
	mediaTime  time.Duration
	receivedAt time.Time
}

func (s *stream) recordPacket(packet *rtp.Packet) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.arrivals = append(s.arrivals, arrival{mediaTime: time.Duration(packet.Timestamp) * time.Second / audioClockRate, receivedAt: time.Now()})
}

func (s *stream) hasStarted() bool {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return len(s.arrivals) > 0
}

// listDelays returns the lateness of each frame that was due in the window, relative to the stream's fastest frame.
func (s *stream) listDelays(windowStart time.Time) (delays []time.Duration) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	getOrigin := func(frame arrival) time.Time { return frame.receivedAt.Add(-frame.mediaTime) }
	origin := getOrigin(slices.MinFunc(s.arrivals, func(a, b arrival) int { return getOrigin(a).Compare(getOrigin(b)) }))
	for _, frame := range s.arrivals {
		dueAt := origin.Add(frame.mediaTime)
		if offset := dueAt.Sub(windowStart); offset >= 0 && offset < windowDuration {
			delays = append(delays, frame.receivedAt.Sub(dueAt))
		}
	}
	return delays
}

// BenchmarkCallsPerCore needs Linux, three cores and -benchtime=1x.
func BenchmarkCallsPerCore(b *testing.B) {
	for countText := range strings.SplitSeq(*callCounts, ",") {
		b.Run(countText, func(b *testing.B) {
			callCount, err := strconv.Atoi(countText)
			require.NoError(b, err)
			server := startServer(b)
			streams := startCalls(b, server, callCount)
			time.Sleep(warmUpDuration)

			windowStart, startCPUTime := time.Now(), readCPUTime(b, server.processID)
			time.Sleep(windowDuration)
			b.ReportMetric(100*float64(readCPUTime(b, server.processID)-startCPUTime)/float64(time.Since(windowStart)), "%CPU")
			b.ReportMetric(readResidentMiB(b, server.processID), "MiB")
			time.Sleep(2 * maxLateness)
			reportDelivery(b, streams, windowStart)
		})
	}
}

// startCalls returns once every phone receives audio.
func startCalls(b *testing.B, server *server, callCount int) (streams []*stream) {
	for range callCount {
		bridgeID, pair := uuid.New(), []*stream{{}, {}}
		for _, stream := range pair {
			server.connectPhone(b, mediatest.NewPhone(b, mediatest.PhoneOptions{ToneHz: 900, OnAudioPacket: stream.recordPacket}), bridgeID)
		}
		streams = append(streams, pair...)
	}
	require.Eventually(b, func() bool {
		return !slices.ContainsFunc(streams, func(stream *stream) bool { return !stream.hasStarted() })
	}, mediatest.Timeout, mediatest.PollInterval)
	return streams
}

func reportDelivery(b *testing.B, streams []*stream, windowStart time.Time) {
	var delays []time.Duration
	for _, stream := range streams {
		delays = append(delays, stream.listDelays(windowStart)...)
	}
	slices.Sort(delays)
	timelyCount, _ := slices.BinarySearch(delays, maxLateness)
	expectedCount := len(streams) * int(windowDuration/frameDuration)
	b.ReportMetric(100*float64(expectedCount-timelyCount)/float64(expectedCount), "%lost-or-late")
	b.ReportMetric(delays[len(delays)*99/100].Seconds()*1000, "ms-p99-delay")
	b.ReportMetric(0, "ns/op")
}

// readProcessField returns a numeric field of /proc/PID/stat, numbered as in proc(5).
func readProcessField(b *testing.B, processID, fieldNumber int) int {
	stat, err := os.ReadFile(fmt.Sprintf("/proc/%d/stat", processID))
	require.NoError(b, err)
	const firstFieldAfterName = 3
	fields := strings.Fields(string(stat[strings.LastIndexByte(string(stat), ')')+1:]))
	value, err := strconv.Atoi(fields[fieldNumber-firstFieldAfterName])
	require.NoError(b, err)
	return value
}

func readCPUTime(b *testing.B, processID int) time.Duration {
	const userTimeField, systemTimeField = 14, 15
	ticks := readProcessField(b, processID, userTimeField) + readProcessField(b, processID, systemTimeField)
	return time.Duration(ticks) * time.Second / clockTicksPerSecond
}

func readResidentMiB(b *testing.B, processID int) float64 {
	const residentPagesField = 24
	return float64(readProcessField(b, processID, residentPagesField)*os.Getpagesize()) / (1 << 20)
}
