package sms_test

import (
	"encoding/binary"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/linxGnu/gosmpp/data"
	"github.com/linxGnu/gosmpp/pdu"
	"github.com/stretchr/testify/require"

	"ringwell/dev/textcarrier"
	"ringwell/internal/sms/smpp"
)

var threeSegmentBody = strings.Repeat("a", 153) + strings.Repeat("b", 153) + "c"

func TestSameWordsSentTwice_AreStoredTwice(t *testing.T) {
	f := startFixture(t)

	f.receiveText(dana, "Yes")
	f.receiveText(dana, "Yes")

	require.Equal(t, []string{"Yes", "Yes"}, f.listCustomerBodies(dana))
}

func TestRetransmissionWithACarrierID_IsStoredOnce(t *testing.T) {
	f := startFixture(t)
	delivery := f.buildDeliveries("Yes")[0]
	delivery.RegisterOptionalParam(pdu.Field{Tag: pdu.TagReceiptedMessageID, Data: []byte("a17\x00")})

	f.deliver(delivery, delivery)

	require.Equal(t, []string{"Yes"}, f.listCustomerBodies(dana))
}

func TestSegments_AreJoinedWhateverTheirOrderAndRepetition(t *testing.T) {
	f := startFixture(t)
	segments := f.buildDeliveries(threeSegmentBody)

	f.deliver(segments[2], segments[0], segments[0], segments[1], segments[2])
	f.sweepAfter(10 * time.Minute)

	require.Equal(t, []string{threeSegmentBody}, f.listCustomerBodies(dana))
}

func TestSegments_SurviveARestart(t *testing.T) {
	f := startFixture(t)
	segments := f.buildDeliveries(threeSegmentBody)
	f.deliver(segments[0], segments[1])
	f.restart()

	f.deliver(segments[2])

	require.Equal(t, []string{threeSegmentBody}, f.listCustomerBodies(dana))
}

func TestTwoTextsWithTheSameReference_AreBothStored(t *testing.T) {
	f := startFixture(t)
	otherBody := "z" + threeSegmentBody[1:]

	f.deliver(f.buildDeliveries(threeSegmentBody)...)
	f.deliver(f.buildDeliveries(otherBody)...)

	require.Equal(t, []string{threeSegmentBody, otherBody}, f.listCustomerBodies(dana))
}

func TestTextWithALostSegment_IsShownWithAMarker(t *testing.T) {
	f := startFixture(t)
	segments := f.buildDeliveries(threeSegmentBody)
	f.deliver(segments[0], segments[2])

	f.sweepAfter(10 * time.Minute)

	require.Equal(t, []string{strings.Repeat("a", 153) + "[…]c"}, f.listCustomerBodies(dana))
}

func TestNationalNumbers_ReachTheSameThread(t *testing.T) {
	f := startFixture(t)
	deliveries, err := textcarrier.NewDeliveries(dana[2:], f.companyNumber[1:], "Hello", 0)
	require.NoError(t, err)

	f.deliver(deliveries...)

	require.Equal(t, []string{"Hello"}, f.listCustomerBodies(dana))
}

func TestTextToAnotherNumber_IsRefusedPermanently(t *testing.T) {
	f := startFixture(t)

	err := f.carrier.SendText(t.Context(), textcarrier.Text{From: dana, To: []string{luis}, Body: "Hello"})

	require.Equal(t, smpp.StatusError{Status: data.ESME_RX_P_APPN}, err)
}

func TestTextThatCannotBeStored_IsNotAcknowledged(t *testing.T) {
	f := startFixture(t)
	require.NoError(t, f.DB.Exec("ALTER TABLE messages ADD CHECK (false)").Error)

	err := f.carrier.SendText(t.Context(), textcarrier.Text{From: dana, To: []string{f.companyNumber}, Body: "Hello"})

	require.Equal(t, smpp.StatusError{Status: data.ESME_RX_T_APPN}, err)
}

func TestMalformedPDU_IsRefusedWithoutDroppingTheLink(t *testing.T) {
	f := startFixture(t)
	// A TLV whose length exceeds the PDU.
	malformed := append(smpp.Encode(f.buildDeliveries("Lost")[0]), 0x04, 0x24, 0xFF, 0xFF)
	binary.BigEndian.PutUint32(malformed, uint32(len(malformed)))

	err := f.carrier.SendPDU(t.Context(), malformed)
	f.receiveText(dana, "Hello")

	require.Equal(t, smpp.StatusError{Status: data.ESME_RX_P_APPN}, err)
	require.Equal(t, []string{"Hello"}, f.listCustomerBodies(dana))
}

func TestStop_RefusesTexts(t *testing.T) {
	f := startFixture(t)

	f.receiveText(dana, "Stop")

	f.client.Post(t, "/messages", f.buildText("Refused", dana)).RequireError(t, http.StatusConflict, "sms_opted_out")
}

func TestStart_AllowsTextsAgain(t *testing.T) {
	f := startFixture(t)
	f.receiveText(dana, "Stop")

	f.receiveText(dana, "start")
	f.sendText("Welcome back", dana)

	require.Equal(t, []string{"Welcome back"}, f.listCarrierBodies(dana))
}
