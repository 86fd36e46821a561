package voicecarrier_test

import (
	"bytes"
	"encoding/json"
	"errors"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"slices"
	"testing"

	"github.com/labstack/echo/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/dev/voicecarrier"
	"ringwell/internal/media/mediatest"
	"ringwell/internal/testutil"
	"ringwell/internal/testutil/calltest"
	"ringwell/internal/trunk/trunktest"
)

// fixture is a server whose trunk leads to the dev carrier.
type fixture struct {
	*calltest.Fixture
	controls *httptest.Server
}

func startFixture(t *testing.T) fixture {
	t.Helper()
	companySettings, carrierSettings, err := trunktest.CreateSettingsPair(t.TempDir())
	require.NoError(t, err)
	carrier, err := voicecarrier.Start(carrierSettings, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, carrier.Close()) })
	routes := echo.New()
	carrier.RegisterRoutes(routes.Group("/calls"))
	controls := httptest.NewServer(routes)
	t.Cleanup(controls.Close)
	return fixture{Fixture: calltest.Start(t, func(setup *testutil.Setup) { setup.Config.Trunk = companySettings }), controls: controls}
}

func (f fixture) post(t *testing.T, path string, body map[string]any) {
	t.Helper()
	encoded, err := json.Marshal(body)
	require.NoError(t, err)
	response, err := http.Post(f.controls.URL+"/calls"+path, "application/json", bytes.NewReader(encoded))
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	require.Less(t, response.StatusCode, http.StatusMultipleChoices)
}

// waitForCall returns the carrier's only call once isExpected accepts it.
func (f fixture) waitForCall(t *testing.T, isExpected func(voicecarrier.Call) bool) voicecarrier.Call {
	t.Helper()
	var list struct{ Calls []voicecarrier.Call }
	testutil.WaitUntil(t, "the carrier's call is as expected", func() bool {
		response, err := http.Get(f.controls.URL + "/calls")
		require.NoError(t, err)
		require.NoError(t, errors.Join(json.NewDecoder(response.Body).Decode(&list), response.Body.Close()))
		return len(list.Calls) == 1 && isExpected(list.Calls[0])
	})
	return list.Calls[0]
}

func TestCarrier_CallsInWithAToneAndDetectsTheColleagues(t *testing.T) {
	f := startFixture(t)

	f.post(t, "", map[string]any{"from": calltest.CustomerNumber, "to": f.AddRoutedNumber(t, f.Ben), "toneHz": calltest.CustomerToneHz})

	f.Ben.Answer(t)
	mediatest.WaitForFrequencies(t, f.Ben.ConnectMedia(t), calltest.CustomerToneHz)
	f.waitForCall(t, func(call voicecarrier.Call) bool { return slices.Equal(call.Frequencies, []int{calltest.BenToneHz}) })
}

func TestCarrier_AnswersWithTheBrowsersAudio(t *testing.T) {
	f := startFixture(t)
	companyNumber := f.AddRoutedNumber(t, f.Ben)
	f.Ben.StartCall(t, calltest.ToNumber(calltest.CustomerNumber))
	call := f.waitForCall(t, func(call voicecarrier.Call) bool { return call.State == "ringing" })
	assert.Equal(t, companyNumber, call.CompanyNumber)

	f.post(t, "/"+call.ID.String()+"/answer", map[string]any{"usesBrowserAudio": true})

	offer := f.waitForCall(t, func(call voicecarrier.Call) bool { return call.Offer != nil }).Offer
	browser := mediatest.NewPhone(t, mediatest.PhoneOptions{ToneHz: calltest.CustomerToneHz})
	answer, err := browser.HandleOffer(offer.SDP)
	require.NoError(t, err)
	f.post(t, "/"+call.ID.String()+"/sdp-answer", map[string]any{"offerId": offer.ID, "sdp": answer})
	mediatest.WaitForFrequencies(t, f.Ben.ConnectMedia(t), calltest.CustomerToneHz)
	mediatest.WaitForFrequencies(t, browser, calltest.BenToneHz)
}
