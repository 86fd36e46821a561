package contactfile_test

import (
	"slices"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"ringwell/internal/contactfile"
)

func readEntries(t *testing.T, content string) []contactfile.Entry {
	t.Helper()
	entries, err := contactfile.Read([]byte(content))
	require.NoError(t, err)
	return slices.Collect(entries)
}

func readCard(t *testing.T, content string) contactfile.Card {
	t.Helper()
	entries := readEntries(t, content)
	require.Len(t, entries, 1)
	require.NoError(t, entries[0].Err)
	return entries[0].Card
}

func buildVCard(version string, lines ...string) string {
	return "BEGIN:VCARD\r\nVERSION:" + version + "\r\n" + strings.Join(lines, "\r\n") + "\r\nEND:VCARD\r\n"
}

func TestRead_JoinsASoftLineBreakInsideAUTF8Sequence(t *testing.T) {
	content := buildVCard("2.1", "N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:Mu=C3=", "=B1oz;I=C3=B1igo;;;", "TEL;CELL:+34 612 345 678")

	require.Equal(t, contactfile.Card{
		FirstName: "Iñigo", LastName: "Muñoz", Phones: []contactfile.Phone{{Label: "Mobile", Number: "+34 612 345 678"}},
	}, readCard(t, content))
}

func TestRead_DecodesADeclaredCharacterSet(t *testing.T) {
	require.Equal(t, "Zoë", readCard(t, buildVCard("2.1", "FN;CHARSET=Windows-1252:Zo\xeb")).FirstName)
}

func TestRead_ReportsAnUndeclaredCharacterSet(t *testing.T) {
	require.ErrorIs(t, readEntries(t, buildVCard("3.0", "FN:Zo\xeb"))[0].Err, contactfile.ErrEncoding)
}

func TestRead_ReportsACardWithTooManyLines(t *testing.T) {
	content := buildVCard("3.0", slices.Repeat([]string{"TEL:1"}, 1001)...)

	require.ErrorIs(t, readEntries(t, content)[0].Err, contactfile.ErrMalformed)
}

func TestRead_UnfoldsAndUnescapesValues(t *testing.T) {
	card := readCard(t, buildVCard("3.0", "FN:Dana", `NOTE:Gate\, then left\;\nri`, ` ng twice \\o/`))

	require.Equal(t, "Gate, then left;\nring twice \\o/", card.Notes)
}

func TestRead_LabelsVCardNumbers(t *testing.T) {
	for line, expected := range map[string]string{
		"TEL;WORK;VOICE:1":                            "Work",
		"tel;type=HOME;type=FAX:1":                    "Fax",
		`TEL;VALUE=uri;TYPE="work,cell";PREF=1:tel:1`: "Mobile",
		"TEL:1": "Other",
		"item1.TEL:1\r\nitem1.X-ABLabel:Front desk":        "Front desk",
		"item1.TEL:1\r\nitem1.X-ABLabel:_$!<Assistant>!$_": "Assistant",
	} {
		t.Run(line, func(t *testing.T) {
			require.Equal(t, expected, readCard(t, buildVCard("3.0", line)).Phones[0].Label)
		})
	}
}

func TestRead_ContinuesAfterAnUnterminatedCard(t *testing.T) {
	entries := readEntries(t, "BEGIN:VCARD\nFN:Dana\n"+buildVCard("4.0", "FN:Luis"))

	require.Equal(t, []contactfile.Entry{
		{LineNumber: 1, Card: contactfile.Card{FirstName: "Dana"}, Err: contactfile.ErrMalformed},
		{LineNumber: 3, Card: contactfile.Card{FirstName: "Luis"}},
	}, entries)
}

func TestRead_MapsTheColumnsOfEachExporter(t *testing.T) {
	expected := contactfile.Card{
		FirstName: "Dana", LastName: "Reed", Company: "Harbor", Emails: []string{"dana@harbor.example"},
		Phones: []contactfile.Phone{{Label: "Mobile", Number: "202-555-0143"}},
	}
	for name, content := range map[string]string{
		"Google": "First Name,Last Name,Phonetic First Name,Organization Name,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value\n" +
			"Dana,Reed,Day-na,Harbor,* Work,dana@harbor.example,Mobile,202-555-0143",
		"older Google": "Name,Given Name,Family Name,E-mail 1 - Type,E-mail 1 - Value,Phone 1 - Type,Phone 1 - Value,Organization 1 - Name\n" +
			"Dana Reed,Dana,Reed,Work,dana@harbor.example,* Mobile,202-555-0143,Harbor",
		"Outlook": "Title,First Name,Last Name,Company,Business Phone,Mobile Phone,E-mail Address,E-mail Type,E-mail Display Name\n" +
			"Dr.,Dana,Reed,Harbor,,202-555-0143,dana@harbor.example,SMTP,Dana Reed",
		"spreadsheet":    "Given Name,Surname,Company,Mobile No.,Email\nDana,Reed,Harbor,202-555-0143,dana@harbor.example",
		"German Outlook": "Vorname;Nachname;Firma;Mobiltelefon;E-Mail-Adresse\nDana;Reed;Harbor;202-555-0143;dana@harbor.example",
	} {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, expected, readCard(t, content))
		})
	}
}

func TestRead_SplitsSeveralValuesOfOneCell(t *testing.T) {
	card := readCard(t, "Name,Phone 1 - Label,Phone 1 - Value\nDana,Work,111 ::: 222")

	require.Equal(t, []contactfile.Phone{{Label: "Work", Number: "111"}, {Label: "Work", Number: "222"}}, card.Phones)
}

func TestRead_FailsOnlyTheRowsThatWouldImportAnotherEncoding(t *testing.T) {
	entries := readEntries(t, "Name,City\nZo\xeb,Paris\nLuis,M\xe1laga")

	require.Equal(t, []error{contactfile.ErrEncoding, nil}, []error{entries[0].Err, entries[1].Err})
}

func TestRead_ReportsAPhoneLabelInAnotherEncoding(t *testing.T) {
	entries := readEntries(t, "Name,Phone 1 - Label,Phone 1 - Value\nLuis,B\xfcro,111")

	require.ErrorIs(t, entries[0].Err, contactfile.ErrEncoding)
}

func TestRead_AcceptsAContactNameColumn(t *testing.T) {
	require.Equal(t, "Dana Reed", readCard(t, "Contact Name,Phone\nDana Reed,111").FirstName)
}

func TestRead_PutsTheMobileNumberBeforeTheFax(t *testing.T) {
	for name, content := range map[string]string{
		"Outlook": "Name,Business Fax,Mobile Phone\nDana,111,222",
		"Google":  "Name,Phone 1 - Label,Phone 1 - Value,Phone 2 - Label,Phone 2 - Value\nDana,Fax,111,Mobile,222",
		"vCard":   buildVCard("3.0", "TEL;TYPE=WORK,FAX:111", "TEL;TYPE=CELL:222"),
	} {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, []contactfile.Phone{{Label: "Mobile", Number: "222"}, {Label: "Fax", Number: "111"}}, readCard(t, content).Phones)
		})
	}
}

func TestRead_RemovesSpreadsheetNotationFromNumbers(t *testing.T) {
	card := readCard(t, "Name,Phone 1,Phone 2\nDana,'+12025550143,2025550199.0")

	require.Equal(t, []string{"+12025550143", "2025550199"}, []string{card.Phones[0].Number, card.Phones[1].Number})
}

func TestRead_RejectsOtherFiles(t *testing.T) {
	for _, content := range []string{"", "Invoice,Amount\n1,2", "Phone\n202-555-0143"} {
		_, err := contactfile.Read([]byte(content))

		require.ErrorIs(t, err, contactfile.ErrUnknownFormat, "content %q", content)
	}
}

func TestEncodeVCard_KeepsTextFromBecomingProperties(t *testing.T) {
	card := contactfile.Card{FirstName: "A;B", LastName: `C\`, Notes: "x\nEND:VCARD\nTEL:911"}

	content, err := contactfile.EncodeVCard(card)

	require.NoError(t, err)
	require.Equal(t, card, readCard(t, content))
}

func FuzzRead(f *testing.F) {
	f.Add(buildVCard("2.1", "N;CHARSET=UTF-8;QUOTED-PRINTABLE:Mu=C3=", "=B1oz;I", `item1.TEL;TYPE="a:b":1`, " 2"))
	f.Add("Name;Phone 1 - Value\n\"Dana\";1 ::: 2\n")
	f.Fuzz(func(t *testing.T, content string) {
		entries, err := contactfile.Read([]byte(content))
		if err != nil {
			return
		}
		for entry := range entries {
			require.Positive(t, entry.LineNumber)
			require.True(t, utf8.ValidString(entry.Card.FirstName+entry.Card.LastName+entry.Card.Company+entry.Card.Notes))
		}
	})
}
