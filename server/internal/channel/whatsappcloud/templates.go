package whatsappcloud

import (
	"context"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"

	"karwan/api"
	"karwan/internal/channel"
	"karwan/internal/channel/platformhttp"
	"karwan/internal/language"
)

// templateCacheTTL keeps a campaign from reading the templates once per recipient, which Meta limits per hour.
const templateCacheTTL = 5 * time.Minute

var variablePattern = regexp.MustCompile(`\{\{(\w+)\}\}`)

type cachedTemplates struct {
	templates []template
	expiresAt time.Time
}

type template struct {
	Name       string      `json:"name"`
	Language   string      `json:"language"`
	Category   string      `json:"category"`
	Status     string      `json:"status"`
	Components []component `json:"components"`
}

type component struct {
	Type    string   `json:"type"`
	Format  string   `json:"format"`
	Text    string   `json:"text"`
	Buttons []button `json:"buttons"`
}

type button struct {
	Type string `json:"type"`
	URL  string `json:"url"`
}

// ListTemplates implements channel.TemplateLister.
func (c *Connector) ListTemplates(ctx context.Context, account channel.Account) ([]api.Template, error) {
	templates, err := c.fetchTemplates(ctx, account)
	return api.ToArray(templates, presentTemplate), err
}

// fetchTemplates returns the approved templates that text values alone can fill.
func (c *Connector) fetchTemplates(ctx context.Context, account channel.Account) ([]template, error) {
	templates, err := listAll[template](ctx, c.graph, account, "message_templates", "name,language,category,status,components")
	if err != nil {
		return nil, err
	}
	templates = slices.DeleteFunc(templates, func(candidate template) bool {
		return candidate.Status != "APPROVED" || slices.ContainsFunc(candidate.Components, component.needsOtherParameter)
	})
	c.templatesByChannelID.Store(account.ID, cachedTemplates{templates: templates, expiresAt: time.Now().Add(templateCacheTTL)})
	return templates, nil
}

func (c *Connector) loadTemplates(ctx context.Context, account channel.Account) ([]template, error) {
	if cached, ok := c.templatesByChannelID.Load(account.ID); ok && time.Now().Before(cached.(cachedTemplates).expiresAt) {
		return cached.(cachedTemplates).templates, nil
	}
	return c.fetchTemplates(ctx, account)
}

// prepareTemplate returns the "template" object of a send. The definition says which component each value fills.
func (c *Connector) prepareTemplate(ctx context.Context, account channel.Account, input api.TemplateInput) (platformhttp.Object, error) {
	isRequested := func(candidate template) bool {
		return candidate.Name == input.Name && candidate.Language == input.Language && len(presentTemplate(candidate).Variables) == len(input.Values)
	}
	templates, err := c.loadTemplates(ctx, account)
	if err == nil && !slices.ContainsFunc(templates, isRequested) {
		templates, err = c.fetchTemplates(ctx, account) // It may have been approved since this instance cached the list.
	}
	if err != nil {
		return nil, classifyPreparationError(err, api.ErrorCodeTemplateRejected)
	}
	index := slices.IndexFunc(templates, isRequested)
	if index < 0 {
		return nil, channel.NewError(channel.ClassPermanent, api.ErrorCodeTemplateRejected,
			"no approved template %q in language %q takes %d values", input.Name, input.Language, len(input.Values))
	}
	return platformhttp.Object{
		"name": input.Name, "language": platformhttp.Object{"code": input.Language}, "components": fillComponents(templates[index], input.Values),
	}, nil
}

func fillComponents(definition template, values []string) []platformhttp.Object {
	filled := []platformhttp.Object{}
	for _, component := range definition.Components {
		var parameters []platformhttp.Object
		for _, name := range component.listVariables() {
			// WhatsApp refuses a value with a line break, a tab or a run of spaces.
			parameter := platformhttp.Object{"type": "text", "text": language.CollapseSpaces(values[0])}
			if parsePosition(name) == 0 {
				parameter["parameter_name"] = name
			}
			parameters, values = append(parameters, parameter), values[1:]
		}
		if len(parameters) > 0 {
			filled = append(filled, platformhttp.Object{"type": strings.ToLower(component.Type), "parameters": parameters})
		}
	}
	return filled
}

func presentTemplate(definition template) api.Template {
	presented := api.Template{Name: definition.Name, Language: definition.Language, Category: definition.Category, Variables: []string{}}
	var paragraphs []string
	for _, component := range definition.Components {
		// The header numbers its variable separately from the body, so both can have a {{1}}.
		prefix := ""
		if component.Type == "HEADER" {
			prefix = "header_"
		}
		for _, name := range component.listVariables() {
			presented.Variables = append(presented.Variables, prefix+name)
		}
		if component.Text != "" {
			paragraphs = append(paragraphs, variablePattern.ReplaceAllString(component.Text, "{{"+prefix+"${1}}}"))
		}
	}
	presented.Text = strings.Join(paragraphs, "\n\n")
	return presented
}

// listVariables returns each variable once: numbered ones by number, named ones in order of appearance.
func (c component) listVariables() []string {
	var names []string
	for _, match := range variablePattern.FindAllStringSubmatch(c.Text, -1) {
		if !slices.Contains(names, match[1]) {
			names = append(names, match[1])
		}
	}
	slices.SortStableFunc(names, func(first, second string) int { return parsePosition(first) - parsePosition(second) })
	return names
}

// parsePosition returns 0 for a named variable.
func parsePosition(name string) int {
	position, _ := strconv.Atoi(name)
	return position
}

// needsOtherParameter reports whether a send must supply a file, a location, a product or a button value.
func (c component) needsOtherParameter() bool {
	switch c.Type {
	case "BODY", "FOOTER":
		return false
	case "HEADER":
		return c.Format != "TEXT"
	case "BUTTONS":
		return slices.ContainsFunc(c.Buttons, func(candidate button) bool {
			return !slices.Contains([]string{"QUICK_REPLY", "PHONE_NUMBER", "URL"}, candidate.Type) || variablePattern.MatchString(candidate.URL)
		})
	}
	return true
}
