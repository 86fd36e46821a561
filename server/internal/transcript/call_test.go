package transcript_test

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/media/mediatest"
	"ringwell/internal/spool"
	"ringwell/internal/testutil"
	"ringwell/internal/testutil/accounttest"
	"ringwell/internal/testutil/calltest"
	"ringwell/internal/transcript"
)

const otherToneHz = 2400

func TestTranscript_LabelsEachSpeakersOwnAudio(t *testing.T) {
	f, mei, ben := connectTranscribedColleagues(t)

	mei.End(t, mei.callID)

	expected := []string{mei.describeLine(calltest.MeiToneHz), ben.describeLine(calltest.BenToneHz)}
	assert.ElementsMatch(t, expected, listLines(mei.waitForTranscript(t, f.Server).Segments))
	assert.ElementsMatch(t, expected, listLines(ben.waitForTranscript(t, f.Server).Segments))
}

func TestTranscript_IsPendingWhileTheCallLasts(t *testing.T) {
	_, mei, _ := connectTranscribedColleagues(t)

	assert.Equal(t, apitypes.TranscriptStatusPending, getTranscript(t, mei.Client, mei.callID).Status)
}

func TestTranscript_IsNotCreatedUnlessTheOrganizationEnablesIt(t *testing.T) {
	f := calltest.Start(t, withToneEngine)

	mei, _ := connectColleagues(t, f)

	mei.Get(t, calltest.GetPath(mei.callID, "/transcript")).RequireError(t, http.StatusNotFound, "not_found")
}

func TestGetTranscript_IsNotFoundForANonParticipant(t *testing.T) {
	f, mei, _ := connectTranscribedColleagues(t)
	mei.End(t, mei.callID)
	mei.waitForTranscript(t, f.Server)
	otherTenantClient := f.Server.SignIn(t, accounttest.CreateOrganization(t, f.Server.DB, 1).Users[0])

	for _, client := range []*testutil.Client{f.Rosa.Client, otherTenantClient} {
		client.Get(t, calltest.GetPath(mei.callID, "/transcript")).RequireError(t, http.StatusNotFound, "not_found")
	}
}

func TestTranscript_HidesWhatWasSaidBeforeATransferFromTheNewParty(t *testing.T) {
	f, mei, ben := connectTranscribedColleagues(t)
	ben.Post(t, calltest.GetPath(ben.callID, "/transfer"), apitypes.TransferCallRequest{Target: new(f.Rosa.ToTarget())}).RequireStatus(t, http.StatusNoContent)
	mei.waitForTranscript(t, f.Server)
	mei.phone.SetTone(otherToneHz)
	rosa := answerCall(t, f.Rosa)
	waitForOpenPeriod(t, f)
	mediatest.WaitForFrequencies(t, rosa.phone, otherToneHz)
	mediatest.WaitForFrequencies(t, mei.phone, calltest.RosaToneHz)

	mei.End(t, mei.callID)

	expected := []string{mei.describeLine(otherToneHz), rosa.describeLine(calltest.RosaToneHz)}
	assert.ElementsMatch(t, expected, listLines(rosa.waitForTranscript(t, f.Server).Segments))
}

func TestTranscript_LeavesOutHeldTime(t *testing.T) {
	f, mei, ben := connectTranscribedColleagues(t)
	ben.SetHeld(t, ben.callID, true)
	mei.phone.SetTone(otherToneHz)
	mei.phone.WaitForMorePackets(t, 50)

	mei.End(t, mei.callID)

	expected := []string{mei.describeLine(calltest.MeiToneHz), ben.describeLine(calltest.BenToneHz)}
	assert.ElementsMatch(t, expected, listLines(mei.waitForTranscript(t, f.Server).Segments))
}

func TestTranscript_KeepsCountingTimeAfterHold(t *testing.T) {
	f, mei, ben := connectTranscribedColleagues(t)
	ben.SetHeld(t, ben.callID, true)
	mei.waitForTranscript(t, f.Server)
	f.Server.FakeClock.Advance(20 * time.Second)
	mei.phone.SetTone(otherToneHz)
	ben.SetHeld(t, ben.callID, false)
	waitForOpenPeriod(t, f)
	mediatest.WaitForFrequencies(t, ben.phone, otherToneHz)

	mei.End(t, mei.callID)

	assert.Contains(t, ben.waitForTranscript(t, f.Server).Segments, apitypes.TranscriptSegment{
		Speaker: mei.User.Name, SpeakerUserID: &mei.User.ID, StartMs: 20000, Text: describeTone(otherToneHz),
	})
}

func TestTranscript_StoresALongCallInPartsWhileItLasts(t *testing.T) {
	f, mei, _ := connectTranscribedColleagues(t)

	f.Server.FakeClock.Advance(5 * time.Minute)

	testutil.WaitUntil(t, "both speakers of the first part are transcribed for both readers", func() bool {
		var segmentCount int64
		return f.Server.DB.Table("transcript_segments").Count(&segmentCount).Error == nil && segmentCount == 4
	})
	assert.Equal(t, apitypes.TranscriptStatusPending, getTranscript(t, mei.Client, mei.callID).Status)
}

func TestTranscript_SurvivesADatabaseOutageAtTheEndOfTheCall(t *testing.T) {
	f, mei, _ := connectTranscribedColleagues(t)
	// The next two attempts to make a job due fail with the error of a PostgreSQL server that is shutting down.
	require.NoError(t, f.Server.DB.Exec(`
		CREATE SEQUENCE write_count;
		CREATE FUNCTION fail_first_writes() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
			IF nextval('write_count') <= 2 THEN RAISE admin_shutdown; END IF;
			RETURN NEW;
		END $$;
		CREATE TRIGGER outage BEFORE UPDATE ON transcript_recordings
			FOR EACH ROW WHEN (NEW.attempt_count = 0) EXECUTE FUNCTION fail_first_writes()`).Error)

	mei.End(t, mei.callID)

	assert.Len(t, mei.waitForTranscript(t, f.Server).Segments, 2)
}

func TestTranscript_CoversACallThatAShutdownEnded(t *testing.T) {
	f, mei, _ := connectTranscribedColleagues(t)

	f.Server.Restart(t)

	assert.Contains(t, listLines(mei.waitForTranscript(t, f.Server).Segments), mei.describeLine(calltest.MeiToneHz))
}

func TestTranscript_CoversWhatWasRecordedBeforeACrash(t *testing.T) {
	f, mei, _ := connectTranscribedColleagues(t)
	f.Server.FakeClock.Advance(spool.FlushInterval)

	// A second node finds the data as after a crash of the first.
	successor := f.Server.StartPeer(t)
	f.Server.FakeClock.Advance(time.Minute)
	require.NoError(t, successor.Jobs.RunNow(t.Context(), transcript.JobName))

	assert.Contains(t, listLines(mei.waitForTranscript(t, successor).Segments), mei.describeLine(calltest.MeiToneHz))
}

func TestRecording_StopsFlushingWhileTheDatabaseIsStalled(t *testing.T) {
	f, mei, _ := connectTranscribedColleagues(t)
	lock := f.Server.DB.Begin()
	defer lock.Rollback()
	require.NoError(t, lock.Exec("LOCK TABLE transcript_recordings").Error)

	mei.End(t, mei.callID)

	testutil.WaitUntil(t, "no flush is scheduled", func() bool { return !f.Server.FakeClock.HasTimer(spool.FlushInterval) })
}

func TestTranscript_FailsWhenTheEndOfTheAudioCannotBeStored(t *testing.T) {
	f, mei, _ := connectTranscribedColleagues(t)
	f.Server.FakeClock.Advance(spool.FlushInterval)
	mei.phone.WaitForMorePackets(t, 25)
	temporaryDirectory := filepath.Join(f.Server.Config.DataDirectory, "recordings", "tmp")
	require.NoError(t, os.Rename(temporaryDirectory, temporaryDirectory+".moved"))

	mei.End(t, mei.callID)

	assert.Equal(t, apitypes.TranscriptStatusFailed, mei.waitForTranscript(t, f.Server).Status)
}
