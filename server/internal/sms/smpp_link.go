package sms

import (
	"context"
	"time"

	"ringwell/internal/clock"
	"ringwell/internal/jobs"
	"ringwell/internal/sms/smpp"
)

var reconnectBackoff = jobs.Backoff{Initial: time.Second, Max: 30 * time.Second}

// RunSMPPLink keeps a session bound until ctx ends. Only one node may run it at a time.
func (s *Service) RunSMPPLink(ctx context.Context) error {
	for failureCount := 1; ; failureCount++ {
		session, err := smpp.Bind(ctx, s.SMPP, s, s.Logger)
		if err == nil {
			failureCount = 1
			err = s.serveSession(ctx, session)
		}
		if ctx.Err() != nil {
			return nil
		}
		delay := reconnectBackoff.GetDelay(failureCount)
		s.Logger.Warn("SMPP link is down", "retryIn", delay, "error", err)
		if clock.Sleep(ctx, s.Clock, delay) != nil {
			return nil
		}
	}
}

// IsBound reports whether this node has a working SMPP session.
func (s *Service) IsBound() bool {
	s.sessionMutex.RLock()
	defer s.sessionMutex.RUnlock()
	return s.session != nil && s.session.Err() == nil
}

func (s *Service) serveSession(ctx context.Context, session *smpp.Session) error {
	s.Logger.Info("SMPP link is up", "address", s.SMPP.Address)
	s.setSession(session)
	s.Wake()
	select {
	case <-ctx.Done():
	case <-session.Done():
	}
	s.setSession(nil)
	session.Close()
	return session.Err()
}

func (s *Service) setSession(session *smpp.Session) {
	s.sessionMutex.Lock()
	defer s.sessionMutex.Unlock()
	s.session = session
}
