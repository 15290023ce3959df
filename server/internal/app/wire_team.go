package app

import (
	"karwan/internal/organization"
	"karwan/internal/savedreply"
)

// TeamOptions replaces parts of the team wiring.
type TeamOptions struct{}

func (a *App) wireTeam() error {
	a.Organizations = &organization.Service{Resources: a.Resources}
	a.SavedReplies = &savedreply.Service{Resources: a.Resources, Media: a.Media}
	return nil
}
