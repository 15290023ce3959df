package app

import (
	"context"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/campaign"
	"karwan/internal/model"
)

func (a *App) wireCampaign() error {
	a.Campaigns = campaign.NewService(a.Resources, a.Inbox, a.Registry, a.optOutContact)
	a.Inbox.Observers = append(a.Inbox.Observers, a.Campaigns.ObserveMessages)
	a.Inbox.ResponseExemptions = append(a.Inbox.ResponseExemptions, campaign.IsOptOut)
	return nil
}

func (a *App) optOutContact(ctx context.Context, organizationID, contactID uuid.UUID) error {
	_, err := a.CRM.UpdateContact(ctx, model.Actor{OrganizationID: organizationID}, contactID, api.ContactPatch{OptedOut: new(true)})
	return err
}
