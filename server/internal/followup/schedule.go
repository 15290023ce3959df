package followup

import (
	"errors"
	"strings"
	"time"

	"karwan/internal/model"
)

const (
	minutesPerDay  = 24 * 60
	minutesPerWeek = 7 * minutesPerDay
	// maxLookback ends the search of a schedule that has very few open minutes.
	maxLookback = 60 * 24 * time.Hour
)

// schedule is an organization's working hours. Its methods step through real minutes and read each
// on the local wall clock, which makes them correct across a change of daylight saving time.
type schedule struct {
	location *time.Location
	// isOpenByMinute starts on Sunday at 00:00.
	isOpenByMinute [minutesPerWeek]bool
	isAlwaysOpen   bool
}

func newSchedule(organization model.Organization) (*schedule, error) {
	location, err := time.LoadLocation(organization.TimeZone)
	if err != nil {
		return nil, err
	}
	hours := &schedule{location: location, isAlwaysOpen: len(organization.WorkingHours) == 0}
	for _, hoursRange := range organization.WorkingHours {
		start, startErr := parseMinuteOfDay(hoursRange.OpensAt)
		end, endErr := parseMinuteOfDay(hoursRange.ClosesAt)
		if err := errors.Join(startErr, endErr); err != nil {
			return nil, err
		}
		if end <= start {
			end += minutesPerDay
		}
		for minute := start; minute < end; minute++ {
			hours.isOpenByMinute[(hoursRange.Weekday*minutesPerDay+minute)%minutesPerWeek] = true
		}
	}
	return hours, nil
}

// parseMinuteOfDay reads a time from 00:00 to 24:00.
func parseMinuteOfDay(text string) (int, error) {
	duration, err := time.ParseDuration(strings.Replace(text, ":", "h", 1) + "m")
	return int(duration.Minutes()), err
}

func (s *schedule) isOpenAt(instant time.Time) bool {
	local := instant.In(s.location)
	return s.isAlwaysOpen || s.isOpenByMinute[int(local.Weekday())*minutesPerDay+local.Hour()*60+local.Minute()]
}

// findLastClosingTime returns the start of the closed period that holds instant.
func (s *schedule) findLastClosingTime(instant time.Time) time.Time {
	return s.subtractWorkingTime(instant, time.Minute).Add(time.Minute)
}

// subtractWorkingTime returns the latest time from which duration of working time has passed by end.
func (s *schedule) subtractWorkingTime(end time.Time, duration time.Duration) time.Time {
	earliest := end.Add(-maxLookback)
	for end.After(earliest) {
		minuteStart := end.Add(-time.Nanosecond).Truncate(time.Minute)
		if s.isOpenAt(minuteStart) {
			if duration <= end.Sub(minuteStart) {
				return end.Add(-duration)
			}
			duration -= end.Sub(minuteStart)
		}
		end = minuteStart
	}
	return earliest
}
