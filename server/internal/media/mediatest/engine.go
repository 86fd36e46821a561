package mediatest

import (
	"errors"
	"log/slog"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/media"
)

// Engine is a media engine that relays its offers to test phones.
type Engine struct {
	*media.Engine
	Events EventLog[media.Event]
	t      testing.TB

	mutex  sync.Mutex
	phones map[uuid.UUID]*Phone
}

// Leg is a phone and its leg.
type Leg struct {
	*Phone
	ID uuid.UUID
}

// StartEngine returns an engine on loopback that is closed when the test ends.
func StartEngine(t testing.TB) *Engine {
	t.Helper()
	engine := &Engine{t: t, phones: make(map[uuid.UUID]*Phone)}
	var err error
	engine.Engine, err = media.NewEngine(media.Options{Settings: NewSettings(), Logger: slog.New(slog.DiscardHandler), OnEvent: engine.handleEvent})
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, engine.Close()) })
	return engine
}

// ConnectPhone opens a leg to a new phone and waits until media flows.
func (e *Engine) ConnectPhone(options PhoneOptions) Leg {
	e.t.Helper()
	leg := e.OpenPhoneLeg(uuid.New(), options)
	e.Events.WaitFor(e.t, media.Connected{LegID: leg.ID})
	return leg
}

// OpenPhoneLeg opens legID to a new phone.
func (e *Engine) OpenPhoneLeg(legID uuid.UUID, options PhoneOptions) Leg {
	e.t.Helper()
	phone := NewPhone(e.t, options)
	e.mutex.Lock()
	e.phones[legID] = phone
	e.mutex.Unlock()
	e.OpenWebRTCLeg(legID)
	return Leg{Phone: phone, ID: legID}
}

// BridgeLegs puts legIDs into a new bridge and returns its id.
func (e *Engine) BridgeLegs(legIDs ...uuid.UUID) uuid.UUID {
	bridgeID := uuid.New()
	for _, legID := range legIDs {
		e.ConfigureLeg(legID, media.LegState{BridgeID: bridgeID})
	}
	return bridgeID
}

func (e *Engine) handleEvent(event media.Event) {
	defer e.Events.Append(event)
	e.mutex.Lock()
	phone := e.phones[event.GetLegID()]
	e.mutex.Unlock()
	offer, isOffer := event.(media.Offer)
	if !isOffer || phone == nil {
		return
	}
	answer, err := phone.HandleOffer(offer.SDP)
	if err == nil {
		err = e.ApplyAnswer(offer.LegID, offer.OfferID, answer)
	}
	if e.t.Context().Err() == nil && !errors.Is(err, media.ErrUnknownLeg) {
		assert.NoError(e.t, err)
	}
}
