package team_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/test/testserver"
)

func TestUpdateOrganization_KeepsSettingsThatAreNotNamed(t *testing.T) {
	server := testserver.Start(t)
	expected := patchOrganization(server, testserver.JSON{
		"escalationMinutes": 15, "awayMessages": api.LocalizedText{"en": "Closed"}, "workingHours": buildDailyHours("09:00", "18:00"),
	})
	expected.AIThreshold = 65

	patchOrganization(server, testserver.JSON{"aiThreshold": 65})

	require.Equal(t, expected, testserver.Decode[api.Organization](server.Agent.Get("/organization")))
}

func TestUpdateOrganization_PublishesSettings(t *testing.T) {
	server := testserver.Start(t)
	socket := server.Agent.OpenSocket()

	patchOrganization(server, testserver.JSON{"name": "Zagros Home"})

	require.Equal(t, "Zagros Home", socket.WaitForEvent(api.RealtimeEventTypeOrganizationUpdated).Organization.Name)
}

func TestUpdateOrganization_NullAndBlankTurnSettingsOff(t *testing.T) {
	server := testserver.Start(t)
	patchOrganization(server, testserver.JSON{"returnToAiHours": 12, "awayMessages": api.LocalizedText{"en": "Closed"}})

	actual := patchOrganization(server, testserver.JSON{"returnToAiHours": nil, "awayMessages": api.LocalizedText{"en": " "}})

	require.True(t, actual.ReturnToAIHours.IsNull())
	require.Empty(t, actual.AwayMessages)
}

func TestUpdateOrganization_NamesInvalidField(t *testing.T) {
	server := testserver.Start(t)
	invalidValues := testserver.JSON{
		"country": "ZZ", "defaultCurrency": "ZZZ", "timeZone": "Asia/Nowhere", "aiThreshold": 120, "awayMessages": api.LocalizedText{"de": "Zu"},
	}

	for field, value := range invalidValues {
		actual := server.Admin.Patch("/organization", testserver.JSON{field: value}).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
		require.Equal(t, field, *actual.Field)
	}
}

func TestListCurrencies_HasISOExponents(t *testing.T) {
	server := testserver.Start(t)

	currencies := testserver.Decode[api.CurrencyList](server.Agent.Get("/currencies")).Items

	require.Subset(t, currencies, []api.Currency{{Code: "IQD", Exponent: 3}, {Code: "GEL", Exponent: 2}, {Code: "JPY", Exponent: 0}})
}

func TestListCountries_NamesCountriesInLocale(t *testing.T) {
	server := testserver.Start(t)

	for locale, name := range map[string]string{"en": "Iraq", "ar": "العراق", "ckb": "عێراق", "tr": "Irak", "ka": "ერაყი"} {
		countries := testserver.Decode[api.CountryList](server.Agent.Get("/countries?locale=" + locale)).Items
		require.Contains(t, countries, api.Country{Code: "IQ", Name: name, TimeZones: []string{"Asia/Baghdad"}})
	}
}
