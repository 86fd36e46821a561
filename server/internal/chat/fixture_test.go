package chat_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ringwell/dev/messagefill"
	"ringwell/internal/apitypes"
	"ringwell/internal/testutil"
	"ringwell/internal/testutil/accounttest"
)

// team is an organization of three colleagues on a running server.
type team struct {
	*testutil.Server
	accounts       *accounttest.Fixture
	ben, mei, rosa *colleague
}

// colleague calls the API as one user, and fails the test on an unexpected status.
type colleague struct {
	accounttest.User
	client *testutil.Client
	t      *testing.T
}

func startTeam(t *testing.T) *team {
	t.Helper()
	server := testutil.StartServer(t)
	started := &team{Server: server, accounts: accounttest.CreateOrganization(t, server.DB, 3)}
	started.ben = started.signIn(t, started.accounts.Users[0])
	started.mei = started.signIn(t, started.accounts.Users[1])
	started.rosa = started.signIn(t, started.accounts.Users[2])
	return started
}

func (m *team) signIn(t *testing.T, user accounttest.User) *colleague {
	t.Helper()
	return &colleague{User: user, client: m.SignIn(t, user), t: t}
}

func (m *team) signInOutsider(t *testing.T) *colleague {
	t.Helper()
	return m.signIn(t, accounttest.CreateOrganization(t, m.DB, 1).Users[0])
}

// appendNumberedMessages appends "Message 1" to "Message <count>" from sender.
func (m *team) appendNumberedMessages(conversationID uuid.UUID, sender *colleague, count int) {
	request := messagefill.Request{ConversationID: conversationID, Count: count, BodyPrefix: "Message", SenderIDs: listIDs(sender)}
	require.NoError(sender.t, messagefill.AppendMessages(sender.t.Context(), m.App, request))
}

func listNumberedBodies(first, last int) []string {
	var bodies []string
	for number := first; number <= last; number++ {
		bodies = append(bodies, fmt.Sprintf("Message %d", number))
	}
	return bodies
}

func buildConversationPath(conversationID uuid.UUID, suffix string) string {
	return "/conversations/" + conversationID.String() + suffix
}

func buildMessagePath(messageID uuid.UUID, suffix string) string {
	return "/messages/" + messageID.String() + suffix
}

func buildText(conversationID uuid.UUID, body string) apitypes.SendMessageRequest {
	return apitypes.SendMessageRequest{ConversationID: conversationID, ClientID: uuid.New(), Kind: apitypes.MessageKindText, Body: body}
}

func buildReply(quoted apitypes.Message, body string) apitypes.SendMessageRequest {
	request := buildText(quoted.ConversationID, body)
	request.ReplyToMessageID = &quoted.ID
	return request
}

func listIDs(colleagues ...*colleague) []uuid.UUID {
	var ids []uuid.UUID
	for _, member := range colleagues {
		ids = append(ids, member.ID)
	}
	return ids
}

// listBodies returns the bodies of messages, without system lines.
func listBodies(messages []apitypes.Message) []string {
	var bodies []string
	for _, message := range messages {
		if message.Kind != apitypes.MessageKindSystem {
			bodies = append(bodies, message.Body)
		}
	}
	return bodies
}

func (c *colleague) get(path string) testutil.Response {
	return c.client.Get(c.t, path)
}

func (c *colleague) post(path string, body any) testutil.Response {
	return c.client.Post(c.t, path, body)
}

func (c *colleague) patch(path string, body any) testutil.Response {
	return c.client.Do(c.t, http.MethodPatch, path, body)
}

func (c *colleague) delete(path string) testutil.Response {
	return c.client.Do(c.t, http.MethodDelete, path, nil)
}

func (c *colleague) connect() *testutil.Socket {
	return c.client.Connect(c.t)
}

func (c *colleague) openDirect(other *colleague) uuid.UUID {
	response := c.post("/conversations/direct", apitypes.OpenDirectConversationRequest{UserID: other.ID})
	return testutil.Decode[apitypes.Conversation](c.t, response, http.StatusOK).ID
}

func (c *colleague) createGroup(others ...*colleague) uuid.UUID {
	response := c.post("/conversations/group", apitypes.CreateGroupConversationRequest{UserIDs: listIDs(others...)})
	return testutil.Decode[apitypes.Conversation](c.t, response, http.StatusCreated).ID
}

func (c *colleague) createChannel(title string) uuid.UUID {
	response := c.post("/channels", apitypes.CreateChannelRequest{Title: title})
	return testutil.Decode[apitypes.Conversation](c.t, response, http.StatusCreated).ID
}

func (c *colleague) rename(conversationID uuid.UUID, title string) testutil.Response {
	return c.patch(buildConversationPath(conversationID, ""), apitypes.UpdateConversationRequest{Title: &title})
}

func (c *colleague) join(conversationID uuid.UUID) {
	c.post(buildConversationPath(conversationID, "/join"), nil).RequireStatus(c.t, http.StatusOK)
}

func (c *colleague) leave(conversationID uuid.UUID) {
	c.post(buildConversationPath(conversationID, "/leave"), nil).RequireStatus(c.t, http.StatusOK)
}

func (c *colleague) addMembers(conversationID uuid.UUID, others ...*colleague) {
	request := apitypes.AddConversationMembersRequest{UserIDs: listIDs(others...)}
	c.post(buildConversationPath(conversationID, "/members"), request).RequireStatus(c.t, http.StatusOK)
}

func (c *colleague) removeMember(conversationID uuid.UUID, other *colleague) {
	c.delete(buildConversationPath(conversationID, "/members/"+other.ID.String())).RequireStatus(c.t, http.StatusOK)
}

func (c *colleague) send(request apitypes.SendMessageRequest) apitypes.Message {
	c.t.Helper()
	return testutil.Decode[apitypes.Message](c.t, c.post("/messages", request), http.StatusOK)
}

func (c *colleague) sendText(conversationID uuid.UUID, body string) apitypes.Message {
	c.t.Helper()
	return c.send(buildText(conversationID, body))
}

func (c *colleague) getMessage(messageID uuid.UUID) apitypes.Message {
	return testutil.Decode[apitypes.Message](c.t, c.get(buildMessagePath(messageID, "")), http.StatusOK)
}

func (c *colleague) deleteMessage(messageID uuid.UUID) apitypes.Message {
	return testutil.Decode[apitypes.Message](c.t, c.delete(buildMessagePath(messageID, "")), http.StatusOK)
}

func (c *colleague) editMessage(messageID uuid.UUID, body string) testutil.Response {
	return c.patch(buildMessagePath(messageID, ""), apitypes.EditMessageRequest{Body: body})
}

func (c *colleague) setReaction(messageID uuid.UUID, emoji string, isSelected bool) testutil.Response {
	request := apitypes.SetReactionRequest{Emoji: emoji, IsSelected: isSelected}
	return c.client.Do(c.t, http.MethodPut, buildMessagePath(messageID, "/reaction"), request)
}

func (c *colleague) getConversation(conversationID uuid.UUID) apitypes.Conversation {
	c.t.Helper()
	return testutil.Decode[apitypes.Conversation](c.t, c.get(buildConversationPath(conversationID, "")), http.StatusOK)
}

func (c *colleague) listConversations() []apitypes.Conversation {
	return testutil.Decode[apitypes.ConversationPage](c.t, c.get("/conversations"), http.StatusOK).Conversations
}

func (c *colleague) getUnreadCount(conversationID uuid.UUID) int {
	return c.getConversation(conversationID).Membership.UnreadCount
}

func (c *colleague) updateMembership(conversationID uuid.UUID, request apitypes.UpdateMembershipRequest) apitypes.Membership {
	return testutil.Decode[apitypes.Membership](c.t, c.patch(buildConversationPath(conversationID, "/membership"), request), http.StatusOK)
}

func (c *colleague) getPage(conversationID uuid.UUID, query string) apitypes.MessagePage {
	c.t.Helper()
	return testutil.Decode[apitypes.MessagePage](c.t, c.get(buildConversationPath(conversationID, "/messages?"+query)), http.StatusOK)
}

func (c *colleague) readBodies(conversationID uuid.UUID) []string {
	c.t.Helper()
	return listBodies(c.getPage(conversationID, "limit=200").Messages)
}

func (c *colleague) getChanges(conversationID uuid.UUID, afterRevision int64) apitypes.MessageChanges {
	path := buildConversationPath(conversationID, fmt.Sprintf("/changes?afterRevision=%d", afterRevision))
	return testutil.Decode[apitypes.MessageChanges](c.t, c.get(path), http.StatusOK)
}

func (c *colleague) searchBodies(word string) (bodies []string) {
	for _, message := range testutil.Decode[apitypes.SearchResults](c.t, c.get("/search?query="+word), http.StatusOK).Messages.Items {
		bodies = append(bodies, message.Body)
	}
	return bodies
}
