// Package voicecarrier is a voice carrier and its customers' phones. It is the far end of the server's
// SIP trunk, over TLS and SRTP on loopback, and is driven through HTTP.
package voicecarrier

import (
	"errors"
	"log/slog"
	"slices"
	"sync"

	"github.com/google/uuid"

	"ringwell/internal/clock"
	"ringwell/internal/config"
	"ringwell/internal/media"
	"ringwell/internal/trunk"
)

// The values of Call.Direction and Call.State.
const (
	directionToCompany  = "to_company"
	directionToCustomer = "to_customer"

	stateRinging = "ringing"
	stateActive  = "active"
	stateEnded   = "ended"
)

// Call is a call as the customer's phone sees it.
type Call struct {
	ID             uuid.UUID    `json:"id"`
	Direction      string       `json:"direction"`
	CustomerNumber string       `json:"customerNumber"`
	CompanyNumber  string       `json:"companyNumber"`
	CallerName     string       `json:"callerName"`
	State          string       `json:"state"`
	EndReason      trunk.Reason `json:"endReason"`
	ReceivedDigits string       `json:"receivedDigits"`
	// Frequencies are the tones of the last listeningWindow, strongest first. HeardFrequencies are all so far.
	Frequencies      []int `json:"frequencies"`
	HeardFrequencies []int `json:"heardFrequencies"`
	// Offer is the outstanding offer to the browser, for a call that uses its audio.
	Offer *Offer `json:"offer"`

	toneHz       int
	browserLegID uuid.UUID
}

// Offer is an SDP offer of the carrier's media engine.
type Offer struct {
	ID  int    `json:"id"`
	SDP string `json:"sdp"`
}

// Carrier holds every call since it started.
type Carrier struct {
	engine    *media.Engine
	trunk     *trunk.Trunk
	logger    *slog.Logger
	listeners sync.WaitGroup

	mutex sync.Mutex
	calls []*Call
}

// Start listens on settings.ListenAddress and sends its calls to settings.Address.
func Start(settings config.Trunk, logger *slog.Logger) (*Carrier, error) {
	carrier := &Carrier{logger: logger}
	// The handlers wait for the mutex, so that none runs before both fields are set.
	carrier.mutex.Lock()
	defer carrier.mutex.Unlock()
	var err error
	carrier.engine, err = media.NewEngine(media.Options{
		Settings: config.Media{ListenIP: settings.ListenAddress.Addr()}, Logger: logger, OnEvent: carrier.handleMediaEvent,
	})
	if err != nil {
		return nil, err
	}
	carrier.trunk, err = trunk.New(trunk.Options{
		Settings: settings, Engine: carrier.engine, Logger: logger, Clock: clock.System{}, OnEvent: carrier.handleTrunkEvent,
	})
	if err != nil {
		return nil, errors.Join(err, carrier.engine.Close())
	}
	return carrier, nil
}

// Close hangs up every call.
func (c *Carrier) Close() error {
	err := c.trunk.Close()
	c.listeners.Wait()
	return errors.Join(err, c.engine.Close())
}

func (c *Carrier) handleTrunkEvent(event trunk.Event) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if incoming, isIncoming := event.(trunk.Incoming); isIncoming {
		c.addCall(&Call{
			ID: incoming.LegID, Direction: directionToCustomer, CustomerNumber: incoming.To, CompanyNumber: incoming.From, CallerName: incoming.FromName,
		})
		c.trunk.Ring(incoming.LegID)
	}
	call := c.findCall(event.GetLegID())
	if call == nil {
		return
	}
	switch event := event.(type) {
	case trunk.Answered:
		c.activateCall(call)
	case trunk.Ended:
		call.State, call.EndReason, call.Frequencies, call.Offer = stateEnded, event.Reason, []int{}, nil
		c.engine.CloseLeg(call.browserLegID)
	}
}

func (c *Carrier) handleMediaEvent(event media.Event) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	call := c.findCall(event.GetLegID())
	if call == nil || call.State == stateEnded {
		return
	}
	switch event := event.(type) {
	case media.Offer:
		call.Offer = &Offer{ID: event.OfferID, SDP: event.SDP}
	case media.DigitReceived:
		call.ReceivedDigits += event.Digit
	case media.ClipFinished:
		c.playTone(call)
	}
}

func (c *Carrier) addCall(call *Call) {
	call.State, call.Frequencies, call.HeardFrequencies = stateRinging, []int{}, []int{}
	c.calls = append(c.calls, call)
}

// findCall accepts the id of either leg of a call.
func (c *Carrier) findCall(legID uuid.UUID) *Call {
	index := slices.IndexFunc(c.calls, func(call *Call) bool { return call.ID == legID || call.browserLegID == legID && legID != uuid.Nil })
	if index < 0 {
		return nil
	}
	return c.calls[index]
}
