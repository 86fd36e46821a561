package organization

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ringwell/internal/apperror"
	"ringwell/internal/database"
	"ringwell/internal/phonenumber"
)

// CompanyNumberFields describes a company number as a provider enters one.
type CompanyNumberFields struct {
	// Number is in international format, or in the national format of the organization's region.
	Number string
	Label  string
	// ExtensionNumbers is the route.
	ExtensionNumbers []string
	// AssigneeEmails is empty when everyone may use the number.
	AssigneeEmails []string
}

// CompanyNumberSummary is a company number with its route and assignees.
type CompanyNumberSummary struct {
	E164                 string `gorm:"column:e164"`
	Label                string
	IsAssignedToEveryone bool
	ExtensionNumbers     database.Array[string]
	// RingsActiveUser is false when the route is empty or all its owners are deactivated.
	RingsActiveUser bool
	AssigneeEmails  database.Array[string]
}

// CreateCompanyNumber adds a number with its route and assignees.
func CreateCompanyNumber(ctx context.Context, db *gorm.DB, organization Organization, fields CompanyNumberFields) (CompanyNumber, error) {
	e164, err := parseCompanyNumber(fields.Number, organization.Region)
	if err != nil {
		return CompanyNumber{}, err
	}
	label, err := parseName("label", fields.Label)
	if err != nil {
		return CompanyNumber{}, err
	}
	number := CompanyNumber{OrganizationID: organization.ID, E164: e164, Label: label}
	err = db.Transaction(func(tx *gorm.DB) error {
		if err := describeConflict(gorm.G[CompanyNumber](tx).Create(ctx, &number), "company number", e164); err != nil {
			return err
		}
		if err := SetAssignees(ctx, tx, &number, fields.AssigneeEmails); err != nil {
			return err
		}
		return SetRoute(ctx, tx, number, fields.ExtensionNumbers)
	})
	return number, err
}

// ResolveCompanyNumber returns the number of organization that input denotes in any format.
func ResolveCompanyNumber(ctx context.Context, db *gorm.DB, organization Organization, input string) (CompanyNumber, error) {
	e164, err := parseCompanyNumber(input, organization.Region)
	if err != nil {
		return CompanyNumber{}, err
	}
	query := gorm.G[CompanyNumber](db).Where("organization_id = ? AND e164 = ?", organization.ID, e164)
	return takeRow(ctx, query, "company number", e164)
}

// SetLabel changes the label of number.
func SetLabel(ctx context.Context, db *gorm.DB, number CompanyNumber, input string) error {
	label, err := parseName("label", input)
	if err != nil {
		return err
	}
	return db.WithContext(ctx).Model(&number).Update("label", label).Error
}

// SetAssignees restricts number to the users with emails, or assigns it to everyone when emails is empty.
func SetAssignees(ctx context.Context, db *gorm.DB, number *CompanyNumber, emails []string) error {
	assignments := make([]CompanyNumberAssignment, len(emails))
	for index, email := range emails {
		user, err := FindUserByEmail(ctx, db, email)
		if err != nil {
			return err
		}
		if err := requireMember(number.OrganizationID, user); err != nil {
			return err
		}
		assignments[index] = CompanyNumberAssignment{CompanyNumberID: number.ID, UserID: user.ID}
	}
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Model(number).Update("is_assigned_to_everyone", len(emails) == 0).Error; err != nil {
			return fmt.Errorf("update company number: %w", err)
		}
		return replaceNumberRows(tx, number.ID, assignments)
	})
}

// SetRoute replaces the extensions that receive the calls and texts of number.
func SetRoute(ctx context.Context, db *gorm.DB, number CompanyNumber, extensionNumbers []string) error {
	routes := make([]CompanyNumberRoute, len(extensionNumbers))
	for index, extensionNumber := range extensionNumbers {
		extension, err := FindExtension(ctx, db, number.OrganizationID, extensionNumber)
		if err != nil {
			return err
		}
		routes[index] = CompanyNumberRoute{CompanyNumberID: number.ID, ExtensionID: extension.ID}
	}
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return replaceNumberRows(tx, number.ID, routes)
	})
}

// DeleteCompanyNumber deletes number with its route and assignments.
func DeleteCompanyNumber(ctx context.Context, db *gorm.DB, number CompanyNumber) error {
	return db.WithContext(ctx).Delete(&number).Error
}

// ListCompanyNumbers returns the numbers of organizationID, oldest first.
func ListCompanyNumbers(ctx context.Context, db *gorm.DB, organizationID uuid.UUID) ([]CompanyNumberSummary, error) {
	return gorm.G[CompanyNumberSummary](db).Raw(`
		SELECT e164, label, is_assigned_to_everyone,
			ARRAY(SELECT number FROM company_number_routes JOIN extensions ON extensions.id = extension_id
				WHERE company_number_id = company_numbers.id ORDER BY `+extensionOrder+`) AS extension_numbers,
			EXISTS(SELECT FROM company_number_routes JOIN extensions ON extensions.id = extension_id
				JOIN users ON users.id = owner_user_id AND is_active WHERE company_number_id = company_numbers.id) AS rings_active_user,
			ARRAY(SELECT email FROM company_number_assignments JOIN users ON users.id = user_id
				WHERE company_number_id = company_numbers.id ORDER BY email) AS assignee_emails
		FROM company_numbers WHERE organization_id = ? ORDER BY created_at, e164`, organizationID).Find(ctx)
}

func replaceNumberRows[T CompanyNumberAssignment | CompanyNumberRoute](tx *gorm.DB, numberID uuid.UUID, rows []T) error {
	if err := tx.Where("company_number_id = ?", numberID).Delete(new(T)).Error; err != nil || len(rows) == 0 {
		return err
	}
	return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(rows).Error
}

func parseCompanyNumber(input, region string) (string, error) {
	number, err := phonenumber.Parse(input, region)
	if err != nil || number.PostDialDigits != "" {
		return "", apperror.NewInvalidField("number", fmt.Sprintf("%q is not a complete phone number in region %s", input, region))
	}
	return number.E164, nil
}
