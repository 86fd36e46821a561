package smpp

import (
	"bytes"
	"context"
	"testing"
	"unicode/utf8"

	"github.com/linxGnu/gosmpp/data"
	"github.com/linxGnu/gosmpp/pdu"
	"github.com/stretchr/testify/require"
)

type recordingHandler struct {
	segment Segment
	receipt Receipt
}

func (h *recordingHandler) HandleSegment(_ context.Context, segment Segment) error {
	h.segment = segment
	return nil
}

func (h *recordingHandler) HandleReceipt(_ context.Context, receipt Receipt) error {
	h.receipt = receipt
	return nil
}

func encodeDelivery(t testing.TB, esmClass, dataCoding byte, content string, parameters map[pdu.Tag]string) []byte {
	delivery := pdu.NewDeliverSM().(*pdu.DeliverSM)
	delivery.EsmClass = esmClass
	require.NoError(t, delivery.Message.SetMessageDataWithEncoding([]byte(content), data.NewCustomEncoding(dataCoding, nil)))
	for tag, value := range parameters {
		delivery.RegisterOptionalParam(pdu.Field{Tag: tag, Data: []byte(value)})
	}
	return Encode(delivery)
}

func dispatchEncoded(encoded []byte) (handler recordingHandler, err error) {
	packet, err := ReadPacket(bytes.NewReader(encoded))
	if err == nil {
		err = dispatchDelivery(context.Background(), packet, &handler)
	}
	return handler, err
}

func listConcatenatedDeliveries(t testing.TB) map[string][]byte {
	return map[string][]byte{
		"8-bit header":      encodeDelivery(t, data.SM_UDH_GSM, 0, "\x05\x00\x03\x09\x03\x02hi", nil),
		"16-bit header":     encodeDelivery(t, data.SM_UDH_GSM, 0, "\x06\x08\x04\x00\x09\x03\x02hi", nil),
		"header in payload": encodeDelivery(t, data.SM_UDH_GSM, 0, "", map[pdu.Tag]string{pdu.TagMessagePayload: "\x05\x00\x03\x09\x03\x02hi"}),
		"SAR TLVs": encodeDelivery(t, 0, 0, "hi", map[pdu.Tag]string{
			pdu.TagSarMsgRefNum: "\x00\x09", pdu.TagSarTotalSegments: "\x03", pdu.TagSarSegmentSeqnum: "\x02",
		}),
	}
}

func TestDelivery_AcceptsEveryFormOfConcatenation(t *testing.T) {
	for name, encoded := range listConcatenatedDeliveries(t) {
		handler, err := dispatchEncoded(encoded)

		require.NoError(t, err, name)
		require.Equal(t, Segment{Reference: 9, Total: 3, Number: 2, Content: []byte("hi")}, handler.segment, name)
	}
}

func TestDelivery_RefusesASegmentNumberAboveTheTotal(t *testing.T) {
	_, err := dispatchEncoded(encodeDelivery(t, data.SM_UDH_GSM, 0, "\x05\x00\x03\x09\x02\x03hi", nil))

	require.ErrorIs(t, err, ErrRefused)
}

func TestDelivery_RefusesAnUnknownDataCoding(t *testing.T) {
	_, err := dispatchEncoded(encodeDelivery(t, 0, 0x0D, "hi", nil))

	require.ErrorIs(t, err, ErrRefused)
}

func TestDelivery_ReadsACodingWithAMessageClass(t *testing.T) {
	for dataCoding, content := range map[byte]string{0xF1: "hi", 0x10: "hi", 0x19: "\x00h\x00i"} {
		handler, err := dispatchEncoded(encodeDelivery(t, 0, dataCoding, content, nil))
		require.NoError(t, err)

		text, err := DecodeText(handler.segment.DataCoding, handler.segment.Content)

		require.NoError(t, err)
		require.Equal(t, "hi", text, "data_coding %#x", dataCoding)
	}
}

func TestReceipt_IsReadFromItsText(t *testing.T) {
	handler, err := dispatchEncoded(encodeDelivery(t, 0x04, 0, "id:00AB12 sub:001 dlvrd:000 stat:UNDELIV err:001 text:id:9 stat:DELIVRD", nil))

	require.NoError(t, err)
	require.Equal(t, Receipt{CarrierMessageID: "ab12", State: StateUndeliverable}, handler.receipt)
}

func TestReceipt_PrefersItsTLVs(t *testing.T) {
	parameters := map[pdu.Tag]string{pdu.TagReceiptedMessageID: "ff\x00", pdu.TagMessageStateOption: "\x02"}

	handler, err := dispatchEncoded(encodeDelivery(t, 0x04, 0, "id:255 stat:ENROUTE", parameters))

	require.NoError(t, err)
	require.Equal(t, Receipt{CarrierMessageID: "ff", State: StateDelivered}, handler.receipt)
}

func TestReadPacket_RefusesAnOversizedLength(t *testing.T) {
	_, err := ReadPacket(bytes.NewReader(append([]byte{0x7F, 0xFF, 0xFF, 0xFF}, make([]byte, 12)...)))

	require.ErrorContains(t, err, "command_length")
}

func FuzzDelivery(f *testing.F) {
	for _, encoded := range listConcatenatedDeliveries(f) {
		f.Add(encoded)
	}
	f.Add(encodeDelivery(f, 0x04, 0, "id:1 stat:DELIVRD", nil))
	f.Fuzz(func(t *testing.T, encoded []byte) {
		handler, err := dispatchEncoded(encoded)
		if err != nil {
			return
		}
		segment := handler.segment
		require.LessOrEqual(t, segment.Number, segment.Total)
		text, _ := DecodeText(segment.DataCoding, segment.Content)
		for _, stored := range []string{text, segment.From, segment.To, segment.CarrierMessageID, handler.receipt.CarrierMessageID} {
			require.True(t, utf8.ValidString(stored))
			require.NotContains(t, stored, "\x00")
		}
	})
}
