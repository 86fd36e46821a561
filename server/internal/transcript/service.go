// Package transcript records the speakers of a call, transcribes them in the background, and gives each
// participant a transcript of the part that they were present for.
package transcript

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/apitypes"
	"ringwell/internal/auth"
	"ringwell/internal/clock"
	"ringwell/internal/events"
	"ringwell/internal/files"
	"ringwell/internal/jobs"
	"ringwell/internal/speech"
	"ringwell/internal/spool"
)

const (
	// JobName is the name of the transcription worker in jobs.Runner.
	JobName       = "transcribe recordings"
	sweepInterval = 30 * time.Second
	// withheldSpeakerName is shown to users for an outside party without a number.
	withheldSpeakerName = "Private number"
)

// Options are the dependencies of a Service.
type Options struct {
	DB     *gorm.DB
	Bus    *events.Bus
	Clock  clock.Clock
	Logger *slog.Logger
	Jobs   *jobs.Runner
	Blobs  *files.BlobStore
	Engine speech.Engine
}

// Service stores and serves transcripts.
type Service struct {
	db         *gorm.DB
	bus        *events.Bus
	clock      clock.Clock
	logger     *slog.Logger
	spool      *spool.Store
	engine     speech.Engine
	wakeWorker func()
}

// NewService returns a Service and adds its worker to options.Jobs.
func NewService(options Options) *Service {
	service := &Service{
		db:     options.DB,
		bus:    options.Bus,
		clock:  options.Clock,
		logger: options.Logger,
		spool:  spool.NewStore(options.Blobs, options.Clock, options.Logger),
		engine: options.Engine,
	}
	service.wakeWorker = options.Jobs.AddWorker(JobName, sweepInterval, service.transcribeDueRecordings)
	return service
}

// GetTranscript returns the transcript of callID. It returns gorm.ErrRecordNotFound unless the call is the actor's own.
func (s *Service) GetTranscript(ctx context.Context, actor auth.Actor, callID uuid.UUID) (apitypes.Transcript, error) {
	transcript, err := gorm.G[Transcript](s.db).
		Where("call_id = ? AND user_id = ? AND organization_id = ?", callID, actor.UserID, actor.OrganizationID).Take(ctx)
	if err != nil {
		return apitypes.Transcript{}, fmt.Errorf("get transcript of call %s: %w", callID, err)
	}
	response := apitypes.Transcript{
		ID: transcript.ID, CallID: callID, Status: transcript.Status,
		Segments: []apitypes.TranscriptSegment{}, SummarySegments: []apitypes.TranscriptSegment{},
	}
	if transcript.Status != apitypes.TranscriptStatusReady {
		return response, nil
	}
	rows, err := s.listSegmentRows(ctx, transcript.ID)
	if err != nil {
		return apitypes.Transcript{}, err
	}
	response.Summary = transcript.Summary
	for _, row := range rows {
		response.Segments = append(response.Segments, row.convertToAPI())
		if row.IsInSummary {
			response.SummarySegments = append(response.SummarySegments, row.convertToAPI())
		}
	}
	return response, nil
}

// segmentRow is a segment with the name of the colleague who spoke it.
type segmentRow struct {
	SpeakerUserID *uuid.UUID
	SpeakerName   string
	SpeakerNumber string
	StartMs       int
	Text          string
	IsInSummary   bool
}

func (s *Service) listSegmentRows(ctx context.Context, transcriptID uuid.UUID) ([]segmentRow, error) {
	rows, err := gorm.G[segmentRow](s.db).Raw(`
		SELECT speaker_user_id, coalesce(users.name, '') AS speaker_name, speaker_number, start_ms, text, is_in_summary
		FROM transcript_segments LEFT JOIN users ON users.id = speaker_user_id
		WHERE transcript_id = ? ORDER BY start_ms, transcript_segments.id`, transcriptID).Find(ctx)
	if err != nil {
		return nil, fmt.Errorf("list segments of transcript %s: %w", transcriptID, err)
	}
	return rows, nil
}

func (r segmentRow) convertToAPI() apitypes.TranscriptSegment {
	converted := apitypes.TranscriptSegment{
		Speaker: cmp.Or(r.SpeakerName, r.SpeakerNumber, withheldSpeakerName), SpeakerUserID: r.SpeakerUserID, StartMs: r.StartMs, Text: r.Text,
	}
	if r.SpeakerUserID == nil && r.SpeakerNumber != "" {
		converted.SpeakerNumber = &r.SpeakerNumber
	}
	return converted
}
