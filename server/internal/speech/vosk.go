package speech

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"slices"
	"time"

	"github.com/gorilla/websocket"

	"ringwell/internal/audio"
	"ringwell/internal/tlsconfig"
)

const (
	voskChunkDuration = 500 * time.Millisecond
	voskReplyTimeout  = 30 * time.Second
	maxVoskReplyBytes = 1 << 20
	voskConfigMessage = `{"config":{"sample_rate":16000,"words":true}}`
	// voskEndMessage is compared as text by the server, spaces included.
	voskEndMessage = `{"eof" : 1}`
)

// voskReply has a result when an utterance has ended.
type voskReply struct {
	Result []struct {
		Word         string  `json:"word"`
		StartSeconds float64 `json:"start"`
		EndSeconds   float64 `json:"end"`
	} `json:"result"`
}

type voskClient struct {
	url    string
	dialer websocket.Dialer
}

// NewVosk returns an engine that streams audio to the Vosk WebSocket server at url.
func NewVosk(url, caFile string) (Engine, error) {
	tlsConfig, err := tlsconfig.NewClient("", caFile)
	if err != nil {
		return nil, fmt.Errorf("load VOSK_CA_FILE: %w", err)
	}
	client := &voskClient{url: url, dialer: websocket.Dialer{TLSClientConfig: tlsConfig, HandshakeTimeout: voskReplyTimeout}}
	return wordEngine(client.recognizeWords), nil
}

func (c *voskClient) recognizeWords(ctx context.Context, clip audio.Clip) ([]word, error) {
	socket, _, err := c.dialer.DialContext(ctx, c.url, nil)
	if err != nil {
		return nil, fmt.Errorf("connect to VOSK_URL: %w", err)
	}
	// Closing the socket also interrupts a read when ctx ends first.
	ctx, closeSocket := context.WithCancel(ctx)
	defer closeSocket()
	context.AfterFunc(ctx, func() {
		if err := socket.Close(); err != nil {
			slog.Debug("close Vosk connection", "error", err)
		}
	})
	socket.SetReadLimit(maxVoskReplyBytes)
	return streamClip(socket, clip)
}

func streamClip(socket *websocket.Conn, clip audio.Clip) ([]word, error) {
	if err := socket.WriteMessage(websocket.TextMessage, []byte(voskConfigMessage)); err != nil {
		return nil, fmt.Errorf("configure Vosk: %w", err)
	}
	var words []word
	for chunk := range slices.Chunk(clip, audio.CountSamples(voskChunkDuration)) {
		chunkWords, err := exchangeMessage(socket, websocket.BinaryMessage, chunk.EncodePCM())
		if err != nil {
			return nil, err
		}
		words = append(words, chunkWords...)
	}
	finalWords, err := exchangeMessage(socket, websocket.TextMessage, []byte(voskEndMessage))
	return append(words, finalWords...), err
}

// exchangeMessage sends one message and returns the words of its reply.
func exchangeMessage(socket *websocket.Conn, messageType int, data []byte) ([]word, error) {
	deadline := time.Now().Add(voskReplyTimeout)
	if err := errors.Join(socket.SetWriteDeadline(deadline), socket.SetReadDeadline(deadline), socket.WriteMessage(messageType, data)); err != nil {
		return nil, fmt.Errorf("send to Vosk: %w", err)
	}
	var reply voskReply
	if err := socket.ReadJSON(&reply); err != nil {
		return nil, fmt.Errorf("read Vosk reply: %w", err)
	}
	var words []word
	for _, result := range reply.Result {
		if result.Word != "" {
			words = append(words, word{text: result.Word, start: convertSeconds(result.StartSeconds), end: convertSeconds(result.EndSeconds)})
		}
	}
	return words, nil
}
