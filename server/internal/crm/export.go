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
	organization, err := getOrganization(db, actor.OrganizationID)
	if err != nil {
		return api.Download{}, err
	}
	location, err := time.LoadLocation(organization.TimeZone)
	if err != nil {
		return api.Download{}, err
	}
	workbook := spreadsheet.NewWorkbook(actor.Locale)
	defer workbook.Close()
	if err := write(export{Workbook: workbook, db: db, actor: actor, location: location}); err != nil {
		return api.Download{}, err
	}
	content, err := workbook.Encode()
	if err != nil {
		return api.Download{}, err
	}
	name := namePrefix + "-" + s.Clock.Now().In(location).Format(time.DateOnly) + ".xlsx"
	return s.media.CreateDownload(ctx, actor.OrganizationID, name, content)
}

func (e export) writeContacts() error {
	e.AddSheet(contactsLabel, nameLabel, companyLabel, jobTitleLabel, phoneLabel, emailLabel,
		channelLabel, otherValuesLabel, sourceLabel, optedOutLabel, createdLabel)
	var rows []model.Contact
	return e.db.Where("organization_id = ?", e.actor.OrganizationID).FindInBatches(&rows, batchSize, func(*gorm.DB, int) error {
		contacts, err := presentContacts(e.db, rows)
		for index, contact := range contacts {
			otherValues := api.ToArray(contact.OtherValues, func(other api.ContactValue) string { return other.Value })
			e.AddRow(cmp.Or(contact.Name, rows[index].ProfileName), contact.Company, contact.Title, contact.Phone, contact.Email,
				formatHandles(contact.Handles), strings.Join(otherValues, "; "), sourceLabels[contact.Source].Localize(e.actor.Locale),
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
	e.AddSheet(dealsLabel, dealLabel, contactLabel, valueLabel, currencyLabel, stageLabel, outcomeLabel,
		channelLabel, adLabel, createdLabel, closedLabel)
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
	stageName := cmp.Or(defaultStageLabels[api.ToValue(stage.DefaultKey)].Localize(e.actor.Locale), stage.Name)
	e.AddRow(deal.Title, deal.ContactName, api.Money{Currency: deal.Currency, ValueMinor: deal.ValueMinor}, deal.Currency,
		stageName, outcomeLabels[deal.Outcome].Localize(e.actor.Locale), channelNames[api.ToValue(deal.SourceChannelType)],
		api.ToValue(deal.Ad).Headline, deal.CreatedAt.In(e.location), closedAt)
}

func formatHandles(handles map[string]string) string {
	return strings.Join(api.ToArray(slices.Sorted(maps.Keys(handles)), func(channelType string) string {
		return channelNames[api.ChannelType(channelType)] + ": " + handles[channelType]
	}), "; ")
}
