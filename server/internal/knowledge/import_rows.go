package knowledge

import (
	"maps"
	"slices"
	"strings"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/language"
	"karwan/internal/spreadsheet"
)

var (
	answerHeaders = []string{
		"answer", "answers", "reply", "response", "الجواب", "جواب", "الإجابة", "إجابة", "الرد", "وەڵام", "cevap", "yanıt", "პასუხი",
	}
	languageHeaders = map[api.Locale][]string{
		api.LocaleEn:  {"en", "english", "الإنجليزية", "ئینگلیزی", "ingilizce", "ინგლისური"},
		api.LocaleAr:  {"ar", "arabic", "العربية", "عربي", "عەرەبی", "arapça", "არაბული"},
		api.LocaleCkb: {"ckb", "ku", "kurdish", "sorani", "الكردية", "کوردی", "kürtçe", "ქურთული"},
		api.LocaleTr:  {"tr", "turkish", "التركية", "تورکی", "türkçe", "თურქული"},
		api.LocaleKa:  {"ka", "georgian", "الجورجية", "جۆرجی", "gürcüce", "ქართული"},
	}
)

// parsedEntry is an entry with the rows that it came from.
type parsedEntry struct {
	Entry
	rowNumbers []int
}

// listImportColumns returns the columns of a knowledge file. The key of a language's answer column is its locale.
func listImportColumns() []spreadsheet.Column {
	question := spreadsheet.Column{Key: "question", Aliases: []string{
		"question", "questions", "example question", "example questions", "السؤال", "سؤال", "الأسئلة",
		"پرسیار", "پرسیارەکان", "soru", "sorular", "კითხვა", "შეკითხვა", "კითხვები",
	}}
	columns := []spreadsheet.Column{
		{Key: "title", Aliases: []string{"title", "topic", "subject", "العنوان", "الموضوع", "ناونیشان", "بابەت", "başlık", "konu", "სათაური", "თემა"}},
		{Key: "answer", Aliases: answerHeaders},
	}
	for _, locale := range language.Locales {
		aliases := slices.Clone(languageHeaders[locale])
		for _, name := range languageHeaders[locale] {
			question.Aliases = append(question.Aliases, "question "+name, "questions "+name)
			for _, header := range answerHeaders {
				aliases = append(aliases, header+" "+name, name+" "+header)
			}
		}
		columns = append(columns, spreadsheet.Column{Key: string(locale), Aliases: aliases})
	}
	return append(columns, question)
}

// parseEntries reads a file's rows and merges those of one entry: rows with the same title, or with
// no title and the same answers. A row with neither stays apart, so that a question whose answer
// was forgotten never gets the answer above it.
func parseEntries(content []byte) ([]*parsedEntry, error) {
	rows, err := spreadsheet.ReadRows(content, listImportColumns())
	if err != nil {
		return nil, err
	}
	var entries []*parsedEntry
	entriesByKey := map[string]*parsedEntry{}
	for _, row := range rows {
		current := parseRow(row)
		key := current.getMergeKey()
		if target := entriesByKey[key]; key == "" || target == nil || !target.mergeRow(current) {
			entriesByKey[key], entries = current, append(entries, current)
		}
		if len(entries) > maxEntryCount {
			return nil, newCapacityError()
		}
	}
	if len(entries) > 0 && !slices.ContainsFunc(entries, func(entry *parsedEntry) bool { return len(entry.Answers) > 0 }) {
		return nil, apperror.NewForField("file", api.ErrorCodeFileMissingColumns, "file must have a question column and an answer column")
	}
	for _, entry := range entries {
		if entry.Title == "" && len(entry.Questions) > 0 {
			entry.Title = language.TruncateText(entry.Questions[0], maxTitleLength)
		}
	}
	return entries, nil
}

func parseRow(row spreadsheet.Row) *parsedEntry {
	entry := &parsedEntry{Entry: Entry{Title: row.GetValue("title"), Answers: api.LocalizedText{}}, rowNumbers: []int{row.Number}}
	for _, cell := range row.Values["question"] {
		entry.Questions = append(entry.Questions, strings.Split(cell, "\n")...)
	}
	for _, answer := range row.Values["answer"] {
		locale := language.DetectLocale(answer, language.DetectLocale(row.GetValue("question"), ""))
		entry.Answers[string(locale)] = strings.TrimSpace(entry.Answers[string(locale)] + "\n" + answer)
	}
	for _, locale := range language.Locales {
		if answer := row.GetValue(string(locale)); answer != "" {
			entry.Answers[string(locale)] = answer
		}
	}
	return entry
}

func (e *parsedEntry) getMergeKey() string {
	if e.Title != "" {
		return language.NormalizeText(e.Title)
	}
	return strings.Join(slices.Sorted(maps.Values(e.Answers)), "\n")
}

// mergeRow adds row to the entry, unless they have different answers in one language.
func (e *parsedEntry) mergeRow(row *parsedEntry) (isMerged bool) {
	for locale, answer := range row.Answers {
		if existing := e.Answers[locale]; existing != "" && existing != answer {
			return false
		}
	}
	maps.Copy(e.Answers, row.Answers)
	e.Questions, e.rowNumbers = append(e.Questions, row.Questions...), append(e.rowNumbers, row.rowNumbers...)
	return true
}
