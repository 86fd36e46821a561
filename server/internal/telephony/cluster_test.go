//go:build interop

package telephony_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/call/pbx"
	"ringwell/internal/media/mediatest"
	"ringwell/internal/presence"
	"ringwell/internal/testutil"
	"ringwell/internal/testutil/calltest"
)

// cluster has Mei and Rosa on the node that holds the lease, and Ben on a standby node.
type cluster struct {
	*calltest.Fixture
	standby *testutil.Server
}

func startCluster(t *testing.T) cluster {
	t.Helper()
	f := calltest.Start(t, testutil.StartNATS(t).Configure)
	testutil.WaitUntil(t, "the first node holds the lease", f.Server.Telephony.IsRunning)
	standby := f.Server.StartPeer(t)
	f.Ben.Socket.Close()
	f.Ben = calltest.Connect(t, standby, f.Ben.User, calltest.BenToneHz)
	return cluster{Fixture: f, standby: standby}
}

func TestInteropCluster_CarriesACallBetweenNodes(t *testing.T) {
	c := startCluster(t)
	c.Ben.StartCall(t, c.Mei.ToTarget())
	benPhone := c.Ben.ConnectMedia(t)

	c.Mei.Answer(t)

	mediatest.WaitForFrequencies(t, c.Mei.ConnectMedia(t), calltest.BenToneHz)
	mediatest.WaitForFrequencies(t, benPhone, calltest.MeiToneHz)
	assert.False(t, c.standby.Telephony.IsRunning())
}

func TestInteropCluster_RetrievesAParkedCallFromAnotherNode(t *testing.T) {
	c := startCluster(t)
	c.Mei.StartCall(t, c.Rosa.ToTarget())
	c.Rosa.Post(t, calltest.GetPath(c.Rosa.Answer(t), "/park"), nil).RequireStatus(t, http.StatusOK)
	slot := testutil.Receive[apitypes.ParkUpdate](t, c.Ben.Socket, pbx.FrameParkUpdate).ParkSlots[0]

	response := c.Ben.Post(t, "/parked-calls/"+slot.CallID.String()+"/retrieve", apitypes.NewCallRequest{ID: uuid.New()})

	assert.Equal(t, &c.Mei.User.ID, testutil.Decode[apitypes.CallSnapshot](t, response, http.StatusCreated).Remote.UserID)
}

func TestInteropCluster_KeepsTheErrorCodeOfAForwardedCommand(t *testing.T) {
	c := startCluster(t)

	response := c.Ben.Post(t, "/parked-calls/"+uuid.NewString()+"/retrieve", apitypes.NewCallRequest{ID: uuid.New()})

	response.RequireError(t, http.StatusNotFound, "call_not_found")
}

func TestInteropCluster_AnnouncesPresenceToAnotherNode(t *testing.T) {
	c := startCluster(t)

	c.Mei.StartCall(t, c.Rosa.ToTarget())

	expected := apitypes.Presence{UserID: c.Mei.User.ID, Status: apitypes.PresenceStatusOnCall}
	testutil.WaitUntil(t, "Ben sees that Mei is on a call", func() bool {
		return slices.Contains(testutil.Receive[apitypes.PresenceUpdate](t, c.Ben.Socket, presence.FrameUpdate).Presence, expected)
	})
}

func TestInteropCluster_KeepsCallsWhenAStandbyStarts(t *testing.T) {
	c := startCluster(t)
	c.Mei.StartCall(t, c.Rosa.ToTarget())
	c.Rosa.Answer(t)

	c.Server.StartPeer(t)

	assert.Len(t, c.Mei.Synchronize(t).Calls, 1)
	assert.Empty(t, c.Mei.ListHistory(t).Calls)
}

func TestInteropCluster_StandbyTakesOverWhenTheHolderStops(t *testing.T) {
	c := startCluster(t)

	c.Server.Stop()

	testutil.WaitUntil(t, "the standby holds the lease", c.standby.Telephony.IsRunning)
	mei := calltest.Connect(t, c.standby, c.Mei.User, calltest.MeiToneHz)
	c.Ben.StartCall(t, mei.ToTarget())
	assert.Equal(t, &c.Ben.User.ID, mei.WaitForRing(t).Remote.UserID)
}

func TestInteropCluster_TakeoverClearsTheCallsOfConnectedDevices(t *testing.T) {
	c := startCluster(t)

	c.Server.Stop()

	assert.Empty(t, testutil.Receive[apitypes.CallList](t, c.Ben.Socket, pbx.FrameList).Calls)
}

func TestInteropCluster_EndsCallsWhenTheLeaseIsLost(t *testing.T) {
	c := startCluster(t)
	callID := c.Ben.StartCall(t, c.Mei.ToTarget())
	c.Mei.Answer(t)

	require.NoError(t, c.Server.DB.Exec(`
		SELECT pg_terminate_backend(pid) FROM pg_locks
		WHERE locktype = 'advisory' AND granted AND database = (SELECT oid FROM pg_database WHERE datname = current_database())`).Error)

	assert.Equal(t, new(apitypes.CallEndReasonServerRestart), c.Ben.WaitForState(t, callID, apitypes.CallStateEnded).EndReason)
}
