package trunk

import (
	"context"
	"fmt"
	"strconv"
	"time"

	"github.com/emiago/sipgo"
	"github.com/emiago/sipgo/sip"
)

const (
	defaultRegistrationSeconds = 300
	// minRegistrationDelay also keeps a registrar that grants no time from being flooded.
	minRegistrationDelay = time.Second
	maxRegistrationDelay = time.Minute
)

// registration is a series of REGISTER requests with one Call-ID and an increasing CSeq.
type registration struct {
	agent            *userAgent
	credentials      sipgo.DigestAuth
	request          *sip.Request
	requestedSeconds int
}

// maintainRegistration refreshes the binding at half its lifetime, and retries failures with backoff.
func (t *Trunk) maintainRegistration() {
	registration := registration{
		agent:            t.agent,
		credentials:      sipgo.DigestAuth{Username: t.settings.Username, Password: t.settings.Password},
		request:          t.agent.createRegister(t.settings.Username),
		requestedSeconds: defaultRegistrationSeconds,
	}
	for retryDelay := minRegistrationDelay; ; {
		lifetime, err := registration.register(t.signalingContext)
		if t.signalingContext.Err() != nil {
			return
		}
		delay := max(minRegistrationDelay, lifetime/2)
		if err == nil {
			t.logger.Info("registered with SIP carrier", "lifetime", lifetime)
			retryDelay = minRegistrationDelay
		} else {
			t.logger.Error("register with SIP carrier", "error", err, "retry_delay", retryDelay)
			delay, retryDelay = retryDelay, min(2*retryDelay, maxRegistrationDelay)
		}
		select {
		case <-time.After(delay):
		case <-t.signalingContext.Done():
			return
		}
	}
}

func (r *registration) register(ctx context.Context) (lifetime time.Duration, err error) {
	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	// Finished transactions may still read the previous request, so each attempt changes a copy.
	r.request = r.request.Clone()
	for _, name := range []string{"Via", "Authorization", "Proxy-Authorization", "Expires"} {
		r.request.RemoveHeader(name)
	}
	r.request.AppendHeader(sip.NewHeader("Expires", strconv.Itoa(r.requestedSeconds)))
	response, err := r.agent.client.Do(ctx, r.request, sipgo.ClientRequestRegisterBuild)
	if err == nil && isChallenge(response) {
		response, err = r.agent.client.DoDigestAuth(ctx, r.request, response, r.credentials)
	}
	if err != nil {
		return 0, fmt.Errorf("send REGISTER: %w", err)
	}
	if response.StatusCode == sip.StatusIntervalToBrief {
		r.requestedSeconds = readSeconds(response, "Min-Expires", r.requestedSeconds)
	}
	if !response.IsSuccess() {
		return 0, fmt.Errorf("REGISTER for SIP_USERNAME %q got status %d", r.credentials.Username, response.StatusCode)
	}
	return time.Duration(r.readGrantedSeconds(response)) * time.Second, nil
}

// readGrantedSeconds takes the shortest lifetime of the listed bindings, since a registrar may rewrite our Contact.
func (r *registration) readGrantedSeconds(response *sip.Response) int {
	grantedSeconds := min(r.requestedSeconds, readSeconds(response, "Expires", r.requestedSeconds))
	for _, header := range response.GetHeaders("Contact") {
		if contact, isParsed := header.(*sip.ContactHeader); isParsed {
			if seconds, err := strconv.Atoi(contact.Params.GetOr("expires", "")); err == nil {
				grantedSeconds = min(grantedSeconds, seconds)
			}
		}
	}
	return grantedSeconds
}

func readSeconds(response *sip.Response, headerName string, defaultSeconds int) int {
	if header := response.GetHeader(headerName); header != nil {
		if seconds, err := strconv.Atoi(header.Value()); err == nil {
			return seconds
		}
	}
	return defaultSeconds
}
