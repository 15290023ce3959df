package httpapi

import "karwan/internal/crm"

// CRMServices are the services behind the crm handlers.
type CRMServices struct {
	CRM *crm.Service
}
