package report

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"karwan/api"
)

// selectSamples has one row for each wait that started in the period and that a response has ended.
const selectSamples = `
	SELECT conversation_id, author, user_id, waiting_since, created_at, date_part('epoch', created_at - waiting_since) AS seconds
	FROM messages WHERE organization_id = @organizationID AND waiting_since >= @start AND waiting_since < @end `

const (
	medianAggregate = "percentile_cont(0.5) WITHIN GROUP (ORDER BY seconds)"
	medianColumns   = medianAggregate + " AS median_seconds, count(*) AS sample_count"
)

// A conversation's waits never overlap, so the one that started first also ended first.
const withFirstSamples = `
	WITH first_samples AS (
		SELECT min(waiting_since) AS waiting_since, date_part('epoch', min(created_at) - min(waiting_since)) AS seconds
		FROM (` + selectSamples + `) AS samples GROUP BY conversation_id
	) `

// medianRow is the median of a group of samples. A query sets the field that it groups by.
type medianRow struct {
	Date          *time.Time
	UserID        uuid.UUID
	MedianSeconds *float64
	SampleCount   int
}

func addFirstResponse(tx *gorm.DB, current period, report *api.Report) error {
	rows, err := queryRows[medianRow](tx, current, withFirstSamples+`
		SELECT date, `+medianColumns+`
		FROM (SELECT (waiting_since AT TIME ZONE @timeZone )::date AS date, seconds FROM first_samples) AS dated
		GROUP BY ROLLUP (date)`)
	mediansByDate := map[string]*float64{}
	for _, row := range rows {
		if row.Date == nil {
			report.FirstResponse.MedianSeconds, report.FirstResponse.SampleCount = api.ToNullable(row.MedianSeconds), row.SampleCount
		} else {
			mediansByDate[row.Date.Format(time.DateOnly)] = row.MedianSeconds
		}
	}
	report.FirstResponseTrend = make([]api.TrendPoint, current.dayCount)
	for dayIndex := range report.FirstResponseTrend {
		point := &report.FirstResponseTrend[dayIndex]
		point.Date.Time = current.getDate(dayIndex)
		point.MedianSeconds = api.ToNullable(mediansByDate[point.Date.String()])
	}
	return err
}

func addPreviousFirstResponse(tx *gorm.DB, current period, report *api.Report) error {
	rows, err := queryRows[medianRow](tx, current.getPrevious(), withFirstSamples+"SELECT "+medianColumns+" FROM first_samples")
	if err != nil {
		return err
	}
	report.FirstResponse.PreviousMedianSeconds = api.ToNullable(rows[0].MedianSeconds)
	return nil
}

type replyTimes struct {
	AIMedianSeconds    *float64 `gorm:"column:ai_median_seconds"`
	AISampleCount      int      `gorm:"column:ai_sample_count"`
	HumanMedianSeconds *float64
	HumanSampleCount   int
}

func addReplyTimes(tx *gorm.DB, current period, report *api.Report) error {
	times, err := queryReplyTimes(tx, current)
	report.AIReplyTime.MedianSeconds, report.AIReplyTime.SampleCount = api.ToNullable(times.AIMedianSeconds), times.AISampleCount
	report.HumanReplyTime.MedianSeconds, report.HumanReplyTime.SampleCount = api.ToNullable(times.HumanMedianSeconds), times.HumanSampleCount
	return err
}

func addPreviousReplyTimes(tx *gorm.DB, current period, report *api.Report) error {
	times, err := queryReplyTimes(tx, current.getPrevious())
	report.AIReplyTime.PreviousMedianSeconds = api.ToNullable(times.AIMedianSeconds)
	report.HumanReplyTime.PreviousMedianSeconds = api.ToNullable(times.HumanMedianSeconds)
	return err
}

// queryReplyTimes filters each aggregate, because GROUP BY would sort all samples by author.
func queryReplyTimes(tx *gorm.DB, p period) (times replyTimes, err error) {
	err = tx.Raw(`
		SELECT `+medianAggregate+` FILTER (WHERE author = 'ai') AS ai_median_seconds, count(*) FILTER (WHERE author = 'ai') AS ai_sample_count,
			`+medianAggregate+` FILTER (WHERE author = 'user') AS human_median_seconds, count(*) FILTER (WHERE author = 'user') AS human_sample_count
		FROM (`+selectSamples+`) AS samples`, p.getParameters()).Scan(&times).Error
	return times, err
}

func addTeammates(tx *gorm.DB, current period, report *api.Report) error {
	revenueByUser, err := queryRevenueBy(tx, current, "credited_user_id")
	if err != nil {
		return err
	}
	// Collecting each user's samples in an array avoids a sort of all samples by user.
	rows, err := queryRows[medianRow](tx, current, `
		SELECT users.id AS user_id, median_seconds, COALESCE(sample_count, 0) AS sample_count
		FROM users LEFT JOIN (
			SELECT user_id, median.* FROM (
				SELECT user_id, array_agg(seconds) AS all_seconds FROM (`+selectSamples+`) AS samples WHERE author = 'user' GROUP BY user_id
			) AS samples_by_user, LATERAL (SELECT `+medianColumns+` FROM (SELECT unnest(all_seconds) AS seconds) AS own_samples) AS median
		) AS medians ON medians.user_id = users.id
		WHERE organization_id = @organizationID ORDER BY sample_count DESC, users.id`)
	report.Teammates = []api.TeammateResult{}
	for _, row := range rows {
		if revenue := revenueByUser.getTotals(row.UserID); row.SampleCount > 0 || len(revenue) > 0 {
			report.Teammates = append(report.Teammates, api.TeammateResult{
				UserID: row.UserID, MedianReplySeconds: api.ToNullable(row.MedianSeconds), ReplyCount: row.SampleCount, Revenue: revenue,
			})
		}
	}
	return err
}
