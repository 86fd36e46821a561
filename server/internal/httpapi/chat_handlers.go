package httpapi

import (
	"context"

	"ringwell/internal/apitypes"
	"ringwell/internal/chat"
	"ringwell/internal/files"
)

// ChatHandlers implements the operations of conversations, messages and files.
type ChatHandlers struct {
	Chat  *chat.Service
	Files *files.Service
}

func (h *ChatHandlers) ListConversations(ctx context.Context, request apitypes.ListConversationsRequestObject) (apitypes.ListConversationsResponseObject, error) {
	page, err := h.Chat.ListConversations(ctx, getActor(ctx), request.Params)
	return apitypes.ListConversations200JSONResponse(page), err
}

func (h *ChatHandlers) GetConversation(ctx context.Context, request apitypes.GetConversationRequestObject) (apitypes.GetConversationResponseObject, error) {
	conversation, err := h.Chat.GetConversation(ctx, getActor(ctx), request.ConversationID)
	return apitypes.GetConversation200JSONResponse(conversation), err
}

func (h *ChatHandlers) OpenDirectConversation(ctx context.Context, request apitypes.OpenDirectConversationRequestObject) (apitypes.OpenDirectConversationResponseObject, error) {
	conversation, err := h.Chat.OpenDirectConversation(ctx, getActor(ctx), request.Body.UserID)
	return apitypes.OpenDirectConversation200JSONResponse(conversation), err
}

func (h *ChatHandlers) CreateGroupConversation(ctx context.Context, request apitypes.CreateGroupConversationRequestObject) (apitypes.CreateGroupConversationResponseObject, error) {
	conversation, err := h.Chat.CreateGroupConversation(ctx, getActor(ctx), *request.Body)
	return apitypes.CreateGroupConversation201JSONResponse(conversation), err
}

func (h *ChatHandlers) OpenSmsConversation(ctx context.Context, request apitypes.OpenSmsConversationRequestObject) (apitypes.OpenSmsConversationResponseObject, error) {
	conversation, err := h.Chat.OpenSMSConversation(ctx, getActor(ctx), *request.Body)
	return apitypes.OpenSmsConversation200JSONResponse(conversation), err
}

func (h *ChatHandlers) UpdateConversation(ctx context.Context, request apitypes.UpdateConversationRequestObject) (apitypes.UpdateConversationResponseObject, error) {
	conversation, err := h.Chat.UpdateConversation(ctx, getActor(ctx), request.ConversationID, *request.Body)
	return apitypes.UpdateConversation200JSONResponse(conversation), err
}

func (h *ChatHandlers) ListChannels(ctx context.Context, _ apitypes.ListChannelsRequestObject) (apitypes.ListChannelsResponseObject, error) {
	channels, err := h.Chat.ListChannels(ctx, getActor(ctx))
	return apitypes.ListChannels200JSONResponse(channels), err
}

func (h *ChatHandlers) CreateChannel(ctx context.Context, request apitypes.CreateChannelRequestObject) (apitypes.CreateChannelResponseObject, error) {
	conversation, err := h.Chat.CreateChannel(ctx, getActor(ctx), *request.Body)
	return apitypes.CreateChannel201JSONResponse(conversation), err
}

func (h *ChatHandlers) JoinConversation(ctx context.Context, request apitypes.JoinConversationRequestObject) (apitypes.JoinConversationResponseObject, error) {
	conversation, err := h.Chat.JoinConversation(ctx, getActor(ctx), request.ConversationID)
	return apitypes.JoinConversation200JSONResponse(conversation), err
}

func (h *ChatHandlers) LeaveConversation(ctx context.Context, request apitypes.LeaveConversationRequestObject) (apitypes.LeaveConversationResponseObject, error) {
	conversation, err := h.Chat.LeaveConversation(ctx, getActor(ctx), request.ConversationID)
	return apitypes.LeaveConversation200JSONResponse(conversation), err
}

func (h *ChatHandlers) ListConversationMembers(ctx context.Context, request apitypes.ListConversationMembersRequestObject) (apitypes.ListConversationMembersResponseObject, error) {
	userIDs, err := h.Chat.ListMembers(ctx, getActor(ctx), request.ConversationID)
	return apitypes.ListConversationMembers200JSONResponse{UserIDs: userIDs}, err
}

func (h *ChatHandlers) AddConversationMembers(ctx context.Context, request apitypes.AddConversationMembersRequestObject) (apitypes.AddConversationMembersResponseObject, error) {
	conversation, err := h.Chat.AddMembers(ctx, getActor(ctx), request.ConversationID, request.Body.UserIDs)
	return apitypes.AddConversationMembers200JSONResponse(conversation), err
}

func (h *ChatHandlers) RemoveConversationMember(ctx context.Context, request apitypes.RemoveConversationMemberRequestObject) (apitypes.RemoveConversationMemberResponseObject, error) {
	conversation, err := h.Chat.RemoveMember(ctx, getActor(ctx), request.ConversationID, request.UserID)
	return apitypes.RemoveConversationMember200JSONResponse(conversation), err
}

func (h *ChatHandlers) UpdateMembership(ctx context.Context, request apitypes.UpdateMembershipRequestObject) (apitypes.UpdateMembershipResponseObject, error) {
	membership, err := h.Chat.UpdateMembership(ctx, getActor(ctx), request.ConversationID, *request.Body)
	return apitypes.UpdateMembership200JSONResponse(membership), err
}

func (h *ChatHandlers) MarkAllConversationsRead(ctx context.Context, request apitypes.MarkAllConversationsReadRequestObject) (apitypes.MarkAllConversationsReadResponseObject, error) {
	memberships, err := h.Chat.MarkAllRead(ctx, getActor(ctx), *request.Body)
	return apitypes.MarkAllConversationsRead200JSONResponse(memberships), err
}
