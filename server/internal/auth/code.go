package auth

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/apperror"
)

// ErrInvalidCode is the one answer for a garbled, unknown, used, cancelled or expired code.
var ErrInvalidCode = apperror.New(apperror.KindInvalid, "invalid_code", "code is invalid or expired")

type codePurpose string

const (
	purposePassword codePurpose = "password"
	purposeQR       codePurpose = "qr"
	purposeNonce    codePurpose = "nonce"
)

// oneTimeCode stores the SHA-256 hash of a code. A code has 130 random bits, so it needs no slow hash.
type oneTimeCode struct {
	CodeHash []byte `gorm:"primaryKey"`
	Purpose  codePurpose
	// UserID is nil for a nonce.
	UserID           *uuid.UUID
	IssuingSessionID *uuid.UUID
	ExpiresAt        time.Time
}

// issueCode stores record under a new random code, and returns that code.
func issueCode(ctx context.Context, db *gorm.DB, record oneTimeCode) (string, error) {
	code := rand.Text()
	record.CodeHash = hashText(code)
	if err := gorm.G[oneTimeCode](db).Create(ctx, &record); err != nil {
		return "", fmt.Errorf("insert %s code: %w", record.Purpose, err)
	}
	return code, nil
}

// findCode returns the record of an unexpired code without consuming it.
func (s *Service) findCode(ctx context.Context, purpose codePurpose, code string) (oneTimeCode, error) {
	record, err := s.selectCode(s.db, purpose, code).Take(ctx)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return record, ErrInvalidCode
	}
	return record, err
}

// consumeCode deletes an unexpired code. Of several concurrent calls, only one succeeds.
func (s *Service) consumeCode(ctx context.Context, db *gorm.DB, purpose codePurpose, code string) error {
	rowCount, err := s.selectCode(db, purpose, code).Delete(ctx)
	if err != nil {
		return fmt.Errorf("consume %s code: %w", purpose, err)
	}
	if rowCount == 0 {
		return ErrInvalidCode
	}
	return nil
}

func (s *Service) selectCode(db *gorm.DB, purpose codePurpose, code string) gorm.ChainInterface[oneTimeCode] {
	return gorm.G[oneTimeCode](db).Where("code_hash = ? AND purpose = ? AND expires_at > ?", hashText(code), purpose, s.clock.Now())
}

func hashText(text string) []byte {
	hash := sha256.Sum256([]byte(text))
	return hash[:]
}
