package httpapi

import (
	"bytes"
	_ "embed"
	"errors"
	"fmt"
	"html/template"
	"net/http"

	"github.com/labstack/echo/v5"

	"ringwell/internal/auth"
)

const passwordPagePolicy = "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'; base-uri 'none'"

//go:embed account_password_page.html.tmpl
var passwordPageSource string

var passwordPageTemplate = template.Must(template.New("password page").Parse(passwordPageSource))

// passwordPageState selects a branch of the template.
type passwordPageState string

const (
	stateForm    passwordPageState = "form"
	stateSaved   passwordPageState = "saved"
	stateExpired passwordPageState = "expired"
	stateFailed  passwordPageState = "failed"
)

type passwordPageData struct {
	State             passwordPageState
	Email             string
	MinLength         int
	PasswordError     string
	ConfirmationError string
}

type passwordPage struct {
	auth *auth.Service
}

// RegisterPasswordPage serves the HTML form that invitation and reset links open.
func RegisterPasswordPage(router *echo.Echo, service *auth.Service) {
	page := passwordPage{auth: service}
	router.GET(auth.PasswordPagePath, page.showForm)
	router.POST(auth.PasswordPagePath, page.submitForm)
}

func (p passwordPage) showForm(c *echo.Context) error {
	user, err := p.auth.FindPasswordLinkUser(c.Request().Context(), c.QueryParam("code"))
	if err != nil {
		return renderPasswordFailure(c, err)
	}
	return renderPasswordPage(c, http.StatusOK, passwordPageData{State: stateForm, Email: user.Email})
}

func (p passwordPage) submitForm(c *echo.Context) error {
	ctx, code, password := c.Request().Context(), c.QueryParam("code"), c.FormValue("password")
	user, err := p.auth.FindPasswordLinkUser(ctx, code)
	if err != nil {
		return renderPasswordFailure(c, err)
	}
	form := passwordPageData{State: stateForm, Email: user.Email}
	if password != c.FormValue("confirmation") {
		form.ConfirmationError = "The two passwords don’t match."
		return renderPasswordPage(c, http.StatusBadRequest, form)
	}
	err = p.auth.SetPassword(ctx, code, password)
	if errors.Is(err, auth.ErrPasswordLength) {
		form.PasswordError = fmt.Sprintf("Use between %d and %d characters.", auth.MinPasswordLength, auth.MaxPasswordLength)
		return renderPasswordPage(c, http.StatusBadRequest, form)
	}
	if err != nil {
		return renderPasswordFailure(c, err)
	}
	return renderPasswordPage(c, http.StatusOK, passwordPageData{State: stateSaved, Email: user.Email})
}

func renderPasswordFailure(c *echo.Context, err error) error {
	if errors.Is(err, auth.ErrInvalidCode) {
		return renderPasswordPage(c, http.StatusBadRequest, passwordPageData{State: stateExpired})
	}
	c.Logger().Error("serve password page", "error", err)
	return renderPasswordPage(c, http.StatusServiceUnavailable, passwordPageData{State: stateFailed})
}

func renderPasswordPage(c *echo.Context, status int, data passwordPageData) error {
	data.MinLength = auth.MinPasswordLength
	var page bytes.Buffer
	if err := passwordPageTemplate.Execute(&page, data); err != nil {
		return fmt.Errorf("render password page: %w", err)
	}
	header := c.Response().Header()
	header.Set(echo.HeaderContentSecurityPolicy, passwordPagePolicy)
	// The URL holds the code.
	header.Set(echo.HeaderReferrerPolicy, "no-referrer")
	return c.HTMLBlob(status, page.Bytes())
}
