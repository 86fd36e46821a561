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
	return signToken(session, s.tokenKey)
}

// IssueSignOutToken returns a JWT that only SignOut accepts. A phone that signs out while offline keeps it
// in place of the session token until it reaches the server.
func (s *Service) IssueSignOutToken(session Session) (string, error) {
	return signToken(session, s.signOutKey)
}

func signToken(session Session, key []byte) (string, error) {
	claims := tokenClaims{
		UserID:           session.UserID,
		OrganizationID:   session.OrganizationID,
		SessionID:        session.ID,
		RegisteredClaims: jwt.RegisteredClaims{ExpiresAt: jwt.NewNumericDate(session.ExpiresAt)},
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(key)
	if err != nil {
		return "", fmt.Errorf("sign token: %w", err)
	}
	return token, nil
}

func (s *Service) parseToken(token string) (Actor, error) {
	return s.parseTokenWithKeys(token, s.tokenKey)
}

// parseTokenWithKeys returns the Actor of an unexpired token that one of keys has signed.
func (s *Service) parseTokenWithKeys(token string, keys ...jwt.VerificationKey) (Actor, error) {
	var claims tokenClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return jwt.VerificationKeySet{Keys: keys}, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.clock.Now),
	)
	if err != nil {
		return Actor{}, fmt.Errorf("parse token: %w", err)
	}
	return Actor{UserID: claims.UserID, OrganizationID: claims.OrganizationID, SessionID: claims.SessionID}, nil
}
