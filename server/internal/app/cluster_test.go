//go:build interop

package app_test

import (
	"context"
	"net/http"
	"os"
	"strconv"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ringwell/dev/textcarrier/textcarriertest"
	"ringwell/internal/apitypes"
	"ringwell/internal/apperror"
	"ringwell/internal/events"
	"ringwell/internal/realtime"
	"ringwell/internal/testutil"
	"ringwell/internal/testutil/accounttest"
)

// cluster is two nodes, with Ben signed in on the first and Mei on the second.
type cluster struct {
	nats          testutil.NATS
	first, second *testutil.Server
	accounts      *accounttest.Fixture
	ben, mei      *testutil.Client
}

func startCluster(t *testing.T, options ...testutil.Option) cluster {
	nats := testutil.StartNATS(t)
	first := testutil.StartServer(t, append(options, nats.Configure)...)
	second := first.StartPeer(t)
	accounts := accounttest.CreateOrganization(t, first.DB, 2)
	return cluster{nats, first, second, accounts, first.SignIn(t, accounts.Users[0]), second.SignIn(t, accounts.Users[1])}
}

func sendText(t *testing.T, client *testutil.Client, conversationID uuid.UUID, body string) {
	request := apitypes.SendMessageRequest{ConversationID: conversationID, ClientID: uuid.New(), Kind: apitypes.MessageKindText, Body: body}
	client.Post(t, "/messages", request).RequireStatus(t, http.StatusOK)
}

func TestInteropCluster_DeliversAMessageToAnotherNodeOnce(t *testing.T) {
	c := startCluster(t)
	response := c.ben.Post(t, "/conversations/direct", apitypes.OpenDirectConversationRequest{UserID: c.accounts.Users[1].ID})
	conversationID := testutil.Decode[apitypes.Conversation](t, response, http.StatusOK).ID
	socket := c.mei.Connect(t)

	sendText(t, c.ben, conversationID, "First")
	sendText(t, c.ben, conversationID, "Second")

	require.Equal(t, "First", testutil.Receive[apitypes.Message](t, socket, "message:new").Body)
	require.Equal(t, "Second", testutil.Receive[apitypes.Message](t, socket, "message:new").Body)
}

func TestInteropCluster_ClosesARevokedSocketOnAnotherNode(t *testing.T) {
	c := startCluster(t)
	socket := c.second.NewClient(c.ben.Token).Connect(t)

	c.ben.Post(t, "/auth/logout", nil).RequireStatus(t, http.StatusNoContent)

	require.Equal(t, realtime.CloseSessionEnded, socket.WaitForClose(t))
}

func TestInteropCluster_AsksClientsToResynchronizeAfterAnOutage(t *testing.T) {
	c := startCluster(t)
	sockets := []*testutil.Socket{c.ben.Connect(t), c.mei.Connect(t)}

	c.nats.Stop(t, os.Kill)
	c.nats.Start(t)

	for _, socket := range sockets {
		testutil.Receive[struct{}](t, socket, "resync")
	}
}

func TestInteropCluster_KeepsAProceduresErrorCodeBetweenNodes(t *testing.T) {
	const procedure = events.Procedure[string, int]("test.refuse")
	expected := apperror.New(apperror.KindConflict, "slot_taken", "slot is taken")
	c := startCluster(t)
	_, err := procedure.Handle(c.first.Bus, func(context.Context, string) (int, error) { return 0, expected })
	require.NoError(t, err)

	_, err = procedure.Call(t.Context(), c.second.Bus, "request")

	require.Equal(t, expected, err)
}

func TestInteropCluster_ReportsAProcedureWithoutAHandlerAsUnavailable(t *testing.T) {
	_, err := events.Procedure[string, int]("test.unhandled").Call(t.Context(), startCluster(t).second.Bus, "request")

	require.ErrorIs(t, err, apperror.ErrUnavailable)
}

func TestInteropCluster_SubmitsEachTextOnceAcrossAHandover(t *testing.T) {
	const customer = "+12025550143"
	carrier := textcarriertest.Start(t)
	c := startCluster(t, func(setup *testutil.Setup) { carrier.Configure(&setup.Config.SMSConfig) })
	testutil.WaitUntil(t, "a node is bound", func() bool { return c.first.SMS.IsBound() || c.second.SMS.IsBound() })
	bound, standby := c.first, c.second
	if standby.SMS.IsBound() {
		bound, standby = standby, bound
	}
	request := apitypes.OpenSmsConversationRequest{
		CompanyNumber: c.accounts.AddCompanyNumber(t, c.accounts.Users[0]).E164, ExternalNumbers: []string{customer},
	}
	sender := standby.NewClient(c.ben.Token)
	threadID := testutil.Decode[apitypes.Conversation](t, sender.Post(t, "/conversations/sms", request), http.StatusOK).ID

	var expected, actual []string
	for index := range 20 {
		if index == 10 {
			bound.Stop()
		}
		expected = append(expected, strconv.Itoa(index))
		sendText(t, sender, threadID, expected[index])
	}

	testutil.WaitUntil(t, "the carrier has every text", func() bool { return len(carrier.ListTexts(customer)) >= len(expected) })
	for _, text := range carrier.ListTexts(customer) {
		actual = append(actual, text.Body)
	}
	require.Equal(t, expected, actual)
}
