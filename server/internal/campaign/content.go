package campaign

import (
	"cmp"
	"context"
	"regexp"
	"slices"
	"strings"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/channel"
	"karwan/internal/language"
	"karwan/internal/model"
)

// emptyValue stands in for a value that came out empty where the platform requires one.
const emptyValue = "-"

// placeholderPattern captures the separator before a placeholder, and the field's name.
var placeholderPattern = regexp.MustCompile(`([,،]? *)\{(name|company|title)\}`)

var genericName = language.Translation{En: "customer", Ar: "عميلنا العزيز", Ckb: "کڕیاری بەڕێز", Tr: "değerli müşterimiz", Ka: "ძვირფასო მომხმარებელო"}

// Content is a campaign's message. Subject, Text and the template's values may hold placeholders.
type Content struct {
	Subject  string             `json:"subject,omitempty"`
	Text     string             `json:"text"`
	Template *api.TemplateInput `json:"template,omitempty"`
	// ApprovedTemplate is the platform's definition of Template, kept so that sending need not read it again.
	ApprovedTemplate *api.Template `json:"approvedTemplate,omitempty"`
}

// buildContent accepts a message that is still incomplete, as a preview does.
func (s *Service) buildContent(ctx context.Context, source model.Channel, input api.CampaignPreviewInput) (Content, error) {
	content := Content{Text: language.TrimText(api.ToValue(input.Text)), Template: input.Template}
	if channel.GetCapabilities(source.Type).HasThreads {
		content.Subject = language.CollapseSpaces(api.ToValue(input.Subject))
	}
	if input.Template == nil {
		return content, nil
	}
	if content.Text != "" {
		return content, apperror.NewForField("template", api.ErrorCodeInvalidRequest, "template cannot be combined with text")
	}
	approved, err := s.channels.FindTemplate(ctx, source.OrganizationID, source.ID, *input.Template)
	if err != nil {
		return content, err
	}
	content.Text, content.ApprovedTemplate = channel.RenderTemplate(approved, input.Template.Values), &approved
	return content, nil
}

func (c Content) requireComplete(channelType api.ChannelType) error {
	if channel.GetCapabilities(channelType).HasThreads && c.Subject == "" {
		return apperror.NewForField("subject", api.ErrorCodeMissingValue, "subject must not be blank on an %s channel", channelType)
	}
	if c.Text == "" {
		return apperror.NewForField("text", api.ErrorCodeMissingValue, "a campaign needs text or template")
	}
	return nil
}

// fillForContact returns the content that contact receives.
func (c Content) fillForContact(contact model.Contact) Content {
	fields := map[string]string{"name": getPersonalName(contact), "company": contact.Company, "title": contact.Title}
	// WhatsApp refuses a template value that is empty or has a line break, and a subject is one line too.
	fillLine := func(text string) string { return language.CollapseSpaces(c.fillRequiredText(text, fields)) }

	var filled Content
	if c.Subject != "" {
		filled.Subject = fillLine(c.Subject)
	}
	if c.Template == nil {
		filled.Text = c.fillRequiredText(c.Text, fields)
		return filled
	}
	filled.Template = &api.TemplateInput{Name: c.Template.Name, Language: c.Template.Language, Values: api.ToArray(c.Template.Values, fillLine)}
	filled.Text = channel.RenderTemplate(*c.ApprovedTemplate, filled.Template.Values)
	return filled
}

// fillRequiredText is fillPlaceholders with a result that is never empty.
func (c Content) fillRequiredText(text string, fields map[string]string) string {
	filled := fillPlaceholders(text, fields)
	if filled == "" && strings.Contains(text, "{name}") {
		return genericName.Localize(detectLocale(c.Text))
	}
	return cmp.Or(filled, emptyValue)
}

// fillPlaceholders replaces in one pass, so a placeholder inside a field's value stays text. An empty
// field is removed with its separator: "Hello {name}, welcome" becomes "Hello, welcome".
func fillPlaceholders(text string, fields map[string]string) string {
	lines := strings.Split(text, "\n")
	for index, line := range lines {
		lines[index] = placeholderPattern.ReplaceAllStringFunc(line, func(match string) string {
			groups := placeholderPattern.FindStringSubmatch(match)
			if value := fields[groups[2]]; value != "" {
				return groups[1] + value
			}
			return ""
		})
		if strings.HasPrefix(line, "{") {
			lines[index] = strings.TrimLeft(lines[index], ",، ")
		}
	}
	return strings.TrimSpace(strings.Join(lines, "\n"))
}

// getPersonalName ignores a profile name that is only the customer's phone, address or handle.
func getPersonalName(contact model.Contact) string {
	isIdentifier := slices.Contains([]string{contact.Phone, contact.Email}, contact.ProfileName) || strings.HasPrefix(contact.ProfileName, "@")
	if isIdentifier {
		return contact.Name
	}
	return cmp.Or(contact.Name, contact.ProfileName)
}

// detectLocale leaves out the placeholders, which are English in every language.
func detectLocale(text string) api.Locale {
	return cmp.Or(language.DetectLocale(placeholderPattern.ReplaceAllString(text, ""), ""), api.LocaleEn)
}
