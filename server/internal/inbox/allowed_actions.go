package inbox

import (
	"slices"
	"time"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/channel"
	"karwan/internal/model"
)

// refusalCodes are the errors for an action that is late, or that the platform refused.
var refusalCodes = map[api.MessageActionType]api.ErrorCode{
	api.MessageActionTypeEdit:   api.ErrorCodeEditRefused,
	api.MessageActionTypeDelete: api.ErrorCodeDeleteRefused,
	api.MessageActionTypeReact:  api.ErrorCodeActionUnsupported,
}

// listActions is the one rule for what a message allows: the app shows its result and checkAction enforces it.
func listActions(capabilities channel.Capabilities, message model.Message) []api.MessageAction {
	actions := []api.MessageAction{}
	addAction := func(actionType api.MessageActionType, isAllowed bool, window time.Duration) {
		if !isAllowed {
			return
		}
		action := api.MessageAction{Type: actionType}
		if window > 0 {
			action.ExpiresAt = new(message.CreatedAt.Add(window))
		}
		actions = append(actions, action)
	}
	isFailed := message.Status == api.MessageStatusFailed && !message.Removed
	isOnPlatform := message.ExternalID != nil && message.DeletedAt == nil &&
		message.Status != api.MessageStatusFailed && message.Status != api.MessageStatusQueued
	isSent := isOnPlatform && message.Direction == api.MessageDirectionOut
	isAutomaticAnswer := message.Origin == api.MessageOriginAutomatic && !api.ToValue(message.Details.Answer).MarkedWrong

	addAction(api.MessageActionTypeRetry, isFailed, 0)
	addAction(api.MessageActionTypeRemove, isFailed, 0)
	addAction(api.MessageActionTypeReply, isOnPlatform, 0)
	addAction(api.MessageActionTypeReact, isOnPlatform && capabilities.CanReact, capabilities.ReactWindow)
	addAction(api.MessageActionTypeEdit, isSent && isEditable(capabilities, message), capabilities.EditWindow)
	addAction(api.MessageActionTypeDelete, isSent && capabilities.CanDelete, capabilities.DeleteWindow)
	addAction(api.MessageActionTypeCorrect, isSent && capabilities.CanCorrect, 0)
	addAction(api.MessageActionTypeMarkWrong, isSent && isAutomaticAnswer, 0)
	return actions
}

// isEditable reports whether one edit on the platform can replace the message's whole text.
func isEditable(capabilities channel.Capabilities, message model.Message) bool {
	if !capabilities.CanEdit || message.Text == "" {
		return false
	}
	return slices.ContainsFunc(capabilities.SplitMessage(message.Text, message.Attachments), func(part channel.Part) bool {
		return part.Text == message.Text && (len(part.Attachments) == 0 || capabilities.CanEditCaption)
	})
}

func checkAction(channelType api.ChannelType, message model.Message, actionType api.MessageActionType, now time.Time) error {
	actions := listActions(channel.GetCapabilities(channelType), message)
	index := slices.IndexFunc(actions, func(action api.MessageAction) bool { return action.Type == actionType })
	if index < 0 {
		return apperror.New(api.ErrorCodeActionUnsupported, "message %s on %s does not allow %s", message.ID, channelType, actionType)
	}
	if expiresAt := actions[index].ExpiresAt; expiresAt != nil && now.After(*expiresAt) {
		return apperror.New(refusalCodes[actionType], "%s of message %s was allowed until %s",
			actionType, message.ID, expiresAt.Format(time.RFC3339))
	}
	return nil
}
