package app

import (
	"karwan/internal/crm"
	"karwan/internal/crm/extraction"
)

// CRMOptions replaces parts of the crm wiring.
type CRMOptions struct {
	CRMExtractor extraction.Extractor
}

func (a *App) wireCRM() error {
	a.CRM = crm.NewService(a.Resources, a.Inbox, a.Media, a.options.CRMExtractor)
	if a.options.CRMExtractor != nil {
		a.Inbox.Observers = append(a.Inbox.Observers, a.CRM.ObserveMessages)
	}
	return nil
}
