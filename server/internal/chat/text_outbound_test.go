package chat_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/chat"
	"ringwell/internal/testutil"
)

func TestOpenThread_IsSharedHoweverNumbersAreTyped(t *testing.T) {
	team := startTextingTeam(t)

	require.Equal(t, team.openThread(team.ben, danaNumber, luisNumber), team.openThread(team.mei, "(202) 555-0143", "555.123.0000", danaNumber))
}

func TestOpenThread_RefusesNumberWithoutAreaCode(t *testing.T) {
	team := startTextingTeam(t)

	team.postThread(team.ben, "555-0143").RequireError(t, http.StatusBadRequest, "external_number_invalid")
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

func TestSendText_QueuesBodyForEveryExternalNumber(t *testing.T) {
	team := startTextingTeam(t)
	threadID := team.openThread(team.ben, danaNumber, luisNumber)

	sent := team.ben.sendText(threadID, "Thursday at 10?")

	require.Equal(t, []chat.OutboundText{{
		MessageID: sent.ID, OrganizationID: team.ben.OrganizationID, ConversationID: threadID,
		CompanyNumber: team.companyNumber, Recipients: []string{luisNumber, danaNumber}, Body: "Thursday at 10?",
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

func TestComment_ReachesTeammatesAndNeverCarrier(t *testing.T) {
	team := startTextingTeam(t)
	team.receiveText(danaNumber, "Can you do a discount?")
	request := buildComment(team.openThread(team.ben, danaNumber), "No more than 10%")

	comment := team.ben.send(request)
	team.ben.send(request)
	team.ben.post(buildMessagePath(comment.ID, "/resend"), nil).RequireError(t, http.StatusConflict, "nothing_to_resend")

	require.Equal(t, apitypes.MessageKindComment, team.mei.getMessage(comment.ID).Kind)
	require.Empty(t, team.carrier.listTexts())
}

func TestComment_RetriedAsTextStaysInternal(t *testing.T) {
	team := startTextingTeam(t)
	request := buildComment(team.openThread(team.ben, danaNumber), "No more than 10%")
	team.ben.send(request)
	request.Kind = apitypes.MessageKindText

	require.Equal(t, apitypes.MessageKindComment, team.ben.send(request).Kind)
	require.Empty(t, team.carrier.listTexts())
}

func TestComment_RefusesAttachment(t *testing.T) {
	team := startTextingTeam(t)
	request := buildAttachmentMessage(team.openThread(team.ben, danaNumber), apitypes.MessageKindComment, team.ben.upload("a.png", encodePNG(t)))

	team.ben.post("/messages", request).RequireError(t, http.StatusBadRequest, "comment_attachment_not_allowed")

	require.Empty(t, team.carrier.listTexts())
}

func TestReplyToComment_SendsOnlyItsOwnBody(t *testing.T) {
	team := startTextingTeam(t)
	comment := team.ben.send(buildComment(team.openThread(team.ben, danaNumber), "No more than 10%"))

	reply := team.ben.send(buildReply(comment, "We can do 5%"))
	team.ben.setReaction(reply.ID, "👍", true).RequireStatus(t, http.StatusOK)

	texts := team.carrier.listTexts()
	require.Len(t, texts, 1)
	require.Equal(t, "We can do 5%", texts[0].Body)
}

func TestSetDelivery_PublishesStatus(t *testing.T) {
	team := startTextingTeam(t)
	sent := team.ben.sendText(team.openThread(team.ben, danaNumber), "Hello")
	socket := team.ben.connect()
	delivered := apitypes.TextDelivery{E164: danaNumber, Status: apitypes.TextDeliveryStatusDelivered}

	team.setDelivery(sent.ID, delivered)

	require.Equal(t, []apitypes.TextDelivery{delivered}, testutil.Receive[apitypes.Message](t, socket, chat.FrameMessageUpdate).Deliveries)
}

func TestSetDelivery_KeepsUndeliveredAfterLateAcceptance(t *testing.T) {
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
