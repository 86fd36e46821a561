// Package trunk makes and takes outside calls over a SIP trunk. Their audio is an RTP leg of the media engine.
package trunk

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"maps"
	"net/netip"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"ringwell/internal/clock"
	"ringwell/internal/config"
	"ringwell/internal/eventqueue"
	"ringwell/internal/media"
)

// shutdownTimeout is how long Close waits for the carrier to confirm that calls have ended.
const shutdownTimeout = 2 * time.Second

var errTrunkFull = errors.New("SIP_MAX_CALLS calls are in progress")

// Options are the dependencies of a Trunk.
type Options struct {
	Settings config.Trunk
	Engine   *media.Engine
	Logger   *slog.Logger
	// Clock measures SIP_MAX_CALL_DURATION. The protocol timers follow the system.
	Clock clock.Clock
	// OnEvent receives events in order on one goroutine. It may call any Trunk method except Close.
	OnEvent func(Event)
}

// Trunk is the link to one carrier. Its methods are safe for concurrent use, wait for no network I/O,
// and ignore a legID that has ended.
type Trunk struct {
	settings config.Trunk
	engine   *media.Engine
	logger   *slog.Logger
	clock    clock.Clock
	agent    *userAgent
	events   *eventqueue.Queue[Event]

	// signalingContext outlives the calls, whose CANCEL or BYE is sent after they end.
	signalingContext context.Context
	// closeSignaling cancels signalingContext and closes the agent, once.
	closeSignaling func() error
	callWorkers    sync.WaitGroup
	registrar      sync.WaitGroup

	mutex         sync.Mutex
	callsByLegID  map[uuid.UUID]*call
	callsByDialog map[string]*call
	isClosed      bool
}

// New listens for the carrier and, if the settings have a username, keeps a registration in the background.
func New(options Options) (*Trunk, error) {
	agent, err := newUserAgent(options.Settings, options.Logger)
	if err != nil {
		return nil, err
	}
	trunk := &Trunk{
		settings:      options.Settings,
		engine:        options.Engine,
		logger:        options.Logger,
		clock:         options.Clock,
		agent:         agent,
		events:        eventqueue.New(options.OnEvent),
		callsByLegID:  make(map[uuid.UUID]*call),
		callsByDialog: make(map[string]*call),
	}
	signalingContext, cancel := context.WithCancel(context.Background())
	trunk.signalingContext = signalingContext
	trunk.closeSignaling = sync.OnceValue(func() error {
		cancel()
		return agent.close()
	})
	trunk.registerHandlers()
	agent.serve()
	if trunk.settings.Username != "" && !trunk.settings.SkipsRegistration {
		trunk.registrar.Go(trunk.maintainRegistration)
	}
	return trunk, nil
}

// GetListenAddress returns the address on which the trunk receives signaling.
func (t *Trunk) GetListenAddress() netip.AddrPort {
	return t.agent.listenAddress
}

// Close hangs up every call and stops listening.
func (t *Trunk) Close() error {
	t.mutex.Lock()
	t.isClosed = true
	calls := slices.Collect(maps.Values(t.callsByLegID))
	t.mutex.Unlock()
	for _, call := range calls {
		call.end(ReasonUnavailable)
	}
	timer := time.AfterFunc(shutdownTimeout, func() {
		t.logger.Warn("close SIP trunk before the carrier confirmed every hang-up", "error", t.closeSignaling())
	})
	t.callWorkers.Wait()
	timer.Stop()
	err := t.closeSignaling()
	t.registrar.Wait()
	t.events.Close()
	return err
}

// Ring tells the caller of an inbound call that it is alerting.
func (t *Trunk) Ring(legID uuid.UUID) {
	if call := t.findCall(legID); call != nil {
		sendSignal(call.ringRequests)
	}
}

// Answer accepts an inbound call.
func (t *Trunk) Answer(legID uuid.UUID) {
	if call := t.findCall(legID); call != nil {
		sendSignal(call.answerRequests)
	}
}

// Reject ends a call for reason, which selects the response to an inbound call that is not yet answered.
func (t *Trunk) Reject(legID uuid.UUID, reason Reason) {
	if call := t.findCall(legID); call != nil {
		call.end(reason)
	}
}

// HangUp ends a call in any state.
func (t *Trunk) HangUp(legID uuid.UUID) {
	t.Reject(legID, ReasonHungUp)
}

// openCall opens the media leg of a new call. The caller must invoke call.finishSignaling.
func (t *Trunk) openCall(legID uuid.UUID) (*call, error) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	if t.isClosed {
		return nil, errors.New("the trunk is closed")
	}
	if len(t.callsByLegID) >= t.settings.MaxCalls {
		return nil, errTrunkFull
	}
	conn, err := listenRTP(t.settings)
	if err != nil {
		return nil, err
	}
	session, err := t.engine.OpenRTPLeg(legID, conn)
	if err != nil {
		return nil, errors.Join(fmt.Errorf("open media leg: %w", err), conn.Close())
	}
	rtpAddress := netip.AddrPortFrom(t.agent.publicIP, getAddrPort(conn.LocalAddr()).Port())
	call := newCall(t, legID, newNegotiation(session, rtpAddress, !t.settings.IsEncryptionDisabled))
	t.callsByLegID[legID] = call
	t.callWorkers.Add(1)
	return call, nil
}

func (t *Trunk) findCall(legID uuid.UUID) *call {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	return t.callsByLegID[legID]
}

// sendSignal marks a channel of capacity 1 as pending, without blocking.
func sendSignal(signals chan<- struct{}) {
	select {
	case signals <- struct{}{}:
	default:
	}
}
