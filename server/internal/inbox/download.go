package inbox

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/channel"
	"karwan/internal/media"
	"karwan/internal/model"
)

const (
	downloadTimeout = 2 * time.Minute
	// platformMediaTTL is how long WhatsApp keeps a received file.
	platformMediaTTL = 7 * 24 * time.Hour
)

func (c *Change) scheduleDownload(message *model.Message) {
	if slices.ContainsFunc(message.Attachments, func(attachment model.Attachment) bool { return attachment.Reference != "" }) {
		c.addTask(downloadJob, message.ID)
	}
}

// downloadAttachments copies the organization's pending attachments from their platforms.
func (s *Service) downloadAttachments(ctx context.Context, organizationID uuid.UUID) error {
	for {
		tasks, err := s.claimTasks(ctx, downloadJob, organizationID, 1, downloadTimeout)
		if len(tasks) == 0 || err != nil {
			return err
		}
		if err := apperror.IgnoreNotFound(s.downloadMessageAttachments(ctx, organizationID, tasks[0])); err != nil {
			s.Logger.Warn("download failed", "messageId", tasks[0].MessageID, "error", err)
			continue // The task is due again when its lease ends.
		}
		if err := s.deleteTasks(ctx, downloadJob, tasks...); err != nil {
			return err
		}
	}
}

func (s *Service) downloadMessageAttachments(ctx context.Context, organizationID uuid.UUID, task messageTask) error {
	message, err := getMessage(s.DB.WithContext(ctx), organizationID, task.MessageID)
	if err != nil {
		return err
	}
	for index, pending := range message.Attachments {
		if pending.Reference == "" {
			continue
		}
		downloaded, err := s.downloadAttachment(ctx, message, pending)
		if err != nil {
			if isDownloadRetryable(err, task, s.Clock.Now().Sub(message.CreatedAt)) {
				return err
			}
			s.Logger.Warn("attachment is unavailable", "messageId", message.ID, "error", err)
			downloaded = pending
			downloaded.Reference = ""
		}
		err = s.changeMessage(ctx, message, func(change *Change, message *model.Message) error {
			return change.replaceAttachment(message, index, downloaded)
		})
		if err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) downloadAttachment(ctx context.Context, message *model.Message, pending model.Attachment) (model.Attachment, error) {
	ctx, cancel := context.WithTimeout(ctx, downloadTimeout)
	defer cancel()
	account, connector, err := s.channels.OpenChannel(ctx, message.OrganizationID, message.ChannelID)
	if err != nil {
		return model.Attachment{}, err
	}
	content, err := connector.DownloadMedia(ctx, account, pending.Reference)
	if err != nil {
		return model.Attachment{}, err
	}
	defer content.Close()
	file, err := s.media.CreateFile(ctx, media.NewFile{
		OrganizationID: message.OrganizationID, Name: pending.Name, Content: content, MaxBytes: media.MaxDownloadBytes,
	})
	if err != nil {
		return model.Attachment{}, err
	}
	file.DurationMs = pending.DurationMs
	switch {
	case pending.Kind == api.AttachmentKindVoice || file.MIME == media.OpusMIME:
		voice, err := s.media.CreateVoiceFile(ctx, file)
		if err == nil {
			return voice.ToAttachment(), nil
		}
		s.Logger.Warn("kept a voice note in its original format", "messageId", message.ID, "error", err)
	case pending.Kind == api.AttachmentKindSticker && file.Kind == api.AttachmentKindImage:
		file.Kind = api.AttachmentKindSticker
	}
	return file.ToAttachment(), nil
}

func isDownloadRetryable(err error, task messageTask, messageAge time.Duration) bool {
	class := channel.ClassifyError(err).Class
	if class == channel.ClassReconnect {
		return messageAge < platformMediaTTL // The download succeeds once an admin reconnects.
	}
	_, isRefused := errors.AsType[*apperror.Error](err)
	return !isRefused && class != channel.ClassPermanent && task.AttemptCount < maxTaskAttempts
}

func (c *Change) replaceAttachment(message *model.Message, index int, downloaded model.Attachment) error {
	if index >= len(message.Attachments) || message.Attachments[index].Reference == "" {
		return nil // The message was deleted, or another worker stored the file first.
	}
	if downloaded.FileID != nil {
		if _, err := c.service.media.Retain(c.Tx, message.OrganizationID, message.ID, []uuid.UUID{*downloaded.FileID}); err != nil {
			return err
		}
	}
	message.Attachments[index] = downloaded
	return c.UpdateMessage(message)
}
