package chat_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/chat"
	"ringwell/internal/testutil"
)

func TestUpdateDeliveries_PublishesStatus(t *testing.T) {
	team := startTextingTeam(t)
	sent := team.ben.sendText(team.openThread(team.ben, danaNumber), "Hello")
	socket := team.ben.connect()
	delivered := apitypes.TextDelivery{E164: danaNumber, Status: apitypes.TextDeliveryStatusDelivered}

	team.setDelivery(sent.ID, delivered)

	require.Equal(t, []apitypes.TextDelivery{delivered}, testutil.Receive[apitypes.Message](t, socket, chat.FrameMessageUpdate).Deliveries)
}

func TestUpdateDeliveries_KeepsUndeliveredAfterLateAcceptance(t *testing.T) {
	team := startTextingTeam(t)
	sent := team.ben.sendText(team.openThread(team.ben, danaNumber), "Hello")
	undelivered := apitypes.TextDelivery{E164: danaNumber, Status: apitypes.TextDeliveryStatusUndelivered, Reason: "unreachable"}
	team.setDelivery(sent.ID, undelivered)

	team.setDelivery(sent.ID, apitypes.TextDelivery{E164: danaNumber, Status: apitypes.TextDeliveryStatusSent})

	require.Equal(t, []apitypes.TextDelivery{undelivered}, team.ben.getMessage(sent.ID).Deliveries)
}

func TestResendText_QueuesFailedRecipientsOnce(t *testing.T) {
	team := startTextingTeam(t)
	sent := team.ben.sendText(team.openThread(team.ben, danaNumber, luisNumber), "Hello")
	team.setDelivery(sent.ID, apitypes.TextDelivery{E164: danaNumber, Status: apitypes.TextDeliveryStatusDelivered})
	team.setDelivery(sent.ID, apitypes.TextDelivery{E164: luisNumber, Status: apitypes.TextDeliveryStatusUnconfirmed})

	team.ben.post(buildMessagePath(sent.ID, "/resend"), nil).RequireStatus(t, http.StatusOK)
	team.ben.post(buildMessagePath(sent.ID, "/resend"), nil).RequireError(t, http.StatusConflict, "nothing_to_resend")

	require.Equal(t, []string{luisNumber}, team.carrier.listTexts()[1].Recipients)
}
