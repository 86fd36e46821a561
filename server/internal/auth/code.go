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

const insertBatchSize = 1000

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
	codes, err := issueCodes(ctx, db, []oneTimeCode{record})
	if err != nil {
		return "", err
	}
	return codes[0], nil
}

// issueCodes stores each of records under a new random code, and returns the codes in the same order.
func issueCodes(ctx context.Context, db *gorm.DB, records []oneTimeCode) ([]string, error) {
	codes := make([]string, len(records))
	for index := range records {
		codes[index] = rand.Text()
		records[index].CodeHash = hashText(codes[index])
	}
	if err := gorm.G[oneTimeCode](db).CreateInBatches(ctx, &records, insertBatchSize); err != nil {
		return nil, fmt.Errorf("insert codes: %w", err)
	}
	return codes, nil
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
