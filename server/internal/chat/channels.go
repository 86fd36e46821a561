package chat

import (
	"context"
	"fmt"
	"strings"

	"ringwell/internal/apitypes"
	"ringwell/internal/auth"
)

// CreateChannel creates a public channel with actor as its first member.
func (s *Service) CreateChannel(ctx context.Context, actor auth.Actor, request apitypes.CreateChannelRequest) (apitypes.Conversation, error) {
	channel := Conversation{OrganizationID: actor.OrganizationID, Type: typeChannel, Description: strings.TrimSpace(request.Description)}
	if err := channel.setTitle(request.Title); err != nil {
		return apitypes.Conversation{}, err
	}
	return s.transactAndGet(ctx, actor, func(t *transaction) error {
		isCreated, err := t.createConversation(channel)
		if err != nil {
			return err
		}
		if !isCreated {
			return ErrChannelNameTaken
		}
		return t.addInitialMembers(actor, nil)
	})
}

// ListChannels returns the channels of actor's organization by name.
func (s *Service) ListChannels(ctx context.Context, actor auth.Actor) (apitypes.ChannelList, error) {
	list := apitypes.ChannelList{Channels: []apitypes.Channel{}}
	db := s.db.WithContext(ctx)
	deactivatedIDs, err := listDeactivatedUserIDs(db, actor.OrganizationID)
	if err != nil {
		return list, err
	}
	err = db.Raw(`
		SELECT id, title, description, `+memberCountColumn+`, state AS membership_state
		FROM conversations LEFT JOIN memberships ON conversation_id = id AND user_id = ?
		WHERE organization_id = ? AND type = 'channel' ORDER BY unique_key`,
		deactivatedIDs, actor.UserID, actor.OrganizationID).Scan(&list.Channels).Error
	if err != nil {
		return list, fmt.Errorf("list channels of organization %s: %w", actor.OrganizationID, err)
	}
	return list, nil
}
