package database

import (
	"database/sql/driver"
	"errors"
	"io"
	"strings"
	"syscall"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"ringwell/internal/apperror"
)

// SQLSTATE codes and classes.
const (
	codeCharacterNotInRepertoire = "22021"
	codeUntranslatableCharacter  = "22P05"
	classConnectionException     = "08"
	classInsufficientResources   = "53"
	classOperatorIntervention    = "57"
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
	return hasCodePrefix(err, codeCharacterNotInRepertoire, codeUntranslatableCharacter)
}

// ClassifyError returns the error that a client may see for err: the *apperror.Error in its chain,
// the equivalent of a database error, or apperror.ErrInternal.
func ClassifyError(err error) *apperror.Error {
	if coded, ok := errors.AsType[*apperror.Error](err); ok {
		return coded
	}
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return apperror.ErrNotFound
	case IsInvalidText(err):
		return apperror.ErrInvalid.WithMessagef("text must be valid UTF-8 without NUL characters")
	case isUnavailable(err):
		return apperror.ErrUnavailable
	default:
		return apperror.ErrInternal
	}
}

func isUnavailable(err error) bool {
	for _, connectionError := range []error{driver.ErrBadConn, pgconn.ErrConnClosed, io.ErrUnexpectedEOF, syscall.EPIPE, syscall.ECONNRESET} {
		if errors.Is(err, connectionError) {
			return true
		}
	}
	var connectError *pgconn.ConnectError
	return errors.As(err, &connectError) ||
		hasCodePrefix(err, classConnectionException, classInsufficientResources, classOperatorIntervention)
}

func hasCodePrefix(err error, prefixes ...string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	if !ok {
		return false
	}
	for _, prefix := range prefixes {
		if strings.HasPrefix(postgresError.Code, prefix) {
			return true
		}
	}
	return false
}
