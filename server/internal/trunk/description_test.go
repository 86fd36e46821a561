package trunk

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/media"
)

const (
	testKey     = "inline:MDEyMzQ1Njc4OTAxMjM0NTY3ODkwMTIzNDU2Nzg5"
	testSession = "v=0\r\no=- 1 1 IN IP4 127.0.0.1\r\ns=-\r\nc=IN IP4 127.0.0.1\r\nt=0 0\r\n"
	testOffer   = testSession + "m=audio 5004 RTP/SAVP 18 8 0 96\r\na=rtpmap:96 telephone-event/8000\r\n"
)

func parseTestOffer(t *testing.T) *description {
	t.Helper()
	parsed, err := parseDescription([]byte(testOffer+"a=crypto:1 AES_CM_128_HMAC_SHA1_80 "+testKey+"\r\n"), true)
	require.NoError(t, err)
	return parsed
}

func TestParseDescription_SelectsTheCarriersPreferredG711Codec(t *testing.T) {
	assert.Equal(t, media.CodecPCMA, parseTestOffer(t).codec)
}

func TestParseDescription_ReadsTheDTMFPayloadType(t *testing.T) {
	assert.EqualValues(t, 96, parseTestOffer(t).dtmfPayloadType)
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
