package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"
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

var connectionErrors = []error{
	driver.ErrBadConn, sql.ErrConnDone, pgconn.ErrConnClosed, io.ErrUnexpectedEOF, syscall.EPIPE, syscall.ECONNRESET, context.DeadlineExceeded,
}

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
	var connectError *pgconn.ConnectError
	var networkError *net.OpError
	return errors.As(err, &connectError) || errors.As(err, &networkError) ||
		slices.ContainsFunc(connectionErrors, func(target error) bool { return errors.Is(err, target) }) ||
		hasCodePrefix(err, classConnectionException, classInsufficientResources, classOperatorIntervention)
}

func hasCodePrefix(err error, prefixes ...string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && slices.ContainsFunc(prefixes, func(prefix string) bool { return strings.HasPrefix(postgresError.Code, prefix) })
}
