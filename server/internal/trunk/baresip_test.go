//go:build interop

package trunk_test

import (
	"encoding/binary"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net"
	"net/netip"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringwell/internal/audio"
	"ringwell/internal/audio/audiotest"
	"ringwell/internal/config"
	"ringwell/internal/media/mediatest"
	"ringwell/internal/testutil/loopback"
)

const (
	baresipModuleDirectory = "/usr/lib/baresip/modules"
	wavHeaderSize          = 44
)

// baresip is a third-party SIP phone that plays customerHz and answers every call.
type baresip struct {
	t         *testing.T
	directory string
	control   net.Conn
	events    outputLog
}

// outputLog collects what another goroutine writes.
type outputLog struct {
	mutex sync.Mutex
	text  strings.Builder
}

func (l *outputLog) Write(data []byte) (int, error) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.text.Write(data)
}

func (l *outputLog) String() string {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.text.String()
}

// startBaresip takes the place of the trunk that settings describe. mediaEncryption is baresip's mediaenc, or empty.
func startBaresip(t *testing.T, settings config.Trunk, mediaEncryption string) *baresip {
	t.Helper()
	phone := &baresip{t: t, directory: t.TempDir()}
	controlAddress, err := loopback.ReserveAddress()
	require.NoError(t, err)
	phone.writeConfiguration(settings, controlAddress)
	account := fmt.Sprintf("<sip:%s@127.0.0.1;transport=tls>;regint=0;answermode=auto;audio_codecs=PCMU", customerNumber)
	if mediaEncryption != "" {
		account += ";mediaenc=" + mediaEncryption
	}
	phone.writeFile("accounts", []byte(account+"\n"))
	phone.writeFile("input.wav", encodeNarrowbandWAV(audio.GenerateTone(3*mediatest.Timeout, customerHz)))

	command := exec.Command("baresip", "-4", "-f", phone.directory)
	command.Stdout, command.Stderr = t.Output(), t.Output()
	require.NoError(t, command.Start())
	t.Cleanup(func() {
		require.NoError(t, command.Process.Kill())
		require.ErrorContains(t, command.Wait(), "killed")
	})
	phone.connectControl(controlAddress)
	return phone
}

func (b *baresip) writeConfiguration(settings config.Trunk, controlAddress netip.AddrPort) {
	// baresip listens for TLS on the port after that of sip_listen.
	listenAddress := netip.AddrPortFrom(settings.ListenAddress.Addr(), settings.ListenAddress.Port()-1)
	lines := []string{
		"sip_listen " + listenAddress.String(),
		"sip_certificate " + settings.CertificateFile,
		"sip_cafile " + settings.CAFile,
		"net_interface 127.0.0.1",
		"dns_server 127.0.0.1:53",
		"audio_source aufile," + filepath.Join(b.directory, "input.wav"),
		"audio_player aubridge,unused",
		"audio_alert aubridge,alert",
		"snd_path " + b.directory,
		"ctrl_tcp_listen " + controlAddress.String(),
		"module_path " + baresipModuleDirectory,
		"module g711.so", "module aufile.so", "module aubridge.so", "module sndfile.so", "module srtp.so",
		"module_tmp account.so", "module_app menu.so", "module_app ctrl_tcp.so",
	}
	b.writeFile("config", []byte(strings.Join(lines, "\n")+"\n"))
}

func (b *baresip) writeFile(name string, contents []byte) {
	require.NoError(b.t, os.WriteFile(filepath.Join(b.directory, name), contents, 0o600))
}

func (b *baresip) connectControl(address netip.AddrPort) {
	require.EventuallyWithT(b.t, func(collect *assert.CollectT) {
		var err error
		b.control, err = net.Dial("tcp", address.String())
		assert.NoError(collect, err)
	}, mediatest.Timeout, mediatest.PollInterval)
	go func() {
		if _, err := io.Copy(&b.events, b.control); !errors.Is(err, net.ErrClosed) {
			assert.NoError(b.t, err)
		}
	}()
	b.t.Cleanup(func() { require.NoError(b.t, b.control.Close()) })
}

// runCommand sends a command as a netstring.
func (b *baresip) runCommand(name, parameters string) {
	message, err := json.Marshal(map[string]string{"command": name, "params": parameters})
	require.NoError(b.t, err)
	_, err = fmt.Fprintf(b.control, "%d:%s,", len(message), message)
	require.NoError(b.t, err)
}

func (b *baresip) dialCompany(company *testTrunk) {
	b.runCommand("dial", fmt.Sprintf("sip:%s@%s;transport=tls", companyNumber, company.GetListenAddress()))
}

// waitForEvents waits until the JSON events of the control connection match pattern.
func (b *baresip) waitForEvents(pattern string) {
	b.t.Helper()
	require.EventuallyWithT(b.t, func(collect *assert.CollectT) {
		assert.Regexp(collect, pattern, b.events.String())
	}, mediatest.Timeout, mediatest.PollInterval)
}

// DetectFrequencies returns the tones in the last half second that baresip has decoded.
func (b *baresip) DetectFrequencies() []int {
	paths, err := filepath.Glob(filepath.Join(b.directory, "dump-*-dec.wav"))
	if err != nil || len(paths) == 0 {
		return nil
	}
	data, err := os.ReadFile(slices.Max(paths))
	if err != nil || len(data) < wavHeaderSize+audio.NarrowbandRate {
		return nil
	}
	return audiotest.DetectFrequencies(new(audio.Upsampler).Upsample(audio.DecodePCM(data[len(data)-audio.NarrowbandRate:])))
}

func encodeNarrowbandWAV(clip audio.Clip) []byte {
	const sampleRateOffset, byteRateOffset = 24, 28
	file := audio.Clip(new(audio.Downsampler).Downsample(clip)).EncodeWAV()
	binary.LittleEndian.PutUint32(file[sampleRateOffset:], audio.NarrowbandRate)
	binary.LittleEndian.PutUint32(file[byteRateOffset:], 2*audio.NarrowbandRate)
	return file
}
