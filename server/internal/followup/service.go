// Package followup keeps customers from being forgotten: it sends the away message, raises due
// reminders, escalates long waits and returns idle conversations to the AI.
package followup

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"

	"karwan/internal/apperror"
	"karwan/internal/inbox"
	"karwan/internal/infra"
	"karwan/internal/model"
	"karwan/internal/notification"
)

// batchSize bounds one query of a periodic job. The next run takes the rest.
const batchSize = 200

// Service runs the follow-up rules.
type Service struct {
	infra.Resources

	inbox         *inbox.Service
	notifications *notification.Service
}

// NewService returns the service and registers its periodic jobs.
func NewService(resources infra.Resources, inbox *inbox.Service, notifications *notification.Service) *Service {
	service := &Service{Resources: resources, inbox: inbox, notifications: notifications}
	resources.Jobs.HandlePeriodic("followup:raise_reminders", 5*time.Second, service.raiseReminders)
	resources.Jobs.HandlePeriodic("followup:escalate_waits", 20*time.Second, service.escalateWaits)
	resources.Jobs.HandlePeriodic("followup:return_idle_to_ai", 20*time.Second, service.returnIdleConversations)
	return service
}

// changeConversations runs apply on a batch of the conversations that query selects. The query runs
// without their locks, so apply checks its condition again.
func (s *Service) changeConversations(ctx context.Context, query *gorm.DB, apply func(*inbox.Change) error) error {
	var conversations []model.Conversation
	err := query.WithContext(ctx).Select("id", "organization_id").Limit(batchSize).Find(&conversations).Error
	for _, conversation := range conversations {
		_, changeErr := s.inbox.ChangeConversation(ctx, conversation.OrganizationID, conversation.ID, apply)
		err = errors.Join(err, apperror.IgnoreNotFound(changeErr))
	}
	return err
}

// visitOrganizations runs visit for each organization that has turned on the setting in column.
func (s *Service) visitOrganizations(ctx context.Context, column string, visit func(model.Organization) error) error {
	var organizations []model.Organization
	err := s.DB.WithContext(ctx).Omit("away_messages").Where(column + " IS NOT NULL").Find(&organizations).Error
	for _, organization := range organizations {
		err = errors.Join(err, visit(organization))
	}
	return err
}
