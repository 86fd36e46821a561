package database

import (
	"errors"

	"github.com/jackc/pgx/v5/pgconn"
)

// SQLSTATE codes of text that PostgreSQL cannot store.
const (
	codeCharacterNotInRepertoire = "22021"
	codeUntranslatableCharacter  = "22P05"
)

// GetViolatedConstraint returns the name of the constraint that err reports, or "" for any other error.
func GetViolatedConstraint(err error) string {
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return postgresError.ConstraintName
	}
	return ""
}

// IsInvalidText reports whether err is PostgreSQL's refusal of a NUL character or of invalid UTF-8.
func IsInvalidText(err error) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && (postgresError.Code == codeCharacterNotInRepertoire || postgresError.Code == codeUntranslatableCharacter)
}
