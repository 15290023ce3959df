package httpapi

import (
	"karwan/internal/assistant"
	"karwan/internal/knowledge"
)

// AssistantServices are the services behind the assistant handlers.
type AssistantServices struct {
	Assistant *assistant.Service
	Knowledge *knowledge.Service
}
