// Package mm4 exchanges multimedia messages with a carrier over MM4 (3GPP TS 23.140), which is
// SMTP with X-Mms headers.
package mm4

import (
	"strings"
	"time"
)

// MessageType is a value of X-Mms-Message-Type.
type MessageType string

// The message types that are sent or understood.
const (
	ForwardRequest         MessageType = "MM4_forward.REQ"
	ForwardResponse        MessageType = "MM4_forward.RES"
	DeliveryReportRequest  MessageType = "MM4_delivery_report.REQ"
	DeliveryReportResponse MessageType = "MM4_delivery_report.RES"
)

// StatusOK is the status of a response that accepts its request.
const StatusOK = "Ok"

const (
	protocolVersion = "6.10.0"
	numberSuffix    = "/TYPE=PLMN"
	systemUser      = "system-user"

	headerVersion          = "X-Mms-3GPP-MMS-Version"
	headerMessageType      = "X-Mms-Message-Type"
	headerTransactionID    = "X-Mms-Transaction-ID"
	headerMessageID        = "X-Mms-Message-ID"
	headerAckRequest       = "X-Mms-Ack-Request"
	headerOriginatorSystem = "X-Mms-Originator-System"
	headerRequestStatus    = "X-Mms-Request-Status-Code"
	headerDeliveryStatus   = "X-Mms-MM-Status-Code"
)

// Message is an MM4 request or response.
type Message struct {
	Type          MessageType
	TransactionID string
	MessageID     string
	// From and To are phone numbers in a request. In a delivery report, From is the original recipient.
	From string
	To   []string
	// ResponseAddress is the mail address that a request's response goes to, or empty if none is expected.
	ResponseAddress string
	// Status is the request status of a response, or the message status of a delivery report.
	Status      string
	Date        time.Time
	Text        string
	Attachments []Attachment
	// ContentError is why Decode left content out of Text and Attachments, or nil if it read everything.
	ContentError error
}

// Attachment is a picture or another media part.
type Attachment struct {
	Name        string
	ContentType string
	Content     []byte
}

// NewResponse returns the response that accepts request.
func NewResponse(request Message, now time.Time) Message {
	return Message{
		Type:          MessageType(strings.TrimSuffix(string(request.Type), ".REQ") + ".RES"),
		TransactionID: request.TransactionID,
		MessageID:     request.MessageID,
		To:            []string{request.ResponseAddress},
		Status:        StatusOK,
		Date:          now,
	}
}

// GetSystemAddress returns the mail address of the MM4 system at domain.
func GetSystemAddress(domain string) string {
	return systemUser + "@" + domain
}

// formatAddress returns the mail address of a number at domain. A mail address is returned unchanged.
func formatAddress(number, domain string) string {
	switch {
	case number == "":
		return GetSystemAddress(domain)
	case strings.Contains(number, "@"):
		return number
	default:
		return number + numberSuffix + "@" + domain
	}
}

// parseNumber accepts "+15551230000/TYPE=PLMN" with or without a domain, brackets or a display name.
// net/mail cannot parse these, since MM4 headers may omit the domain.
func parseNumber(address string) string {
	address = removeBrackets(address)
	if index := strings.IndexAny(address, "/@"); index >= 0 {
		address = address[:index]
	}
	return cleanText(strings.Trim(address, `" `))
}

func removeBrackets(address string) string {
	if index := strings.LastIndexByte(address, '<'); index >= 0 {
		address, _, _ = strings.Cut(address[index+1:], ">")
	}
	return strings.TrimSpace(address)
}

// cleanText returns text that PostgreSQL can store.
func cleanText(text string) string {
	return strings.ReplaceAll(strings.ToValidUTF8(text, "\uFFFD"), "\x00", "")
}
