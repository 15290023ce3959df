package connection

import (
	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/language"
)

var requiredFieldsByType = map[api.ChannelType][]string{
	api.ChannelTypeTelegram:      {"botToken"},
	api.ChannelTypeWhatsappCloud: {"businessAccountId", "phoneNumberId", "accessToken", "appSecret"},
	api.ChannelTypeInstagram:     {"accessToken", "appSecret"},
	api.ChannelTypeMessenger:     {"pageId", "accessToken", "appSecret"},
	api.ChannelTypeEmail:         {"address", "password", "imapHost", "smtpHost"},
}

// normalizeCredentials trims pasted values, and names the first required one that is missing.
func normalizeCredentials(channelType api.ChannelType, credentials api.ChannelCredentials) (api.ChannelCredentials, error) {
	fields := map[string]**string{
		"botToken":          &credentials.BotToken,
		"businessAccountId": &credentials.BusinessAccountID,
		"phoneNumberId":     &credentials.PhoneNumberID,
		"pageId":            &credentials.PageID,
		"accessToken":       &credentials.AccessToken,
		"appSecret":         &credentials.AppSecret,
		"address":           &credentials.Address,
		"username":          &credentials.Username,
		"imapHost":          &credentials.IMAPHost,
		"smtpHost":          &credentials.SMTPHost,
	}
	for _, field := range fields {
		*field = api.ToOptional(language.TrimText(api.ToValue(*field)))
	}
	// A password is not trimmed: white space can be part of it.
	fields["password"] = &credentials.Password
	for _, name := range requiredFieldsByType[channelType] {
		if api.ToValue(*fields[name]) == "" {
			return credentials, apperror.NewForField("credentials."+name, api.ErrorCodeMissingValue,
				"credentials.%s is required for a %s channel", name, channelType)
		}
	}
	return credentials, nil
}
