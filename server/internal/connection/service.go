// Package connection connects channels to their platforms and passes what they receive to the inbox.
package connection

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/channel"
	"karwan/internal/database"
	"karwan/internal/inbox"
	"karwan/internal/infra"
	"karwan/internal/model"
)

// Service manages an organization's channels.
type Service struct {
	infra.Resources
	channels        *channel.Registry
	inbox           *inbox.Service
	webhookChannels channelCache
}

// NewService returns the service and registers its periodic job.
func NewService(resources infra.Resources, channels *channel.Registry, inbox *inbox.Service) *Service {
	service := &Service{Resources: resources, channels: channels, inbox: inbox}
	resources.Jobs.HandlePeriodic("connection:renew_credentials", renewalCheckInterval, service.renewCredentials)
	return service
}

// ListChannels returns every channel of the actor's organization, oldest first.
func (s *Service) ListChannels(ctx context.Context, actor model.Actor) (api.ChannelList, error) {
	var rows []model.Channel
	err := s.DB.WithContext(ctx).Where("organization_id = ?", actor.OrganizationID).Order("created_at, id").Find(&rows).Error
	items := api.ToArray(rows, func(row model.Channel) api.Channel { return s.presentChannel(actor, row) })
	return api.ChannelList{Items: items, NextCursor: database.NewEndCursor()}, err
}

// ListTemplates returns a channel's approved templates.
func (s *Service) ListTemplates(ctx context.Context, actor model.Actor, channelID uuid.UUID) (api.TemplateList, error) {
	ctx, cancel := context.WithTimeout(ctx, platformTimeout)
	defer cancel()
	templates, err := s.channels.ListTemplates(ctx, actor.OrganizationID, channelID)
	return api.TemplateList{Items: templates, NextCursor: database.NewEndCursor()}, err
}

// UpdateChannel changes a channel's label or auto-send.
func (s *Service) UpdateChannel(ctx context.Context, actor model.Actor, channelID uuid.UUID, patch api.ChannelPatch) (api.Channel, error) {
	row, err := s.changeChannel(ctx, actor.OrganizationID, channelID, func(row *model.Channel) (err error) {
		if patch.AutoSend != nil {
			row.AutoSend = *patch.AutoSend
		}
		if patch.Label != nil {
			row.Label, err = apperror.RequireText("label", *patch.Label)
		}
		return err
	})
	return s.presentChannel(actor, row), err
}

// DisconnectChannel deletes a channel's credentials and keeps its conversations.
func (s *Service) DisconnectChannel(ctx context.Context, actor model.Actor, channelID uuid.UUID) (api.Channel, error) {
	row, err := s.changeChannel(ctx, actor.OrganizationID, channelID, func(row *model.Channel) error {
		row.Status, row.LastError, row.SyncCursor = api.ChannelStatusDisconnected, nil, ""
		row.EncryptedCredentials, row.CredentialsUpdatedAt = nil, s.Clock.Now()
		return nil
	})
	if linker, ok := s.channels.Connectors[row.Type].(channel.Linker); ok && err == nil {
		err = linker.UnlinkAccount(context.WithoutCancel(ctx), row)
	}
	return s.presentChannel(actor, row), err
}

// changeChannel runs apply on the locked row, stores the result and announces it.
func (s *Service) changeChannel(ctx context.Context, organizationID, channelID uuid.UUID, apply func(*model.Channel) error) (model.Channel, error) {
	return s.writeChannel(ctx, func(tx *gorm.DB) (*model.Channel, error) {
		row, err := database.GetByID[model.Channel](tx.Clauses(database.UpdateLock), "channel", organizationID, channelID)
		if err != nil {
			return nil, err
		}
		if err := apply(row); err != nil {
			return nil, err
		}
		return row, tx.Select("*").Omit("id", "organization_id").Updates(row).Error
	})
}

// writeChannel runs write in a transaction, and then tells every instance and the team's apps.
func (s *Service) writeChannel(ctx context.Context, write func(*gorm.DB) (*model.Channel, error)) (model.Channel, error) {
	var row *model.Channel
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if row, err = write(tx); err != nil {
			return err
		}
		return tx.Exec("NOTIFY " + changeTopic).Error
	})
	s.webhookChannels.clearLookups()
	if database.IsUniqueViolation(err) {
		err = apperror.New(api.ErrorCodeChannelAlreadyConnected, "another channel is already connected to this account")
	}
	if err != nil {
		return model.Channel{}, err
	}
	s.channels.PublishStatus(ctx, *row)
	return *row, nil
}

func (s *Service) getChannel(ctx context.Context, organizationID, channelID uuid.UUID) (*model.Channel, error) {
	return database.GetByID[model.Channel](s.DB.WithContext(ctx), "channel", organizationID, channelID)
}

func (s *Service) presentChannel(actor model.Actor, row model.Channel) api.Channel {
	presented := channel.PresentChannel(row)
	if _, hasWebhook := s.channels.Connectors[row.Type].(channel.WebhookReceiver); hasWebhook && actor.Role == api.RoleAdmin {
		account := s.channels.NewAccount(row, api.ChannelCredentials{})
		presented.WebhookURL, presented.VerifyToken = &account.WebhookURL, &account.VerifyToken
	}
	return presented
}

// selectConnectors returns the connectors that implement Interface, by channel type.
func selectConnectors[Interface any](channels *channel.Registry) map[api.ChannelType]Interface {
	selected := map[api.ChannelType]Interface{}
	for channelType, connector := range channels.Connectors {
		if implementation, ok := connector.(Interface); ok {
			selected[channelType] = implementation
		}
	}
	return selected
}
