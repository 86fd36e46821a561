package mm4

import (
	"cmp"
	"errors"
	"fmt"
	"io"
	"net/http"
	"regexp"
	"strings"

	"github.com/emersion/go-message"
	// Registers the character sets in which phones send text parts.
	_ "github.com/emersion/go-message/charset"
)

const (
	maxMailBytes = 10 << 20
	maxPartCount = 50
	// maxTextBytes bounds Message.Text. A text part that does not fit becomes an attachment.
	maxTextBytes = 64 << 10
	// layoutContentType is the slide layout that phones add. It holds no content of its own.
	layoutContentType = "application/smil"
)

// addressPattern matches one entry of an address list, whose display name may hold a quoted comma.
var addressPattern = regexp.MustCompile(`(?:"[^"]*"|[^,"])+`)

// Decode parses the mail in reader. Several text parts are joined with line breaks.
// A refused mail is a lost text, so only an unusable header is an error. Malformed content, and
// content past maxMailBytes, is left out and reported in Message.ContentError.
func Decode(reader io.Reader) (Message, error) {
	entity, err := message.Read(http.MaxBytesReader(nil, io.NopCloser(reader), maxMailBytes))
	if err != nil && !message.IsUnknownCharset(err) && !message.IsUnknownEncoding(err) {
		return Message{}, fmt.Errorf("parse mail header: %w", err)
	}
	decoded := decodeHeader(entity.Header)
	if decoded.Type == "" || decoded.MessageID == "" {
		return Message{}, fmt.Errorf("%s and %s are required", headerMessageType, headerMessageID)
	}
	if len(decoded.To) > maxRecipientCount {
		// The envelope still names the local recipients.
		decoded.To = nil
	}
	if decoded.Type != ForwardRequest {
		return decoded, nil
	}
	if message.IsUnknownEncoding(err) {
		decoded.ContentError = err
	} else {
		decoded.ContentError = decoded.addParts(entity)
	}
	return decoded, nil
}

// addParts continues after an unreadable part, and returns the errors of all of them.
func (m *Message) addParts(entity *message.Entity) error {
	var partErrors error
	partCount := 0
	walkError := entity.Walk(func(_ []int, part *message.Entity, err error) error {
		if partCount++; partCount > maxPartCount {
			return fmt.Errorf("mail has more than %d parts", maxPartCount)
		}
		if err == nil || message.IsUnknownCharset(err) {
			err = m.addPart(part)
		}
		if err != nil {
			partErrors = errors.Join(partErrors, fmt.Errorf("read MIME part %d: %w", partCount, err))
		}
		return nil
	})
	return errors.Join(partErrors, walkError)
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

// addPart keeps the readable start of a malformed text, but no fragment of any other content.
func (m *Message) addPart(part *message.Entity) error {
	contentType, parameters := getContentType(part.Header)
	if strings.HasPrefix(contentType, "multipart/") || contentType == layoutContentType {
		return nil
	}
	content, err := io.ReadAll(part.Body)
	if len(content) == 0 {
		return err
	}
	if contentType == "text/plain" && len(m.Text)+len(content) <= maxTextBytes {
		text := strings.ReplaceAll(cleanText(string(content)), "\r\n", "\n")
		m.Text = strings.Trim(m.Text+"\n"+text, "\n")
		return err
	}
	if err != nil {
		return err
	}
	name := cmp.Or(getDispositionFileName(part.Header), parameters["name"], part.Header.Get("Content-Location"), "attachment")
	m.Attachments = append(m.Attachments, Attachment{Name: cleanText(name), ContentType: contentType, Content: content})
	return nil
}

// getContentType drops the parameters if they are malformed, as a file name with an unquoted space is.
func getContentType(header message.Header) (contentType string, parameters map[string]string) {
	contentType, parameters, err := header.ContentType()
	if err != nil {
		contentType, _, _ = strings.Cut(strings.ToLower(header.Get("Content-Type")), ";")
	}
	return strings.TrimSpace(contentType), parameters
}

func getDispositionFileName(header message.Header) string {
	_, parameters, err := header.ContentDisposition()
	if err != nil {
		return "" // The header is optional.
	}
	return parameters["filename"]
}
