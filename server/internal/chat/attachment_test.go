package chat_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/internal/apitypes"
	"ringwell/internal/testutil"
)

func TestSendAttachment_RefusesKeyOfAnotherUser(t *testing.T) {
	team := startTeam(t)
	request := buildAttachmentMessage(team.ben.openDirect(team.mei), apitypes.MessageKindFile, team.rosa.upload("draft.txt", []byte("Draft")))

	team.ben.post("/messages", request).RequireError(t, http.StatusNotFound, "attachment_not_found")
}

func TestSendAttachment_RefusesImageKindForOtherContent(t *testing.T) {
	team := startTeam(t)
	request := buildAttachmentMessage(team.ben.openDirect(team.mei), apitypes.MessageKindImage, team.ben.upload("photo.png", []byte("Text")))

	team.ben.post("/messages", request).RequireError(t, http.StatusBadRequest, "attachment_invalid")
}

func TestSendAttachment_RetryReturnsFirstMessage(t *testing.T) {
	team := startTeam(t)
	request := buildAttachmentMessage(team.ben.openDirect(team.mei), apitypes.MessageKindImage, team.ben.upload("photo.png", encodePNG(t)))

	first := team.ben.send(request)

	require.Equal(t, first, team.ben.send(request))
}

func TestSendAudio_KeepsDurationAndWaveform(t *testing.T) {
	team := startTeam(t)
	request := buildAttachmentMessage(team.ben.openDirect(team.mei), apitypes.MessageKindAudio, team.ben.upload("voice.m4a", []byte(m4aHeader)))
	request.DurationSec, request.Waveform = new(300), []int{0, 40, 100}

	received := team.mei.getMessage(team.ben.send(request).ID)

	require.Equal(t, request.DurationSec, received.DurationSec)
	require.Equal(t, request.Waveform, received.Waveform)
}

func TestListAttachments_FiltersByKindNewestFirst(t *testing.T) {
	team := startTeam(t)
	conversationID := team.ben.openDirect(team.mei)
	older := team.ben.sendFile(conversationID, "older.txt", "Older")
	team.ben.sendText(conversationID, "No attachment")
	team.ben.send(buildAttachmentMessage(conversationID, apitypes.MessageKindImage, team.ben.upload("photo.png", encodePNG(t))))
	newer := team.ben.sendFile(conversationID, "newer.txt", "Newer")

	response := team.mei.get(buildConversationPath(conversationID, "/attachments?kind=file"))

	require.Equal(t, []apitypes.Message{newer, older}, testutil.Decode[apitypes.AttachmentMessagePage](t, response, http.StatusOK).Messages)
}
