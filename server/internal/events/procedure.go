package events

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"ringwell/internal/apperror"
)

const remoteCallTimeout = 10 * time.Second

// ErrNoHandler means that no node currently handles a Procedure.
var ErrNoHandler = apperror.ErrUnavailable.WithMessagef("no node handles this operation at the moment")

// Procedure names an operation that one node handles and any node may call.
// Request and Response must survive a JSON round trip.
type Procedure[Request, Response any] string

type reply[Response any] struct {
	Value Response
	Error *apperror.Error
}

// Handle makes this node the handler of p until stop is called.
func (p Procedure[Request, Response]) Handle(
	bus *Bus, handler func(context.Context, Request) (Response, error),
) (stop func(), err error) {
	stopRemote := func() {}
	if bus.transport != nil {
		stopRemote, err = bus.transport.Serve(string(p), func(payload []byte) []byte {
			return p.answerRemoteCall(bus, handler, payload)
		})
		if err != nil {
			return nil, fmt.Errorf("serve procedure %s: %w", p, err)
		}
	}
	stopLocal := bus.addSubscription(string(p), handler)
	return func() {
		stopLocal()
		stopRemote()
	}, nil
}

// Call runs the handler of p, on this node if it has one. An *apperror.Error is preserved between nodes.
func (p Procedure[Request, Response]) Call(ctx context.Context, bus *Bus, request Request) (Response, error) {
	for _, subscriber := range bus.getSubscriptions(string(p)) {
		if handler, ok := subscriber.handler.(func(context.Context, Request) (Response, error)); ok {
			return handler(ctx, request)
		}
	}
	var result reply[Response]
	if err := p.callRemote(ctx, bus, request, &result); err != nil {
		return result.Value, err
	}
	if result.Error != nil {
		return result.Value, result.Error
	}
	return result.Value, nil
}

func (p Procedure[Request, Response]) callRemote(ctx context.Context, bus *Bus, request Request, result *reply[Response]) error {
	if bus.transport == nil {
		return ErrNoHandler
	}
	payload, err := json.Marshal(request)
	if err != nil {
		return fmt.Errorf("encode request of procedure %s: %w", p, err)
	}
	ctx, cancel := context.WithTimeout(ctx, remoteCallTimeout)
	defer cancel()
	if payload, err = bus.transport.Request(ctx, string(p), payload); err != nil {
		return fmt.Errorf("call procedure %s: %w", p, err)
	}
	if err := json.Unmarshal(payload, result); err != nil {
		return fmt.Errorf("decode reply of procedure %s: %w", p, err)
	}
	return nil
}

func (p Procedure[Request, Response]) answerRemoteCall(
	bus *Bus, handler func(context.Context, Request) (Response, error), payload []byte,
) []byte {
	ctx, cancel := context.WithTimeout(context.Background(), remoteCallTimeout)
	defer cancel()
	var request Request
	var result reply[Response]
	err := json.Unmarshal(payload, &request)
	if err == nil {
		result.Value, err = handler(ctx, request)
	}
	if err != nil && !errors.As(err, &result.Error) {
		bus.logger.Error("handle procedure", "procedure", string(p), "error", err)
		result.Error = apperror.ErrInternal
	}
	encoded, err := json.Marshal(result)
	if err != nil {
		bus.logger.Error("encode reply", "procedure", string(p), "error", err)
	}
	return encoded
}
