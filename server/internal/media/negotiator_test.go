package media_test

import (
	"log/slog"
	"net/netip"
	"regexp"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/media"
	"ringwell/internal/media/mediatest"
)

var iceUsernamePattern = regexp.MustCompile(`a=ice-ufrag:\S+`)

func openUnansweredLeg(t *testing.T) (*mediatest.Engine, media.Offer) {
	t.Helper()
	engine := mediatest.StartEngine(t)
	engine.OpenWebRTCLeg(uuid.New())
	return engine, mediatest.WaitForEvents[media.Offer](t, &engine.Events, 1)[0]
}

func TestOpenWebRTCLeg_OffersThreeAudioSlotsWithREDBeforeOpus(t *testing.T) {
	t.Parallel()
	_, offer := openUnansweredLeg(t)

	assert.Equal(t, 3, strings.Count(offer.SDP, "UDP/TLS/RTP/SAVPF 63 111\r\n"))
	assert.Contains(t, offer.SDP, "useinbandfec=1")
	assert.NotContains(t, offer.SDP, "m=video")
}

func TestOpenWebRTCLeg_ReplacesTheConnectionOfAnOpenLeg(t *testing.T) {
	t.Parallel()
	call := startCall(t)

	relaunched := call.engine.OpenPhoneLeg(call.caller.ID, mediatest.PhoneOptions{ToneHz: thirdHz})

	mediatest.WaitForFrequencies(t, call.callee, thirdHz)
	mediatest.WaitForFrequencies(t, relaunched, calleeHz)
	offers := mediatest.SelectEvents[media.Offer](&call.engine.Events)
	assert.NotEqual(t, offers[0].ConnectionID, offers[2].ConnectionID)
}

func TestApplyAnswer_RejectsAnUnknownLeg(t *testing.T) {
	t.Parallel()
	engine, offer := openUnansweredLeg(t)

	require.ErrorIs(t, engine.ApplyAnswer(uuid.New(), offer.OfferID, ""), media.ErrUnknownLeg)
}

func TestApplyAnswer_RejectsAnotherOfferID(t *testing.T) {
	t.Parallel()
	engine, offer := openUnansweredLeg(t)

	require.ErrorIs(t, engine.ApplyAnswer(offer.LegID, offer.OfferID+1, ""), media.ErrStaleOffer)
}

func TestApplyAnswer_KeepsTheOfferOutstandingAfterMalformedSDP(t *testing.T) {
	t.Parallel()
	engine, offer := openUnansweredLeg(t)
	answer, err := mediatest.NewPhone(t, mediatest.PhoneOptions{}).HandleOffer(offer.SDP)
	require.NoError(t, err)
	require.ErrorIs(t, engine.ApplyAnswer(offer.LegID, offer.OfferID, "not SDP"), media.ErrInvalidAnswer)

	require.NoError(t, engine.ApplyAnswer(offer.LegID, offer.OfferID, answer))

	engine.Events.WaitFor(t, media.Connected{LegID: offer.LegID})
}

func TestResendOffer_RepeatsTheOutstandingOffer(t *testing.T) {
	t.Parallel()
	engine, offer := openUnansweredLeg(t)

	engine.ResendOffer(offer.LegID)

	assert.Equal(t, offer, mediatest.WaitForEvents[media.Offer](t, &engine.Events, 2)[1])
}

func TestRestartICE_RestoresAudioWithNewCredentials(t *testing.T) {
	t.Parallel()
	call := startCall(t)

	call.engine.RestartICE(call.caller.ID)

	offers := mediatest.WaitForEvents[media.Offer](t, &call.engine.Events, 3)
	assert.NotEqual(t, iceUsernamePattern.FindString(offers[0].SDP), iceUsernamePattern.FindString(offers[2].SDP))
	call.caller.SetTone(thirdHz)
	call.callee.SetTone(thirdHz)
	mediatest.WaitForFrequencies(t, call.callee, thirdHz)
	mediatest.WaitForFrequencies(t, call.caller, thirdHz)
}

func TestEngine_ReportsAPhoneThatDisconnects(t *testing.T) {
	t.Parallel()
	call := startCall(t)

	require.NoError(t, call.caller.Close())

	call.engine.Events.WaitFor(t, media.Disconnected{LegID: call.caller.ID})
}

func TestOpenWebRTCLeg_AdvertisesOnlyThePublicIP(t *testing.T) {
	t.Parallel()
	settings := mediatest.NewSettings()
	settings.PublicIP = netip.MustParseAddr("203.0.113.10")
	var events mediatest.EventLog[media.Event]
	engine, err := media.NewEngine(media.Options{Settings: settings, Logger: slog.New(slog.DiscardHandler), OnEvent: events.Append})
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, engine.Close()) })

	engine.OpenWebRTCLeg(uuid.New())

	offer := mediatest.WaitForEvents[media.Offer](t, &events, 1)[0]
	assert.Regexp(t, ` udp \d+ 203\.0\.113\.10 `, offer.SDP)
	assert.Regexp(t, ` tcp \d+ 203\.0\.113\.10 `, offer.SDP)
	assert.NotContains(t, offer.SDP, "127.0.0.1")
}
