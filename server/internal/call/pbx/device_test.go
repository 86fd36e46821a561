package pbx_test

import (
	"encoding/json"
	"slices"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/auth"
	"ringwell/internal/call/pbx"
	"ringwell/internal/events"
)

// device is a signed-in app. It keeps the state that the frames sent to it describe.
type device struct {
	fixture *fixture
	actor   auth.Actor
	party   pbx.Party

	// callIDs lists every call that the device has heard of, oldest first.
	callIDs   []uuid.UUID
	calls     map[uuid.UUID]apitypes.CallSnapshot
	parkSlots []apitypes.ParkSlot
	media     apitypes.CallMedia
	list      apitypes.CallList
	ringCount int
}

func (d *device) isRecipientOf(delivery events.Delivery) bool {
	isSelected := delivery.OrganizationID == d.actor.OrganizationID || slices.Contains(delivery.UserIDs, d.actor.UserID)
	isOtherSession := delivery.SessionID != uuid.Nil && delivery.SessionID != d.actor.SessionID
	return isSelected && !isOtherSession && delivery.ExceptSessionID != d.actor.SessionID
}

func (d *device) receiveDelivery(delivery events.Delivery) {
	if !d.isRecipientOf(delivery) {
		return
	}
	t := d.fixture.t
	frame := decodeJSON[struct {
		Type string
		Data json.RawMessage
	}](t, delivery.Frame)
	switch frame.Type {
	case pbx.FrameIncoming:
		d.ringCount++
		d.storeSnapshot(decodeJSON[apitypes.CallSnapshot](t, frame.Data))
	case pbx.FrameState:
		d.storeSnapshot(decodeJSON[apitypes.CallSnapshot](t, frame.Data))
	case pbx.FrameParkUpdate:
		d.parkSlots = decodeJSON[apitypes.ParkUpdate](t, frame.Data).ParkSlots
	case pbx.FrameMedia:
		d.media = decodeJSON[apitypes.CallMedia](t, frame.Data)
	case pbx.FrameList:
		d.list = decodeJSON[apitypes.CallList](t, frame.Data)
	}
}

func (d *device) storeSnapshot(snapshot apitypes.CallSnapshot) {
	previous, isKnown := d.calls[snapshot.ID]
	require.Greater(d.fixture.t, snapshot.Version, previous.Version)
	require.NotEqual(d.fixture.t, apitypes.CallStateEnded, previous.State, "snapshot after the end of the call")
	if !isKnown {
		d.callIDs = append(d.callIDs, snapshot.ID)
	}
	d.calls[snapshot.ID] = snapshot
}

func decodeJSON[T any](t require.TestingT, data []byte) (value T) {
	require.NoError(t, json.Unmarshal(data, &value))
	return value
}

// listOpenCalls returns the calls that have a screen on the device.
func (d *device) listOpenCalls() []apitypes.CallSnapshot {
	var open []apitypes.CallSnapshot
	for _, callID := range d.callIDs {
		if d.calls[callID].State != apitypes.CallStateEnded {
			open = append(open, d.calls[callID])
		}
	}
	return open
}

func (d *device) getLatestCall() apitypes.CallSnapshot {
	require.NotEmpty(d.fixture.t, d.callIDs, "%s has had no call", d.party.Name)
	return d.calls[d.callIDs[len(d.callIDs)-1]]
}

func (d *device) getEndReason(callID uuid.UUID) apitypes.CallEndReason {
	require.NotNil(d.fixture.t, d.calls[callID].EndReason, "the call of %s has not ended", d.party.Name)
	return *d.calls[callID].EndReason
}

func (d *device) listRecords() []pbx.Record {
	var records []pbx.Record
	for _, record := range d.fixture.observer.records {
		if record.User.UserID == d.actor.UserID {
			records = append(records, record)
		}
	}
	return records
}

func (d *device) getRef(callID uuid.UUID) pbx.CallRef {
	return pbx.CallRef{Actor: d.actor, CallID: callID}
}

func (d *device) toDestination() pbx.Destination {
	return pbx.Destination{Recipient: &pbx.Recipient{Party: d.party}}
}

func (d *device) describeNewCall() pbx.NewCall {
	return pbx.NewCall{CallRef: d.getRef(uuid.New()), Organization: d.fixture.organization, Caller: d.party}
}

func (d *device) tryStart(destinations ...pbx.Destination) (apitypes.CallSnapshot, error) {
	return d.fixture.machine.Start(pbx.StartCommand{NewCall: d.describeNewCall(), Destinations: destinations})
}

func (d *device) start(destinations ...pbx.Destination) uuid.UUID {
	return d.fixture.connectMedia(d.tryStart(destinations...))
}

// answer answers the device's latest call.
func (d *device) answer() uuid.UUID {
	return d.fixture.connectMedia(d.fixture.machine.Answer(pbx.AnswerCommand{CallRef: d.getRef(d.getLatestCall().ID)}))
}

// decline declines the device's latest call.
func (d *device) decline() {
	d.end(d.getLatestCall().ID)
}

func (d *device) end(callID uuid.UUID) {
	require.NoError(d.fixture.t, d.fixture.machine.End(d.getRef(callID)))
}

func (d *device) updateControls(callID uuid.UUID, controls apitypes.CallControlsRequest) {
	_, err := d.fixture.machine.UpdateControls(pbx.ControlsCommand{CallRef: d.getRef(callID), Controls: controls})
	require.NoError(d.fixture.t, err)
}

func (d *device) setHeld(callID uuid.UUID, isHeld bool) {
	d.updateControls(callID, apitypes.CallControlsRequest{IsHeld: &isHeld})
}

func (d *device) tryTransferBlind(callID uuid.UUID, destination pbx.Destination) error {
	return d.fixture.machine.TransferBlind(pbx.BlindTransferCommand{CallRef: d.getRef(callID), Destination: destination})
}

func (d *device) tryTransferAttended(callID, consultationCallID uuid.UUID) error {
	return d.fixture.machine.TransferAttended(pbx.AttendedTransferCommand{CallRef: d.getRef(callID), ConsultationCallID: consultationCallID})
}

func (d *device) park(callID uuid.UUID) apitypes.ParkSlot {
	slot, err := d.fixture.machine.Park(d.getRef(callID))
	require.NoError(d.fixture.t, err)
	return slot
}

func (d *device) tryRetrieve(parkedCallID uuid.UUID) (apitypes.CallSnapshot, error) {
	return d.fixture.machine.Retrieve(pbx.RetrieveCommand{NewCall: d.describeNewCall(), ParkedCallID: parkedCallID})
}

func (d *device) retrieve(parkedCallID uuid.UUID) uuid.UUID {
	return d.fixture.connectMedia(d.tryRetrieve(parkedCallID))
}

func (d *device) tryInvite(callID uuid.UUID, destinations ...pbx.Destination) error {
	_, err := d.fixture.machine.Invite(pbx.InviteCommand{CallRef: d.getRef(callID), Destinations: destinations})
	return err
}

func (d *device) tryMerge(callID, otherCallID uuid.UUID) error {
	_, err := d.fixture.machine.Merge(pbx.MergeCommand{CallRef: d.getRef(callID), OtherCallID: otherCallID})
	return err
}

func (d *device) tryRemove(callID, participantID uuid.UUID) error {
	return d.fixture.machine.RemoveParticipant(pbx.RemoveCommand{CallRef: d.getRef(callID), ParticipantID: participantID})
}
