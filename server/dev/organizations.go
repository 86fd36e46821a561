package main

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/dev/issuer"
	"ringwell/internal/apperror"
	"ringwell/internal/organization"
	"ringwell/internal/searchtext"
)

const (
	defaultPassword = "ringwell-dev"
	// firstCompanyNumber starts the generated numbers, +1 628 555 0100 and upwards.
	firstCompanyNumber = 16285550100
)

// organizationDescription is the format of the --logins file, and of the body and response of POST /dev/organizations.
type organizationDescription struct {
	ID                   uuid.UUID           `json:"id"`
	Name                 string              `json:"name"`
	TranscriptionEnabled bool                `json:"transcriptionEnabled"`
	Users                []userDescription   `json:"users"`
	CompanyNumbers       []numberDescription `json:"companyNumbers"`
}

// userDescription gets a unique Email and defaultPassword where they are empty.
type userDescription struct {
	ID         uuid.UUID `json:"id,omitzero"`
	Name       string    `json:"name"`
	Email      string    `json:"email"`
	Password   string    `json:"password"`
	Token      string    `json:"token,omitempty"`
	Department string    `json:"department"`
	Extensions []string  `json:"extensions"`
}

// numberDescription gets an unused E164 where it is empty.
type numberDescription struct {
	E164       string   `json:"e164"`
	Label      string   `json:"label"`
	Extensions []string `json:"extensions"`
}

// provisionOrganization creates what description lists, signs each user in, and returns the completed description.
func (d *devServer) provisionOrganization(ctx context.Context, description organizationDescription) (organizationDescription, error) {
	tenant := organization.Organization{
		Name:                 cmp.Or(description.Name, "Northwind"),
		Region:               "US",
		TimeZone:             "America/New_York",
		SubscriptionStatus:   organization.SubscriptionActive,
		TranscriptionEnabled: description.TranscriptionEnabled,
		MicrosoftTenantID:    new(uuid.MustParse(issuer.TenantID)),
	}
	provisioned := organizationDescription{Name: tenant.Name, TranscriptionEnabled: tenant.TranscriptionEnabled}
	hashesByPassword, err := d.hashPasswords(ctx, description.Users)
	if err != nil {
		return provisioned, err
	}
	err = d.app.DB.Transaction(func(tx *gorm.DB) error {
		if err := organization.SaveOrganization(ctx, tx, &tenant); err != nil {
			return err
		}
		provisioned.ID = tenant.ID
		for _, user := range description.Users {
			if err := d.provisionUser(ctx, tx, tenant, &user, hashesByPassword); err != nil {
				return err
			}
			provisioned.Users = append(provisioned.Users, user)
		}
		provisioned.CompanyNumbers, err = provisionNumbers(ctx, tx, tenant, description.CompanyNumbers)
		return err
	})
	return provisioned, err
}

// hashPasswords hashes each distinct password once, which keeps a large organization quick to create.
func (d *devServer) hashPasswords(ctx context.Context, users []userDescription) (hashesByPassword map[string]string, err error) {
	hashesByPassword = map[string]string{}
	for _, user := range users {
		password := cmp.Or(user.Password, defaultPassword)
		if hashesByPassword[password] != "" {
			continue
		}
		if hashesByPassword[password], err = d.app.Auth.HashPassword(ctx, password); err != nil {
			return nil, err
		}
	}
	return hashesByPassword, nil
}

func (d *devServer) provisionUser(
	ctx context.Context, tx *gorm.DB, tenant organization.Organization, description *userDescription, hashesByPassword map[string]string,
) error {
	generatedEmail := fmt.Sprintf("%s@%.6s.example", strings.Join(searchtext.Tokenize(description.Name), "."), tenant.ID)
	user, err := organization.CreateUser(ctx, tx, tenant, organization.UserFields{
		Name:             description.Name,
		Email:            cmp.Or(description.Email, generatedEmail),
		DepartmentName:   description.Department,
		ExtensionNumbers: description.Extensions,
	})
	if err != nil {
		return err
	}
	description.ID, description.Email, description.Password = user.ID, user.Email, cmp.Or(description.Password, defaultPassword)
	if err := organization.SetPasswordHash(ctx, tx, user.ID, hashesByPassword[description.Password]); err != nil {
		return err
	}
	session, err := d.app.Auth.StartSession(ctx, tx, user, "Test phone")
	if err != nil {
		return err
	}
	description.Token, err = d.app.Auth.IssueToken(session)
	return err
}

func provisionNumbers(ctx context.Context, tx *gorm.DB, tenant organization.Organization, descriptions []numberDescription) ([]numberDescription, error) {
	// The lock keeps concurrent requests from selecting the same unused number.
	if err := tx.WithContext(ctx).Exec("LOCK TABLE company_numbers IN SHARE ROW EXCLUSIVE MODE").Error; err != nil {
		return nil, fmt.Errorf("lock company numbers: %w", err)
	}
	provisioned := []numberDescription{}
	for _, description := range descriptions {
		unusedNumber, err := findUnusedNumber(ctx, tx)
		if err != nil {
			return nil, err
		}
		number, err := organization.CreateCompanyNumber(ctx, tx, tenant, organization.CompanyNumberFields{
			Number:           cmp.Or(description.E164, unusedNumber),
			Label:            description.Label,
			ExtensionNumbers: description.Extensions,
		})
		if err != nil {
			return nil, err
		}
		description.E164 = number.E164
		provisioned = append(provisioned, description)
	}
	return provisioned, nil
}

func findUnusedNumber(ctx context.Context, db *gorm.DB) (string, error) {
	for digits := firstCompanyNumber; ; digits++ {
		e164 := fmt.Sprintf("+%d", digits)
		_, err := organization.FindCompanyNumber(ctx, db, e164)
		if errors.Is(err, apperror.ErrNotFound) {
			return e164, nil
		}
		if err != nil {
			return "", err
		}
	}
}
