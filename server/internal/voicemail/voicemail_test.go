package voicemail_test

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/audio"
	"ringwell/internal/audio/audiotest"
	"ringwell/internal/call"
	"ringwell/internal/call/pbx"
	"ringwell/internal/media/mediatest"
	"ringwell/internal/reachability"
	"ringwell/internal/testutil"
	"ringwell/internal/testutil/calltest"
)

const (
	greetingToneHz        = 2100
	shortGreetingDuration = time.Second
)

// storeMissedCall gives Ben a call from the customer that ended with reason, and message as its voicemail.
func storeMissedCall(t *testing.T, f *calltest.Fixture, reason apitypes.CallEndReason, message audio.Clip) (callID uuid.UUID) {
	t.Helper()
	record := f.BuildMissedCall()
	record.EndReason = reason
	record.StartedAt = time.Date(2027, time.January, 11, 14, 5, 0, 0, time.UTC)
	require.NoError(t, f.Server.CallHistory.Save(t.Context(), record))
	require.NoError(t, f.Server.Voicemail.ConcludeMissedCall(t.Context(), record, message))
	return record.CallID
}

func storeVoicemail(t *testing.T, f *calltest.Fixture) (callID uuid.UUID) {
	t.Helper()
	return storeMissedCall(t, f, apitypes.CallEndReasonNoAnswer, audio.GenerateTone(3*time.Second, calltest.CustomerToneHz))
}

func saveGreeting(t *testing.T, f *calltest.Fixture, duration time.Duration) {
	t.Helper()
	require.NoError(t, f.Server.Voicemail.SaveGreeting(t.Context(), f.Ben.User.ID, audio.GenerateTone(duration, greetingToneHz)))
}

// downloadFrequencies returns the tones in the last half second of the audio at path.
func downloadFrequencies(t *testing.T, device *calltest.Device, path string) []int {
	t.Helper()
	response := device.Get(t, path)
	response.RequireStatus(t, http.StatusOK)
	clip, err := audio.DecodeWAV(response.Body)
	require.NoError(t, err)
	return audiotest.DetectFrequencies(clip[len(clip)-audio.CountSamples(500*time.Millisecond):])
}

func TestVoicemail_PlaysThePersonalGreeting(t *testing.T) {
	f := calltest.Start(t)
	saveGreeting(t, f, mediatest.Timeout)
	f.Ben.EnableDoNotDisturb(t)

	f.Mei.StartCall(t, f.Ben.ToTarget())

	mediatest.WaitForFrequencies(t, f.Mei.ConnectMedia(t), greetingToneHz)
}

func TestVoicemail_RecordsTheCallerAfterTheGreeting(t *testing.T) {
	t.Parallel()
	v := startVoicemail(t)

	v.Mei.End(t, v.meiCallID)

	require.NotNil(t, v.Ben.WaitForHistory(t).Call.Voicemail)
	assert.Contains(t, downloadFrequencies(t, v.Ben, calltest.GetPath(v.missedCallID, "/voicemail")), calltest.MeiToneHz)
}

func TestVoicemail_AppearsUnheardInTheHistory(t *testing.T) {
	f := calltest.Start(t)

	storeVoicemail(t, f)

	assert.Equal(t, &apitypes.CallVoicemail{DurationSec: 3}, f.Ben.ListHistory(t).Calls[0].Voicemail)
}

func TestVoicemail_DiscardsAHangUpAtTheTone(t *testing.T) {
	f := calltest.Start(t)

	storeMissedCall(t, f, apitypes.CallEndReasonNoAnswer, audio.GenerateSilence(300*time.Millisecond))

	assert.Nil(t, f.Ben.ListHistory(t).Calls[0].Voicemail)
}

func TestVoicemail_IsEncryptedAtRest(t *testing.T) {
	f := calltest.Start(t)
	callID := storeVoicemail(t, f)

	paths, err := filepath.Glob(filepath.Join(f.Server.Config.DataDirectory, "voicemail", "*", callID.String()))
	require.NoError(t, err)
	require.Len(t, paths, 1)
	stored, err := os.ReadFile(paths[0])

	require.NoError(t, err)
	assert.NotContains(t, string(stored), "WAVEfmt")
}

func TestVoicemail_IsHiddenFromAColleague(t *testing.T) {
	f := calltest.Start(t)
	path := calltest.GetPath(storeVoicemail(t, f), "/voicemail")

	f.Mei.Get(t, path).RequireError(t, http.StatusNotFound, "not_found")
	f.Mei.Do(t, http.MethodPatch, path, apitypes.UpdateVoicemailRequest{IsHeard: true}).RequireError(t, http.StatusNotFound, "not_found")
	f.Mei.Do(t, http.MethodDelete, path, nil).RequireError(t, http.StatusNotFound, "not_found")
}

func TestUpdateVoicemail_AnnouncesTheHeardState(t *testing.T) {
	f := calltest.Start(t)
	path := calltest.GetPath(storeVoicemail(t, f), "/voicemail")
	f.Ben.Socket.Drain(t, call.FrameHistory)

	f.Ben.Do(t, http.MethodPatch, path, apitypes.UpdateVoicemailRequest{IsHeard: true}).RequireStatus(t, http.StatusNoContent)

	assert.True(t, f.Ben.WaitForHistory(t).Call.Voicemail.IsHeard)
}

func TestDeleteVoicemail_KeepsTheMissedCall(t *testing.T) {
	f := calltest.Start(t)
	path := calltest.GetPath(storeVoicemail(t, f), "/voicemail")

	f.Ben.Do(t, http.MethodDelete, path, nil).RequireStatus(t, http.StatusNoContent)

	f.Ben.Get(t, path).RequireError(t, http.StatusNotFound, "not_found")
	assert.Len(t, f.Ben.ListHistory(t).Calls, 1)
}

func TestRecordGreeting_StoresWhatTheUserSays(t *testing.T) {
	t.Parallel()
	f := calltest.Start(t)
	callID := uuid.New()
	f.Ben.Post(t, "/me/greeting", apitypes.NewCallRequest{ID: callID}).RequireStatus(t, http.StatusCreated)

	f.SpeakAfterTone(t, f.Ben.ConnectMedia(t), pbx.MaxGreetingDuration, calltest.BenToneHz)
	f.Ben.End(t, callID)

	require.NotNil(t, testutil.Receive[apitypes.Reachability](t, f.Ben.Socket, reachability.FrameUpdate).GreetingDurationSec)
	assert.Contains(t, downloadFrequencies(t, f.Ben, "/me/greeting"), calltest.BenToneHz)
}

func TestDeleteGreeting_ReturnsToTheDefault(t *testing.T) {
	f := calltest.Start(t)
	saveGreeting(t, f, shortGreetingDuration)

	f.Ben.Do(t, http.MethodDelete, "/me/greeting", nil).RequireStatus(t, http.StatusNoContent)

	f.Ben.Get(t, "/me/greeting").RequireError(t, http.StatusNotFound, "no_greeting")
}
