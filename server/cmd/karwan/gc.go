package main

import (
	"runtime"
	"runtime/debug"
	"runtime/metrics"
)

const (
	// minGCPercent saves about 10 MB under load, for a few percent of CPU.
	minGCPercent = 50
	// maxGCPercent also bounds the runtime's minimum heap, which is 4 MB times the percentage.
	maxGCPercent = 200
	// minHeapGoalBytes is about the heap's size under load. Collecting a smaller heap would save no
	// memory at the peak, and would slow more requests.
	minHeapGoalBytes = 22 << 20
)

// tuneGC sets the GC percentage now and after each collection.
func tuneGC() {
	samples := []metrics.Sample{{Name: "/gc/heap/live:bytes"}, {Name: "/gc/scan/globals:bytes"}, {Name: "/gc/scan/stack:bytes"}}
	metrics.Read(samples)
	liveBytes, rootBytes := samples[0].Value.Uint64(), samples[1].Value.Uint64()+samples[2].Value.Uint64()
	debug.SetGCPercent(computeGCPercent(int64(liveBytes), int64(rootBytes)))
	// The next collection finds this object unreachable.
	runtime.AddCleanup(new(*int), func(struct{}) { tuneGC() }, struct{}{})
}

// computeGCPercent inverts the runtime's formula: goal = live + (live + roots) * percent / 100.
func computeGCPercent(liveBytes, rootBytes int64) int {
	percent := int(100 * (minHeapGoalBytes - liveBytes) / (liveBytes + rootBytes))
	return min(max(percent, minGCPercent), maxGCPercent)
}
