package main

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net"
	"net/http"
	"os"

	"github.com/labstack/echo/v5"

	"ringwell/dev/inbox"
	"ringwell/dev/issuer"
	"ringwell/internal/apperror"
	"ringwell/internal/organization"
)

func (d *devServer) setUpAccount(ctx context.Context) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:0")
	if err != nil {
		return fmt.Errorf("open SMTP inbox: %w", err)
	}
	mailbox := inbox.Start(ctx, listener)
	mailbox.Configure(&d.config)
	mailbox.RegisterRoutes(d.routes)

	if d.options.IdentityProviders, err = issuer.RegisterRoutes(d.routes, d.config.PublicURL); err != nil {
		return err
	}
	d.routes.POST("/dev/organizations", d.handleCreateOrganization)
	d.routes.PATCH("/dev/organizations/:id", d.handleChangePlan)
	return d.setUpLogins()
}

// setUpLogins provisions the organization in the --logins file unless it exists, and serves the file.
func (d *devServer) setUpLogins() error {
	description := organizationDescription{Users: []userDescription{}}
	d.routes.GET("/dev/logins", func(c *echo.Context) error {
		return c.JSON(http.StatusOK, description)
	})
	if d.flags.Logins == "" {
		return nil
	}
	content, err := os.ReadFile(d.flags.Logins)
	if err == nil {
		err = json.Unmarshal(content, &description)
	}
	if err != nil {
		return fmt.Errorf("read --logins: %w", err)
	}
	if len(description.Users) == 0 {
		return errors.New("--logins must list at least one user")
	}
	d.onAppCreated(func(ctx context.Context) error {
		_, err := organization.FindUserByEmail(ctx, d.app.DB, description.Users[0].Email)
		if errors.Is(err, apperror.ErrNotFound) {
			_, err = d.provisionOrganization(ctx, description)
		}
		return err
	})
	return nil
}

func (d *devServer) handleCreateOrganization(c *echo.Context) error {
	var description organizationDescription
	if err := c.Bind(&description); err != nil {
		return err
	}
	provisioned, err := d.provisionOrganization(c.Request().Context(), description)
	if err != nil {
		return err
	}
	return c.JSON(http.StatusCreated, provisioned)
}

func (d *devServer) handleChangePlan(c *echo.Context) error {
	var change struct {
		SubscriptionStatus organization.SubscriptionStatus `json:"subscriptionStatus"`
	}
	if err := c.Bind(&change); err != nil {
		return err
	}
	ctx := c.Request().Context()
	tenant, err := organization.FindOrganization(ctx, d.app.DB, c.Param("id"))
	if err != nil {
		return err
	}
	tenant.SubscriptionStatus = change.SubscriptionStatus
	if err := d.app.Auth.SaveOrganization(ctx, &tenant); err != nil {
		return err
	}
	return c.NoContent(http.StatusNoContent)
}
