package standin

import (
	"encoding/json"
	"errors"
	"slices"
	"sync"
	"time"
)

// ErrMessageNotFound is returned for a message ID that the customer's chat does not hold.
var ErrMessageNotFound = errors.New("the chat has no message with this ID")

// Transcript holds one account's chats by Customer.Number. The zero value is ready, and it is safe
// for concurrent use. Embedding it gives a Platform the methods that read and restore chats.
type Transcript struct {
	mutex     sync.Mutex
	customers map[string]Customer
	chats     map[string][]Message
}

// AddMessage appends message to the customer's chat.
func (t *Transcript) AddMessage(customer Customer, message Message) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	if t.chats == nil {
		t.customers, t.chats = map[string]Customer{}, map[string][]Message{}
	}
	if _, isKnown := t.customers[customer.Number]; !isKnown || customer.Name != "" {
		t.customers[customer.Number] = customer
	}
	t.chats[customer.Number] = append(t.chats[customer.Number], message)
}

// UpdateMessage applies update to a message and returns the result.
func (t *Transcript) UpdateMessage(customer Customer, messageID string, update func(*Message)) (Message, error) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	chat := t.chats[customer.Number]
	index := slices.IndexFunc(chat, func(message Message) bool { return message.ID == messageID })
	if index < 0 {
		return Message{}, ErrMessageNotFound
	}
	update(&chat[index])
	return chat[index], nil
}

// RecordEdit replaces the text of a message.
func (t *Transcript) RecordEdit(customer Customer, messageID, text string) (Message, error) {
	return t.UpdateMessage(customer, messageID, func(message *Message) { message.Text, message.IsEdited = text, true })
}

// RecordDeletion erases the content of a message.
func (t *Transcript) RecordDeletion(customer Customer, messageID string) (Message, error) {
	return t.UpdateMessage(customer, messageID, func(message *Message) { message.Text, message.Files, message.IsDeleted = "", nil, true })
}

// RecordCustomerReaction replaces the customer's reaction to a message.
func (t *Transcript) RecordCustomerReaction(customer Customer, messageID, emoji string) error {
	_, err := t.UpdateMessage(customer, messageID, func(message *Message) { message.CustomerReaction = emoji })
	return err
}

// RecordBusinessReaction replaces the business's reaction to a message.
func (t *Transcript) RecordBusinessReaction(customer Customer, messageID, emoji string) error {
	_, err := t.UpdateMessage(customer, messageID, func(message *Message) { message.BusinessReaction = emoji })
	return err
}

// GetMessage returns one message of the customer's chat.
func (t *Transcript) GetMessage(customer Customer, messageID string) (Message, error) {
	return t.UpdateMessage(customer, messageID, func(*Message) {})
}

// ListMessages returns the customer's chat, oldest first.
func (t *Transcript) ListMessages(customer Customer) []Message {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	return append([]Message{}, t.chats[customer.Number]...)
}

// FindCustomer returns the customer with number, if they have a chat.
func (t *Transcript) FindCustomer(number string) (customer Customer, ok bool) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	customer, ok = t.customers[number]
	return customer, ok
}

// HasWrittenSince reports whether the customer sent a message after instant.
func (t *Transcript) HasWrittenSince(customer Customer, instant time.Time) bool {
	return slices.ContainsFunc(t.ListMessages(customer), func(message Message) bool {
		return !message.IsFromBusiness && message.SentAt.After(instant)
	})
}

type exportedTranscript struct {
	Customers map[string]Customer  `json:"customers"`
	Chats     map[string][]Message `json:"chats"`
}

// ExportChats returns every chat as JSON.
func (t *Transcript) ExportChats() ([]byte, error) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	return json.Marshal(exportedTranscript{Customers: t.customers, Chats: t.chats})
}

// ImportChats replaces every chat with the result of ExportChats.
func (t *Transcript) ImportChats(exported []byte) error {
	var imported exportedTranscript
	if err := json.Unmarshal(exported, &imported); err != nil {
		return err
	}
	t.mutex.Lock()
	defer t.mutex.Unlock()
	t.customers, t.chats = imported.Customers, imported.Chats
	return nil
}
