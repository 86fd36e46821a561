package call_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/organization"
	"ringwell/internal/testutil"
	"ringwell/internal/testutil/calltest"
)

// missCall lets caller ring callee for a second, and returns the history change of callee.
func missCall(t *testing.T, f *calltest.Fixture, caller, callee *calltest.Device) apitypes.CallHistoryUpdate {
	t.Helper()
	callID := caller.StartCall(t, callee.ToTarget())
	f.Server.FakeClock.Advance(time.Second)
	caller.End(t, callID)
	return callee.WaitForHistory(t)
}

func TestHistory_RecordsAnAnsweredCallForBothParties(t *testing.T) {
	f := calltest.Start(t)
	callID := f.Mei.StartCall(t, f.Ben.ToTarget())
	f.Ben.Answer(t)
	f.Server.FakeClock.Advance(12 * time.Second)

	f.Mei.End(t, callID)

	outgoing, incoming := f.Mei.WaitForHistory(t).Call, f.Ben.WaitForHistory(t).Call
	assert.Equal(t, apitypes.CallDirectionOut, outgoing.Direction)
	assert.Equal(t, apitypes.CallDirectionIn, incoming.Direction)
	assert.Equal(t, &f.Mei.User.ID, incoming.Remote.UserID)
	assert.Equal(t, 12, incoming.DurationSec)
}

func TestHistory_CountsAMissedCallInTheBadge(t *testing.T) {
	f := calltest.Start(t)

	update := missCall(t, f, f.Mei, f.Ben)

	assert.Equal(t, apitypes.CallDirectionMissed, update.Call.Direction)
	assert.Equal(t, 1, update.UnseenMissedCount)
}

func TestHistory_DoesNotCountADeclinedCall(t *testing.T) {
	f := calltest.Start(t)
	f.Mei.StartCall(t, f.Ben.ToTarget())

	f.Ben.End(t, f.Ben.WaitForRing(t).ID)

	assert.Zero(t, f.Ben.WaitForHistory(t).UnseenMissedCount)
}

func TestMarkMissedCallsSeen_ClearsTheBadge(t *testing.T) {
	f := calltest.Start(t)
	missCall(t, f, f.Mei, f.Ben)

	f.Ben.Post(t, "/missed-calls/seen", nil).RequireStatus(t, http.StatusNoContent)

	assert.Zero(t, f.Ben.WaitForHistory(t).UnseenMissedCount)
	assert.Zero(t, f.Ben.ListHistory(t).UnseenMissedCount)
}

func TestHistory_PagesNewestFirst(t *testing.T) {
	f := calltest.Start(t)
	oldest, middle, newest := missCall(t, f, f.Mei, f.Ben), missCall(t, f, f.Mei, f.Ben), missCall(t, f, f.Rosa, f.Ben)

	first := testutil.Decode[apitypes.CallHistoryPage](t, f.Ben.Get(t, "/calls?limit=2"), http.StatusOK)
	second := testutil.Decode[apitypes.CallHistoryPage](t, f.Ben.Get(t, "/calls?limit=2&before="+first.NextCursor.String()), http.StatusOK)

	assert.Equal(t, []apitypes.CallRecord{*newest.Call, *middle.Call}, first.Calls)
	assert.Equal(t, []apitypes.CallRecord{*oldest.Call}, second.Calls)
	assert.Nil(t, second.NextCursor)
}

func TestHistory_ListsThePartiesOfAConference(t *testing.T) {
	f := calltest.Start(t)
	callID := f.Rosa.StartCall(t, f.Ben.ToTarget(), f.Mei.ToTarget())
	f.Ben.Answer(t)
	f.Mei.Answer(t)

	f.Rosa.Post(t, calltest.GetPath(callID, "/end-for-all"), nil).RequireStatus(t, http.StatusNoContent)

	record := f.Rosa.WaitForHistory(t).Call
	assert.True(t, record.IsConference)
	require.Len(t, record.Participants, 2)
	assert.Equal(t, &f.Ben.User.Name, record.Participants[0].Name)
}

func TestGetCall_HidesTheCallOfAColleague(t *testing.T) {
	f := calltest.Start(t)
	callID := missCall(t, f, f.Mei, f.Ben).Call.ID

	response := f.Rosa.Get(t, calltest.GetPath(callID, ""))

	response.RequireError(t, http.StatusNotFound, "call_not_found")
}

func TestStartCall_RejectsTheIDOfAHistoryRow(t *testing.T) {
	f := calltest.Start(t)
	callID := missCall(t, f, f.Mei, f.Ben).Call.ID

	response := f.Rosa.Post(t, "/calls", apitypes.StartCallRequest{ID: callID, Targets: &[]apitypes.CallTarget{f.Mei.ToTarget()}})

	response.RequireError(t, http.StatusConflict, "invalid_call_state")
}

func TestHistory_RecordsACallWhoseExtensionWasDeletedMeanwhile(t *testing.T) {
	f := calltest.Start(t)
	extension := f.AddExtension(t, f.Ben.User, "777")
	callID := f.Mei.StartCall(t, calltest.ToNumber(extension.Number))
	testutil.WaitUntil(t, "the ringing call is stored", func() bool {
		var rowCount int64
		require.NoError(t, f.Server.DB.Table("calls").Where("extension_id = ?", extension.ID).Count(&rowCount).Error)
		return rowCount == 1
	})
	require.NoError(t, organization.DeleteExtension(t.Context(), f.Server.DB, extension))

	f.Mei.End(t, callID)

	assert.Equal(t, extension.Number, f.Ben.WaitForHistory(t).Call.Extension)
}
