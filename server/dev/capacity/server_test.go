// Package capacity_test measures how many calls one core carries. The media engine runs in a child
// process that is pinned to that core, and the phones run in this one.
package capacity_test

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"os"
	"os/exec"
	"runtime"
	"runtime/pprof"
	"strconv"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ringwell/internal/media"
	"ringwell/internal/media/mediatest"
)

const (
	serverRoleVariable = "CAPACITY_SERVER"
	// profileVariable names a file for the child's CPU profile.
	profileVariable = "CAPACITY_PROFILE"
)

// command opens LegID in BridgeID, or answers its offer. The child replies to the former with a media.Offer.
type command struct {
	LegID, BridgeID uuid.UUID
	OfferID         int
	Answer          string
}

func TestMain(m *testing.M) {
	if os.Getenv(serverRoleVariable) == "" {
		os.Exit(m.Run())
	}
	if err := serveCommands(); err != nil {
		slog.Error("serve commands", "error", err)
		os.Exit(1)
	}
}

func serveCommands() error {
	if path := os.Getenv(profileVariable); path != "" {
		file, err := os.Create(path)
		if err != nil {
			return err
		}
		if err := pprof.StartCPUProfile(file); err != nil {
			return err
		}
		defer pprof.StopCPUProfile()
	}
	engine, err := media.NewEngine(media.Options{Settings: mediatest.NewSettings(), Logger: slog.Default(), OnEvent: printOffer})
	if err != nil {
		return err
	}
	for commands := json.NewDecoder(os.Stdin); ; {
		var next command
		if err := commands.Decode(&next); errors.Is(err, io.EOF) {
			return engine.Close()
		} else if err != nil {
			return err
		}
		if next.Answer == "" {
			engine.OpenWebRTCLeg(next.LegID)
			engine.ConfigureLeg(next.LegID, media.LegState{BridgeID: next.BridgeID})
		} else if err := engine.ApplyAnswer(next.LegID, next.OfferID, next.Answer); err != nil {
			return err
		}
	}
}

func printOffer(event media.Event) {
	if offer, isOffer := event.(media.Offer); isOffer {
		if err := json.NewEncoder(os.Stdout).Encode(offer); err != nil {
			slog.Error("print offer", "error", err)
		}
	}
}

// server is the child process.
type server struct {
	processID int
	commands  *json.Encoder
	offers    *json.Decoder
}

// startServer gives the child core 0, and moves this process to the other cores.
func startServer(b *testing.B) *server {
	otherCores := fmt.Sprintf("1-%d", runtime.NumCPU()-1)
	require.NoError(b, exec.Command("taskset", "--all-tasks", "--pid", "--cpu-list", otherCores, strconv.Itoa(os.Getpid())).Run())
	child := exec.Command("taskset", "--cpu-list", "0", os.Args[0])
	child.Env, child.Stderr = append(os.Environ(), serverRoleVariable+"=1", "GOMAXPROCS=1"), os.Stderr
	input, inputErr := child.StdinPipe()
	output, outputErr := child.StdoutPipe()
	require.NoError(b, errors.Join(inputErr, outputErr, child.Start()))
	b.Cleanup(func() { require.NoError(b, errors.Join(input.Close(), child.Wait())) })
	return &server{processID: child.Process.Pid, commands: json.NewEncoder(input), offers: json.NewDecoder(output)}
}

func (s *server) connectPhone(b *testing.B, phone *mediatest.Phone, bridgeID uuid.UUID) {
	require.NoError(b, s.commands.Encode(command{LegID: uuid.New(), BridgeID: bridgeID}))
	var offer media.Offer
	require.NoError(b, s.offers.Decode(&offer))
	answer, err := phone.HandleOffer(offer.SDP)
	require.NoError(b, err)
	require.NoError(b, s.commands.Encode(command{LegID: offer.LegID, OfferID: offer.OfferID, Answer: answer}))
}
