package whatsappqr

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/database"
	"karwan/internal/model"
	"karwan/internal/phone"
)

const (
	// pairingTTL exceeds the 160 seconds after which WhatsApp runs out of codes.
	pairingTTL = 4 * time.Minute
	// unpairedChannelTTL is how long a channel that never had a number outlives its last attempt.
	unpairedChannelTTL = time.Hour
)

// whatsappPairing is a channel's latest attempt to link a device. Any instance writes the request,
// and the one that listens to the channel writes the codes.
type whatsappPairing struct {
	ChannelID   uuid.UUID `gorm:"primaryKey"`
	AttemptID   uuid.UUID
	State       api.PairingState
	Phone       string
	QRCode      string `gorm:"column:qr_code"`
	PairingCode string
	ErrorCode   api.ErrorCode
	ExpiresAt   time.Time
}

// StartPairing replaces the channel's attempt with a new one. A connected channel stays as it is.
func (c *Connector) StartPairing(ctx context.Context, actor model.Actor, channelID uuid.UUID, input api.PairingInput) (api.Pairing, error) {
	if isConnected, err := c.isChannelConnected(ctx, actor, channelID); isConnected || err != nil {
		return api.Pairing{State: api.PairingStatePaired}, err
	}
	number, err := c.normalizePhone(ctx, actor, input.Phone)
	if err != nil {
		return api.Pairing{}, err
	}
	if err := c.deleteChannelDevice(ctx, channelID); err != nil {
		return api.Pairing{}, err
	}
	pairing := whatsappPairing{
		ChannelID: channelID, AttemptID: model.NewID(), State: api.PairingStateStarting, Phone: number, ExpiresAt: c.Clock.Now().Add(pairingTTL),
	}
	return api.Pairing{State: pairing.State}, c.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&pairing).Error
}

// GetPairing returns the state and the current codes of the channel's attempt.
func (c *Connector) GetPairing(ctx context.Context, actor model.Actor, channelID uuid.UUID) (api.Pairing, error) {
	// A successful attempt is deleted after its channel is connected, so it is read first.
	pairing, err := database.FindOne[whatsappPairing](c.DB.WithContext(ctx).Where("channel_id = ?", channelID))
	if err != nil {
		return api.Pairing{}, err
	}
	switch isConnected, err := c.isChannelConnected(ctx, actor, channelID); {
	case isConnected || err != nil:
		return api.Pairing{State: api.PairingStatePaired}, err
	case pairing == nil || pairing.State == api.PairingStateFailed || !c.Clock.Now().Before(pairing.ExpiresAt):
		code := cmp.Or(api.ToValue(pairing).ErrorCode, api.ErrorCodePairingExpired)
		return api.Pairing{State: api.PairingStateFailed, ErrorCode: &code}, nil
	}
	return api.Pairing{State: pairing.State, QRCode: api.ToOptional(pairing.QRCode), PairingCode: api.ToOptional(pairing.PairingCode)}, nil
}

// ListPairingChannelIDs implements channel.Linker.
func (c *Connector) ListPairingChannelIDs(ctx context.Context) (channelIDs []uuid.UUID, err error) {
	err = c.selectActivePairings(ctx).Pluck("channel_id", &channelIDs).Error
	return channelIDs, err
}

func (c *Connector) isChannelConnected(ctx context.Context, actor model.Actor, channelID uuid.UUID) (bool, error) {
	row, err := database.GetByID[model.Channel](c.DB.WithContext(ctx), "channel", actor.OrganizationID, channelID)
	if err != nil {
		return false, err
	}
	if row.Type != api.ChannelTypeWhatsappQR {
		return false, apperror.New(api.ErrorCodeActionUnsupported, "a %s channel is not linked by pairing", row.Type)
	}
	return row.Status == api.ChannelStatusConnected, nil
}

func (c *Connector) normalizePhone(ctx context.Context, actor model.Actor, text *string) (string, error) {
	if text == nil {
		return "", nil
	}
	var organization model.Organization
	if err := c.DB.WithContext(ctx).Select("country").Take(&organization, "id = ?", actor.OrganizationID).Error; err != nil {
		return "", err
	}
	number, ok := phone.NormalizeNumber(*text, organization.Country)
	if !ok {
		return "", apperror.NewForField("phone", api.ErrorCodeInvalidPhone, "phone must be a phone number")
	}
	return number, nil
}

func (c *Connector) selectActivePairings(ctx context.Context) *gorm.DB {
	return c.DB.WithContext(ctx).Model(&whatsappPairing{}).Where("state <> 'failed' AND expires_at > ?", c.Clock.Now())
}

func (c *Connector) findActivePairing(ctx context.Context, channelID uuid.UUID) (*whatsappPairing, error) {
	return database.FindOne[whatsappPairing](c.selectActivePairings(ctx).Where("channel_id = ?", channelID))
}

// updatePairing does nothing when a newer attempt has replaced pairing.
func (c *Connector) updatePairing(ctx context.Context, pairing *whatsappPairing) error {
	return c.DB.WithContext(ctx).Select("state", "qr_code", "pairing_code", "error_code").
		Where("attempt_id = ?", pairing.AttemptID).Updates(pairing).Error
}

func (c *Connector) deletePairing(ctx context.Context, channelID uuid.UUID) error {
	return c.DB.WithContext(ctx).Delete(&whatsappPairing{ChannelID: channelID}).Error
}

func (c *Connector) deleteUnpairedChannels(ctx context.Context) error {
	return c.DB.WithContext(ctx).Exec(`
		DELETE FROM channels
		WHERE type = @type AND external_account_id = '' AND credentials_updated_at < @cutoff
			AND NOT EXISTS (SELECT FROM whatsapp_pairings WHERE channel_id = channels.id AND expires_at > @cutoff)
			AND NOT EXISTS (SELECT FROM whatsapp_devices WHERE channel_id = channels.id)
			AND NOT EXISTS (SELECT FROM conversations WHERE channel_id = channels.id)`,
		map[string]any{"type": api.ChannelTypeWhatsappQR, "cutoff": c.Clock.Now().Add(-unpairedChannelTTL)}).Error
}
