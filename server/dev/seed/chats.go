package seed

import (
	"context"
	_ "embed"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/dev/simulator"
	"karwan/internal/model"
	"karwan/test/process"
	"karwan/test/standin"
	"karwan/test/testdb"
)

//go:embed chats.json
var chatsJSON []byte

type chat struct {
	standin.Customer
	ChannelType api.ChannelType
	Steps       []step

	conversationID uuid.UUID
}

// step is a customer's message, or something that User does: a Reply, a Note or an Action such as "take-over".
type step struct {
	MinutesAgo int
	// IsAtNight replaces MinutesAgo with a time when the shop was closed.
	IsAtNight bool
	Customer  string
	Subject   string
	Ad        *standin.Ad
	User      string
	Reply     string
	Note      string
	Action    string

	chat *chat
}

// playChats acts out the steps of all chats in time order, so the real AI writes every reply and draft.
func (s *seeder) playChats(ctx context.Context) error {
	var chats []*chat
	if err := json.Unmarshal(chatsJSON, &chats); err != nil {
		return err
	}
	var steps []step
	for _, chat := range chats {
		for _, step := range chat.Steps {
			step.chat = chat
			if step.IsAtNight {
				step.MinutesAgo = int(s.getNightAge().Minutes())
			}
			steps = append(steps, step)
		}
	}
	slices.SortStableFunc(steps, func(first, second step) int { return second.MinutesAgo - first.MinutesAgo })
	for _, step := range steps {
		s.setAge(time.Duration(step.MinutesAgo) * time.Minute)
		if err := s.playStep(ctx, step); err != nil {
			return fmt.Errorf("seed the %s chat at minute -%d: %w", step.chat.ChannelType, step.MinutesAgo, err)
		}
	}
	// Nobody was there to receive them, and they would greet the first sign-in as a backlog.
	return s.server.App.Resources.DB.WithContext(ctx).Exec("DELETE FROM notifications").Error
}

func (s *seeder) playStep(ctx context.Context, step step) error {
	play := s.playUserStep
	if step.IsAtNight {
		play = s.playNightStep
	} else if step.User == "" {
		play = s.playCustomerStep
	}
	if err := play(ctx, step); err != nil {
		return err
	}
	return process.WaitUntil(ctx, "no work is pending", func() bool { return testdb.IsIdle(s.server.App.Resources.DB) })
}

func (s *seeder) playCustomerStep(ctx context.Context, step step) error {
	platform := s.world.Platforms[step.chat.ChannelType]
	customer := s.world.RegisterCustomer(step.chat.ChannelType, step.chat.Customer)
	if step.chat.conversationID != uuid.Nil {
		if err := platform.MarkRead(ctx, customer); err != nil && !errors.Is(err, standin.ErrUnsupported) {
			return err
		}
	}
	if _, err := platform.SendMessage(ctx, customer, standin.Message{Text: step.Customer, Subject: step.Subject, Ad: step.Ad}); err != nil {
		return err
	}
	stored, err := s.waitForMessage(ctx, "direction = 'in' AND text = ?", step.Customer)
	step.chat.conversationID = stored.ConversationID
	return err
}

func (s *seeder) waitForMessage(ctx context.Context, condition string, argument any) (stored model.Message, err error) {
	err = process.WaitUntil(ctx, "a message has "+condition, func() bool {
		return s.server.App.Resources.DB.Take(&stored, condition, argument).Error == nil
	})
	return stored, err
}

func (s *seeder) playUserStep(ctx context.Context, step step) error {
	route, body := step.Action, any(nil)
	switch {
	case step.Reply != "":
		route, body = "messages", api.MessageInput{ClientID: uuid.New(), Text: &step.Reply}
	case step.Note != "":
		route, body = "notes", api.NoteInput{ClientID: uuid.New(), Text: step.Note}
	}
	path := fmt.Sprintf("/conversations/%s/%s", step.chat.conversationID, route)
	_, err := simulator.CallAPI[json.RawMessage](ctx, s.server, step.User+emailDomain, http.MethodPost, path, body)
	return err
}
