// Package mail queues email in the database and delivers it by SMTP.
package mail

import (
	"embed"
	"fmt"
	htmltemplate "html/template"
	texttemplate "text/template"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const logoFileName = "logo.png"

//go:embed logo.png message.html.tmpl message.txt.tmpl
var assets embed.FS

var (
	htmlTemplate = htmltemplate.Must(htmltemplate.ParseFS(assets, "message.html.tmpl"))
	textTemplate = texttemplate.Must(texttemplate.ParseFS(assets, "message.txt.tmpl"))
)

// Message is the content of one mail. Every field is plain text.
type Message struct {
	To         string
	Subject    string
	Paragraphs []string
	// Action is an optional button below the paragraphs.
	Action *Action
	// Footnote is optional small print.
	Footnote string
	// Lifetime is the time after which an undelivered message is dropped. Zero selects defaultLifetime.
	Lifetime time.Duration
}

// Action is a labelled link.
type Action struct {
	Label string
	URL   string
}

// render returns m as a MIME message with a text part, an HTML part and the logo.
func (m Message) render(from string) (*gomail.Msg, error) {
	rendered := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := rendered.From(from); err != nil {
		return nil, fmt.Errorf("set sender: %w", err)
	}
	if err := rendered.To(m.To); err != nil {
		return nil, fmt.Errorf("set recipient: %w", err)
	}
	rendered.Subject(m.Subject)
	rendered.SetGenHeader("Auto-Submitted", "auto-generated")
	if err := rendered.SetBodyTextTemplate(textTemplate, m); err != nil {
		return nil, fmt.Errorf("render text part: %w", err)
	}
	if err := rendered.AddAlternativeHTMLTemplate(htmlTemplate, m); err != nil {
		return nil, fmt.Errorf("render HTML part: %w", err)
	}
	if err := rendered.EmbedFromIOFS(logoFileName, assets); err != nil {
		return nil, fmt.Errorf("embed logo: %w", err)
	}
	return rendered, nil
}
