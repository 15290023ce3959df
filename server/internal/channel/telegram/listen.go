package telegram

import (
	"context"
	"strconv"
	"time"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/channel/platformhttp"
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
	for {
		updates, err := c.waitForUpdates(ctx, account, offset)
		if err != nil {
			return err
		}
		if err := sink.Ingest(ctx, convertUpdates(updates)...); err != nil {
			return err
		}
		offset = updates[len(updates)-1].ID + 1
		if err := sink.SaveCursor(ctx, strconv.FormatInt(offset, 10)); err != nil {
			return err
		}
	}
}

// waitForUpdates polls until there is at least one update.
func (c *Connector) waitForUpdates(ctx context.Context, account channel.Account, offset int64) ([]update, error) {
	waitingSince := time.Now()
	for conflictCount := 0; ; {
		startedAt := time.Now()
		updates, err := c.getUpdates(ctx, account, offset)
		switch {
		case hasErrorCode(err, api.ErrorCodeChannelInUse) && conflictCount+1 < maxConflictCount:
			conflictCount++
			channel.Sleep(ctx, conflictDelay)
		case err != nil || len(updates) > 0:
			return updates, err
		default:
			conflictCount = 0
			if time.Since(waitingSince) > offsetTTL {
				offset = 0
			}
			channel.Sleep(ctx, minPollInterval-time.Since(startedAt))
		}
	}
}

func (c *Connector) getUpdates(ctx context.Context, account channel.Account, offset int64) ([]update, error) {
	ctx, cancel := context.WithTimeout(ctx, pollTimeout)
	defer cancel()
	var updates []update
	err := c.callMethod(ctx, account, "getUpdates",
		platformhttp.Object{"offset": offset, "timeout": longPollTimeout.Seconds(), "allowed_updates": allowedUpdates}, &updates)
	return updates, err
}
