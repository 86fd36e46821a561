package contacts

import (
	"cmp"
	"errors"
	"slices"
	"strings"

	"ringwell/internal/apitypes"
	"ringwell/internal/contactfile"
	"ringwell/internal/phonenumber"
)

// convertEntry returns the fields of entry and its row of the import summary.
func convertEntry(entry contactfile.Entry, region string) (Fields, apitypes.ContactImportRow) {
	fields, reason := convertCard(entry.Card, region)
	row := apitypes.ContactImportRow{LineNumber: entry.LineNumber, Name: fields.getName()}
	switch {
	case errors.Is(entry.Err, contactfile.ErrEncoding):
		row.Reason = apitypes.ContactImportReasonEncoding
	case entry.Err != nil:
		row.Reason = apitypes.ContactImportReasonMalformed
	case fields.FirstName == "":
		row.Reason = apitypes.ContactImportReasonEmpty
	default:
		row.Reason, row.IsImported = reason, true
	}
	return fields, row
}

// convertCard returns the fields of card, and a reason when they could not all be kept as they are.
// A number or address that cannot be stored as such is appended to the notes.
func convertCard(card contactfile.Card, region string) (fields Fields, reason apitypes.ContactImportReason) {
	fields = newFields()
	notes := []string{card.Notes}
	for _, email := range card.Emails {
		if len(fields.Emails) == maxValueCount || !fields.addEmail(email) {
			notes, reason = append(notes, "Email: "+email), apitypes.ContactImportReasonInvalidEmail
		}
	}
	for _, phone := range card.Phones {
		if len(fields.Phones) == maxValueCount || !fields.addPhone(phone.Label, phone.Number, region) {
			notes, reason = append(notes, phone.Label+": "+phone.Number), apitypes.ContactImportReasonInvalidNumber
		}
	}
	limitText := func(text string, maxLength int) string {
		truncated := truncateText(text, maxLength)
		if truncated != text {
			reason = apitypes.ContactImportReasonTruncated
		}
		return truncated
	}
	fields.FirstName = limitText(cleanLine(card.FirstName), maxNameLength)
	fields.LastName = limitText(cleanLine(card.LastName), maxNameLength)
	fields.Company = limitText(cleanLine(card.Company), maxNameLength)
	fields.Notes = limitText(cleanParagraphs(strings.Join(notes, "\n")), maxNotesLength)
	if fields.FirstName == "" {
		fields.FirstName, fields.LastName = findSubstituteName(&fields, region), ""
	}
	return fields, reason
}

// findSubstituteName returns what identifies a contact that has no first name, or "".
func findSubstituteName(fields *Fields, region string) string {
	candidates := append([]string{fields.LastName, fields.Company}, fields.Emails...)
	for _, e164 := range fields.listNumbers() {
		candidates = append(candidates, phonenumber.Format(e164, region))
	}
	return truncateText(cmp.Or(candidates...), maxNameLength)
}

// duplicateIndex holds each pair of a contact name and one of its numbers or addresses.
type duplicateIndex map[duplicateKey]bool

type duplicateKey struct{ name, value string }

func (d duplicateIndex) add(fields *Fields) {
	for _, key := range listDuplicateKeys(fields) {
		d[key] = true
	}
}

// contains reports whether contacts of the same name already have every number and address of fields.
// Without any number or address, the company and notes decide.
func (d duplicateIndex) contains(fields *Fields) bool {
	return !slices.ContainsFunc(listDuplicateKeys(fields), func(key duplicateKey) bool { return !d[key] })
}

func listDuplicateKeys(fields *Fields) []duplicateKey {
	values := append(fields.listNumbers(), fields.Emails...)
	if len(values) == 0 {
		values = []string{fields.Company + "\n" + fields.Notes}
	}
	name := strings.ToLower(fields.getName())
	keys := make([]duplicateKey, len(values))
	for index, value := range values {
		keys[index] = duplicateKey{name, strings.ToLower(value)}
	}
	return keys
}
