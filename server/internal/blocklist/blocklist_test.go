package blocklist_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/blocklist"
	"ringwell/internal/testutil"
	"ringwell/internal/testutil/contacttest"
)

const (
	danaNumber = contacttest.DanaNumber
	luisNumber = contacttest.LuisNumber
)

func blockNumber(t *testing.T, user contacttest.User, number string) apitypes.BlockEntry {
	t.Helper()
	return testutil.Decode[apitypes.BlockEntry](t, user.Post(t, "/blocks", apitypes.BlockNumberRequest{Number: number}), http.StatusCreated)
}

func blockContact(t *testing.T, user contacttest.User, contact apitypes.Contact) {
	t.Helper()
	user.Do(t, http.MethodPut, contacttest.GetPath(contact)+"/block", nil).RequireStatus(t, http.StatusNoContent)
}

func unblockNumber(t *testing.T, user contacttest.User, number string) {
	t.Helper()
	user.Do(t, http.MethodDelete, "/blocks/"+blockNumber(t, user, number).ID.String(), nil).RequireStatus(t, http.StatusNoContent)
}

func listBlockedNumbers(t *testing.T, user contacttest.User) []string {
	t.Helper()
	var numbers []string
	for _, entry := range testutil.Decode[apitypes.BlockEntryList](t, user.Get(t, "/blocks"), http.StatusOK).Entries {
		numbers = append(numbers, entry.E164)
	}
	return numbers
}

func listAttempts(t *testing.T, user contacttest.User, query string) apitypes.BlockedAttemptPage {
	t.Helper()
	return testutil.Decode[apitypes.BlockedAttemptPage](t, user.Get(t, "/blocked-attempts"+query), http.StatusOK)
}

func screenCallFromDana(t *testing.T, f *contacttest.Fixture) []uuid.UUID {
	t.Helper()
	attempt := blocklist.Attempt{Kind: blocklist.KindCall, E164: danaNumber, OccurredAt: f.Clock.Now()}
	blockingUserIDs, err := blocklist.ScreenRecipients(t.Context(), f.DB, attempt, []uuid.UUID{f.Ben.ID, f.Mei.ID})
	require.NoError(t, err)
	return blockingUserIDs
}

func TestBlockNumber_StoresOneEntryHoweverItIsTyped(t *testing.T) {
	f := contacttest.CreateFixture(t)

	blockNumber(t, f.Ben, "(202) 555-0143")
	blockNumber(t, f.Ben, danaNumber)

	require.Equal(t, []string{danaNumber}, listBlockedNumbers(t, f.Ben))
}

func TestBlockNumber_AcceptsAShortCode(t *testing.T) {
	f := contacttest.CreateFixture(t)

	require.Equal(t, "72345", blockNumber(t, f.Ben, "72345").E164)
}

func TestBlockNumber_RejectsANumberWithoutAreaCode(t *testing.T) {
	f := contacttest.CreateFixture(t)

	f.Ben.Post(t, "/blocks", `{"number":"555-0143"}`).RequireError(t, http.StatusBadRequest, "invalid_request")
}

func TestBlockContact_BlocksEveryNumber(t *testing.T) {
	f := contacttest.CreateFixture(t)

	blockContact(t, f.Ben, f.Ben.CreateContact(t, "Dana", danaNumber, luisNumber))

	require.ElementsMatch(t, []string{danaNumber, luisNumber}, listBlockedNumbers(t, f.Ben))
}

func TestBlockContact_CoversANumberAddedLater(t *testing.T) {
	f := contacttest.CreateFixture(t)
	contact := f.Ben.CreateContact(t, "Dana", danaNumber)
	blockContact(t, f.Ben, contact)

	f.Ben.UpdateContact(t, contact, apitypes.UpdateContactRequest{Phones: contacttest.NewPhones(danaNumber, luisNumber)})

	require.ElementsMatch(t, []string{danaNumber, luisNumber}, listBlockedNumbers(t, f.Ben))
}

func TestBlockContact_DoesNotRevealNumbersAddedAfterRevocation(t *testing.T) {
	f := contacttest.CreateFixture(t)
	contact := f.Ben.CreateContact(t, "Dana", danaNumber)
	f.Ben.SetShares(t, contact, f.Mei)
	blockContact(t, f.Mei, contact)
	f.Ben.SetShares(t, contact)

	f.Ben.UpdateContact(t, contact, apitypes.UpdateContactRequest{Phones: contacttest.NewPhones(danaNumber, luisNumber)})

	require.Equal(t, []string{danaNumber}, listBlockedNumbers(t, f.Mei))
}

func TestDeleteEntry_IsNotUndoneByEditingTheContact(t *testing.T) {
	f := contacttest.CreateFixture(t)
	contact := f.Ben.CreateContact(t, "Dana", danaNumber, luisNumber)
	blockContact(t, f.Ben, contact)
	unblockNumber(t, f.Ben, luisNumber)

	f.Ben.UpdateContact(t, contact, apitypes.UpdateContactRequest{Company: new("Harbor")})

	require.Equal(t, []string{danaNumber}, listBlockedNumbers(t, f.Ben))
}

func TestDeleteEntry_HidesAColleaguesEntry(t *testing.T) {
	f := contacttest.CreateFixture(t)
	entry := blockNumber(t, f.Ben, danaNumber)

	f.Mei.Do(t, http.MethodDelete, "/blocks/"+entry.ID.String(), nil).RequireError(t, http.StatusNotFound, "not_found")
}

func TestScreenRecipients_ReturnsOnlyRecipientsWhoBlock(t *testing.T) {
	f := contacttest.CreateFixture(t)
	blockNumber(t, f.Ben, danaNumber)
	blockNumber(t, f.Mei, luisNumber)
	blockNumber(t, f.Rosa, danaNumber)

	require.Equal(t, []uuid.UUID{f.Ben.ID}, screenCallFromDana(t, f))
}

func TestScreenRecipients_LogsTheAttemptForTheBlockerOnly(t *testing.T) {
	f := contacttest.CreateFixture(t)
	blockNumber(t, f.Ben, danaNumber)

	screenCallFromDana(t, f)

	expected := apitypes.BlockedAttempt{ID: 1, E164: danaNumber, Kind: apitypes.BlockedAttemptKindCall, OccurredAt: f.Clock.Now()}
	require.Equal(t, []apitypes.BlockedAttempt{expected}, listAttempts(t, f.Ben, "").Attempts)
	require.Empty(t, listAttempts(t, f.Mei, "").Attempts)
}

func TestListAttempts_ContinuesAtTheCursor(t *testing.T) {
	f := contacttest.CreateFixture(t)
	blockNumber(t, f.Ben, danaNumber)
	for range 51 {
		screenCallFromDana(t, f)
	}

	secondPage := listAttempts(t, f.Ben, fmt.Sprintf("?cursor=%d", *listAttempts(t, f.Ben, "").NextCursor))

	require.Len(t, secondPage.Attempts, 1)
	require.Nil(t, secondPage.NextCursor)
}
