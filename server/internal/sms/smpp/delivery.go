package smpp

import (
	"encoding/binary"
	"errors"
	"fmt"
	"regexp"
	"strings"

	"github.com/linxGnu/gosmpp/data"
	"github.com/linxGnu/gosmpp/pdu"
)

const (
	// esmMessageTypeMask selects the bits of esm_class that are zero in a customer's text.
	esmMessageTypeMask        = 0x3C
	concatenation8BitElement  = 0x00
	concatenation16BitElement = 0x08
)

// Segment is an inbound text, or one part of it.
type Segment struct {
	From, To string
	// CarrierMessageID is empty unless the carrier identifies inbound texts.
	CarrierMessageID string
	// Reference is shared by the segments of one text. Number counts from 1 to Total.
	Reference, Number, Total int
	DataCoding               byte
	Content                  []byte
}

// State is a message_state of SMPP 3.4, section 5.2.28.
type State byte

// The states that a receipt reports.
const (
	StateEnroute State = iota + 1
	StateDelivered
	StateExpired
	StateDeleted
	StateUndeliverable
	StateAccepted
	StateUnknown
	StateRejected
)

// Receipt reports the state of one submitted segment.
type Receipt struct {
	CarrierMessageID string
	State            State
}

var (
	receiptIDPattern    = regexp.MustCompile(`(?i)\bid:([!-~]+)`)
	receiptStatePattern = regexp.MustCompile(`(?i)\bstat:([a-z]+)`)
	stateByReceiptWord  = map[string]State{
		"ENROUTE": StateEnroute, "DELIVRD": StateDelivered, "EXPIRED": StateExpired, "DELETED": StateDeleted,
		"UNDELIV": StateUndeliverable, "FAILED": StateUndeliverable, "ACCEPTD": StateAccepted, "REJECTD": StateRejected,
	}
)

// IsReceipt reports whether delivery is a receipt or notification, and not a customer's text.
func IsReceipt(delivery *pdu.DeliverSM) bool {
	return delivery.EsmClass&esmMessageTypeMask != 0
}

// ParseReceipt prefers the TLVs to the text, whose format SMPP leaves to each carrier.
func ParseReceipt(delivery *pdu.DeliverSM) (Receipt, error) {
	content, err := getContent(delivery.Message, delivery.OptionalParameters)
	if err != nil {
		return Receipt{}, err
	}
	receipt := Receipt{CarrierMessageID: getCarrierMessageID(delivery.OptionalParameters), State: StateUnknown}
	if match := receiptIDPattern.FindSubmatch(content); match != nil && receipt.CarrierMessageID == "" {
		receipt.CarrierMessageID = normalizeMessageID(string(match[1]))
	}
	if state := delivery.OptionalParameters[pdu.TagMessageStateOption].Data; len(state) == 1 {
		receipt.State = State(state[0])
	} else if match := receiptStatePattern.FindSubmatch(content); match != nil {
		if state, ok := stateByReceiptWord[strings.ToUpper(string(match[1]))]; ok {
			receipt.State = state
		}
	}
	if receipt.CarrierMessageID == "" {
		return Receipt{}, errors.New("receipt has no message id")
	}
	return receipt, nil
}

// ParseSegment reads the fields that deliver_sm and submit_sm share. It accepts concatenation by
// an 8-bit or 16-bit header or by SAR TLVs, and content in short_message or message_payload.
func ParseSegment(from, to pdu.Address, esmClass byte, message pdu.ShortMessage, parameters map[pdu.Tag]pdu.Field) (Segment, error) {
	encoding := message.Encoding()
	if encoding == nil || encoding == data.BINARY8BIT1 || encoding == data.BINARY8BIT2 {
		return Segment{}, errUnsupportedCoding
	}
	content, err := getContent(message, parameters)
	if err != nil {
		return Segment{}, err
	}
	header := message.UDH()
	if esmClass&data.SM_UDH_GSM != 0 && header == nil {
		// gosmpp removes the header from short_message only.
		headerLength, err := header.UnmarshalBinary(content)
		if err != nil {
			return Segment{}, fmt.Errorf("parse user data header: %w", err)
		}
		content = content[headerLength:]
	}
	segment := Segment{
		From: DecodeAddress(from), To: DecodeAddress(to), CarrierMessageID: getCarrierMessageID(parameters),
		DataCoding: encoding.DataCoding(), Content: append([]byte{}, content...),
	}
	segment.Reference, segment.Total, segment.Number = getConcatenation(header, parameters)
	if segment.Number < 1 || segment.Number > segment.Total {
		return Segment{}, fmt.Errorf("segment number %d is outside 1 to %d", segment.Number, segment.Total)
	}
	return segment, nil
}

func getConcatenation(header pdu.UDH, parameters map[pdu.Tag]pdu.Field) (reference, total, number int) {
	if element, ok := header.FindInfoElement(concatenation8BitElement); ok && len(element.Data) == 3 {
		return int(element.Data[0]), int(element.Data[1]), int(element.Data[2])
	}
	fields := append([]byte{}, parameters[pdu.TagSarMsgRefNum].Data...)
	fields = append(fields, parameters[pdu.TagSarTotalSegments].Data...)
	fields = append(fields, parameters[pdu.TagSarSegmentSeqnum].Data...)
	if element, ok := header.FindInfoElement(concatenation16BitElement); ok {
		fields = element.Data
	}
	if len(fields) == 4 {
		return int(binary.BigEndian.Uint16(fields)), int(fields[2]), int(fields[3])
	}
	return 0, 1, 1
}

func getContent(message pdu.ShortMessage, parameters map[pdu.Tag]pdu.Field) ([]byte, error) {
	payload, hasPayload := parameters[pdu.TagMessagePayload]
	if !hasPayload {
		return message.GetMessageData()
	}
	// gosmpp reads a TLV length above 32,767 as negative, and then returns no data and no error.
	if len(payload.Data) == 0 {
		return nil, errors.New("message_payload is empty or has an invalid length")
	}
	return payload.Data, nil
}

func getCarrierMessageID(parameters map[pdu.Tag]pdu.Field) string {
	field := parameters[pdu.TagReceiptedMessageID]
	return normalizeMessageID(field.String())
}

// normalizeMessageID makes the id of a response equal to that of its receipt, where carriers
// change the letter case or pad with zeros.
func normalizeMessageID(id string) string {
	id = strings.ToLower(strings.ReplaceAll(strings.ToValidUTF8(id, ""), "\x00", ""))
	if trimmed := strings.TrimLeft(id, "0"); trimmed != "" || id == "" {
		return trimmed
	}
	return "0"
}
