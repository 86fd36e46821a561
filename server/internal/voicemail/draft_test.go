package voicemail_test

import (
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/audio"
	"ringwell/internal/call/pbx"
	"ringwell/internal/spool"
	"ringwell/internal/testutil"
	"ringwell/internal/testutil/calltest"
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

// simulateCrash flushes the draft and starts a second node, which finds the data as after a crash of the first.
// It returns Ben's device on that node, once the draft is recovered.
func (v voicemailInProgress) simulateCrash(t *testing.T) *calltest.Device {
	t.Helper()
	testutil.WaitUntil(t, "the draft is open", func() bool { return v.Server.FakeClock.HasTimer(spool.FlushInterval) })
	v.Server.FakeClock.Advance(spool.FlushInterval)
	successor := v.Server.StartPeer(t)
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
	record := pbx.Record{CallID: v.missedCallID, OrganizationID: v.Organization.ID, User: pbx.Party{UserID: v.Ben.User.ID}}
	require.NoError(t, v.Server.Voicemail.ConcludeMissedCall(t.Context(), record, audio.GenerateTone(3*time.Second, calltest.CustomerToneHz)))

	ben := v.simulateCrash(t)

	assert.Equal(t, []int{calltest.CustomerToneHz}, downloadFrequencies(t, ben, calltest.GetPath(v.missedCallID, "/voicemail")))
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
