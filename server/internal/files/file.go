package files

import (
	"path"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"

	"ringwell/internal/apitypes"
)

const (
	defaultName = "file"
	// maxNameBytes is the longest file name that phones' file systems accept.
	maxNameBytes      = 255
	maxExtensionBytes = 16
)

// File is a row of files. Its ID is the attachment key and the id of its blob.
type File struct {
	ID             uuid.UUID
	OrganizationID uuid.UUID
	UploaderID     *uuid.UUID
	Name           string
	ContentType    string
	SizeBytes      int64
	// Width and Height are the displayed size in pixels, or 0 unless IsImage.
	Width     int
	Height    int
	CreatedAt time.Time
	ExpiresAt *time.Time
}

// IsImage reports whether f is a JPEG, PNG, GIF or WebP picture.
func (f File) IsImage() bool {
	return f.Width > 0 && f.Height > 0
}

// IsRecording reports whether f can hold sound. Recorders write MP4 and WebM containers whose bytes read as video.
func (f File) IsRecording() bool {
	return strings.HasPrefix(f.ContentType, "audio/") || strings.HasPrefix(f.ContentType, "video/")
}

// GetServedType returns the Content-Type of a download. It is never a type that a browser executes, such as HTML or SVG.
func (f File) GetServedType() string {
	if f.IsImage() || f.IsRecording() {
		return f.ContentType
	}
	return "application/octet-stream"
}

// ToAttachment maps f to the API.
func (f File) ToAttachment() apitypes.Attachment {
	return apitypes.Attachment{Key: f.ID, Name: f.Name, ContentType: f.ContentType, SizeBytes: f.SizeBytes, Width: f.Width, Height: f.Height}
}

// sanitizeName returns a name that is safe as one path element. It keeps every script, and drops directories,
// control characters and the bidirectional controls that can disguise an extension.
func sanitizeName(name string) string {
	name = name[strings.LastIndexAny(name, `/\`)+1:]
	name = strings.TrimSpace(strings.Map(func(character rune) rune {
		if unicode.IsControl(character) || unicode.Is(unicode.Bidi_Control, character) {
			return -1
		}
		return character
	}, name))
	if strings.Trim(name, ".") == "" {
		return defaultName
	}
	if len(name) <= maxNameBytes {
		return name
	}
	extension := path.Ext(name)
	if len(extension) > maxExtensionBytes {
		extension = ""
	}
	return strings.ToValidUTF8(name[:maxNameBytes-len(extension)], "") + extension
}
