package trunk_test

import (
	"log/slog"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"ringwell/internal/clock"
	"ringwell/internal/config"
	"ringwell/internal/media/mediatest"
	"ringwell/internal/trunk"
	"ringwell/internal/trunk/trunktest"
)

const (
	companyNumber  = "+12025550100"
	customerNumber = "+15551230000"
	colleagueHz    = 800
	customerHz     = 1300
	thirdHz        = 1900
)

func TestMain(m *testing.M) {
	goleak.VerifyTestMain(m)
}

// testTrunk is a trunk with its own media engine.
type testTrunk struct {
	*trunk.Trunk
	engine *mediatest.Engine
	clock  *clock.Fake
	events mediatest.EventLog[trunk.Event]
}

func createSettingsPair(t *testing.T) (company, carrier config.Trunk) {
	t.Helper()
	company, carrier, err := trunktest.CreateSettingsPair(t.TempDir())
	require.NoError(t, err)
	return company, carrier
}

func startTrunk(t *testing.T, settings config.Trunk) *testTrunk {
	t.Helper()
	require.NoError(t, settings.Validate())
	started := &testTrunk{engine: mediatest.StartEngine(t), clock: clock.NewFake()}
	var err error
	started.Trunk, err = trunk.New(trunk.Options{
		Settings: settings, Engine: started.engine.Engine, Logger: slog.New(slog.NewTextHandler(t.Output(), nil)),
		Clock: started.clock, OnEvent: started.events.Append,
	})
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, started.Close()) })
	return started
}

func (tt *testTrunk) dialCustomer() uuid.UUID {
	legID := uuid.New()
	tt.Dial(legID, trunk.DialRequest{From: companyNumber, FromName: "Acme", To: customerNumber})
	return legID
}

func (tt *testTrunk) waitForIncoming(t *testing.T) trunk.Incoming {
	t.Helper()
	return mediatest.WaitForEvents[trunk.Incoming](t, &tt.events, 1)[0]
}

func (tt *testTrunk) waitForEnd(t *testing.T, legID uuid.UUID, reason trunk.Reason) {
	t.Helper()
	tt.events.WaitFor(t, trunk.Ended{LegID: legID, Reason: reason})
}

// bridgePhone connects a phone that plays toneHz to legID.
func (tt *testTrunk) bridgePhone(legID uuid.UUID, toneHz int) mediatest.Leg {
	phone := tt.engine.ConnectPhone(mediatest.PhoneOptions{ToneHz: toneHz})
	tt.engine.BridgeLegs(legID, phone.ID)
	return phone
}

// testCall is a call between two trunks, dialed by company.
type testCall struct {
	company, carrier           *testTrunk
	companyLegID, carrierLegID uuid.UUID
}

func startRingingCall(t *testing.T, changes ...func(*config.Trunk)) testCall {
	t.Helper()
	companySettings, carrierSettings := createSettingsPair(t)
	for _, change := range changes {
		change(&companySettings)
		change(&carrierSettings)
	}
	call := testCall{company: startTrunk(t, companySettings), carrier: startTrunk(t, carrierSettings)}
	call.companyLegID = call.company.dialCustomer()
	call.carrierLegID = call.carrier.waitForIncoming(t).LegID
	call.carrier.Ring(call.carrierLegID)
	call.company.events.WaitFor(t, trunk.Ringing{LegID: call.companyLegID})
	return call
}

func startAnsweredCall(t *testing.T, changes ...func(*config.Trunk)) testCall {
	t.Helper()
	call := startRingingCall(t, changes...)
	call.carrier.Answer(call.carrierLegID)
	call.company.events.WaitFor(t, trunk.Answered{LegID: call.companyLegID})
	return call
}

func disableEncryption(settings *config.Trunk) {
	settings.IsEncryptionDisabled = true
}
