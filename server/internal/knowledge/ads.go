package knowledge

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"karwan/api"
	"karwan/internal/database"
	"karwan/internal/model"
)

// linkedAd is an ad with the title of its entry.
type linkedAd struct {
	model.Ad
	EntryTitle *string
}

var adOrder = database.TimeOrder[linkedAd]{
	TimeColumn: "created_at", IDColumn: "id",
	GetKey: func(ad linkedAd) database.TimeKey { return database.TimeKey{Time: ad.CreatedAt, ID: ad.ID} },
}

func (a linkedAd) toAPI() api.Ad {
	return api.Ad{
		ID: a.ID, Headline: a.Headline, URL: a.URL, CreatedAt: a.CreatedAt,
		EntryID: api.ToNullable(a.EntryID), EntryTitle: api.ToNullable(a.EntryTitle),
	}
}

// ListAds returns a page of the ads that customers wrote from, newest first.
func (s *Service) ListAds(ctx context.Context, actor model.Actor, params api.ListAdsParams) (api.AdList, error) {
	query := s.DB.WithContext(ctx).Table("ads").Where("organization_id = ?", actor.OrganizationID).
		Select("*, (SELECT title FROM knowledge_entries WHERE knowledge_entries.id = ads.entry_id) AS entry_title")
	ads, cursor, err := adOrder.FindPage(query, database.NewPage(params.Cursor, params.Limit))
	return api.AdList{Items: api.ToArray(ads, linkedAd.toAPI), NextCursor: cursor}, err
}

// LinkAd makes an entry answer "price?" under the ad, or unlinks the ad when entryID is nil.
func (s *Service) LinkAd(ctx context.Context, actor model.Actor, adID uuid.UUID, entryID *uuid.UUID) (api.Ad, error) {
	var linked linkedAd
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		ad, err := database.GetByID[model.Ad](tx, "ad", actor.OrganizationID, adID)
		if err != nil {
			return err
		}
		if entryID != nil {
			entry, err := LoadEntry(tx.Clauses(clause.Locking{Strength: "KEY SHARE"}), actor.OrganizationID, *entryID)
			if err != nil {
				return err
			}
			linked.EntryTitle = &entry.Title
		}
		ad.EntryID = entryID
		linked.Ad = *ad
		return tx.Select("entry_id").Updates(ad).Error
	})
	return linked.toAPI(), err
}
