package chat

import (
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"

	"ringwell/internal/apitypes"
)

const (
	maxBodyLength       = 10_000
	maxMentionCount     = 100
	maxAudioDurationSec = 300
	maxWaveformLength   = 64
	maxWaveformLevel    = 100
)

// validateSend checks what needs no database. Socket frames do not pass the OpenAPI validator, so it repeats the schema.
func validateSend(request apitypes.SendMessageRequest) error {
	if request.ClientID == uuid.Nil {
		return ErrMessageInvalid.WithMessagef("clientId must be a non-nil UUID")
	}
	if err := validateContent(request.Body, request.MentionedUserIDs); err != nil {
		return err
	}
	switch request.Kind {
	case apitypes.MessageKindText:
		return validateTextOnly(request, ErrAttachmentInvalid)
	case apitypes.MessageKindComment:
		return validateTextOnly(request, ErrCommentAttachment)
	case apitypes.MessageKindImage, apitypes.MessageKindFile:
		return validateAttachmentCount(request)
	case apitypes.MessageKindAudio:
		return validateAudio(request)
	default:
		return ErrMessageInvalid.WithMessagef("kind must be text, image, file, audio or comment")
	}
}

func validateContent(body string, mentionedUserIDs []uuid.UUID) error {
	switch {
	case utf8.RuneCountInString(body) > maxBodyLength:
		return ErrMessageTooLong
	case strings.ContainsRune(body, 0):
		return ErrMessageInvalid.WithMessagef("body must not contain NUL")
	case len(mentionedUserIDs) > maxMentionCount:
		return ErrMessageInvalid.WithMessagef("mentionedUserIds exceeds %d entries", maxMentionCount)
	}
	return nil
}

func validateTextOnly(request apitypes.SendMessageRequest, attachmentError error) error {
	if len(request.AttachmentKeys) > 0 {
		return attachmentError
	}
	if isBlank(request.Body) {
		return ErrMessageEmpty
	}
	return nil
}

func validateAttachmentCount(request apitypes.SendMessageRequest) error {
	if len(request.AttachmentKeys) != 1 {
		return ErrAttachmentInvalid.WithMessagef("kind %s requires exactly one entry in attachmentKeys", request.Kind)
	}
	return nil
}

func validateAudio(request apitypes.SendMessageRequest) error {
	isOutOfRange := func(level int) bool { return level < 0 || level > maxWaveformLevel }
	switch {
	case request.DurationSec == nil || *request.DurationSec < 0:
		return ErrMessageInvalid.WithMessagef("kind audio requires a non-negative durationSec")
	case *request.DurationSec > maxAudioDurationSec:
		return ErrAudioTooLong
	case len(request.Waveform) > maxWaveformLength || slices.ContainsFunc(request.Waveform, isOutOfRange):
		return ErrMessageInvalid.WithMessagef("waveform takes at most %d levels from 0 to %d", maxWaveformLength, maxWaveformLevel)
	}
	return validateAttachmentCount(request)
}

func isBlank(text string) bool {
	return strings.TrimSpace(text) == ""
}
