package pbx

import (
	"time"

	"github.com/google/uuid"

	"ringwell/internal/apitypes"
	"ringwell/internal/audio"
)

// Maximum lengths of recordings.
const (
	MaxVoicemailDuration = 3 * time.Minute
	MaxGreetingDuration  = time.Minute
)

// promptTimeout ends a call whose prompt never finishes. It exceeds MaxGreetingDuration.
const promptTimeout = 2 * time.Minute

// recording is the state of a bridge whose only leg leaves a voicemail or records a greeting.
type recording struct {
	purpose     apitypes.CallPurpose
	speaker     Party
	prompt      audio.Prompt
	maxDuration time.Duration
	// stop is nil until the prompt has finished.
	stop func() []byte
	// discardDraft is nil until a voicemail is being recorded.
	discardDraft func()
	timer        timer
}

// RecordGreeting starts a call in which the actor speaks a greeting after the prompt. Hanging up saves it.
func (m *Machine) RecordGreeting(call NewCall) (apitypes.CallSnapshot, error) {
	return m.runNewCallCommand(call, func() (*leg, error) {
		l := m.addDeviceLeg(newBridge(call.Organization), call)
		l.isCaller = true
		l.remote = l.party
		m.prepareRecording(l, &recording{
			purpose: apitypes.CallPurposeGreeting, prompt: audio.PromptRecordGreeting, maxDuration: MaxGreetingDuration,
		})
		m.media.PlayPrompt(l.id, audio.PromptRecordGreeting)
		return l, nil
	})
}

// startVoicemail answers the only leg of b for the users who missed it. A ring group has the default greeting.
func (m *Machine) startVoicemail(b *bridge) {
	caller := b.legs[0]
	m.prepareRecording(caller, &recording{
		purpose: apitypes.CallPurposeVoicemail, prompt: audio.PromptVoicemailGreeting, maxDuration: MaxVoicemailDuration,
	})
	if len(b.missedRecords) == 1 {
		m.media.PlayGreeting(caller.id, b.missedRecords[0].User.UserID)
	} else {
		m.media.PlayPrompt(caller.id, audio.PromptVoicemailGreeting)
	}
}

func (m *Machine) prepareRecording(speaker *leg, prepared *recording) {
	prepared.speaker = speaker.party
	speaker.bridge.recording = prepared
	m.markAnswered(speaker)
	m.markChanged(speaker.bridge)
	m.startRecordingTimer(speaker.bridge, promptTimeout, apitypes.CallEndReasonConnectionLost)
}

func (m *Machine) startRecordingTimer(b *bridge, timeout time.Duration, reason apitypes.CallEndReason) {
	m.startTimer(&b.recording.timer, timeout, func() { m.closeBridge(b, reason) })
}

// HandlePromptFinished continues the dialog in which prompt was played to legID.
func (m *Machine) HandlePromptFinished(legID uuid.UUID, prompt audio.Prompt) {
	m.updateLeg(legID, func(l *leg) {
		pending := l.bridge.recording
		switch {
		case pending != nil && pending.prompt == prompt && pending.stop == nil:
			m.startRecording(l)
		case l.challenge != nil && l.challenge.prompt == prompt:
			m.media.PlayPrompt(l.id, prompt)
		case prompt == audio.PromptGoodbye:
			m.disconnectLeg(l, apitypes.CallEndReasonHungUp)
		}
	})
}

func (m *Machine) startRecording(speaker *leg) {
	b := speaker.bridge
	b.recording.stop = m.media.StartRecording(speaker.id)
	if b.recording.purpose == apitypes.CallPurposeVoicemail {
		b.recording.discardDraft = m.observer.StartVoicemailDraft(speaker.id, b.missedRecords)
	}
	m.startRecordingTimer(b, b.recording.maxDuration, apitypes.CallEndReasonDurationLimit)
}

// stopRecording returns the encoded recording of b, or nil if none has started.
func (b *bridge) stopRecording() []byte {
	if b.recording == nil {
		return nil
	}
	b.recording.timer.stop()
	if b.recording.stop == nil {
		return nil
	}
	return b.recording.stop()
}

// saveGreeting keeps the previous greeting when the recording was interrupted.
func (m *Machine) saveGreeting(b *bridge, encodedRecording []byte, reason apitypes.CallEndReason) {
	isComplete := reason == apitypes.CallEndReasonRemoteHungUp || reason == apitypes.CallEndReasonDurationLimit
	if b.getPurpose() == apitypes.CallPurposeGreeting && encodedRecording != nil && isComplete {
		m.observer.SaveGreeting(b.recording.speaker.UserID, encodedRecording)
	}
}

func (m *Machine) reportUnanswered(b *bridge, encodedRecording []byte) {
	if len(b.missedRecords) > 0 {
		m.observer.ReportUnanswered(Unanswered{Records: b.missedRecords, Recording: encodedRecording})
		b.missedRecords = nil
	}
	if b.recording != nil && b.recording.discardDraft != nil {
		b.recording.discardDraft()
	}
}
