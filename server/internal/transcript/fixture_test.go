package transcript_test

import (
	"context"
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/audio/audiotest"
	"ringwell/internal/media/mediatest"
	"ringwell/internal/organization"
	"ringwell/internal/speech"
	"ringwell/internal/spool"
	"ringwell/internal/testutil"
	"ringwell/internal/testutil/calltest"
)

// engineFunc adapts a function to speech.Engine.
type engineFunc func(context.Context, speech.Request) ([]speech.Phrase, error)

func (recognize engineFunc) Recognize(ctx context.Context, request speech.Request) ([]speech.Phrase, error) {
	return recognize(ctx, request)
}

func withEngine(engine speech.Engine) testutil.Option {
	return func(setup *testutil.Setup) { setup.Options.SpeechEngine = engine }
}

// withToneEngine transcribes each tone of a recording as one phrase, so that a transcript shows which audio it was made from.
var withToneEngine = withEngine(engineFunc(func(_ context.Context, request speech.Request) (phrases []speech.Phrase, _ error) {
	for _, toneHz := range audiotest.DetectFrequencies(request.Clip) {
		phrases = append(phrases, speech.Phrase{Text: describeTone(toneHz)})
	}
	return phrases, nil
}))

func describeTone(toneHz int) string {
	return fmt.Sprintf("Tone %d", toneHz)
}

func enableTranscription(t testing.TB, f *calltest.Fixture) *calltest.Fixture {
	t.Helper()
	f.UpdateOrganization(t, func(tenant *organization.Organization) { tenant.TranscriptionEnabled = true })
	return f
}

// party is one side of an answered call.
type party struct {
	*calltest.Device
	phone  *mediatest.Phone
	callID uuid.UUID
}

func answerCall(t testing.TB, device *calltest.Device) party {
	t.Helper()
	callID := device.Answer(t)
	return party{Device: device, callID: callID, phone: device.ConnectMedia(t)}
}

// connectColleagues returns once Mei and Ben hear each other.
func connectColleagues(t testing.TB, f *calltest.Fixture) (mei, ben party) {
	t.Helper()
	mei = party{Device: f.Mei, callID: f.Mei.StartCall(t, f.Ben.ToTarget())}
	mei.phone = f.Mei.ConnectMedia(t)
	ben = answerCall(t, f.Ben)
	mediatest.WaitForFrequencies(t, ben.phone, calltest.MeiToneHz)
	mediatest.WaitForFrequencies(t, mei.phone, calltest.BenToneHz)
	return mei, ben
}

// connectTranscribedColleagues is connectColleagues with transcription on. It also waits for the first period.
func connectTranscribedColleagues(t testing.TB) (f *calltest.Fixture, mei, ben party) {
	t.Helper()
	f = enableTranscription(t, calltest.Start(t, withToneEngine))
	mei, ben = connectColleagues(t, f)
	waitForOpenPeriod(t, f)
	return f, mei, ben
}

// waitForOpenPeriod waits until a period that starts at the current time has its rows and is being stored.
func waitForOpenPeriod(t testing.TB, f *calltest.Fixture) {
	t.Helper()
	testutil.WaitUntil(t, "the period is open", func() bool { return f.Server.FakeClock.HasTimer(spool.FlushInterval) })
}

func getTranscript(t testing.TB, client *testutil.Client, callID uuid.UUID) apitypes.Transcript {
	t.Helper()
	return testutil.Decode[apitypes.Transcript](t, client.Get(t, calltest.GetPath(callID, "/transcript")), http.StatusOK)
}

func countRecordings(t testing.TB, server *testutil.Server) (recordingCount int64) {
	t.Helper()
	require.NoError(t, server.DB.Table("transcript_recordings").Count(&recordingCount).Error)
	return recordingCount
}

// waitForTranscript returns the party's transcript once no recording remains.
func (p party) waitForTranscript(t testing.TB, server *testutil.Server) apitypes.Transcript {
	t.Helper()
	testutil.WaitUntil(t, "every recording is transcribed", func() bool { return countRecordings(t, server) == 0 })
	return getTranscript(t, p.Client, p.callID)
}

// listLines returns each segment as "speaker: text".
func listLines(segments []apitypes.TranscriptSegment) (lines []string) {
	for _, segment := range segments {
		lines = append(lines, segment.Speaker+": "+segment.Text)
	}
	return lines
}

func (p party) describeLine(toneHz int) string {
	return p.User.Name + ": " + describeTone(toneHz)
}
