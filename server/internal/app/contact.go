package app

import (
	"ringwell/internal/blocklist"
	"ringwell/internal/call"
	"ringwell/internal/contacts"
	"ringwell/internal/httpapi"
	"ringwell/internal/search"
)

// ContactServices holds the services of the contact area.
type ContactServices struct {
	Blocks   *blocklist.Service
	Contacts *contacts.Service
}

func (a *App) wireContact() error {
	a.Blocks = blocklist.NewService(a.DB, a.Bus, a.Clock)
	a.Contacts = contacts.NewService(a.DB, a.Bus, a.Clock, a.Blocks)
	searches := search.NewService(a.DB, a.Contacts, call.NewHistory(a.DB, a.Bus))
	a.Handlers.ContactHandlers = httpapi.ContactHandlers{Blocks: a.Blocks, Contacts: a.Contacts, Searches: searches}
	return nil
}
