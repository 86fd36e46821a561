package speech_test

import (
	"context"
	"net"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/audio"
	"ringwell/internal/speech"
)

var spokenRequest = speech.Request{Clip: audio.GenerateTone(time.Second, 300)}

// startVosk serves each connection with converse, and returns an engine that uses it.
func startVosk(t *testing.T, converse func(*websocket.Conn)) speech.Engine {
	t.Helper()
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if socket, err := new(websocket.Upgrader).Upgrade(writer, request, nil); assert.NoError(t, err) {
			converse(socket)
			assert.NoError(t, socket.Close())
		}
	}))
	t.Cleanup(server.Close)
	engine, err := speech.NewVosk(strings.Replace(server.URL, "http", "ws", 1), "")
	require.NoError(t, err)
	return engine
}

func readMessage(t *testing.T, socket *websocket.Conn) string {
	t.Helper()
	_, message, err := socket.ReadMessage()
	// This runs on the server's goroutine, where require must not be used.
	if err != nil {
		t.Errorf("read Vosk message: %v", err)
	}
	return string(message)
}

func TestVosk_FollowsTheProtocolAndCollectsEveryResult(t *testing.T) {
	pcm := string(spokenRequest.Clip.EncodePCM())
	exchanges := []struct{ expected, reply string }{
		{expected: `{"config":{"sample_rate":16000,"words":true}}`},
		{expected: pcm[:len(pcm)/2], reply: `{"partial": "the"}`},
		{expected: pcm[len(pcm)/2:], reply: `{"result": [{"conf": 1, "start": 0.1, "end": 0.2, "word": "the"}], "text": "the"}`},
		{expected: `{"eof" : 1}`, reply: `{"result": [{"conf": 1, "start": 0.3, "end": 0.9, "word": "invoice"}], "text": "invoice"}`},
	}
	engine := startVosk(t, func(socket *websocket.Conn) {
		for _, exchange := range exchanges {
			assert.Equal(t, exchange.expected, readMessage(t, socket))
			if exchange.reply != "" {
				assert.NoError(t, socket.WriteMessage(websocket.TextMessage, []byte(exchange.reply)))
			}
		}
	})

	phrases, err := engine.Recognize(t.Context(), spokenRequest)

	require.NoError(t, err)
	assert.Equal(t, []speech.Phrase{{Start: 100 * time.Millisecond, Text: "The invoice"}}, phrases)
}

func TestVosk_ReportsADroppedConnectionAsRetryable(t *testing.T) {
	engine := startVosk(t, func(*websocket.Conn) {})

	_, err := engine.Recognize(t.Context(), spokenRequest)

	require.Error(t, err)
	assert.NotErrorIs(t, err, speech.ErrPermanent)
}

func TestVosk_StopsWaitingWhenTheContextEnds(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	returned := make(chan struct{})
	defer close(returned)
	engine := startVosk(t, func(socket *websocket.Conn) {
		readMessage(t, socket)
		cancel()
		<-returned
	})

	_, err := engine.Recognize(ctx, spokenRequest)

	require.ErrorIs(t, err, net.ErrClosed)
}

func TestVosk_IsNotAskedAboutSilence(t *testing.T) {
	engine := startVosk(t, func(*websocket.Conn) { t.Error("the engine connected") })

	phrases, err := engine.Recognize(t.Context(), speech.Request{Clip: audio.GenerateSilence(time.Second)})

	require.NoError(t, err)
	assert.Empty(t, phrases)
}
