package trunk

import (
	"net/url"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"github.com/emiago/sipgo/sip"

	"ringwell/internal/phonenumber"
)

const maxDisplayNameRunes = 64

var (
	dialablePattern = regexp.MustCompile(`^\+?[0-9]{1,20}$`)
	// identityPattern finds the subscriber of the first URI in a list of addresses.
	identityPattern = regexp.MustCompile(`(?i)(?:^|<)(?:sips?|tel):([^@>,]+)`)
)

func isDialable(number string) bool {
	return dialablePattern.MatchString(number)
}

// sanitizeText removes what could end a quoted string or a header line, neither of which sipgo escapes.
func sanitizeText(text string) string {
	runes := slices.DeleteFunc([]rune(text), func(character rune) bool {
		return !unicode.IsPrint(character) || strings.ContainsRune(`"\<>`, character)
	})
	return strings.TrimSpace(string(runes[:min(len(runes), maxDisplayNameRunes)]))
}

// parseCaller prefers the identity that the carrier asserts. Both results are empty for a withheld number.
func parseCaller(request *sip.Request) (number, name string) {
	number, name = parseNumber(request.From().Address), request.From().DisplayName
	if isPrivacyRequested(request) || phonenumber.IsWithheld(number) {
		return "", ""
	}
	if header := request.GetHeader("P-Asserted-Identity"); header != nil {
		if match := identityPattern.FindStringSubmatch(header.Value()); match != nil && isDialable(cleanSubscriber(match[1])) {
			number = cleanSubscriber(match[1])
		}
	}
	return number, sanitizeText(name)
}

// isPrivacyRequested reads the Privacy header of RFC 3323 and RFC 3325.
func isPrivacyRequested(request *sip.Request) bool {
	header := request.GetHeader("Privacy")
	if header == nil {
		return false
	}
	values := strings.FieldsFunc(strings.ToLower(header.Value()), func(character rune) bool { return !unicode.IsLetter(character) })
	return slices.Contains(values, "id") || slices.Contains(values, "user")
}

// parseCalledNumber reads the Request-URI, or To when the carrier addresses the registered contact.
func parseCalledNumber(request *sip.Request, username string) string {
	if number := parseNumber(request.Recipient); number != "" && number != username {
		return number
	}
	return parseNumber(request.To().Address)
}

// parseNumber returns the subscriber of a sip or tel URI without its parameters.
func parseNumber(address sip.Uri) string {
	if strings.EqualFold(address.Scheme, "tel") {
		return cleanSubscriber(address.Host)
	}
	return cleanSubscriber(address.User)
}

func cleanSubscriber(subscriber string) string {
	subscriber, _, _ = strings.Cut(subscriber, ";")
	if unescaped, err := url.PathUnescape(subscriber); err == nil {
		subscriber = unescaped
	}
	return sanitizeText(subscriber)
}
