package channel

import (
	"context"
	"errors"
	"slices"
	"strings"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/apperror"
)

// ListTemplates returns the channel's approved templates, read from its platform.
func (r *Registry) ListTemplates(ctx context.Context, organizationID, channelID uuid.UUID) ([]api.Template, error) {
	account, connector, err := r.OpenChannel(ctx, organizationID, channelID)
	if err != nil {
		return nil, err
	}
	lister, ok := connector.(TemplateLister)
	if !ok || !GetCapabilities(account.Type).HasTemplates {
		return nil, apperror.New(api.ErrorCodeActionUnsupported, "a %s channel has no templates", account.Type)
	}
	templates, err := lister.ListTemplates(ctx, account)
	if err != nil {
		return nil, errors.Join(err, r.ReportError(ctx, account.Channel, ClassifyError(err)))
	}
	return templates, nil
}

// FindTemplate returns the approved template that input names, and checks that input fills its variables.
func (r *Registry) FindTemplate(ctx context.Context, organizationID, channelID uuid.UUID, input api.TemplateInput) (api.Template, error) {
	templates, err := r.ListTemplates(ctx, organizationID, channelID)
	if err != nil {
		return api.Template{}, err
	}
	index := slices.IndexFunc(templates, func(template api.Template) bool {
		return template.Name == input.Name && template.Language == input.Language
	})
	if index < 0 {
		return api.Template{}, apperror.NewForField("template.name", api.ErrorCodeTemplateRejected,
			"template %q in language %q is not approved", input.Name, input.Language)
	}
	if expected := len(templates[index].Variables); len(input.Values) != expected {
		return api.Template{}, apperror.NewForField("template.values", api.ErrorCodeMissingValue,
			"template.values must have %d items, got %d", expected, len(input.Values))
	}
	return templates[index], nil
}

// RenderTemplate returns the text that the customer reads. values has one item for each variable.
func RenderTemplate(template api.Template, values []string) string {
	var replacements []string
	for index, variable := range template.Variables {
		replacements = append(replacements, "{{"+variable+"}}", values[index])
	}
	return strings.NewReplacer(replacements...).Replace(template.Text)
}
