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
	o := startOffice(t)

	o.receiveText(dana, "Yes")
	o.receiveText(dana, "Yes")

	require.Equal(t, []string{"Yes", "Yes"}, o.listCustomerBodies(dana))
}

func TestRetransmissionWithACarrierID_IsStoredOnce(t *testing.T) {
	o := startOffice(t)
	delivery := o.buildDeliveries("Yes")[0]
	delivery.RegisterOptionalParam(pdu.Field{Tag: pdu.TagReceiptedMessageID, Data: []byte("a17\x00")})

	o.deliver(delivery, delivery)

	require.Equal(t, []string{"Yes"}, o.listCustomerBodies(dana))
}

func TestSegments_AreJoinedWhateverTheirOrderAndRepetition(t *testing.T) {
	o := startOffice(t)
	segments := o.buildDeliveries(threeSegmentBody)

	o.deliver(segments[2], segments[0], segments[0], segments[1], segments[2])
	o.sweepAfter(10 * time.Minute)

	require.Equal(t, []string{threeSegmentBody}, o.listCustomerBodies(dana))
}

func TestSegments_SurviveARestart(t *testing.T) {
	o := startOffice(t)
	segments := o.buildDeliveries(threeSegmentBody)
	o.deliver(segments[0], segments[1])
	o.restart()

	o.deliver(segments[2])

	require.Equal(t, []string{threeSegmentBody}, o.listCustomerBodies(dana))
}

func TestTwoTextsWithTheSameReference_AreBothStored(t *testing.T) {
	o := startOffice(t)
	otherBody := "z" + threeSegmentBody[1:]

	o.deliver(o.buildDeliveries(threeSegmentBody)...)
	o.deliver(o.buildDeliveries(otherBody)...)

	require.Equal(t, []string{threeSegmentBody, otherBody}, o.listCustomerBodies(dana))
}

func TestTextWithALostSegment_IsShownWithAMarker(t *testing.T) {
	o := startOffice(t)
	segments := o.buildDeliveries(threeSegmentBody)
	o.deliver(segments[0], segments[2])

	o.sweepAfter(10 * time.Minute)

	require.Equal(t, []string{strings.Repeat("a", 153) + "[…]c"}, o.listCustomerBodies(dana))
}

func TestNationalNumbers_ReachTheSameThread(t *testing.T) {
	o := startOffice(t)
	deliveries, err := textcarrier.NewDeliveries(dana[2:], o.companyNumber[1:], "Hello", 0)
	require.NoError(t, err)

	o.deliver(deliveries...)

	require.Equal(t, []string{"Hello"}, o.listCustomerBodies(dana))
}

func TestTextToAnotherNumber_IsRefusedPermanently(t *testing.T) {
	o := startOffice(t)

	err := o.carrier.SendText(t.Context(), textcarrier.Text{From: dana, To: []string{luis}, Body: "Hello"})

	require.Equal(t, smpp.StatusError{Status: data.ESME_RX_P_APPN}, err)
}

func TestTextThatCannotBeStored_IsNotAcknowledged(t *testing.T) {
	o := startOffice(t)
	require.NoError(t, o.DB.Exec("ALTER TABLE messages ADD CHECK (false)").Error)

	err := o.carrier.SendText(t.Context(), textcarrier.Text{From: dana, To: []string{o.companyNumber}, Body: "Hello"})

	require.Equal(t, smpp.StatusError{Status: data.ESME_RX_T_APPN}, err)
}

func TestMalformedPDU_IsRefusedWithoutDroppingTheLink(t *testing.T) {
	o := startOffice(t)
	// A TLV whose length exceeds the PDU.
	malformed := append(smpp.Encode(o.buildDeliveries("Lost")[0]), 0x04, 0x24, 0xFF, 0xFF)
	binary.BigEndian.PutUint32(malformed, uint32(len(malformed)))

	err := o.carrier.SendPDU(t.Context(), malformed)
	o.receiveText(dana, "Hello")

	require.Equal(t, smpp.StatusError{Status: data.ESME_RX_P_APPN}, err)
	require.Equal(t, []string{"Hello"}, o.listCustomerBodies(dana))
}

func TestStop_RefusesTextsUntilStart(t *testing.T) {
	o := startOffice(t)
	o.receiveText(dana, "Stop")
	require.NotEqual(t, http.StatusOK, o.client.Post(t, "/messages", o.buildText("Refused", dana)).Status)

	o.receiveText(dana, "start")
	o.sendText("Welcome back", dana)

	require.Equal(t, []string{"Welcome back"}, o.listCarrierBodies(dana))
}
