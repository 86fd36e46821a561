package speech

import (
	"strings"
	"time"
	"unicode"
	"unicode/utf8"
)

const (
	// A phrase ends at phrasePause. From longPhraseWords it ends at breathPause, and at maxPhraseWords in any case.
	phrasePause     = 700 * time.Millisecond
	breathPause     = 200 * time.Millisecond
	longPhraseWords = 20
	maxPhraseWords  = 45
)

type word struct {
	text       string
	start, end time.Duration
}

func convertSeconds(seconds float64) time.Duration {
	return time.Duration(seconds * float64(time.Second)).Round(time.Millisecond)
}

// groupWords splits words into phrases at the speaker's pauses.
func groupWords(words []word) []Phrase {
	var phrases []Phrase
	startIndex := 0
	for index := range words {
		if index == len(words)-1 || endsPhrase(index+1-startIndex, words[index+1].start-words[index].end) {
			phrases = append(phrases, joinWords(words[startIndex:index+1]))
			startIndex = index + 1
		}
	}
	return phrases
}

func endsPhrase(wordCount int, pause time.Duration) bool {
	return pause >= phrasePause || wordCount >= longPhraseWords && pause >= breathPause || wordCount >= maxPhraseWords
}

func joinWords(words []word) Phrase {
	texts := make([]string, len(words))
	for index, word := range words {
		texts[index] = word.text
	}
	text := strings.Join(texts, " ")
	initial, initialSize := utf8.DecodeRuneInString(text)
	return Phrase{Start: words[0].start, Text: string(unicode.ToUpper(initial)) + text[initialSize:]}
}
