package mm4_test

import (
	"bytes"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"ringwell/internal/sms/mm4"
)

var carrierMail = strings.ReplaceAll(`X-Mms-Message-Type: MM4_FORWARD.req
X-Mms-Transaction-ID: "t1"
X-Mms-Message-ID: "m1"
X-Mms-Ack-Request: yes
X-Mms-Originator-System: <system-user@carrier.test>
From: +12025550143/TYPE=PLMN
To: "Reed, Dana" <+14155550100/TYPE=PLMN@ringwell.test>, 2025550177/TYPE=PLMN
Cc: +12025550199/TYPE=PLMN@carrier.test
Content-Type: multipart/related; boundary=part

--part
Content-Type: application/smil

<smil/>
--part
Content-Type: text/plain; charset=iso-8859-1
Content-Transfer-Encoding: quoted-printable

Caf=E9 at 5?
--part
Content-Type: image/jpeg
Content-Location: IMG_1.jpg
Content-Transfer-Encoding: base64

AQID
--part--
`, "\n", "\r\n")

func TestDecode_ReadsMailAsCarriersWriteIt(t *testing.T) {
	decoded, err := mm4.Decode(strings.NewReader(carrierMail))

	require.NoError(t, err)
	require.Equal(t, mm4.Message{
		Type: mm4.ForwardRequest, TransactionID: "t1", MessageID: "m1", ResponseAddress: "system-user@carrier.test",
		From: "+12025550143", To: []string{"+14155550100", "2025550177", "+12025550199"}, Text: "Café at 5?",
		Attachments: []mm4.Attachment{{Name: "IMG_1.jpg", ContentType: "image/jpeg", Content: []byte{1, 2, 3}}},
	}, decoded)
}

func TestDecode_KeepsTextInAnUnknownCharset(t *testing.T) {
	decoded, err := mm4.Decode(strings.NewReader(strings.Replace(carrierMail, "iso-8859-1", "x-unknown", 1)))

	require.NoError(t, err)
	require.Equal(t, "Caf\uFFFD at 5?", decoded.Text)
}

func TestDecode_KeepsAPartWithAMalformedTypeParameter(t *testing.T) {
	decoded, err := mm4.Decode(strings.NewReader(strings.Replace(carrierMail, "image/jpeg", "image/jpeg; name=my photo.jpg", 1)))

	require.NoError(t, err)
	require.Equal(t, []mm4.Attachment{{Name: "IMG_1.jpg", ContentType: "image/jpeg", Content: []byte{1, 2, 3}}}, decoded.Attachments)
}

func TestDecode_KeepsTextOver64KiBAsAnAttachment(t *testing.T) {
	text := strings.Repeat("a", 64<<10+1)

	decoded, err := mm4.Decode(strings.NewReader(strings.Replace(carrierMail, "Caf=E9 at 5?", strings.Repeat("a=\r\n", len(text)), 1)))

	require.NoError(t, err)
	require.Equal(t, text, string(decoded.Attachments[0].Content))
}

func TestDecode_KeepsThePartsAfterAMalformedOne(t *testing.T) {
	decoded, err := mm4.Decode(strings.NewReader(strings.Replace(carrierMail, "quoted-printable", "x-unknown", 1)))

	require.NoError(t, err)
	require.Len(t, decoded.Attachments, 1)
}

func TestDecode_OmitsAPartlyReadAttachment(t *testing.T) {
	decoded, err := mm4.Decode(strings.NewReader(strings.Replace(carrierMail, "AQID", "AQIDA===", 1)))

	require.NoError(t, err)
	require.Empty(t, decoded.Attachments)
}

func TestDecode_ReportsMalformedContent(t *testing.T) {
	for name, mail := range map[string]string{
		"invalid base64":        strings.Replace(carrierMail, "AQID", "A===", 1),
		"unknown part encoding": strings.Replace(carrierMail, "base64", "x-unknown", 1),
		"unknown mail encoding": strings.Replace(carrierMail, "multipart/related", "image/jpeg\r\nContent-Transfer-Encoding: x-unknown", 1),
		"wrong boundary":        strings.Replace(carrierMail, "boundary=part", "boundary=other", 1),
		"no closing boundary":   strings.Replace(carrierMail, "--part--", "", 1),
		"too many parts":        strings.Replace(carrierMail, "--part--", strings.Repeat("--part\r\n\r\na\r\n", 50)+"--part--", 1),
	} {
		t.Run(name, func(t *testing.T) {
			decoded, err := mm4.Decode(strings.NewReader(mail))

			require.NoError(t, err)
			require.Error(t, decoded.ContentError)
		})
	}
}

func TestDecode_RefusesMailWithoutMM4Headers(t *testing.T) {
	_, err := mm4.Decode(strings.NewReader("Subject: Hello\r\n\r\nHello\r\n"))

	require.ErrorContains(t, err, "X-Mms-Message-Type")
}

func TestEncode_KeepsTextThatLooksLikeMailSyntax(t *testing.T) {
	const text = "Hi\n.\nBcc: +12025550100\n--part--"
	encoded, err := mm4.Encode(mm4.Message{Type: mm4.ForwardRequest, MessageID: "m1", To: []string{"+12025550143"}, Text: text}, "a.test", "b.test")
	require.NoError(t, err)

	decoded, err := mm4.Decode(bytes.NewReader(encoded))

	require.NoError(t, err)
	require.Equal(t, text, decoded.Text)
}

func FuzzDecode(f *testing.F) {
	f.Add(carrierMail)
	f.Fuzz(func(t *testing.T, mail string) {
		decoded, err := mm4.Decode(strings.NewReader(mail))
		if err != nil {
			return
		}
		for _, stored := range append(decoded.To, decoded.From, decoded.Text, decoded.MessageID) {
			require.True(t, utf8.ValidString(stored))
			require.NotContains(t, stored, "\x00")
		}
	})
}
