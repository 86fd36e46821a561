// Package textcarrier is a stand-in texting carrier for development and tests.
// It speaks SMPP and MM4 on loopback, and keeps its traffic in memory.
package textcarrier

import (
	"context"
	"errors"
	"io"
	"log/slog"
	"net"
	"net/netip"
	"slices"
	"sync"
	"time"

	"github.com/linxGnu/gosmpp/pdu"

	"ringwell/internal/config"
	"ringwell/internal/sms/mm4"
)

const (
	carrierDomain   = "carrier.test"
	serverDomain    = "ringwell.test"
	loopbackAnyPort = "127.0.0.1:0"
)

var loopbackNetworks = []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8")}

// Outcome is what the carrier does with a text to a customer.
type Outcome string

// The values of Outcome. A customer has Delivered until SetOutcome changes it.
const (
	Delivered Outcome = "delivered"
	// Undelivered accepts the text, then reports a failure.
	Undelivered Outcome = "undelivered"
	// Rejected refuses the customer's number.
	Rejected Outcome = "rejected"
	// Pending accepts the text and sends no receipt.
	Pending Outcome = "pending"
	// Throttled asks the server to retry.
	Throttled Outcome = "throttled"
	// Unanswered takes an SMS and never responds.
	Unanswered Outcome = "unanswered"
)

// Text is a complete text that passed through the carrier.
type Text struct {
	ID             int
	IsFromCustomer bool
	IsMMS          bool
	From           string
	To             []string
	// Participants are the numbers in the header of an MMS, which may exceed To.
	Participants []string
	Body         string
	Pictures     []mm4.Attachment
	SentAt       time.Time
	// CarrierMessageIDs has one element per segment.
	CarrierMessageIDs []string
}

// Carrier is a running stand-in carrier.
type Carrier struct {
	logger       *slog.Logger
	smppListener net.Listener
	mm4Listener  net.Listener
	stop         context.CancelFunc
	goroutines   sync.WaitGroup

	mutex            sync.Mutex
	isDown           bool
	outcomes         map[string]Outcome
	texts            []Text
	mm4Responses     []mm4.Message
	serverMM4Address string
	connection       net.Conn
	pendingResponses map[int32]chan pdu.Header
	partialTexts     map[partialTextKey]*partialText
}

// Start starts a Carrier on free ports. The caller must Close it.
func Start(logger *slog.Logger) (*Carrier, error) {
	smppListener, smppError := net.Listen("tcp", loopbackAnyPort)
	mm4Listener, mm4Error := net.Listen("tcp", loopbackAnyPort)
	if err := errors.Join(smppError, mm4Error); err != nil {
		return nil, err
	}
	ctx, stop := context.WithCancel(context.Background())
	c := &Carrier{
		logger: logger, smppListener: smppListener, mm4Listener: mm4Listener, stop: stop,
		outcomes: map[string]Outcome{}, pendingResponses: map[int32]chan pdu.Header{}, partialTexts: map[partialTextKey]*partialText{},
	}
	relay := &mm4.Server{Domain: carrierDomain, AllowedNetworks: loopbackNetworks, Logger: logger, Handle: c.handleMM4}
	c.goroutines.Go(func() { relay.Serve(ctx, mm4Listener) })
	c.goroutines.Go(c.acceptSMPP)
	return c, nil
}

// Configure points settings at the carrier. Call SetServerMM4Address once the server listens.
func (c *Carrier) Configure(settings *config.SMSConfig) {
	settings.SMPPAddress, settings.SMPPSystemID, settings.SMPPUsesTLS = c.smppListener.Addr().String(), "ringwell", false
	settings.SMPPSegmentsPerSecond = 1000
	settings.MM4RelayAddress, settings.MM4ListenAddress, settings.MM4UsesTLS = c.mm4Listener.Addr().String(), loopbackAnyPort, false
	settings.MM4Domain, settings.MM4CarrierDomain, settings.MM4CarrierNetworks = serverDomain, carrierDomain, loopbackNetworks
}

// Close stops the carrier and waits for its goroutines.
func (c *Carrier) Close() {
	c.stop()
	c.closeSocket(c.smppListener)
	c.SetDown(true)
	c.goroutines.Wait()
}

// SetDown starts or ends an outage, in which SMPP connections are dropped and MM4 mail is deferred.
func (c *Carrier) SetDown(isDown bool) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.isDown = isDown
	if isDown && c.connection != nil {
		c.closeSocket(c.connection)
	}
}

// SetOutcome sets what happens to later texts to the customer at number.
func (c *Carrier) SetOutcome(number string, outcome Outcome) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.outcomes[number] = outcome
}

// ListTexts returns the texts in which number takes part, oldest first.
func (c *Carrier) ListTexts(number string) []Text {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return slices.DeleteFunc(slices.Clone(c.texts), func(text Text) bool { return text.From != number && !slices.Contains(text.To, number) })
}

// GetText returns the text with the given ID.
func (c *Carrier) GetText(id int) (text Text, isFound bool) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if id < 0 || id >= len(c.texts) {
		return Text{}, false
	}
	return c.texts[id], true
}

// SendText sends a customer's text to the server, and returns when the server has stored it.
// Several recipients or a picture make it an MMS.
func (c *Carrier) SendText(ctx context.Context, text Text) (err error) {
	text.IsFromCustomer, text.IsMMS = true, len(text.To) != 1 || len(text.Pictures) > 0
	if text.IsMMS {
		err = c.sendMultimedia(ctx, text)
	} else {
		err = c.sendSegments(ctx, text)
	}
	if err == nil {
		c.recordText(text)
	}
	return err
}

func (c *Carrier) recordText(text Text) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	text.ID, text.SentAt = len(c.texts), time.Now().UTC()
	c.texts = append(c.texts, text)
}

func (c *Carrier) getOutcome(number string) Outcome {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.isDown {
		return Throttled
	}
	if outcome, ok := c.outcomes[number]; ok {
		return outcome
	}
	return Delivered
}

func (c *Carrier) closeSocket(closer io.Closer) {
	if err := closer.Close(); err != nil {
		c.logger.Debug("close carrier socket", "error", err)
	}
}
