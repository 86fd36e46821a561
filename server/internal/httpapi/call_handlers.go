package httpapi

// CallHandlers implements the operations of the call area.
type CallHandlers struct{}
