// Package assistant answers customers: it sends a confident reply, drafts any other, and carries out
// the team's decisions on drafts.
package assistant

import (
	"karwan/internal/inbox"
	"karwan/internal/infra"
	"karwan/internal/knowledge"
	"karwan/internal/model"
)

// The limits of one organization on an instance.
const (
	maxConcurrentModelCalls = 6
	maxBuiltinBatches       = 3
	builtinBatchSize        = 25
)

// Service routes replies. Other packages add their hooks during wiring, before the server starts.
type Service struct {
	infra.Resources
	// DraftHooks run inside the Change in which routing opened a draft. A suggestion runs none.
	DraftHooks []func(*inbox.Change, model.Draft) error

	inbox      *inbox.Service
	knowledge  *knowledge.Service
	replyModel ReplyModel
}

// NewService returns the service and makes it the inbox's Replier.
func NewService(resources infra.Resources, inboxService *inbox.Service, knowledgeService *knowledge.Service, replyModel ReplyModel) *Service {
	service := &Service{Resources: resources, inbox: inboxService, knowledge: knowledgeService, replyModel: replyModel}
	// In a batch, each reply would wait for all the calls to a slow model.
	replier := inbox.Replier{RouteReplies: service.routeReplies, BatchSize: 1, MaxWorkers: maxConcurrentModelCalls}
	if _, isBuiltin := replyModel.(BuiltinModel); isBuiltin {
		replier = inbox.Replier{RouteReplies: service.routeThrottledReplies, BatchSize: builtinBatchSize, MaxWorkers: maxBuiltinBatches}
	}
	inboxService.SetReplier(replier)
	return service
}
