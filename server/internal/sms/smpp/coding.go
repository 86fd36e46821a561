package smpp

import (
	"bytes"

	"github.com/linxGnu/gosmpp/data"
)

// fixedBytesAfterCStrings lays out a deliver_sm body up to data_coding (SMPP 3.4, 4.6.1): the number
// of one-byte fields after service_type, source_addr, destination_addr, schedule_delivery_time and
// validity_period.
var fixedBytesAfterCStrings = []int{2, 2, 3, 0, 2}

// alphabetByGSMCoding maps the codings that carry a GSM message class (3GPP TS 23.038, section 4),
// with their two class bits cleared, to the plain coding of the same alphabet.
var alphabetByGSMCoding = map[byte]byte{
	0x10: data.GSM7BITCoding,
	0x18: data.UCS2Coding,
	0xF0: data.GSM7BITCoding,
}

const messageClassMask = 0x03

// removeMessageClass rewrites the data_coding of a deliver_sm body in place, since gosmpp knows only
// the plain codings. It leaves a truncated body to the parser.
func removeMessageClass(body []byte) {
	for _, byteCount := range fixedBytesAfterCStrings {
		_, rest, _ := bytes.Cut(body, []byte{0})
		if len(rest) <= byteCount {
			return
		}
		body = rest[byteCount:]
	}
	if coding, ok := alphabetByGSMCoding[body[0]&^messageClassMask]; ok {
		body[0] = coding
	}
}
