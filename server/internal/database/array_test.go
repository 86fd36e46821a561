package database_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ringwell/internal/database"
	"ringwell/internal/database/databasetest"
)

func TestArray_RoundTripsThroughPostgreSQL(t *testing.T) {
	type row struct {
		Names   database.Array[string]
		IDs     database.Array[uuid.UUID] `gorm:"column:ids"`
		Numbers database.Array[int64]
	}
	expected := row{Names: []string{`a,"b"\`, "NULL", ""}, IDs: []uuid.UUID{uuid.New()}, Numbers: []int64{1, -2}}
	var actual row

	err := databasetest.Open(t).
		Raw("SELECT ?::text[] AS names, ?::uuid[] AS ids, ?::bigint[] AS numbers", expected.Names, expected.IDs, expected.Numbers).
		Scan(&actual).Error

	require.NoError(t, err)
	require.Equal(t, expected, actual)
}
