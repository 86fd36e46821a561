package trunk_test

import (
	"testing"
	"time"

	"github.com/emiago/sipgo/sip"
	"github.com/stretchr/testify/assert"

	"ringwell/internal/config"
	"ringwell/internal/media"
	"ringwell/internal/trunk"
)

func TestInvite_IsRefusedWithoutSRTP(t *testing.T) {
	t.Parallel()
	peer := startPeer(t)

	peer.sendRequest(sip.INVITE, peer.createSDP("RTP/AVP"))

	assert.Equal(t, sip.StatusNotAcceptableHere, peer.readFinalResponse().StatusCode)
	assert.Empty(t, peer.company.events.List())
}

func TestInvite_IsRefusedWhenItRequiresAnExtension(t *testing.T) {
	t.Parallel()
	peer := startPeer(t)

	peer.sendRequest(sip.INVITE, peer.createEncryptedSDP(), "Require: 100rel")

	assert.Equal(t, sip.StatusBadExtension, peer.readFinalResponse().StatusCode)
}

func TestInvite_IdentifiesTheCaller(t *testing.T) {
	t.Parallel()
	cases := map[string]struct{ headerLine, expectedNumber string }{
		"From":                  {"Subject: none", customerNumber},
		"asserted SIP identity": {`P-Asserted-Identity: "Reed, Dana" <sip:%2B15559990000;npdi@127.0.0.1>, <tel:+15558880000>`, "+15559990000"},
		"asserted tel identity": {"P-Asserted-Identity: <tel:+15558880000>", "+15558880000"},
		"privacy":               {"Privacy: id", ""},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			peer := startPeer(t)

			peer.sendRequest(sip.INVITE, peer.createEncryptedSDP(), testCase.headerLine)

			incoming := peer.company.waitForIncoming(t)
			assert.Equal(t, testCase.expectedNumber, incoming.From)
			peer.company.Answer(incoming.LegID)
			peer.readFinalResponse()
			peer.hangUp()
		})
	}
}

func TestAnswer_MirrorsTheOfferedCodecAndSuite(t *testing.T) {
	t.Parallel()
	peer := startPeer(t)

	response := peer.establishCall(peer.createSDP("RTP/SAVP", "a=crypto:7 AES_CM_128_HMAC_SHA1_32 "+peerKey+"|2^31"), "")

	assert.Contains(t, string(response.Body()), "a=crypto:7 AES_CM_128_HMAC_SHA1_32 inline:")
	assert.EqualValues(t, media.CodecPCMA, peer.readRTPPayloadType())
	peer.hangUp()
}

func TestAnswer_DeclinesOtherStreams(t *testing.T) {
	t.Parallel()
	peer := startPeer(t)

	response := peer.establishCall(peer.createEncryptedSDP()+"m=video 5004 RTP/SAVP 96\r\n", "")

	assert.Contains(t, string(response.Body()), "m=video 0 RTP/SAVP 96")
	peer.hangUp()
}

func TestAnswer_MakesTheOfferForAnInviteWithoutSDP(t *testing.T) {
	t.Parallel()
	peer := startPeer(t)

	response := peer.establishCall("", peer.createEncryptedSDP())

	assert.Contains(t, string(response.Body()), "RTP/SAVP 0 8 101")
	assert.EqualValues(t, media.CodecPCMA, peer.readRTPPayloadType())
	peer.hangUp()
}

func TestReinvite_MovesAudioToTheNewPort(t *testing.T) {
	t.Parallel()
	peer := startPeer(t)
	peer.establishCall(peer.createEncryptedSDP(), "")
	peer.rtp = listenUDP(t)

	peer.sendRequest(sip.INVITE, peer.createEncryptedSDP())

	assert.Equal(t, sip.StatusOK, peer.readFinalResponse().StatusCode)
	assert.EqualValues(t, media.CodecPCMA, peer.readRTPPayloadType())
	peer.hangUp()
}

func TestReinvite_AcceptsHold(t *testing.T) {
	t.Parallel()
	peer := startPeer(t)
	peer.establishCall(peer.createEncryptedSDP(), "")

	peer.sendRequest(sip.INVITE, peer.createEncryptedSDP("a=sendonly"))

	assert.Contains(t, string(peer.readFinalResponse().Body()), "a=recvonly")
	peer.hangUp()
}

func TestReinvite_CannotTurnEncryptionOff(t *testing.T) {
	t.Parallel()
	peer := startPeer(t)
	peer.establishCall(peer.createEncryptedSDP(), "")

	peer.sendRequest(sip.INVITE, peer.createSDP("RTP/AVP"))

	assert.Equal(t, sip.StatusNotAcceptableHere, peer.readFinalResponse().StatusCode)
	peer.hangUp()
}

func TestRefer_IsRefused(t *testing.T) {
	t.Parallel()
	peer := startPeer(t)
	peer.establishCall(peer.createEncryptedSDP(), "")

	peer.sendRequest(sip.REFER, "", "Refer-To: <sip:+19005550100@127.0.0.1>")

	assert.Equal(t, sip.StatusMethodNotAllowed, peer.readFinalResponse().StatusCode)
	peer.hangUp()
}

func TestTrunk_EndsACallThatReceivesNoRTP(t *testing.T) {
	t.Parallel()
	peer := startPeer(t, func(settings *config.Trunk) { settings.RTPTimeout = 200 * time.Millisecond })

	peer.establishCall(peer.createEncryptedSDP(), "")

	peer.company.waitForEnd(t, peer.company.waitForIncoming(t).LegID, trunk.ReasonMediaTimeout)
	peer.confirmBye()
}
