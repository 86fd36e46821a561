//go:build faults

package faults_test

import (
	"net/http"
	"os"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/database/databasetest"
	"ringwell/internal/testutil"
	"ringwell/internal/testutil/calltest"
)

func (d *deployment) connectDevice(t *testing.T, userIndex int) *calltest.Device {
	return calltest.ConnectClient(t, d.newClient(userIndex), d.accounts.Users[userIndex], calltest.MeiToneHz)
}

func listUsersOnCall(t *testing.T, device *calltest.Device) []apitypes.Presence {
	list := testutil.Decode[apitypes.PresenceList](t, device.Get(t, "/presence"), http.StatusOK)
	return slices.DeleteFunc(list.Presence, func(entry apitypes.Presence) bool { return entry.Status != apitypes.PresenceStatusOnCall })
}

// killServerWithParkedCall kills and restarts a server on which the returned user was parked.
func killServerWithParkedCall(t *testing.T) *calltest.Device {
	const callerIndex, parkerIndex = 0, 1
	d := createDeployment(t, databasetest.CreateURL(t))
	node := d.startNode(t)
	caller, parker := d.connectDevice(t, callerIndex), d.connectDevice(t, parkerIndex)
	caller.StartCall(t, parker.ToTarget())
	parker.Post(t, calltest.GetPath(parker.Answer(t), "/park"), nil).RequireStatus(t, http.StatusOK)
	parker.WaitForHistory(t)
	testutil.WaitUntil(t, "the caller alone shows as on a call", func() bool { return len(listUsersOnCall(t, caller)) == 1 })

	node.Stop(t, os.Kill)
	node.Start(t)

	return d.connectDevice(t, callerIndex)
}

func TestKillDuringACall_LeavesNoCallActiveAndNoSlotTaken(t *testing.T) {
	caller := killServerWithParkedCall(t)

	assert.Equal(t, apitypes.CallList{Calls: []apitypes.CallSnapshot{}, ParkSlots: []apitypes.ParkSlot{}}, caller.Synchronize(t))
}

func TestKillDuringACall_LeavesItsHistoryRowWithTheReason(t *testing.T) {
	caller := killServerWithParkedCall(t)

	history := caller.ListHistory(t).Calls

	require.Len(t, history, 1)
	assert.Equal(t, new(apitypes.CallEndReasonServerRestart), history[0].EndReason)
}

func TestKillDuringACall_LeavesNobodyOnACallInPresence(t *testing.T) {
	caller := killServerWithParkedCall(t)

	assert.Empty(t, listUsersOnCall(t, caller))
}
