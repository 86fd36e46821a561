package voicemail_test

import (
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/audio"
	"ringwell/internal/call/pbx"
	"ringwell/internal/spool"
	"ringwell/internal/testutil"
	"ringwell/internal/testutil/calltest"
	"ringwell/internal/voicemail"
)

// voicemailInProgress is a call in which Mei has spoken to Ben's voicemail, and not yet hung up.
type voicemailInProgress struct {
	*calltest.Fixture
	meiCallID, missedCallID uuid.UUID
}

func startVoicemail(t *testing.T) voicemailInProgress {
	t.Helper()
	f := calltest.Start(t)
	saveGreeting(t, f, shortGreetingDuration)
	f.Ben.EnableDoNotDisturb(t)
	v := voicemailInProgress{Fixture: f, meiCallID: f.Mei.StartCall(t, f.Ben.ToTarget()), missedCallID: f.Ben.WaitForHistory(t).Call.ID}
	f.SpeakAfterTone(t, f.Mei.ConnectMedia(t), pbx.MaxVoicemailDuration, calltest.MeiToneHz)
	return v
}

// startSuccessor flushes the draft and starts a second node, which finds the data as after a crash of the first.
func (v voicemailInProgress) startSuccessor(t *testing.T) *testutil.Server {
	t.Helper()
	testutil.WaitUntil(t, "the draft is open", func() bool { return v.Server.FakeClock.HasTimer(spool.FlushInterval) })
	v.Server.FakeClock.Advance(spool.FlushInterval)
	return v.Server.StartPeer(t)
}

// storeMessage stores a customer tone of duration as the voicemail, on the first node.
func (v voicemailInProgress) storeMessage(t *testing.T, duration time.Duration) {
	t.Helper()
	record := pbx.Record{CallID: v.missedCallID, OrganizationID: v.Organization.ID, User: pbx.Party{UserID: v.Ben.User.ID}}
	require.NoError(t, v.Server.Voicemail.ConcludeMissedCall(t.Context(), record, audio.GenerateTone(duration, calltest.CustomerToneHz)))
}

// simulateCrash returns Ben's device on a successor node, once that has recovered the draft.
func (v voicemailInProgress) simulateCrash(t *testing.T) *calltest.Device {
	t.Helper()
	successor := v.startSuccessor(t)
	v.Server.FakeClock.Advance(voicemail.RecoveryDelay)
	v.waitUntilNoDraft(t)
	return calltest.Connect(t, successor, v.Ben.User, calltest.BenToneHz)
}

func (v voicemailInProgress) waitUntilNoDraft(t *testing.T) {
	t.Helper()
	testutil.WaitUntil(t, "no draft remains", func() bool {
		draftIDs, err := v.Server.Voicemail.ListDraftIDs(t.Context())
		require.NoError(t, err)
		return len(draftIDs) == 0
	})
}

func TestCrash_KeepsWhatWasRecordedOfAVoicemail(t *testing.T) {
	t.Parallel()
	v := startVoicemail(t)

	ben := v.simulateCrash(t)

	assert.Contains(t, downloadFrequencies(t, ben, calltest.GetPath(v.missedCallID, "/voicemail")), calltest.MeiToneHz)
}

func TestCrash_DoesNotReplaceAVoicemailThatWasAlreadyStored(t *testing.T) {
	t.Parallel()
	v := startVoicemail(t)
	v.storeMessage(t, 3*time.Second)

	ben := v.simulateCrash(t)

	assert.Equal(t, []int{calltest.CustomerToneHz}, downloadFrequencies(t, ben, calltest.GetPath(v.missedCallID, "/voicemail")))
}

func TestTakeover_LetsThePreviousNodeStoreTheWholeVoicemail(t *testing.T) {
	t.Parallel()
	v := startVoicemail(t)
	// Stop waits for the tasks that the successor has queued.
	v.startSuccessor(t).Stop()

	v.storeMessage(t, time.Minute)

	assert.Equal(t, &apitypes.CallVoicemail{DurationSec: 60}, v.Ben.ListHistory(t).Calls[0].Voicemail)
}

func TestDraft_IsDeletedOnceTheVoicemailIsStored(t *testing.T) {
	t.Parallel()
	v := startVoicemail(t)

	v.Mei.End(t, v.meiCallID)

	v.Ben.WaitForHistory(t)
	v.waitUntilNoDraft(t)
	paths, err := filepath.Glob(filepath.Join(v.Server.Config.DataDirectory, "voicemail", "*", "*"))
	require.NoError(t, err)
	assert.Len(t, paths, 2, "only the greeting and the voicemail remain")
}
