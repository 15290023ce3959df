package fakes

import (
	"context"
	"sync"

	"karwan/internal/mail"
)

// Mailer records Karwan's own mail.
type Mailer struct {
	mutex    sync.Mutex
	messages []mail.Message
	err      error
}

// Send implements mail.Mailer.
func (m *Mailer) Send(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if m.err == nil {
		m.messages = append(m.messages, message)
	}
	return m.err
}

// SetError makes every later Send fail with err, or succeed when err is nil.
func (m *Mailer) SetError(err error) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.err = err
}

// TakeMessages removes and returns the mail sent to address, oldest first.
func (m *Mailer) TakeMessages(address string) []mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	var taken, remaining []mail.Message
	for _, message := range m.messages {
		if message.To == address {
			taken = append(taken, message)
		} else {
			remaining = append(remaining, message)
		}
	}
	m.messages = remaining
	return taken
}
