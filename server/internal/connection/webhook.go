package connection

import (
	"context"
	"crypto/subtle"
	"errors"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/channel"
	"karwan/internal/language"
	"karwan/internal/model"
)

// customerFetchTimeout covers all the profiles of one webhook, which Messenger expects answered within 5 s.
const customerFetchTimeout = 3 * time.Second

// CheckVerifyToken returns a forbidden error unless token is the channel's verify token.
func (s *Service) CheckVerifyToken(channelID uuid.UUID, token string) error {
	expected := s.channels.NewAccount(model.Channel{ID: channelID}, api.ChannelCredentials{}).VerifyToken
	if subtle.ConstantTimeCompare([]byte(token), []byte(expected)) != 1 {
		return apperror.New(api.ErrorCodeForbidden, "hub.verify_token is not the verify token of channel %s", channelID)
	}
	return nil
}

// ReceiveWebhook returns nil once every event of body is committed.
//
// A Meta app has one webhook address for all its numbers or pages, so body is offered to each of the
// organization's channels of that type. Each checks the signature with its own secret.
func (s *Service) ReceiveWebhook(ctx context.Context, channelID uuid.UUID, header http.Header, body []byte) error {
	rows, err := s.webhookChannels.getChannels(channelID, s.queryWebhookChannels)
	if err != nil {
		return err
	}
	var refusals, failures []error
	for _, row := range rows {
		if account, events, err := s.parseWebhook(ctx, row, header, body); err != nil {
			refusals = append(refusals, err)
		} else {
			failures = append(failures, s.ingestWebhookEvents(ctx, account, events))
		}
	}
	switch {
	case len(rows) == 0:
		return apperror.NewNotFound("channel", channelID)
	case len(refusals) == len(rows):
		return errors.Join(refusals...)
	}
	return errors.Join(failures...)
}

func (s *Service) parseWebhook(ctx context.Context, row model.Channel, header http.Header, body []byte) (channel.Account, []channel.Event, error) {
	receiver, ok := s.channels.Connectors[row.Type].(channel.WebhookReceiver)
	if !ok {
		return channel.Account{}, nil, apperror.New(api.ErrorCodeNotFound, "the channel has no webhook")
	}
	account, err := s.channels.DecryptAccount(row)
	if err != nil {
		return account, nil, errors.Join(err, s.channels.ReportError(ctx, row, channel.ClassifyError(err)))
	}
	events, err := receiver.ParseWebhook(account, header, body)
	return account, events, err
}

func (s *Service) ingestWebhookEvents(ctx context.Context, account channel.Account, events []channel.Event) error {
	if fetcher, ok := s.channels.Connectors[account.Type].(channel.CustomerFetcher); ok {
		if err := s.fillCustomerProfiles(ctx, fetcher, account, events); err != nil {
			return err
		}
	}
	return s.inbox.IngestEvents(ctx, account.Channel, events...)
}

// fillCustomerProfiles fills in the profile of each sender who has no stored name. When the platform does
// not give one, the message is stored without it and the next message tries again.
func (s *Service) fillCustomerProfiles(ctx context.Context, fetcher channel.CustomerFetcher, account channel.Account, events []channel.Event) error {
	unnamedIDs, err := s.listUnnamedCustomerIDs(ctx, account.ID, events)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, customerFetchTimeout)
	defer cancel()
	for _, externalID := range unnamedIDs {
		customer, err := fetcher.FetchCustomer(ctx, account, externalID)
		if err != nil {
			s.Logger.Info("customer profile is unavailable", "channelId", account.ID, "error", err)
			continue
		}
		for index, event := range events {
			if message, ok := event.(channel.InboundMessage); ok && slices.Contains(message.Customer.ExternalIDs, externalID) {
				message.Customer = customer
				events[index] = message
			}
		}
	}
	return nil
}

func (s *Service) listUnnamedCustomerIDs(ctx context.Context, channelID uuid.UUID, events []channel.Event) ([]string, error) {
	var externalIDs, namedIDs []string
	for _, event := range events {
		if message, ok := event.(channel.InboundMessage); ok {
			externalIDs = append(externalIDs, api.ToArray(message.Customer.ExternalIDs, language.SanitizeText)...)
		}
	}
	if len(externalIDs) == 0 {
		return nil, nil
	}
	slices.Sort(externalIDs)
	externalIDs = slices.Compact(externalIDs)
	err := s.DB.WithContext(ctx).Model(&model.Identity{}).
		Where("channel_id = ? AND external_id IN ? AND profile_name <> ''", channelID, externalIDs).Pluck("external_id", &namedIDs).Error
	return slices.DeleteFunc(externalIDs, func(externalID string) bool { return slices.Contains(namedIDs, externalID) }), err
}
