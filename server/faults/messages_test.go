//go:build faults

package faults_test

import (
	"net/http"
	"os"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/internal/database/databasetest"
	"ringwell/internal/testutil"
)

const (
	messageCount    = 1500
	shortBodyLength = 20
)

func TestTwentyKillsOfTheServer_LoseAndRepeatNothing(t *testing.T) {
	const sendCount, killCount = 10_000, 20
	d := createDeployment(t, databasetest.CreateURL(t))
	node := d.startNode(t)
	load := prepareTraffic(t, d, sendCount, shortBodyLength).start()

	for kill := 1; kill <= killCount; kill++ {
		load.waitForAcknowledged(kill * sendCount / (killCount + 1))
		node.Stop(t, os.Kill)
		node.Start(t)
	}

	load.requireConvergence()
}

func TestPostgreSQLCrash_LosesAndRepeatsNothing(t *testing.T) {
	postgres, databaseURL := startPostgres(t)
	d := createDeployment(t, databaseURL)
	d.startNode(t)
	load := prepareTraffic(t, d, messageCount, shortBodyLength).start()
	load.waitForAcknowledged(messageCount / 3)

	// SIGQUIT ends PostgreSQL without a checkpoint, so its next start replays the log.
	postgres.Stop(t, syscall.SIGQUIT)
	d.newClient(0).Get(t, "/me").RequireError(t, http.StatusServiceUnavailable, "unavailable")
	postgres.Start(t)

	load.requireConvergence()
}

func startTwoNodes(t *testing.T) (*deployment, testutil.NATS) {
	nats := testutil.StartNATS(t)
	d := createDeployment(t, databasetest.CreateURL(t))
	d.environment["NATS_URL"] = nats.URL
	d.startNode(t)
	d.startNode(t)
	return d, nats
}

func TestKillOfOneNode_LosesAndRepeatsNothing(t *testing.T) {
	d, _ := startTwoNodes(t)
	load := prepareTraffic(t, d, messageCount, shortBodyLength).start()
	load.waitForAcknowledged(messageCount / 3)

	d.nodes[0].Stop(t, os.Kill)

	load.requireConvergence()
}

func TestMessagesSentWhileNATSIsDown_ReachEveryPhoneWhenItReturns(t *testing.T) {
	d, nats := startTwoNodes(t)
	load := prepareTraffic(t, d, messageCount, shortBodyLength).start()
	load.waitForAcknowledged(messageCount / 3)

	nats.Stop(t, os.Kill)
	load.waitForAcknowledged(messageCount)
	nats.Start(t)

	load.requireConvergence()
}

func TestPhoneThatStopsReading_IsDroppedAndCatchesUp(t *testing.T) {
	// The volume exceeds the server's queue and the kernel's socket buffers together.
	const longBodyLength = 9900
	d := createDeployment(t, databasetest.CreateURL(t))
	d.startNode(t)
	load := prepareTraffic(t, d, messageCount, longBodyLength)
	stalled := &phone{token: d.tokens[0], conversationID: load.phones[0].conversationID, addresses: load.phones[0].addresses, resumeReading: make(chan struct{})}
	load.phones = append(load.phones, stalled)

	load.start().waitForAcknowledged(messageCount)
	close(stalled.resumeReading)

	testutil.WaitUntil(t, "the dropped phone reconnects", func() bool { return stalled.getState().connectionCount > 1 })
	load.requireConvergence()
}

func TestSIGTERMDuringTraffic_ExitsCleanlyAndLosesNothing(t *testing.T) {
	d := createDeployment(t, databasetest.CreateURL(t))
	node := d.startNode(t)
	load := prepareTraffic(t, d, messageCount, shortBodyLength).start()
	load.waitForAcknowledged(messageCount / 3)

	require.Zero(t, node.Stop(t, syscall.SIGTERM))
	node.Start(t)

	load.requireConvergence()
}
