package crm

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/crm/extraction"
	"karwan/internal/inbox"
	"karwan/internal/model"
)

const (
	maxConcurrentExtractions = 4
	// extractionTimeout ends a batch's LLM calls well within the lease of its messages.
	extractionTimeout = 30 * time.Second
)

// extractedMessage is a customer message with what the extractor found in it.
type extractedMessage struct {
	inbox.CustomerMessage
	extraction.Result
}

// ObserveMessages is the inbox.Observer that fills contacts and deals from customers' messages.
func (s *Service) ObserveMessages(ctx context.Context, messages []inbox.CustomerMessage) error {
	messages = slices.DeleteFunc(slices.Clone(messages), func(received inbox.CustomerMessage) bool {
		return received.Message.Text == "" || received.Message.Details.IsAutomated || len(received.Message.Details.SharedContacts) > 0
	})
	if len(messages) == 0 {
		return nil
	}
	organization, err := getOrganization(s.DB.WithContext(ctx), messages[0].Message.OrganizationID)
	if err != nil {
		return err
	}
	extracted, err := s.extractMessages(ctx, organization.Country, messages)
	if len(extracted) == 0 || err != nil {
		return err
	}
	return s.applyMessages(ctx, organization, extracted)
}

// extractMessages returns the messages in which the extractor found something.
func (s *Service) extractMessages(ctx context.Context, country string, messages []inbox.CustomerMessage) ([]extractedMessage, error) {
	ctx, cancel := context.WithTimeout(ctx, extractionTimeout)
	defer cancel()
	extracted := make([]extractedMessage, len(messages))
	pending := make(chan *extractedMessage, len(messages))
	for index, message := range messages {
		extracted[index].CustomerMessage = message
		pending <- &extracted[index]
	}
	close(pending)
	var group errgroup.Group
	for range min(maxConcurrentExtractions, len(messages)) {
		group.Go(func() (err error) {
			for next := range pending {
				if next.Result, err = s.extractor.ExtractDetails(ctx, extraction.Input{Text: next.Message.Text, Country: country}); err != nil {
					return err
				}
			}
			return nil
		})
	}
	err := group.Wait()
	return slices.DeleteFunc(extracted, extractedMessage.IsEmpty), err
}

// applyMessages plans each message without locks first, so that one that changes nothing needs no transaction.
func (s *Service) applyMessages(ctx context.Context, organization model.Organization, messages []extractedMessage) error {
	db := s.DB.WithContext(ctx)
	stages, err := loadPipeline(db, organization.ID)
	if err != nil {
		return err
	}
	states, err := loadChatStates(db, organization, stages, api.ToArray(messages, func(message extractedMessage) model.Conversation { return message.Conversation }))
	if err != nil {
		return err
	}
	isStale := map[uuid.UUID]bool{}
	for _, message := range messages {
		conversationID := message.Conversation.ID
		if !isStale[conversationID] && len(states[conversationID].planChanges(message)) == 0 {
			continue
		}
		isStale[conversationID] = true
		err := s.changeConversation(ctx, organization.ID, conversationID, func(t *transaction, timeline *inbox.Change) error {
			return t.applyMessage(timeline, organization, message)
		})
		if err := apperror.IgnoreNotFound(err); err != nil {
			return err
		}
	}
	return nil
}
