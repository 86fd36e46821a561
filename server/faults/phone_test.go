//go:build faults

package faults_test

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"ringwell/internal/apitypes"
	"ringwell/internal/clock"
	"ringwell/internal/testutil"
)

const reconnectDelay = 50 * time.Millisecond

// phone follows the message protocol for one conversation, as the app does: it resends what is
// unacknowledged under the same client id, and catches up on connection, on a gap and on request.
type phone struct {
	token          string
	conversationID uuid.UUID
	// addresses are tried in turn, as a load balancer would.
	addresses []string
	// resumeReading, if set, keeps the phone from reading its socket until it is closed.
	resumeReading chan struct{}

	mutex           sync.Mutex
	outbox          []apitypes.SendMessageRequest
	acknowledged    []apitypes.Message
	feed            []apitypes.Message
	connectionCount int
}

// phoneState is a snapshot of a phone.
type phoneState struct {
	acknowledged, feed []apitypes.Message
	connectionCount    int
}

func (p *phone) getState() phoneState {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return phoneState{slices.Clip(p.acknowledged), slices.Clip(p.feed), p.connectionCount}
}

func (p *phone) run(ctx context.Context) {
	for attempt := 0; ctx.Err() == nil; attempt++ {
		slog.Debug("connection ended", "error", p.serveConnection(ctx, p.addresses[attempt%len(p.addresses)]))
		if clock.Sleep(ctx, clock.System{}, reconnectDelay) != nil {
			return
		}
	}
}

func (p *phone) serveConnection(ctx context.Context, address string) (err error) {
	dialer := websocket.Dialer{Subprotocols: []string{"bearer", p.token}}
	connection, response, err := dialer.DialContext(ctx, "ws://"+address+"/ws", nil)
	if err != nil {
		return err
	}
	ctx, closeConnection := context.WithCancel(ctx)
	defer closeConnection()
	context.AfterFunc(ctx, func() { slog.Debug("connection closed", "error", connection.Close()) })
	p.mutex.Lock()
	p.connectionCount++
	p.mutex.Unlock()

	err = errors.Join(response.Body.Close(), p.catchUp(ctx, address), p.sendNext(connection))
	if p.resumeReading != nil {
		select {
		case <-p.resumeReading:
		case <-ctx.Done():
		}
	}
	for err == nil {
		var frame testutil.Frame
		if err = connection.ReadJSON(&frame); err == nil {
			err = p.handleFrame(ctx, address, connection, frame)
		}
	}
	return err
}

func (p *phone) handleFrame(ctx context.Context, address string, connection *websocket.Conn, frame testutil.Frame) error {
	switch frame.Type {
	case "heartbeat":
		return connection.WriteJSON(frame)
	case "message:new":
		var message apitypes.Message
		if err := json.Unmarshal(frame.Data, &message); err != nil || p.applyMessage(message) {
			return err
		}
		return p.catchUp(ctx, address)
	case "message:status":
		if err := p.applyStatus(frame.Data); err != nil {
			return err
		}
		return p.sendNext(connection)
	default:
		return p.catchUp(ctx, address)
	}
}

func (p *phone) applyStatus(data json.RawMessage) error {
	var status apitypes.MessageStatusEvent
	if err := json.Unmarshal(data, &status); err != nil {
		return err
	}
	if status.Status != apitypes.MessageStatusSent {
		return fmt.Errorf("send failed: %s", status.Error.Message)
	}
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.acknowledged, p.outbox = append(p.acknowledged, *status.Message), p.outbox[1:]
	return nil
}

func (p *phone) sendNext(connection *websocket.Conn) error {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if len(p.outbox) == 0 {
		return nil
	}
	return connection.WriteJSON(map[string]any{"type": "message:send", "data": p.outbox[0]})
}

// applyMessage reports false if earlier messages are missing.
func (p *phone) applyMessage(message apitypes.Message) bool {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	expected := int64(len(p.feed) + 1)
	if message.SequenceNumber == expected {
		p.feed = append(p.feed, message)
	}
	return message.SequenceNumber <= expected
}

func (p *phone) catchUp(ctx context.Context, address string) error {
	for {
		page, err := p.fetchPage(ctx, address, len(p.getState().feed))
		for _, message := range page.Messages {
			if !p.applyMessage(message) {
				return fmt.Errorf("feed has a gap before sequence number %d", message.SequenceNumber)
			}
		}
		if err != nil || !page.HasNewer {
			return err
		}
	}
}

func (p *phone) fetchPage(ctx context.Context, address string, afterSequenceNumber int) (page apitypes.MessagePage, err error) {
	url := fmt.Sprintf("http://%s/conversations/%s/messages?limit=200&afterSequenceNumber=%d", address, p.conversationID, afterSequenceNumber)
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, url, nil)
	if err != nil {
		return page, err
	}
	request.Header.Set("Authorization", "Bearer "+p.token)
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return page, err
	}
	defer func() { err = errors.Join(err, response.Body.Close()) }()
	if response.StatusCode != http.StatusOK {
		return page, fmt.Errorf("catch-up answered %s", response.Status)
	}
	return page, json.NewDecoder(response.Body).Decode(&page)
}
