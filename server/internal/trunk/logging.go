package trunk

import (
	"context"
	"log/slog"

	"github.com/emiago/sipgo/sip"
)

// Every part of sipgo that accepts a logger gets one from newUserAgent. What remains on its global
// logger are warnings about the reference counts of connections that are already closed.
func init() {
	sip.SetDefaultLogger(slog.New(slog.DiscardHandler))
}

// redactingHandler drops the attributes in which sipgo quotes a message that it cannot parse,
// since that text holds SRTP keys and digest credentials.
type redactingHandler struct {
	slog.Handler
}

// Handle implements slog.Handler.
func (h redactingHandler) Handle(ctx context.Context, record slog.Record) error {
	quotesMessage := false
	record.Attrs(func(attribute slog.Attr) bool {
		quotesMessage = attribute.Key == "data"
		return !quotesMessage
	})
	if quotesMessage {
		// The error quotes the offending line as well, so only the text of the record is kept.
		record = slog.NewRecord(record.Time, record.Level, record.Message, record.PC)
	}
	return h.Handler.Handle(ctx, record)
}

// WithAttrs implements slog.Handler.
func (h redactingHandler) WithAttrs(attributes []slog.Attr) slog.Handler {
	return redactingHandler{h.Handler.WithAttrs(attributes)}
}

// WithGroup implements slog.Handler.
func (h redactingHandler) WithGroup(name string) slog.Handler {
	return redactingHandler{h.Handler.WithGroup(name)}
}
