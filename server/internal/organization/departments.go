package organization

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/apperror"
)

// DepartmentSummary is a department with the number of its active users.
type DepartmentSummary struct {
	Name      string
	UserCount int
}

// SaveDepartment validates department, then inserts it, or updates it when its ID is set.
func SaveDepartment(ctx context.Context, db *gorm.DB, department *Department) (err error) {
	if department.Name, err = parseName("department", department.Name); err != nil {
		return err
	}
	return describeConflict(db.WithContext(ctx).Save(department).Error, "department", department.Name)
}

// DeleteDepartment deletes department. Its users and extensions remain, without a department.
func DeleteDepartment(ctx context.Context, db *gorm.DB, department Department) error {
	return db.WithContext(ctx).Delete(&department).Error
}

// ListDepartments returns the departments of organizationID by name.
func ListDepartments(ctx context.Context, db *gorm.DB, organizationID uuid.UUID) ([]DepartmentSummary, error) {
	return gorm.G[DepartmentSummary](db).Raw(`
		SELECT departments.name, count(users.id) AS user_count
		FROM departments LEFT JOIN users ON users.department_id = departments.id AND users.is_active
		WHERE departments.organization_id = ?
		GROUP BY departments.id ORDER BY lower(departments.name)`, organizationID).Find(ctx)
}

// ensureDepartment returns the id of the department called name, which it creates if needed.
// It returns nil for a blank name.
func ensureDepartment(ctx context.Context, db *gorm.DB, organizationID uuid.UUID, name string) (*uuid.UUID, error) {
	if normalizeText(name) == "" {
		return nil, nil
	}
	if _, err := parseName("department", name); err != nil {
		return nil, err
	}
	department, err := FindDepartment(ctx, db, organizationID, name)
	if errors.Is(err, apperror.ErrNotFound) {
		department = Department{OrganizationID: organizationID, Name: name}
		err = SaveDepartment(ctx, db, &department)
	}
	return &department.ID, err
}
