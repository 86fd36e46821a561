package httpapi

// AccountHandlers implements the operations of the account area.
type AccountHandlers struct{}
