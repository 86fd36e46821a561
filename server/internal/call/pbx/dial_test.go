package pbx_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/call/pbx"
)

func TestStart_RingsEveryDeviceOfTheCallee(t *testing.T) {
	f := newFixture(t)
	tablet := f.addDevice(f.ben.party)

	f.mei.start(f.ben.toDestination())

	for _, ringing := range []*device{f.ben, tablet} {
		assert.Equal(t, 1, ringing.ringCount)
		assert.Equal(t, f.mei.party.ToAPI(), ringing.getLatestCall().Remote)
		assert.Equal(t, new(25_000), ringing.getLatestCall().RingTimeoutMs)
	}
}

func TestStart_PlaysRingbackToTheCaller(t *testing.T) {
	f := newFixture(t)

	callID := f.mei.start(f.ben.toDestination())

	f.requireTone(callID, pbx.ToneRingback)
}

func TestStart_ReturnsTheSameCallForARepeatedID(t *testing.T) {
	f := newFixture(t)
	command := pbx.StartCommand{NewCall: f.mei.describeNewCall(), Destinations: []pbx.Destination{f.ben.toDestination()}}
	first := f.connectMedia(f.machine.Start(command))

	second := f.connectMedia(f.machine.Start(command))

	assert.Equal(t, first, second)
	assert.Equal(t, 1, f.ben.ringCount)
}

func TestStart_RejectsTheIDOfAnotherUsersCall(t *testing.T) {
	f := newFixture(t)
	newCall := f.rosa.describeNewCall()
	newCall.CallID = f.mei.start(f.ben.toDestination())

	_, err := f.machine.Start(pbx.StartCommand{NewCall: newCall, Destinations: []pbx.Destination{f.ben.toDestination()}})

	require.ErrorIs(t, err, pbx.ErrInvalidState)
}

func TestStart_RejectsTheCallerAsTarget(t *testing.T) {
	f := newFixture(t)

	_, err := f.mei.tryStart(f.mei.toDestination())

	require.ErrorIs(t, err, pbx.ErrCannotCallSelf)
}

func TestStart_RejectsACallAboveTheUserLimit(t *testing.T) {
	f := newFixture(t)
	for range pbx.MaxCallsPerUser {
		f.mei.start(f.ben.toDestination())
	}

	_, err := f.mei.tryStart(f.rosa.toDestination())

	require.ErrorIs(t, err, pbx.ErrTooManyCalls)
}
