package auth

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/google/uuid"
)

// ProviderName identifies a single sign-on provider.
type ProviderName string

// The supported providers.
const (
	ProviderGoogle    ProviderName = "google"
	ProviderMicrosoft ProviderName = "microsoft"
)

// TenantPlaceholder stands for the token's tid claim in IdentityProvider.Issuer.
const TenantPlaceholder = "{tenantid}"

const keyFetchTimeout = 10 * time.Second

// IdentityProvider describes an OpenID Connect provider and the app's registrations with it.
type IdentityProvider struct {
	Name                  ProviderName
	Issuer                string
	AuthorizationEndpoint string
	TokenEndpoint         string
	KeySet                oidc.KeySet
	ClientIDs             ClientIDs
}

// ClientIDs holds the app's client id on each platform. Either is accepted as a token's audience.
// An empty id disables the provider on that platform.
type ClientIDs struct {
	IOS     string
	Android string
}

func (c ClientIDs) getForPlatform(platform string) string {
	if platform == "ios" {
		return c.IOS
	}
	return c.Android
}

func (c ClientIDs) isAudience(audience []string) bool {
	return len(audience) == 1 && audience[0] != "" && (audience[0] == c.IOS || audience[0] == c.Android)
}

// NewGoogleProvider returns Google's provider. It fetches the signing keys on first use.
func NewGoogleProvider(clientIDs ClientIDs) IdentityProvider {
	return IdentityProvider{
		Name:                  ProviderGoogle,
		Issuer:                "https://accounts.google.com",
		AuthorizationEndpoint: "https://accounts.google.com/o/oauth2/v2/auth",
		TokenEndpoint:         "https://oauth2.googleapis.com/token",
		KeySet:                NewRemoteKeySet("https://www.googleapis.com/oauth2/v3/certs"),
		ClientIDs:             clientIDs,
	}
}

// NewMicrosoftProvider returns the provider of work and school accounts in any Microsoft Entra tenant.
func NewMicrosoftProvider(clientIDs ClientIDs) IdentityProvider {
	const authority = "https://login.microsoftonline.com/"
	return IdentityProvider{
		Name:                  ProviderMicrosoft,
		Issuer:                authority + TenantPlaceholder + "/v2.0",
		AuthorizationEndpoint: authority + "organizations/oauth2/v2.0/authorize",
		TokenEndpoint:         authority + "organizations/oauth2/v2.0/token",
		KeySet:                NewRemoteKeySet(authority + "organizations/discovery/v2.0/keys"),
		ClientIDs:             clientIDs,
	}
}

// NewRemoteKeySet returns the signing keys published at url, which it fetches on demand and caches.
func NewRemoteKeySet(url string) oidc.KeySet {
	return oidc.NewRemoteKeySet(oidc.ClientContext(context.Background(), &http.Client{Timeout: keyFetchTimeout}), url)
}

// identity holds the verified claims of an ID token.
type identity struct {
	provider ProviderName
	issuer   string
	subject  string
	nonce    string
	email    string
	// tenantID is set only by Microsoft.
	tenantID uuid.UUID
}

type providerClaims struct {
	Email             string    `json:"email"`
	EmailVerified     bool      `json:"email_verified"`
	PreferredUsername string    `json:"preferred_username"`
	TenantID          uuid.UUID `json:"tid"`
}

// verifyIDToken checks the signature, expiry, audience and issuer of rawToken.
func (p IdentityProvider) verifyIDToken(ctx context.Context, rawToken string, now func() time.Time) (identity, error) {
	// go-oidc compares one fixed audience and issuer, so it checks neither where several are valid.
	hasTenantIssuer := strings.Contains(p.Issuer, TenantPlaceholder)
	config := &oidc.Config{SkipClientIDCheck: true, SkipIssuerCheck: hasTenantIssuer, Now: now}
	token, err := oidc.NewVerifier(p.Issuer, p.KeySet, config).Verify(ctx, rawToken)
	if err != nil {
		return identity{}, err
	}
	var claims providerClaims
	if err := token.Claims(&claims); err != nil {
		return identity{}, fmt.Errorf("decode claims: %w", err)
	}
	issuer := strings.Replace(p.Issuer, TenantPlaceholder, claims.TenantID.String(), 1)
	switch {
	case hasTenantIssuer && token.Issuer != issuer:
		return identity{}, errors.New("iss is not the issuer of the tenant in tid")
	case !p.ClientIDs.isAudience(token.Audience):
		return identity{}, errors.New("aud is not a configured client id")
	case token.Subject == "":
		return identity{}, errors.New("sub is missing")
	}
	email, err := p.selectEmail(claims)
	return identity{
		provider: p.Name,
		issuer:   issuer,
		subject:  token.Subject,
		nonce:    token.Nonce,
		email:    email,
		tenantID: claims.TenantID,
	}, err
}

func (p IdentityProvider) selectEmail(claims providerClaims) (string, error) {
	if p.Name == ProviderMicrosoft {
		// Microsoft does not verify the email claim.
		return claims.PreferredUsername, nil
	}
	if !claims.EmailVerified {
		return "", errors.New("email_verified is not true")
	}
	return claims.Email, nil
}
