package trunk

import (
	"cmp"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/netip"
	"strings"
	"sync"

	"github.com/emiago/sipgo"
	"github.com/emiago/sipgo/sip"

	"ringwell/internal/config"
	"ringwell/internal/tlsconfig"
)

// userAgent is the SIP stack: its socket, transactions and addresses.
type userAgent struct {
	stack    *sipgo.UserAgent
	server   *sipgo.Server
	client   *sipgo.Client
	dialogs  *sipgo.DialogUA
	listener signalingListener
	logger   *slog.Logger
	worker   sync.WaitGroup

	transport      string
	listenAddress  netip.AddrPort
	publicIP       netip.Addr
	carrierAddress string
	domain         string
}

func newUserAgent(settings config.Trunk, logger *slog.Logger) (*userAgent, error) {
	carrierHost, _, err := net.SplitHostPort(settings.Address)
	if err != nil {
		return nil, fmt.Errorf("parse SIP_ADDRESS: %w", err)
	}
	// Every connection is verified as carrierHost, also one to an IP address in a route.
	clientTLS, err := tlsconfig.NewClient(carrierHost, settings.CAFile)
	if err != nil {
		return nil, fmt.Errorf("load SIP_TLS_CA_FILE: %w", err)
	}
	listener, err := listenSignaling(settings)
	if err != nil {
		return nil, err
	}
	agent := &userAgent{
		listener:       listener,
		logger:         slog.New(redactingHandler{logger.Handler()}),
		transport:      listener.getTransport(),
		listenAddress:  getAddrPort(listener.getAddress()),
		publicIP:       cmp.Or(settings.PublicIP, settings.ListenAddress.Addr()),
		carrierAddress: settings.Address,
		domain:         cmp.Or(settings.Domain, carrierHost),
	}
	if err := agent.createStack(sipgo.WithUserAgenTLSConfig(clientTLS)); err != nil {
		return nil, errors.Join(fmt.Errorf("create SIP stack: %w", err), listener.Close())
	}
	// A sip: Contact with a transport parameter is understood more widely than sips:.
	contact := sip.Uri{Scheme: "sip", User: settings.Username, Host: agent.publicIP.String(), Port: int(agent.listenAddress.Port())}
	contact.UriParams.Add("transport", strings.ToLower(agent.transport))
	agent.dialogs = &sipgo.DialogUA{Client: agent.client, ContactHDR: sip.ContactHeader{Address: contact}, RewriteContact: true}
	return agent, nil
}

func (a *userAgent) createStack(tlsOption sipgo.UserAgentOption) (err error) {
	a.stack, err = sipgo.NewUA(tlsOption,
		sipgo.WithUserAgentTransportLayerOptions(sip.WithTransportLayerLogger(a.logger)),
		sipgo.WithUserAgentTransactionLayerOptions(
			sip.WithTransactionLayerLogger(a.logger),
			sip.WithTransactionLayerUnhandledResponseHandler(func(response *sip.Response) {
				a.logger.Debug("ignore SIP response without a transaction", "status", response.StatusCode)
			})))
	if err != nil {
		return err
	}
	if a.server, err = sipgo.NewServer(a.stack, sipgo.WithServerLogger(a.logger)); err != nil {
		return err
	}
	options := []sipgo.ClientOption{
		sipgo.WithClientLogger(a.logger),
		sipgo.WithClientHostname(a.publicIP.String()),
		sipgo.WithClientPort(int(a.listenAddress.Port())),
		sipgo.WithClientNAT(),
	}
	if a.transport == transportUDP {
		// Requests leave from the listening socket, so that a NAT keeps its mapping.
		options = append(options, sipgo.WithClientConnectionAddr(a.listener.getAddress().String()))
	}
	a.client, err = sipgo.NewClient(a.stack, options...)
	return err
}

// serve returns once requests can be sent and received.
func (a *userAgent) serve() {
	a.worker.Go(func() {
		if err := a.listener.serve(a.server); err != nil && !errors.Is(err, net.ErrClosed) {
			a.logger.Error("serve SIP", "error", err)
		}
	})
	a.listener.waitUntilServing()
}

func (a *userAgent) close() error {
	err := a.listener.Close()
	// The stack also fails for a connection that the carrier has closed first, which leaves nothing open.
	if err := a.stack.Close(); err != nil {
		a.logger.Debug("close SIP connections", "error", err)
	}
	a.worker.Wait()
	return err
}
