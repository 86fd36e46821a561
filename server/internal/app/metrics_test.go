package app_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ringwell/internal/testutil"
	"ringwell/internal/testutil/accounttest"
)

func withMetrics(setup *testutil.Setup) {
	setup.Config.MetricsAddress = "127.0.0.1:0"
}

func scrapeMetrics(t *testing.T, server *testutil.Server) string {
	return string(testutil.NewRemoteClient("http://"+server.MetricsAddress.String(), "").Get(t, "/metrics").Body)
}

func TestMetrics_CountRequestsByRouteAndStatus(t *testing.T) {
	server := testutil.StartServer(t, withMetrics)

	server.NewClient("").Get(t, "/conversations/"+uuid.NewString())

	require.Contains(t, scrapeMetrics(t, server),
		`ringwell_http_request_duration_seconds_count{method="GET",route="/conversations/:conversationId",status="401"} 1`)
}

func TestMetrics_TakeNoLabelFromAnUnknownRequest(t *testing.T) {
	server := testutil.StartServer(t, withMetrics)

	server.NewClient("").Do(t, "INVENTED", "/me", nil)
	server.NewClient("").Get(t, "/INVENTED")

	require.NotContains(t, scrapeMetrics(t, server), "INVENTED")
}

func TestMetrics_CountOpenSockets(t *testing.T) {
	server := testutil.StartServer(t, withMetrics)

	server.SignIn(t, accounttest.CreateOrganization(t, server.DB, 1).Users[0]).Connect(t)

	require.Contains(t, scrapeMetrics(t, server), "ringwell_open_sockets 1")
}

func TestMetrics_AreNotOnThePublicListener(t *testing.T) {
	testutil.StartServer(t, withMetrics).NewClient("").Get(t, "/metrics").RequireStatus(t, http.StatusNotFound)
}
