package httpapi

import (
	"karwan/internal/notification"
	"karwan/internal/organization"
	"karwan/internal/savedreply"
)

// TeamServices are the services behind the team handlers.
type TeamServices struct {
	Notifications *notification.Service
	Organizations *organization.Service
	SavedReplies  *savedreply.Service
}
