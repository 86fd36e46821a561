package provisioning

import (
	"context"
	"fmt"
	"os"

	"gorm.io/gorm"

	"ringwell/internal/auth"
	"ringwell/internal/organization"
)

// credentialFileMode keeps a saved QR code from the host's other users.
const credentialFileMode = 0o600

func (a UserArgument) findActiveUser(ctx context.Context, environment *Environment) (organization.User, error) {
	user, err := a.findUser(ctx, environment)
	if err == nil && !user.IsActive {
		return user, fmt.Errorf("user %q is deactivated: run `ringwell user activate` first", user.Email)
	}
	return user, err
}

type inviteUserCommand struct {
	UserArgument
	PrintLink bool `help:"Print the link instead of mailing it."`
}

func (inviteUserCommand) Help() string {
	return "The link works once, for 7 days.\n\n" + formatExample("user invite ben@northwind.example")
}

func (c inviteUserCommand) Run(ctx context.Context, environment *Environment) error {
	user, err := c.findActiveUser(ctx, environment)
	if err != nil {
		return err
	}
	if c.PrintLink {
		link, err := environment.Auth.IssuePasswordLink(ctx, environment.DB, user.ID, auth.InvitationLinkLifetime)
		if err != nil {
			return err
		}
		return environment.printLinef("%s", link)
	}
	tenant, err := organization.GetOrganization(ctx, environment.DB, user.OrganizationID)
	if err != nil {
		return err
	}
	err = environment.DB.Transaction(func(tx *gorm.DB) error {
		return environment.Auth.EnqueueInvitations(ctx, tx, tenant, user)
	})
	if err != nil {
		return err
	}
	return environment.printLinef("Queued an invitation for %s.", user.Email)
}

type printQRCodeCommand struct {
	UserArgument
	Output string `type:"path" placeholder:"FILE" help:"Write a PNG image instead of printing the code."`
}

func (printQRCodeCommand) Help() string {
	return "The code works once, for 10 minutes.\n\n" +
		formatExample("user qr ben@northwind.example", "user qr ben@northwind.example --output ben.png")
}

func (c printQRCodeCommand) Run(ctx context.Context, environment *Environment) error {
	user, err := c.findActiveUser(ctx, environment)
	if err != nil {
		return err
	}
	code, err := environment.Auth.IssueQRCode(ctx, user, nil)
	if err != nil {
		return err
	}
	if c.Output == "" {
		return environment.printLinef("%sThis code signs in %s once, within 10 minutes.", code.RenderText(), user.Email)
	}
	image, err := code.RenderPNG()
	if err != nil {
		return err
	}
	if err := os.WriteFile(c.Output, image, credentialFileMode); err != nil {
		return err
	}
	return environment.printLinef("Wrote %s, which signs in %s once, within 10 minutes.", c.Output, user.Email)
}

type signOutUserCommand struct {
	UserArgument
}

func (signOutUserCommand) Help() string {
	return "Also cancels their QR codes and password links.\n\n" + formatExample("user sign-out ben@northwind.example")
}

func (c signOutUserCommand) Run(ctx context.Context, environment *Environment) error {
	user, err := c.findUser(ctx, environment)
	if err != nil {
		return err
	}
	if err := environment.Auth.RevokeAccess(ctx, user.ID); err != nil {
		return err
	}
	return environment.printLinef("Signed %s out on every device.", user.Email)
}

type unlinkSSOCommand struct {
	UserArgument
}

func (unlinkSSOCommand) Help() string {
	return "Use it after the user's account at the provider was recreated. It also signs the user out.\n\n" +
		formatExample("user unlink-sso ben@northwind.example")
}

func (c unlinkSSOCommand) Run(ctx context.Context, environment *Environment) error {
	user, err := c.findUser(ctx, environment)
	if err != nil {
		return err
	}
	if err := environment.Auth.UnlinkIdentities(ctx, user.ID); err != nil {
		return err
	}
	return environment.printLinef("Unlinked the Google and Microsoft accounts of %s.", user.Email)
}

type deactivateUserCommand struct {
	UserArgument
}

func (deactivateUserCommand) Help() string {
	return "Their messages, calls and extensions remain.\n\n" + formatExample("user deactivate ben@northwind.example")
}

func (c deactivateUserCommand) Run(ctx context.Context, environment *Environment) error {
	user, err := c.findUser(ctx, environment)
	if err != nil {
		return err
	}
	if err := environment.Auth.DeactivateUser(ctx, user); err != nil {
		return err
	}
	return environment.printRouteChangef(ctx, user.OrganizationID, "Deactivated %s.", user.Email)
}

type activateUserCommand struct {
	UserArgument
}

func (activateUserCommand) Help() string {
	return formatExample("user activate ben@northwind.example")
}

func (c activateUserCommand) Run(ctx context.Context, environment *Environment) error {
	user, err := c.findUser(ctx, environment)
	if err != nil {
		return err
	}
	if err := organization.SetUserActive(ctx, environment.DB, user, true); err != nil {
		return err
	}
	return environment.printLinef("Activated %s.", user.Email)
}
