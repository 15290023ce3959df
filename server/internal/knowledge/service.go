// Package knowledge stores what an organization's AI answers from, learns from the team's feedback,
// and keeps each organization's trained matcher.
package knowledge

import (
	"time"

	"karwan/internal/infra"
	"karwan/internal/jobs"
)

var learnJob = jobs.Type{Name: "knowledge:learn", Priority: jobs.PriorityBulk}

// Service manages knowledge.
type Service struct {
	infra.Resources

	cache *baseCache
}

// NewService returns the service and registers its jobs.
func NewService(resources infra.Resources) *Service {
	service := &Service{Resources: resources, cache: newBaseCache(maxCacheBytes, resources.Logger)}
	resources.Jobs.Handle(learnJob, service.learnFromFeedback)
	resources.Jobs.HandlePeriodic("knowledge:recover", 30*time.Second, service.enqueuePendingFeedback)
	return service
}
