package app

// CampaignOptions replaces parts of the campaign wiring.
type CampaignOptions struct{}

func (a *App) wireCampaign() error {
	return nil
}
