package contacts_test

import (
	"bytes"
	"fmt"
	"mime/multipart"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/contacts"
	"ringwell/internal/testutil"
	"ringwell/internal/testutil/contacttest"
)

func uploadFile(t testing.TB, user contacttest.User, content string) testutil.Response {
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	require.NoError(t, form.WriteField("file", content))
	require.NoError(t, form.Close())
	request := user.NewRequest(t, http.MethodPost, "/contact-imports", &body)
	request.Header.Set("Content-Type", form.FormDataContentType())
	return user.Send(t, request)
}

func importFile(t testing.TB, user contacttest.User, content string) apitypes.ContactImportResult {
	t.Helper()
	return testutil.Decode[apitypes.ContactImportResult](t, uploadFile(t, user, content), http.StatusOK)
}

// buildVCards returns count cards. The first has a birthday with no year, the second an empty property.
func buildVCards(count int) string {
	extraLines := map[int]string{0: "BDAY:--0412\r\n", 1: "EMAIL:\r\n"}
	var content strings.Builder
	for index := range count {
		fmt.Fprintf(&content, "BEGIN:VCARD\r\nVERSION:4.0\r\nN:Customer %[1]d;Dana;;;\r\nORG:Company %[1]d\r\n%[2]s"+
			"TEL;TYPE=cell:(202) 55%05[1]d\r\nTEL;TYPE=work:+1 415 55%05[1]d\r\nEMAIL:dana%[1]d@harbor.example\r\nEND:VCARD\r\n", index, extraLines[index])
	}
	return content.String()
}

func TestImport_AcceptsUnusualProperties(t *testing.T) {
	f := contacttest.CreateFixture(t)

	result := importFile(t, f.Ben, buildVCards(500))

	require.Equal(t, apitypes.ContactImportResult{ImportedCount: 500, Rows: []apitypes.ContactImportRow{}}, result)
}

func TestImport_SecondImportAddsNothing(t *testing.T) {
	f := contacttest.CreateFixture(t)
	importFile(t, f.Ben, buildVCards(500))

	result := importFile(t, f.Ben, buildVCards(500))

	require.Equal(t, []int{0, 500}, []int{result.ImportedCount, result.SkippedCount})
}

func TestImport_IsListedAcrossPages(t *testing.T) {
	f := contacttest.CreateFixture(t)
	importFile(t, f.Ben, buildVCards(501))

	first := listChanges(t, f.Ben, 0)
	second := listChanges(t, f.Ben, first.ThroughRevision)

	require.Equal(t, []bool{true, false}, []bool{first.HasMore, second.HasMore})
	require.Equal(t, []int{500, 1}, []int{len(first.Contacts), len(second.Contacts)})
}

func TestImport_KeepsNamesakesApart(t *testing.T) {
	f := contacttest.CreateFixture(t)

	result := importFile(t, f.Ben, "Name,Phone\nDana Reed,202-555-0143\nDana Reed,415-555-0188")

	require.Equal(t, 2, result.ImportedCount)
}

func TestImport_IgnoresAColleaguesPersonalDuplicate(t *testing.T) {
	f := contacttest.CreateFixture(t)
	f.Mei.CreateContact(t, "Dana", contacttest.DanaNumber)

	require.Equal(t, 1, importFile(t, f.Ben, "Name,Phone\nDana,202-555-0143").ImportedCount)
}

func TestImport_NamesEachRowThatItSkipsOrChanges(t *testing.T) {
	f := contacttest.CreateFixture(t)

	result := importFile(t, f.Ben, "Name,Phone,City\nDana,202-555-0143\ndana,(202) 555-0143\n,,Paris\n\"Lu\"is\nOwen,555-0143")

	require.Equal(t, apitypes.ContactImportResult{ImportedCount: 2, SkippedCount: 3, Rows: []apitypes.ContactImportRow{
		{LineNumber: 3, Name: "dana", Reason: apitypes.ContactImportReasonDuplicate},
		{LineNumber: 4, Reason: apitypes.ContactImportReasonEmpty},
		{LineNumber: 5, Reason: apitypes.ContactImportReasonMalformed},
		{LineNumber: 6, Name: "Owen", Reason: apitypes.ContactImportReasonInvalidNumber, IsImported: true},
	}}, result)
}

func TestImport_NamesTheEncodingAsTheCauseForAWindows1252Row(t *testing.T) {
	f := contacttest.CreateFixture(t)

	result := importFile(t, f.Ben, "Name,Phone\nZo\xeb,202-555-0143")

	require.Equal(t, []apitypes.ContactImportRow{{LineNumber: 2, Name: "Zo\ufffd", Reason: apitypes.ContactImportReasonEncoding}}, result.Rows)
}

func TestImport_MovesAnInvalidNumberToTheNotes(t *testing.T) {
	f := contacttest.CreateFixture(t)

	importFile(t, f.Ben, "Name,Home Phone,Notes\nOwen,555-0143,Gate code 4")

	require.Equal(t, "Gate code 4\nHome: 555-0143", listContacts(t, f.Ben)[0].Notes)
}

func TestImport_NamesAContactAfterItsCompany(t *testing.T) {
	f := contacttest.CreateFixture(t)

	importFile(t, f.Ben, "First Name,Company,Phone\n,Harbor Dental,202-555-0143")

	require.Equal(t, "Harbor Dental", listContacts(t, f.Ben)[0].FirstName)
}

func TestImport_RefusesAWholeFileWithTheCause(t *testing.T) {
	f := contacttest.CreateFixture(t)
	for code, testCase := range map[string]struct {
		content string
		status  int
	}{
		"import_too_large":      {strings.Repeat("a", contacts.MaxImportBytes+1), http.StatusRequestEntityTooLarge},
		"import_too_many_rows":  {"Name\n" + strings.Repeat("a\n", contacts.MaxImportRowCount+1), http.StatusRequestEntityTooLarge},
		"import_format_unknown": {"Invoice,Amount\n1,2", http.StatusBadRequest},
	} {
		t.Run(code, func(t *testing.T) {
			uploadFile(t, f.Ben, testCase.content).RequireError(t, testCase.status, code)
		})
	}
}

func TestExport_ImportsBackWithEqualFields(t *testing.T) {
	f := contacttest.CreateFixture(t)
	original := testutil.Decode[apitypes.Contact](t, f.Ben.Post(t, "/contacts", apitypes.CreateContactRequest{
		ID: uuid.New(), FirstName: "Éloïse Anne", LastName: new("Dupré, Jr."), Company: new("Smith; Jones & 株式会社"),
		Phones: &apitypes.ContactPhones{
			{Label: "Mobile", E164: "+442079460018"},
			{Label: "Front desk: 2nd; floor", E164: contacttest.DanaNumber, PostDialDigits: ",,204#;1"},
			{Label: "Other", E164: contacttest.LuisNumber},
		},
		Emails: &[]string{"eloise@harbor.example", "e.dupre+work@harbor.example"}, Notes: new("Line 1, a; b\n\nC:\\new\\files"),
	}), http.StatusCreated)
	exported := testutil.Decode[apitypes.ContactExport](t, f.Ben.Get(t, contacttest.GetPath(original)+"/vcard"), http.StatusOK)

	importFile(t, f.Mei, exported.Content)

	imported := listContacts(t, f.Mei)[0]
	imported.ID, imported.OwnerUserID, imported.Revision = original.ID, original.OwnerUserID, original.Revision
	require.Equal(t, original, imported)
}

func BenchmarkImport10000Contacts(b *testing.B) {
	f := contacttest.CreateFixture(b)
	content := buildVCards(10_000)
	for b.Loop() {
		require.Equal(b, 10_000, importFile(b, f.CreateOutsider(b), content).ImportedCount)
	}
}
