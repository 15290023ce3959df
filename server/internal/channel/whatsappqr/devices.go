package whatsappqr

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"go.mau.fi/whatsmeow/store"
	"go.mau.fi/whatsmeow/store/sqlstore"
	"go.mau.fi/whatsmeow/types"

	"karwan/internal/model"
)

func newContainer(pool *sql.DB) *sqlstore.Container {
	return sqlstore.NewWithDB(pool, "postgres", nil)
}

// MigrateStore upgrades whatsmeow's own tables. Concurrent upgrades would fail, so calls wait for each other.
func MigrateStore(ctx context.Context, pool *sql.DB) error {
	lock, err := pool.BeginTx(ctx, nil)
	if err != nil {
		return err
	}
	if _, err = lock.ExecContext(ctx, "SELECT pg_advisory_xact_lock(hashtextextended('whatsmeow:upgrade', 0))"); err == nil {
		err = newContainer(pool).Upgrade(ctx)
	}
	if err = errors.Join(err, lock.Rollback()); err != nil {
		return fmt.Errorf("upgrade the whatsmeow tables: %w", err)
	}
	return nil
}

// findDeviceJID returns the empty JID when the channel has no linked device.
func (c *Connector) findDeviceJID(ctx context.Context, channelID uuid.UUID) (types.JID, error) {
	var deviceJID string
	err := c.DB.WithContext(ctx).Raw("SELECT device_jid FROM whatsapp_devices WHERE channel_id = ?", channelID).Scan(&deviceJID).Error
	if deviceJID == "" || err != nil {
		return types.EmptyJID, err
	}
	return types.ParseJID(deviceJID)
}

// findDevice returns nil when the channel has no session keys.
func (c *Connector) findDevice(ctx context.Context, channelID uuid.UUID) (*store.Device, error) {
	deviceJID, err := c.findDeviceJID(ctx, channelID)
	if deviceJID.IsEmpty() || err != nil {
		return nil, err
	}
	return c.devices.GetDevice(ctx, deviceJID)
}

func (c *Connector) saveDevice(ctx context.Context, channelID uuid.UUID, deviceJID types.JID) error {
	return c.DB.WithContext(ctx).Exec(`
		INSERT INTO whatsapp_devices (channel_id, device_jid) VALUES (?, ?)
		ON CONFLICT (channel_id) DO UPDATE SET device_jid = excluded.device_jid`, channelID, deviceJID.String()).Error
}

// deleteDevice deletes a device's session keys.
func (c *Connector) deleteDevice(ctx context.Context, deviceJID types.JID) error {
	db := c.DB.WithContext(ctx)
	if err := c.devices.DeleteDevice(ctx, &store.Device{ID: &deviceJID}); err != nil {
		return err
	}
	// This is the one table of a device that the library's deletion does not cascade to.
	if err := db.Exec("DELETE FROM whatsmeow_privacy_tokens WHERE our_jid = ?", deviceJID.String()).Error; err != nil {
		return err
	}
	return db.Exec("DELETE FROM whatsapp_devices WHERE device_jid = ?", deviceJID.String()).Error
}

func (c *Connector) deleteChannelDevice(ctx context.Context, channelID uuid.UUID) error {
	deviceJID, err := c.findDeviceJID(ctx, channelID)
	if deviceJID.IsEmpty() || err != nil {
		return err
	}
	return c.deleteDevice(ctx, deviceJID)
}

// UnlinkAccount implements channel.Linker. The instance that holds the connection logs the device out.
func (c *Connector) UnlinkAccount(ctx context.Context, disconnected model.Channel) error {
	return errors.Join(c.deletePairing(ctx, disconnected.ID), c.deleteChannelDevice(ctx, disconnected.ID))
}
