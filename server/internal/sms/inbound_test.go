package sms

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ringwell/internal/chat"
)

func TestParseConsent_RevokesForAKeywordHoweverItIsTyped(t *testing.T) {
	for _, body := range []string{"STOP", " stop\n", "Stop.", "Stop all", "unsubscribe", "Cancel", "END!", "quit", "revoke", "opt-out"} {
		require.Equal(t, chat.ConsentRevoked, parseConsent(body), body)
	}
}

func TestParseConsent_IgnoresAKeywordInsideASentence(t *testing.T) {
	for _, body := range []string{"Please stop by at 5", "Cancel my order", "Stop 4", "When do you start", ""} {
		require.Equal(t, chat.ConsentUnchanged, parseConsent(body), body)
	}
}
