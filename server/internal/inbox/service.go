// Package inbox stores conversations and their timelines, and delivers outbound messages.
//
// Every write to a conversation is a Change: it runs under the conversation's row lock, and its
// events and jobs follow the commit. Concurrent Changes of different conversations can share a transaction.
package inbox

import (
	"context"
	"sync/atomic"
	"time"

	"github.com/google/uuid"

	"karwan/internal/batch"
	"karwan/internal/channel"
	"karwan/internal/infra"
	"karwan/internal/jobs"
	"karwan/internal/media"
	"karwan/internal/model"
	"karwan/internal/ratelimit"
)

var (
	replyJob        = jobs.Type{Name: "inbox:reply", Priority: jobs.PriorityLive}
	deliveryJob     = jobs.Type{Name: "inbox:deliver", Priority: jobs.PriorityDelivery}
	observeJob      = jobs.Type{Name: "inbox:observe", Priority: jobs.PriorityLive}
	slowObserveJob  = jobs.Type{Name: "inbox:observe_slow", Priority: jobs.PriorityLive}
	draftObserveJob = jobs.Type{Name: "inbox:observe_draft", Priority: jobs.PriorityLive}
	downloadJob     = jobs.Type{Name: "inbox:download", Priority: jobs.PriorityLive}
)

const recoveryInterval = 5 * time.Second

// What one organization may have running on an instance. Low limits leave connections and cores to the
// others, and cost the organization little, because its waiting work forms larger batches.
const (
	maxConcurrentIngests  = 4
	maxChangeBatches      = 1
	maxObserveWorkers     = 1
	maxSlowObserveWorkers = 3
	maxDownloadWorkers    = 4
)

// What one channel may have running on an instance.
const (
	maxIngestBatches   = 3
	maxConcurrentSends = 32
)

const maxBatchedItems = 64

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

// ResponseExemption runs inside the Change that stores a customer's message. When it returns true,
// the message starts no wait and the AI does not answer it.
type ResponseExemption func(change *Change, message model.Message) (isExempt bool, err error)

// Service is the inbox. Other packages add their hooks during wiring, before the server starts.
type Service struct {
	infra.Resources
	Observers []Observer
	// SlowObservers have tasks of their own, so that they cannot delay the Observers.
	SlowObservers []Observer
	// DraftObservers see the messages for which the AI has drafted a reply by itself.
	DraftObservers     []Observer
	Interceptors       []Interceptor
	ResponseExemptions []ResponseExemption
	AssignmentHooks    []AssignmentHook

	channels *channel.Registry
	media    *media.Store
	// burstDelay is how long the AI waits for a customer's next message before it replies.
	burstDelay      time.Duration
	ingestSlots     ratelimit.Semaphores
	deliveryWorkers batch.Workers
	ingestBatches   batch.Runner[*ingestion]
	claimBatcher    *changeBatcher[*claim]
	sentPartBatcher *changeBatcher[messagePart]
	// lastSeenSequence is the newest message's at the last run of mergeSearchIndexes.
	lastSeenSequence atomic.Int64
}

// NewService returns the inbox and registers its jobs.
func NewService(resources infra.Resources, channels *channel.Registry, media *media.Store, burstDelay time.Duration) *Service {
	service := &Service{
		Resources: resources, channels: channels, media: media, burstDelay: burstDelay,
		ingestSlots: ratelimit.Semaphores{Size: maxConcurrentIngests}, deliveryWorkers: batch.Workers{MaxWorkers: maxConcurrentSends},
	}
	service.ingestBatches = batch.Runner[*ingestion]{MaxWorkers: maxIngestBatches, MaxItems: maxBatchedItems, Run: service.commitIngestBatch}
	service.claimBatcher = newChangeBatcher(service, (*transaction).claimMessages)
	service.sentPartBatcher = newChangeBatcher(service, (*transaction).recordSendResults)
	resources.Jobs.Handle(deliveryJob, service.runDeliveryJob)
	resources.Jobs.Handle(observeJob, limitWorkers(maxObserveWorkers, observation{service, observeJob, &service.Observers}.observeMessages))
	resources.Jobs.Handle(slowObserveJob, limitWorkers(maxSlowObserveWorkers, observation{service, slowObserveJob, &service.SlowObservers}.observeMessages))
	resources.Jobs.Handle(draftObserveJob, limitWorkers(maxObserveWorkers, observation{service, draftObserveJob, &service.DraftObservers}.observeMessages))
	resources.Jobs.Handle(downloadJob, limitWorkers(maxDownloadWorkers, service.downloadAttachments))
	resources.Jobs.HandlePeriodic("inbox:recover", recoveryInterval, service.enqueuePendingWork)
	resources.Jobs.HandlePeriodic("inbox:apply_early_revisions", recoveryInterval, service.applyEarlyRevisions)
	resources.Jobs.HandlePeriodic("inbox:merge_search_indexes", searchIndexInterval, service.mergeSearchIndexes)
	resources.Jobs.HandlePeriodic("inbox:delete_early_events", time.Hour, service.deleteExpiredEarlyEvents)
	return service
}

// limitWorkers lets maxWorkers drain an organization's work, and one more job wait for the work that
// they miss as they finish. It drops any further job.
func limitWorkers(maxWorkers int64, drain jobs.Handler) jobs.Handler {
	admitted, workers := &ratelimit.Semaphores{Size: maxWorkers + 1}, &ratelimit.Semaphores{Size: maxWorkers}
	return func(ctx context.Context, organizationID uuid.UUID) error {
		slots := admitted.GetSemaphore(organizationID)
		if !slots.TryAcquire(1) {
			return nil
		}
		defer slots.Release(1)
		return workers.Run(ctx, organizationID, func() error { return drain(ctx, organizationID) })
	}
}
