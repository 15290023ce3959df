package app

import (
	"context"
	"time"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/report"
)

func (a *App) wireReport() error {
	a.Reports = &report.Service{Resources: a.Resources}
	a.Reports.ListCampaigns = func(context.Context, uuid.UUID, time.Time, time.Time) ([]api.Campaign, error) {
		return []api.Campaign{}, nil
	}
	return nil
}
