package organization

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/apperror"
)

// extensionOrder sorts extension numbers numerically.
const extensionOrder = "length(number), number"

// GetOrganization returns the organization with id.
func GetOrganization(ctx context.Context, db *gorm.DB, id uuid.UUID) (Organization, error) {
	return takeRow(ctx, gorm.G[Organization](db).Where("id = ?", id), "organization", id.String())
}

// FindOrganization returns the organization whose id or name, ignoring case, is idOrName.
func FindOrganization(ctx context.Context, db *gorm.DB, idOrName string) (Organization, error) {
	if id, err := uuid.Parse(idOrName); err == nil {
		return GetOrganization(ctx, db, id)
	}
	query := gorm.G[Organization](db).Where("lower(name) = lower(?)", normalizeText(idOrName))
	matchCount, err := query.Count(ctx, "*")
	if err != nil {
		return Organization{}, fmt.Errorf("count organizations: %w", err)
	}
	if matchCount > 1 {
		return Organization{}, apperror.ErrConflict.WithMessagef("%d organizations are named %q: give the id instead", matchCount, idOrName)
	}
	return takeRow(ctx, query, "organization", idOrName)
}

// FindDepartment returns the department of organizationID that has name, ignoring case.
func FindDepartment(ctx context.Context, db *gorm.DB, organizationID uuid.UUID, name string) (Department, error) {
	query := gorm.G[Department](db).Where("organization_id = ? AND lower(name) = lower(?)", organizationID, normalizeText(name))
	return takeRow(ctx, query, "department", name)
}

// GetUser returns the user of organizationID with userID, whether active or not.
func GetUser(ctx context.Context, db *gorm.DB, organizationID, userID uuid.UUID) (User, error) {
	query := gorm.G[User](db).Where("organization_id = ? AND id = ?", organizationID, userID)
	return takeRow(ctx, query, "user", userID.String())
}

// FindUserByEmail returns the user with email, in any organization, whether active or not.
func FindUserByEmail(ctx context.Context, db *gorm.DB, email string) (User, error) {
	return takeRow(ctx, gorm.G[User](db).Where("email = ?", NormalizeEmail(email)), "user", email)
}

// FindExtension returns the extension of organizationID with number.
func FindExtension(ctx context.Context, db *gorm.DB, organizationID uuid.UUID, number string) (Extension, error) {
	query := gorm.G[Extension](db).Where("organization_id = ? AND number = ?", organizationID, strings.TrimSpace(number))
	return takeRow(ctx, query, "extension", number)
}

// ListUserExtensions returns the extensions that userID owns, in numeric order.
func ListUserExtensions(ctx context.Context, db *gorm.DB, userID uuid.UUID) ([]Extension, error) {
	return gorm.G[Extension](db).Where("owner_user_id = ?", userID).Order(extensionOrder).Find(ctx)
}

// FindCompanyNumber returns the company number e164, in any organization.
func FindCompanyNumber(ctx context.Context, db *gorm.DB, e164 string) (CompanyNumber, error) {
	return takeRow(ctx, gorm.G[CompanyNumber](db).Where("e164 = ?", e164), "company number", e164)
}

// ListUsableCompanyNumbers returns the numbers that userID may call and text from, oldest first.
func ListUsableCompanyNumbers(ctx context.Context, db *gorm.DB, organizationID, userID uuid.UUID) ([]CompanyNumber, error) {
	return gorm.G[CompanyNumber](db).
		Where("organization_id = ?", organizationID).
		Where(`is_assigned_to_everyone OR EXISTS (
			SELECT FROM company_number_assignments WHERE company_number_id = company_numbers.id AND user_id = ?)`, userID).
		Order("created_at, e164").
		Find(ctx)
}

// ListRouteExtensions returns the extensions that companyNumberID rings, without those of deactivated users.
func ListRouteExtensions(ctx context.Context, db *gorm.DB, companyNumberID uuid.UUID) ([]Extension, error) {
	return gorm.G[Extension](db).
		Where("id IN (SELECT extension_id FROM company_number_routes WHERE company_number_id = ?)", companyNumberID).
		Where("EXISTS (SELECT FROM users WHERE users.id = owner_user_id AND is_active)").
		Order(extensionOrder).
		Find(ctx)
}

// takeRow returns the row that query selects, or apperror.ErrNotFound naming resourceName and key.
func takeRow[T any](ctx context.Context, query gorm.ChainInterface[T], resourceName, key string) (T, error) {
	row, err := query.Take(ctx)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, apperror.ErrNotFound.WithMessagef("%s %q does not exist", resourceName, key)
	}
	if err != nil {
		return row, fmt.Errorf("load %s: %w", resourceName, err)
	}
	return row, nil
}
