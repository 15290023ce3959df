package whatsappcloud

import (
	"cmp"
	"net/http"
	"slices"
	"strconv"
	"strings"

	"karwan/test/standin"
	"karwan/test/standin/meta"
)

// templatePageSize is small, so that a client has to follow the cursor.
const templatePageSize = 5

type template struct {
	Name       string      `json:"name"`
	Language   string      `json:"language"`
	Category   string      `json:"category"`
	Status     string      `json:"status"`
	Components []component `json:"components"`
}

type component struct {
	Type   string `json:"type"`
	Format string `json:"format,omitempty"`
	Text   string `json:"text,omitempty"`
}

type templateRequest struct {
	Name       string
	Language   struct{ Code string }
	Components []struct {
		Type       string
		Parameters []struct {
			Name string `json:"parameter_name"`
			Text string
		}
	}
}

var templates = []template{
	{"follow_up", "en", "MARKETING", "APPROVED", []component{{Type: "BODY", Text: "Hello {{1}}, are you still interested in {{2}}?"}}},
	{"follow_up", "ar", "MARKETING", "APPROVED", []component{{Type: "BODY", Text: "مرحباً {{1}}، هل ما زلت مهتماً بـ {{2}}؟"}}},
	{"follow_up", "tr", "MARKETING", "APPROVED", []component{{Type: "BODY", Text: "Merhaba {{1}}, {{2}} ile hâlâ ilgileniyor musunuz?"}}},
	{"spring_sale", "en", "MARKETING", "PENDING", []component{{Type: "BODY", Text: "Our spring sale starts tomorrow."}}},
	{"new_catalogue", "en", "MARKETING", "APPROVED", []component{{Type: "HEADER", Format: "IMAGE"}, {Type: "BODY", Text: "Our new catalogue is out."}}},
	{"order_ready", "en", "UTILITY", "APPROVED", []component{
		{Type: "HEADER", Format: "TEXT", Text: "Order {{1}}"},
		{Type: "BODY", Text: "Hello {{1}}, your order is ready."},
		{Type: "FOOTER", Text: "Reply to arrange delivery"},
	}},
	{"delivery_date", "en", "UTILITY", "APPROVED", []component{{Type: "BODY", Text: "Hello {{name}}, we deliver on {{date}}."}}},
}

func listTemplates(request *http.Request) (any, *meta.Error) {
	start, _ := strconv.Atoi(request.FormValue("after"))
	end := min(start+templatePageSize, len(templates))
	paging := standin.Object{"cursors": standin.Object{"after": strconv.Itoa(end)}}
	if end < len(templates) {
		paging["next"] = request.URL.Path + "?after=" + strconv.Itoa(end)
	}
	return standin.Object{"data": templates[start:end], "paging": paging}, nil
}

func renderTemplate(request templateRequest) (string, *meta.Error) {
	index := slices.IndexFunc(templates, func(candidate template) bool {
		return candidate.Name == request.Name && candidate.Language == request.Language.Code && candidate.Status == "APPROVED"
	})
	if index < 0 {
		return "", &meta.Error{Status: http.StatusNotFound, Code: 132001, Message: "Template name does not exist in the translation"}
	}
	var paragraphs []string
	for _, component := range templates[index].Components {
		text, ok := renderComponent(component, request)
		if !ok {
			return "", &meta.Error{Code: 132000, Message: "The parameters do not match the template"}
		}
		paragraphs = append(paragraphs, text)
	}
	return strings.Join(paragraphs, "\n\n"), nil
}

func renderComponent(definition component, request templateRequest) (text string, ok bool) {
	var replacements []string
	for _, filled := range request.Components {
		if !strings.EqualFold(filled.Type, definition.Type) {
			continue
		}
		for index, parameter := range filled.Parameters {
			variable := "{{" + cmp.Or(parameter.Name, strconv.Itoa(index+1)) + "}}"
			if !strings.Contains(definition.Text, variable) || parameter.Text == "" || strings.ContainsAny(parameter.Text, "\n\t") {
				return "", false
			}
			replacements = append(replacements, variable, parameter.Text)
		}
	}
	return strings.NewReplacer(replacements...).Replace(definition.Text), len(replacements)/2 == strings.Count(definition.Text, "{{")
}
