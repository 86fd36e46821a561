//go:build interop

package sms_test

import (
	"cmp"
	"encoding/json"
	"fmt"
	"io"
	"net"
	"os"
	"os/exec"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ringwell/internal/testutil"
)

// peer is a carrier program that prints its port, then one JSON value for each text that it receives.
type peer struct {
	address string
	input   io.Writer
	output  *json.Decoder
}

func startPeer(t *testing.T, program string, arguments ...string) peer {
	reader, writer, err := os.Pipe()
	require.NoError(t, err)
	require.NoError(t, reader.SetReadDeadline(time.Now().Add(2*testutil.Timeout)))
	command := exec.Command(program, arguments...)
	command.Stdout, command.Stderr = writer, t.Output()
	input, err := command.StdinPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())
	require.NoError(t, writer.Close())
	t.Cleanup(func() { t.Log("peer ended:", command.Process.Kill(), command.Wait(), reader.Close()) })

	output := json.NewDecoder(reader)
	var port int
	require.NoError(t, output.Decode(&port), "%s did not start; see docs/texting-carriers.md for its packages", arguments[0])
	return peer{address: fmt.Sprintf("127.0.0.1:%d", port), input: input, output: output}
}

func TestInteropSMPP_ExchangesTextsAndReceiptsWithNetSMPP(t *testing.T) {
	type submission struct {
		To, Text     string
		SegmentCount int
	}
	for name, expected := range map[string]submission{
		"accented GSM-7": {dana[1:], "Où est Élise? 5€ @ Müller_{2}", 1},
		"accented UCS-2": {dana[1:], "Éloïse, ça coûte 5 €", 1},
		"long":           {dana[1:], strings.Repeat("a", 152) + strings.Repeat("€ is the currency. ", 76) + "End", 11},
		"emoji":          {dana[1:], strings.Repeat("😀", 80), 3},
	} {
		t.Run(name, func(t *testing.T) {
			smsc := startPeer(t, "perl", "testdata/smsc.pl")
			f := startFixtureWithoutCarrier(t, func(setup *testutil.Setup) {
				settings := &setup.Config.SMSConfig
				settings.SMPPAddress, settings.SMPPSystemID, settings.SMPPPassword, settings.SMPPUsesTLS = smsc.address, "ringwell", "secret", false
			})

			message := f.sendText(expected.Text, dana)

			var actual submission
			require.NoError(t, smsc.output.Decode(&actual))
			require.Equal(t, expected, actual)
			f.waitForDelivery(message, dana, "delivered")
			testutil.WaitUntil(t, "the echo arrives", func() bool { return len(f.listCustomerBodies(dana)) > 0 })
			require.Equal(t, []string{expected.Text}, f.listCustomerBodies(dana))
		})
	}
}

func TestInteropMM4_ExchangesAGroupPictureWithAiosmtpdOverSTARTTLS(t *testing.T) {
	certificateFile := testutil.WriteCertificate(t)
	// Debian installs aiosmtpd for its own interpreter, which need not be the first on PATH.
	mmsc := startPeer(t, cmp.Or(os.Getenv("PYTHON"), "/usr/bin/python3"), "testdata/mmsc.py", certificateFile)
	f := startFixture(t, func(setup *testutil.Setup) {
		settings := &setup.Config.SMSConfig
		settings.MM4RelayAddress, settings.MM4UsesTLS, settings.SMSCarrierCAFile = mmsc.address, true, certificateFile
		settings.MM4CertificateFile, settings.MM4KeyFile = certificateFile, certificateFile
	})
	_, err := fmt.Fprintln(mmsc.input, f.MM4Address.(*net.TCPAddr).Port)
	require.NoError(t, err)
	picture := createNoisePicture(t, 40, 30)

	message := f.sendPicture(picture, dana, luis)

	type mail struct {
		MessageType, From string
		To                []string
		Picture           []byte
	}
	var actual mail
	require.NoError(t, mmsc.output.Decode(&actual))
	expectedRecipients := []string{dana + "/TYPE=PLMN@carrier.test", luis + "/TYPE=PLMN@carrier.test"}
	require.Equal(t, mail{"MM4_forward.REQ", f.companyNumber + "/TYPE=PLMN@ringwell.test", expectedRecipients, picture}, actual)
	require.Equal(t, []string{"delivered", "delivered"}, []string{f.getDelivery(message, dana), f.getDelivery(message, luis)})
	replies := f.listCustomerMessages(dana, luis)
	require.Len(t, replies, 2)
	require.Equal(t, picture, f.client.Get(t, "/files/"+replies[0].AttachmentKeys[0].String()).Body)
	require.Equal(t, "Très bien, à demain", replies[1].Body)
}
