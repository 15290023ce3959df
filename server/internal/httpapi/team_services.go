package httpapi

import "github.com/gin-gonic/gin"

// TeamServices are the services behind the team handlers.
type TeamServices struct{}

func (h *Handlers) registerAppLinkRoutes(_ gin.IRouter) {}
