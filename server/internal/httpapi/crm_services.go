package httpapi

// CRMServices are the services behind the crm handlers.
type CRMServices struct{}
