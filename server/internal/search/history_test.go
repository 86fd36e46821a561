package search_test

import (
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/testutil"
	"ringwell/internal/testutil/contacttest"
)

// listHistory follows every page, and returns each message's body and each call's id.
func (f fixture) listHistory(user contacttest.User, parameters url.Values) []string {
	var labels []string
	for {
		page := testutil.Decode[apitypes.PartyHistoryPage](f.t, user.Get(f.t, "/history?"+parameters.Encode()), http.StatusOK)
		for _, item := range page.Items {
			if item.Call != nil {
				labels = append(labels, item.Call.ID.String())
			} else {
				labels = append(labels, item.Message.Body)
			}
		}
		if page.NextCursor == nil {
			return labels
		}
		parameters.Set("cursor", *page.NextCursor)
	}
}

func TestListHistory_MergesCallsAndTextsOfEveryNumberAcrossPages(t *testing.T) {
	f := createFixture(t)
	companyNumber := f.Accounts.AddCompanyNumber(t, f.Ben.User).E164
	var expected []string
	for index := range 20 {
		body := fmt.Sprintf("text %d", index)
		f.receiveText(danaNumber, companyNumber, body)
		expected = append(expected, body, f.insertCall(f.Ben, luisNumber, "").String())
	}
	slices.Reverse(expected)

	require.Equal(t, expected, f.listHistory(f.Ben, url.Values{"numbers": {danaNumber, luisNumber}}))
}

func TestListHistory_IncludesAConferenceThatTheNumberJoined(t *testing.T) {
	f := createFixture(t)
	callID := f.insertCall(f.Ben, luisNumber, "")
	require.NoError(t, f.DB.Exec("INSERT INTO call_participants (call_id, leg_id, identity, name, joined_at) VALUES (?, ?, ?, '', now())",
		callID, uuid.New(), danaNumber).Error)
	require.NoError(t, f.DB.Exec("UPDATE calls SET is_conference = true").Error)

	require.Equal(t, []string{callID.String()}, f.listHistory(f.Ben, url.Values{"numbers": {danaNumber}}))
}

func TestListHistory_OfAColleagueIsTheDirectChat(t *testing.T) {
	f := createFixture(t)
	f.sendText(f.Mei, f.openDirectChat(f.Ben, f.Mei), "to Ben")
	f.sendText(f.Mei, f.openDirectChat(f.Rosa, f.Mei), "to Rosa")

	require.Equal(t, []string{"to Ben"}, f.listHistory(f.Ben, url.Values{"userId": {f.Mei.ID.String()}}))
}

func TestListHistory_IsNotGrantedBySharingTheContact(t *testing.T) {
	f := createFixture(t)
	f.receiveText(danaNumber, f.Accounts.AddCompanyNumber(t, f.Ben.User).E164, "for Ben")
	f.insertCall(f.Ben, danaNumber, "")

	f.Ben.SetShares(t, f.Ben.CreateContact(t, "Dana", danaNumber), f.Mei)

	require.Empty(t, f.listHistory(f.Mei, url.Values{"numbers": {danaNumber}}))
}

func TestListHistory_RequiresAParty(t *testing.T) {
	f := createFixture(t)

	f.Ben.Get(t, "/history").RequireError(t, http.StatusBadRequest, "invalid_request")
}
