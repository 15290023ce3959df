// Package inbox stores conversations and their timelines, and delivers outbound messages.
//
// Every write to a conversation is a Change: one transaction under the conversation's row lock,
// followed by its events and jobs.
package inbox

import (
	"context"
	"time"

	"karwan/internal/channel"
	"karwan/internal/infra"
	"karwan/internal/jobs"
	"karwan/internal/media"
	"karwan/internal/model"
)

// ReplyJob runs, with a conversation's ID, once its ReplyDueAt has passed. Package assistant handles it.
var ReplyJob = jobs.Type{Name: "assistant:reply", Priority: jobs.PriorityLive}

var (
	deliveryJob = jobs.Type{Name: "inbox:deliver", Priority: jobs.PriorityLive}
	observeJob  = jobs.Type{Name: "inbox:observe", Priority: jobs.PriorityLive}
	downloadJob = jobs.Type{Name: "inbox:download", Priority: jobs.PriorityLive}
)

const recoveryInterval = 5 * time.Second

// CustomerMessage is a received message with the current state of its conversation.
type CustomerMessage struct {
	Message      model.Message
	Conversation model.Conversation
}

// Observer does background work for a batch of one organization's new customer messages, oldest
// first. It must be idempotent: after a failure or a crash it sees a message again.
type Observer func(ctx context.Context, messages []CustomerMessage) error

// Interceptor sees a message before it is stored, and keeps it out of the inbox by returning true.
type Interceptor func(ctx context.Context, source model.Channel, message channel.InboundMessage) (isConsumed bool, err error)

// AssignmentHook runs inside the Change in which actor assigned a conversation to a new assignee.
type AssignmentHook func(change *Change, actor model.Actor) error

// Service is the inbox. Other packages add their hooks during wiring, before the server starts.
type Service struct {
	infra.Resources
	Observers       []Observer
	Interceptors    []Interceptor
	AssignmentHooks []AssignmentHook

	channels *channel.Registry
	media    *media.Store
	// burstDelay is how long the AI waits for a customer's next message before it replies.
	burstDelay time.Duration
}

// NewService returns the inbox and registers its jobs.
func NewService(resources infra.Resources, channels *channel.Registry, media *media.Store, burstDelay time.Duration) *Service {
	service := &Service{Resources: resources, channels: channels, media: media, burstDelay: burstDelay}
	resources.Jobs.Handle(deliveryJob, service.deliverMessages)
	resources.Jobs.Handle(observeJob, service.observeMessages)
	resources.Jobs.Handle(downloadJob, service.downloadAttachments)
	resources.Jobs.HandlePeriodic("inbox:recover", recoveryInterval, service.enqueuePendingWork)
	resources.Jobs.HandlePeriodic("inbox:apply_early_revisions", recoveryInterval, service.applyEarlyRevisions)
	resources.Jobs.HandlePeriodic("inbox:delete_early_events", time.Hour, service.deleteExpiredEarlyEvents)
	return service
}
