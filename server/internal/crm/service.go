// Package crm manages contacts, deals and pipeline stages, and fills them from customers' messages.
//
// Locks are taken in this order: conversations, contacts, the pipeline, deals.
package crm

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"karwan/internal/crm/extraction"
	"karwan/internal/inbox"
	"karwan/internal/infra"
	"karwan/internal/media"
	"karwan/internal/model"
)

// Service is the CRM.
type Service struct {
	infra.Resources
	inbox     *inbox.Service
	media     *media.Store
	extractor extraction.Extractor
}

// NewService returns the CRM. Add its ObserveMessages to the inbox's observers.
func NewService(resources infra.Resources, inbox *inbox.Service, media *media.Store, extractor extraction.Extractor) *Service {
	return &Service{Resources: resources, inbox: inbox, media: media, extractor: extractor}
}

func getOrganization(db *gorm.DB, organizationID uuid.UUID) (model.Organization, error) {
	var organization model.Organization
	err := db.Where("id = ?", organizationID).Take(&organization).Error
	return organization, err
}
