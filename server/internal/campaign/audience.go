package campaign

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/channel"
	"karwan/internal/model"
)

const hasWrittenSince = "EXISTS (SELECT FROM conversations WHERE contact_id = contacts.id AND last_inbound_at >= ?)"

var whatsAppTypes = []api.ChannelType{api.ChannelTypeWhatsappCloud, api.ChannelTypeWhatsappQR}

// getAddressColumn returns the SQL for the contact's address that channel.BuildCustomer uses.
func getAddressColumn(channelType api.ChannelType) string {
	switch channelType {
	case api.ChannelTypeWhatsappCloud:
		return "phone"
	case api.ChannelTypeEmail:
		return "email"
	default:
		return "''::text"
	}
}

// buildOptOutCondition also matches a contact whose address opted out under another contact, such as a re-imported one.
func (c Campaign) buildOptOutCondition() any {
	return gorm.Expr(fmt.Sprintf(
		"(opted_out OR %[1]s IN (SELECT %[1]s FROM contacts WHERE organization_id = ? AND opted_out AND %[1]s <> ''))",
		getAddressColumn(c.ChannelType)), c.OrganizationID)
}

// selectAudience selects contact_id and exclusion for each contact of the audience. exclusion is
// the api.ErrorCode that says why the contact cannot be reached at ScheduledAt, or empty.
func (c Campaign) selectAudience(db *gorm.DB) *gorm.DB {
	capabilities := channel.GetCapabilities(c.ChannelType)
	members := c.selectMatchingContacts(db).
		Select("id, "+getAddressColumn(c.ChannelType)+" AS address, ? AS opted_out", c.buildOptOutCondition())
	return db.Table("(?) AS audience", db.Raw(`
		SELECT members.id AS contact_id, CASE
			WHEN opted_out THEN 'opted_out'
			WHEN address = '' AND (chats.contact_id IS NULL OR @startsThread) THEN 'address_missing'
			WHEN @needsWindow AND (last_inbound_at > @windowStart) IS NOT TRUE THEN 'window_closed'
			WHEN address <> '' AND row_number() OVER (PARTITION BY address ORDER BY last_inbound_at DESC NULLS LAST, members.id) > 1
				THEN 'duplicate'
			ELSE '' END AS exclusion
		FROM (@members) AS members LEFT JOIN (
			SELECT contact_id, max(last_inbound_at) AS last_inbound_at FROM conversations WHERE channel_id = @channelID GROUP BY contact_id
		) AS chats ON chats.contact_id = members.id`,
		map[string]any{
			"members":      members,
			"channelID":    c.ChannelID,
			"startsThread": capabilities.HasThreads,
			"needsWindow":  capabilities.ReplyWindow > 0 && c.Content.Template == nil,
			"windowStart":  c.ScheduledAt.Add(-capabilities.ReplyWindow),
		}))
}

func (c Campaign) selectReachableContacts(db *gorm.DB) *gorm.DB {
	return c.selectAudience(db).Select("contact_id").Where("exclusion = ''")
}

func (c Campaign) selectMatchingContacts(db *gorm.DB) *gorm.DB {
	query := db.Table("contacts").Where("organization_id = ?", c.OrganizationID)
	if c.Audience.Outcome != nil || len(api.ToValue(c.Audience.StageIds)) > 0 {
		query = query.Where("id IN (?)", c.selectDealContacts(db))
	}
	if c.Audience.SourceChannelType != nil {
		sourceTypes := []api.ChannelType{*c.Audience.SourceChannelType}
		if slices.Contains(whatsAppTypes, sourceTypes[0]) {
			sourceTypes = whatsAppTypes
		}
		query = query.Where(`id IN (
			SELECT contact_id FROM conversations WHERE organization_id = ? AND channel_type IN ? AND last_inbound_at IS NOT NULL
			UNION ALL SELECT contact_id FROM deals WHERE organization_id = ? AND source_channel_type IN ?
		)`, c.OrganizationID, sourceTypes, c.OrganizationID, sourceTypes)
	}
	if dayCount := c.Audience.ActiveWithinDays; dayCount != nil {
		query = query.Where(hasWrittenSince, c.ScheduledAt.AddDate(0, 0, -*dayCount))
	}
	if dayCount := c.Audience.InactiveForDays; dayCount != nil {
		query = query.Where("NOT "+hasWrittenSince, c.ScheduledAt.AddDate(0, 0, -*dayCount))
	}
	return query
}

// selectDealContacts takes stages without an outcome to mean open deals, since a closed deal keeps its last stage.
func (c Campaign) selectDealContacts(db *gorm.DB) *gorm.DB {
	outcome := api.DealOutcomeOpen
	if c.Audience.Outcome != nil {
		outcome = *c.Audience.Outcome
	}
	query := db.Table("deals").Select("contact_id").Where("organization_id = ? AND outcome = ?", c.OrganizationID, outcome)
	if stageIDs := api.ToValue(c.Audience.StageIds); len(stageIDs) > 0 {
		query = query.Where("stage_id IN ?", stageIDs)
	}
	return query
}

func requireStages(db *gorm.DB, organizationID uuid.UUID, stageIDs []uuid.UUID) error {
	var knownIDs []uuid.UUID
	if err := db.Model(&model.Stage{}).Where("organization_id = ? AND NOT removed", organizationID).Pluck("id", &knownIDs).Error; err != nil {
		return err
	}
	for _, stageID := range stageIDs {
		if !slices.Contains(knownIDs, stageID) {
			return apperror.NewNotFound("stage", stageID)
		}
	}
	return nil
}
