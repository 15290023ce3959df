package seed

import (
	"context"
	"net/http"
	"time"

	"karwan/api"
	"karwan/test/standin"
	"karwan/test/standin/whatsappqr"
)

// minNightAge keeps the night chat below the chats of the last hours, whatever the time of day.
const minNightAge = 6 * time.Hour

var awayMessages = api.LocalizedText{
	"en":  "We are closed now. We will answer as soon as we open at 9:00.",
	"ar":  "المعرض مغلق الآن. سنرد عليك عند الافتتاح في التاسعة صباحًا.",
	"ckb": "ئێستا داخراوین. سەعات ٩ی بەیانی کە کردمانەوە وەڵامت دەدەینەوە.",
	"tr":  "Şu anda kapalıyız. Saat 09.00'da açılınca yanıt vereceğiz.",
	"ka":  "ახლა დაკეტილია. 9:00-ზე გახსნისთანავე გიპასუხებთ.",
}

// getNightAge returns the age of the latest 02:00 that is at least minNightAge ago.
func (s *seeder) getNightAge() time.Duration {
	const nightHour = 2
	year, month, day := time.Now().Add(-minNightAge - nightHour*time.Hour).In(s.location).Date()
	return time.Since(time.Date(year, month, day, nightHour, 0, 0, 0, s.location))
}

// playNightStep sets working hours for this step alone, so that no later chat depends on the time of day.
func (s *seeder) playNightStep(ctx context.Context, step step) error {
	workingDays := []time.Weekday{time.Saturday, time.Sunday, time.Monday, time.Tuesday, time.Wednesday, time.Thursday}
	hours := api.ToArray(workingDays, func(weekday time.Weekday) api.WorkingHoursRange {
		return api.WorkingHoursRange{Weekday: int(weekday), OpensAt: "09:00", ClosesAt: "21:00"}
	})
	if err := s.callAsAdmin(ctx, http.MethodPatch, "/organization", api.OrganizationPatch{WorkingHours: &hours, AwayMessages: &awayMessages}); err != nil {
		return err
	}
	if err := s.playCustomerStep(ctx, step); err != nil {
		return err
	}
	if _, err := s.waitForMessage(ctx, "origin = ?", api.MessageOriginAway); err != nil {
		return err
	}
	return s.callAsAdmin(ctx, http.MethodPatch, "/organization", api.OrganizationPatch{WorkingHours: &[]api.WorkingHoursRange{}})
}

// importWhatsAppChat delivers a chat from before the phone was linked, and sets the reminder that it asks for.
func (s *seeder) importWhatsAppChat(ctx context.Context) error {
	const lastText = "أكيد، نتواصل معك أول ما توصل الشحنة."
	sentAt := time.Now().AddDate(0, 0, -3)
	customer := s.world.RegisterCustomer(api.ChannelTypeWhatsappQR, standin.Customer{Number: "9647800000186", Name: "أم جعفر"})
	s.world.Platforms[api.ChannelTypeWhatsappQR].(*whatsappqr.Account).SendHistory(customer,
		standin.Message{SentAt: sentAt, Text: "السلام عليكم، وصلت الخزائن الجديدة؟"},
		standin.Message{SentAt: sentAt.Add(8 * time.Minute), Text: "وعليكم السلام، توصل خلال أربعة أيام.", IsFromBusiness: true},
		standin.Message{SentAt: sentAt.Add(10 * time.Minute), Text: "ممكن تخبروني من توصل؟"},
		standin.Message{SentAt: sentAt.Add(12 * time.Minute), Text: lastText, IsFromBusiness: true},
	)
	message, err := s.waitForMessage(ctx, "text = ?", lastText)
	if err != nil {
		return err
	}
	reminder := api.ReminderInput{RemindAt: api.ToNullable(new(time.Now().AddDate(0, 0, 1)))}
	return s.callAsAdmin(ctx, http.MethodPut, "/conversations/"+message.ConversationID.String()+"/reminder", reminder)
}
