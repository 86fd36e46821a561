package chat_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/internal/chat"
)

func TestOptOut_RefusesTextsInEveryThreadOfThatNumber(t *testing.T) {
	team := startTextingTeam(t)
	groupID := team.openThread(team.ben, danaNumber, luisNumber)

	team.receiveConsent(danaNumber, chat.ConsentRevoked)

	require.Equal(t, []string{danaNumber}, team.ben.getConversation(groupID).OptedOutNumbers)
	team.ben.post("/messages", buildText(groupID, "Hello")).RequireError(t, http.StatusConflict, "sms_opted_out")
}

func TestOptOut_AllowsComments(t *testing.T) {
	team := startTextingTeam(t)
	team.receiveConsent(danaNumber, chat.ConsentRevoked)

	require.Equal(t, "Call instead", team.ben.send(buildComment(team.openThread(team.ben, danaNumber), "Call instead")).Body)
}

func TestOptOut_EndsWhenConsentIsRestored(t *testing.T) {
	team := startTextingTeam(t)
	team.receiveConsent(danaNumber, chat.ConsentRevoked)

	team.receiveConsent(danaNumber, chat.ConsentRestored)
	team.ben.sendText(team.openThread(team.ben, danaNumber), "Welcome back")

	require.Len(t, team.carrier.listTexts(), 1)
}

func TestOptOut_IsRecordedForBlockedSender(t *testing.T) {
	team := startTextingTeam(t)
	team.blockNumber(team.ben, danaNumber)
	team.blockNumber(team.mei, danaNumber)

	team.receiveConsent(danaNumber, chat.ConsentRevoked)

	isOptedOut, err := team.Chat.IsOptedOut(t.Context(), team.ben.OrganizationID, team.companyNumber, danaNumber)
	require.NoError(t, err)
	require.True(t, isOptedOut)
}
