package app

import "karwan/internal/report"

func (a *App) wireReport() error {
	a.Reports = &report.Service{Resources: a.Resources, Media: a.Media, ListCampaigns: a.Campaigns.ListCampaignsInRange}
	return nil
}
