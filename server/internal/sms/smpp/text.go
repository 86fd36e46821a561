package smpp

import (
	"errors"
	"fmt"
	"slices"
	"strings"

	"github.com/linxGnu/gosmpp/data"
	"github.com/linxGnu/gosmpp/pdu"
)

const (
	gsmEscapeByte       = 0x1B
	highSurrogateMask   = 0xFC
	highSurrogatePrefix = 0xD8
	maxSegmentCount     = 255
)

var errUnsupportedCoding = errors.New("data_coding is not a supported text encoding")

// alphabet describes one encoding. GSM-7 travels unpacked in SMPP, as one byte per septet.
type alphabet struct {
	encoding           data.Encoding
	singleSegmentBytes int
	concatenatedBytes  int
	// getOpenPairBytes returns the size of the first half of a two-unit character that ends content, or 0.
	getOpenPairBytes func(content []byte) int
}

var gsmAlphabet = alphabet{data.GSM7BIT, 160, 153, func(content []byte) int {
	if content[len(content)-1] == gsmEscapeByte {
		return 1
	}
	return 0
}}

var ucs2Alphabet = alphabet{data.UCS2, 140, 134, func(content []byte) int {
	if content[len(content)-2]&highSurrogateMask == highSurrogatePrefix {
		return 2
	}
	return 0
}}

// SplitText encodes text as GSM-7, or as UCS-2 if it must, in segments that split no character.
// If there are several, each has a concatenation header with reference.
func SplitText(text string, reference byte) ([]pdu.ShortMessage, error) {
	selected := gsmAlphabet
	if len(data.ValidateGSM7String(text)) > 0 {
		selected = ucs2Alphabet
	}
	encoded, err := selected.encoding.Encode(text)
	if err != nil {
		return nil, fmt.Errorf("encode text: %w", err)
	}
	contents := selected.split(encoded)
	if len(contents) > maxSegmentCount {
		return nil, fmt.Errorf("text needs %d segments, and the limit is %d", len(contents), maxSegmentCount)
	}
	segments := make([]pdu.ShortMessage, len(contents))
	for index, content := range contents {
		if err := segments[index].SetMessageDataWithEncoding(content, selected.encoding); err != nil {
			return nil, fmt.Errorf("encode segment %d: %w", index+1, err)
		}
		if len(contents) > 1 {
			segments[index].SetUDH(pdu.UDH{pdu.NewIEConcatMessage(byte(len(contents)), byte(index+1), reference)})
		}
	}
	return segments, nil
}

func (a alphabet) split(encoded []byte) (contents [][]byte) {
	if len(encoded) <= a.singleSegmentBytes {
		return [][]byte{encoded}
	}
	for len(encoded) > a.concatenatedBytes {
		length := a.concatenatedBytes - a.getOpenPairBytes(encoded[:a.concatenatedBytes])
		contents, encoded = append(contents, encoded[:length]), encoded[length:]
	}
	return append(contents, encoded)
}

// DecodeText joins the contents of consecutive segments, then decodes them, because a sender may
// have split a character. The result is valid UTF-8 without NUL.
func DecodeText(dataCoding byte, contents ...[]byte) (string, error) {
	encoding := data.FromDataCoding(dataCoding)
	if encoding == nil {
		return "", errUnsupportedCoding
	}
	text, err := encoding.Decode(slices.Concat(contents...))
	if err != nil {
		return "", fmt.Errorf("decode text with data_coding %d: %w", dataCoding, err)
	}
	return strings.ReplaceAll(strings.ToValidUTF8(text, "\uFFFD"), "\x00", ""), nil
}
