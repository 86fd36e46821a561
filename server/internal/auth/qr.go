package auth

import (
	"context"
	"encoding/json"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/skip2/go-qrcode"
	"gorm.io/gorm"

	"ringwell/internal/organization"
)

// QRCodeLifetime is the time for which a QR code works.
const QRCodeLifetime = 10 * time.Minute

// qrModuleSizePixels is the side of one square of the PNG image.
const qrModuleSizePixels = 12

// QRPayload is the JSON content of a sign-in QR code.
type QRPayload struct {
	// Org is the organization id.
	Org string `json:"org"`
	// Login is the user's email address.
	Login string `json:"login"`
	OTP   string `json:"otp"`
}

// QRCode is an issued sign-in code.
type QRCode struct {
	Payload QRPayload
	symbol  *qrcode.QRCode
}

// RenderPNG returns the code as a black-on-white image.
func (c QRCode) RenderPNG() ([]byte, error) {
	// A negative size is the size of a module.
	return c.symbol.PNG(-qrModuleSizePixels)
}

// RenderText returns the code as block characters for a terminal with a dark background.
func (c QRCode) RenderText() string {
	return c.symbol.ToSmallString(false)
}

// IssueQRCode returns a code that signs user in once. issuingSessionID is nil for the provider's command.
// A session has one code at a time, and its sign-out cancels that code.
func (s *Service) IssueQRCode(ctx context.Context, user organization.User, issuingSessionID *uuid.UUID) (QRCode, error) {
	if _, err := gorm.G[oneTimeCode](s.db).Where("issuing_session_id = ?", issuingSessionID).Delete(ctx); err != nil {
		return QRCode{}, fmt.Errorf("delete previous QR code: %w", err)
	}
	otp, err := issueCode(ctx, s.db, oneTimeCode{
		Purpose:          purposeQR,
		UserID:           &user.ID,
		IssuingSessionID: issuingSessionID,
		ExpiresAt:        s.clock.Now().Add(QRCodeLifetime),
	})
	if err != nil {
		return QRCode{}, err
	}
	payload := QRPayload{Org: user.OrganizationID.String(), Login: user.Email, OTP: otp}
	content, err := json.Marshal(payload)
	if err != nil {
		return QRCode{}, fmt.Errorf("encode QR payload: %w", err)
	}
	symbol, err := qrcode.New(string(content), qrcode.Medium)
	if err != nil {
		return QRCode{}, fmt.Errorf("encode QR symbol: %w", err)
	}
	return QRCode{Payload: payload, symbol: symbol}, nil
}

// IssueOwnQRCode returns a code that signs actor's user in on another device.
func (s *Service) IssueOwnQRCode(ctx context.Context, actor Actor) (QRCode, error) {
	user, err := organization.GetUser(ctx, s.db, actor.OrganizationID, actor.UserID)
	if err != nil {
		return QRCode{}, err
	}
	return s.IssueQRCode(ctx, user, &actor.SessionID)
}

// SignInWithQRCode consumes the code in payload and starts a session. A lapsed plan leaves the code unused.
func (s *Service) SignInWithQRCode(ctx context.Context, payload QRPayload, client Client) (Session, error) {
	return s.limitFailures(ctx, buildSignInLimits("qr", payload.Login, client), func() (session Session, err error) {
		record, err := s.findCode(ctx, purposeQR, payload.OTP)
		if err != nil {
			return Session{}, err
		}
		err = s.db.Transaction(func(tx *gorm.DB) error {
			user, err := lockUser(ctx, tx, *record.UserID)
			if err != nil {
				return err
			}
			if !user.IsActive || !payload.identifies(user) {
				return ErrInvalidCode
			}
			if err := s.consumeCode(ctx, tx, purposeQR, payload.OTP); err != nil {
				return err
			}
			session, err = s.StartSession(ctx, tx, user, client.DeviceName)
			return err
		})
		return session, err
	})
}

func (p QRPayload) identifies(user organization.User) bool {
	return strings.EqualFold(p.Org, user.OrganizationID.String()) && organization.NormalizeEmail(p.Login) == user.Email
}
