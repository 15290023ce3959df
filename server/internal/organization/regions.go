package organization

import (
	"cmp"
	_ "embed"
	"slices"
	"strings"

	"github.com/bojanz/currency"
	"github.com/nyaruka/phonenumbers"
	"golang.org/x/text/collate"
	"golang.org/x/text/language"
	"golang.org/x/text/language/display"

	"karwan/api"
	"karwan/internal/database"
)

// timeZoneTable has one line per country: its code, then its time zones.
//
//go:embed time_zones.txt
var timeZoneTable string

// ListCurrencies returns the ISO 4217 currencies, sorted by code.
func ListCurrencies() api.CurrencyList {
	codes := slices.Sorted(slices.Values(currency.GetCurrencyCodes()))
	items := api.ToArray(codes, func(code string) api.Currency {
		exponent, _ := currency.GetDigits(code)
		return api.Currency{Code: code, Exponent: int(exponent)}
	})
	return api.CurrencyList{Items: items, NextCursor: database.NewEndCursor()}
}

// ListCountries returns the countries that have a calling code, named and sorted in locale.
func ListCountries(locale api.Locale) api.CountryList {
	tag := language.Make(string(locale))
	namer := display.Regions(tag)
	var countries []api.Country
	for line := range strings.Lines(timeZoneTable) {
		code, timeZones, _ := strings.Cut(line, " ")
		if phonenumbers.GetCountryCodeForRegion(code) == 0 {
			continue
		}
		region := language.MustParseRegion(code)
		// CLDR has no Sorani name for some small territories.
		name := cmp.Or(namer.Name(region), display.English.Regions().Name(region))
		countries = append(countries, api.Country{Code: code, Name: name, TimeZones: strings.Fields(timeZones)})
	}
	collator := collate.New(tag)
	slices.SortFunc(countries, func(first, second api.Country) int { return collator.CompareString(first.Name, second.Name) })
	return api.CountryList{Items: countries, NextCursor: database.NewEndCursor()}
}
