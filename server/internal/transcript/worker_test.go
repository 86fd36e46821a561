package transcript_test

import (
	"bytes"
	"context"
	"errors"
	"os"
	"path/filepath"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/audio"
	"ringwell/internal/speech"
	"ringwell/internal/testutil"
	"ringwell/internal/testutil/accounttest"
	"ringwell/internal/testutil/calltest"
	"ringwell/internal/transcript"
)

const voicemailToneHz = 700

var (
	voicemailClip = audio.GenerateTone(time.Second, voicemailToneHz)
	// withUnreachableEngine leaves a recording waiting for its next attempt.
	withUnreachableEngine = withEngine(engineFunc(func(context.Context, speech.Request) ([]speech.Phrase, error) {
		return nil, errors.New("connection refused")
	}))
)

// voicemailFixture is a server on which a customer has left one voicemail.
type voicemailFixture struct {
	server    *testutil.Server
	owner     *testutil.Client
	socket    *testutil.Socket
	callID    uuid.UUID
	voicemail transcript.Voicemail
}

func leaveVoicemail(t *testing.T, options ...testutil.Option) voicemailFixture {
	t.Helper()
	server := testutil.StartServer(t, options...)
	accounts := accounttest.CreateOrganization(t, server.DB, 1)
	owner := calltest.Connect(t, server, accounts.Users[0], 0)
	f := voicemailFixture{server: server, owner: owner.Client, socket: owner.Socket, callID: uuid.New()}
	f.voicemail = transcript.Voicemail{
		OrganizationID: accounts.Organization.ID, CallID: f.callID, UserID: owner.User.ID, CallerNumber: calltest.CustomerNumber, Clip: voicemailClip,
	}
	require.NoError(t, server.Transcripts.SubmitVoicemail(t.Context(), f.voicemail))
	return f
}

// runWorker advances the clock by delay, and returns the transcript after the due recordings have had an attempt.
func (f voicemailFixture) runWorker(t *testing.T, delay time.Duration) apitypes.Transcript {
	t.Helper()
	require.NoError(t, f.server.Jobs.RunNow(t.Context(), transcript.JobName))
	f.server.FakeClock.Advance(delay)
	require.NoError(t, f.server.Jobs.RunNow(t.Context(), transcript.JobName))
	return getTranscript(t, f.owner, f.callID)
}

func (f voicemailFixture) listAudioFiles(t *testing.T) (paths []string) {
	t.Helper()
	require.NoError(t, filepath.WalkDir(filepath.Join(f.server.Config.DataDirectory, "recordings"), func(path string, entry os.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			paths = append(paths, path)
		}
		return err
	}))
	return paths
}

// simulateCrash leaves the recording as a server does that dies during attempt number attemptCount.
func (f voicemailFixture) simulateCrash(t *testing.T, attemptCount int) {
	t.Helper()
	f.runWorker(t, 0)
	leaseEnd := f.server.FakeClock.Now().Add(16 * time.Minute)
	require.NoError(t, f.server.DB.Exec("UPDATE transcript_recordings SET attempt_count = ?, next_attempt_at = ?", attemptCount, leaseEnd).Error)
	f.server.Restart(t, withToneEngine)
}

func TestSubmitVoicemail_GivesATranscriptWithTheCallerAndASummary(t *testing.T) {
	f := leaveVoicemail(t, withToneEngine)

	found := f.runWorker(t, 0)

	text := describeTone(voicemailToneHz)
	segments := []apitypes.TranscriptSegment{{Speaker: calltest.CustomerNumber, SpeakerNumber: new(calltest.CustomerNumber), Text: text}}
	assert.Equal(t, apitypes.Transcript{
		ID: found.ID, CallID: f.callID, Status: apitypes.TranscriptStatusReady, Segments: segments, Summary: &text, SummarySegments: segments,
	}, found)
}

func TestSubmitVoicemail_AddsNothingWhenRepeated(t *testing.T) {
	f := leaveVoicemail(t, withToneEngine)
	first := f.runWorker(t, 0)

	require.NoError(t, f.server.Transcripts.SubmitVoicemail(t.Context(), f.voicemail))

	assert.Equal(t, first, f.runWorker(t, 0))
}

func TestWorker_TellsTheOwnerWhenTheTranscriptIsReady(t *testing.T) {
	f := leaveVoicemail(t, withToneEngine)

	update := testutil.Receive[apitypes.TranscriptUpdateEvent](t, f.socket, "transcript:update")

	assert.Equal(t, f.callID, update.CallID)
	assert.Equal(t, apitypes.TranscriptStatusReady, update.Status)
}

func TestWorker_KeepsWaitingAudioEncrypted(t *testing.T) {
	f := leaveVoicemail(t, withUnreachableEngine)

	paths := f.listAudioFiles(t)

	require.Len(t, paths, 1)
	stored, err := os.ReadFile(paths[0])
	require.NoError(t, err)
	assert.False(t, bytes.Contains(stored, voicemailClip[:32].EncodePCM()))
}

func TestWorker_DeletesAudioOnceTranscribed(t *testing.T) {
	f := leaveVoicemail(t, withToneEngine)

	f.runWorker(t, 0)

	assert.Empty(t, f.listAudioFiles(t))
}

func TestWorker_FailsTheTranscriptWithoutAnEngine(t *testing.T) {
	f := leaveVoicemail(t)

	assert.Equal(t, apitypes.TranscriptStatusFailed, f.runWorker(t, 0).Status)
}

func TestWorker_DeletesTheAudioOfAFailedTranscript(t *testing.T) {
	f := leaveVoicemail(t)

	f.runWorker(t, 0)

	assert.Empty(t, f.listAudioFiles(t))
}

func TestWorker_RetriesAfterAnOutageOfTheEngine(t *testing.T) {
	f := leaveVoicemail(t, withUnreachableEngine)
	require.Equal(t, apitypes.TranscriptStatusPending, f.runWorker(t, 0).Status)
	f.server.Restart(t, withToneEngine)

	assert.Equal(t, apitypes.TranscriptStatusReady, f.runWorker(t, time.Minute).Status)
}

func TestWorker_FailsTheTranscriptAfterFiveAttempts(t *testing.T) {
	f := leaveVoicemail(t, withUnreachableEngine)
	var statuses []apitypes.TranscriptStatus

	for range 4 {
		statuses = append(statuses, f.runWorker(t, time.Hour).Status)
	}

	assert.Equal(t, []apitypes.TranscriptStatus{"pending", "pending", "pending", "failed"}, statuses)
}

func TestWorker_RepeatsAnAttemptThatACrashInterrupted(t *testing.T) {
	f := leaveVoicemail(t, withUnreachableEngine)
	f.simulateCrash(t, 1)

	assert.Equal(t, apitypes.TranscriptStatusReady, f.runWorker(t, 16*time.Minute).Status)
}

func TestWorker_FailsTheTranscriptWhenEveryAttemptCrashed(t *testing.T) {
	f := leaveVoicemail(t, withUnreachableEngine)
	f.simulateCrash(t, 5)

	assert.Equal(t, apitypes.TranscriptStatusFailed, f.runWorker(t, 16*time.Minute).Status)
}

func TestWorker_FailsTheTranscriptWhenACrashLostTheAudio(t *testing.T) {
	f := leaveVoicemail(t, withUnreachableEngine)
	f.simulateCrash(t, 0)
	require.NoError(t, os.Remove(f.listAudioFiles(t)[0]))

	assert.Equal(t, apitypes.TranscriptStatusFailed, f.runWorker(t, 16*time.Minute).Status)
}

func TestWorker_ResumesAtOnceAfterAShutdownDuringRecognition(t *testing.T) {
	var isRecognizing atomic.Bool
	f := leaveVoicemail(t, withEngine(engineFunc(func(ctx context.Context, _ speech.Request) ([]speech.Phrase, error) {
		isRecognizing.Store(true)
		<-ctx.Done()
		return nil, ctx.Err()
	})))
	testutil.WaitUntil(t, "recognition starts", isRecognizing.Load)

	f.server.Restart(t, withToneEngine)

	assert.Equal(t, apitypes.TranscriptStatusReady, f.runWorker(t, 0).Status)
}

func TestDeleteVoicemailTranscript_DiscardsAudioThatStillWaits(t *testing.T) {
	f := leaveVoicemail(t, withUnreachableEngine)
	f.runWorker(t, 0)

	require.NoError(t, f.server.Transcripts.DeleteVoicemailTranscript(t.Context(), f.server.DB, f.callID))

	f.server.FakeClock.Advance(time.Minute)
	require.NoError(t, f.server.Jobs.RunNow(t.Context(), transcript.JobName))
	assert.Empty(t, f.listAudioFiles(t))
}
