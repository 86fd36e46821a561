package trunk_test

import (
	"net/netip"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/audio"
	"ringwell/internal/config"
	"ringwell/internal/media"
	"ringwell/internal/media/mediatest"
	"ringwell/internal/trunk"
	"ringwell/internal/trunk/trunktest"
)

func TestDial_PresentsTheCompanyNumberAndName(t *testing.T) {
	t.Parallel()
	call := startRingingCall(t)

	incoming := call.carrier.waitForIncoming(t)

	assert.Equal(t, trunk.Incoming{LegID: call.carrierLegID, From: companyNumber, FromName: "Acme", To: customerNumber}, incoming)
}

func TestDial_KeepsLineBreaksAndQuotesOutOfHeaders(t *testing.T) {
	t.Parallel()
	companySettings, carrierSettings := createSettingsPair(t)
	company, carrier := startTrunk(t, companySettings), startTrunk(t, carrierSettings)

	company.Dial(uuid.New(), trunk.DialRequest{From: companyNumber, FromName: "Café \"A\"\r\nPrivacy: id", To: customerNumber})

	incoming := carrier.waitForIncoming(t)
	assert.Equal(t, companyNumber, incoming.From)
	assert.Equal(t, "Café APrivacy: id", incoming.FromName)
}

func TestDial_RefusesANumberThatIsNotDigits(t *testing.T) {
	t.Parallel()
	settings, _ := createSettingsPair(t)
	company, legID := startTrunk(t, settings), uuid.New()

	company.Dial(legID, trunk.DialRequest{From: companyNumber, To: "+1555\r\nX: y"})

	company.waitForEnd(t, legID, trunk.ReasonInvalidNumber)
}

func TestDial_ReportsAnUnreachableCarrier(t *testing.T) {
	t.Parallel()
	settings, _ := createSettingsPair(t)
	company := startTrunk(t, settings)

	company.waitForEnd(t, company.dialCustomer(), trunk.ReasonUnavailable)
}

func TestDial_RefusesACarrierWithAnUntrustedCertificate(t *testing.T) {
	t.Parallel()
	companySettings, carrierSettings := createSettingsPair(t)
	unrelatedSettings, _ := createSettingsPair(t)
	companySettings.CAFile = unrelatedSettings.CAFile
	company, carrier := startTrunk(t, companySettings), startTrunk(t, carrierSettings)

	company.waitForEnd(t, company.dialCustomer(), trunk.ReasonUnavailable)

	assert.Empty(t, carrier.events.List())
}

func TestDial_RefusesACallPastTheLimit(t *testing.T) {
	t.Parallel()
	call := startAnsweredCall(t, func(settings *config.Trunk) { settings.MaxCalls = 1 })

	call.company.waitForEnd(t, call.company.dialCustomer(), trunk.ReasonCapacity)
}

func TestTrunk_RefusesAnInviteFromAnUnlistedAddress(t *testing.T) {
	t.Parallel()
	companySettings, carrierSettings := createSettingsPair(t)
	companySettings.CarrierNetworks = []netip.Prefix{netip.MustParsePrefix("127.0.0.2/32")}
	company, unlistedPeer := startTrunk(t, companySettings), startTrunk(t, carrierSettings)

	unlistedPeer.waitForEnd(t, unlistedPeer.dialCustomer(), trunk.ReasonForbidden)

	assert.Empty(t, company.events.List())
}

func TestTrunk_CarriesAudioBothWays(t *testing.T) {
	t.Parallel()
	for name, changes := range map[string][]func(*config.Trunk){"TLS and SRTP": nil, "UDP and RTP": {disableEncryption}} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			call := startAnsweredCall(t, changes...)

			colleague := call.company.bridgePhone(call.companyLegID, colleagueHz)
			customer := call.carrier.bridgePhone(call.carrierLegID, customerHz)

			mediatest.WaitForFrequencies(t, colleague, customerHz)
			mediatest.WaitForFrequencies(t, customer, colleagueHz)
		})
	}
}

func TestTrunk_MixesAConferenceForThePhoneLine(t *testing.T) {
	t.Parallel()
	call := startAnsweredCall(t)
	customer := call.carrier.bridgePhone(call.carrierLegID, customerHz)
	first := call.company.engine.ConnectPhone(mediatest.PhoneOptions{ToneHz: colleagueHz})
	second := call.company.engine.ConnectPhone(mediatest.PhoneOptions{ToneHz: thirdHz})

	call.company.engine.BridgeLegs(call.companyLegID, first.ID, second.ID)

	mediatest.WaitForFrequencies(t, customer, colleagueHz, thirdHz)
}

func TestTrunk_PlaysAClipToThePhoneLine(t *testing.T) {
	t.Parallel()
	call := startAnsweredCall(t)
	customer := call.carrier.bridgePhone(call.carrierLegID, customerHz)

	call.company.engine.PlayClip(call.companyLegID, "notice", audio.GenerateTone(mediatest.Timeout, thirdHz))

	mediatest.WaitForFrequencies(t, customer, thirdHz)
}

func TestSendDigits_DeliversEachDigitOnce(t *testing.T) {
	t.Parallel()
	call := startAnsweredCall(t)

	call.company.engine.SendDigits(call.companyLegID, "11*#")

	var digits string
	for _, event := range mediatest.WaitForEvents[media.DigitReceived](t, &call.carrier.engine.Events, 4) {
		digits += event.Digit
	}
	assert.Equal(t, "11*#", digits)
}

func TestReject_GivesTheCallerTheReason(t *testing.T) {
	t.Parallel()
	reasons := []trunk.Reason{
		trunk.ReasonBusy, trunk.ReasonDeclined, trunk.ReasonNoAnswer, trunk.ReasonInvalidNumber, trunk.ReasonForbidden, trunk.ReasonUnavailable,
	}
	for _, reason := range reasons {
		t.Run(string(reason), func(t *testing.T) {
			t.Parallel()
			call := startRingingCall(t)

			call.carrier.Reject(call.carrierLegID, reason)

			call.company.waitForEnd(t, call.companyLegID, reason)
		})
	}
}

func TestHangUp_CancelsARingingCall(t *testing.T) {
	t.Parallel()
	call := startRingingCall(t)

	call.company.HangUp(call.companyLegID)

	call.carrier.waitForEnd(t, call.carrierLegID, trunk.ReasonHungUp)
}

func TestHangUp_CancelsACallThatHasNoResponseYet(t *testing.T) {
	t.Parallel()
	companySettings, carrierSettings := createSettingsPair(t)
	company, carrier := startTrunk(t, companySettings), startTrunk(t, carrierSettings)

	company.HangUp(company.dialCustomer())

	carrier.waitForEnd(t, carrier.waitForIncoming(t).LegID, trunk.ReasonHungUp)
}

func TestHangUp_EndsAnAnsweredCallFromTheCaller(t *testing.T) {
	t.Parallel()
	call := startAnsweredCall(t)

	call.company.HangUp(call.companyLegID)

	call.carrier.waitForEnd(t, call.carrierLegID, trunk.ReasonHungUp)
	assert.Zero(t, call.company.engine.CountLegs()+call.carrier.engine.CountLegs())
}

func TestHangUp_EndsAnAnsweredCallFromTheCallee(t *testing.T) {
	t.Parallel()
	call := startAnsweredCall(t)

	call.carrier.HangUp(call.carrierLegID)

	call.company.waitForEnd(t, call.companyLegID, trunk.ReasonHungUp)
}

func (tt *testTrunk) advanceToDurationLimit(t *testing.T) {
	t.Helper()
	require.Eventually(t, func() bool { return tt.clock.HasTimer(trunktest.MaxCallDuration) }, mediatest.Timeout, mediatest.PollInterval)
	tt.clock.Advance(trunktest.MaxCallDuration)
}

func TestTrunk_EndsAnOutboundCallAtTheDurationLimit(t *testing.T) {
	t.Parallel()
	call := startAnsweredCall(t)

	call.company.advanceToDurationLimit(t)

	call.company.waitForEnd(t, call.companyLegID, trunk.ReasonDurationLimit)
	call.carrier.waitForEnd(t, call.carrierLegID, trunk.ReasonHungUp)
}

func TestTrunk_EndsAnInboundCallAtTheDurationLimit(t *testing.T) {
	t.Parallel()
	call := startAnsweredCall(t)

	call.carrier.advanceToDurationLimit(t)

	call.carrier.waitForEnd(t, call.carrierLegID, trunk.ReasonDurationLimit)
	call.company.waitForEnd(t, call.companyLegID, trunk.ReasonHungUp)
}

func TestClose_HangsUpCallsInProgress(t *testing.T) {
	t.Parallel()
	call := startAnsweredCall(t)

	require.NoError(t, call.company.Close())

	call.carrier.waitForEnd(t, call.carrierLegID, trunk.ReasonHungUp)
}
