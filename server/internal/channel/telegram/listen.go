package telegram

import (
	"context"
	"strconv"
	"time"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/channel/platformhttp"
	"karwan/internal/clock"
)

const (
	longPollTimeout = 25 * time.Second
	pollTimeout     = longPollTimeout + 15*time.Second
	// minPollInterval keeps a server that ignores the long-poll timeout from being called in a tight loop.
	minPollInterval = 100 * time.Millisecond
	// After an idle week, update IDs restart at a random value, which an old offset could skip.
	offsetTTL = time.Hour
	// A single conflict can be the last poll of the instance that owned the channel before.
	maxConflictCount = 3
	conflictDelay    = time.Second
)

var allowedUpdates = []string{"message", "edited_message", "message_reaction", "callback_query"}

// Listen implements channel.Listener. Asking for the next offset is what acknowledges an update.
func (c *Connector) Listen(ctx context.Context, account channel.Account, sink channel.Sink) error {
	// Telegram refuses getUpdates while the bot has a webhook.
	err := platformhttp.RunOptionalCall(ctx, func(ctx context.Context) error {
		return c.callMethod(ctx, account, "deleteWebhook", platformhttp.Object{}, nil)
	})
	if err != nil {
		return err
	}
	offset, _ := strconv.ParseInt(account.SyncCursor, 10, 64) // A new channel has no cursor, and starts at 0.
	for lastUpdateAt := time.Now(); ; {
		updates, err := c.pollUpdates(ctx, account, offset)
		if err != nil {
			return err
		}
		if len(updates) > 0 {
			offset, lastUpdateAt = updates[len(updates)-1].ID+1, time.Now()
			if err := storeUpdates(ctx, sink, updates, offset); err != nil {
				return err
			}
		} else if time.Since(lastUpdateAt) > offsetTTL {
			offset = 0
		}
		if err := sink.ReportConnected(ctx); err != nil {
			return err
		}
	}
}

func storeUpdates(ctx context.Context, sink channel.Sink, updates []update, nextOffset int64) error {
	if err := sink.Ingest(ctx, convertUpdates(updates)...); err != nil {
		return err
	}
	return sink.SaveCursor(ctx, strconv.FormatInt(nextOffset, 10))
}

// pollUpdates runs one long poll, and repeats it after a conflict.
func (c *Connector) pollUpdates(ctx context.Context, account channel.Account, offset int64) ([]update, error) {
	startedAt := time.Now()
	updates, err := c.getUpdates(ctx, account, offset)
	for conflictCount := 1; hasErrorCode(err, api.ErrorCodeChannelInUse) && conflictCount < maxConflictCount; conflictCount++ {
		clock.Sleep(ctx, conflictDelay)
		updates, err = c.getUpdates(ctx, account, offset)
	}
	if err == nil && len(updates) == 0 {
		clock.Sleep(ctx, minPollInterval-time.Since(startedAt))
	}
	return updates, err
}

func (c *Connector) getUpdates(ctx context.Context, account channel.Account, offset int64) ([]update, error) {
	ctx, cancel := context.WithTimeout(ctx, pollTimeout)
	defer cancel()
	var updates []update
	err := c.callMethod(ctx, account, "getUpdates",
		platformhttp.Object{"offset": offset, "timeout": longPollTimeout.Seconds(), "allowed_updates": allowedUpdates}, &updates)
	return updates, err
}
