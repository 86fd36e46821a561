package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/labstack/echo/v5"

	"ringwell/dev/textcarrier"
	"ringwell/internal/apperror"
	"ringwell/internal/sms/mm4"
)

// textRoutes lets the preview and the browser tests act as customers who text.
type textRoutes struct {
	carrier *textcarrier.Carrier
}

type customerTextRequest struct {
	From     string           `json:"from"`
	To       []string         `json:"to"`
	Body     string           `json:"body"`
	Pictures []mm4.Attachment `json:"pictures"`
}

type carrierText struct {
	ID             int              `json:"id"`
	IsFromCustomer bool             `json:"isFromCustomer"`
	IsMMS          bool             `json:"isMms"`
	From           string           `json:"from"`
	To             []string         `json:"to"`
	Body           string           `json:"body"`
	Pictures       []carrierPicture `json:"pictures"`
	SentAt         time.Time        `json:"sentAt"`
}

type carrierPicture struct {
	Name        string `json:"name"`
	ContentType string `json:"contentType"`
	URL         string `json:"url"`
}

func (d *devServer) setUpSMS(context.Context) error {
	carrier, err := textcarrier.Start(slog.Default())
	if err != nil {
		return err
	}
	carrier.Configure(&d.config.SMSConfig)
	d.onAppCreated(func(context.Context) error {
		carrier.SetServerMM4Address(d.app.MM4Address.String())
		d.app.RunInBackground(func(ctx context.Context) {
			<-ctx.Done()
			carrier.Close()
		})
		return nil
	})
	routes := textRoutes{carrier}
	d.routes.POST("/dev/texts", routes.sendText)
	d.routes.GET("/dev/texts", routes.listTexts)
	d.routes.GET("/dev/texts/:id/pictures/:index", routes.getPicture)
	d.routes.PUT("/dev/texts/outcome", routes.setOutcome)
	return nil
}

func (r textRoutes) sendText(c *echo.Context) error {
	var request customerTextRequest
	if err := c.Bind(&request); err != nil {
		return err
	}
	if request.From == "" || len(request.To) == 0 {
		return apperror.ErrInvalid.WithMessagef("from and to are required")
	}
	text := textcarrier.Text{From: request.From, To: request.To, Body: request.Body, Pictures: request.Pictures}
	if err := r.carrier.SendText(c.Request().Context(), text); err != nil {
		return apperror.ErrInvalid.WithMessagef("server did not accept the text: %s", err)
	}
	return c.NoContent(http.StatusNoContent)
}

func (r textRoutes) listTexts(c *echo.Context) error {
	texts := []carrierText{}
	for _, text := range r.carrier.ListTexts(c.QueryParam("number")) {
		pictures := make([]carrierPicture, len(text.Pictures))
		for index, picture := range text.Pictures {
			pictures[index] = carrierPicture{picture.Name, picture.ContentType, fmt.Sprintf("/dev/texts/%d/pictures/%d", text.ID, index)}
		}
		texts = append(texts, carrierText{
			ID: text.ID, IsFromCustomer: text.IsFromCustomer, IsMMS: text.IsMMS, From: text.From, To: text.To,
			Body: text.Body, Pictures: pictures, SentAt: text.SentAt,
		})
	}
	return c.JSON(http.StatusOK, map[string][]carrierText{"texts": texts})
}

func (r textRoutes) getPicture(c *echo.Context) error {
	id, idError := echo.PathParam[int](c, "id")
	index, indexError := echo.PathParam[int](c, "index")
	if err := errors.Join(idError, indexError); err != nil {
		return err
	}
	text, isFound := r.carrier.GetText(id)
	if !isFound || index < 0 || index >= len(text.Pictures) {
		return apperror.ErrNotFound
	}
	c.Response().Header().Set(echo.HeaderContentSecurityPolicy, "sandbox")
	return c.Blob(http.StatusOK, text.Pictures[index].ContentType, text.Pictures[index].Content)
}

func (r textRoutes) setOutcome(c *echo.Context) error {
	var request struct {
		Number  string              `json:"number"`
		Outcome textcarrier.Outcome `json:"outcome"`
	}
	if err := c.Bind(&request); err != nil {
		return err
	}
	r.carrier.SetOutcome(request.Number, request.Outcome)
	return c.NoContent(http.StatusNoContent)
}
