package crm_test

import (
	"bytes"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"karwan/api"
	"karwan/test/testserver"
)

func downloadExport(f fixture, client *testserver.Client, path string) []byte {
	download := testserver.Decode[api.Download](client.Post(path, nil))
	response := client.Get(strings.TrimPrefix(download.URL, f.URL))
	response.RequireSuccess()
	return response.Body
}

func readExportedRows(t *testing.T, f fixture, client *testserver.Client, path string) [][]string {
	file, err := excelize.OpenReader(bytes.NewReader(downloadExport(f, client, path)))
	require.NoError(t, err)
	rows, err := file.GetRows(file.GetSheetName(0))
	require.NoError(t, err)
	return rows
}

func TestExportDeals_UsesTheActorsLanguage(t *testing.T) {
	f := startFixture(t)
	f.createDeal(testserver.JSON{"valueMinor": 150_050, "currency": "TRY", "outcome": "won"})
	require.NoError(t, f.DB.Exec("UPDATE users SET locale = 'tr'").Error)

	rows := readExportedRows(t, f, f.Manager, "/deals/export")

	require.Equal(t, []string{"Fırsat", "Kişi", "Tutar"}, rows[0][:3])
	require.Equal(t, []string{"Desks", "Nino", "1,500.50", "TRY", "Yeni", "Kazanıldı"}, rows[1][:6])
}

func TestExportContacts_ImportsAgainFromEveryLanguage(t *testing.T) {
	f := startFixture(t)
	f.createContact(testserver.JSON{"name": "=1+1", "company": "Tigris", "title": "CEO", "phone": "+9647501234567", "email": "d@tigris.example"})

	for _, locale := range []api.Locale{api.LocaleAr, api.LocaleCkb, api.LocaleTr, api.LocaleKa, api.LocaleEn} {
		require.NoError(t, f.DB.Exec("UPDATE users SET locale = ?", locale).Error)
		content := downloadExport(f, f.Manager, "/contacts/export")
		f.Admin.Delete(buildContactPath(f.searchContacts("")[0].ID)).RequireSuccess()

		importContacts(f.Manager, string(content))

		contact := f.searchContacts("")[0]
		require.Equal(t, []string{"=1+1", "Tigris", "CEO", "+9647501234567", "d@tigris.example"},
			[]string{contact.Name, contact.Company, contact.Title, contact.Phone, contact.Email}, locale)
	}
}
