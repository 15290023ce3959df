package app

import (
	"cmp"

	"karwan/internal/followup"
	"karwan/internal/notification"
	"karwan/internal/organization"
	"karwan/internal/savedreply"
)

// TeamOptions replaces parts of the team wiring.
type TeamOptions struct {
	PushSender notification.PushSender
}

func (a *App) wireTeam() error {
	a.Organizations = &organization.Service{Resources: a.Resources}
	a.SavedReplies = &savedreply.Service{Resources: a.Resources, Media: a.Media}
	sender := cmp.Or[notification.PushSender](a.options.PushSender, notification.SocketSender{Events: a.Resources.Events})
	a.Notifications = notification.NewService(a.Resources, sender, a.Registry, a.Organizations)
	followUps := followup.NewService(a.Resources, a.Inbox, a.Notifications)

	a.Inbox.Observers = append(a.Inbox.Observers, a.Notifications.NotifyMessages, followUps.SendAwayMessages)
	a.Inbox.DraftObservers = append(a.Inbox.DraftObservers, a.Notifications.NotifyDrafts)
	a.Inbox.Interceptors = append(a.Inbox.Interceptors, a.Notifications.InterceptStartLink)
	a.Inbox.AssignmentHooks = append(a.Inbox.AssignmentHooks, a.Notifications.NotifyAssignment)
	a.Assistant.DraftHooks = append(a.Assistant.DraftHooks, followup.SendAwayMessageForDraft)
	a.Registry.ErrorHooks = append(a.Registry.ErrorHooks, a.Notifications.NotifyChannelError)
	return nil
}
