package report

import (
	"gorm.io/gorm"

	"karwan/api"
)

// With a direction, the last line repeats the predicate of messages_inbound_volume or messages_outbound_volume.
const countMessages = `
	SELECT count(*) FROM messages WHERE channel_id = channels.id AND created_at >= @start AND created_at < @end
		AND origin <> 'history' AND failure_code IS NULL AND NOT removed `

const selectVolume = `
	WITH counts AS MATERIALIZED (
		SELECT type,
			(` + countMessages + `AND direction = 'in') AS inbound_count,
			(` + countMessages + `AND direction = 'out') AS outbound_count
		FROM channels WHERE organization_id = @organizationID
	)
	SELECT type AS channel_type, sum(inbound_count) AS inbound_count, sum(outbound_count) AS outbound_count FROM counts
	WHERE inbound_count + outbound_count > 0 GROUP BY type ORDER BY sum(inbound_count + outbound_count) DESC, type`

func addMessageVolume(tx *gorm.DB, current period, report *api.Report) (err error) {
	report.MessagesByChannel, err = queryRows[api.ChannelVolume](tx, current, selectVolume)
	return err
}

func addPreviousMessageVolume(tx *gorm.DB, current period, report *api.Report) error {
	volumes, err := queryRows[api.ChannelVolume](tx, current.getPrevious(), selectVolume)
	for _, volume := range volumes {
		report.PreviousMessageCount += volume.InboundCount + volume.OutboundCount
	}
	return err
}
