package httpapi

import (
	"karwan/internal/organization"
	"karwan/internal/savedreply"
)

// TeamServices are the services behind the team handlers.
type TeamServices struct {
	Organizations *organization.Service
	SavedReplies  *savedreply.Service
}
