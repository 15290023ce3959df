package telegram

import (
	"context"
	"encoding/json"
	"strconv"
	"strings"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/channel/platformhttp"
)

const maxPhotoBytes = 10 << 20

// uploadMethod is a Bot API method that sends a file, and the name of its file parameter.
type uploadMethod struct{ name, field string }

var documentMethod = uploadMethod{"sendDocument", "document"}

// SendMessage implements channel.Connector. It sets no parse_mode, so text is never read as markup.
func (c *Connector) SendMessage(ctx context.Context, account channel.Account, outbound channel.OutboundMessage) (string, error) {
	parameters := platformhttp.Object{"chat_id": json.Number(outbound.RecipientID)}
	if outbound.ReplyTo != nil {
		parameters["reply_parameters"] = platformhttp.Object{"message_id": getMessageID(*outbound.ReplyTo), "allow_sending_without_reply": true}
	}
	var sent message
	var err error
	if len(outbound.Files) == 0 {
		parameters["text"] = outbound.Text
		err = c.callMethod(ctx, account, "sendMessage", parameters, &sent)
	} else {
		parameters["caption"] = outbound.Text
		sent, err = c.sendFile(ctx, account, parameters, outbound.Files[0])
	}
	if err != nil {
		return "", err
	}
	return buildExternalID(outbound.RecipientID, sent.ID), nil
}

func (c *Connector) sendFile(ctx context.Context, account channel.Account, parameters platformhttp.Object, file channel.OutboundFile) (sent message, err error) {
	if file.DurationMs > 0 {
		parameters["duration"] = max(1, file.DurationMs/1000)
	}
	upload := func(method uploadMethod) error {
		return c.callMethod(ctx, account, method.name, platformhttp.Form{Fields: parameters, FileField: method.field, File: file}, &sent)
	}
	method := selectUploadMethod(file)
	err = upload(method)
	// Telegram also refuses a photo for its dimensions, and a voice note for the customer's privacy setting.
	if method != documentMethod && hasErrorCode(err, api.ErrorCodeContentRejected) {
		err = upload(documentMethod)
	}
	if hasErrorCode(err, api.ErrorCodeContentRejected) {
		err = channel.NewError(channel.ClassPermanent, api.ErrorCodeMediaRejected, "%v", err)
	}
	return sent, err
}

func selectUploadMethod(file channel.OutboundFile) uploadMethod {
	if file.Kind == api.AttachmentKindVoice {
		return uploadMethod{"sendVoice", "voice"}
	}
	switch file.MIME {
	case "image/jpeg", "image/png", "image/webp":
		if len(file.Content) <= maxPhotoBytes {
			return uploadMethod{"sendPhoto", "photo"}
		}
	case "video/mp4":
		return uploadMethod{"sendVideo", "video"}
	case "audio/mpeg", "audio/mp4", "audio/x-m4a":
		return uploadMethod{"sendAudio", "audio"}
	}
	return documentMethod
}

// EditMessage implements channel.Editor.
func (c *Connector) EditMessage(ctx context.Context, account channel.Account, target channel.Target, text string) error {
	method, field := "editMessageText", "text"
	if target.HasAttachment {
		method, field = "editMessageCaption", "caption"
	}
	parameters := platformhttp.Object{"chat_id": json.Number(target.RecipientID), "message_id": getMessageID(target), field: text}
	return ignoreDescription(c.callMethod(ctx, account, method, parameters, nil), "message is not modified")
}

// DeleteMessage implements channel.Editor.
func (c *Connector) DeleteMessage(ctx context.Context, account channel.Account, target channel.Target) error {
	parameters := platformhttp.Object{"chat_id": json.Number(target.RecipientID), "message_id": getMessageID(target)}
	return ignoreDescription(c.callMethod(ctx, account, "deleteMessage", parameters, nil), "message to delete not found")
}

// buildExternalID includes the chat, because a message_id is unique only within it.
func buildExternalID(chatID string, messageID int64) string {
	return chatID + ":" + strconv.FormatInt(messageID, 10)
}

// getMessageID returns 0, which names no message, for an external ID that buildExternalID did not make.
func getMessageID(target channel.Target) int64 {
	_, digits, _ := strings.Cut(target.ExternalID, ":")
	messageID, _ := strconv.ParseInt(digits, 10, 64)
	return messageID
}
