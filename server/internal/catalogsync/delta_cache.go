package catalogsync

import (
	"sync"

	"github.com/hashicorp/golang-lru/v2/simplelru"
)

const (
	maxDeltaCount       = 512
	maxDeltaMemoryBytes = 32 << 20
	// maxDeltaFileBytes allows for the time after a large import, when every earlier version has a large delta.
	maxDeltaFileBytes = 512 << 20
)

// deltaCache holds the most recently used deltas within the limits above. It is safe for concurrent use.
type deltaCache struct {
	mutex                  sync.Mutex
	payloads               *simplelru.LRU[payloadKey, *Payload]
	memoryBytes, fileBytes int
}

func newDeltaCache() *deltaCache {
	cache := &deltaCache{}
	payloads, err := simplelru.NewLRU(maxDeltaCount, func(_ payloadKey, evicted *Payload) {
		cache.memoryBytes -= len(evicted.compressed.tail)
		cache.fileBytes -= evicted.compressed.fileLength
	})
	if err != nil {
		panic(err) // maxDeltaCount is a positive constant.
	}
	cache.payloads = payloads
	return cache
}

func (c *deltaCache) findPayload(key payloadKey) *Payload {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	payload, _ := c.payloads.Get(key)
	return payload
}

func (c *deltaCache) addPayload(key payloadKey, payload *Payload) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.payloads.Remove(key) // Replacing an entry would not subtract its size.
	c.payloads.Add(key, payload)
	c.memoryBytes += len(payload.compressed.tail)
	c.fileBytes += payload.compressed.fileLength
	for c.memoryBytes > maxDeltaMemoryBytes || c.fileBytes > maxDeltaFileBytes {
		c.payloads.RemoveOldest()
	}
}
