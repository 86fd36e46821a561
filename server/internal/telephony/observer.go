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
	"ringwell/internal/voicemail"
)

// observer implements pbx.Observer. Audio has queues of its own, so that storing it delays no history row.
type observer struct {
	options         Options
	engine          *media.Engine
	recorder        *transcript.Recorder
	historyTasks    *taskQueue
	voicemailTasks  *taskQueue
	transcriptTasks *taskQueue
}

func newObserver(ctx context.Context, options Options, engine *media.Engine) *observer {
	o := &observer{
		options:         options,
		engine:          engine,
		historyTasks:    newTaskQueue(ctx, options.Logger),
		voicemailTasks:  newTaskQueue(ctx, options.Logger),
		transcriptTasks: newTaskQueue(ctx, options.Logger),
	}
	o.recorder = options.Transcripts.NewRecorder(engine, o.transcriptTasks.enqueue)
	return o
}

// close requires that every call has ended.
func (o *observer) close(ctx context.Context) {
	o.historyTasks.close(ctx)
	o.voicemailTasks.close(ctx)
	o.transcriptTasks.close(ctx)
}

// recoverVoicemail queues the drafts that a crash left behind, after voicemail.RecoveryDelay. It must run before the
// first call. If the observer closes earlier, they remain for the next Runtime.
func (o *observer) recoverVoicemail(ctx context.Context) error {
	draftIDs, err := o.options.Voicemail.ListDraftIDs(ctx)
	for _, draftID := range draftIDs {
		o.options.Clock.AfterFunc(voicemail.RecoveryDelay, func() {
			o.voicemailTasks.enqueue(func(ctx context.Context) error { return o.options.Voicemail.RecoverDraft(ctx, draftID) })
		})
	}
	return err
}

// enqueueAfterHistory passes next through historyTasks, because a voicemail refers to its stored call.
func (o *observer) enqueueAfterHistory(next task) {
	o.historyTasks.enqueue(func(context.Context) error {
		o.voicemailTasks.enqueue(next)
		return nil
	})
}

func (o *observer) SaveRecord(record pbx.Record) {
	o.historyTasks.enqueue(func(ctx context.Context) error { return o.options.History.Save(ctx, record) })
}

func (o *observer) DiscardRecord(record pbx.Record) {
	o.historyTasks.enqueue(func(ctx context.Context) error { return o.options.History.Discard(ctx, record) })
}

func (o *observer) StartVoicemailDraft(legID uuid.UUID, records []pbx.Record) (discard func()) {
	draft := o.options.Voicemail.NewDraft(records)
	recording := o.engine.StartRecording(legID, draft)
	o.enqueueAfterHistory(func(ctx context.Context) error { return o.options.Voicemail.OpenDraft(ctx, draft) })
	return func() {
		if err := recording.Stop(); err != nil {
			o.options.Logger.Error("stop voicemail draft", "leg_id", legID, "error", err)
		}
		o.enqueueAfterHistory(func(ctx context.Context) error { return o.options.Voicemail.DiscardDraft(ctx, draft) })
	}
}

func (o *observer) ReportUnanswered(unanswered pbx.Unanswered) {
	getMessage := sync.OnceValue(func() audio.Clip { return o.decodeRecording(unanswered.Recording) })
	for _, record := range unanswered.Records {
		o.enqueueAfterHistory(func(ctx context.Context) error {
			return o.options.Voicemail.ConcludeMissedCall(ctx, record, getMessage())
		})
	}
}

func (o *observer) SaveGreeting(userID uuid.UUID, recording []byte) {
	o.voicemailTasks.enqueue(func(ctx context.Context) error {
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
