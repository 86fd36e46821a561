package trunk_test

import (
	"testing"

	"github.com/emiago/sipgo/sip"
	"github.com/stretchr/testify/assert"

	"ringwell/internal/config"
	"ringwell/internal/trunk"
)

const digestChallenge = `Digest realm="carrier", nonce="abc", algorithm=MD5`

func setCredentials(settings *config.Trunk) {
	settings.Username, settings.Password = "acme", "secret"
}

func skipRegistration(settings *config.Trunk) {
	settings.SkipsRegistration = true
}

func TestDial_ReportsEarlyMedia(t *testing.T) {
	t.Parallel()
	peer := startPeer(t)
	legID := peer.company.dialCustomer()
	invite := peer.readRequest(sip.INVITE)

	peer.respond(invite, sip.StatusSessionInProgress, peer.createEncryptedSDP())

	peer.company.events.WaitFor(t, trunk.EarlyMedia{LegID: legID})
	peer.respond(invite, sip.StatusBusyHere, "")
}

func TestDial_OutlastsManyProvisionalResponses(t *testing.T) {
	t.Parallel()
	peer := startPeer(t)
	legID := peer.company.dialCustomer()
	invite := peer.readRequest(sip.INVITE)
	for range 30 {
		peer.respond(invite, sip.StatusRinging, "")
	}
	peer.company.events.WaitFor(t, trunk.Ringing{LegID: legID})

	peer.respond(invite, sip.StatusBusyHere, "")

	peer.company.waitForEnd(t, legID, trunk.ReasonBusy)
}

func TestDial_RefusesAnAnswerWithoutSRTP(t *testing.T) {
	t.Parallel()
	peer := startPeer(t)
	legID := peer.company.dialCustomer()

	peer.respond(peer.readRequest(sip.INVITE), sip.StatusOK, peer.createSDP("RTP/AVP"))

	peer.readRequest(sip.ACK)
	peer.confirmBye()
	peer.company.waitForEnd(t, legID, trunk.ReasonEncryptionRequired)
	assert.NotContains(t, peer.company.events.List(), trunk.Answered{LegID: legID})
}

func TestDial_DoesNotFollowARedirect(t *testing.T) {
	t.Parallel()
	peer := startPeer(t)
	legID := peer.company.dialCustomer()

	peer.respond(peer.readRequest(sip.INVITE), sip.StatusMovedTemporarily, "", sip.NewHeader("Contact", "<sip:+19005550100@127.0.0.1>"))

	peer.company.waitForEnd(t, legID, trunk.ReasonForbidden)
}

func TestDial_AnswersADigestChallenge(t *testing.T) {
	t.Parallel()
	peer := startPeer(t, setCredentials, skipRegistration)
	peer.company.dialCustomer()

	peer.respond(peer.readRequest(sip.INVITE), sip.StatusProxyAuthRequired, "", sip.NewHeader("Proxy-Authenticate", digestChallenge))

	peer.readRequest(sip.ACK)
	invite := peer.readRequest(sip.INVITE)
	assert.Contains(t, invite.GetHeader("Proxy-Authorization").Value(), `username="acme"`)
	peer.respond(invite, sip.StatusBusyHere, "")
}

func TestHangUp_SendsByeWhenTheAnswerCrossesTheCancel(t *testing.T) {
	t.Parallel()
	peer := startPeer(t)
	legID := peer.company.dialCustomer()
	invite := peer.readRequest(sip.INVITE)
	peer.respond(invite, sip.StatusRinging, "")
	peer.company.HangUp(legID)
	cancel := peer.readRequest(sip.CANCEL)

	peer.respond(cancel, sip.StatusCallTransactionDoesNotExists, "")
	peer.respond(invite, sip.StatusOK, peer.createEncryptedSDP())

	peer.readRequest(sip.ACK)
	peer.confirmBye()
}
