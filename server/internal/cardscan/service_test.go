package cardscan

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"karwan/internal/infra"
)

func TestScanImage_WaitsForAFreeSlotUntilTheDeadline(t *testing.T) {
	service := NewService(infra.Resources{}, TesseractExtractor{})
	require.True(t, service.slots.TryAcquire(maxConcurrentScans))
	ctx, cancel := context.WithTimeout(t.Context(), 10*time.Millisecond)
	defer cancel()

	_, err := service.scanImage(ctx, nil)

	require.ErrorIs(t, err, context.DeadlineExceeded)
}
