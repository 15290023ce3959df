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

const medianColumns = `percentile_cont(0.5) WITHIN GROUP (ORDER BY seconds) AS median_seconds, count(*) AS sample_count`

// A conversation's waits never overlap, so the one that started first also ended first.
const withFirstSamples = `
	WITH first_samples AS (
		SELECT min(waiting_since) AS waiting_since, date_part('epoch', min(created_at) - min(waiting_since)) AS seconds
		FROM (` + selectSamples + `) AS samples GROUP BY conversation_id
	) `

// medianRow is the median of a group of samples. A query sets the field that it groups by.
type medianRow struct {
	Date          *time.Time
	Author        api.MessageAuthor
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

func addReplyTimes(tx *gorm.DB, current period, report *api.Report) error {
	medians, err := queryReplyTimes(tx, current)
	byAI, byPeople := medians[api.MessageAuthorAI], medians[api.MessageAuthorUser]
	report.AIReplyTime.MedianSeconds, report.AIReplyTime.SampleCount = api.ToNullable(byAI.MedianSeconds), byAI.SampleCount
	report.HumanReplyTime.MedianSeconds, report.HumanReplyTime.SampleCount = api.ToNullable(byPeople.MedianSeconds), byPeople.SampleCount
	return err
}

func addPreviousReplyTimes(tx *gorm.DB, current period, report *api.Report) error {
	medians, err := queryReplyTimes(tx, current.getPrevious())
	report.AIReplyTime.PreviousMedianSeconds = api.ToNullable(medians[api.MessageAuthorAI].MedianSeconds)
	report.HumanReplyTime.PreviousMedianSeconds = api.ToNullable(medians[api.MessageAuthorUser].MedianSeconds)
	return err
}

// queryReplyTimes scans once for each author, which is faster than sorting all samples by author.
func queryReplyTimes(tx *gorm.DB, p period) (map[api.MessageAuthor]medianRow, error) {
	rows, err := queryRows[medianRow](tx, p, `
		SELECT * FROM (VALUES ('ai'), ('user')) AS authors (author), LATERAL (
			SELECT `+medianColumns+` FROM (`+selectSamples+`) AS samples WHERE samples.author = authors.author
		) AS medians`)
	medians := map[api.MessageAuthor]medianRow{}
	for _, row := range rows {
		medians[row.Author] = row
	}
	return medians, err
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
