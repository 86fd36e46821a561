package searchtext

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
)

const (
	maxQueryTokenCount = 16
	minNumberLength    = 7
	minSuffixLength    = 3
	// subscriberLength is the number of trailing digits that the national and international forms of a number share.
	subscriberLength = 9
)

var (
	numberPattern      = regexp.MustCompile(`[0-9](?:[ ().\x{a0}\p{Pd}]{0,2}[0-9]){6,14}`)
	numberQueryPattern = regexp.MustCompile(`^[0-9+().\s\p{Z}\p{Pd}\p{Cf}]+$`)
	// numberSuffixLengths are the forms in which people type a number: national, subscriber, local and last four.
	numberSuffixLengths = []int{10, subscriberLength, minNumberLength, 4}
)

// BuildVector returns a tsvector literal for texts. Bind it as ?::tsvector.
// A phone number is also indexed without punctuation, so it is found however it is typed.
func BuildVector(texts ...string) string {
	var literal strings.Builder
	for _, text := range texts {
		for _, token := range append(Tokenize(text), listNumberTokens(text)...) {
			// Tokens contain no quote or backslash, and PostgreSQL removes duplicates.
			literal.WriteString("'" + token + "' ")
		}
	}
	return strings.TrimSpace(literal.String())
}

// BuildSuffixVector returns a tsvector literal of every suffix of number's digits, so that a
// prefix query matches any run of them. Literals are combined by joining them with a space.
func BuildSuffixVector(number string) string {
	digits := keepDigits(number)
	var suffixes []string
	for start := 0; start <= len(digits)-minSuffixLength; start++ {
		suffixes = append(suffixes, digits[start:])
	}
	return strings.Join(suffixes, " ")
}

// BuildQuery returns a tsquery literal that requires a prefix match for every token of text, or
// "" when text has no token. Bind it as ?::tsquery.
func BuildQuery(text string) string {
	return JoinTerms(ListTerms(text))
}

// ListTerms returns the tsquery literals that BuildQuery requires, one for each token of text.
func ListTerms(text string) []string {
	tokens := Tokenize(text)
	digits := ExtractNumberDigits(text)
	terms := make([]string, min(len(tokens), maxQueryTokenCount))
	for index := range terms {
		terms[index] = "'" + tokens[index] + "':*"
		if len(digits) >= minNumberLength {
			terms[index] = "(" + terms[index] + " | '" + digits + "':*)"
		}
	}
	return terms
}

// JoinTerms returns the tsquery literal that requires all of terms.
func JoinTerms(terms []string) string {
	return strings.Join(terms, " & ")
}

// MatchesQuery reports whether every token of query is a prefix of a token of text.
// It is BuildQuery for short texts that have no stored vector.
func MatchesQuery(text, query string) bool {
	tokens := Tokenize(text)
	for _, prefix := range Tokenize(query) {
		if !slices.ContainsFunc(tokens, func(token string) bool { return strings.HasPrefix(token, prefix) }) {
			return false
		}
	}
	return true
}

// ExtractNumberDigits returns the digits that identify the phone number in query whatever its
// prefix, or "" when query is not a whole or partial number.
func ExtractNumberDigits(query string) string {
	if !numberQueryPattern.MatchString(query) {
		return ""
	}
	digits := keepDigits(query)
	return digits[max(0, len(digits)-subscriberLength):]
}

func listNumberTokens(text string) []string {
	if !strings.ContainsAny(text, "0123456789") {
		return nil
	}
	var tokens []string
	for _, number := range numberPattern.FindAllString(text, -1) {
		digits := keepDigits(number)
		tokens = append(tokens, digits)
		for _, length := range numberSuffixLengths {
			if length < len(digits) {
				tokens = append(tokens, digits[len(digits)-length:])
			}
		}
	}
	return tokens
}

func keepDigits(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsDigit(character) {
			return character
		}
		return -1
	}, text)
}
