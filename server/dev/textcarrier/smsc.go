package textcarrier

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	mathrand "math/rand/v2"
	"net"
	"time"

	"github.com/linxGnu/gosmpp/data"
	"github.com/linxGnu/gosmpp/pdu"

	"ringwell/internal/sms/smpp"
)

const responseTimeout = 30 * time.Second

type partialTextKey struct {
	from, to  string
	reference int
}

type partialText struct {
	contents          [][]byte
	carrierMessageIDs []string
}

func (c *Carrier) acceptSMPP() {
	for {
		connection, err := c.smppListener.Accept()
		if err != nil {
			return
		}
		c.goroutines.Go(func() {
			defer c.closeSocket(connection)
			if c.replaceConnection(connection) {
				c.logger.Debug("SMPP connection ended", "error", c.serveSMPP(connection))
			}
		})
	}
}

// replaceConnection closes the previous connection, since the account allows one bind. It reports false during an outage.
func (c *Carrier) replaceConnection(connection net.Conn) bool {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.connection != nil {
		c.closeSocket(c.connection)
	}
	c.connection = connection
	return !c.isDown
}

func (c *Carrier) serveSMPP(connection net.Conn) error {
	for {
		packet, err := smpp.ReadPacket(connection)
		switch {
		case err != nil:
		case packet.IsResponse():
			c.routeResponse(packet.Header)
		case packet.CommandID == data.SUBMIT_SM:
			err = c.answerSubmission(connection, packet)
		case packet.CommandID == data.BIND_TRANSCEIVER:
			_, err = connection.Write(smpp.EncodeResponse(packet.Header, data.ESME_ROK, carrierDomain))
		default:
			_, err = connection.Write(smpp.EncodeResponse(packet.Header, data.ESME_ROK))
		}
		if err != nil {
			return err
		}
	}
}

func (c *Carrier) answerSubmission(connection net.Conn, packet smpp.Packet) error {
	decoded, err := packet.Decode()
	if err != nil {
		return err
	}
	request := decoded.(*pdu.SubmitSM)
	segment, err := smpp.ParseSegment(request.SourceAddr, request.DestAddr, request.EsmClass, request.Message, request.OptionalParameters)
	if err != nil {
		return err
	}
	outcome := c.getOutcome(segment.To)
	if status, isRefused := map[Outcome]data.CommandStatusType{Rejected: data.ESME_RINVDSTADR, Throttled: data.ESME_RTHROTTLED}[outcome]; isRefused {
		_, err := connection.Write(smpp.EncodeResponse(packet.Header, status))
		return err
	}
	carrierMessageID := rand.Text()
	if err := c.recordSegment(segment, carrierMessageID); err != nil || outcome == Unanswered {
		return err
	}
	output := smpp.EncodeResponse(packet.Header, data.ESME_ROK, carrierMessageID)
	if state, hasReceipt := map[Outcome]string{Delivered: "DELIVRD", Undelivered: "UNDELIV"}[outcome]; hasReceipt {
		output = append(output, smpp.Encode(NewReceipt(carrierMessageID, state))...)
	}
	_, err = connection.Write(output)
	return err
}

// recordSegment relies on the server sending a text's segments in order.
func (c *Carrier) recordSegment(segment smpp.Segment, carrierMessageID string) error {
	key := partialTextKey{segment.From, segment.To, segment.Reference}
	c.mutex.Lock()
	if segment.Number == 1 || c.partialTexts[key] == nil {
		c.partialTexts[key] = &partialText{}
	}
	partial := c.partialTexts[key]
	partial.contents = append(partial.contents, segment.Content)
	partial.carrierMessageIDs = append(partial.carrierMessageIDs, carrierMessageID)
	c.mutex.Unlock()
	if segment.Number < segment.Total {
		return nil
	}
	body, err := smpp.DecodeText(segment.DataCoding, partial.contents...)
	c.recordText(Text{From: segment.From, To: []string{segment.To}, Body: body, CarrierMessageIDs: partial.carrierMessageIDs})
	return err
}

// NewReceipt returns a delivery receipt. state is a word of the receipt's text, such as DELIVRD.
func NewReceipt(carrierMessageID, state string) *pdu.DeliverSM {
	receipt := pdu.NewDeliverSM().(*pdu.DeliverSM)
	receipt.EsmClass = data.SM_SMSC_DLV_RCPT_TYPE
	receipt.RegisterOptionalParam(pdu.Field{Tag: pdu.TagMessagePayload, Data: fmt.Appendf(nil, "id:%s stat:%s err:000", carrierMessageID, state)})
	return receipt
}

// NewDeliveries returns the deliver_sm of each segment of a customer's text.
func NewDeliveries(from, to, body string, reference byte) ([]*pdu.DeliverSM, error) {
	segments, splitError := smpp.SplitText(body, reference)
	source, sourceError := smpp.EncodeAddress(from)
	destination, destinationError := smpp.EncodeAddress(to)
	deliveries := make([]*pdu.DeliverSM, len(segments))
	for index, segment := range segments {
		delivery := pdu.NewDeliverSM().(*pdu.DeliverSM)
		delivery.SourceAddr, delivery.DestAddr, delivery.Message = source, destination, segment
		if len(segments) > 1 {
			delivery.EsmClass |= data.SM_UDH_GSM
		}
		deliveries[index] = delivery
	}
	return deliveries, errors.Join(splitError, sourceError, destinationError)
}

func (c *Carrier) sendSegments(ctx context.Context, text Text) error {
	deliveries, err := NewDeliveries(text.From, text.To[0], text.Body, byte(mathrand.Uint32()))
	for _, delivery := range deliveries {
		if err == nil {
			err = c.SendPDU(ctx, smpp.Encode(delivery))
		}
	}
	return err
}

// SendPDU writes a request to the bound server and waits for the response. A refusal is an smpp.StatusError.
func (c *Carrier) SendPDU(ctx context.Context, encoded []byte) error {
	responses := make(chan pdu.Header, 1)
	c.mutex.Lock()
	connection := c.connection
	c.pendingResponses[pdu.ParseHeader([16]byte(encoded)).SequenceNumber] = responses
	c.mutex.Unlock()
	if connection == nil {
		return errors.New("server has not bound yet")
	}
	if _, err := connection.Write(encoded); err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, responseTimeout)
	defer cancel()
	select {
	case <-ctx.Done():
		return ctx.Err()
	case response := <-responses:
		if response.CommandStatus != data.ESME_ROK {
			return smpp.StatusError{Status: response.CommandStatus}
		}
		return nil
	}
}

func (c *Carrier) routeResponse(response pdu.Header) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if responses, ok := c.pendingResponses[response.SequenceNumber]; ok {
		delete(c.pendingResponses, response.SequenceNumber)
		responses <- response
	}
}
