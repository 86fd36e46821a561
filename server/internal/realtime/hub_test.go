package realtime_test

import (
	"context"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/labstack/echo/v5"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"ringwell/internal/apitypes"
	"ringwell/internal/apperror"
	"ringwell/internal/auth"
	"ringwell/internal/events"
	"ringwell/internal/httpapi"
	"ringwell/internal/realtime"
	"ringwell/internal/testutil"
)

var (
	benPhone  = auth.Actor{UserID: uuid.New(), OrganizationID: uuid.New(), SessionID: uuid.New()}
	benTablet = auth.Actor{UserID: benPhone.UserID, OrganizationID: benPhone.OrganizationID, SessionID: uuid.New()}
	meiPhone  = auth.Actor{UserID: uuid.New(), OrganizationID: benPhone.OrganizationID, SessionID: uuid.New()}
	outsider  = auth.Actor{UserID: uuid.New(), OrganizationID: uuid.New(), SessionID: uuid.New()}
)

func TestMain(m *testing.M) {
	goleak.VerifyTestMain(m)
}

// authenticate takes a session id for a token.
func authenticate(_ context.Context, token string) (auth.Actor, error) {
	for _, actor := range []auth.Actor{benPhone, benTablet, meiPhone, outsider} {
		if token == actor.SessionID.String() {
			return actor, nil
		}
	}
	if token == "lapsed" {
		return auth.Actor{}, apperror.ErrPaymentRequired
	}
	return auth.Actor{}, apperror.ErrUnauthorized
}

type node struct {
	*realtime.Hub
	bus *events.Bus
	url string
}

func startNode(t *testing.T, configure ...func(*realtime.Hub)) node {
	bus := events.NewBus()
	hub := realtime.NewHub(bus, slog.New(slog.DiscardHandler), func(string, time.Duration) {})
	realtime.HandleSocketFrame(hub, "echo", func(_ context.Context, socket *realtime.Socket, text string) error {
		socket.Send("echo", text)
		return nil
	})
	realtime.HandleFrame(hub, "panic", func(context.Context, auth.Actor, struct{}) error { panic("secret detail") })
	for _, apply := range configure {
		apply(hub)
	}
	router := echo.New()
	router.HTTPErrorHandler = httpapi.HandleError
	router.GET("/ws", hub.NewHandler(authenticate))
	server := httptest.NewServer(router)
	t.Cleanup(server.Close)
	t.Cleanup(hub.Close)
	return node{Hub: hub, bus: bus, url: server.URL}
}

func (n node) connect(t *testing.T, actor auth.Actor) *testutil.Socket {
	return testutil.NewRemoteClient(n.url, actor.SessionID.String()).Connect(t)
}

// connectWithoutReading opens a socket that neither reads nor answers heartbeats.
func (n node) connectWithoutReading(t *testing.T, actor auth.Actor) {
	dialer := websocket.Dialer{Subprotocols: []string{"bearer", actor.SessionID.String()}}
	connection, response, err := dialer.Dial(strings.Replace(n.url, "http", "ws", 1)+"/ws", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { require.NoError(t, connection.Close()) })
}

func TestSend_ReachesExactlyItsAudience(t *testing.T) {
	n := startNode(t)
	sockets := []*testutil.Socket{n.connect(t, benPhone), n.connect(t, benTablet), n.connect(t, meiPhone), n.connect(t, outsider)}

	n.bus.SendToUser(benPhone.UserID, "user", nil)
	n.bus.SendToSession(benPhone.UserID, benPhone.SessionID, "session", nil)
	n.bus.SendToOtherSessions(benPhone.UserID, benPhone.SessionID, "others", nil)
	n.bus.SendToOrganization(benPhone.OrganizationID, "organization", nil)

	for index, expected := range [][]string{{"user", "session", "organization"}, {"user", "others", "organization"}, {"organization"}, nil} {
		var frameTypes []string
		for _, frame := range sockets[index].Drain(t) {
			frameTypes = append(frameTypes, frame.Type)
		}
		require.Equal(t, expected, frameTypes, "socket %d", index)
	}
}

func TestSend_KeepsTheOrderOfABurst(t *testing.T) {
	const frameCount = 2000
	n := startNode(t)
	socket := n.connect(t, benPhone)

	for index := range frameCount {
		n.bus.SendToUser(benPhone.UserID, "count", index)
	}

	for index := range frameCount {
		require.Equal(t, index, testutil.Receive[int](t, socket, "count"))
	}
}

func TestBadFrame_GetsAnErrorAndKeepsTheSocket(t *testing.T) {
	socket := startNode(t).connect(t, benPhone)
	for frame, expectedCode := range map[string]string{
		`{"type":`:                  "invalid_frame",
		`[]`:                        "invalid_frame",
		`{"type":"echo","data":17}`: "invalid_frame",
		`{"type":"unknown"}`:        "unknown_frame_type",
	} {
		socket.SendRaw(t, []byte(frame))

		require.Equal(t, expectedCode, testutil.Receive[apitypes.Error](t, socket, "error").Code, frame)
	}
}

func TestPanickingHandler_GivesAnErrorWithoutItsDetails(t *testing.T) {
	socket := startNode(t).connect(t, benPhone)

	socket.Send(t, "panic", nil)

	require.Equal(t, apitypes.NewError(apperror.ErrInternal), testutil.Receive[apitypes.Error](t, socket, "error"))
}

func buildEchoFrame(sizeBytes int) []byte {
	const prefix, suffix = `{"type":"echo","data":"`, `"}`
	return []byte(prefix + strings.Repeat("a", sizeBytes-len(prefix)-len(suffix)) + suffix)
}

func TestFrameAtTheLimit_IsHandled(t *testing.T) {
	socket := startNode(t).connect(t, benPhone)

	socket.SendRaw(t, buildEchoFrame(realtime.MaxFrameBytes))

	require.NotEmpty(t, testutil.Receive[string](t, socket, "echo"))
}

func TestOversizedFrame_NamesTheLimit(t *testing.T) {
	socket := startNode(t).connect(t, benPhone)

	socket.SendRaw(t, buildEchoFrame(realtime.MaxFrameBytes+1))

	require.Contains(t, testutil.Receive[apitypes.Error](t, socket, "error").Message, "131072 bytes")
}

func TestOversizedFrame_ClosesOnlyItsSocket(t *testing.T) {
	n := startNode(t)
	socket, other := n.connect(t, benPhone), n.connect(t, benTablet)

	socket.SendRaw(t, buildEchoFrame(realtime.MaxFrameBytes+1))

	require.Equal(t, websocket.CloseMessageTooBig, socket.WaitForClose(t))
	require.Empty(t, other.Drain(t))
}

func TestHandshake_RefusesARequestWithoutAToken(t *testing.T) {
	testutil.NewRemoteClient(startNode(t).url, "").Get(t, "/ws").RequireError(t, http.StatusUnauthorized, "unauthorized")
}

func TestHandshake_ClosesWithPlanLapsed(t *testing.T) {
	socket := testutil.NewRemoteClient(startNode(t).url, "lapsed").Connect(t)

	require.Equal(t, realtime.ClosePlanLapsed, socket.WaitForClose(t))
}

func TestEndedSession_ClosesOnlyItsSocket(t *testing.T) {
	n := startNode(t)
	phone, tablet := n.connect(t, benPhone), n.connect(t, benTablet)

	events.SessionsEnded.Publish(n.bus, events.SessionEnd{SessionIDs: []uuid.UUID{benPhone.SessionID}})

	require.Equal(t, realtime.CloseSessionEnded, phone.WaitForClose(t))
	require.Empty(t, tablet.Drain(t))
}

func TestHeartbeats_DropOnlyTheSocketThatDoesNotAnswer(t *testing.T) {
	n := startNode(t)
	answering := n.connect(t, benPhone)
	n.connectWithoutReading(t, meiPhone)

	for range 3 {
		n.SendHeartbeats()
		answering.Drain(t)
	}

	testutil.WaitUntil(t, "one socket remains", func() bool { return len(n.ListActors()) == 1 })
	require.Equal(t, []auth.Actor{benPhone}, n.ListActors())
}

func TestClientThatStopsReading_IsDropped(t *testing.T) {
	n := startNode(t)
	n.connectWithoutReading(t, benPhone)

	testutil.WaitUntil(t, "the socket is dropped", func() bool {
		n.bus.SendToUser(benPhone.UserID, "filler", strings.Repeat("a", 1<<20))
		return len(n.ListActors()) == 0
	})
}

func TestInterruptedBus_AsksEveryClientToResynchronize(t *testing.T) {
	n := startNode(t)
	socket := n.connect(t, benPhone)

	events.Interrupted.Publish(n.bus, struct{}{})

	require.Len(t, socket.Drain(t, "resync"), 1)
}

func TestClose_TellsClientsToReconnect(t *testing.T) {
	n := startNode(t)
	socket := n.connect(t, benPhone)

	n.Close()

	require.Equal(t, websocket.CloseServiceRestart, socket.WaitForClose(t))
}

func TestClose_WaitsForDisconnectHooks(t *testing.T) {
	var disconnectCount atomic.Int32
	n := startNode(t, func(hub *realtime.Hub) {
		hub.OnDisconnect(func(context.Context, auth.Actor) { disconnectCount.Add(1) })
	})
	n.connect(t, benPhone)

	n.Close()

	require.EqualValues(t, 1, disconnectCount.Load())
}
