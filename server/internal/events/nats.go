package events

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/nats-io/nats.go"
)

// Interrupted announces that events between nodes may have been lost, so that clients must catch up.
const Interrupted = Topic[struct{}]("bus.interrupted")

const (
	reconnectInterval = 500 * time.Millisecond
	pingInterval      = 5 * time.Second
	flushTimeout      = 5 * time.Second
)

// NATSOptions configures ConnectNATS.
type NATSOptions struct {
	URL string
	// TLS is nil for a plaintext connection.
	TLS *tls.Config
	// SubjectPrefix is equal on the nodes of one deployment, and separates it from others on the same NATS server.
	SubjectPrefix string
	Logger        *slog.Logger
}

// NATS is the Transport between several nodes. It reconnects for as long as it is open.
type NATS struct {
	options    NATSOptions
	connection *nats.Conn
}

// ConnectNATS returns a Bus that spans the nodes, and its Transport, which the caller must Close.
func ConnectNATS(options NATSOptions) (*Bus, *NATS, error) {
	transport := &NATS{options: options}
	bus := NewBus()
	bus.logger, bus.transport = options.Logger, transport
	natsOptions := []nats.Option{
		nats.Name("ringwell"), nats.NoEcho(), nats.NoCallbacksAfterClientClose(),
		nats.MaxReconnects(-1), nats.ReconnectWait(reconnectInterval), nats.PingInterval(pingInterval),
		// An event that is replayed after an outage, such as a ringing call, would be stale.
		nats.ReconnectBufSize(-1),
		nats.DisconnectErrHandler(func(_ *nats.Conn, err error) { options.Logger.Warn("NATS connection is down", "error", err) }),
		// The other nodes have missed this node's events, as it has missed theirs.
		nats.ReconnectHandler(func(*nats.Conn) { Interrupted.Publish(bus, struct{}{}) }),
		nats.ErrorHandler(func(_ *nats.Conn, _ *nats.Subscription, err error) {
			options.Logger.Error("NATS error", "error", err)
			Interrupted.PublishLocally(bus, struct{}{})
		}),
	}
	if options.TLS != nil {
		natsOptions = append(natsOptions, nats.Secure(options.TLS))
	}
	var err error
	if transport.connection, err = nats.Connect(options.URL, natsOptions...); err != nil {
		return nil, nil, fmt.Errorf("connect to NATS_URL: %w", err)
	}
	return bus, transport, nil
}

// IsConnected reports whether events currently reach other nodes.
func (n *NATS) IsConnected() bool {
	return n.connection.IsConnected()
}

// Close sends what is buffered and closes the connection.
func (n *NATS) Close() {
	n.connection.Close()
}

// Publish implements Transport. During an outage payload is dropped, and Interrupted follows.
func (n *NATS) Publish(subject string, payload []byte) error {
	if err := n.connection.Publish(n.options.SubjectPrefix+subject, payload); !errors.Is(err, nats.ErrReconnectBufExceeded) {
		return err
	}
	return nil
}

// Subscribe implements Transport.
func (n *NATS) Subscribe(subject string, handler func(payload []byte)) (unsubscribe func(), err error) {
	return n.subscribe(subject, func(message *nats.Msg) { handler(message.Data) })
}

// Request implements Transport.
func (n *NATS) Request(ctx context.Context, subject string, payload []byte) ([]byte, error) {
	response, err := n.connection.RequestWithContext(ctx, n.options.SubjectPrefix+subject, payload)
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrNoHandler, err)
	}
	return response.Data, nil
}

// Serve implements Transport. Each request has its own goroutine, as an HTTP request does.
func (n *NATS) Serve(subject string, handler func(payload []byte) []byte) (stop func(), err error) {
	return n.subscribe(subject, func(request *nats.Msg) {
		go func() {
			if err := request.Respond(handler(request.Data)); err != nil {
				n.options.Logger.Warn("answer NATS request", "subject", subject, "error", err)
			}
		}()
	})
}

// subscribe returns once the NATS server knows of the subscription, unless the connection is down.
func (n *NATS) subscribe(subject string, handler nats.MsgHandler) (unsubscribe func(), err error) {
	subscription, err := n.connection.Subscribe(n.options.SubjectPrefix+subject, handler)
	if err != nil {
		return nil, err
	}
	if n.IsConnected() {
		if err := n.connection.FlushTimeout(flushTimeout); err != nil {
			n.options.Logger.Warn("confirm NATS subscription", "subject", subject, "error", err)
		}
	}
	return func() {
		if err := subscription.Unsubscribe(); err != nil {
			n.options.Logger.Debug("unsubscribe from NATS", "subject", subject, "error", err)
		}
	}, nil
}
