// Package searchtext turns text into PostgreSQL tsvector and tsquery literals.
// Tokenizing in Go makes matching independent of the database's locale and dictionaries.
// The app applies the same rules in src/utils/searchText.js to highlight matches.
package searchtext

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// maxTokenLength, in characters, keeps a token far below PostgreSQL's lexeme limit of 2 KiB.
const maxTokenLength = 64

type characterClass int

const (
	classSeparator characterClass = iota
	classLetter
	classDigit
	// classUnspaced covers scripts that are written without spaces between words.
	classUnspaced
	classEmoji
)

// letterReplacer folds the letters that have no Unicode decomposition.
var letterReplacer = strings.NewReplacer(
	"ß", "ss", "æ", "ae", "œ", "oe", "ø", "o", "ł", "l", "đ", "d", "ð", "d", "þ", "th", "ı", "i", "ς", "σ",
)

var unspacedScripts = []*unicode.RangeTable{
	unicode.Han, unicode.Hiragana, unicode.Katakana, unicode.Hangul, unicode.Thai, unicode.Lao, unicode.Khmer, unicode.Myanmar,
}

// Tokenize returns the tokens of text in order: case-folded, without accents, digits split from
// letters, and unspaced scripts as overlapping bigrams followed by their last character.
func Tokenize(text string) []string {
	var tokens []string
	characters := []rune(foldText(text))
	for start := 0; start < len(characters); {
		class := classifyCharacter(characters[start])
		end := start + 1
		for end < len(characters) && class != classEmoji && classifyCharacter(characters[end]) == class {
			end++
		}
		tokens = appendTokens(tokens, characters[start:end], class)
		start = end
	}
	return tokens
}

func appendTokens(tokens []string, run []rune, class characterClass) []string {
	if class == classSeparator {
		return tokens
	}
	if class != classUnspaced {
		return append(tokens, string(run[:min(len(run), maxTokenLength)]))
	}
	for index := range run {
		tokens = append(tokens, string(run[index:min(index+2, len(run))]))
	}
	return tokens
}

func foldText(text string) string {
	unaccented := strings.Map(func(character rune) rune {
		if character > unicode.MaxASCII && isIgnorable(character) {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFKD.String(text))
	// Recomposing restores Hangul syllables and voiced kana.
	return letterReplacer.Replace(norm.NFC.String(unaccented))
}

func isIgnorable(character rune) bool {
	isKanaVoicingMark := character == '\u3099' || character == '\u309a'
	return !isKanaVoicingMark && unicode.In(character, unicode.Mn, unicode.Cf)
}

func classifyCharacter(character rune) characterClass {
	switch {
	case unicode.IsDigit(character):
		return classDigit
	case unicode.IsLetter(character) || unicode.IsMark(character):
		if character > unicode.MaxLatin1 && (character == 'ー' || unicode.In(character, unspacedScripts...)) {
			return classUnspaced
		}
		return classLetter
	case unicode.Is(unicode.So, character):
		return classEmoji
	default:
		return classSeparator
	}
}
