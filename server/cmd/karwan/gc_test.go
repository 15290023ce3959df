package main

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestComputeGCPercent_LetsASmallHeapReachTheMinimumGoal(t *testing.T) {
	require.Equal(t, 100, computeGCPercent(10<<20, 2<<20))
}

func TestComputeGCPercent_KeepsTheMinimumForALargeHeap(t *testing.T) {
	require.Equal(t, minGCPercent, computeGCPercent(500<<20, 2<<20))
}

func TestComputeGCPercent_KeepsTheMaximumBeforeTheFirstCollection(t *testing.T) {
	require.Equal(t, maxGCPercent, computeGCPercent(0, 1<<20))
}
