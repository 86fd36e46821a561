package chat

import (
	"github.com/google/uuid"

	"ringwell/internal/apitypes"
	"ringwell/internal/events"
)

// The socket frame types of chat.
const (
	FrameMessageSend           = "message:send"
	FrameMessageStatus         = "message:status"
	FrameMessageNew            = "message:new"
	FrameMessageUpdate         = "message:update"
	FrameReadSet               = "read:set"
	FrameTyping                = "typing"
	FrameMembershipUpdate      = "membership:update"
	FrameConversationUpdate    = "conversation:update"
	FrameConversationRevisions = "conversation:revisions"
)

const (
	messageCreated = events.Topic[NewMessage]("chat.message_created")
	rosterChanged  = events.Topic[uuid.UUID]("chat.roster_changed")
)

// NewMessage describes a committed message other than a system line. Its slices are read-only.
type NewMessage struct {
	OrganizationID    uuid.UUID
	ConversationType  apitypes.ConversationType
	ConversationTitle string
	// Message has no quote, since not every recipient may see it.
	Message apitypes.Message
	// RecipientIDs are the active members who see the message, without its sender.
	RecipientIDs []uuid.UUID
	MutedUserIDs []uuid.UUID
}

// OnMessage calls handler once for each message that this node stores.
// handler runs on the send path, so it must not block or query the database.
func (s *Service) OnMessage(handler func(NewMessage)) {
	messageCreated.Subscribe(s.bus, handler)
}

func (s *Service) announceMessage(audience *roster, row *message) {
	if row.Kind == apitypes.MessageKindSystem {
		return
	}
	recipientIDs := make([]uuid.UUID, 0, len(audience.UserIDs))
	for _, userID := range audience.UserIDs {
		if !row.isSentBy(userID) {
			recipientIDs = append(recipientIDs, userID)
		}
	}
	messageCreated.PublishLocally(s.bus, NewMessage{
		OrganizationID:    audience.OrganizationID,
		ConversationType:  audience.Type,
		ConversationTitle: audience.Title,
		Message:           row.toAPI(),
		RecipientIDs:      recipientIDs,
		MutedUserIDs:      audience.MutedUserIDs,
	})
}
