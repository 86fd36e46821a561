// Package smpp is an SMPP 3.4 transceiver session. It takes the PDU types and the character
// encodings from gosmpp, and does its own framing, segmentation and acknowledgement.
package smpp

import (
	"bytes"
	"fmt"
	"io"
	"strings"

	"github.com/linxGnu/gosmpp/data"
	"github.com/linxGnu/gosmpp/pdu"
)

const headerBytes = 16

// Packet is one framed PDU whose body may be malformed.
type Packet struct {
	pdu.Header
	content []byte
}

// ReadPacket reads one PDU. After an error the stream's framing is lost.
func ReadPacket(reader io.Reader) (Packet, error) {
	var encodedHeader [headerBytes]byte
	if _, err := io.ReadFull(reader, encodedHeader[:]); err != nil {
		return Packet{}, fmt.Errorf("read PDU header: %w", err)
	}
	header := pdu.ParseHeader(encodedHeader)
	if header.CommandLength < headerBytes || header.CommandLength > data.MAX_PDU_LEN {
		return Packet{}, fmt.Errorf("command_length %d is out of range", header.CommandLength)
	}
	content := make([]byte, header.CommandLength)
	copy(content, encodedHeader[:])
	if _, err := io.ReadFull(reader, content[headerBytes:]); err != nil {
		return Packet{}, fmt.Errorf("read PDU body: %w", err)
	}
	return Packet{Header: header, content: content}, nil
}

// IsResponse reports whether the high bit of command_id is set.
func (p Packet) IsResponse() bool {
	return p.CommandID < 0
}

// Decode parses the packet's body. gosmpp panics on some malformed bodies; that becomes an error.
func (p Packet) Decode() (decoded pdu.PDU, err error) {
	defer func() {
		if recovered := recover(); recovered != nil {
			decoded, err = nil, fmt.Errorf("decode %s: %v", p.CommandID, recovered)
		}
	}()
	if decoded, err = pdu.Parse(bytes.NewReader(p.content)); err != nil {
		return nil, fmt.Errorf("decode %s: %w", p.CommandID, err)
	}
	return decoded, nil
}

// Encode returns the bytes of message.
func Encode(message pdu.PDU) []byte {
	buffer := pdu.NewBuffer(nil)
	message.Marshal(buffer)
	return buffer.Bytes()
}

// EncodeResponse returns the response to request with the given status. body is its one C string, if it has one.
func EncodeResponse(request pdu.Header, status data.CommandStatusType, body ...string) []byte {
	var content string
	for _, field := range body {
		content += field + "\x00"
	}
	header := pdu.Header{
		CommandLength: int32(headerBytes + len(content)),
		// generic_nack is the response bit alone.
		CommandID:      request.CommandID | data.GENERIC_NACK,
		CommandStatus:  status,
		SequenceNumber: request.SequenceNumber,
	}
	buffer := pdu.NewBuffer(nil)
	header.Marshal(buffer)
	return append(buffer.Bytes(), content...)
}

// EncodeAddress returns the SMPP address of an E.164 number, or of a short code if number has no plus sign.
func EncodeAddress(number string) (pdu.Address, error) {
	digits, isInternational := strings.CutPrefix(number, "+")
	address := pdu.NewAddressWithTonNpi(data.GSM_TON_UNKNOWN, data.GSM_NPI_UNKNOWN)
	if isInternational {
		address = pdu.NewAddressWithTonNpi(data.GSM_TON_INTERNATIONAL, data.GSM_NPI_E164)
	}
	if err := address.SetAddress(digits); err != nil {
		return address, fmt.Errorf("encode address %q: %w", number, err)
	}
	return address, nil
}

// DecodeAddress returns an international address with its plus sign, and any other as the carrier wrote it.
func DecodeAddress(address pdu.Address) string {
	text := strings.ToValidUTF8(address.Address(), "")
	// Some carriers mark short codes as international too.
	const maxShortCodeLength = 6
	if address.Ton() == data.GSM_TON_INTERNATIONAL && len(text) > maxShortCodeLength && strings.Trim(text, "0123456789") == "" {
		return "+" + text
	}
	return text
}
