package inbox

import (
	"html/template"
	"net/http"
	"strings"

	"github.com/labstack/echo/v5"
)

var pageTemplate = template.Must(template.New("inbox").Parse(`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Inbox · Ringwell development</title>
<style>
  body { margin: 32px auto; max-width: 640px; padding: 0 16px; font: 16px/1.4 system-ui, sans-serif; }
  details { border-top: 1px solid #e3e6ea; }
  summary { padding: 12px 0; cursor: pointer; }
  iframe { width: 100%; height: 540px; border: 0; border-radius: 12px; }
</style>
<h1>Inbox</h1>
{{range $index, $mail := .}}<details {{if eq $index 0}}open{{end}}>
  <summary><strong>{{.Subject}}</strong> to {{.To}} at {{.ReceivedAt.Format "15:04:05"}}</summary>
  <iframe title="{{.Subject}}" srcdoc="{{print "<base target=_blank>" .HTML}}"></iframe>
</details>
{{else}}<p>No mail yet. Every mail that the server sends appears here; reload to see it.</p>
{{end}}</html>`))

// RegisterRoutes serves the mail as a page at /dev/inbox and as JSON at /dev/mails. The query parameter
// "to" selects one recipient.
func (i *Inbox) RegisterRoutes(router *echo.Echo) {
	router.GET("/dev/mails", func(c *echo.Context) error {
		return c.JSON(http.StatusOK, i.ListMails(c.QueryParam("to")))
	})
	router.GET("/dev/inbox", func(c *echo.Context) error {
		var page strings.Builder
		if err := pageTemplate.Execute(&page, i.ListMails(c.QueryParam("to"))); err != nil {
			return err
		}
		return c.HTML(http.StatusOK, page.String())
	})
}
