// Package phonenumber classifies, normalizes and formats phone numbers.
// Every region parameter is an ISO 3166-1 alpha-2 code such as "US".
package phonenumber

import (
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"github.com/nyaruka/phonenumbers"
	"golang.org/x/text/unicode/norm"
)

// ErrInvalid is wrapped by every error that Parse and Classify return.
var ErrInvalid = errors.New("invalid phone number")

const maxPostDialLength = 40

var (
	postDialPattern  = regexp.MustCompile(`^[0-9*#,;]*$`)
	extensionPattern = regexp.MustCompile(`^[0-9]{3,6}$`)
)

// Number is an external phone number.
type Number struct {
	E164 string
	// PostDialDigits holds DTMF digits to send after the answer, such as ",,204#".
	// A comma or semicolon is a pause.
	PostDialDigits string
}

// Kind is the class of a dialed input.
type Kind string

// The kinds that Classify returns, in order of precedence.
const (
	KindEmergency Kind = "emergency"
	KindExtension Kind = "extension"
	KindExternal  Kind = "external"
)

// Destination is a classified dialed input.
type Destination struct {
	Kind Kind
	// Number is in E.164 for KindExternal, and the dialed digits otherwise.
	Number         string
	PostDialDigits string
}

// Classify reads input as an emergency number, an extension or an external number, in that order.
func Classify(input, region string) (Destination, error) {
	dialed, _ := splitPostDialDigits(removeSpacing(input))
	digits := strings.Map(dropPunctuation, dialed)
	if IsEmergency(digits, region) {
		return Destination{Kind: KindEmergency, Number: digits}, nil
	}
	if extensionPattern.MatchString(digits) {
		return Destination{Kind: KindExtension, Number: digits}, nil
	}
	number, err := Parse(input, region)
	if err != nil {
		return Destination{}, err
	}
	return Destination{Kind: KindExternal, Number: number.E164, PostDialDigits: number.PostDialDigits}, nil
}

// Parse reads input as an external number. It accepts a number that is possible with its area
// code, whether or not it is assigned. An extension such as "x204" becomes post-dial digits.
func Parse(input, region string) (Number, error) {
	dialed, postDialDigits := splitPostDialDigits(removeSpacing(input))
	parsed, err := phonenumbers.Parse(dialed, region)
	if err != nil {
		return Number{}, fmt.Errorf("%w in region %s: %w", ErrInvalid, region, err)
	}
	if phonenumbers.IsPossibleNumberWithReason(parsed) != phonenumbers.IS_POSSIBLE {
		return Number{}, fmt.Errorf("%w in region %s: impossible length or missing area code", ErrInvalid, region)
	}
	if extension := parsed.GetExtension(); extension != "" {
		postDialDigits = "," + extension + postDialDigits
	}
	if len(postDialDigits) > maxPostDialLength || !postDialPattern.MatchString(postDialDigits) {
		return Number{}, fmt.Errorf("%w: post-dial digits must be at most %d of 0-9 * # , ;", ErrInvalid, maxPostDialLength)
	}
	return Number{E164: phonenumbers.Format(parsed, phonenumbers.E164), PostDialDigits: postDialDigits}, nil
}

// NormalizeInbound returns the identity of an inbound caller or sender: E.164 when input is a
// phone number, "" when it is withheld, and otherwise the trimmed input (a short code or a name).
func NormalizeInbound(input, region string) string {
	identity := strings.TrimSpace(input)
	if IsWithheld(identity) {
		return ""
	}
	if strings.ContainsFunc(identity, unicode.IsLetter) {
		return identity
	}
	// Carriers often omit the plus sign of an international number.
	for _, candidate := range []string{identity, "+" + identity} {
		if number, err := Parse(candidate, region); err == nil && !extensionPattern.MatchString(identity) {
			return number.E164
		}
	}
	return identity
}

// IsWithheld reports whether identity is a word that carriers put in place of a number that the caller hides.
func IsWithheld(identity string) bool {
	return slices.Contains([]string{"anonymous", "private", "restricted", "unavailable", "unknown", "withheld"}, strings.ToLower(identity))
}

// removeSpacing folds full-width characters and removes spaces and invisible format characters.
func removeSpacing(input string) string {
	compact := strings.Map(func(character rune) rune {
		if unicode.IsSpace(character) || unicode.Is(unicode.Cf, character) {
			return -1
		}
		return character
	}, norm.NFKC.String(input))
	return strings.TrimPrefix(strings.Replace(compact, ";ext=", ",", 1), "tel:")
}

func splitPostDialDigits(input string) (dialed, postDialDigits string) {
	index := strings.IndexAny(input, ",;")
	if index < 0 {
		return input, ""
	}
	return input[:index], input[index:]
}

func dropPunctuation(character rune) rune {
	if strings.ContainsRune("().", character) || unicode.Is(unicode.Pd, character) {
		return -1
	}
	return character
}
