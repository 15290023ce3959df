package connection

import (
	"context"
	"errors"
	"fmt"
	"time"

	"karwan/internal/channel"
	"karwan/internal/model"
)

const (
	renewalCheckInterval = time.Hour
	// renewalAge is just over the 24 hours that Instagram requires. A pasted token's age is unknown,
	// so it is renewed as early as possible.
	renewalAge = 25 * time.Hour
)

func (s *Service) renewCredentials(ctx context.Context) error {
	var errs []error
	for channelType, renewer := range selectConnectors[channel.CredentialRenewer](s.channels) {
		var rows []model.Channel
		errs = append(errs, s.DB.WithContext(ctx).
			Where("type = ? AND status = 'connected' AND credentials_updated_at < ?", channelType, s.Clock.Now().Add(-renewalAge)).
			Find(&rows).Error)
		for _, row := range rows {
			if err := s.renewChannel(ctx, renewer, row); err != nil {
				errs = append(errs, fmt.Errorf("renew the credentials of channel %s: %w", row.ID, err))
			}
		}
	}
	return errors.Join(errs...)
}

func (s *Service) renewChannel(ctx context.Context, renewer channel.CredentialRenewer, row model.Channel) error {
	encrypted, err := s.fetchRenewedCredentials(ctx, renewer, row)
	if err != nil {
		if failure := channel.ClassifyError(err); failure.Class == channel.ClassReconnect {
			return s.channels.ReportError(ctx, row, failure)
		}
		return err
	}
	_, err = s.changeChannel(ctx, row.OrganizationID, row.ID, func(current *model.Channel) error {
		// The condition keeps what an admin entered, or deleted, during the call.
		if current.CredentialsUpdatedAt.Equal(row.CredentialsUpdatedAt) {
			current.EncryptedCredentials, current.CredentialsUpdatedAt = encrypted, s.Clock.Now()
		}
		return nil
	})
	return err
}

func (s *Service) fetchRenewedCredentials(ctx context.Context, renewer channel.CredentialRenewer, row model.Channel) (encrypted []byte, err error) {
	account, err := s.channels.DecryptAccount(row)
	if err != nil {
		return nil, err
	}
	ctx, cancel := context.WithTimeout(ctx, platformTimeout)
	defer cancel()
	credentials, err := renewer.RenewCredentials(ctx, account)
	if err != nil {
		return nil, err
	}
	return s.channels.EncryptCredentials(row.ID, credentials)
}
