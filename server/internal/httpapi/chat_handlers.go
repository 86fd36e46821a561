package httpapi

// ChatHandlers implements the operations of the chat area.
type ChatHandlers struct{}
