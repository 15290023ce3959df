// Package campaign sends one message to an audience of contacts, and attributes their replies and won deals to it.
//
// Locks are taken in this order: the conversation, then the recipient.
package campaign

import (
	"context"

	"github.com/google/uuid"

	"karwan/internal/channel"
	"karwan/internal/inbox"
	"karwan/internal/infra"
)

// OptOutFunc sets a contact's optedOut and publishes the contact.
type OptOutFunc func(ctx context.Context, organizationID, contactID uuid.UUID) error

// Service runs campaigns.
type Service struct {
	infra.Resources

	inbox         *inbox.Service
	channels      *channel.Registry
	optOutContact OptOutFunc
}

// NewService returns the service and registers its jobs. Add its ObserveMessages, and IsOptOut, to the inbox's hooks.
func NewService(resources infra.Resources, inbox *inbox.Service, channels *channel.Registry, optOutContact OptOutFunc) *Service {
	service := &Service{Resources: resources, inbox: inbox, channels: channels, optOutContact: optOutContact}
	resources.Jobs.Handle(sendJob, service.sendCampaign)
	resources.Jobs.HandlePeriodic("campaign:enqueue_due", sendJobDuration, service.enqueueDueCampaigns)
	return service
}
