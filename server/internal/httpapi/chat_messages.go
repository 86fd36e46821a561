package httpapi

import (
	"context"

	"ringwell/internal/apitypes"
)

func (h *ChatHandlers) ListMessages(ctx context.Context, request apitypes.ListMessagesRequestObject) (apitypes.ListMessagesResponseObject, error) {
	page, err := h.Chat.ListMessages(ctx, getActor(ctx), request.ConversationID, request.Params)
	return apitypes.ListMessages200JSONResponse(page), err
}

func (h *ChatHandlers) ListMessageChanges(ctx context.Context, request apitypes.ListMessageChangesRequestObject) (apitypes.ListMessageChangesResponseObject, error) {
	changes, err := h.Chat.ListMessageChanges(ctx, getActor(ctx), request.ConversationID, request.Params.AfterRevision)
	return apitypes.ListMessageChanges200JSONResponse(changes), err
}

func (h *ChatHandlers) ListAttachmentMessages(ctx context.Context, request apitypes.ListAttachmentMessagesRequestObject) (apitypes.ListAttachmentMessagesResponseObject, error) {
	page, err := h.Chat.ListAttachmentMessages(ctx, getActor(ctx), request.ConversationID, request.Params)
	return apitypes.ListAttachmentMessages200JSONResponse(page), err
}

func (h *ChatHandlers) SendMessage(ctx context.Context, request apitypes.SendMessageRequestObject) (apitypes.SendMessageResponseObject, error) {
	message, err := h.Chat.SendMessage(ctx, getActor(ctx), *request.Body)
	return apitypes.SendMessage200JSONResponse(message), err
}

func (h *ChatHandlers) GetMessage(ctx context.Context, request apitypes.GetMessageRequestObject) (apitypes.GetMessageResponseObject, error) {
	message, err := h.Chat.GetMessage(ctx, getActor(ctx), request.MessageID)
	return apitypes.GetMessage200JSONResponse(message), err
}

func (h *ChatHandlers) EditMessage(ctx context.Context, request apitypes.EditMessageRequestObject) (apitypes.EditMessageResponseObject, error) {
	message, err := h.Chat.EditMessage(ctx, getActor(ctx), request.MessageID, *request.Body)
	return apitypes.EditMessage200JSONResponse(message), err
}

func (h *ChatHandlers) DeleteMessage(ctx context.Context, request apitypes.DeleteMessageRequestObject) (apitypes.DeleteMessageResponseObject, error) {
	message, err := h.Chat.DeleteMessage(ctx, getActor(ctx), request.MessageID)
	return apitypes.DeleteMessage200JSONResponse(message), err
}

func (h *ChatHandlers) SetReaction(ctx context.Context, request apitypes.SetReactionRequestObject) (apitypes.SetReactionResponseObject, error) {
	message, err := h.Chat.SetReaction(ctx, getActor(ctx), request.MessageID, *request.Body)
	return apitypes.SetReaction200JSONResponse(message), err
}

func (h *ChatHandlers) ResendText(ctx context.Context, request apitypes.ResendTextRequestObject) (apitypes.ResendTextResponseObject, error) {
	message, err := h.Chat.ResendText(ctx, getActor(ctx), request.MessageID)
	return apitypes.ResendText200JSONResponse(message), err
}
