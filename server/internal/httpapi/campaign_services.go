package httpapi

import "karwan/internal/campaign"

// CampaignServices are the services behind the campaign handlers.
type CampaignServices struct {
	Campaigns *campaign.Service
}
