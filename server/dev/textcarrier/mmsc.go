package textcarrier

import (
	"context"
	"crypto/rand"
	"errors"
	"slices"
	"time"

	"ringwell/internal/sms/mm4"
)

var reportStatusByOutcome = map[Outcome]string{Delivered: "Retrieved", Undelivered: "Unreachable", Rejected: "Rejected"}

// SetServerMM4Address tells the carrier where the server receives MM4 mail.
func (c *Carrier) SetServerMM4Address(address string) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.serverMM4Address = address
}

// ListMM4Responses returns the responses that the server has sent to the carrier's requests.
func (c *Carrier) ListMM4Responses() []mm4.Message {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return slices.Clone(c.mm4Responses)
}

// SendMM4 sends message to the server, with its To as the envelope.
func (c *Carrier) SendMM4(ctx context.Context, message mm4.Message) error {
	c.mutex.Lock()
	client := mm4.Client{Address: c.serverMM4Address, LocalDomain: carrierDomain, RemoteDomain: serverDomain}
	c.mutex.Unlock()
	_, err := client.Send(ctx, message, message.To, func() error { return nil })
	return err
}

func (c *Carrier) sendMultimedia(ctx context.Context, text Text) error {
	return c.SendMM4(ctx, mm4.Message{
		Type: mm4.ForwardRequest, TransactionID: rand.Text(), MessageID: rand.Text(), From: text.From, To: text.To,
		ResponseAddress: mm4.GetSystemAddress(carrierDomain), Date: time.Now(), Text: text.Body, Attachments: text.Pictures,
	})
}

func (c *Carrier) handleMM4(_ context.Context, message mm4.Message, recipients []string) error {
	if message.Type != mm4.ForwardRequest {
		c.mutex.Lock()
		defer c.mutex.Unlock()
		c.mm4Responses = append(c.mm4Responses, message)
		return nil
	}
	if slices.ContainsFunc(recipients, func(recipient string) bool { return c.getOutcome(recipient) == Throttled }) {
		return errors.New("stand-in carrier is down or throttling")
	}
	c.recordText(Text{
		IsMMS: true, From: message.From, To: recipients, Participants: message.To, Body: message.Text,
		Pictures: message.Attachments, CarrierMessageIDs: []string{message.MessageID},
	})
	for _, recipient := range recipients {
		if status, hasReport := reportStatusByOutcome[c.getOutcome(recipient)]; hasReport {
			c.goroutines.Go(func() { c.sendDeliveryReport(message, recipient, status) })
		}
	}
	return nil
}

func (c *Carrier) sendDeliveryReport(request mm4.Message, recipient, status string) {
	err := c.SendMM4(context.Background(), mm4.Message{
		Type: mm4.DeliveryReportRequest, TransactionID: rand.Text(), MessageID: request.MessageID,
		From: recipient, To: []string{request.From}, Status: status, Date: time.Now(),
	})
	if err != nil {
		c.logger.Warn("send MM4 delivery report", "error", err)
	}
}
