package telephony

import (
	"bytes"
	"context"
	"sync"

	"github.com/google/uuid"

	"ringwell/internal/audio"
	"ringwell/internal/call/pbx"
	"ringwell/internal/media"
	"ringwell/internal/transcript"
)

// observer implements pbx.Observer. Recordings have a queue of their own, so that decoding one delays no history row.
type observer struct {
	options        Options
	recorder       *transcript.Recorder
	historyTasks   *taskQueue
	recordingTasks *taskQueue
}

func newObserver(ctx context.Context, options Options, engine *media.Engine) *observer {
	return &observer{
		options:        options,
		recorder:       options.Transcripts.NewRecorder(engine),
		historyTasks:   newTaskQueue(ctx, options.Logger),
		recordingTasks: newTaskQueue(ctx, options.Logger),
	}
}

func (o *observer) close(ctx context.Context) {
	o.historyTasks.close(ctx)
	o.recordingTasks.close(ctx)
	o.recorder.Close()
}

func (o *observer) SaveRecord(record pbx.Record) {
	o.historyTasks.enqueue(func(ctx context.Context) error { return o.options.History.Save(ctx, record) })
}

func (o *observer) DiscardRecord(record pbx.Record) {
	o.historyTasks.enqueue(func(ctx context.Context) error { return o.options.History.Discard(ctx, record) })
}

// ReportUnanswered passes through historyTasks first, because a voicemail refers to its stored call.
func (o *observer) ReportUnanswered(unanswered pbx.Unanswered) {
	getMessage := sync.OnceValue(func() audio.Clip { return o.decodeRecording(unanswered.Recording) })
	o.historyTasks.enqueue(func(context.Context) error {
		for _, record := range unanswered.Records {
			o.recordingTasks.enqueue(func(ctx context.Context) error {
				return o.options.Voicemail.ConcludeMissedCall(ctx, record, getMessage())
			})
		}
		return nil
	})
}

func (o *observer) SaveGreeting(userID uuid.UUID, recording []byte) {
	o.recordingTasks.enqueue(func(ctx context.Context) error {
		return o.options.Voicemail.SaveGreeting(ctx, userID, o.decodeRecording(recording))
	})
}

func (o *observer) ReportVerification(verification pbx.Verification, isVerified bool) {
	o.historyTasks.enqueue(func(ctx context.Context) error {
		return o.options.Reachability.CompleteVerification(ctx, verification, isVerified)
	})
}

func (o *observer) SetOnCall(userID uuid.UUID, isOnCall bool) {
	o.options.Presence.SetOnCall(userID, isOnCall)
}

func (o *observer) UpdateTranscription(organizationID, bridgeID uuid.UUID, speakers []pbx.Speaker) {
	participants := make([]transcript.Participant, len(speakers))
	for index, speaker := range speakers {
		participants[index] = transcript.Participant{LegID: speaker.LegID, UserID: speaker.Party.UserID, Number: speaker.Party.Number}
	}
	o.recorder.UpdateBridge(organizationID, bridgeID, participants)
}

// decodeRecording returns an empty clip for a damaged recording, so that the missed call is still reported.
func (o *observer) decodeRecording(recording []byte) audio.Clip {
	clip, err := media.DecodeRecording(bytes.NewReader(recording))
	if err != nil {
		o.options.Logger.Error("decode recording", "byte_count", len(recording), "error", err)
	}
	return clip
}
