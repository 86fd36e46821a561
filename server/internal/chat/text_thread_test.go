package chat_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestOpenThread_IsSharedHoweverNumbersAreTyped(t *testing.T) {
	team := startTextingTeam(t)

	require.Equal(t, team.openThread(team.ben, danaNumber, luisNumber), team.openThread(team.mei, "(202) 555-0143", "555.123.0000", danaNumber))
}

func TestOpenThread_RefusesNumberWithoutAreaCode(t *testing.T) {
	team := startTextingTeam(t)

	team.postThread(team.ben, "555-0143").RequireError(t, http.StatusBadRequest, "external_number_invalid")
}

func TestOpenThread_RefusesTenNumbersAndNamesLimit(t *testing.T) {
	team := startTextingTeam(t)

	response := team.postThread(team.ben, listExternalNumbers(10)...)

	require.Contains(t, response.RequireError(t, http.StatusBadRequest, "invalid_request").Message, "9")
}

func TestOpenThread_RefusesCompanyNumberOfAnotherOrganization(t *testing.T) {
	team := startTextingTeam(t)

	team.postThread(team.signInOutsider(t), danaNumber).RequireError(t, http.StatusForbidden, "company_number_not_allowed")
}

func TestOpenThread_RefusesWithoutCarrier(t *testing.T) {
	team := startTextingTeam(t)
	team.Chat.SetTextCarrier(nil)

	team.postThread(team.ben, danaNumber).RequireError(t, http.StatusConflict, "sms_not_configured")
}

func TestOpenThread_ShowsRouteMemberEarlierHistory(t *testing.T) {
	team := startTextingTeam(t)
	team.ben.sendText(team.openThread(team.ben, danaNumber), "Earlier")

	require.Equal(t, []string{"Earlier"}, team.mei.readBodies(team.openThread(team.mei, danaNumber)))
}

func TestOpenThread_ShowsOthersNothingBeforeTheirFirstText(t *testing.T) {
	team := startTextingTeam(t)
	team.receiveText(danaNumber, "Before opening")
	threadID := team.openThread(team.rosa, danaNumber)
	team.receiveText(danaNumber, "After opening")

	team.rosa.sendText(threadID, "First text")
	team.receiveText(danaNumber, "Reply")

	require.Equal(t, []string{"First text", "Reply"}, team.rosa.readBodies(threadID))
}

func TestOpenThread_LeavingAndRejoiningDoesNotReplaceFirstText(t *testing.T) {
	team := startTextingTeam(t)
	threadID := team.openThread(team.rosa, danaNumber)
	team.rosa.leave(threadID)
	team.rosa.join(threadID)
	team.receiveText(danaNumber, "For the route")

	team.rosa.sendText(threadID, "First text")

	require.Equal(t, []string{"First text"}, team.rosa.readBodies(threadID))
}

func TestAddTeammate_ShowsEarlierHistory(t *testing.T) {
	team := startTextingTeam(t)
	team.receiveText(danaNumber, "Earlier")
	threadID := team.openThread(team.ben, danaNumber)

	team.ben.addMembers(threadID, team.rosa)

	require.Equal(t, []string{"Earlier"}, team.rosa.readBodies(threadID))
}

func TestAddTeammate_GrantsNoHistoryThatAdderCannotSee(t *testing.T) {
	team := startTextingTeam(t)
	omar := team.signIn(t, team.accounts.AddUser(t, "Omar Haddad"))
	team.receiveText(danaNumber, "Earlier")
	threadID := team.openThread(team.rosa, danaNumber)

	team.rosa.addMembers(threadID, omar)

	require.Empty(t, omar.readBodies(threadID))
}

func TestAddTeammate_ShowsRouteMemberHistoryThatAdderCannotSee(t *testing.T) {
	team := startTextingTeam(t)
	team.ben.sendText(team.openThread(team.ben, danaNumber), "Earlier")
	threadID := team.openThread(team.rosa, danaNumber)

	team.rosa.addMembers(threadID, team.mei)

	require.Equal(t, []string{"Earlier"}, team.mei.readBodies(threadID))
}

func TestAddTeammate_WhoIsAlreadyMemberDoesNotAdmitAdder(t *testing.T) {
	team := startTextingTeam(t)
	team.receiveText(danaNumber, "Earlier")
	threadID := team.openThread(team.rosa, danaNumber)

	team.rosa.addMembers(threadID, team.ben)
	team.receiveText(danaNumber, "For the route")

	require.Empty(t, team.rosa.readBodies(threadID))
}

func TestAddTeammate_ShowsEarlierHistoryToUserWhoLeftWithoutWriting(t *testing.T) {
	team := startTextingTeam(t)
	team.receiveText(danaNumber, "Earlier")
	threadID := team.openThread(team.rosa, danaNumber)
	team.rosa.leave(threadID)

	team.ben.addMembers(threadID, team.rosa)

	require.Equal(t, []string{"Earlier"}, team.rosa.readBodies(threadID))
}

func TestJoinThread_RefusesUserWhoNeverOpenedIt(t *testing.T) {
	team := startTextingTeam(t)

	response := team.rosa.post(buildConversationPath(team.openThread(team.ben, danaNumber), "/join"), nil)

	response.RequireError(t, http.StatusNotFound, "conversation_not_found")
}
