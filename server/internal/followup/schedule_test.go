package followup

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/internal/model"
)

func buildRange(weekday time.Weekday, opensAt, closesAt string) api.WorkingHoursRange {
	return api.WorkingHoursRange{Weekday: int(weekday), OpensAt: opensAt, ClosesAt: closesAt}
}

func buildBerlinSchedule(t *testing.T, ranges ...api.WorkingHoursRange) *schedule {
	hours, err := newSchedule(model.Organization{TimeZone: "Europe/Berlin", WorkingHours: ranges})
	require.NoError(t, err)
	return hours
}

func parseTime(t *testing.T, instant string) time.Time {
	parsed, err := time.Parse("Mon 2006-01-02 15:04 -07", instant)
	require.NoError(t, err)
	return parsed.UTC()
}

func TestSchedule_IsOpenWithinEachRange(t *testing.T) {
	hours := buildBerlinSchedule(t,
		buildRange(time.Monday, "09:00", "13:00"), buildRange(time.Monday, "16:00", "24:00"), buildRange(time.Saturday, "20:00", "02:00"))
	expectedByInstant := map[string]bool{
		"Mon 2027-02-01 08:59 +01": false,
		"Mon 2027-02-01 09:00 +01": true,
		"Mon 2027-02-01 13:00 +01": false,
		"Mon 2027-02-01 23:59 +01": true,
		"Tue 2027-02-02 00:00 +01": false,
		"Sun 2027-02-07 01:59 +01": true,
		"Sun 2027-02-07 02:00 +01": false,
	}

	for instant, expected := range expectedByInstant {
		require.Equal(t, expected, hours.isOpenAt(parseTime(t, instant)), instant)
	}
}

func TestSchedule_ClosedPeriodSpansDaysOff(t *testing.T) {
	hours := buildBerlinSchedule(t, buildRange(time.Friday, "09:00", "18:00"))

	actual := hours.findLastClosingTime(parseTime(t, "Mon 2027-03-29 07:30 +02"))

	require.Equal(t, parseTime(t, "Fri 2027-03-26 18:00 +01"), actual)
}

func TestSchedule_CountsOverlappingRangesOnce(t *testing.T) {
	hours := buildBerlinSchedule(t, buildRange(time.Monday, "20:00", "10:00"), buildRange(time.Tuesday, "08:00", "09:00"))

	actual := hours.subtractWorkingTime(parseTime(t, "Tue 2027-02-02 12:00 +01"), 3*time.Hour)

	require.Equal(t, parseTime(t, "Tue 2027-02-02 07:00 +01"), actual)
}

func TestSchedule_CountsRepeatedHourWhenClocksMoveBack(t *testing.T) {
	hours := buildBerlinSchedule(t, buildRange(time.Sunday, "00:00", "06:00"))

	actual := hours.subtractWorkingTime(parseTime(t, "Sun 2027-10-31 06:00 +01"), 7*time.Hour)

	require.Equal(t, parseTime(t, "Sun 2027-10-31 00:00 +02"), actual)
}

func FuzzParseMinuteOfDay(f *testing.F) {
	for _, minute := range []uint16{0, 9*60 + 8, minutesPerDay} {
		f.Add(minute)
	}
	f.Fuzz(func(t *testing.T, seed uint16) {
		expected := int(seed) % (minutesPerDay + 1)

		actual, err := parseMinuteOfDay(fmt.Sprintf("%02d:%02d", expected/60, expected%60))

		require.NoError(t, err)
		require.Equal(t, expected, actual)
	})
}
