package chat

import (
	"context"
	"errors"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"
	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"

	"ringwell/internal/apitypes"
	"ringwell/internal/auth"
)

const (
	minChannelTitleLength = 3
	maxTitleLength        = 50
)

// UpdateConversation changes the title or description of a group or channel. Any active member may do so.
func (s *Service) UpdateConversation(
	ctx context.Context, actor auth.Actor, conversationID uuid.UUID, request apitypes.UpdateConversationRequest,
) (apitypes.Conversation, error) {
	return s.changeConversation(ctx, actor, conversationID, func(t *transaction, membership Membership) error {
		if err := t.requireType(typeGroup, typeChannel); err != nil {
			return err
		}
		if _, err := t.requireWriter(membership); err != nil {
			return err
		}
		previousTitle := t.conversation.Title
		if err := t.conversation.setTitle(getOrDefault(request.Title, previousTitle)); err != nil {
			return err
		}
		t.conversation.Description = strings.TrimSpace(getOrDefault(request.Description, t.conversation.Description))
		if err := t.saveRosterChange(); errors.Is(err, gorm.ErrDuplicatedKey) {
			return ErrChannelNameTaken
		} else if err != nil {
			return err
		}
		if err := t.publishConversationToMembers(); err != nil || t.conversation.Title == previousTitle {
			return err
		}
		return t.appendSystemMessage(actor.UserID, apitypes.SystemEvent{Type: apitypes.SystemEventTypeRenamed, Title: t.conversation.Title})
	})
}

// setTitle stores title without invisible characters and with its white space collapsed. A channel's title
// also loses a leading "#", and its case-folded form becomes the unique key.
func (c *Conversation) setTitle(title string) error {
	title = strings.Map(dropInvisibleCharacter, title)
	minLength := 0
	if c.Type == typeChannel {
		minLength = minChannelTitleLength
		title = strings.TrimPrefix(strings.TrimSpace(title), "#")
	}
	title = norm.NFC.String(strings.Join(strings.Fields(title), " "))
	if length := utf8.RuneCountInString(title); length < minLength || length > maxTitleLength {
		return ErrTitleInvalid
	}
	c.Title = title
	if c.Type == typeChannel {
		c.UniqueKey = new(cases.Fold().String(title))
	}
	return nil
}

// dropInvisibleCharacter is a mapping for strings.Map. It keeps the joiners, which emoji and some scripts need.
func dropInvisibleCharacter(character rune) rune {
	const zeroWidthSpaces = "\u200b\u2060\ufeff"
	isControl := unicode.In(character, unicode.Cc, unicode.Bidi_Control) && !unicode.IsSpace(character)
	if isControl || strings.ContainsRune(zeroWidthSpaces, character) {
		return -1
	}
	return character
}
