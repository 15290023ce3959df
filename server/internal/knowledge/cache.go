package knowledge

import (
	"container/list"
	"sync"

	"github.com/google/uuid"
)

const maxCacheBytes = 24 << 20

// baseCache keeps the most recently used bases within maxBytes. The latest one stays even when it alone is larger.
type baseCache struct {
	maxBytes int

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
	version    int64
	base       *Base
}

func newBaseCache(maxBytes int) *baseCache {
	return &baseCache{maxBytes: maxBytes, elements: map[uuid.UUID]*list.Element{}}
}

// getOrBuild returns the organization's cached base unless it is older than version.
func (c *baseCache) getOrBuild(organizationID uuid.UUID, version int64, build func() (*Base, error)) (*Base, error) {
	element := c.touchSlot(organizationID)
	slot := element.Value.(*cacheSlot)
	slot.buildMutex.Lock()
	defer slot.buildMutex.Unlock()
	if slot.base == nil || slot.version < version {
		base, err := build()
		if err != nil {
			return nil, err
		}
		slot.base, slot.version = base, version
		c.resizeSlot(element, base.estimateSizeBytes())
	}
	return slot.base, nil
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
