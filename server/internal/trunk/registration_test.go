package trunk_test

import (
	"testing"

	"github.com/emiago/sipgo/sip"
	"github.com/stretchr/testify/assert"
)

func TestRegistration_RefreshesBeforeTheGrantedLifetimeEnds(t *testing.T) {
	t.Parallel()
	peer := startPeer(t, setCredentials)
	first := peer.readRequest(sip.REGISTER)

	peer.respond(first, sip.StatusOK, "", sip.NewHeader("Contact", "<sip:acme@127.0.0.1>;expires=2"))

	second := peer.readRequest(sip.REGISTER)
	assert.Equal(t, first.CallID(), second.CallID())
	assert.Equal(t, first.CSeq().SeqNo+1, second.CSeq().SeqNo)
}

func TestRegistration_RetriesWithTheMinimumLifetime(t *testing.T) {
	t.Parallel()
	peer := startPeer(t, setCredentials)

	peer.respond(peer.readRequest(sip.REGISTER), sip.StatusIntervalToBrief, "", sip.NewHeader("Min-Expires", "1800"))

	assert.Equal(t, "1800", peer.readRequest(sip.REGISTER).GetHeader("Expires").Value())
}
