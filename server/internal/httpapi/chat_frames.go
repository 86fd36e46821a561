package httpapi

import (
	"context"

	"ringwell/internal/apitypes"
	"ringwell/internal/apperror"
	"ringwell/internal/auth"
	"ringwell/internal/chat"
	"ringwell/internal/database"
	"ringwell/internal/realtime"
)

// RegisterFrames adds the handlers of the chat frames that clients send.
func (h *ChatHandlers) RegisterFrames(hub *realtime.Hub) {
	realtime.HandleSocketFrame(hub, chat.FrameMessageSend, h.handleMessageSend)
	realtime.HandleFrame(hub, chat.FrameReadSet, h.handleReadSet)
	realtime.HandleFrame(hub, chat.FrameTyping, h.handleTyping)
}

// handleMessageSend reports every outcome as message:status, which names the message.
// It also returns a fault of the server, so that the hub logs it.
func (h *ChatHandlers) handleMessageSend(ctx context.Context, socket *realtime.Socket, request apitypes.SendMessageRequest) error {
	status := apitypes.MessageStatusEvent{ConversationID: request.ConversationID, ClientID: request.ClientID}
	message, err := h.Chat.SendMessage(ctx, socket.Actor, request)
	if err == nil {
		status.Status, status.Message = apitypes.MessageStatusSent, &message
		socket.Send(chat.FrameMessageStatus, status)
		return nil
	}
	coded := database.ClassifyError(err)
	isServerFault := coded.Kind == apperror.KindInternal || coded.Kind == apperror.KindUnavailable
	status.Status = apitypes.MessageStatusFailed
	status.Error = &apitypes.MessageSendError{Code: coded.Code, Message: coded.Message, IsRetryable: isServerFault}
	socket.Send(chat.FrameMessageStatus, status)
	if isServerFault {
		return err
	}
	return nil
}

func (h *ChatHandlers) handleReadSet(ctx context.Context, actor auth.Actor, cursor apitypes.ReadCursor) error {
	_, err := h.Chat.MarkRead(ctx, actor, []apitypes.ReadCursor{cursor})
	return err
}

func (h *ChatHandlers) handleTyping(ctx context.Context, actor auth.Actor, reference apitypes.ConversationReference) error {
	return h.Chat.SendTyping(ctx, actor, reference.ConversationID)
}
