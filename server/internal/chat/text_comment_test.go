package chat_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
)

func TestComment_ReachesTeammates(t *testing.T) {
	team := startTextingTeam(t)
	team.receiveText(danaNumber, "Can you do a discount?")

	comment := team.ben.send(buildComment(team.openThread(team.ben, danaNumber), "No more than 10%"))

	require.Equal(t, apitypes.MessageKindComment, team.mei.getMessage(comment.ID).Kind)
}

func TestComment_NeverReachesCarrier(t *testing.T) {
	team := startTextingTeam(t)
	request := buildComment(team.openThread(team.ben, danaNumber), "No more than 10%")

	comment := team.ben.send(request)
	team.ben.send(request)
	team.ben.post(buildMessagePath(comment.ID, "/resend"), nil).RequireError(t, http.StatusConflict, "nothing_to_resend")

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
