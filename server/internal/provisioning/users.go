package provisioning

import (
	"context"
	"slices"

	"gorm.io/gorm"

	"ringwell/internal/organization"
)

type userCommands struct {
	Create     createUserCommand     `cmd:"" help:"Create a user and send an invitation."`
	Import     importUsersCommand    `cmd:"" help:"Create or update users from a CSV file."`
	List       listUsersCommand      `cmd:"" help:"List an organization's users."`
	Update     updateUserCommand     `cmd:"" help:"Change a user's name, email address or department."`
	Invite     inviteUserCommand     `cmd:"" help:"Send a user a new link to set a password."`
	QR         printQRCodeCommand    `cmd:"" name:"qr" help:"Print a QR code that signs a user in once."`
	SignOut    signOutUserCommand    `cmd:"" help:"Sign a user out on every device."`
	UnlinkSSO  unlinkSSOCommand      `cmd:"" name:"unlink-sso" help:"Forget a user's Google and Microsoft accounts."`
	Deactivate deactivateUserCommand `cmd:"" help:"Sign a user out and refuse further sign-ins."`
	Activate   activateUserCommand   `cmd:"" help:"Let a deactivated user sign in again."`
}

type createUserCommand struct {
	OrganizationFlag
	UserArgument
	Name         string   `required:"" help:"Full name."`
	Extensions   []string `name:"extension" required:"" placeholder:"NUMBER" help:"Extensions of 3 to 6 digits. The first is the default."`
	Department   string   `help:"Department, which is created if it does not exist."`
	NoInvitation bool     `help:"Send no invitation mail."`
}

func (createUserCommand) Help() string {
	return formatExample(`user create -o Northwind ben@northwind.example --name "Ben Carter" --extension 201 --department Sales`)
}

func (c createUserCommand) Run(ctx context.Context, environment *Environment) error {
	tenant, err := c.findOrganization(ctx, environment)
	if err != nil {
		return err
	}
	fields := organization.UserFields{Name: c.Name, Email: c.Email, DepartmentName: c.Department, ExtensionNumbers: c.Extensions}
	var user organization.User
	err = environment.DB.Transaction(func(tx *gorm.DB) error {
		if user, err = organization.CreateUser(ctx, tx, tenant, fields); err != nil || c.NoInvitation {
			return err
		}
		return environment.Auth.EnqueueInvitations(ctx, tx, tenant, user)
	})
	if err != nil {
		return err
	}
	if c.NoInvitation {
		return environment.printLinef("Created user %s.", user.Email)
	}
	return environment.printLinef("Created user %s and queued an invitation.", user.Email)
}

type listUsersCommand struct {
	OrganizationFlag
	Invited bool `help:"List only the active users who have not set up a way to sign in."`
}

func (listUsersCommand) Help() string {
	return formatExample("user list -o Northwind", "user list -o Northwind --invited")
}

func (c listUsersCommand) Run(ctx context.Context, environment *Environment) error {
	tenant, err := c.findOrganization(ctx, environment)
	if err != nil {
		return err
	}
	users, err := organization.ListUsers(ctx, environment.DB, tenant.ID)
	if err != nil {
		return err
	}
	if c.Invited {
		invitedIDs, err := environment.Auth.FindInvitedUserIDs(ctx, tenant.ID)
		if err != nil {
			return err
		}
		users = slices.DeleteFunc(users, func(user organization.UserSummary) bool { return !invitedIDs[user.ID] })
	}
	headings := []string{"NAME", "EMAIL", "DEPARTMENT", "EXTENSIONS", "STATUS"}
	return printTable(environment, headings, users, func(user organization.UserSummary) []string {
		status := "deactivated"
		if user.IsActive {
			status = "active"
		}
		return []string{user.Name, user.Email, formatOptional(user.DepartmentName), formatList(user.GetExtensionNumbers()), status}
	})
}

type updateUserCommand struct {
	UserArgument
	Name       *string `help:"New full name."`
	NewEmail   *string `name:"email" placeholder:"ADDRESS" help:"New email address. Changing it signs the user out."`
	Department *string `help:"New department. An empty value removes the user from their department."`
}

func (updateUserCommand) Help() string {
	return formatExample("user update ben@northwind.example --department Finance")
}

func (c updateUserCommand) Run(ctx context.Context, environment *Environment) error {
	user, err := c.findUser(ctx, environment)
	if err != nil {
		return err
	}
	previousEmail := user.Email
	changes := organization.UserChanges{Name: c.Name, Email: c.NewEmail, DepartmentName: c.Department}
	if err := organization.UpdateUser(ctx, environment.DB, &user, changes); err != nil {
		return err
	}
	// Whoever reads the previous mailbox may hold a password link or a session.
	if user.Email != previousEmail {
		if err := environment.Auth.RevokeAccess(ctx, user.ID); err != nil {
			return err
		}
	}
	return environment.printLinef("Updated user %s.", user.Email)
}
