package sms

import (
	"context"
	"strings"
	"unicode"

	"github.com/google/uuid"

	"ringwell/internal/chat"
	"ringwell/internal/phonenumber"
)

var consentByKeyword = map[string]chat.ConsentChange{
	"STOP": chat.ConsentRevoked, "STOPALL": chat.ConsentRevoked, "UNSUBSCRIBE": chat.ConsentRevoked, "CANCEL": chat.ConsentRevoked,
	"END": chat.ConsentRevoked, "QUIT": chat.ConsentRevoked, "REVOKE": chat.ConsentRevoked, "OPTOUT": chat.ConsentRevoked,
	"START": chat.ConsentRestored, "UNSTOP": chat.ConsentRestored,
}

// parseConsent matches a keyword that is the whole text, whatever its case, spacing and punctuation.
func parseConsent(body string) chat.ConsentChange {
	return consentByKeyword[strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToUpper(character)
		}
		return -1
	}, body)]
}

// deriveTextID gives every retransmission of a text the same id, so that chat stores it once.
func deriveTextID(sender, carrierMessageID string) uuid.UUID {
	return uuid.NewSHA1(uuid.NameSpaceURL, []byte("sms:"+sender+"#"+carrierMessageID))
}

func (s *Service) normalizeNumber(number string) string {
	return phonenumber.NormalizeInbound(number, s.Region)
}

// receiveText returns after text is committed to its threads.
func (s *Service) receiveText(ctx context.Context, text chat.InboundText) error {
	text.From, text.Consent = s.normalizeNumber(text.From), parseConsent(text.Body)
	return s.Chat.ReceiveText(ctx, text)
}
