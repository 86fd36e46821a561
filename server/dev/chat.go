package main

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"github.com/labstack/echo/v5"

	"ringwell/dev/messagefill"
	"ringwell/internal/apperror"
)

const maxFillCount = 100_000

// fillRequest is messagefill.Request with its HTTP bindings.
type fillRequest struct {
	ConversationID uuid.UUID   `param:"conversationId"`
	Count          int         `json:"count"`
	BodyPrefix     string      `json:"bodyPrefix"`
	SenderIDs      []uuid.UUID `json:"senderIds"`
}

func (d *devServer) setUpChat(context.Context) error {
	d.routes.POST("/dev/conversations/:conversationId/messages", d.fillConversation)
	d.routes.POST("/dev/organizations/:organizationId/sessions", d.signInEveryUser)
	return nil
}

func (d *devServer) fillConversation(c *echo.Context) error {
	request := fillRequest{BodyPrefix: "Message"}
	if err := c.Bind(&request); err != nil {
		return err
	}
	if request.Count < 1 || request.Count > maxFillCount {
		return apperror.NewInvalidField("count", fmt.Sprintf("must be from 1 to %d", maxFillCount))
	}
	if err := messagefill.AppendMessages(c.Request().Context(), d.app, messagefill.Request(request)); err != nil {
		return err
	}
	return c.NoContent(http.StatusNoContent)
}
