package trunk

import (
	"bytes"
	"log/slog"
	"strings"
	"testing"

	"github.com/emiago/sipgo/sip"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/media"
)

const (
	testKey     = "inline:MDEyMzQ1Njc4OTAxMjM0NTY3ODkwMTIzNDU2Nzg5"
	testSession = "v=0\r\no=- 1 1 IN IP4 127.0.0.1\r\ns=-\r\nc=IN IP4 127.0.0.1\r\nt=0 0\r\n"
	testOffer   = testSession + "m=audio 5004 RTP/SAVP 18 8 0 96\r\na=rtpmap:96 telephone-event/8000\r\n"
)

func TestParseDescription_SelectsTheCarriersPreferredG711Codec(t *testing.T) {
	parsed, err := parseDescription([]byte(testOffer+"a=crypto:1 AES_CM_128_HMAC_SHA1_80 "+testKey+"\r\n"), true)

	require.NoError(t, err)
	assert.Equal(t, media.CodecPCMA, parsed.codec)
	assert.EqualValues(t, 96, parsed.dtmfPayloadType)
}

func TestParseDescription_RefusesUnusableKeys(t *testing.T) {
	for name, attribute := range map[string]string{
		"none":           "a=sendrecv",
		"unknown suite":  "a=crypto:1 F8_128_HMAC_SHA1_80 " + testKey,
		"short key":      "a=crypto:1 AES_CM_128_HMAC_SHA1_80 inline:MDEy",
		"key identifier": "a=crypto:1 AES_CM_128_HMAC_SHA1_80 " + testKey + "|2^20|1:4",
		"null cipher":    "a=crypto:1 AES_CM_128_HMAC_SHA1_80 " + testKey + " UNENCRYPTED_SRTP",
	} {
		t.Run(name, func(t *testing.T) {
			_, err := parseDescription([]byte(testOffer+attribute+"\r\n"), true)

			require.ErrorIs(t, err, errEncryptionRequired)
		})
	}
}

func TestRedactingHandler_DropsTheTextOfAnUnparsableMessage(t *testing.T) {
	var output bytes.Buffer
	logger := slog.New(redactingHandler{slog.NewTextHandler(&output, nil)}).With("caller", "Transport")

	logger.Error("failed to parse", "error", "bad line "+testKey, "data", testKey)

	assert.Contains(t, output.String(), "failed to parse")
	assert.NotContains(t, output.String(), testKey)
}

func FuzzParseDescription(f *testing.F) {
	f.Add([]byte(testOffer + "a=crypto:1 AES_CM_128_HMAC_SHA1_80 " + testKey + "|2^31\r\n"))
	f.Add([]byte(testSession + "m=audio 0 RTP/SAVP 0\r\n"))
	f.Fuzz(func(t *testing.T, body []byte) {
		if parsed, err := parseDescription(body, true); err == nil {
			assert.Len(t, parsed.crypto.keyAndSalt, media.SRTPKeyingSize)
			assert.True(t, parsed.address.IsValid())
		}
	})
}

func FuzzParseCaller(f *testing.F) {
	f.Add("%2B15551230000;npdi", "Dana", `"Reed, Dana" <sip:+15559990000@127.0.0.1>, <tel:+15558880000>`)
	f.Add("a%0D%0Ab", "\"\x00", "<")
	f.Fuzz(func(t *testing.T, user, displayName, assertedIdentity string) {
		request := sip.NewRequest(sip.INVITE, sip.Uri{})
		request.AppendHeader(&sip.FromHeader{DisplayName: displayName, Address: sip.Uri{User: user}})
		request.AppendHeader(sip.NewHeader("P-Asserted-Identity", assertedIdentity))

		number, name := parseCaller(request)

		assert.False(t, strings.ContainsAny(number+name, "\r\n\x00\""))
	})
}
