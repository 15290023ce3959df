package channel

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/database"
	"karwan/internal/infra"
	"karwan/internal/model"
)

// Registry opens stored channels and records their failures.
type Registry struct {
	infra.Resources
	// Connectors has an entry for every channel type.
	Connectors map[api.ChannelType]Connector
	// ErrorHooks run once each time a channel's status becomes error, and when an outage turns into an error of ClassReconnect.
	ErrorHooks []func(ctx context.Context, failed model.Channel) error
}

// OpenChannel returns the organization's channel, ready for a call to its platform.
func (r *Registry) OpenChannel(ctx context.Context, organizationID, channelID uuid.UUID) (Account, Connector, error) {
	stored, err := database.GetByID[model.Channel](r.DB.WithContext(ctx), "channel", organizationID, channelID)
	if err != nil {
		return Account{}, nil, err
	}
	account, err := r.DecryptAccount(*stored)
	return account, r.Connectors[stored.Type], err
}

// DecryptAccount returns stored with its credentials.
func (r *Registry) DecryptAccount(stored model.Channel) (Account, error) {
	account := r.NewAccount(stored, api.ChannelCredentials{})
	if stored.Status == api.ChannelStatusDisconnected {
		return account, NewError(ClassPermanent, api.ErrorCodeChannelDisconnected, "channel %s is disconnected", stored.ID)
	}
	plaintext, err := r.Keys.Decrypt(stored.EncryptedCredentials, stored.ID[:])
	if err != nil {
		return account, NewError(ClassReconnect, api.ErrorCodeCredentialsInvalid,
			"the credentials of channel %s were encrypted with another SECRET_KEY", stored.ID)
	}
	err = json.Unmarshal(plaintext, &account.Credentials)
	return account, err
}

// NewAccount combines a channel with credentials that are not stored yet.
func (r *Registry) NewAccount(row model.Channel, credentials api.ChannelCredentials) Account {
	return Account{
		Channel:     row,
		Credentials: credentials,
		WebhookURL:  r.PublicURL + "/webhooks/" + row.ID.String(),
		VerifyToken: r.Keys.Sign("webhook-verify-token", row.ID.String()),
	}
}

// EncryptCredentials returns the value of the channel's EncryptedCredentials column.
func (r *Registry) EncryptCredentials(channelID uuid.UUID, credentials api.ChannelCredentials) ([]byte, error) {
	plaintext, err := json.Marshal(credentials)
	return r.Keys.Encrypt(plaintext, channelID[:]), err
}

// ReportError sets the channel's status to error when failure is of ClassReconnect. A failure of
// credentials that were replaced in the meantime changes nothing.
func (r *Registry) ReportError(ctx context.Context, failed model.Channel, failure *Error) error {
	if failure.Class != ClassReconnect {
		return nil
	}
	return r.setError(ctx, failed, failure, OutageCodes)
}

// setError changes a channel that is connected, or whose error is one of replacedCodes.
func (r *Registry) setError(ctx context.Context, failed model.Channel, failure *Error, replacedCodes []api.ErrorCode) error {
	result := r.DB.WithContext(ctx).Raw(`
		UPDATE channels SET status = 'error', last_error = ?
		WHERE id = ? AND (status = 'connected' OR last_error IN ?) AND credentials_updated_at = ? RETURNING *`,
		failure.Code, failed.ID, replacedCodes, failed.CredentialsUpdatedAt).Scan(&failed)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	r.Logger.Warn("channel failed", "channelId", failed.ID, "code", failure.Code, "error", failure)
	r.PublishStatus(ctx, failed)
	for _, hook := range r.ErrorHooks {
		if err := hook(ctx, failed); err != nil {
			return fmt.Errorf("report the error of channel %s: %w", failed.ID, err)
		}
	}
	return nil
}

// PublishStatus sends a channel.status event.
func (r *Registry) PublishStatus(ctx context.Context, row model.Channel) {
	r.Events.Publish(ctx, row.OrganizationID, api.RealtimeEvent{Type: api.RealtimeEventTypeChannelStatus, Channel: new(PresentChannel(row))})
}

// PresentChannel converts a channel to the API form that every role may see.
func PresentChannel(row model.Channel) api.Channel {
	return api.Channel{
		ID:           row.ID,
		OrgID:        row.OrganizationID,
		Type:         row.Type,
		Label:        row.Label,
		AccountName:  row.AccountName,
		Status:       row.Status,
		AutoSend:     row.AutoSend,
		LastError:    api.ToNullable(row.LastError),
		Capabilities: GetCapabilities(row.Type).ChannelCapabilities,
	}
}
