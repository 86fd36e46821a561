package database

import (
	"database/sql/driver"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
)

// Array binds and scans a slice as one PostgreSQL array, where GORM would expand it to a list.
// T is string, int64 or uuid.UUID. Use it for array columns and for `= ANY(?)`.
type Array[T any] []T

// GormDataType tells GORM that a field of this type is a column and not an association.
func (Array[T]) GormDataType() string {
	return "array"
}

// Value implements driver.Valuer. A nil Array is the empty array, not NULL.
func (a Array[T]) Value() (driver.Value, error) {
	if a == nil {
		return []T{}, nil
	}
	return []T(a), nil
}

// Scan implements sql.Scanner.
func (a *Array[T]) Scan(source any) error {
	types := pgtype.NewMap()
	types.RegisterDefaultPgType(&[]uuid.UUID{}, "_uuid")
	if err := types.SQLScanner((*[]T)(a)).Scan(source); err != nil {
		return fmt.Errorf("scan array: %w", err)
	}
	return nil
}
