package httpapi

// AssistantServices are the services behind the assistant handlers.
type AssistantServices struct{}
