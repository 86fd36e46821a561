package pbx_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
)

func TestRecord_CountsTheDurationFromTheAnswer(t *testing.T) {
	f := newFixture(t)
	callID := f.mei.start(f.ben.toDestination())
	f.clock.Advance(5 * time.Second)
	f.ben.answer()
	f.clock.Advance(time.Minute)

	f.mei.end(callID)

	record := f.observer.records[callID]
	assert.Equal(t, time.Minute, record.EndedAt.Sub(record.AnsweredAt))
}

func TestRingGroup_LogsNoMissedCallForTheOthers(t *testing.T) {
	f := newFixture(t)
	f.receiveCall(danaNumber, f.ben.toDestination(), f.mei.toDestination(), withDoNotDisturb(f.rosa.toDestination()))

	f.mei.answer()

	assert.Empty(t, f.ben.listRecords())
	assert.Empty(t, f.rosa.listRecords())
}

func TestRingGroup_LogsNoMissedCallForAMemberWhoDeclined(t *testing.T) {
	f := newFixture(t)
	f.receiveCall(danaNumber, f.ben.toDestination(), f.mei.toDestination())
	f.ben.decline()

	f.mei.answer()

	require.Len(t, f.ben.listRecords(), 1)
	assert.Equal(t, apitypes.CallDirectionIn, f.ben.listRecords()[0].Direction)
}
