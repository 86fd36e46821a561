package telephony

import (
	"bytes"
	"context"
	"errors"
	"slices"
	"strconv"
	"sync"
	"time"

	"github.com/google/uuid"

	"ringwell/internal/apitypes"
	"ringwell/internal/apperror"
	"ringwell/internal/audio"
	"ringwell/internal/call/pbx"
	"ringwell/internal/media"
	"ringwell/internal/optional"
	"ringwell/internal/voicemail"
)

// greetingLoadTimeout is how long a caller waits in silence before the default greeting plays instead.
const greetingLoadTimeout = 3 * time.Second

var engineTones = map[pbx.Tone]media.Tone{
	pbx.ToneNone:      media.ToneNone,
	pbx.ToneRingback:  media.ToneRingback,
	pbx.ToneHoldMusic: media.ToneHoldMusic,
}

// mediaAdapter implements pbx.Media on the media engine, and passes the engine's events to the machine.
type mediaAdapter struct {
	options       Options
	engine        *media.Engine
	machine       *pbx.Machine
	greetingLoads sync.WaitGroup
}

func (a *mediaAdapter) close() error {
	a.greetingLoads.Wait()
	return a.engine.Close()
}

func (a *mediaAdapter) OpenLeg(legID uuid.UUID)                   { a.engine.OpenWebRTCLeg(legID) }
func (a *mediaAdapter) CloseLeg(legID uuid.UUID)                  { a.engine.CloseLeg(legID) }
func (a *mediaAdapter) ResendOffer(legID uuid.UUID)               { a.engine.ResendOffer(legID) }
func (a *mediaAdapter) RestartICE(legID uuid.UUID)                { a.engine.RestartICE(legID) }
func (a *mediaAdapter) StopPrompt(legID uuid.UUID)                { a.engine.StopClip(legID) }
func (a *mediaAdapter) SendDigits(legID uuid.UUID, digits string) { a.engine.SendDigits(legID, digits) }

// ApplyAnswer ignores an answer that crossed a newer offer or the end of the call.
func (a *mediaAdapter) ApplyAnswer(answer apitypes.CallAnswer) error {
	err := a.engine.ApplyAnswer(answer.CallID, answer.OfferID, answer.Sdp)
	switch {
	case errors.Is(err, media.ErrStaleOffer), errors.Is(err, media.ErrUnknownLeg):
		return nil
	case errors.Is(err, media.ErrInvalidAnswer):
		return apperror.NewInvalidField("sdp", "is not a valid answer to the offer")
	default:
		return err
	}
}

func (a *mediaAdapter) RouteLeg(legID uuid.UUID, route pbx.Route) {
	a.engine.ConfigureLeg(legID, media.LegState{
		BridgeID:       route.BridgeID,
		IsMuted:        route.IsMuted,
		IsSendingVideo: route.IsSendingVideo,
		Tone:           engineTones[route.Tone],
	})
}

func (a *mediaAdapter) PlayPrompt(legID uuid.UUID, prompt audio.Prompt) {
	a.playClip(legID, prompt, audio.LoadPrompt(prompt))
}

func (a *mediaAdapter) PlayGreeting(legID, ownerID uuid.UUID) {
	a.greetingLoads.Go(func() {
		ctx, cancel := context.WithTimeout(context.Background(), greetingLoadTimeout)
		defer cancel()
		greeting, err := a.options.Voicemail.LoadGreeting(ctx, ownerID)
		if err == nil {
			a.playClip(legID, audio.PromptVoicemailGreeting, greeting)
			return
		}
		if !errors.Is(err, voicemail.ErrNoGreeting) {
			a.options.Logger.Error("load personal greeting", "user_id", ownerID, "error", err)
		}
		a.PlayPrompt(legID, audio.PromptVoicemailGreeting)
	})
}

// playClip ends a prompt that precedes a recording with the tone, and one that repeats with a pause.
func (a *mediaAdapter) playClip(legID uuid.UUID, prompt audio.Prompt, clip audio.Clip) {
	switch prompt {
	case audio.PromptVoicemailGreeting, audio.PromptRecordGreeting:
		clip = slices.Concat(clip, audio.GenerateBeep())
	case audio.PromptPressOneToAccept, audio.PromptEnterVerificationCode:
		clip = slices.Concat(clip, audio.GenerateSilence(2*time.Second))
	}
	a.engine.PlayClip(legID, string(prompt), clip)
}

func (a *mediaAdapter) StartRecording(legID uuid.UUID) (stop func() []byte) {
	var buffer bytes.Buffer
	recording := a.engine.StartRecording(legID, &buffer)
	return func() []byte {
		if err := recording.Stop(); err != nil {
			a.options.Logger.Error("stop recording", "leg_id", legID, "error", err)
		}
		return buffer.Bytes()
	}
}

func (a *mediaAdapter) handleEvent(event media.Event) {
	switch event := event.(type) {
	case media.Offer:
		a.machine.HandleOffer(a.buildOffer(event))
	case media.Connected:
		a.machine.HandleConnected(event.LegID)
	case media.Disconnected:
		a.machine.HandleDisconnected(event.LegID)
	case media.Failed:
		a.options.Logger.Warn("media negotiation failed", "leg_id", event.LegID, "error", event.Err)
		a.machine.HandleMediaFailed(event.LegID)
	case media.VideoSlotsChanged:
		a.machine.HandleVideoSlotsChanged(event.LegID, listVideoSlots(event))
	case media.SpeakingChanged:
		a.machine.HandleSpeakingChanged(event.LegID, event.IsSpeaking)
	case media.ClipFinished:
		a.machine.HandlePromptFinished(event.LegID, audio.Prompt(event.ClipID))
	case media.DigitReceived:
		a.machine.HandleDigit(event.LegID, event.Digit)
	}
}

func (a *mediaAdapter) buildOffer(event media.Offer) apitypes.CallOffer {
	offer := apitypes.CallOffer{
		CallID:       event.LegID,
		ConnectionID: event.ConnectionID,
		OfferID:      event.OfferID,
		Sdp:          event.SDP,
		IceServers:   []apitypes.CallIceServer{},
	}
	for _, server := range a.options.Settings.Media.GetICEServers() {
		offer.IceServers = append(offer.IceServers, apitypes.CallIceServer{
			Urls:       []string{server.URL},
			Username:   optional.OmitZero(server.Username),
			Credential: optional.OmitZero(server.Credential),
		})
	}
	return offer
}

// listVideoSlots relies on the video m-lines following the audio ones, with their index as the mid.
func listVideoSlots(event media.VideoSlotsChanged) []apitypes.CallVideoSlot {
	var slots []apitypes.CallVideoSlot
	for index, sourceID := range event.SourceLegIDs {
		if sourceID != uuid.Nil {
			slots = append(slots, apitypes.CallVideoSlot{Mid: strconv.Itoa(media.AudioSlotCount + index), ParticipantID: sourceID})
		}
	}
	return slots
}
