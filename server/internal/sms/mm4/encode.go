package mm4

import (
	"bytes"
	"errors"
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/emersion/go-message"
)

// Encode returns the mail that carries m from the system at localDomain to the one at remoteDomain.
func Encode(m Message, localDomain, remoteDomain string) ([]byte, error) {
	header := createHeader(m, localDomain, remoteDomain)
	var output bytes.Buffer
	var err error
	if m.Type == ForwardRequest {
		err = writeMultipart(&output, header, m)
	} else {
		header.SetContentType("text/plain", nil)
		_, err = message.CreateWriter(&output, header)
	}
	if err != nil {
		return nil, fmt.Errorf("encode %s: %w", m.Type, err)
	}
	return output.Bytes(), nil
}

func createHeader(m Message, localDomain, remoteDomain string) message.Header {
	recipients := make([]string, len(m.To))
	for index, number := range m.To {
		recipients[index] = formatAddress(number, remoteDomain)
	}
	var header message.Header
	header.Set(headerVersion, protocolVersion)
	header.Set(headerMessageType, string(m.Type))
	header.Set(headerTransactionID, strconv.Quote(m.TransactionID))
	header.Set(headerMessageID, strconv.Quote(m.MessageID))
	header.Set("From", formatAddress(m.From, localDomain))
	header.Set("To", strings.Join(recipients, ", "))
	header.Set("Sender", GetSystemAddress(localDomain))
	header.Set("Date", m.Date.Format(time.RFC1123Z))
	switch m.Type {
	case ForwardRequest:
		header.Set("X-Mms-Message-Class", "Personal")
		header.Set("X-Mms-Delivery-Report", "Yes")
	case DeliveryReportRequest:
		header.Set(headerDeliveryStatus, m.Status)
	default:
		header.Set(headerRequestStatus, m.Status)
	}
	if m.ResponseAddress != "" {
		header.Set(headerAckRequest, "Yes")
		header.Set(headerOriginatorSystem, m.ResponseAddress)
	}
	return header
}

func writeMultipart(output *bytes.Buffer, header message.Header, m Message) error {
	header.SetContentType("multipart/mixed", nil)
	writer, err := message.CreateWriter(output, header)
	if err != nil {
		return err
	}
	for _, attachment := range m.Attachments {
		var partHeader message.Header
		partHeader.Set("Content-Type", attachment.ContentType)
		partHeader.SetContentDisposition("attachment", map[string]string{"filename": attachment.Name})
		err = errors.Join(err, writePart(writer, partHeader, attachment.Content))
	}
	if m.Text != "" {
		var partHeader message.Header
		partHeader.SetContentType("text/plain", map[string]string{"charset": "utf-8"})
		err = errors.Join(err, writePart(writer, partHeader, []byte(m.Text)))
	}
	return errors.Join(err, writer.Close())
}

func writePart(writer *message.Writer, header message.Header, content []byte) error {
	header.Set("Content-Transfer-Encoding", "base64")
	part, err := writer.CreatePart(header)
	if err != nil {
		return err
	}
	_, err = part.Write(content)
	return errors.Join(err, part.Close())
}
