package email

import (
	"cmp"
	"context"
	"crypto/rand"
	netmail "net/mail"
	"strings"
	"time"

	"github.com/jhillyerd/enmime/v2"

	"karwan/test/standin"
)

const defaultSubject = "Question"

func getAddress(customer standin.Customer) string {
	return strings.ToLower(cmp.Or(customer.Email, customer.Number+"@customer.example"))
}

// getChatKey keys the transcript by address, which is all that an SMTP submission knows of a customer.
func getChatKey(customer standin.Customer) standin.Customer {
	return standin.Customer{Number: getAddress(customer)}
}

// SendMessage delivers a mail. One with no Subject answers the customer's last mail.
func (p *Platform) SendMessage(_ context.Context, customer standin.Customer, message standin.Message) (string, error) {
	if message.Location != nil || message.Ad != nil {
		return "", standin.ErrUnsupported
	}
	// Concurrent mails must reach the mailbox in the order in which they refer to each other.
	p.mutex.Lock()
	defer p.mutex.Unlock()
	message.ID, message.SentAt = rand.Text()+"@mail.example", cmp.Or(message.SentAt, time.Now())
	if earlier := p.ListMessages(customer); len(earlier) > 0 && message.Subject == "" {
		parent := earlier[len(earlier)-1]
		message.ReplyToID = cmp.Or(message.ReplyToID, parent.ID)
		message.Subject = "Re: " + strings.TrimPrefix(parent.Subject, "Re: ")
	}
	message.Subject = cmp.Or(message.Subject, defaultSubject)

	mailbox := Inbox
	from, to := netmail.Address{Name: customer.Name, Address: getAddress(customer)}, netmail.Address{Address: p.options.Address}
	if message.IsFromBusiness {
		mailbox, from, to = Sent, to, from
	}
	content, err := encodeMail(from, to, message)
	if err != nil {
		return "", err
	}
	p.AddMessage(getChatKey(customer), message)
	return message.ID, p.AppendMail(mailbox, content, message.SentAt)
}

func encodeMail(from, to netmail.Address, message standin.Message) (string, error) {
	builder := enmime.Builder().From(from.Name, from.Address).To(to.Name, to.Address).Subject(message.Subject).
		Date(message.SentAt).Header("Message-ID", "<"+message.ID+">").Text([]byte(message.Text))
	if message.ReplyToID != "" {
		builder = builder.Header("In-Reply-To", "<"+message.ReplyToID+">")
	}
	for _, file := range message.Files {
		builder = builder.AddAttachment(file.Content, file.MIME, file.Name)
	}
	root, err := builder.Build()
	if err != nil {
		return "", err
	}
	var content strings.Builder
	err = root.Encode(&content)
	return content.String(), err
}

// ListMessages implements standin.Platform.
func (p *Platform) ListMessages(customer standin.Customer) []standin.Message {
	return p.Transcript.ListMessages(getChatKey(customer))
}

// EditMessage returns standin.ErrUnsupported.
func (p *Platform) EditMessage(context.Context, standin.Customer, string, string) error {
	return standin.ErrUnsupported
}

// DeleteMessage returns standin.ErrUnsupported.
func (p *Platform) DeleteMessage(context.Context, standin.Customer, string) error {
	return standin.ErrUnsupported
}

// SetReaction returns standin.ErrUnsupported.
func (p *Platform) SetReaction(context.Context, standin.Customer, string, string) error {
	return standin.ErrUnsupported
}

// MarkRead returns standin.ErrUnsupported.
func (p *Platform) MarkRead(context.Context, standin.Customer) error {
	return standin.ErrUnsupported
}
