package sms

import (
	"bytes"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"ringwell/internal/sms/smpp"
)

// missingSegmentMarker stands for segments that never arrived or cannot be decoded.
const missingSegmentMarker = "[…]"

// assembly collects the segments of one concatenated text, which arrive in any order.
type assembly struct {
	ID        uuid.UUID
	Sender    string
	Recipient string
	Reference int
	// Segments has a nil element for each segment that has not arrived.
	Segments   []*segmentContent `gorm:"serializer:json"`
	IsFinished bool
	CreatedAt  time.Time
}

type segmentContent struct {
	DataCoding byte
	Content    []byte
}

func (assembly) TableName() string {
	return "text_assemblies"
}

// selectAssembly returns the candidate that waits for segment, else the one that already holds it, else
// a new assembly. Phones reuse references, so a reference alone does not identify a text.
func selectAssembly(candidates []assembly, segment smpp.Segment) assembly {
	candidates = slices.DeleteFunc(candidates, func(candidate assembly) bool { return len(candidate.Segments) != segment.Total })
	for _, candidate := range candidates {
		if !candidate.IsFinished && candidate.Segments[segment.Number-1] == nil {
			return candidate
		}
	}
	for _, candidate := range candidates {
		if held := candidate.Segments[segment.Number-1]; held != nil && bytes.Equal(held.Content, segment.Content) {
			return candidate
		}
	}
	return assembly{
		ID: uuid.New(), Sender: segment.From, Recipient: segment.To, Reference: segment.Reference,
		Segments: make([]*segmentContent, segment.Total),
	}
}

func (a assembly) isComplete() bool {
	return !slices.Contains(a.Segments, nil)
}

// decode decodes each run of consecutive segments with the same coding as one unit.
func (a assembly) decode() string {
	var text strings.Builder
	for remaining := a.Segments; len(remaining) > 0; {
		length := 1
		for length < len(remaining) && isSameRun(remaining[0], remaining[length]) {
			length++
		}
		text.WriteString(decodeRun(remaining[:length]))
		remaining = remaining[length:]
	}
	return text.String()
}

func isSameRun(first, other *segmentContent) bool {
	if first == nil || other == nil {
		return first == other
	}
	return first.DataCoding == other.DataCoding
}

func decodeRun(run []*segmentContent) string {
	if run[0] == nil {
		return missingSegmentMarker
	}
	contents := make([][]byte, len(run))
	for index, segment := range run {
		contents[index] = segment.Content
	}
	text, err := smpp.DecodeText(run[0].DataCoding, contents...)
	if err != nil {
		return missingSegmentMarker
	}
	return text
}
