package search_test

import (
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/unicode/norm"

	"ringwell/internal/apitypes"
)

func TestSearch_FindsTheCallsOfAContactHoweverTheNumberIsTyped(t *testing.T) {
	f := createFixture(t)
	f.Ben.CreateContact(t, "Dana", danaNumber)
	f.Ben.CreateContact(t, "Luis", luisNumber)
	callID := f.insertCall(f.Ben, danaNumber, "")
	f.insertCall(f.Ben, luisNumber, "")

	for _, query := range danaNumberQueries {
		require.Equal(t, []uuid.UUID{callID}, listCallIDs(f.search(f.Ben, query)), "query %q", query)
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
