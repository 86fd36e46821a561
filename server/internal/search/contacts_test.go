package search_test

import (
	"fmt"
	"net/url"
	"testing"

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

func TestSearch_FindsAContactHoweverTheNumberIsTyped(t *testing.T) {
	f := createFixture(t)
	contact := f.Ben.CreateContact(t, "Dana", danaNumber)
	f.Ben.CreateContact(t, "Luis", luisNumber)

	for _, query := range danaNumberQueries {
		require.Equal(t, []apitypes.Contact{contact}, f.search(f.Ben, query).Contacts.Items, "query %q", query)
	}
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
