package audio

import (
	"bytes"
	"encoding/binary"
	"errors"
)

const (
	wavHeaderSize  = 44
	bytesPerSample = 2
)

// ErrUnsupportedWAV reports data that is not in the format that EncodeWAV writes.
var ErrUnsupportedWAV = errors.New("audio: data is not a complete 16 kHz mono 16-bit PCM WAV file")

// EncodePCM returns the clip as little-endian 16-bit samples.
func (c Clip) EncodePCM() []byte {
	return AppendPCM(nil, c)
}

// EncodeWAV returns the clip as a WAV file.
func (c Clip) EncodeWAV() []byte {
	return AppendPCM(encodeWAVHeader(len(c)*bytesPerSample), c)
}

// DecodeWAV reads a file in the format that EncodeWAV writes.
func DecodeWAV(data []byte) (Clip, error) {
	dataSize := len(data) - wavHeaderSize
	if dataSize < 0 || dataSize%bytesPerSample != 0 || !bytes.HasPrefix(data, encodeWAVHeader(dataSize)) {
		return nil, ErrUnsupportedWAV
	}
	return DecodePCM(data[wavHeaderSize:]), nil
}

// AppendPCM appends samples to data as little-endian 16-bit values.
func AppendPCM(data []byte, samples []int16) []byte {
	for _, sample := range samples {
		data = binary.LittleEndian.AppendUint16(data, uint16(sample))
	}
	return data
}

// DecodePCM reads little-endian 16-bit samples.
func DecodePCM(data []byte) []int16 {
	samples := make([]int16, len(data)/bytesPerSample)
	for index := range samples {
		samples[index] = int16(binary.LittleEndian.Uint16(data[index*bytesPerSample:]))
	}
	return samples
}

func encodeWAVHeader(dataSize int) []byte {
	const formatChunkSize, formatPCM, channelCount = 16, 1, 1
	order := binary.LittleEndian
	header := order.AppendUint32([]byte("RIFF"), uint32(wavHeaderSize-8+dataSize))
	header = order.AppendUint32(append(header, "WAVEfmt "...), formatChunkSize)
	header = order.AppendUint16(header, formatPCM)
	header = order.AppendUint16(header, channelCount)
	header = order.AppendUint32(header, WidebandRate)
	header = order.AppendUint32(header, WidebandRate*bytesPerSample)
	header = order.AppendUint16(header, bytesPerSample)
	header = order.AppendUint16(header, bytesPerSample*8)
	return order.AppendUint32(append(header, "data"...), uint32(dataSize))
}
