package chat_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"ringwell/internal/apitypes"
	"ringwell/internal/chat"
	"ringwell/internal/testutil"
)

func TestSend_AcknowledgesStoredMessage(t *testing.T) {
	team := startTeam(t)
	request := buildText(team.ben.openDirect(team.mei), "Running late")
	socket := team.ben.connect()

	socket.Send(t, chat.FrameMessageSend, request)

	status := testutil.Receive[apitypes.MessageStatusEvent](t, socket, chat.FrameMessageStatus)
	require.Equal(t, apitypes.MessageStatusSent, status.Status)
	require.Equal(t, request.ClientID, status.ClientID)
	require.Equal(t, team.mei.getMessage(status.Message.ID), *status.Message)
}

func TestSend_DeliversToEveryMemberOnly(t *testing.T) {
	team := startTeam(t)
	conversationID := team.ben.openDirect(team.mei)
	benSocket, meiSocket, rosaSocket := team.ben.connect(), team.mei.connect(), team.rosa.connect()

	sent := team.ben.sendText(conversationID, "Running late")

	require.Equal(t, sent, testutil.Receive[apitypes.Message](t, benSocket, chat.FrameMessageNew))
	require.Equal(t, sent, testutil.Receive[apitypes.Message](t, meiSocket, chat.FrameMessageNew))
	require.Empty(t, rosaSocket.Drain(t, chat.FrameMessageNew))
}

func TestSend_StoresFramesOfOneSocketInOrder(t *testing.T) {
	team := startTeam(t)
	conversationID := team.ben.openDirect(team.mei)
	socket := team.ben.connect()

	for _, body := range listNumberedBodies(1, 20) {
		socket.Send(t, chat.FrameMessageSend, buildText(conversationID, body))
	}

	require.Len(t, socket.Drain(t, chat.FrameMessageStatus), 20)
	require.Equal(t, listNumberedBodies(1, 20), team.mei.readBodies(conversationID))
}

func TestSend_OrdersByArrivalWhenTimestampsDisagree(t *testing.T) {
	team := startTeam(t)
	conversationID := team.ben.openDirect(team.mei)
	question := team.mei.sendText(conversationID, "Question")
	require.NoError(t, team.DB.Exec("UPDATE messages SET sent_at = ? WHERE id = ?", question.SentAt.Add(7*time.Minute), question.ID).Error)

	team.ben.sendText(conversationID, "Answer")

	require.Equal(t, []string{"Question", "Answer"}, team.ben.readBodies(conversationID))
	require.Equal(t, []string{"Question", "Answer"}, team.mei.readBodies(conversationID))
}

func TestSend_RepeatedClientIDReturnsFirstMessageSilently(t *testing.T) {
	team := startTeam(t)
	request := buildText(team.ben.openDirect(team.mei), "Running late")
	first := team.ben.send(request)
	socket := team.mei.connect()

	second := team.ben.send(request)

	require.Equal(t, first, second)
	require.Empty(t, socket.Drain(t, chat.FrameMessageNew))
	require.Equal(t, first.Revision, team.mei.getConversation(request.ConversationID).Revision)
}

func TestSend_RepeatedClientIDIsAcknowledgedAfterLeaving(t *testing.T) {
	team := startTeam(t)
	request := buildText(team.ben.createGroup(team.mei), "Goodbye")
	first := team.ben.send(request)
	team.ben.leave(request.ConversationID)

	require.Equal(t, first, team.ben.send(request))
}

func TestSend_RefusesClientIDOfAnotherConversation(t *testing.T) {
	team := startTeam(t)
	request := buildText(team.ben.openDirect(team.mei), "Running late")
	team.ben.send(request)
	request.ConversationID = team.ben.openDirect(team.rosa)

	team.ben.post("/messages", request).RequireError(t, http.StatusConflict, "client_id_conflict")
}

func TestSend_ConcurrentSendsAndRetriesGetConsecutiveSequenceNumbers(t *testing.T) {
	team := startTeam(t)
	conversationID := team.ben.openDirect(team.mei)
	var senders errgroup.Group

	for index := range 60 {
		request := buildText(conversationID, fmt.Sprint(index))
		for range 1 + index%2 {
			senders.Go(func() error {
				_, err := team.Chat.SendMessage(t.Context(), team.ben.Actor, request)
				return err
			})
		}
	}

	require.NoError(t, senders.Wait())
	messages := team.mei.getPage(conversationID, "limit=200").Messages
	require.Len(t, messages, 60)
	require.EqualValues(t, 60, messages[59].SequenceNumber)
}

func TestSend_RefusesMemberWhoWasRemovedOnAnotherNode(t *testing.T) {
	team := startTeam(t)
	conversationID := team.ben.createGroup(team.mei)
	team.mei.sendText(conversationID, "This send caches the roster")
	_, err := team.StartPeer(t).Chat.RemoveMember(t.Context(), team.ben.Actor, conversationID, team.mei.ID)
	require.NoError(t, err)

	response := team.mei.post("/messages", buildText(conversationID, "Still here?"))

	response.RequireError(t, http.StatusForbidden, "not_a_member")
}

func TestSend_ReportsRefusalAsNotRetryable(t *testing.T) {
	team := startTeam(t)
	socket := team.rosa.connect()

	socket.Send(t, chat.FrameMessageSend, buildText(team.ben.openDirect(team.mei), "Hello"))

	status := testutil.Receive[apitypes.MessageStatusEvent](t, socket, chat.FrameMessageStatus)
	require.Equal(t, apitypes.MessageStatusFailed, status.Status)
	require.Equal(t, "conversation_not_found", status.Error.Code)
	require.False(t, status.Error.IsRetryable)
}

func TestSend_AcceptsLongestBody(t *testing.T) {
	team := startTeam(t)
	body := strings.Repeat("𝔞", 10_000)

	sent := team.ben.sendText(team.ben.openDirect(team.mei), body)

	require.Equal(t, body, team.mei.getMessage(sent.ID).Body)
}

func TestSend_RefusesInvalidRequest(t *testing.T) {
	team := startTeam(t)
	conversationID := team.ben.openDirect(team.mei)
	type request = apitypes.SendMessageRequest
	for _, testCase := range []struct {
		name         string
		change       func(*request)
		expectedCode string
	}{
		{"blank body", func(r *request) { r.Body = " \n" }, "message_empty"},
		{"10001 characters", func(r *request) { r.Body = strings.Repeat("é", 10_001) }, "message_too_long"},
		{"NUL", func(r *request) { r.Body = "a\x00b" }, "message_invalid"},
		{"kind system", func(r *request) { r.Kind = apitypes.MessageKindSystem }, "message_invalid"},
		{"comment outside an SMS thread", func(r *request) { r.Kind = apitypes.MessageKindComment }, "comment_not_allowed"},
		{"image without attachment", func(r *request) { r.Kind = apitypes.MessageKindImage }, "attachment_invalid"},
		{"text with attachment", func(r *request) { r.AttachmentKeys = []uuid.UUID{uuid.New()} }, "attachment_invalid"},
		{"audio of 301 s", func(r *request) { r.Kind, r.DurationSec = apitypes.MessageKindAudio, new(301) }, "audio_too_long"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			invalid := buildText(conversationID, "Hello")
			testCase.change(&invalid)

			team.ben.client.Post(t, "/messages", invalid).RequireError(t, http.StatusBadRequest, testCase.expectedCode)
		})
	}
}

func TestSend_KeepsMentionsOfMembersOnly(t *testing.T) {
	team := startTeam(t)
	request := buildText(team.ben.createGroup(team.mei), "@Mei @Rosa")
	request.MentionedUserIDs = listIDs(team.mei, team.rosa, team.mei)

	require.Equal(t, listIDs(team.mei), team.ben.send(request).MentionedUserIDs)
}

func TestOnMessage_NamesRecipientsAndThoseWhoMuted(t *testing.T) {
	team := startTeam(t)
	conversationID := team.ben.createGroup(team.mei, team.rosa)
	team.ben.sendText(conversationID, "This send caches the roster")
	team.rosa.updateMembership(conversationID, apitypes.UpdateMembershipRequest{Muted: new(true)})
	announcements := make(chan chat.NewMessage, 1)
	team.Chat.OnMessage(func(message chat.NewMessage) { announcements <- message })

	team.ben.sendText(conversationID, "Lunch?")

	announced := <-announcements
	require.ElementsMatch(t, listIDs(team.mei, team.rosa), announced.RecipientIDs)
	require.Equal(t, listIDs(team.rosa), announced.MutedUserIDs)
}
