package contacts

import (
	"cmp"
	"fmt"
	"net/mail"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"ringwell/internal/apitypes"
	"ringwell/internal/apperror"
	"ringwell/internal/phonenumber"
	"ringwell/internal/searchtext"
)

// The field limits, which openapi/contact.yaml also declares. Lengths count characters.
const (
	maxNameLength  = 200
	maxLabelLength = 40
	maxEmailLength = 254
	maxNotesLength = 5000
	maxValueCount  = 20
)

const defaultPhoneLabel = "Other"

// Fields are the parts of a contact that a user edits.
type Fields struct {
	FirstName string
	LastName  string
	Company   string
	Phones    []apitypes.ContactPhone `gorm:"serializer:json"`
	Emails    []string                `gorm:"serializer:json"`
	Notes     string
}

func newFields() Fields {
	return Fields{Phones: []apitypes.ContactPhone{}, Emails: []string{}}
}

// applyChanges validates the fields that changes contains and copies them to f.
func (f *Fields) applyChanges(changes apitypes.UpdateContactRequest, region string) error {
	setText(&f.FirstName, changes.FirstName, cleanLine)
	setText(&f.LastName, changes.LastName, cleanLine)
	setText(&f.Company, changes.Company, cleanLine)
	setText(&f.Notes, changes.Notes, cleanParagraphs)
	if f.FirstName == "" {
		return apperror.NewInvalidField("firstName", "must not be blank")
	}
	if changes.Phones != nil {
		f.Phones = []apitypes.ContactPhone{}
		for index, phone := range *changes.Phones {
			if !f.addPhone(phone.Label, phone.E164+phone.PostDialDigits, region) {
				return apperror.NewInvalidField(fmt.Sprintf("phones.%d.e164", index), "must be a phone number with its area code")
			}
		}
	}
	if changes.Emails != nil {
		f.Emails = []string{}
		for index, email := range *changes.Emails {
			if !f.addEmail(email) {
				return apperror.NewInvalidField(fmt.Sprintf("emails.%d", index), "must be an email address")
			}
		}
	}
	return nil
}

// addPhone appends input unless f has that number. It returns false when input is not a phone number.
func (f *Fields) addPhone(label, input, region string) bool {
	number, err := phonenumber.Parse(input, region)
	if err != nil {
		return false
	}
	isPresent := slices.ContainsFunc(f.Phones, func(phone apitypes.ContactPhone) bool {
		return phone.E164 == number.E164 && phone.PostDialDigits == number.PostDialDigits
	})
	if !isPresent {
		label = cmp.Or(truncateText(cleanLine(label), maxLabelLength), defaultPhoneLabel)
		f.Phones = append(f.Phones, apitypes.ContactPhone{Label: label, E164: number.E164, PostDialDigits: number.PostDialDigits})
	}
	return true
}

// addEmail appends input unless f has that address. It returns false when input is not an email address.
func (f *Fields) addEmail(input string) bool {
	parsed, err := mail.ParseAddress(strings.TrimPrefix(cleanLine(input), "mailto:"))
	if err != nil || len(parsed.Address) > maxEmailLength {
		return false
	}
	if !slices.ContainsFunc(f.Emails, func(email string) bool { return strings.EqualFold(email, parsed.Address) }) {
		f.Emails = append(f.Emails, parsed.Address)
	}
	return true
}

func (f *Fields) getName() string {
	return strings.TrimSpace(f.FirstName + " " + f.LastName)
}

func (f *Fields) listNumbers() []string {
	numbers := make([]string, len(f.Phones))
	for index, phone := range f.Phones {
		numbers[index] = phone.E164
	}
	return numbers
}

func (f *Fields) buildSearchVector(region string) string {
	literals := []string{searchtext.BuildVector(append([]string{f.FirstName, f.LastName, f.Company, f.Notes}, f.Emails...)...)}
	for _, e164 := range f.listNumbers() {
		// The formatted number has the national prefix that people type and E.164 lacks.
		literals = append(literals, searchtext.BuildVector(phonenumber.Format(e164, region)), searchtext.BuildSuffixVector(e164))
	}
	return strings.Join(literals, " ")
}

func setText(target, value *string, clean func(string) string) {
	if value != nil {
		*target = clean(*value)
	}
}

// cleanLine returns text on one line, with single spaces.
func cleanLine(text string) string {
	return strings.Join(strings.Fields(cleanParagraphs(text)), " ")
}

// cleanParagraphs returns text trimmed, in NFC, and with no control character but line feeds and tabs.
func cleanParagraphs(text string) string {
	return strings.TrimSpace(norm.NFC.String(strings.Map(func(character rune) rune {
		if unicode.IsControl(character) && character != '\n' && character != '\t' {
			return -1
		}
		return character
	}, text)))
}

func truncateText(text string, maxLength int) string {
	characterCount := 0
	for offset := range text {
		if characterCount == maxLength {
			return text[:offset]
		}
		characterCount++
	}
	return text
}
