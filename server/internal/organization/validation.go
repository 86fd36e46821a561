package organization

import (
	"fmt"
	netmail "net/mail"
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"ringwell/internal/apperror"
	"ringwell/internal/phonenumber"
)

const (
	maxNameLength  = 100
	maxEmailLength = 254
)

var extensionPattern = regexp.MustCompile(`^[0-9]{3,6}$`)

// NormalizeEmail returns the stored form of email: in lower case, without the surrounding
// whitespace and invisible format characters that copying adds.
func NormalizeEmail(email string) string {
	return strings.ToLower(strings.TrimFunc(email, func(character rune) bool {
		return unicode.IsSpace(character) || unicode.Is(unicode.Cf, character)
	}))
}

// normalizeText composes accents and reduces each run of whitespace to one space.
func normalizeText(text string) string {
	return norm.NFC.String(strings.Join(strings.Fields(text), " "))
}

func parseName(field, input string) (string, error) {
	name := normalizeText(input)
	if name == "" || utf8.RuneCountInString(name) > maxNameLength {
		return "", apperror.NewInvalidField(field, fmt.Sprintf("must have 1 to %d characters", maxNameLength))
	}
	if !utf8.ValidString(name) || strings.ContainsFunc(name, unicode.IsControl) {
		return "", apperror.NewInvalidField(field, "must be UTF-8 text without control characters")
	}
	return name, nil
}

func parseEmail(input string) (string, error) {
	email := NormalizeEmail(input)
	address, err := netmail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	if err != nil || address.Address != email || !strings.Contains(domain, ".") || len(email) > maxEmailLength {
		return "", apperror.NewInvalidField("email", fmt.Sprintf("%q is not an address of the form name@example.com", input))
	}
	return email, nil
}

func validateExtensionNumber(number, region string) error {
	if !extensionPattern.MatchString(number) {
		return apperror.NewInvalidField("extension", fmt.Sprintf("%q must have 3 to 6 digits", number))
	}
	if phonenumber.IsEmergency(number, region) {
		return apperror.NewInvalidField("extension", fmt.Sprintf("%q is an emergency number in region %s", number, region))
	}
	return nil
}

func parseRegion(field, input string) (string, error) {
	region := strings.ToUpper(strings.TrimSpace(input))
	if !phonenumber.IsSupportedRegion(region) {
		return "", apperror.NewInvalidField(field, fmt.Sprintf("%q is not an ISO 3166-1 code such as US or GB", input))
	}
	return region, nil
}
