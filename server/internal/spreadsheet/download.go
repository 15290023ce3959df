package spreadsheet

import (
	"context"

	"karwan/api"
	"karwan/internal/media"
	"karwan/internal/model"
)

// CreateDownload stores the workbook that write fills, in the actor's language, as baseName.xlsx.
func CreateDownload(ctx context.Context, store *media.Store, actor model.Actor, baseName string, write func(*Workbook) error) (api.Download, error) {
	workbook := NewWorkbook(actor.Locale)
	defer workbook.Close()
	if err := write(workbook); err != nil {
		return api.Download{}, err
	}
	content, err := workbook.Encode()
	if err != nil {
		return api.Download{}, err
	}
	return store.CreateDownload(ctx, actor.OrganizationID, baseName+".xlsx", content)
}
