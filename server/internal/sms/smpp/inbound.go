package smpp

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/linxGnu/gosmpp/data"
	"github.com/linxGnu/gosmpp/pdu"
)

const handlerTimeout = 15 * time.Second

// ErrRefused marks a Handler error that a retransmission cannot fix.
var ErrRefused = errors.New("deliver_sm is refused")

// Handler stores what the carrier delivers, one PDU at a time. A PDU is acknowledged only after its
// method returns nil. After an error other than ErrRefused, the carrier is asked to send it again.
type Handler interface {
	HandleSegment(ctx context.Context, segment Segment) error
	HandleReceipt(ctx context.Context, receipt Receipt) error
}

func (s *Session) readPackets() error {
	reader := bufio.NewReader(s.connection)
	for {
		packet, err := ReadPacket(reader)
		switch {
		case err != nil:
			return err
		case packet.IsResponse():
			s.routeResponse(packet)
		case packet.CommandID == data.DELIVER_SM:
			s.write(EncodeResponse(packet.Header, s.acceptDelivery(packet), ""))
		case packet.CommandID == data.ENQUIRE_LINK:
			s.write(EncodeResponse(packet.Header, data.ESME_ROK))
		case packet.CommandID == data.UNBIND:
			s.write(EncodeResponse(packet.Header, data.ESME_ROK))
			return errors.New("carrier sent unbind")
		case packet.CommandID != data.ALERT_NOTIFICATION:
			s.logger.Warn("refusing unsupported SMPP command", "commandId", packet.CommandID.String())
			s.write(EncodeResponse(pdu.Header{SequenceNumber: packet.SequenceNumber}, data.ESME_RINVCMDID))
		}
	}
}

func (s *Session) acceptDelivery(packet Packet) data.CommandStatusType {
	ctx, cancel := context.WithTimeout(context.Background(), handlerTimeout)
	defer cancel()
	switch err := dispatchDelivery(ctx, packet, s.handler); {
	case err == nil:
		return data.ESME_ROK
	case errors.Is(err, ErrRefused):
		s.logger.Warn("refusing deliver_sm", "sequenceNumber", packet.SequenceNumber, "error", err)
		return data.ESME_RX_P_APPN
	default:
		s.logger.Error("deferring deliver_sm", "sequenceNumber", packet.SequenceNumber, "error", err)
		return data.ESME_RX_T_APPN
	}
}

func dispatchDelivery(ctx context.Context, packet Packet, handler Handler) error {
	removeMessageClass(packet.content[headerBytes:])
	decoded, err := packet.Decode()
	delivery, ok := decoded.(*pdu.DeliverSM)
	if !ok {
		return errors.Join(ErrRefused, err)
	}
	if IsReceipt(delivery) {
		receipt, err := ParseReceipt(delivery)
		if err != nil {
			return fmt.Errorf("%w: %w", ErrRefused, err)
		}
		return handler.HandleReceipt(ctx, receipt)
	}
	segment, err := ParseSegment(delivery.SourceAddr, delivery.DestAddr, delivery.EsmClass, delivery.Message, delivery.OptionalParameters)
	if err != nil {
		return fmt.Errorf("%w: %w", ErrRefused, err)
	}
	return handler.HandleSegment(ctx, segment)
}
