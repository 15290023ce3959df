package organization

import (
	"cmp"
	"context"
	"strings"

	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/database"
	"karwan/internal/infra"
	"karwan/internal/model"
)

// Service manages an organization's settings and users.
type Service struct {
	infra.Resources
}

// GetOrganization returns the settings of actor's organization.
func (s *Service) GetOrganization(ctx context.Context, actor model.Actor) (api.Organization, error) {
	var organization model.Organization
	err := s.DB.WithContext(ctx).Take(&organization, "id = ?", actor.OrganizationID).Error
	return organization.ToAPI(), err
}

// UpdateOrganization changes the settings that patch names.
func (s *Service) UpdateOrganization(ctx context.Context, actor model.Actor, patch api.OrganizationPatch) (api.Organization, error) {
	var organization model.Organization
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Clauses(database.UpdateLock).Take(&organization, "id = ?", actor.OrganizationID).Error; err != nil {
			return err
		}
		if err := applyOrganizationPatch(&organization, patch); err != nil {
			return err
		}
		return tx.Select("*").Updates(&organization).Error
	})
	if err != nil {
		return api.Organization{}, err
	}
	presented := organization.ToAPI()
	s.Events.Publish(ctx, organization.ID, api.RealtimeEvent{Type: api.RealtimeEventTypeOrganizationUpdated, Organization: &presented})
	return presented, nil
}

func applyOrganizationPatch(organization *model.Organization, patch api.OrganizationPatch) (err error) {
	if organization.Name, err = apperror.RequireText("name", *cmp.Or(patch.Name, &organization.Name)); err != nil {
		return err
	}
	if organization.AwayMessages, err = normalizeAwayMessages(*cmp.Or(patch.AwayMessages, &organization.AwayMessages)); err != nil {
		return err
	}
	organization.AIThreshold = *cmp.Or(patch.AIThreshold, &organization.AIThreshold)
	organization.DefaultCurrency = *cmp.Or(patch.DefaultCurrency, &organization.DefaultCurrency)
	organization.Country = *cmp.Or(patch.Country, &organization.Country)
	organization.TimeZone = *cmp.Or(patch.TimeZone, &organization.TimeZone)
	organization.WorkingHours = *cmp.Or(patch.WorkingHours, &organization.WorkingHours)
	if patch.EscalationMinutes.IsSpecified() {
		organization.EscalationMinutes = api.ToPointer(patch.EscalationMinutes)
	}
	if patch.ReturnToAIHours.IsSpecified() {
		organization.ReturnToAIHours = api.ToPointer(patch.ReturnToAIHours)
	}
	return validateRegion(*organization)
}

// normalizeAwayMessages trims each text and drops the blank ones.
func normalizeAwayMessages(messages api.LocalizedText) (api.LocalizedText, error) {
	normalized := api.LocalizedText{}
	for locale, text := range messages {
		if !api.Locale(locale).Valid() {
			return nil, apperror.NewForField("awayMessages", api.ErrorCodeInvalidRequest,
				"awayMessages must be keyed by ar, ckb, tr, ka or en, got %.20q", locale)
		}
		if text = strings.TrimSpace(text); text != "" {
			normalized[locale] = text
		}
	}
	return normalized, nil
}
