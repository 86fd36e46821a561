package calltest

import (
	"log/slog"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ringwell/internal/clock"
	"ringwell/internal/config"
	"ringwell/internal/media/mediatest"
	"ringwell/internal/trunk"
)

// Carrier is the other end of the server's trunk. Its methods take the carrier's own leg ids.
type Carrier struct {
	*trunk.Trunk
	Engine *mediatest.Engine
	Events mediatest.EventLog[trunk.Event]

	incomingCount int
}

func startCarrier(t testing.TB, settings config.Trunk) *Carrier {
	t.Helper()
	carrier := &Carrier{Engine: mediatest.StartEngine(t)}
	var err error
	carrier.Trunk, err = trunk.New(trunk.Options{
		Settings: settings, Engine: carrier.Engine.Engine, Logger: slog.New(slog.DiscardHandler), Clock: clock.System{}, OnEvent: carrier.Events.Append,
	})
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, carrier.Close()) })
	return carrier
}

// CallCompany calls companyNumber from CustomerNumber.
func (c *Carrier) CallCompany(companyNumber string) uuid.UUID {
	legID := uuid.New()
	c.Dial(legID, trunk.DialRequest{From: CustomerNumber, To: companyNumber})
	return legID
}

// WaitForCall returns the next call that the server places.
func (c *Carrier) WaitForCall(t testing.TB) trunk.Incoming {
	t.Helper()
	c.incomingCount++
	return mediatest.WaitForEvents[trunk.Incoming](t, &c.Events, c.incomingCount)[c.incomingCount-1]
}

// ConnectPhone attaches a phone that plays CustomerToneHz to legID.
func (c *Carrier) ConnectPhone(legID uuid.UUID) *mediatest.Phone {
	phoneLeg := c.Engine.ConnectPhone(mediatest.PhoneOptions{ToneHz: CustomerToneHz})
	c.Engine.BridgeLegs(legID, phoneLeg.ID)
	return phoneLeg.Phone
}
