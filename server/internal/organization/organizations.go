package organization

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"ringwell/internal/apperror"
)

// SaveOrganization validates and normalizes organization, then inserts it, or updates it when its ID is set.
func SaveOrganization(ctx context.Context, db *gorm.DB, organization *Organization) error {
	if err := organization.normalize(); err != nil {
		return err
	}
	if err := validateExistingExtensions(ctx, db, *organization); err != nil {
		return err
	}
	return db.WithContext(ctx).Save(organization).Error
}

// ListOrganizations returns every organization by name.
func ListOrganizations(ctx context.Context, db *gorm.DB) ([]Organization, error) {
	return gorm.G[Organization](db).Order("lower(name)").Find(ctx)
}

func (o *Organization) normalize() (err error) {
	if o.Name, err = parseName("name", o.Name); err != nil {
		return err
	}
	if o.Region, err = parseRegion("region", o.Region); err != nil {
		return err
	}
	// LoadLocation also accepts "" and "Local", which name no zone.
	if _, err := time.LoadLocation(o.TimeZone); err != nil || o.TimeZone == "" || o.TimeZone == "Local" {
		return apperror.NewInvalidField("time zone", fmt.Sprintf("%q is not an IANA name such as America/New_York", o.TimeZone))
	}
	countries := make([]string, len(o.AllowedCountries))
	for index, country := range o.AllowedCountries {
		if countries[index], err = parseRegion("allowed country", country); err != nil {
			return err
		}
	}
	slices.Sort(countries)
	o.AllowedCountries = slices.Compact(countries)
	return nil
}

// validateExistingExtensions refuses a region in which an existing extension is an emergency number.
func validateExistingExtensions(ctx context.Context, db *gorm.DB, organization Organization) error {
	extensions, err := gorm.G[Extension](db).Where("organization_id = ?", organization.ID).Find(ctx)
	if err != nil {
		return fmt.Errorf("list extensions: %w", err)
	}
	for _, extension := range extensions {
		if err := validateExtensionNumber(extension.Number, organization.Region); err != nil {
			return err
		}
	}
	return nil
}

// describeConflict turns the unique violation of a write into apperror.ErrConflict.
func describeConflict(err error, resourceName, key string) error {
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return apperror.ErrConflict.WithMessagef("%s %q already exists", resourceName, key)
	}
	if err != nil {
		return fmt.Errorf("save %s: %w", resourceName, err)
	}
	return nil
}
