package presence_test

import (
	"encoding/json"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/clock"
	"ringwell/internal/database/databasetest"
	"ringwell/internal/events"
	"ringwell/internal/presence"
	"ringwell/internal/testutil"
	"ringwell/internal/testutil/accounttest"
	"ringwell/internal/testutil/calltest"
)

// waitForStatus waits until observer is told that userID has expected.
func waitForStatus(t *testing.T, observer *calltest.Device, userID uuid.UUID, expected apitypes.PresenceStatus) {
	t.Helper()
	for {
		update := testutil.Receive[apitypes.PresenceUpdate](t, observer.Socket, presence.FrameUpdate)
		if slices.Contains(update.Presence, apitypes.Presence{UserID: userID, Status: expected}) {
			return
		}
	}
}

// node is a presence service with no server around it.
type node struct {
	*presence.Service
	updates []apitypes.PresenceUpdate
}

type cluster struct {
	*accounttest.Fixture
	clock         *clock.Fake
	first, second *node
}

func createCluster(t *testing.T, userCount int) cluster {
	t.Helper()
	db, fakeClock := databasetest.Open(t), clock.NewFake()
	createNode := func() *node {
		bus := events.NewBus()
		created := &node{Service: presence.NewService(db, bus, fakeClock)}
		events.Deliveries.Subscribe(bus, func(delivery events.Delivery) {
			var frame struct{ Data apitypes.PresenceUpdate }
			require.NoError(t, json.Unmarshal(delivery.Frame, &frame))
			created.updates = append(created.updates, frame.Data)
		})
		return created
	}
	return cluster{Fixture: accounttest.CreateOrganization(t, db, userCount), clock: fakeClock, first: createNode(), second: createNode()}
}

func (c cluster) flushAndList(t *testing.T) []apitypes.Presence {
	t.Helper()
	require.NoError(t, c.first.Flush(t.Context()))
	require.NoError(t, c.second.Flush(t.Context()))
	list, err := c.first.List(t.Context(), c.Organization.ID)
	require.NoError(t, err)
	return list.Presence
}

func TestPresence_AnnouncesACall(t *testing.T) {
	f := calltest.Start(t)
	f.Mei.StartCall(t, f.Ben.ToTarget())

	f.Ben.Answer(t)

	waitForStatus(t, f.Rosa, f.Ben.User.ID, apitypes.PresenceStatusOnCall)
}

func TestPresence_AnnouncesDoNotDisturb(t *testing.T) {
	f := calltest.Start(t)

	f.Ben.EnableDoNotDisturb(t)

	waitForStatus(t, f.Rosa, f.Ben.User.ID, apitypes.PresenceStatusDoNotDisturb)
}

func TestPresence_AnnouncesADisconnect(t *testing.T) {
	f := calltest.Start(t)

	f.Ben.Socket.Close()

	waitForStatus(t, f.Rosa, f.Ben.User.ID, apitypes.PresenceStatusOffline)
}

func TestListPresence_OmitsOtherOrganizations(t *testing.T) {
	f := calltest.Start(t)
	otherTenantClient := f.Server.SignIn(t, accounttest.CreateOrganization(t, f.Server.DB, 1).Users[0])
	waitForStatus(t, f.Rosa, f.Rosa.User.ID, apitypes.PresenceStatusAvailable)

	list := testutil.Decode[apitypes.PresenceList](t, otherTenantClient.Get(t, "/presence"), http.StatusOK)

	assert.Empty(t, list.Presence)
}

func TestList_KeepsAUserAvailableWhileAnotherNodeHasASocket(t *testing.T) {
	c := createCluster(t, 1)
	userID := c.Users[0].ID
	c.first.AddSocket(userID)
	c.second.AddSocket(userID)
	c.flushAndList(t)

	c.first.RemoveSocket(userID)

	assert.Equal(t, []apitypes.Presence{{UserID: userID, Status: apitypes.PresenceStatusAvailable}}, c.flushAndList(t))
}

func TestFlush_AnnouncesTheUsersOfADeadNodeAsOffline(t *testing.T) {
	c := createCluster(t, 1)
	c.second.AddSocket(c.Users[0].ID)
	c.flushAndList(t)
	c.clock.Advance(presence.NodeTimeout + time.Second)

	require.NoError(t, c.first.Flush(t.Context()))

	require.Len(t, c.first.updates, 1)
	assert.Equal(t, []apitypes.Presence{{UserID: c.Users[0].ID, Status: apitypes.PresenceStatusOffline}}, c.first.updates[0].Presence)
}

func TestFlush_RestoresTheUsersOfANodeThatWasPresumedDead(t *testing.T) {
	c := createCluster(t, 1)
	c.second.AddSocket(c.Users[0].ID)
	c.flushAndList(t)

	c.clock.Advance(presence.NodeTimeout + time.Second)

	assert.Len(t, c.flushAndList(t), 1)
}

func TestClose_RemovesTheUsersOfTheNodeForGood(t *testing.T) {
	c := createCluster(t, 1)
	c.second.AddSocket(c.Users[0].ID)
	c.flushAndList(t)

	require.NoError(t, c.second.Close(t.Context()))

	assert.Empty(t, c.flushAndList(t))
}

func TestFlush_AsksForAReloadAfterAMassReconnect(t *testing.T) {
	c := createCluster(t, presence.MaxChangesPerFrame+1)
	for _, user := range c.Users {
		c.first.AddSocket(user.ID)
	}

	require.NoError(t, c.first.Flush(t.Context()))

	assert.Equal(t, []apitypes.PresenceUpdate{{Presence: []apitypes.Presence{}, RequiresReload: true}}, c.first.updates)
}
