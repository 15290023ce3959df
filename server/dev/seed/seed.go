// Package seed creates Zagros Furniture, an invented company. Its texts are model-written.
package seed

import (
	"context"
	_ "embed"
	"encoding/json"
	"net/http"
	"time"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/dev/simulator"
	"karwan/internal/model"
	"karwan/internal/organization"
	"karwan/test/fakes"
)

const (
	emailDomain = "@zagros.example"
	// setupAge is how long ago the channels were connected: before the first step of chats.json.
	setupAge = 48 * time.Hour
	// sofaAdID is the platform's ID of the ad in chats.json.
	sofaAdID = "120210001"
)

//go:embed knowledge.json
var knowledgeJSON []byte

var teammates = []model.User{
	{Email: "aram" + emailDomain, DisplayName: "Aram Salih", Role: api.RoleManager},
	{Email: "lana" + emailDomain, DisplayName: "Lana Karim", Role: api.RoleAgent},
	{Email: "nino" + emailDomain, DisplayName: "Nino Gelashvili", Role: api.RoleAgent},
}

var channels = []model.Channel{
	{Type: api.ChannelTypeWhatsappCloud, Label: "Showroom"},
	{Type: api.ChannelTypeInstagram, Label: "@zagros.home"},
	{Type: api.ChannelTypeTelegram, Label: "Order bot"},
	{Type: api.ChannelTypeMessenger, Label: "Zagros page"},
	{Type: api.ChannelTypeWhatsappQR, Label: "Basra branch"},
	{Type: api.ChannelTypeEmail, Label: "Sales mailbox"},
}

type seeder struct {
	server *simulator.Server
	world  *simulator.World
	clock  *fakes.Clock
	// age is how far clock is behind the machine's.
	age time.Duration

	companyID uuid.UUID
	location  *time.Location
	knowledge []api.KnowledgeEntry
}

// EnsureCompany seeds a database that has no organization, through the API and the stand-in
// platforms. Otherwise it gives the stand-ins back the chats of the previous run.
func EnsureCompany(ctx context.Context, server *simulator.Server, world *simulator.World, clock *fakes.Clock) error {
	var organizationCount int64
	if err := server.App.Resources.DB.WithContext(ctx).Model(&model.Organization{}).Count(&organizationCount).Error; err != nil {
		return err
	}
	if organizationCount > 0 {
		return world.LoadChats()
	}
	world.ResetChats()
	s := &seeder{server: server, world: world, clock: clock}
	s.setAge(setupAge)
	defer s.setAge(0)
	for _, runStep := range []func(context.Context) error{
		s.createTeam, s.createKnowledge, s.createSavedReplies, s.connectChannels, s.insertHistory, s.importWhatsAppChat, s.playChats, s.linkSofaAd,
	} {
		if err := runStep(ctx); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) setAge(age time.Duration) {
	s.clock.Advance(s.age - age)
	s.age = age
}

func (s *seeder) createTeam(ctx context.Context) error {
	db := s.server.App.Resources.DB.WithContext(ctx)
	company, admin, err := organization.CreateOrganization(ctx, db, organization.NewOrganization{
		Name: "Zagros Furniture", AdminEmail: simulator.AdminEmail, Country: "IQ", Currency: "USD", TimeZone: "Asia/Baghdad",
	})
	if err != nil {
		return err
	}
	s.companyID = company.ID
	if s.location, err = time.LoadLocation(company.TimeZone); err != nil {
		return err
	}
	for _, teammate := range teammates {
		user, err := organization.NewUser(company.ID, teammate.Email, teammate.Role)
		if err != nil {
			return err
		}
		user.DisplayName = teammate.DisplayName
		if err := db.Create(&user).Error; err != nil {
			return err
		}
	}
	return db.Model(&admin).Update("display_name", "Sara Amin").Error
}

func (s *seeder) createKnowledge(ctx context.Context) error {
	var entries []api.KnowledgeEntryInput
	if err := json.Unmarshal(knowledgeJSON, &entries); err != nil {
		return err
	}
	for _, entry := range entries {
		created, err := simulator.CallAPI[api.KnowledgeEntry](ctx, s.server, simulator.AdminEmail, http.MethodPost, "/knowledge", entry)
		if err != nil {
			return err
		}
		s.knowledge = append(s.knowledge, created)
	}
	return nil
}

func (s *seeder) connectChannels(ctx context.Context) error {
	for _, channel := range channels {
		if err := s.world.ConnectChannel(ctx, s.server, channel.Type, channel.Label); err != nil {
			return err
		}
	}
	return nil
}

// linkSofaAd runs after playChats, in which a person and not the AI answers the question under the ad.
func (s *seeder) linkSofaAd(ctx context.Context) error {
	return s.server.App.Resources.DB.WithContext(ctx).
		Exec("UPDATE ads SET entry_id = (SELECT id FROM knowledge_entries WHERE title = 'Oslo sofa') WHERE external_id = ?", sofaAdID).Error
}

func (s *seeder) callAsAdmin(ctx context.Context, method, path string, body any) error {
	_, err := simulator.CallAPI[json.RawMessage](ctx, s.server, simulator.AdminEmail, method, path, body)
	return err
}
