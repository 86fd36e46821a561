package trunk_test

import (
	"bufio"
	"crypto/tls"
	"fmt"
	"io"
	"net"
	"strings"
	"testing"
	"time"

	"github.com/emiago/sipgo/sip"
	"github.com/stretchr/testify/require"

	"ringwell/internal/clock"
	"ringwell/internal/config"
	"ringwell/internal/media/mediatest"
	"ringwell/internal/tlsconfig"
	"ringwell/internal/trunk/trunktest"
)

const peerKey = "inline:MDEyMzQ1Njc4OTAxMjM0NTY3ODkwMTIzNDU2Nzg5"

// peer is a carrier whose every SIP message is written by the test.
type peer struct {
	t        *testing.T
	company  *testTrunk
	settings config.Trunk
	listener net.Listener
	conn     net.Conn
	reader   *bufio.Reader
	rtp      *net.UDPConn

	sequenceNumber int
	toTag          string
}

func startPeer(t *testing.T, changes ...func(*config.Trunk)) *peer {
	t.Helper()
	companySettings, settings := createSettingsPair(t)
	for _, change := range changes {
		change(&companySettings)
	}
	tlsConfig, err := tlsconfig.NewServer(settings.CertificateFile, settings.KeyFile, clock.System{})
	require.NoError(t, err)
	listener, err := tls.Listen("tcp", settings.ListenAddress.String(), tlsConfig)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, listener.Close()) })
	return &peer{t: t, company: startTrunk(t, companySettings), settings: settings, listener: listener, rtp: listenUDP(t)}
}

func listenUDP(t *testing.T) *net.UDPConn {
	t.Helper()
	conn, err := net.ListenUDP("udp", &net.UDPAddr{IP: trunktest.LoopbackIP.AsSlice()})
	require.NoError(t, err)
	require.NoError(t, conn.SetReadDeadline(time.Now().Add(mediatest.Timeout)))
	t.Cleanup(func() { require.NoError(t, conn.Close()) })
	return conn
}

func (p *peer) useConnection(conn net.Conn, err error) {
	p.t.Helper()
	require.NoError(p.t, err)
	require.NoError(p.t, conn.SetDeadline(time.Now().Add(mediatest.Timeout)))
	p.t.Cleanup(func() { require.NoError(p.t, conn.(*tls.Conn).NetConn().Close()) })
	p.conn, p.reader = conn, bufio.NewReader(conn)
}

// createSDP describes the peer's RTP socket with the given profile and attribute lines.
func (p *peer) createSDP(profile string, attributes ...string) string {
	lines := []string{
		"v=0", "o=- 1 1 IN IP4 127.0.0.1", "s=-", "c=IN IP4 127.0.0.1", "t=0 0",
		fmt.Sprintf("m=audio %d %s 8", p.rtp.LocalAddr().(*net.UDPAddr).Port, profile),
	}
	return strings.Join(append(lines, attributes...), "\r\n") + "\r\n"
}

func (p *peer) createEncryptedSDP(attributes ...string) string {
	return p.createSDP("RTP/SAVP", append(attributes, "a=crypto:1 AES_CM_128_HMAC_SHA1_80 "+peerKey)...)
}

func (p *peer) writeMessage(text string) {
	p.t.Helper()
	_, err := io.WriteString(p.conn, text)
	require.NoError(p.t, err)
}

func (p *peer) readMessage() sip.Message {
	p.t.Helper()
	if p.conn == nil {
		p.useConnection(p.listener.Accept())
	}
	var head string
	for !strings.HasSuffix(head, "\r\n\r\n") {
		line, err := p.reader.ReadString('\n')
		require.NoError(p.t, err)
		head += line
	}
	var bodySize int
	_, err := fmt.Sscanf(head[strings.Index(head, "Content-Length:"):], "Content-Length: %d", &bodySize)
	require.NoError(p.t, err)
	body := make([]byte, bodySize)
	_, err = io.ReadFull(p.reader, body)
	require.NoError(p.t, err)
	message, err := sip.ParseMessage(append([]byte(head), body...))
	require.NoError(p.t, err)
	return message
}

func (p *peer) readRequest(expected sip.RequestMethod) *sip.Request {
	p.t.Helper()
	request, isRequest := p.readMessage().(*sip.Request)
	require.True(p.t, isRequest)
	require.Equal(p.t, expected, request.Method)
	return request
}

// readFinalResponse skips provisional responses, and retransmissions for earlier requests.
func (p *peer) readFinalResponse() *sip.Response {
	p.t.Helper()
	for {
		response, isResponse := p.readMessage().(*sip.Response)
		require.True(p.t, isResponse)
		if !response.IsProvisional() && int(response.CSeq().SeqNo) == p.sequenceNumber {
			p.toTag = ";tag=" + response.To().Params.GetOr("tag", "")
			return response
		}
	}
}

func (p *peer) respond(request *sip.Request, code int, body string, headers ...sip.Header) {
	p.t.Helper()
	response := sip.NewResponseFromRequest(request, code, "Scripted", []byte(body))
	response.To().Params.Add("tag", "peer")
	for _, header := range headers {
		response.AppendHeader(header)
	}
	p.writeMessage(response.String())
}

// sendRequest sends a request of the peer's one inbound call to the company.
func (p *peer) sendRequest(method sip.RequestMethod, body string, headerLines ...string) {
	p.t.Helper()
	if p.conn == nil {
		tlsConfig, err := tlsconfig.NewClient("", p.settings.CAFile)
		require.NoError(p.t, err)
		p.useConnection(tls.Dial("tcp", p.settings.Address, tlsConfig))
	}
	if method != sip.ACK {
		p.sequenceNumber++
	}
	lines := append([]string{
		fmt.Sprintf("%s sip:%s@%s SIP/2.0", method, companyNumber, p.settings.Address),
		fmt.Sprintf("Via: SIP/2.0/TLS %s;branch=%s", p.conn.LocalAddr(), sip.GenerateBranch()),
		fmt.Sprintf(`From: "Dana" <sip:%s@127.0.0.1>;tag=peer`, customerNumber),
		fmt.Sprintf("To: <sip:%s@127.0.0.1>%s", companyNumber, p.toTag),
		fmt.Sprintf("Contact: <sip:%s;transport=tls>", p.settings.ListenAddress),
		fmt.Sprintf("CSeq: %d %s", p.sequenceNumber, method),
		fmt.Sprintf("Content-Length: %d", len(body)),
		"Call-ID: scripted",
	}, headerLines...)
	p.writeMessage(strings.Join(lines, "\r\n") + "\r\n\r\n" + body)
}

// establishCall calls the company with offer, and acknowledges its 200 with lateAnswer.
func (p *peer) establishCall(offer, lateAnswer string) *sip.Response {
	p.t.Helper()
	p.sendRequest(sip.INVITE, offer)
	p.company.Answer(p.company.waitForIncoming(p.t).LegID)
	response := p.readFinalResponse()
	require.Equal(p.t, sip.StatusOK, response.StatusCode)
	p.sendRequest(sip.ACK, lateAnswer)
	return response
}

// hangUp ends the peer's inbound call.
func (p *peer) hangUp() {
	p.t.Helper()
	p.sendRequest(sip.BYE, "")
	require.Equal(p.t, sip.StatusOK, p.readFinalResponse().StatusCode)
}

// confirmBye waits for the company to hang up.
func (p *peer) confirmBye() {
	p.t.Helper()
	p.respond(p.readRequest(sip.BYE), sip.StatusOK, "")
}

// readRTPPayloadType waits for a packet on the peer's RTP socket.
func (p *peer) readRTPPayloadType() byte {
	p.t.Helper()
	packet := make([]byte, 1500)
	_, err := p.rtp.Read(packet)
	require.NoError(p.t, err)
	return packet[1] & 0x7f
}
