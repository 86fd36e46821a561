package main

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"github.com/labstack/echo/v5"

	"ringwell/internal/apperror"
	"ringwell/internal/chat"
)

const maxFillCount = 100_000

// fillRequest asks for the messages "<bodyPrefix> 1" to "<bodyPrefix> <count>".
type fillRequest struct {
	ConversationID uuid.UUID `param:"conversationId"`
	Count          int       `json:"count"`
	// SenderIDs take turns. They default to the active members.
	SenderIDs  []uuid.UUID `json:"senderIds"`
	BodyPrefix string      `json:"bodyPrefix"`
}

func (d *devServer) setUpChat(context.Context) error {
	d.routes.POST("/dev/conversations/:conversationId/messages", d.fillConversation)
	d.routes.POST("/dev/organizations/:organizationId/sessions", d.signInEveryUser)
	return nil
}

func (d *devServer) fillConversation(c *echo.Context) error {
	ctx := c.Request().Context()
	request := fillRequest{BodyPrefix: "Message"}
	if err := c.Bind(&request); err != nil {
		return err
	}
	if request.Count < 1 || request.Count > maxFillCount {
		return apperror.NewInvalidField("count", fmt.Sprintf("must be from 1 to %d", maxFillCount))
	}
	if len(request.SenderIDs) == 0 {
		err := d.app.DB.WithContext(ctx).Model(&chat.Membership{}).Where("conversation_id = ? AND state = 'active'", request.ConversationID).
			Order("user_id").Pluck("user_id", &request.SenderIDs).Error
		if err != nil {
			return err
		}
	}
	if len(request.SenderIDs) == 0 {
		return chat.ErrConversationNotFound
	}
	messages := make([]chat.ImportedMessage, request.Count)
	for index := range messages {
		messages[index].SenderID = request.SenderIDs[index%len(request.SenderIDs)]
		messages[index].Body = fmt.Sprintf("%s %d", request.BodyPrefix, index+1)
	}
	if err := d.app.Chat.ImportMessages(ctx, request.ConversationID, messages); err != nil {
		return err
	}
	return c.NoContent(http.StatusNoContent)
}
