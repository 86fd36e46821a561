//go:build interop

package transcript_test

import (
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/audio"
	"ringwell/internal/config"
	"ringwell/internal/media/mediatest"
	"ringwell/internal/searchtext"
	"ringwell/internal/testutil"
	"ringwell/internal/testutil/calltest"
)

// recognitionTimeout allows for pocketsphinx running at the lowest priority on a busy machine.
const recognitionTimeout = 8 * time.Minute

// benchmarkSentences are what colleagues and customers say at a front desk.
var benchmarkSentences = []string{
	"There is a mistake on the second page of the invoice",
	"I will send you a corrected copy before noon on Friday",
	"The delivery was supposed to arrive on Tuesday morning",
	"Could you tell me the order number printed on the box",
	"We need another forty chairs for the new office",
	"Please ask the manager to call me back this afternoon",
	"The total comes to nine hundred dollars including tax",
	"Our technician can visit you next week if that works",
	"I would like to move my appointment to a later date",
	"The payment left our bank account three days ago",
	"Two of the lamps were broken when we opened the package",
	"Let me check with the warehouse and get back to you",
}

func withPocketsphinx(setup *testutil.Setup) {
	setup.Config.SpeechEngine = config.SpeechEnginePocketsphinx
}

func synthesizeSpeech(t testing.TB, sentences ...string) (speech audio.Clip) {
	t.Helper()
	path := filepath.Join(t.TempDir(), "sentence.wav")
	for _, sentence := range sentences {
		require.NoError(t, exec.CommandContext(t.Context(), "flite", "-voice", "rms", "-t", sentence, "-o", path).Run())
		file, err := os.ReadFile(path)
		require.NoError(t, err)
		clip, err := audio.DecodeWAV(file)
		require.NoError(t, err)
		speech = slices.Concat(speech, audio.GenerateSilence(time.Second), clip)
	}
	return append(speech, audio.GenerateSilence(time.Second)...)
}

// transcribeOutsideCall has Ben speak over Opus and the customer over G.711, and returns the text by speaker.
func transcribeOutsideCall(t testing.TB, benSpeech, customerSpeech audio.Clip) (benText, customerText string) {
	t.Helper()
	f := enableTranscription(t, calltest.StartWithTrunk(t, withPocketsphinx))
	customerPhone := f.Carrier.ConnectPhone(f.Carrier.CallCompany(f.AddRoutedNumber(t, f.Ben)))
	customerPhone.SetTone(0)
	callID := f.Ben.Answer(t)
	benPhone := mediatest.NewPhone(t, mediatest.PhoneOptions{})
	f.Ben.AnswerOffer(t, benPhone)
	testutil.WaitUntil(t, "Ben's media is connected", func() bool { return benPhone.CountAudioPackets() > 0 })

	benPhone.Speak(benSpeech)
	customerPhone.Speak(customerSpeech)
	require.Eventually(t, func() bool { return !benPhone.IsSpeaking() && !customerPhone.IsSpeaking() },
		max(benSpeech.Duration(), customerSpeech.Duration())+mediatest.Timeout, mediatest.PollInterval)
	f.Ben.End(t, callID)

	textBySpeaker := map[string]string{}
	for _, segment := range waitForRecognition(t, f, callID).Segments {
		textBySpeaker[segment.Speaker] += segment.Text + " "
	}
	return textBySpeaker[f.Ben.User.Name], textBySpeaker[calltest.CustomerNumber]
}

func waitForRecognition(t testing.TB, f *calltest.Fixture, callID uuid.UUID) apitypes.Transcript {
	t.Helper()
	require.Eventually(t, func() bool { return countRecordings(t, f.Server) == 0 }, recognitionTimeout, mediatest.PollInterval)
	found := getTranscript(t, f.Ben.Client, callID)
	require.Equal(t, apitypes.TranscriptStatusReady, found.Status)
	return found
}

func TestInteropPocketsphinx_FindsEachSentenceUnderItsSpeaker(t *testing.T) {
	benText, customerText := transcribeOutsideCall(t,
		synthesizeSpeech(t, "We received your invoice this morning"),
		synthesizeSpeech(t, "Please ask the manager to call me back this afternoon"))

	assert.Contains(t, benText, "invoice")
	assert.Contains(t, customerText, "afternoon")
	assert.NotContains(t, customerText, "invoice")
}

// BenchmarkWordErrorRate speaks the same sentences into both sides of a real call. Run it with -benchtime=1x.
func BenchmarkWordErrorRate(b *testing.B) {
	speech := synthesizeSpeech(b, benchmarkSentences...)
	expectedWords := searchtext.Tokenize(strings.Join(benchmarkSentences, " "))
	for b.Loop() {
		opusText, g711Text := transcribeOutsideCall(b, speech, speech)

		b.ReportMetric(float64(len(expectedWords)), "words")
		b.ReportMetric(100*measureWordErrorRate(expectedWords, searchtext.Tokenize(opusText)), "%WER-Opus")
		b.ReportMetric(100*measureWordErrorRate(expectedWords, searchtext.Tokenize(g711Text)), "%WER-G.711")
	}
}

// measureWordErrorRate returns the Levenshtein distance in words, divided by the number of expected words.
func measureWordErrorRate(expected, actual []string) float64 {
	distances := make([]int, len(actual)+1)
	for index := range distances {
		distances[index] = index
	}
	for _, expectedWord := range expected {
		previous := slices.Clone(distances)
		distances[0]++
		for index, actualWord := range actual {
			substitution := previous[index]
			if expectedWord != actualWord {
				substitution++
			}
			distances[index+1] = min(substitution, previous[index+1]+1, distances[index]+1)
		}
	}
	return float64(distances[len(actual)]) / float64(len(expected))
}
