//go:build interop

package trunk_test

import (
	"net/netip"
	"os/exec"
	"strconv"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/media"
	"ringwell/internal/media/mediatest"
	"ringwell/internal/trunk"
)

const mandatorySRTP = "srtp-mand"

// interopCall is an answered call between the company and baresip.
type interopCall struct {
	company  *testTrunk
	customer *baresip
	legID    uuid.UUID
}

func startInteropPair(t *testing.T, mediaEncryption string) (*testTrunk, *baresip) {
	t.Helper()
	companySettings, carrierSettings := createSettingsPair(t)
	customer := startBaresip(t, carrierSettings, mediaEncryption)
	return startTrunk(t, companySettings), customer
}

func callBaresip(t *testing.T) interopCall {
	t.Helper()
	company, customer := startInteropPair(t, mandatorySRTP)
	legID := company.dialCustomer()
	company.events.WaitFor(t, trunk.Answered{LegID: legID})
	customer.waitForEvents("CALL_ESTABLISHED")
	return interopCall{company: company, customer: customer, legID: legID}
}

func answerBaresip(t *testing.T) interopCall {
	t.Helper()
	company, customer := startInteropPair(t, mandatorySRTP)
	customer.dialCompany(company)
	incoming := company.waitForIncoming(t)
	require.Equal(t, trunk.Incoming{LegID: incoming.LegID, From: customerNumber, To: companyNumber}, incoming)
	company.Answer(incoming.LegID)
	customer.waitForEvents("CALL_ESTABLISHED")
	return interopCall{company: company, customer: customer, legID: incoming.LegID}
}

func runInBothDirections(t *testing.T, test func(*testing.T, interopCall)) {
	t.Helper()
	t.Run("outbound", func(t *testing.T) { test(t, callBaresip(t)) })
	t.Run("inbound", func(t *testing.T) { test(t, answerBaresip(t)) })
}

func TestInteropBaresip_CarriesAudioBothWays(t *testing.T) {
	runInBothDirections(t, func(t *testing.T, call interopCall) {
		colleague := call.company.bridgePhone(call.legID, colleagueHz)

		mediatest.WaitForFrequencies(t, colleague, customerHz)
		mediatest.WaitForFrequencies(t, call.customer, colleagueHz)
	})
}

func TestInteropBaresip_ReceivesOurDigits(t *testing.T) {
	runInBothDirections(t, func(_ *testing.T, call interopCall) {
		call.company.engine.SendDigits(call.legID, "47#")

		call.customer.waitForEvents(`CALL_DTMF_START[^}]*"param":"4".*CALL_DTMF_START[^}]*"param":"7".*CALL_DTMF_START[^}]*"param":"#"`)
	})
}

func TestInteropBaresip_SendsUsDigits(t *testing.T) {
	runInBothDirections(t, func(t *testing.T, call interopCall) {
		call.customer.runCommand("sndcode", "5")

		call.company.engine.Events.WaitFor(t, media.DigitReceived{LegID: call.legID, Digit: "5"})
	})
}

func TestInteropBaresip_ResumesAfterHold(t *testing.T) {
	call := answerBaresip(t)
	colleague := call.company.bridgePhone(call.legID, colleagueHz)
	call.customer.runCommand("hold", "")
	call.customer.waitForEvents(`CALL_ESTABLISHED.*CALL_REMOTE_SDP`)

	call.customer.runCommand("resume", "")

	call.customer.waitForEvents(`CALL_ESTABLISHED.*CALL_REMOTE_SDP.*CALL_REMOTE_SDP`)
	mediatest.WaitForFrequencies(t, colleague, customerHz)
}

func TestInteropBaresip_SeesOurHangUp(t *testing.T) {
	runInBothDirections(t, func(_ *testing.T, call interopCall) {
		call.company.HangUp(call.legID)

		call.customer.waitForEvents("CALL_CLOSED")
	})
}

func TestInteropBaresip_HangsUpOnUs(t *testing.T) {
	runInBothDirections(t, func(t *testing.T, call interopCall) {
		call.customer.runCommand("hangup", "")

		call.company.waitForEnd(t, call.legID, trunk.ReasonHungUp)
	})
}

func TestInteropBaresip_IsRefusedFromAnUnlistedAddress(t *testing.T) {
	companySettings, carrierSettings := createSettingsPair(t)
	companySettings.CarrierNetworks = []netip.Prefix{netip.MustParsePrefix("127.0.0.2/32")}
	customer, company := startBaresip(t, carrierSettings, mandatorySRTP), startTrunk(t, companySettings)

	customer.dialCompany(company)

	customer.waitForEvents("403 Forbidden")
	assert.Empty(t, company.events.List())
}

func TestInteropBaresip_IsRefusedWithAPlaintextOffer(t *testing.T) {
	company, customer := startInteropPair(t, "")

	customer.dialCompany(company)

	customer.waitForEvents("488 Not Acceptable Here")
}

func TestInteropBaresip_CannotAnswerWithoutSRTP(t *testing.T) {
	company, _ := startInteropPair(t, "")

	company.waitForEnd(t, company.dialCustomer(), trunk.ReasonEncryptionRequired)
}

func registerWithSipp(t *testing.T, password string) error {
	t.Helper()
	settings, registrarSettings := createSettingsPair(t)
	disableEncryption(&settings)
	settings.Username, settings.Password = "acme", password
	registrar := exec.CommandContext(t.Context(), "sipp", "-sf", "testdata/registrar.xml", "-m", "1", "-nostdin", "-timeout", "20", "-timeout_error",
		"-bind_local", "-i", "127.0.0.1", "-mi", "127.0.0.1", "-ci", "127.0.0.1", "-p", strconv.Itoa(int(registrarSettings.ListenAddress.Port())))
	registrar.Stderr = t.Output()
	require.NoError(t, registrar.Start())
	startTrunk(t, settings)
	return registrar.Wait()
}

func TestInteropSipp_AcceptsOurDigestRegistration(t *testing.T) {
	require.NoError(t, registerWithSipp(t, "secret"))
}

func TestInteropSipp_RefusesAnotherPassword(t *testing.T) {
	require.EqualError(t, registerWithSipp(t, "other"), "exit status 1")
}
