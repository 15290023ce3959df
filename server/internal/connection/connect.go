package connection

import (
	"cmp"
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/channel"
	"karwan/internal/database"
	"karwan/internal/language"
	"karwan/internal/model"
)

const (
	platformTimeout = 25 * time.Second
	maxLabelLength  = 100
)

// CreateChannel validates input.Credentials with the platform and stores the channel. An account
// that the organization disconnected earlier gets its old channel back, with its conversations.
func (s *Service) CreateChannel(ctx context.Context, actor model.Actor, input api.ChannelInput) (api.Channel, error) {
	row := model.Channel{ID: model.NewID(), OrganizationID: actor.OrganizationID, Type: input.Type}
	credentials, profile, err := s.validateCredentials(ctx, row, api.ToValue(input.Credentials))
	if err != nil {
		return api.Channel{}, err
	}
	apply := func(row *model.Channel) error {
		row.Label, row.AutoSend = cmp.Or(strings.TrimSpace(api.ToValue(input.Label)), row.Label), api.ToValue(input.AutoSend)
		return s.applyCredentials(row, credentials, profile)
	}
	previous, err := database.FindOne[model.Channel](s.DB.WithContext(ctx).
		Where("organization_id = ? AND type = ? AND status = 'disconnected'", row.OrganizationID, row.Type).
		Where("external_account_id = ? AND external_account_id <> ''", profile.ExternalAccountID))
	if err != nil {
		return api.Channel{}, err
	}
	if previous != nil {
		row, err = s.changeChannel(ctx, row.OrganizationID, previous.ID, apply)
	} else if err = apply(&row); err == nil {
		row, err = s.writeChannel(ctx, func(tx *gorm.DB) (*model.Channel, error) { return &row, tx.Create(&row).Error })
	}
	return s.presentChannel(actor, row), err
}

// ReconnectChannel validates input.Credentials, or the stored ones when there are none, and clears the channel's error.
func (s *Service) ReconnectChannel(ctx context.Context, actor model.Actor, channelID uuid.UUID, input api.ReconnectInput) (api.Channel, error) {
	stored, err := s.getChannel(ctx, actor.OrganizationID, channelID)
	if err != nil {
		return api.Channel{}, err
	}
	if input.Credentials == nil && stored.Status != api.ChannelStatusDisconnected {
		account, err := s.channels.DecryptAccount(*stored)
		if err != nil {
			return api.Channel{}, err
		}
		input.Credentials = &account.Credentials
	}
	credentials, profile, err := s.validateCredentials(ctx, *stored, api.ToValue(input.Credentials))
	if err != nil {
		return api.Channel{}, err
	}
	row, err := s.changeChannel(ctx, actor.OrganizationID, channelID, func(row *model.Channel) error {
		return s.applyCredentials(row, credentials, profile)
	})
	return s.presentChannel(actor, row), err
}

// CompletePairing connects a Linker's channel to the account that was just paired. The running
// listener is not restarted.
func (s *Service) CompletePairing(ctx context.Context, paired model.Channel, profile channel.Profile) error {
	_, err := s.changeChannel(ctx, paired.OrganizationID, paired.ID, func(row *model.Channel) (err error) {
		if row.EncryptedCredentials, err = s.channels.EncryptCredentials(row.ID, api.ChannelCredentials{}); err != nil {
			return err
		}
		return applyProfile(row, profile)
	})
	return err
}

func (s *Service) validateCredentials(ctx context.Context, row model.Channel, input api.ChannelCredentials) (api.ChannelCredentials, channel.Profile, error) {
	credentials, err := normalizeCredentials(row.Type, input)
	if err != nil {
		return credentials, channel.Profile{}, err
	}
	ctx, cancel := context.WithTimeout(ctx, platformTimeout)
	defer cancel()
	profile, err := s.channels.Connectors[row.Type].ValidateAccount(ctx, s.channels.NewAccount(row, credentials))
	return credentials, profile, err
}

func (s *Service) applyCredentials(row *model.Channel, credentials api.ChannelCredentials, profile channel.Profile) (err error) {
	row.CredentialsUpdatedAt = s.Clock.Now()
	if isUnpaired := profile.ExternalAccountID == ""; isUnpaired {
		row.Status, row.LastError = api.ChannelStatusDisconnected, nil
		return nil
	}
	if row.EncryptedCredentials, err = s.channels.EncryptCredentials(row.ID, credentials); err != nil {
		return err
	}
	return applyProfile(row, profile)
}

// applyProfile refuses another account, because the customer IDs of a channel's conversations belong to its first one.
func applyProfile(row *model.Channel, profile channel.Profile) error {
	if row.ExternalAccountID != "" && row.ExternalAccountID != profile.ExternalAccountID {
		return apperror.New(api.ErrorCodeAccountMismatch, "channel %s belongs to account %q, got %q", row.ID, row.AccountName, profile.AccountName)
	}
	row.ExternalAccountID, row.AccountName = profile.ExternalAccountID, language.SanitizeText(profile.AccountName)
	row.Label = cmp.Or(row.Label, language.TruncateText(row.AccountName, maxLabelLength))
	row.Status, row.LastError = api.ChannelStatusConnected, nil
	return nil
}
