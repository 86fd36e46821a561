package reachability

import (
	"context"
	"crypto/rand"
	"fmt"
	"math/big"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringwell/internal/apitypes"
	"ringwell/internal/apperror"
	"ringwell/internal/auth"
	"ringwell/internal/call/pbx"
)

// FrameVerification is the type of the frame that carries the result of a verification call.
const FrameVerification = "mobile:verification"

// MaxVerificationsPerHour limits the verification calls of one user.
const MaxVerificationsPerHour = 5

const verificationCodeCount = 1_000_000

// Verifier places verification calls.
type Verifier interface {
	PrepareVerification(ctx context.Context, actor auth.Actor, number, code string) (pbx.Verification, error)
	StartVerification(ctx context.Context, verification pbx.Verification) error
}

// VerifyMobile calls number and returns the code that the actor must enter there.
func (s *Service) VerifyMobile(ctx context.Context, actor auth.Actor, number string) (apitypes.MobileVerification, error) {
	code, err := rand.Int(rand.Reader, big.NewInt(verificationCodeCount))
	if err != nil {
		return apitypes.MobileVerification{}, fmt.Errorf("generate verification code: %w", err)
	}
	verification, err := s.verifier.PrepareVerification(ctx, actor, number, fmt.Sprintf("%06d", code))
	if err != nil {
		return apitypes.MobileVerification{}, err
	}
	if err := s.countVerification(ctx, actor.UserID); err != nil {
		return apitypes.MobileVerification{}, err
	}
	err = s.verifier.StartVerification(ctx, verification)
	return apitypes.MobileVerification{E164: verification.Call.To, Code: verification.Code}, err
}

// CompleteVerification stores a verified number, turns ringsMobile on, and tells the user's devices the result.
func (s *Service) CompleteVerification(ctx context.Context, verification pbx.Verification, isVerified bool) error {
	number := verification.Call.To
	if isVerified {
		if _, err := s.applyChanges(ctx, verification.UserID, assignColumn("mobile_number", number), assignColumn("rings_mobile", true)); err != nil {
			return err
		}
	}
	s.bus.SendToUser(verification.UserID, FrameVerification, apitypes.MobileVerificationResult{E164: number, IsVerified: isVerified})
	return nil
}

// DeleteMobile forgets the mobile number of userID.
func (s *Service) DeleteMobile(ctx context.Context, userID uuid.UUID) (apitypes.Reachability, error) {
	return s.applyChanges(ctx, userID, assignColumn[*string]("mobile_number", nil), assignColumn("rings_mobile", false))
}

// countVerification counts an attempt in the user's current one-hour window, on whichever node it arrives.
func (s *Service) countVerification(ctx context.Context, userID uuid.UUID) error {
	type window struct {
		VerificationCount        int
		VerificationWindowEndsAt time.Time
	}
	now := s.clock.Now()
	current, err := gorm.G[window](s.db).Raw(`
		INSERT INTO reachability_settings AS stored (user_id, verification_count, verification_window_ends_at)
		VALUES (?, 1, ?)
		ON CONFLICT (user_id) DO UPDATE SET
			verification_count = CASE WHEN stored.verification_window_ends_at > ? THEN stored.verification_count + 1 ELSE 1 END,
			verification_window_ends_at = CASE WHEN stored.verification_window_ends_at > ?
				THEN stored.verification_window_ends_at ELSE excluded.verification_window_ends_at END
		RETURNING verification_count, verification_window_ends_at`, userID, now.Add(time.Hour), now, now).Take(ctx)
	if err != nil {
		return fmt.Errorf("count verification of user %s: %w", userID, err)
	}
	if current.VerificationCount > MaxVerificationsPerHour {
		return apperror.ErrRateLimited.
			WithMessagef("at most %d verification calls per hour are allowed", MaxVerificationsPerHour).
			WithRetryAfter(current.VerificationWindowEndsAt.Sub(now))
	}
	return nil
}
