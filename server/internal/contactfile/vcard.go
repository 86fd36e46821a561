package contactfile

import (
	"cmp"
	"fmt"
	"iter"
	"strconv"
	"strings"

	"github.com/emersion/go-vcard"
)

// fieldLabel is Apple's property for a custom label, which Google and Android also read.
const fieldLabel = "X-ABLABEL"

// maxCardLineCount bounds the memory of one card, since go-vcard allocates a map for each line.
const maxCardLineCount = 1000

var typesByLabel = map[string]string{
	"Mobile": "CELL", "Work": "WORK", "Home": "HOME", "Main": "MAIN", "Fax": "FAX", "Pager": "PAGER", defaultLabel: "VOICE",
}

// pendingCard collects the upgraded lines of a card until it ends.
type pendingCard struct {
	lineNumber int
	lines      []string
	err        error
}

func readVCards(text string) iter.Seq[Entry] {
	return func(yield func(Entry) bool) {
		var card *pendingCard
		for lineNumber, line := range unfoldLines(text) {
			isBegin, isEnd := isKeywordLine(line, "BEGIN:VCARD"), isKeywordLine(line, "END:VCARD")
			if card != nil && (isBegin || isEnd) {
				if !yield(card.decode(isEnd)) {
					return
				}
				card = nil
			}
			if isBegin {
				card = &pendingCard{lineNumber: lineNumber}
			} else if card != nil {
				card.addLine(line)
			}
		}
		if card != nil {
			yield(card.decode(false))
		}
	}
}

func (p *pendingCard) addLine(line string) {
	if len(p.lines) == maxCardLineCount {
		p.err = ErrMalformed
		return
	}
	upgraded, err := upgradeLine(line)
	if err != nil {
		p.err = err
	} else if upgraded != "" {
		p.lines = append(p.lines, upgraded)
	}
}

func (p *pendingCard) decode(hasEnd bool) Entry {
	source := "BEGIN:VCARD\n" + strings.Join(p.lines, "\n") + "\nEND:VCARD\n"
	decoded, err := vcard.NewDecoder(strings.NewReader(source)).Decode()
	entry := Entry{LineNumber: p.lineNumber, Card: convertCard(decoded), Err: p.err}
	if err != nil || !hasEnd {
		entry.Err = ErrMalformed
	}
	return entry
}

func convertCard(source vcard.Card) Card {
	company, _, _ := strings.Cut(source.Value(vcard.FieldOrganization), ";")
	card := Card{
		Company: restoreSemicolons(company),
		Phones:  convertPhones(source),
		Notes:   restoreSemicolons(joinNonEmpty("\n", source.Values(vcard.FieldNote)...)),
	}
	if name := source.Name(); name != nil {
		card.FirstName = restoreSemicolons(joinNonEmpty(" ", name.GivenName, name.AdditionalName))
		card.LastName = restoreSemicolons(name.FamilyName)
	}
	if card.FirstName == "" && card.LastName == "" {
		card.FirstName = restoreSemicolons(source.Value(vcard.FieldFormattedName))
	}
	for _, email := range source.Values(vcard.FieldEmail) {
		card.Emails = append(card.Emails, splitValues(restoreSemicolons(email))...)
	}
	return card
}

func convertPhones(source vcard.Card) []Phone {
	labelsByGroup := map[string]string{}
	for _, field := range source[fieldLabel] {
		if field.Group != "" {
			// Apple wraps its built-in labels: _$!<Mobile>!$_
			labelsByGroup[field.Group] = restoreSemicolons(strings.TrimSuffix(strings.TrimPrefix(field.Value, "_$!<"), ">!$_"))
		}
	}
	var phones []Phone
	for _, field := range source[vcard.FieldTelephone] {
		if number := restoreSemicolons(field.Value); number != "" {
			label := cmp.Or(labelsByGroup[field.Group], findLabel(strings.Join(field.Params.Types(), ",")))
			phones = append(phones, Phone{Label: label, Number: number})
		}
	}
	sortVoiceNumbersFirst(phones)
	return phones
}

// EncodeVCard returns card as vCard 3.0, the version that both phone platforms import.
func EncodeVCard(card Card) (string, error) {
	target := vcard.Card{}
	target.SetValue(vcard.FieldVersion, "3.0")
	target.SetValue(vcard.FieldFormattedName, protectSemicolons(joinNonEmpty(" ", card.FirstName, card.LastName)))
	target.SetName(&vcard.Name{GivenName: protectSemicolons(card.FirstName), FamilyName: protectSemicolons(card.LastName)})
	addValues(target, vcard.FieldOrganization, card.Company)
	addValues(target, vcard.FieldNote, card.Notes)
	addValues(target, vcard.FieldEmail, card.Emails...)
	for index, phone := range card.Phones {
		field := &vcard.Field{Value: protectSemicolons(phone.Number)}
		if phoneType, isStandard := typesByLabel[phone.Label]; isStandard {
			field.Params = vcard.Params{vcard.ParamType: {phoneType}}
		} else {
			field.Group = "item" + strconv.Itoa(index+1)
			target.Add(fieldLabel, &vcard.Field{Group: field.Group, Value: protectSemicolons(phone.Label)})
		}
		target.Add(vcard.FieldTelephone, field)
	}
	var content strings.Builder
	if err := vcard.NewEncoder(&content).Encode(target); err != nil {
		return "", fmt.Errorf("encode vCard: %w", err)
	}
	return strings.ReplaceAll(content.String(), literalSemicolon, `\;`), nil
}

func addValues(target vcard.Card, property string, values ...string) {
	for _, value := range values {
		if value == "" {
			continue
		}
		target.AddValue(property, protectSemicolons(value))
	}
}

func protectSemicolons(value string) string {
	return strings.ReplaceAll(value, ";", literalSemicolon)
}

func restoreSemicolons(value string) string {
	return strings.TrimSpace(strings.ReplaceAll(value, literalSemicolon, ";"))
}
