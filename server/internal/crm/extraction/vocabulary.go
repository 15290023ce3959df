package extraction

import (
	"bytes"
	"embed"
	"fmt"
	"strings"
	"unicode"

	"go.yaml.in/yaml/v3"
	textlanguage "golang.org/x/text/language"

	"karwan/api"
	"karwan/internal/model"
)

//go:embed vocabulary/*.yaml
var vocabularyFiles embed.FS

// vocabularyLocales is also the order of precedence between languages that share a script.
var vocabularyLocales = []api.Locale{api.LocaleEn, api.LocaleTr, api.LocaleCkb, api.LocaleAr, api.LocaleKa}

// vocabularyFile is one language's data. vocabulary/en.yaml explains each key.
type vocabularyFile struct {
	Scripts    []string
	Proclitics []string
	StemEnding stemEnding `yaml:"stemEnding"`
	Words      map[string]string
	Numbers    map[float64]string
	Currencies map[string]string
	Patterns   map[string]string
}

// stemEnding is appended to a stem whose last letter is one of After.
type stemEnding struct {
	After, Append string
}

// currencyName holds the words for a currency, or for several that share a name.
type currencyName struct {
	codes []string
	words wordSet
}

// vocabulary is a compiled vocabularyFile.
type vocabulary struct {
	tag        textlanguage.Tag
	scripts    []*unicode.RangeTable
	stemEnding stemEnding
	numbers    map[string]float64
	// givenNames and currencies hold those of every language.
	givenNames wordSet
	currencies []currencyName

	exactStopWords                     []string
	stopWords, greetings, connectors   wordSet
	surnames, nameParticles            wordSet
	titles, titleModifiers, titleLinks wordSet
	companyMarkers, locations          wordSet

	introductions, continuations []pattern
	intents, intentBlockers      []pattern
	amountCues, amountBlockers   []pattern
	addressCues, addressBlockers []pattern
	signals                      map[model.StageSignal][]pattern
	signalBlockers               []pattern
}

func loadVocabularies() ([]*vocabulary, error) {
	var (
		vocabularies []*vocabulary
		givenNames   []string
		currencies   []currencyName
	)
	for _, locale := range vocabularyLocales {
		file, err := readVocabularyFile(locale)
		if err != nil {
			return nil, fmt.Errorf("read the %s vocabulary: %w", locale, err)
		}
		compiled, err := compileVocabulary(locale, file)
		if err != nil {
			return nil, fmt.Errorf("compile the %s vocabulary: %w", locale, err)
		}
		vocabularies = append(vocabularies, compiled)
		givenNames = append(givenNames, strings.Fields(file.Words["givenNames"])...)
		for codes, words := range file.Currencies {
			currencies = append(currencies, currencyName{codes: strings.Fields(codes), words: newWordSet(strings.Fields(words))})
		}
	}
	givenNameSet := newWordSet(givenNames)
	for _, compiled := range vocabularies {
		compiled.givenNames, compiled.currencies = givenNameSet, currencies
	}
	return vocabularies, nil
}

func readVocabularyFile(locale api.Locale) (file vocabularyFile, err error) {
	content, err := vocabularyFiles.ReadFile("vocabulary/" + string(locale) + ".yaml")
	if err != nil {
		return file, err
	}
	decoder := yaml.NewDecoder(bytes.NewReader(content))
	decoder.KnownFields(true)
	err = decoder.Decode(&file)
	return file, err
}

func compileVocabulary(locale api.Locale, file vocabularyFile) (*vocabulary, error) {
	c := &compiler{file: file}
	compiled := &vocabulary{
		tag:             textlanguage.Make(string(locale)),
		scripts:         api.ToArray(file.Scripts, func(name string) *unicode.RangeTable { return unicode.Scripts[name] }),
		stemEnding:      file.StemEnding,
		numbers:         c.compileNumbers(),
		exactStopWords:  strings.Fields(file.Words["exactStopWords"]),
		stopWords:       newWordSet(c.addProclitics(c.expandList("stopWords"))),
		greetings:       newWordSet(c.expandList("greetings")),
		connectors:      newWordSet(c.expandList("connectors")),
		surnames:        newWordSet(c.expandList("surnames")),
		nameParticles:   newWordSet(c.expandList("nameParticles")),
		titles:          newWordSet(c.expandList("titles")),
		titleModifiers:  newWordSet(c.expandList("titleModifiers")),
		titleLinks:      newWordSet(c.expandList("titleLinks")),
		companyMarkers:  newWordSet(c.expandList("companyMarkers")),
		locations:       newWordSet(c.expandList("locations")),
		introductions:   c.compilePatterns("introductions"),
		continuations:   c.compilePatterns("continuations"),
		intents:         c.compilePatterns("intents"),
		intentBlockers:  c.compilePatterns("intentBlockers"),
		amountCues:      c.compilePatterns("amountCues"),
		amountBlockers:  c.compilePatterns("amountBlockers"),
		addressCues:     c.compilePatterns("addressCues"),
		addressBlockers: c.compilePatterns("addressBlockers"),
		signalBlockers:  c.compilePatterns("signalBlockers"),
		signals:         map[model.StageSignal][]pattern{},
	}
	for _, signal := range signalsByProgress {
		compiled.signals[signal] = c.compilePatterns(string(signal))
	}
	return compiled, c.err
}

func (v *vocabulary) hasScriptOf(text string) bool {
	return strings.ContainsFunc(text, func(character rune) bool { return unicode.In(character, v.scripts...) })
}
