package knowledge

import (
	"container/list"
	"log/slog"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/singleflight"
)

const (
	maxCacheBytes = 24 << 20
	// refreshWaitTimeout is long enough to train a small matcher, whose next match then has the latest feedback.
	refreshWaitTimeout = 100 * time.Millisecond
)

// baseCache keeps the most recently used bases within maxBytes. The latest one stays even when it alone is larger.
type baseCache struct {
	maxBytes  int
	logger    *slog.Logger
	refreshes singleflight.Group

	mutex     sync.Mutex
	sizeBytes int
	// recency holds a *cacheSlot for each organization, the most recently used first.
	recency  list.List
	elements map[uuid.UUID]*list.Element
}

type cacheSlot struct {
	organizationID uuid.UUID
	// sizeBytes is guarded by the cache's mutex.
	sizeBytes int

	// buildMutex makes concurrent callers share one training run.
	buildMutex sync.Mutex
	// current is read without buildMutex, so that it stays available during training.
	current atomic.Pointer[versionedBase]
}

type versionedBase struct {
	base    *Base
	version int64
}

// findBase returns the slot's base, or nil when it has none or its version is below minVersion.
func (s *cacheSlot) findBase(minVersion int64) *Base {
	if current := s.current.Load(); current != nil && current.version >= minVersion {
		return current.base
	}
	return nil
}

func newBaseCache(maxBytes int, logger *slog.Logger) *baseCache {
	return &baseCache{maxBytes: maxBytes, logger: logger, elements: map[uuid.UUID]*list.Element{}}
}

// getOrRefresh returns a base of at least versions.MinVersion. A cached one below versions.Version is
// rebuilt in the background, and returned when the build fails or exceeds refreshWaitTimeout.
func (c *baseCache) getOrRefresh(organizationID uuid.UUID, versions baseVersions, build func() (*Base, error)) (*Base, error) {
	slot := c.touchSlot(organizationID).Value.(*cacheSlot)
	if slot.findBase(versions.MinVersion) == nil {
		return c.getOrBuild(organizationID, versions.Version, build)
	}
	if slot.findBase(versions.Version) == nil {
		select {
		case <-c.startRefresh(organizationID, versions.Version, build):
		case <-time.After(refreshWaitTimeout):
		}
	}
	return slot.findBase(versions.MinVersion), nil
}

// startRefresh runs getOrBuild in at most one goroutine for each organization. The channel receives when it ends.
func (c *baseCache) startRefresh(organizationID uuid.UUID, version int64, build func() (*Base, error)) <-chan singleflight.Result {
	return c.refreshes.DoChan(organizationID.String(), func() (_ any, err error) {
		defer func() {
			// No request or job handler is above this goroutine, so a panic would end the process.
			if recovered := recover(); recovered != nil || err != nil {
				c.logger.Warn("retraining failed", "organizationId", organizationID, "error", err, "panic", recovered)
			}
		}()
		return c.getOrBuild(organizationID, version, build)
	})
}

// getOrBuild returns the organization's cached base unless it is older than version.
func (c *baseCache) getOrBuild(organizationID uuid.UUID, version int64, build func() (*Base, error)) (*Base, error) {
	element := c.touchSlot(organizationID)
	slot := element.Value.(*cacheSlot)
	slot.buildMutex.Lock()
	defer slot.buildMutex.Unlock()
	if base := slot.findBase(version); base != nil {
		return base, nil
	}
	base, err := build()
	if err != nil {
		return nil, err
	}
	slot.current.Store(&versionedBase{base, version})
	c.resizeSlot(element, base.estimateSizeBytes())
	return base, nil
}

func (c *baseCache) touchSlot(organizationID uuid.UUID) *list.Element {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.elements[organizationID] == nil {
		c.elements[organizationID] = c.recency.PushFront(&cacheSlot{organizationID: organizationID})
	}
	c.recency.MoveToFront(c.elements[organizationID])
	return c.elements[organizationID]
}

func (c *baseCache) resizeSlot(element *list.Element, sizeBytes int) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	slot := element.Value.(*cacheSlot)
	if c.elements[slot.organizationID] != element {
		return // The slot was evicted during its build.
	}
	c.sizeBytes += sizeBytes - slot.sizeBytes
	slot.sizeBytes = sizeBytes
	for c.sizeBytes > c.maxBytes && c.recency.Len() > 1 {
		evicted := c.recency.Remove(c.recency.Back()).(*cacheSlot)
		delete(c.elements, evicted.organizationID)
		c.sizeBytes -= evicted.sizeBytes
	}
}
