package trunk

import (
	"encoding/base64"
	"errors"
	"fmt"
	"net/netip"
	"slices"
	"strconv"
	"strings"

	"github.com/pion/sdp/v3"
	"github.com/pion/srtp/v3"

	"ringwell/internal/media"
)

const (
	profilePlain     = "RTP/AVP"
	profileEncrypted = "RTP/SAVP"
	suiteSHA80       = "AES_CM_128_HMAC_SHA1_80"
	suiteSHA32       = "AES_CM_128_HMAC_SHA1_32"
	dtmfEncoding     = "telephone-event/8000"
)

var (
	errEncryptionRequired = errors.New("SDP has no RTP/SAVP audio stream with a supported key")
	errNoAudio            = errors.New("SDP has no RTP/AVP audio stream")
	// errMalformedSDP omits the parser's message, which may quote a key.
	errMalformedSDP = errors.New("SDP is missing or malformed")

	srtpProfiles = map[string]srtp.ProtectionProfile{
		suiteSHA80: srtp.ProtectionProfileAes128CmHmacSha1_80,
		suiteSHA32: srtp.ProtectionProfileAes128CmHmacSha1_32,
	}
)

// description is the carrier's offer or answer, reduced to the audio stream that the trunk accepts.
type description struct {
	address         netip.AddrPort
	codec           media.G711Codec
	dtmfPayloadType uint8
	direction       sdp.Direction
	crypto          cryptoAttribute
	// streams are all m-lines, which an answer must repeat in order.
	streams    []sdp.MediaName
	audioIndex int
}

// cryptoAttribute is an SDES key (RFC 4568). The zero value stands for plain RTP.
type cryptoAttribute struct {
	tag        int
	suite      string
	keyAndSalt []byte
}

// parseOptionalDescription returns nil for an empty body, with which an INVITE asks for an offer.
func parseOptionalDescription(body []byte, isEncrypted bool) (*description, error) {
	if len(body) == 0 {
		return nil, nil
	}
	return parseDescription(body, isEncrypted)
}

func parseDescription(body []byte, isEncrypted bool) (*description, error) {
	var session sdp.SessionDescription
	if session.Unmarshal(body) != nil || len(session.MediaDescriptions) == 0 {
		return nil, errMalformedSDP
	}
	parsed := &description{}
	for _, stream := range session.MediaDescriptions {
		parsed.streams = append(parsed.streams, stream.MediaName)
	}
	parsed.audioIndex = slices.IndexFunc(parsed.streams, func(stream sdp.MediaName) bool {
		return stream.Media == "audio" && stream.Port.Value != 0 && strings.Join(stream.Protos, "/") == getProfile(isEncrypted)
	})
	if parsed.audioIndex < 0 && isEncrypted {
		return nil, errEncryptionRequired
	}
	if parsed.audioIndex < 0 {
		return nil, errNoAudio
	}
	stream := session.MediaDescriptions[parsed.audioIndex]
	var addressErr, codecErr, cryptoErr error
	parsed.address, addressErr = parseAddress(&session, stream)
	parsed.codec, codecErr = selectCodec(stream)
	if isEncrypted {
		parsed.crypto, cryptoErr = selectCrypto(stream)
	}
	parsed.dtmfPayloadType = findDTMFPayloadType(stream)
	parsed.direction = parseDirection(slices.Concat(stream.Attributes, session.Attributes))
	if err := errors.Join(addressErr, codecErr, cryptoErr); err != nil {
		return nil, err
	}
	return parsed, nil
}

func getProfile(isEncrypted bool) string {
	if isEncrypted {
		return profileEncrypted
	}
	return profilePlain
}

func parseAddress(session *sdp.SessionDescription, stream *sdp.MediaDescription) (netip.AddrPort, error) {
	connection := stream.ConnectionInformation
	if connection == nil {
		connection = session.ConnectionInformation
	}
	if connection == nil || connection.Address == nil {
		return netip.AddrPort{}, errors.New("SDP has no connection address")
	}
	ip, err := netip.ParseAddr(connection.Address.Address)
	if err != nil {
		return netip.AddrPort{}, fmt.Errorf("parse SDP connection address: %w", err)
	}
	return netip.AddrPortFrom(ip.Unmap(), uint16(stream.MediaName.Port.Value)), nil
}

func selectCodec(stream *sdp.MediaDescription) (media.G711Codec, error) {
	for _, format := range stream.MediaName.Formats {
		for _, codec := range []media.G711Codec{media.CodecPCMU, media.CodecPCMA} {
			if format == strconv.Itoa(int(codec)) {
				return codec, nil
			}
		}
	}
	return 0, errors.New("SDP lists neither PCMU nor PCMA")
}

func findDTMFPayloadType(stream *sdp.MediaDescription) uint8 {
	const payloadTypeBits = 7
	for _, attribute := range stream.Attributes {
		format, encoding, _ := strings.Cut(attribute.Value, " ")
		if attribute.Key == "rtpmap" && strings.EqualFold(strings.TrimSuffix(encoding, "/1"), dtmfEncoding) {
			if payloadType, err := strconv.ParseUint(format, 10, payloadTypeBits); err == nil {
				return uint8(payloadType)
			}
		}
	}
	return 0
}

func parseDirection(attributes []sdp.Attribute) sdp.Direction {
	for _, attribute := range attributes {
		if direction, err := sdp.NewDirection(attribute.Key); err == nil {
			return direction
		}
	}
	return sdp.DirectionSendRecv
}

func selectCrypto(stream *sdp.MediaDescription) (cryptoAttribute, error) {
	for _, attribute := range stream.Attributes {
		if crypto, isSupported := parseCrypto(attribute.Value); attribute.Key == "crypto" && isSupported {
			return crypto, nil
		}
	}
	return cryptoAttribute{}, errEncryptionRequired
}

// parseCrypto accepts a key with a lifetime. It supports neither a key identifier nor session
// parameters, among which is one that turns encryption off.
func parseCrypto(value string) (crypto cryptoAttribute, isSupported bool) {
	fields := strings.Fields(value)
	if len(fields) != 3 {
		return cryptoAttribute{}, false
	}
	tag, tagErr := strconv.Atoi(fields[0])
	_, isKnownSuite := srtpProfiles[fields[1]]
	keyInfo, isInline := strings.CutPrefix(fields[2], "inline:")
	encodedKey, keyOptions, _ := strings.Cut(keyInfo, "|")
	keyAndSalt, keyErr := base64.StdEncoding.DecodeString(encodedKey)
	hasKeyIdentifier := strings.Contains(keyOptions, ":")
	isSupported = tagErr == nil && isKnownSuite && isInline && keyErr == nil && len(keyAndSalt) == media.SRTPKeyingSize && !hasKeyIdentifier
	return cryptoAttribute{tag: tag, suite: fields[1], keyAndSalt: keyAndSalt}, isSupported
}

func (c cryptoAttribute) format() string {
	return fmt.Sprintf("%d %s inline:%s", c.tag, c.suite, base64.StdEncoding.EncodeToString(c.keyAndSalt))
}

func (c cryptoAttribute) getKeying() media.SRTPKeying {
	return media.SRTPKeying{Profile: srtpProfiles[c.suite], KeyAndSalt: c.keyAndSalt}
}

// isReceiving reports whether the carrier wants audio. An unspecified address is the hold of RFC 2543.
func (d *description) isReceiving() bool {
	return !d.address.Addr().IsUnspecified() && (d.direction == sdp.DirectionSendRecv || d.direction == sdp.DirectionRecvOnly)
}

func classifyNegotiationError(err error) Reason {
	if errors.Is(err, errEncryptionRequired) {
		return ReasonEncryptionRequired
	}
	return ReasonUnavailable
}
