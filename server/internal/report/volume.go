package report

import (
	"gorm.io/gorm"

	"karwan/api"
)

// The last line of the count repeats the predicate of the index messages_volume.
const selectVolume = `
	WITH counts AS MATERIALIZED (
		SELECT type, direction, (
			SELECT count(*) FROM messages
			WHERE channel_id = channels.id AND direction = directions.direction AND created_at >= @start AND created_at < @end
				AND kind = 'message' AND origin <> 'history' AND failure_code IS NULL AND NOT removed
		) AS message_count
		FROM channels, (VALUES ('in'), ('out')) AS directions (direction) WHERE organization_id = @organizationID
	)
	SELECT type AS channel_type,
		sum(message_count) FILTER (WHERE direction = 'in') AS inbound_count,
		sum(message_count) FILTER (WHERE direction = 'out') AS outbound_count
	FROM counts GROUP BY type HAVING sum(message_count) > 0 ORDER BY sum(message_count) DESC, type`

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
