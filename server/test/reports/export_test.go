package reports_test

import (
	"bytes"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"karwan/api"
	"karwan/test/testserver"
)

// exportSheets returns the rows of each sheet by its name.
func (f fixture) exportSheets() map[string][][]string {
	download := testserver.Decode[api.Download](f.Manager.Post("/reports/export"+buildRangeQuery(startDate, startDate), nil))
	file, err := excelize.OpenReader(bytes.NewReader(f.Manager.Get(strings.TrimPrefix(download.URL, f.URL)).Body))
	require.NoError(f.t, err)
	sheets := map[string][][]string{}
	for _, name := range file.GetSheetList() {
		sheets[name], err = file.GetRows(name)
		require.NoError(f.t, err)
	}
	return sheets
}

func TestExportReport_WritesFiguresWithAColumnForEachCurrency(t *testing.T) {
	f := startFixture(t)
	f.answerCustomer("dilan", time.Minute)
	f.createWonDeal(api.ChannelTypeWhatsappCloud, 100_000, "USD")
	f.createWonDeal(api.ChannelTypeEmail, 20_000, "TRY")

	actual := f.exportSheets()

	require.Equal(t, []string{"Median first response (s)", "60"}, actual["Summary"][1])
	require.Equal(t, []string{startDate, "60"}, actual["Daily trend"][1])
	require.Equal(t, [][]string{{"E-mail", "200.00", "TRY"}, {"WhatsApp", "1,000.00", "USD"}}, actual["Won revenue"][1:])
	require.Equal(t, [][]string{
		{"Teammate", "Reply time (s)", "Replies", "TRY", "USD"},
		{f.Agent.User.DisplayName, "60", "1", "200.00", "1,000.00"},
	}, actual["Teammates"])
}

func TestExportReport_HasEverySheetInEveryLanguage(t *testing.T) {
	f := startFixture(t)
	summaryNames := map[api.Locale]string{
		api.LocaleAr: "الملخص", api.LocaleCkb: "پوختە", api.LocaleTr: "Özet", api.LocaleKa: "შეჯამება", api.LocaleEn: "Summary",
	}

	for locale, expected := range summaryNames {
		f.Manager.Patch("/me", testserver.JSON{"locale": locale}).RequireSuccess()

		actual := f.exportSheets()

		require.Len(t, actual, 9)
		require.Contains(t, actual, expected)
	}
}
