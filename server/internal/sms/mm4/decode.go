package mm4

import (
	"cmp"
	"fmt"
	"io"
	"regexp"
	"strings"

	"github.com/emersion/go-message"
	// Registers the character sets in which phones send text parts.
	_ "github.com/emersion/go-message/charset"
)

const (
	maxPartCount = 50
	maxTextBytes = 64 << 10
	// layoutContentType is the slide layout that phones add. It holds no content of its own.
	layoutContentType = "application/smil"
)

// addressPattern matches one entry of an address list, whose display name may hold a quoted comma.
var addressPattern = regexp.MustCompile(`(?:"[^"]*"|[^,"])+`)

// Decode parses the mail in reader. Several text parts are joined with line breaks.
func Decode(reader io.Reader) (Message, error) {
	entity, err := message.Read(reader)
	if err != nil {
		return Message{}, fmt.Errorf("parse mail header: %w", err)
	}
	decoded := decodeHeader(entity.Header)
	if decoded.Type == "" || decoded.MessageID == "" {
		return Message{}, fmt.Errorf("%s and %s are required", headerMessageType, headerMessageID)
	}
	if len(decoded.To) > maxRecipientCount {
		return Message{}, fmt.Errorf("header has more than %d recipients", maxRecipientCount)
	}
	if decoded.Type != ForwardRequest {
		return decoded, nil
	}
	partCount := 0
	err = entity.Walk(func(_ []int, part *message.Entity, err error) error {
		if partCount++; partCount > maxPartCount {
			return fmt.Errorf("mail has more than %d parts", maxPartCount)
		}
		if err != nil {
			return err
		}
		return decoded.addPart(part)
	})
	if err != nil {
		return Message{}, fmt.Errorf("parse MIME part %d: %w", partCount, err)
	}
	return decoded, nil
}

func decodeHeader(header message.Header) Message {
	getValue := func(key string) string { return cleanText(strings.Trim(header.Get(key), `" `)) }
	decoded := Message{
		Type:          parseMessageType(getValue(headerMessageType)),
		TransactionID: getValue(headerTransactionID),
		MessageID:     getValue(headerMessageID),
		From:          parseNumber(header.Get("From")),
		Status:        cmp.Or(getValue(headerDeliveryStatus), getValue(headerRequestStatus)),
	}
	recipients := strings.Join(append(header.Values("To"), header.Values("Cc")...), ",")
	for _, address := range addressPattern.FindAllString(recipients, -1) {
		if number := parseNumber(address); number != "" && !strings.Contains(number, ":") {
			decoded.To = append(decoded.To, number)
		}
	}
	if strings.EqualFold(getValue(headerAckRequest), "Yes") {
		decoded.ResponseAddress = removeBrackets(cmp.Or(header.Get(headerOriginatorSystem), header.Get("Sender")))
	}
	return decoded
}

func parseMessageType(value string) MessageType {
	for _, known := range []MessageType{ForwardRequest, ForwardResponse, DeliveryReportRequest, DeliveryReportResponse} {
		if strings.EqualFold(value, string(known)) {
			return known
		}
	}
	return MessageType(value)
}

func (m *Message) addPart(part *message.Entity) error {
	contentType, parameters, err := part.Header.ContentType()
	if err != nil || strings.HasPrefix(contentType, "multipart/") || contentType == layoutContentType {
		return err
	}
	content, err := io.ReadAll(part.Body)
	if err != nil {
		return fmt.Errorf("read content: %w", err)
	}
	if len(content) == 0 {
		return nil
	}
	if contentType == "text/plain" {
		text := strings.ReplaceAll(cleanText(string(content)), "\r\n", "\n")
		m.Text = strings.Trim(m.Text+"\n"+text, "\n")
		if len(m.Text) > maxTextBytes {
			return fmt.Errorf("text exceeds %d bytes", maxTextBytes)
		}
		return nil
	}
	name := cmp.Or(getDispositionFileName(part.Header), parameters["name"], part.Header.Get("Content-Location"), "attachment")
	m.Attachments = append(m.Attachments, Attachment{Name: cleanText(name), ContentType: contentType, Content: content})
	return nil
}

func getDispositionFileName(header message.Header) string {
	_, parameters, err := header.ContentDisposition()
	if err != nil {
		return "" // The header is optional.
	}
	return parameters["filename"]
}
