package ratelimit_test

import (
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"karwan/internal/ratelimit"
)

var busyID, otherID = uuid.New(), uuid.New()

// runWithThrottle runs test on a fake clock, with a quota of half a second in each second.
func runWithThrottle(t *testing.T, test func(*testing.T, *ratelimit.Throttle)) {
	synctest.Test(t, func(t *testing.T) { test(t, &ratelimit.Throttle{WorkPerSecond: time.Second / 2}) })
}

// timeCalls returns how long callCount calls take, each with callDuration of work.
func timeCalls(t *testing.T, throttle *ratelimit.Throttle, organizationID uuid.UUID, callCount int, callDuration time.Duration) time.Duration {
	startedAt := time.Now()
	for range callCount {
		require.NoError(t, throttle.Run(t.Context(), organizationID, func() error {
			time.Sleep(callDuration)
			return nil
		}))
	}
	return time.Since(startedAt)
}

func timeOneSecondOfWork(t *testing.T, throttle *ratelimit.Throttle) time.Duration {
	return timeCalls(t, throttle, busyID, 100, 10*time.Millisecond)
}

func TestThrottle_DoesNotLimitTheOnlyActiveOrganization(t *testing.T) {
	runWithThrottle(t, func(t *testing.T, throttle *ratelimit.Throttle) {
		require.Equal(t, time.Second, timeOneSecondOfWork(t, throttle))
	})
}

func TestThrottle_LimitsAnOrganizationToItsQuotaWhileAnotherIsActive(t *testing.T) {
	runWithThrottle(t, func(t *testing.T, throttle *ratelimit.Throttle) {
		throttle.RecordActivity(otherID)

		require.InEpsilon(t, 2*time.Second, timeOneSecondOfWork(t, throttle), 0.1)
	})
}

func TestThrottle_EndsTheLimitWhenTheOtherOrganizationIsIdle(t *testing.T) {
	runWithThrottle(t, func(t *testing.T, throttle *ratelimit.Throttle) {
		throttle.RecordActivity(otherID)
		time.Sleep(time.Minute)

		require.Equal(t, time.Second, timeOneSecondOfWork(t, throttle))
	})
}

func TestThrottle_DoesNotDelayAnOrganizationForTheWorkOfAnother(t *testing.T) {
	runWithThrottle(t, func(t *testing.T, throttle *ratelimit.Throttle) {
		throttle.RecordActivity(otherID)
		timeOneSecondOfWork(t, throttle)

		require.Equal(t, 30*time.Millisecond, timeCalls(t, throttle, otherID, 3, 10*time.Millisecond))
	})
}

func TestThrottle_ChargesALongWaitOnlyInPart(t *testing.T) {
	runWithThrottle(t, func(t *testing.T, throttle *ratelimit.Throttle) {
		throttle.RecordActivity(otherID)
		timeCalls(t, throttle, busyID, 1, 3*time.Second)

		require.Less(t, timeCalls(t, throttle, busyID, 1, 0), 100*time.Millisecond)
	})
}
