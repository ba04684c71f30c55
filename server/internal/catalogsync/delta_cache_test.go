package catalogsync

import (
	"testing"

	"rimwise/server/internal/catalog"
	"rimwise/server/internal/testutil/assert"
)

func buildDeltaKey(sinceNumber int64) payloadKey {
	return payloadKey{since: catalog.Version{Number: sinceNumber}}
}

func TestOldestDeltasAreEvictedAtEachSizeLimit(t *testing.T) {
	for name, payload := range map[string]*Payload{
		"memory": {compressed: &spillBuffer{tail: make([]byte, maxDeltaMemoryBytes/3)}},
		"files":  {compressed: &spillBuffer{fileLength: maxDeltaFileBytes / 3}},
	} {
		t.Run(name, func(t *testing.T) {
			cache := newDeltaCache()
			for index := range int64(10) {
				cache.addPayload(buildDeltaKey(index+1), payload)
			}

			var actual []int64
			for _, key := range cache.payloads.Keys() {
				actual = append(actual, key.since.Number)
			}
			assert.Equal(t, actual, []int64{8, 9, 10})
		})
	}
}

func TestReplacedDeltaCountsOnceTowardsTheLimit(t *testing.T) {
	cache := newDeltaCache()

	for range 2 {
		cache.addPayload(buildDeltaKey(1), &Payload{compressed: &spillBuffer{fileLength: maxDeltaFileBytes}})
	}

	assert.Equal(t, cache.payloads.Len(), 1)
}
