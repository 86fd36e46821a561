package chat

import (
	"context"
	"slices"
	"strings"
	"unicode"

	"github.com/google/uuid"
	"github.com/rivo/uniseg"

	"ringwell/internal/apitypes"
	"ringwell/internal/auth"
)

const maxReactionCount = 20

// SetReaction adds or removes one reaction of actor. It changes nothing when the reaction is already so.
func (s *Service) SetReaction(
	ctx context.Context, actor auth.Actor, messageID uuid.UUID, request apitypes.SetReactionRequest,
) (apitypes.Message, error) {
	if !isEmoji(request.Emoji) {
		return apitypes.Message{}, ErrReactionInvalid
	}
	return s.changeMessage(ctx, actor, messageID, func(t *transaction, row *message) error {
		if row.DeletedAt != nil || row.Kind == apitypes.MessageKindSystem {
			return ErrMessageImmutable.WithMessagef("a deleted or system message takes no reaction")
		}
		reaction := row.getOrAddReaction(request.Emoji)
		wasSelected := slices.Contains(reaction.UserIDs, actor.UserID)
		if !request.IsSelected {
			reaction.UserIDs = excludeIDs(reaction.UserIDs, actor.UserID)
		} else if !wasSelected {
			reaction.UserIDs = append(reaction.UserIDs, actor.UserID)
		}
		row.removeUnusedReactions()
		if wasSelected == request.IsSelected {
			return nil
		}
		if len(row.Details.Reactions) > maxReactionCount {
			return ErrTooManyReactions
		}
		if err := t.createSnapshots(row.ID); err != nil {
			return err
		}
		return t.saveMessage(row)
	})
}

func (m *message) getOrAddReaction(emoji string) *apitypes.Reaction {
	index := slices.IndexFunc(m.Details.Reactions, func(reaction apitypes.Reaction) bool { return reaction.Emoji == emoji })
	if index < 0 {
		index = len(m.Details.Reactions)
		m.Details.Reactions = append(m.Details.Reactions, apitypes.Reaction{Emoji: emoji})
	}
	return &m.Details.Reactions[index]
}

func (m *message) removeUnusedReactions() {
	m.Details.Reactions = slices.DeleteFunc(m.Details.Reactions, func(reaction apitypes.Reaction) bool {
		return len(reaction.UserIDs) == 0
	})
}

// isEmoji accepts one grapheme that has a pictographic symbol or the emoji variation selector.
// It needs no list of emoji, so it also accepts those newer than Go's Unicode tables.
func isEmoji(text string) bool {
	const variationSelector, firstPictograph, lastPictograph = 0xFE0F, 0x1F000, 0x1FAFF
	return uniseg.GraphemeClusterCount(text) == 1 && strings.ContainsFunc(text, func(character rune) bool {
		return character == variationSelector || unicode.Is(unicode.So, character) ||
			(character >= firstPictograph && character <= lastPictograph)
	})
}
