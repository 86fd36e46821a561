package main

import (
	"cmp"
	"context"
	"net/http"
	"net/netip"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/labstack/echo/v5"

	"ringwell/internal/apperror"
	"ringwell/internal/call/pbx"
)

// callTimeouts lets a browser test shorten the timeouts of its own organization.
type callTimeouts struct {
	mutex          sync.Mutex
	byOrganization map[uuid.UUID]pbx.Timeouts
}

func (d *devServer) setUpCall(context.Context) error {
	d.config.Media.ListenIP = netip.MustParseAddr("127.0.0.1")
	d.config.Media.Port = 0
	timeouts := &callTimeouts{byOrganization: map[uuid.UUID]pbx.Timeouts{}}
	d.options.GetCallTimeouts = timeouts.getTimeouts
	d.routes.PUT("/dev/organizations/:id/call-timeouts", timeouts.handleUpdate)
	return nil
}

func (t *callTimeouts) getTimeouts(organizationID uuid.UUID) pbx.Timeouts {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	custom, defaults := t.byOrganization[organizationID], pbx.GetDefaultTimeouts()
	return pbx.Timeouts{
		Ring:      cmp.Or(custom.Ring, defaults.Ring),
		Park:      cmp.Or(custom.Park, defaults.Park),
		Reconnect: cmp.Or(custom.Reconnect, defaults.Reconnect),
	}
}

// handleUpdate applies to the calls that start afterwards. An omitted timeout returns to its default.
func (t *callTimeouts) handleUpdate(c *echo.Context) error {
	organizationID, err := uuid.Parse(c.Param("id"))
	if err != nil {
		return apperror.NewInvalidField("id", "must be a UUID")
	}
	var request struct {
		RingMs      uint32 `json:"ringMs"`
		ParkMs      uint32 `json:"parkMs"`
		ReconnectMs uint32 `json:"reconnectMs"`
	}
	if err := c.Bind(&request); err != nil {
		return err
	}
	t.mutex.Lock()
	defer t.mutex.Unlock()
	t.byOrganization[organizationID] = pbx.Timeouts{
		Ring:      time.Duration(request.RingMs) * time.Millisecond,
		Park:      time.Duration(request.ParkMs) * time.Millisecond,
		Reconnect: time.Duration(request.ReconnectMs) * time.Millisecond,
	}
	return c.NoContent(http.StatusNoContent)
}
