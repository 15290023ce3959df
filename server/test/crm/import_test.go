package crm_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"karwan/api"
	"karwan/test/testserver"
)

const turkishContactList = "\uFEFFMüşteri listesi\r\n\r\nAd;Soyad;Firma;Cep Telefonu;E-posta\r\n" +
	"Ayşe;Yılmaz;Ege;0750 123 4567;Ayse@Ege.example\r\n;;;;\r\nEmre;Kaya;;-;\r\n"

func importContacts(client *testserver.Client, content string) api.ImportResult {
	return testserver.Decode[api.ImportResult](client.Upload("/contacts/import", "contacts", []byte(content)))
}

func TestImportContacts_ReadsAListAsExcelSavesIt(t *testing.T) {
	f := startFixture(t)

	result := importContacts(f.Manager, turkishContactList)

	require.Equal(t, api.ImportResult{ImportedCount: 2, SkippedRows: []api.SkippedRow{}}, result)
	contact := f.searchContacts("ayse")[0]
	require.Equal(t, []string{"Ayşe Yılmaz", "Ege", "+9647501234567", "ayse@ege.example"}, []string{contact.Name, contact.Company, contact.Phone, contact.Email})
}

func TestImportContacts_AddsNothingTheSecondTime(t *testing.T) {
	f := startFixture(t)

	var group sync.WaitGroup
	for range 2 {
		group.Go(func() { importContacts(f.Manager, turkishContactList) })
	}
	group.Wait()

	require.Equal(t, []string{"Ayşe Yılmaz", "Emre Kaya"}, listDisplayNames(f.searchContacts("")))
}

func TestImportContacts_GivesAReasonForEachSkippedRow(t *testing.T) {
	f := startFixture(t)

	result := importContacts(f.Manager, "name,phone,email,title\nDara,7501234567,,\nAram,9.6475E+12,,\nNino,,nino@,\n,,,CEO\nKak Dara,+9647501234567,,")

	require.Equal(t, api.ImportResult{ImportedCount: 1, SkippedCount: 4, SkippedRows: []api.SkippedRow{
		{Row: 3, Code: api.ErrorCodeInvalidPhone, Value: "9.6475E+12"},
		{Row: 4, Code: api.ErrorCodeInvalidEmail, Value: "nino@"},
		{Row: 5, Code: api.ErrorCodeMissingValue},
		{Row: 6, Code: api.ErrorCodeDuplicate, Value: "Kak Dara"},
	}}, result)
}

func TestImportContacts_KeepsEveryPhoneOfARow(t *testing.T) {
	f := startFixture(t)

	importContacts(f.Manager, "ناو,مۆبایل,تەلەفۆن\nدارا,07501234567 / 07701234567,07801234567")

	contact := f.searchContacts("")[0]
	require.Equal(t, "+9647501234567", contact.Phone)
	require.Equal(t, []api.ContactValue{{Field: "phone", Value: "+9647701234567"}, {Field: "phone", Value: "+9647801234567"}}, contact.OtherValues)
}

func TestImportContacts_RefusesALegacyEncoding(t *testing.T) {
	response := startFixture(t).Manager.Upload("/contacts/import", "contacts.csv", []byte("name\n\xde\x69\xfe\x6c\x69"))

	response.RequireError(http.StatusUnprocessableEntity, api.ErrorCodeFileEncoding)
}
