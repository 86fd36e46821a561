package chat_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/chat"
)

func TestSendText_QueuesBodyForEveryExternalNumber(t *testing.T) {
	team := startTextingTeam(t)
	threadID := team.openThread(team.ben, danaNumber, luisNumber)

	sent := team.ben.sendText(threadID, "Thursday at 10?")

	require.Equal(t, []chat.OutboundText{{
		MessageID: sent.ID, OrganizationID: team.ben.OrganizationID, CompanyNumber: team.companyNumber,
		Recipients: []string{luisNumber, danaNumber}, Participants: []string{luisNumber, danaNumber}, Body: "Thursday at 10?",
	}}, team.carrier.listTexts())
}

func TestSendText_RetriedAfterRestartAWeekLaterIsQueuedOnce(t *testing.T) {
	team := startTextingTeam(t)
	request := buildText(team.openThread(team.ben, danaNumber), "Your order is ready")
	team.ben.send(request)
	team.Restart(t)
	team.Chat.SetTextCarrier(team.carrier)
	team.FakeClock.Advance(7 * 24 * time.Hour)

	team.ben.send(request)

	require.Equal(t, []string{"Your order is ready"}, team.ben.readBodies(request.ConversationID))
	require.Len(t, team.carrier.listTexts(), 1)
}

func TestSendText_RefusesMoreThan1600Characters(t *testing.T) {
	team := startTextingTeam(t)
	threadID := team.openThread(team.ben, danaNumber)

	team.ben.post("/messages", buildText(threadID, strings.Repeat("é", 1601))).RequireError(t, http.StatusBadRequest, "sms_too_long")

	require.Empty(t, team.ben.readBodies(threadID))
}

func TestSendText_ReachesInboundGroupOfNineNumbers(t *testing.T) {
	team := startTextingTeam(t)
	thread := team.receiveGroupText(9, "To everyone")

	team.ben.sendText(thread.ID, "Thanks")

	require.Equal(t, listExternalNumbers(9), team.carrier.listTexts()[0].Recipients)
}

func TestSendText_RefusesInboundGroupOfTenNumbers(t *testing.T) {
	team := startTextingTeam(t)
	thread := team.receiveGroupText(10, "To everyone")

	response := team.ben.post("/messages", buildText(thread.ID, "Thanks"))

	response.RequireError(t, http.StatusConflict, "sms_too_many_recipients")
}

func TestSendText_RefusesFile(t *testing.T) {
	team := startTextingTeam(t)
	request := buildAttachmentMessage(team.openThread(team.ben, danaNumber), apitypes.MessageKindFile, team.ben.upload("a.txt", []byte("A")))

	team.ben.post("/messages", request).RequireError(t, http.StatusBadRequest, "sms_attachment_unsupported")
}

func TestSendText_RefusesPictureWithoutMMS(t *testing.T) {
	team := startTextingTeam(t)
	team.carrier.lacksMMS = true
	request := buildAttachmentMessage(team.openThread(team.ben, danaNumber), apitypes.MessageKindImage, team.ben.upload("a.png", encodePNG(t)))

	team.ben.post("/messages", request).RequireError(t, http.StatusConflict, "mms_not_configured")
}

func TestSendText_RefusesReplyToAlphanumericSender(t *testing.T) {
	team := startTextingTeam(t)
	team.receiveText("PARCELS", "Your parcel arrives today")

	response := team.ben.post("/messages", buildText(team.ben.listConversations()[0].ID, "Thanks"))

	response.RequireError(t, http.StatusConflict, "sms_recipient_unreachable")
}

func TestSentText_CannotBeEditedOrDeleted(t *testing.T) {
	team := startTextingTeam(t)

	sent := team.ben.sendText(team.openThread(team.ben, danaNumber), "At 9")

	team.ben.editMessage(sent.ID, "At 10").RequireError(t, http.StatusConflict, "message_immutable")
	team.ben.delete(buildMessagePath(sent.ID, "")).RequireError(t, http.StatusConflict, "message_immutable")
}
