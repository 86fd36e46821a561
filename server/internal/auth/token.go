package auth

import (
	"fmt"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
)

type tokenClaims struct {
	UserID         uuid.UUID `json:"uid"`
	OrganizationID uuid.UUID `json:"org"`
	SessionID      uuid.UUID `json:"sid"`
	jwt.RegisteredClaims
}

// IssueToken returns the JWT of session, which expires with it.
func (s *Service) IssueToken(session Session) (string, error) {
	claims := tokenClaims{
		UserID:           session.UserID,
		OrganizationID:   session.OrganizationID,
		SessionID:        session.ID,
		RegisteredClaims: jwt.RegisteredClaims{ExpiresAt: jwt.NewNumericDate(session.ExpiresAt)},
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.tokenKey)
	if err != nil {
		return "", fmt.Errorf("sign token: %w", err)
	}
	return token, nil
}

func (s *Service) parseToken(token string) (Actor, error) {
	var claims tokenClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.tokenKey, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.clock.Now),
	)
	if err != nil {
		return Actor{}, fmt.Errorf("parse token: %w", err)
	}
	return Actor{UserID: claims.UserID, OrganizationID: claims.OrganizationID, SessionID: claims.SessionID}, nil
}
