package app

import (
	"karwan/internal/crm"
	"karwan/internal/crm/extraction"
	"karwan/internal/llm"
)

// CRMOptions replaces parts of the crm wiring.
type CRMOptions struct {
	CRMExtractor extraction.Extractor
}

func (a *App) wireCRM() error {
	extractor, err := a.createCRMExtractor()
	if err != nil {
		return err
	}
	a.CRM = crm.NewService(a.Resources, a.Inbox, a.Media, extractor)
	if a.config.LLMURL == "" {
		a.Inbox.Observers = append(a.Inbox.Observers, a.CRM.ObserveMessages)
	} else {
		a.Inbox.SlowObservers = append(a.Inbox.SlowObservers, a.CRM.ObserveMessages)
	}
	return nil
}

func (a *App) createCRMExtractor() (extraction.Extractor, error) {
	if a.options.CRMExtractor != nil {
		return a.options.CRMExtractor, nil
	}
	builtin, err := extraction.NewBuiltin()
	if err != nil || a.config.LLMURL == "" {
		return builtin, err
	}
	client, err := llm.NewClient(a.config.LLMURL, a.config.LLMModel, llm.DefaultTimeout)
	return extraction.NewLLM(client, builtin, a.Resources.Logger), err
}
