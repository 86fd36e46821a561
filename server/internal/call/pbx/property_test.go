package pbx_test

import (
	"errors"
	"math/rand/v2"
	"slices"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/apperror"
	"ringwell/internal/call/pbx"
)

const (
	simulationCount     = 150
	stepsPerSimulation  = 200
	longestTimeoutChain = time.Hour
)

// simulation applies random commands and events, valid or not, to one machine.
type simulation struct {
	*fixture
	random        *rand.Rand
	devices       []*device
	inboundLegIDs []uuid.UUID
}

func TestMachine_KeepsItsInvariantsAndLeaksNothingUnderRandomInput(t *testing.T) {
	for seed := range uint64(simulationCount) {
		t.Run("seed "+strconv.FormatUint(seed, 10), func(t *testing.T) {
			s := newSimulation(t, seed)

			for range stepsPerSimulation {
				s.runStep()
				s.requireInvariants()
			}
			s.hangUpEveryParty()

			s.requireNothingLeaked()
		})
	}
}

func newSimulation(t *testing.T, seed uint64) *simulation {
	f := newFixture(t)
	f.organization.IsTranscriptionEnabled = true
	devices := []*device{f.rosa, f.ben, f.mei, f.addUser("Omar", "203"), f.addUser("Priya", "204"), f.addDevice(f.rosa.party)}
	return &simulation{fixture: f, random: rand.New(rand.NewPCG(seed, 0)), devices: devices}
}

// pickItem returns the zero value for no items.
func pickItem[T any](random *rand.Rand, items []T) (item T) {
	if len(items) == 0 {
		return item
	}
	return items[random.IntN(len(items))]
}

func (s *simulation) pickColleague() pbx.Destination {
	destination := pickItem(s.random, s.devices).toDestination()
	return pickItem(s.random, []func(pbx.Destination) pbx.Destination{
		withMobile, withDoNotDisturb, withoutSettings, withoutSettings, withoutSettings,
	})(destination)
}

func withoutSettings(destination pbx.Destination) pbx.Destination { return destination }

func (s *simulation) pickDestination() pbx.Destination {
	return pickItem(s.random, []pbx.Destination{s.pickColleague(), s.pickColleague(), toOutside(danaNumber), toOutside(luisNumber)})
}

func (s *simulation) listTrunkLegs() []uuid.UUID {
	return slices.DeleteFunc(slices.Concat(s.inboundLegIDs, s.network.dialedLegIDs), func(legID uuid.UUID) bool {
		return s.network.connections[legID] == nil
	})
}

func (s *simulation) runStep() {
	if s.random.IntN(3) == 0 {
		pickItem(s.random, s.listEvents())()
		return
	}
	err := pickItem(s.random, s.listCommands(pickItem(s.random, s.devices)))()
	_, isCoded := errors.AsType[*apperror.Error](err)
	require.True(s.t, err == nil || isCoded, "unexpected error: %v", err)
}

func (s *simulation) listCommands(d *device) []func() error {
	call, otherCall := pickItem(s.random, d.listOpenCalls()), pickItem(s.random, d.listOpenCalls())
	ref := d.getRef(call.ID)
	answer := func() error { return s.connectIfOpened(s.machine.Answer(pbx.AnswerCommand{CallRef: ref})) }
	controls := apitypes.CallControlsRequest{IsHeld: new(s.random.IntN(2) == 0), IsMuted: new(s.random.IntN(2) == 0)}
	return []func() error{
		answer, answer, answer, answer,
		func() error { return s.machine.End(ref) },
		func() error { return s.machine.End(ref) },
		func() error { return s.connectIfOpened(d.tryStart(s.pickDestination())) },
		func() error { return s.connectIfOpened(d.tryStart(s.pickDestination(), s.pickDestination())) },
		func() error { return s.connectIfOpened(d.tryRetrieve(pickItem(s.random, d.parkSlots).CallID)) },
		func() error { return dropResult(s.machine.RecordGreeting(d.describeNewCall())) },
		func() error {
			return dropResult(s.machine.UpdateControls(pbx.ControlsCommand{CallRef: ref, Controls: controls}))
		},
		func() error { return dropResult(s.machine.Park(ref)) },
		func() error { return d.tryTransferBlind(call.ID, s.pickDestination()) },
		func() error { return d.tryTransferAttended(call.ID, otherCall.ID) },
		func() error { return d.tryInvite(call.ID, s.pickDestination()) },
		func() error { return d.tryMerge(call.ID, otherCall.ID) },
		func() error { return d.tryRemove(call.ID, pickItem(s.random, call.Participants).ID) },
		func() error { return s.machine.EndConference(ref) },
	}
}

func (s *simulation) listEvents() []func() {
	trunkLegID := pickItem(s.random, s.listTrunkLegs())
	d := pickItem(s.random, s.devices)
	callID := pickItem(s.random, d.listOpenCalls()).ID
	return []func(){
		func() { s.inboundLegIDs = append(s.inboundLegIDs, s.receiveCall(danaNumber, s.pickColleague())) },
		func() {
			s.inboundLegIDs = append(s.inboundLegIDs, s.receiveCall("", withMobile(s.ben.toDestination()), s.mei.toDestination()))
		},
		func() { s.answerOutboundLeg(trunkLegID) },
		func() { s.answerOutboundLeg(trunkLegID) },
		func() { s.machine.HandleEarlyMedia(trunkLegID) },
		func() { s.machine.HandleTrunkEnded(trunkLegID, apitypes.CallEndReasonHungUp) },
		func() { s.enterDigits(trunkLegID, "1") },
		func() { s.machine.HandlePromptFinished(trunkLegID, s.network.getConnection(trunkLegID).prompt) },
		func() { s.machine.HandlePromptFinished(callID, s.network.getConnection(callID).prompt) },
		func() { s.machine.HandleDisconnected(callID) },
		func() { s.machine.EndSessions([]uuid.UUID{d.actor.SessionID}) },
		func() { s.clock.Advance(time.Duration(s.random.IntN(20)) * time.Second) },
		func() { s.clock.Advance(pickItem(s.random, []time.Duration{time.Second, timeouts.Park})) },
	}
}

func dropResult[T any](_ T, err error) error { return err }

func (s *simulation) connectIfOpened(snapshot apitypes.CallSnapshot, err error) error {
	s.machine.HandleConnected(snapshot.ID)
	return err
}

func (s *simulation) answerOutboundLeg(legID uuid.UUID) {
	if open := s.network.getConnection(legID); open.outbound != nil && !open.isAnswered {
		open.isAnswered = true
		s.machine.HandleTrunkAnswered(legID)
	}
}

func (s *simulation) requireInvariants() {
	for legID, open := range s.network.connections {
		require.Equal(s.t, open.route.BridgeID != uuid.Nil, len(s.listBridgedLegs(legID)) > 0, "a leg is alone in its bridge")
	}
	for index, slot := range s.rosa.parkSlots {
		require.Empty(s.t, s.listBridgedLegs(slot.CallID), "a parked party hears someone")
		require.True(s.t, index == 0 || s.rosa.parkSlots[index-1].Slot < slot.Slot, "a slot is used twice")
	}
	for _, d := range s.devices {
		s.requireDeviceInvariants(d)
	}
}

func (s *simulation) requireDeviceInvariants(d *device) {
	unheldCount := 0
	for _, call := range d.listOpenCalls() {
		own := call.Participants[slices.IndexFunc(call.Participants, func(p apitypes.CallParticipant) bool { return p.ID == call.ID })]
		require.Equal(s.t, own.IsRinging, s.network.connections[call.ID] == nil, "only a joined call has a connection")
		require.Equal(s.t, call.IsConference, slices.ContainsFunc(call.Participants, isOrganizer))
		isParked := slices.ContainsFunc(d.parkSlots, func(slot apitypes.ParkSlot) bool { return slot.CallID == call.ID })
		isWaiting := isParked || call.Purpose != apitypes.CallPurposeConversation
		require.True(s.t, len(call.Participants) > 1 || isWaiting, "a user is alone in a call")
		if own.IsHolding {
			require.Empty(s.t, s.listBridgedLegs(call.ID), "a held call is bridged")
		} else if !own.IsRinging {
			unheldCount++
		}
	}
	require.LessOrEqual(s.t, unheldCount, 1, "a device is in two calls at once")
}

func isOrganizer(participant apitypes.CallParticipant) bool { return participant.IsOrganizer }

// hangUpEveryParty leaves the calls that ring, are parked or are in voicemail afterwards to their timeouts.
func (s *simulation) hangUpEveryParty() {
	for _, d := range s.devices {
		for _, call := range d.listOpenCalls() {
			d.end(call.ID)
		}
	}
	s.clock.Advance(longestTimeoutChain)
	for _, legID := range s.listTrunkLegs() {
		require.NotEmpty(s.t, s.listBridgedLegs(legID), "an outside party waits for ever")
	}
	for _, legID := range s.listTrunkLegs() {
		s.machine.HandleTrunkEnded(legID, apitypes.CallEndReasonHungUp)
	}
}

func (s *simulation) requireNothingLeaked() {
	require.Zero(s.t, s.machine.CountLegs())
	require.Zero(s.t, s.clock.CountTimers())
	require.Zero(s.t, s.network.recordingCount)
	require.Zero(s.t, s.observer.draftCount)
	require.Empty(s.t, s.network.connections)
	require.Empty(s.t, s.observer.usersOnCall)
	require.Empty(s.t, s.observer.speakersByBridge)
	for _, d := range s.devices {
		require.Empty(s.t, d.listOpenCalls())
		require.Empty(s.t, d.parkSlots)
	}
	s.requireEveryMissedCallReported()
}

func (s *simulation) requireEveryMissedCallReported() {
	var missedIDs, reportedIDs []uuid.UUID
	for _, record := range s.observer.records {
		require.Equal(s.t, apitypes.CallStateEnded, record.State)
		if record.Direction == apitypes.CallDirectionMissed {
			missedIDs = append(missedIDs, record.CallID)
		}
	}
	for _, unanswered := range s.observer.unanswered {
		for _, record := range unanswered.Records {
			reportedIDs = append(reportedIDs, record.CallID)
		}
	}
	require.ElementsMatch(s.t, missedIDs, reportedIDs)
}
