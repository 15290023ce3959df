package report

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/model"
)

const (
	maxDayCount = 731
	hoursPerDay = 24
)

// period is a range of an organization's calendar days.
type period struct {
	organizationID uuid.UUID
	location       *time.Location
	// firstDate is a date, held as midnight UTC.
	firstDate time.Time
	dayCount  int
}

func loadPeriod(db *gorm.DB, organizationID uuid.UUID, from, to time.Time) (period, error) {
	dayCount := int(to.Sub(from).Hours()/hoursPerDay) + 1
	if dayCount < 1 {
		return period{}, apperror.NewForField("to", api.ErrorCodeInvalidRequest,
			"to must not be before from, got %s and %s", to.Format(time.DateOnly), from.Format(time.DateOnly))
	}
	if dayCount > maxDayCount {
		return period{}, apperror.NewForField("from", api.ErrorCodeLimitReached, "the range must be at most %d days, got %d", maxDayCount, dayCount)
	}
	location, err := model.LoadLocation(db, organizationID)
	return period{organizationID: organizationID, location: location, firstDate: from, dayCount: dayCount}, err
}

func (p period) getPrevious() period {
	p.firstDate = p.getDate(-p.dayCount)
	return p
}

func (p period) getDate(dayIndex int) time.Time {
	return p.firstDate.AddDate(0, 0, dayIndex)
}

func (p period) getStart() time.Time { return p.getDayStart(0) }

func (p period) getEnd() time.Time { return p.getDayStart(p.dayCount) }

func (p period) getDayStart(dayIndex int) time.Time {
	year, month, day := p.getDate(dayIndex).Date()
	start := time.Date(year, month, day, 0, 0, 0, 0, p.location)
	// Where daylight saving time skips midnight, Date may answer with 23:00 of the day before.
	if start.Day() != day {
		_, start = start.ZoneBounds()
	}
	return start
}

// queryRows runs query with the named parameters of getParameters. The result is never nil.
func queryRows[Row any](tx *gorm.DB, p period, query string) ([]Row, error) {
	rows := []Row{}
	err := tx.Raw(query, p.getParameters()).Scan(&rows).Error
	return rows, err
}

func (p period) getParameters() map[string]any {
	return map[string]any{"organizationID": p.organizationID, "start": p.getStart(), "end": p.getEnd(), "timeZone": p.location.String()}
}
