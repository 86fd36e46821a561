package speech

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"os/exec"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"

	"ringwell/internal/audio"
)

const (
	pocketsphinxProgram = "pocketsphinx_continuous"
	primingDuration     = 5 * time.Second
	// primingPause ends the priming utterance.
	primingPause = time.Second
)

// wordLinePattern matches "invoice(2) 2.310 2.890 0.93": a word, its pronunciation variant, start, end and
// confidence. Silence and noise, such as <sil> and [NOISE], do not match.
var wordLinePattern = regexp.MustCompile(`(?m)^([^\s<\[(]+)(?:\(\d+\))? (\d{1,6}\.\d+) (\d{1,6}\.\d+) \S+$`)

// NewPocketsphinx returns the local engine, or an error if its program is not installed.
func NewPocketsphinx() (Engine, error) {
	if _, err := exec.LookPath(pocketsphinxProgram); err != nil {
		return nil, fmt.Errorf("SPEECH_ENGINE pocketsphinx needs the packages pocketsphinx and pocketsphinx-en-us: %w", err)
	}
	return wordEngine(recognizePrimed), nil
}

// recognizePrimed plays some of the speaker's own speech first, and discards its words. Pocketsphinx
// normalizes each utterance by the ones before it, so a click or line noise at the start of a
// recording would otherwise garble the first sentence.
func recognizePrimed(ctx context.Context, clip audio.Clip) ([]word, error) {
	priming := append(collectSpeech(clip, primingDuration), audio.GenerateSilence(primingPause)...)
	primedWords, err := runPocketsphinx(ctx, slices.Concat(priming, clip))
	var words []word
	for _, primed := range primedWords {
		if offset := priming.Duration(); primed.end > offset {
			words = append(words, word{text: primed.text, start: max(0, primed.start-offset), end: primed.end - offset})
		}
	}
	return words, err
}

// runPocketsphinx runs at the lowest CPU priority, so that live calls come first. It pipes the audio,
// so that none reaches the disk unencrypted.
func runPocketsphinx(ctx context.Context, clip audio.Clip) ([]word, error) {
	command := exec.CommandContext(ctx, "nice", "-n", "19", pocketsphinxProgram, "-infile", "/dev/stdin", "-time", "yes")
	command.Stdin = bytes.NewReader(clip.EncodePCM())
	output, err := command.Output()
	if exitErr, hasExited := errors.AsType[*exec.ExitError](err); hasExited {
		log := strings.TrimSpace(string(exitErr.Stderr))
		return nil, fmt.Errorf("run %s: %w: %s", pocketsphinxProgram, err, log[strings.LastIndexByte(log, '\n')+1:])
	}
	if err != nil {
		return nil, fmt.Errorf("run %s: %w", pocketsphinxProgram, err)
	}
	return parseWordLines(string(output))
}

func parseWordLines(output string) ([]word, error) {
	var words []word
	for _, match := range wordLinePattern.FindAllStringSubmatch(output, -1) {
		startSeconds, startErr := strconv.ParseFloat(match[2], 64)
		endSeconds, endErr := strconv.ParseFloat(match[3], 64)
		if err := errors.Join(startErr, endErr); err != nil {
			return nil, fmt.Errorf("parse word time: %w", err)
		}
		words = append(words, word{text: match[1], start: convertSeconds(startSeconds), end: convertSeconds(endSeconds)})
	}
	return words, nil
}
