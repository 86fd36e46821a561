// Package issuer stands in for Google and Microsoft with mockoidc. It signs in any address that is entered.
package issuer

import (
	"fmt"
	"html/template"
	"net/http"
	"strings"
	"sync"

	"github.com/golang-jwt/jwt/v5"
	"github.com/labstack/echo/v5"
	"github.com/oauth2-proxy/mockoidc"

	"ringwell/internal/auth"
)

// TenantID is the Microsoft tenant of every account.
const TenantID = "7f3c1e52-9b0a-4d6e-8c41-5a2d90e7b318"

var pageTemplate = template.Must(template.New("sign-in").Parse(`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Local identity provider</title>
<style>
  body { margin: 48px auto; max-width: 360px; padding: 0 16px; font: 16px/1.4 system-ui, sans-serif; }
  input, button { box-sizing: border-box; width: 100%; margin-top: 8px; padding: 12px; font: inherit; }
</style>
<h1>Local stand-in for {{.}}</h1>
<form method="post">
  <label>Email <input name="email" type="email" required autofocus></label>
  <button>Continue</button>
</form>
</html>`))

// callbackPage hands the authorization response to the preview that opened the window.
const callbackPage = `<!doctype html><script>opener.postMessage(location.search, '*')</script>`

// issuer is one provider. mockoidc is not safe for concurrent use, so mutex guards each call into it.
type issuer struct {
	name    auth.ProviderName
	baseURL string
	mutex   sync.Mutex
	server  *mockoidc.MockOIDC
}

// RegisterRoutes serves both providers under /dev/oidc on router, which is reachable at serverURL.
func RegisterRoutes(router *echo.Echo, serverURL string) ([]auth.IdentityProvider, error) {
	router.GET("/dev/oidc/callback", func(c *echo.Context) error { return c.HTML(http.StatusOK, callbackPage) })
	var providers []auth.IdentityProvider
	for _, name := range []auth.ProviderName{auth.ProviderGoogle, auth.ProviderMicrosoft} {
		server, err := mockoidc.NewServer(nil)
		if err != nil {
			return nil, fmt.Errorf("create issuer %s: %w", name, err)
		}
		path := "/dev/oidc/" + string(name)
		local := &issuer{name: name, baseURL: serverURL + path, server: server}
		router.GET(path+"/authorize", local.showForm)
		router.POST(path+"/authorize", local.authorize)
		router.POST(path+"/token", local.exchangeCode)
		router.GET(path+"/keys", local.listKeys)
		providers = append(providers, local.describeProvider())
	}
	return providers, nil
}

func (i *issuer) describeProvider() auth.IdentityProvider {
	return auth.IdentityProvider{
		Name:                  i.name,
		Issuer:                i.formatIssuer(auth.TenantPlaceholder),
		AuthorizationEndpoint: i.baseURL + "/authorize",
		TokenEndpoint:         i.baseURL + "/token",
		KeySet:                auth.NewRemoteKeySet(i.baseURL + "/keys"),
		ClientIDs:             auth.ClientIDs{IOS: i.server.ClientID, Android: i.server.ClientID},
	}
}

func (i *issuer) formatIssuer(tenant string) string {
	if i.name == auth.ProviderMicrosoft {
		return i.baseURL + "/" + tenant
	}
	return i.baseURL
}

func (i *issuer) showForm(c *echo.Context) error {
	var page strings.Builder
	if err := pageTemplate.Execute(&page, i.name); err != nil {
		return err
	}
	return c.HTML(http.StatusOK, page.String())
}

func (i *issuer) authorize(c *echo.Context) error {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	// A fresh queue drops the account of a request that mockoidc refused.
	i.server.UserQueue = &mockoidc.UserQueue{}
	email := c.FormValue("email")
	i.server.QueueUser(account{MockUser: &mockoidc.MockUser{Subject: email, Email: email}, issuer: i.formatIssuer(TenantID)})
	i.server.Authorize(c.Response(), c.Request())
	return nil
}

// exchangeCode adds the client secret that mockoidc demands and a public client does not have.
func (i *issuer) exchangeCode(c *echo.Context) error {
	request := c.Request()
	if err := request.ParseForm(); err != nil {
		return err
	}
	request.Form.Set("client_secret", i.server.ClientSecret)
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.server.Token(c.Response(), request)
	return nil
}

func (i *issuer) listKeys(c *echo.Context) error {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.server.JWKS(c.Response(), c.Request())
	return nil
}

// account issues the claims of both providers.
type account struct {
	*mockoidc.MockUser
	issuer string
}

type accountClaims struct {
	*mockoidc.IDTokenClaims
	Email             string `json:"email"`
	EmailVerified     bool   `json:"email_verified"`
	PreferredUsername string `json:"preferred_username"`
	TenantID          string `json:"tid"`
}

func (a account) Claims(_ []string, base *mockoidc.IDTokenClaims) (jwt.Claims, error) {
	base.Issuer = a.issuer
	return accountClaims{IDTokenClaims: base, Email: a.Email, EmailVerified: true, PreferredUsername: a.Email, TenantID: TenantID}, nil
}
