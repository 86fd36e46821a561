package pbx_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"ringwell/internal/apitypes"
	"ringwell/internal/auth"
	"ringwell/internal/call/pbx"
	"ringwell/internal/clock"
	"ringwell/internal/events"
)

const (
	companyNumber    = "+12125550100"
	danaNumber       = "+15551230000"
	luisNumber       = "+15551230001"
	mobileNumber     = "+15551239999"
	maxOutboundCalls = 3
)

var timeouts = pbx.GetDefaultTimeouts()

func TestMain(m *testing.M) {
	goleak.VerifyTestMain(m)
}

// fixture is a machine with one organization of three colleagues.
type fixture struct {
	t              require.TestingT
	machine        *pbx.Machine
	clock          *clock.Fake
	bus            *events.Bus
	network        *fakeNetwork
	observer       *fakeObserver
	organization   pbx.Organization
	rosa, ben, mei *device
}

func newFixture(t require.TestingT) *fixture {
	f := &fixture{
		t:       t,
		clock:   clock.NewFake(),
		bus:     events.NewBus(),
		network: &fakeNetwork{connections: map[uuid.UUID]*connection{}},
		observer: &fakeObserver{
			records:          map[uuid.UUID]pbx.Record{},
			greetings:        map[uuid.UUID][]byte{},
			usersOnCall:      map[uuid.UUID]bool{},
			speakersByBridge: map[uuid.UUID][]pbx.Speaker{},
		},
		organization: pbx.Organization{ID: uuid.New(), Timeouts: timeouts},
	}
	f.machine = pbx.NewMachine(pbx.Options{
		Clock: f.clock, Bus: f.bus, Media: f.network, Trunk: f.network, Observer: f.observer, MaxOutboundCalls: maxOutboundCalls,
	})
	f.rosa, f.ben, f.mei = f.addUser("Rosa", "100"), f.addUser("Ben", "201"), f.addUser("Mei", "202")
	return f
}

func (f *fixture) addUser(name, extension string) *device {
	return f.addDevice(pbx.Party{UserID: uuid.New(), Name: name, Number: extension})
}

func (f *fixture) addDevice(user pbx.Party) *device {
	added := &device{
		fixture: f,
		actor:   auth.Actor{UserID: user.UserID, OrganizationID: f.organization.ID, SessionID: uuid.New()},
		party:   user,
		calls:   map[uuid.UUID]apitypes.CallSnapshot{},
	}
	events.Deliveries.Subscribe(f.bus, added.receiveDelivery)
	return added
}

// connectMedia takes the result of a command that opens a WebRTC leg, and reports that leg as connected.
func (f *fixture) connectMedia(snapshot apitypes.CallSnapshot, err error) uuid.UUID {
	require.NoError(f.t, err)
	f.machine.HandleConnected(snapshot.ID)
	return snapshot.ID
}

// receiveCall rings destinations for an outside caller, and returns the caller's leg.
func (f *fixture) receiveCall(callerNumber string, destinations ...pbx.Destination) uuid.UUID {
	call := pbx.InboundCall{LegID: uuid.New(), Organization: f.organization, Caller: pbx.Party{Number: callerNumber}}
	for _, destination := range destinations {
		call.Recipients = append(call.Recipients, *destination.Recipient)
	}
	require.NoError(f.t, f.machine.ReceiveCall(call))
	return call.LegID
}

// connectCustomer returns the two legs of an inbound call that callee has answered.
func (f *fixture) connectCustomer(callerNumber string, callee *device) (customerLegID, callID uuid.UUID) {
	return f.receiveCall(callerNumber, callee.toDestination()), callee.answer()
}

func (f *fixture) connectColleagues(caller, callee *device) (callerCallID, calleeCallID uuid.UUID) {
	return caller.start(callee.toDestination()), callee.answer()
}

func (f *fixture) getLatestDialedLeg() uuid.UUID {
	require.NotEmpty(f.t, f.network.dialedLegIDs)
	return f.network.dialedLegIDs[len(f.network.dialedLegIDs)-1]
}

func (f *fixture) getConnection(legID uuid.UUID) *connection {
	require.Contains(f.t, f.network.connections, legID, "leg is not open")
	return f.network.connections[legID]
}

func (f *fixture) finishPrompt(legID uuid.UUID) {
	f.machine.HandlePromptFinished(legID, f.getConnection(legID).prompt)
}

func (f *fixture) enterDigits(legID uuid.UUID, digits string) {
	for _, digit := range digits {
		f.machine.HandleDigit(legID, string(digit))
	}
}

// listBridgedLegs returns the other legs that legID is bridged with.
func (f *fixture) listBridgedLegs(legID uuid.UUID) []uuid.UUID {
	bridgeID := f.getConnection(legID).route.BridgeID
	var bridged []uuid.UUID
	for otherID, other := range f.network.connections {
		if otherID != legID && bridgeID != uuid.Nil && other.route.BridgeID == bridgeID {
			bridged = append(bridged, otherID)
		}
	}
	return bridged
}

// requireBridged requires that legIDs, and no other legs, hear each other.
func (f *fixture) requireBridged(legIDs ...uuid.UUID) {
	require.ElementsMatch(f.t, legIDs[1:], f.listBridgedLegs(legIDs[0]))
	for _, legID := range legIDs {
		require.Equal(f.t, pbx.ToneNone, f.getConnection(legID).route.Tone)
	}
}

// requireTone requires that legID hears tone and nobody.
func (f *fixture) requireTone(legID uuid.UUID, tone pbx.Tone) {
	route := f.getConnection(legID).route
	require.Equal(f.t, uuid.Nil, route.BridgeID)
	require.Equal(f.t, tone, route.Tone)
}

func toOutside(number string) pbx.Destination {
	return pbx.Destination{Outbound: &pbx.OutboundCall{To: number, From: companyNumber}}
}

func withDoNotDisturb(destination pbx.Destination) pbx.Destination {
	destination.Recipient.IsDoNotDisturb = true
	return destination
}

func withMobile(destination pbx.Destination) pbx.Destination {
	destination.Recipient.Mobile = toOutside(mobileNumber).Outbound
	return destination
}
