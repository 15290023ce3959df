package whatsappqr

import (
	"context"
	"encoding/json"
	"errors"
	"time"

	"github.com/google/uuid"

	"karwan/internal/channel"
	"karwan/internal/clock"
	"karwan/internal/model"
)

const (
	pollInterval = 250 * time.Millisecond
	// claimTimeout is how long a command waits for an instance that holds the channel's connection.
	claimTimeout   = 3 * time.Second
	commandTimeout = 2 * time.Minute
)

var errNoConnection = errors.New("no instance holds the channel's connection")

// whatsappCommand carries a command from any instance to the one that holds the connection.
// A second connection with the same keys would make WhatsApp close the first.
type whatsappCommand struct {
	ID        uuid.UUID
	ChannelID uuid.UUID
	Command   []byte
	IsClaimed bool
	Result    []byte
}

type commandResult struct {
	Content []byte
	Failure *channel.Error
}

func (c *Connector) relayCommand(ctx context.Context, channelID uuid.UUID, command command) ([]byte, error) {
	encoded, err := json.Marshal(command)
	if err != nil {
		return nil, err
	}
	row := whatsappCommand{ID: model.NewID(), ChannelID: channelID, Command: encoded}
	if err := c.DB.WithContext(ctx).Create(&row).Error; err != nil {
		return nil, newUnavailableError(err)
	}
	// deleteAbandonedCommands removes the row if this fails.
	defer c.DB.WithContext(context.WithoutCancel(ctx)).Delete(&row)

	result, err := c.waitForResult(ctx, row.ID)
	switch {
	case err != nil:
		return nil, newUnavailableError(err)
	case result.Failure != nil:
		return nil, result.Failure
	}
	return result.Content, nil
}

func (c *Connector) waitForResult(ctx context.Context, commandID uuid.UUID) (result commandResult, err error) {
	claimDeadline := time.Now().Add(claimTimeout)
	var row whatsappCommand
	for len(row.Result) == 0 {
		clock.Sleep(ctx, pollInterval)
		if err := c.DB.WithContext(ctx).Select("is_claimed", "result").Take(&row, "id = ?", commandID).Error; err != nil {
			return result, err
		}
		if !row.IsClaimed && time.Now().After(claimDeadline) {
			return result, errNoConnection
		}
	}
	err = json.Unmarshal(row.Result, &result)
	return result, err
}

func (s *session) executeRelayedCommands(ctx context.Context) {
	logFailure := func(err error) {
		if err != nil && ctx.Err() == nil {
			s.Logger.Warn("relaying a command failed", "channelId", s.source.ID, "error", err)
		}
	}
	var rows []whatsappCommand
	logFailure(s.DB.WithContext(ctx).
		Raw("UPDATE whatsapp_commands SET is_claimed = true WHERE channel_id = ? AND NOT is_claimed RETURNING id, command", s.source.ID).
		Scan(&rows).Error)
	for _, row := range rows {
		go func() { logFailure(s.executeRelayedCommand(ctx, row)) }()
	}
}

func (s *session) executeRelayedCommand(ctx context.Context, row whatsappCommand) error {
	ctx, cancel := context.WithTimeout(ctx, commandTimeout)
	defer cancel()
	var relayed command
	if err := json.Unmarshal(row.Command, &relayed); err != nil {
		return err
	}
	content, err := relayed.execute(ctx, s.client)
	result := commandResult{Content: content}
	if err != nil {
		result.Failure = channel.ClassifyError(err)
	}
	encoded, err := json.Marshal(result)
	if err != nil {
		return err
	}
	return s.DB.WithContext(context.WithoutCancel(ctx)).Model(&row).Update("result", encoded).Error
}

func (c *Connector) deleteAbandonedCommands(ctx context.Context) error {
	return c.DB.WithContext(ctx).
		Exec("DELETE FROM whatsapp_commands WHERE created_at < now() - make_interval(secs => ?)", commandTimeout.Seconds()).Error
}
