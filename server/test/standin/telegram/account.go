package telegram

import (
	"cmp"
	"context"
	"crypto/rand"
	"encoding/json"
	"strconv"
	"sync"
	"sync/atomic"
	"time"

	"karwan/api"
	"karwan/internal/clock"
	"karwan/test/standin"
)

// Account is a bot. It implements standin.Platform.
type Account struct {
	standin.Transcript
	standin.Faults

	clock         clock.Clock
	name          string
	queue         updateQueue
	lastMessageID atomic.Int64
	openPollCount atomic.Int64
	filesByID     sync.Map
}

func newAccount(clock clock.Clock, name string) *Account {
	// Starting from the time keeps IDs from repeating after a restart.
	firstID := time.Now().UnixMicro()
	account := &Account{clock: clock, name: name, queue: updateQueue{nextID: firstID, endPoll: func(error) {}}}
	account.lastMessageID.Store(firstID)
	return account
}

// GetCredentials implements standin.Platform.
func (a *Account) GetCredentials() api.ChannelCredentials {
	return api.ChannelCredentials{BotToken: new(standin.DeriveID(a.name, "bot") + ":" + standin.DeriveSecret(a.name, "bot-token"))}
}

// CompleteSetup implements standin.Platform. A polled bot needs no set-up.
func (a *Account) CompleteSetup(context.Context, api.Channel) error { return nil }

// RevokeCredentials makes Telegram refuse the token, also for the poll that is waiting.
func (a *Account) RevokeCredentials() {
	a.Faults.RevokeCredentials()
	a.queue.interruptPoll()
}

// PushUpdate queues an update of kind, such as "message", exactly as given.
func (a *Account) PushUpdate(kind string, content standin.Object) { a.queue.push(kind, content) }

// IsPolled reports whether a getUpdates call is open.
func (a *Account) IsPolled() bool { return a.openPollCount.Load() > 0 }

// CountPendingUpdates returns how many updates no poll has confirmed.
func (a *Account) CountPendingUpdates() int { return a.queue.countUpdates() }

// CountConflicts returns how many polls were ended by another one.
func (a *Account) CountConflicts() int { return a.queue.countConflicts() }

// SendMessage implements standin.Platform. A bot has no app of its own and no ads.
func (a *Account) SendMessage(_ context.Context, customer standin.Customer, message standin.Message) (string, error) {
	if message.IsFromBusiness || message.Ad != nil || len(message.Files) > 1 {
		return "", standin.ErrUnsupported
	}
	message = a.storeMessage(customer, message)
	a.PushUpdate("message", a.encodeMessage(customer, message))
	return message.ID, nil
}

// EditMessage implements standin.Platform.
func (a *Account) EditMessage(_ context.Context, customer standin.Customer, messageID, text string) error {
	message, err := a.RecordEdit(customer, messageID, text)
	if err != nil {
		return err
	}
	encoded := a.encodeMessage(customer, message)
	encoded["edit_date"] = a.clock.Now().Unix()
	a.PushUpdate("edited_message", encoded)
	return nil
}

// DeleteMessage implements standin.Platform. Telegram does not tell a bot about deletions.
func (a *Account) DeleteMessage(context.Context, standin.Customer, string) error {
	return standin.ErrUnsupported
}

// SetReaction implements standin.Platform.
func (a *Account) SetReaction(_ context.Context, customer standin.Customer, messageID, emoji string) error {
	if err := a.RecordCustomerReaction(customer, messageID, emoji); err != nil {
		return err
	}
	reactions := []standin.Object{}
	if emoji != "" {
		reactions = append(reactions, standin.Object{"type": "emoji", "emoji": emoji})
	}
	a.PushUpdate("message_reaction", standin.Object{
		"chat": encodeChat(customer), "message_id": json.Number(messageID), "date": a.clock.Now().Unix(), "new_reaction": reactions,
	})
	return nil
}

// MarkRead implements standin.Platform. Telegram gives a bot no receipts.
func (a *Account) MarkRead(context.Context, standin.Customer) error { return standin.ErrUnsupported }

func (a *Account) storeMessage(customer standin.Customer, message standin.Message) standin.Message {
	message.ID, message.SentAt = strconv.FormatInt(a.lastMessageID.Add(1), 10), cmp.Or(message.SentAt, a.clock.Now())
	a.AddMessage(customer, message)
	return message
}

func (a *Account) encodeBot() standin.Object {
	username := standin.DeriveUsername(a.name) + "_bot"
	return standin.Object{"id": json.Number(standin.DeriveID(a.name, "bot")), "is_bot": true, "first_name": a.name, "username": username}
}

func encodeChat(customer standin.Customer) standin.Object {
	return standin.Object{"id": json.Number(customer.Number), "type": "private", "first_name": customer.Name}
}

func (a *Account) encodeMessage(customer standin.Customer, message standin.Message) standin.Object {
	encoded := standin.Object{
		"message_id": json.Number(message.ID),
		"date":       message.SentAt.Unix(),
		"chat":       encodeChat(customer),
		"from":       standin.Object{"id": json.Number(customer.Number), "is_bot": false, "first_name": customer.Name},
	}
	if message.IsFromBusiness {
		encoded["from"] = a.encodeBot()
	}
	if message.ReplyToID != "" {
		encoded["reply_to_message"] = standin.Object{"message_id": json.Number(message.ReplyToID), "chat": encodeChat(customer)}
	}
	switch {
	case len(message.Files) > 0:
		field, value := a.encodeFile(message.Files[0])
		encoded[field], encoded["caption"] = value, message.Text
	case message.Location != nil:
		encoded["location"] = standin.Object{"latitude": message.Location.Latitude, "longitude": message.Location.Longitude}
		encoded["venue"] = standin.Object{"location": encoded["location"], "title": message.Location.Name, "address": message.Location.Address}
	default:
		encoded["text"] = message.Text
	}
	return encoded
}

func (a *Account) encodeFile(file standin.File) (field string, value any) {
	fileID := rand.Text()
	a.filesByID.Store(fileID, file.Content)
	if file.Kind == api.AttachmentKindImage {
		return "photo", []standin.Object{{"file_id": fileID, "file_size": len(file.Content)}}
	}
	return string(file.Kind), standin.Object{"file_id": fileID, "file_size": len(file.Content), "file_name": file.Name, "mime_type": file.MIME}
}
