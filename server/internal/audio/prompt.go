package audio

import (
	"embed"
	"fmt"
)

// Prompt names a spoken announcement. prompts/synthesize.sh holds the wording.
type Prompt string

// The prompts that calls play.
const (
	PromptVoicemailGreeting     Prompt = "voicemail_greeting"
	PromptRecordGreeting        Prompt = "record_greeting"
	PromptTranscriptionNotice   Prompt = "transcription_notice"
	PromptPressOneToAccept      Prompt = "press_one_to_accept"
	PromptGoodbye               Prompt = "goodbye"
	PromptEnterVerificationCode Prompt = "enter_verification_code"
)

//go:embed prompts/*.wav
var promptFiles embed.FS

// LoadPrompt returns the audio of prompt. It panics unless prompt is one of this package's constants.
func LoadPrompt(prompt Prompt) Clip {
	data, err := promptFiles.ReadFile("prompts/" + string(prompt) + ".wav")
	if err != nil {
		panic(fmt.Errorf("read embedded prompt %q: %w", prompt, err))
	}
	clip, err := DecodeWAV(data)
	if err != nil {
		panic(fmt.Errorf("decode embedded prompt %q: %w", prompt, err))
	}
	return clip
}
