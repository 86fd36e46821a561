package search_test

import (
	"fmt"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/unicode/norm"

	"ringwell/internal/apitypes"
)

func TestSearch_MatchesAContactIgnoringCaseAndAccents(t *testing.T) {
	f := createFixture(t)
	f.Ben.CreateContact(t, norm.NFC.String("Éloïse Dupré"))
	f.Ben.CreateContact(t, norm.NFD.String("Éloïse Dupré"))

	for _, query := range []string{"eloise", "DUPRE", norm.NFC.String("Éloïse"), norm.NFD.String("Éloïse")} {
		require.Len(t, f.search(f.Ben, query).Contacts.Items, 2, "query %q", query)
	}
}

func TestSearch_FindsAContactAndItsCallsHoweverTheNumberIsTyped(t *testing.T) {
	f := createFixture(t)
	contact := f.Ben.CreateContact(t, "Dana", danaNumber)
	f.Ben.CreateContact(t, "Luis", luisNumber)
	callID := f.insertCall(f.Ben, danaNumber, "")
	f.insertCall(f.Ben, luisNumber, "")

	for _, query := range []string{"(202) 555-0143", "2025550143", "0143", "+1 202 555 0143", "202555"} {
		results := f.search(f.Ben, query)

		require.Equal(t, []apitypes.Contact{contact}, results.Contacts.Items, "query %q", query)
		require.Equal(t, []uuid.UUID{callID}, listCallIDs(results), "query %q", query)
	}
}

func TestSearch_FindsACallFromAnUnknownNumber(t *testing.T) {
	f := createFixture(t)
	callID := f.insertCall(f.Ben, danaNumber, "")

	require.Equal(t, []uuid.UUID{callID}, listCallIDs(f.search(f.Ben, "555-0143")))
}

func TestSearch_FindsCallsByContactNameAndCallerName(t *testing.T) {
	f := createFixture(t)
	f.Ben.CreateContact(t, "José Reed", danaNumber)
	contactCallID, namedCallID := f.insertCall(f.Ben, danaNumber, ""), f.insertCall(f.Ben, "202", "José Tanaka")
	f.insertCall(f.Ben, luisNumber, "Luis")

	require.Equal(t, []uuid.UUID{namedCallID, contactCallID}, listCallIDs(f.search(f.Ben, "jose")))
}

func TestSearch_RevealsNothingOfAColleaguesPersonalContact(t *testing.T) {
	f := createFixture(t)
	f.Mei.CreateContact(t, "Dana", danaNumber)
	f.insertCall(f.Ben, danaNumber, "")

	results := f.search(f.Ben, "dana")

	require.Empty(t, results.Contacts.Items)
	require.Empty(t, results.Calls.Items)
}

func TestSearch_ReturnsTheFirstMatchingTranscriptLine(t *testing.T) {
	f := createFixture(t)
	f.insertTranscript(f.Ben, f.insertCall(f.Ben, danaNumber, ""), "Hello", "Meet at the café", "Yes, the café")

	for _, query := range []string{"cafe", norm.NFC.String("café"), norm.NFD.String("café")} {
		require.Equal(t, &apitypes.TranscriptMatch{StartMs: 1000, Text: "Meet at the café"}, f.search(f.Ben, query).Calls.Items[0].TranscriptMatch)
	}
}

func TestSearch_OmitsWhatAColleagueHeardInTheirPartOfACall(t *testing.T) {
	f := createFixture(t)
	f.insertTranscript(f.Rosa, f.insertCall(f.Rosa, danaNumber, ""), "My invoice is wrong")
	f.insertTranscript(f.Ben, f.insertCall(f.Ben, danaNumber, ""), "Hello Ben")

	require.Empty(t, listCallIDs(f.search(f.Ben, "invoice")))
}

func TestSearch_FiltersCallsByNumber(t *testing.T) {
	f := createFixture(t)
	callID := f.insertCall(f.Ben, danaNumber, "")
	f.insertTranscript(f.Ben, callID, "invoice")
	f.insertTranscript(f.Ben, f.insertCall(f.Ben, luisNumber, ""), "invoice")

	require.Equal(t, []uuid.UUID{callID}, listCallIDs(f.searchWith(f.Ben, url.Values{"query": {"invoice"}, "numbers": {danaNumber}})))
}

func TestSearch_RanksANameAboveAMatchInTheNotes(t *testing.T) {
	f := createFixture(t)
	f.Ben.UpdateContact(t, f.Ben.CreateContact(t, "Amara"), apitypes.UpdateContactRequest{Notes: new("Works with Owen")})
	owen := f.Ben.CreateContact(t, "Owen")

	require.Equal(t, owen, f.search(f.Ben, "owen").Contacts.Items[0])
}

func TestSearch_PagesThroughContactsByName(t *testing.T) {
	f := createFixture(t)
	for index := range 31 {
		f.Ben.CreateContact(t, fmt.Sprintf("Dana %02d", 30-index))
	}
	parameters := url.Values{"query": {"dana"}, "type": {"contacts"}}

	parameters.Set("cursor", *f.searchWith(f.Ben, parameters).Contacts.NextCursor)
	secondPage := f.searchWith(f.Ben, parameters).Contacts

	require.Len(t, secondPage.Items, 1)
	require.Equal(t, "Dana 30", secondPage.Items[0].FirstName)
}
