package voicecarrier

import (
	"cmp"
	"net/http"

	"github.com/google/uuid"
	"github.com/labstack/echo/v5"

	"ringwell/internal/apperror"
	"ringwell/internal/trunk"
)

// RegisterRoutes adds the customers' controls to group.
func (c *Carrier) RegisterRoutes(group *echo.Group) {
	group.GET("", c.listCalls)
	group.POST("", c.dialCompany)
	group.POST("/:id/answer", createCallHandler(c, c.answerCall))
	group.POST("/:id/hangup", createCallHandler(c, c.hangUpCall))
	group.POST("/:id/digits", createCallHandler(c, c.sendDigits))
	group.POST("/:id/sdp-answer", createCallHandler(c, c.applyAnswer))
}

// listCalls returns the calls, oldest first, that have the query's number at either end.
func (c *Carrier) listCalls(context *echo.Context) error {
	number := context.QueryParam("number")
	c.mutex.Lock()
	defer c.mutex.Unlock()
	calls := []*Call{}
	for _, call := range c.calls {
		if number == "" || number == call.CustomerNumber || number == call.CompanyNumber {
			calls = append(calls, call)
		}
	}
	return context.JSON(http.StatusOK, map[string][]*Call{"calls": calls})
}

func (c *Carrier) dialCompany(context *echo.Context) error {
	var request struct {
		audioSource
		From       string `json:"from"`
		To         string `json:"to"`
		CallerName string `json:"callerName"`
	}
	if err := context.Bind(&request); err != nil {
		return err
	}
	c.mutex.Lock()
	defer c.mutex.Unlock()
	call := &Call{ID: uuid.New(), Direction: directionToCompany, CustomerNumber: request.From, CompanyNumber: request.To, CallerName: request.CallerName}
	c.addCall(call)
	c.trunk.Dial(call.ID, trunk.DialRequest{From: request.From, FromName: request.CallerName, To: request.To})
	c.attachAudio(call, request.audioSource)
	return context.JSON(http.StatusCreated, call)
}

// createCallHandler returns a handler that applies the request to the call in its path, and responds with the call.
func createCallHandler[Request any](c *Carrier, apply func(*Call, Request) error) echo.HandlerFunc {
	return func(context *echo.Context) error {
		callID, err := uuid.Parse(context.Param("id"))
		if err != nil {
			return apperror.NewInvalidField("id", "must be a UUID")
		}
		var request Request
		if err := context.Bind(&request); err != nil {
			return err
		}
		c.mutex.Lock()
		defer c.mutex.Unlock()
		call := c.findCall(callID)
		if call == nil {
			return apperror.ErrNotFound.WithMessagef("the carrier has no call %s", callID)
		}
		if err := apply(call, request); err != nil {
			return err
		}
		return context.JSON(http.StatusOK, call)
	}
}

func (c *Carrier) answerCall(call *Call, source audioSource) error {
	if call.Direction != directionToCustomer || call.State != stateRinging {
		return apperror.ErrConflict.WithMessagef("call %s is not ringing the customer", call.ID)
	}
	c.trunk.Answer(call.ID)
	c.attachAudio(call, source)
	c.activateCall(call)
	return nil
}

type hangUpRequest struct {
	Reason trunk.Reason `json:"reason"`
}

func (c *Carrier) hangUpCall(call *Call, request hangUpRequest) error {
	c.trunk.Reject(call.ID, cmp.Or(request.Reason, trunk.ReasonHungUp))
	return nil
}

type digitsRequest struct {
	Digits string `json:"digits"`
}

func (c *Carrier) sendDigits(call *Call, request digitsRequest) error {
	c.engine.SendDigits(call.ID, request.Digits)
	return nil
}

type answerRequest struct {
	OfferID int    `json:"offerId"`
	SDP     string `json:"sdp"`
}

// applyAnswer ignores a repeated answer, which a polling client can send.
func (c *Carrier) applyAnswer(call *Call, request answerRequest) error {
	if call.Offer == nil || call.Offer.ID != request.OfferID {
		return nil
	}
	if err := c.engine.ApplyAnswer(call.browserLegID, request.OfferID, request.SDP); err != nil {
		return apperror.NewInvalidField("sdp", err.Error())
	}
	call.Offer = nil
	return nil
}
