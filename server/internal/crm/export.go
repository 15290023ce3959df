package crm

import (
	"cmp"
	"context"
	"maps"
	"slices"
	"strings"
	"time"

	"gorm.io/gorm"

	"karwan/api"
	"karwan/internal/model"
	"karwan/internal/spreadsheet"
)

// export is a workbook being written for one actor.
type export struct {
	*spreadsheet.Workbook
	db       *gorm.DB
	actor    model.Actor
	location *time.Location
}

// ExportContacts writes every contact to an Excel file in the actor's language.
func (s *Service) ExportContacts(ctx context.Context, actor model.Actor) (api.Download, error) {
	return s.createExport(ctx, actor, "contacts", export.writeContacts)
}

// ExportDeals writes every deal to an Excel file in the actor's language.
func (s *Service) ExportDeals(ctx context.Context, actor model.Actor) (api.Download, error) {
	return s.createExport(ctx, actor, "deals", export.writeDeals)
}

func (s *Service) createExport(ctx context.Context, actor model.Actor, namePrefix string, write func(export) error) (api.Download, error) {
	db := s.DB.WithContext(ctx)
	location, err := model.LoadLocation(db, actor.OrganizationID)
	if err != nil {
		return api.Download{}, err
	}
	baseName := namePrefix + "-" + s.Clock.Now().In(location).Format(time.DateOnly)
	return spreadsheet.CreateDownload(ctx, s.media, actor, baseName, func(workbook *spreadsheet.Workbook) error {
		return write(export{Workbook: workbook, db: db, actor: actor, location: location})
	})
}

func (e export) writeContacts() error {
	e.AddSheet(contactsLabel, nameLabel, companyLabel, jobTitleLabel, phoneLabel, emailLabel,
		spreadsheet.ChannelLabel, otherValuesLabel, sourceLabel, optedOutLabel, createdLabel)
	var rows []model.Contact
	return e.db.Where("organization_id = ?", e.actor.OrganizationID).FindInBatches(&rows, batchSize, func(*gorm.DB, int) error {
		contacts, err := presentContacts(e.db, rows)
		for index, contact := range contacts {
			otherValues := api.ToArray(contact.OtherValues, func(other api.ContactValue) string { return other.Value })
			e.AddRow(cmp.Or(contact.Name, rows[index].ProfileName), contact.Company, contact.Title, contact.Phone, contact.Email,
				formatHandles(contact.Handles), strings.Join(otherValues, "; "), sourceLabels[contact.Source],
				contact.OptedOut, contact.CreatedAt.In(e.location))
		}
		return err
	}).Error
}

func (e export) writeDeals() error {
	stagesByID, err := loadStagesByID(e.db, e.actor.OrganizationID)
	if err != nil {
		return err
	}
	e.AddSheet(dealsLabel, dealLabel, contactLabel, valueLabel, spreadsheet.CurrencyLabel, spreadsheet.StageLabel, outcomeLabel,
		spreadsheet.ChannelLabel, spreadsheet.AdLabel, createdLabel, closedLabel)
	var deals []dealRow
	return selectDeals(e.db).Where("organization_id = ?", e.actor.OrganizationID).FindInBatches(&deals, batchSize, func(*gorm.DB, int) error {
		for _, deal := range deals {
			e.writeDeal(deal, stagesByID[deal.StageID])
		}
		return nil
	}).Error
}

func (e export) writeDeal(deal dealRow, stage model.Stage) {
	var closedAt any
	if deal.ClosedAt != nil {
		closedAt = deal.ClosedAt.In(e.location)
	}
	e.AddRow(deal.Title, deal.ContactName, api.Money{Currency: deal.Currency, ValueMinor: deal.ValueMinor}, deal.Currency,
		e.GetStageName(stage.ToAPI()), outcomeLabels[deal.Outcome], spreadsheet.GetChannelName(api.ToValue(deal.SourceChannelType)),
		api.ToValue(deal.Ad).Headline, deal.CreatedAt.In(e.location), closedAt)
}

func formatHandles(handles map[string]string) string {
	return strings.Join(api.ToArray(slices.Sorted(maps.Keys(handles)), func(channelType string) string {
		return spreadsheet.GetChannelName(api.ChannelType(channelType)) + ": " + handles[channelType]
	}), "; ")
}
