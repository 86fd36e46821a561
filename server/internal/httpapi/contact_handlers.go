package httpapi

// ContactHandlers implements the operations of the contact area.
type ContactHandlers struct{}
