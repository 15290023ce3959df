package organization

import (
	"cmp"
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/apperror"
	"karwan/internal/applink"
	"karwan/internal/database"
	"karwan/internal/language"
	"karwan/internal/mail"
	"karwan/internal/model"
	"karwan/internal/ratelimit"
)

// The limits keep a tenant from using the operator's SMTP server for spam.
var (
	organizationInvitationLimit = ratelimit.Limit{Name: "invitation-organization", Rate: 20, Burst: 100, Period: time.Hour}
	addressInvitationLimit      = ratelimit.Limit{Name: "invitation-address", Rate: 2, Burst: 5, Period: time.Hour}
)

// The arguments are the organization's name, the invitee's address and the link to the app.
var (
	invitationSubject = language.Translation{
		En:  "Join %s on Karwan",
		Ar:  "انضم إلى %s على Karwan",
		Ckb: "بانگهێشت بۆ تیمی %s لە Karwan",
		Tr:  "Karwan'da %s ekibine katılın",
		Ka:  "მოწვევა Karwan-ში: %s",
	}
	invitationText = language.Translation{
		En:  "%s has invited you to its team's inbox on Karwan.\n\nOpen the Karwan app on your phone and sign in with this address:\n\n%s\n\nYou need no password: we mail you a code.\n\n%s",
		Ar:  "تلقيت دعوة من %s إلى صندوق رسائل الفريق على Karwan.\n\nافتح تطبيق Karwan على هاتفك وسجّل الدخول بهذا العنوان:\n\n%s\n\nلا تحتاج إلى كلمة مرور، سنرسل إليك رمزًا بالبريد.\n\n%s",
		Ckb: "لەلایەن %s بانگهێشت کراویت بۆ سندووقی نامەکانی تیمەکە لە Karwan.\n\nئەپی Karwan لە مۆبایلەکەت بکەرەوە و بەم ناونیشانە بچۆ ژوورەوە:\n\n%s\n\nپێویستت بە وشەی نهێنی نییە، کۆدێکت بە ئیمەیڵ بۆ دەنێرین.\n\n%s",
		Tr:  "%s sizi Karwan'daki ekip gelen kutusuna davet etti.\n\nTelefonunuzda Karwan uygulamasını açın ve şu adresle giriş yapın:\n\n%s\n\nŞifre gerekmez; size e-postayla bir kod göndeririz.\n\n%s",
		Ka:  "%s გიწვევთ გუნდის საერთო შემოსულებში Karwan-ში.\n\nგახსენით Karwan-ის აპი ტელეფონზე და შედით ამ მისამართით:\n\n%s\n\nპაროლი არ გჭირდებათ: კოდს ელფოსტით გამოგიგზავნით.\n\n%s",
	}
)

// InviteUser mails the invitation and creates the user, whose language defaults to actor's.
// When the mail fails, no user is created, so the same request can be repeated.
func (s *Service) InviteUser(ctx context.Context, actor model.Actor, input api.UserInput) (api.User, error) {
	user, err := NewUser(actor.OrganizationID, input.Email, input.Role)
	if err != nil {
		return api.User{}, err
	}
	user.DisplayName = cmp.Or(strings.TrimSpace(api.ToValue(input.DisplayName)), user.DisplayName)
	user.Locale = cmp.Or(api.ToValue(input.Locale), actor.Locale)

	db := s.DB.WithContext(ctx)
	if existing, err := database.FindOne[model.User](db.Where("email = ?", user.Email)); existing != nil || err != nil {
		return api.User{}, cmp.Or(err, newEmailTakenError(user.Email))
	}
	if err := s.sendInvitation(ctx, actor, user); err != nil {
		return api.User{}, err
	}
	if err := insertUser(db, &user); err != nil {
		return api.User{}, err
	}
	s.publishUser(ctx, user)
	return user.ToAPI(), nil
}

// ResendInvitation mails an active user's invitation again.
func (s *Service) ResendInvitation(ctx context.Context, actor model.Actor, userID uuid.UUID) error {
	user, err := getUser(s.DB.WithContext(ctx), actor.OrganizationID, userID)
	if err != nil {
		return err
	}
	if !user.Active {
		return apperror.New(api.ErrorCodeConflict, "user %s is deactivated", userID)
	}
	return s.sendInvitation(ctx, actor, *user)
}

func (s *Service) sendInvitation(ctx context.Context, actor model.Actor, invitee model.User) error {
	if err := s.Limiter.Check(ctx, organizationInvitationLimit, actor.OrganizationID.String()); err != nil {
		return err
	}
	if err := s.Limiter.Check(ctx, addressInvitationLimit, invitee.Email); err != nil {
		return err
	}
	organization, err := s.GetOrganization(ctx, actor)
	if err != nil {
		return err
	}
	err = s.Mailer.Send(ctx, mail.Message{
		To:      invitee.Email,
		Subject: fmt.Sprintf(invitationSubject.Localize(invitee.Locale), organization.Name),
		Text: fmt.Sprintf(invitationText.Localize(invitee.Locale),
			organization.Name, invitee.Email, applink.BuildURL(s.PublicURL, nil, invitee.Locale)),
	})
	if err != nil {
		s.Logger.Error("invitation mail failed", "userId", invitee.ID, "error", err)
		return apperror.New(api.ErrorCodeUnavailable, "the SMTP server did not accept the invitation")
	}
	return nil
}
