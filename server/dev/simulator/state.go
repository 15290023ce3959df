package simulator

import (
	"encoding/json"
	"errors"
	"os"
	"slices"
	"sync"

	"karwan/api"
	"karwan/test/standin"
	"karwan/test/standin/email"
)

// Customer is a customer of the seeded company on one platform.
type Customer struct {
	standin.Customer
	ChannelType api.ChannelType `json:"channelType"`
}

// savedState is what the stand-ins remember, so that stored conversations still work after a restart.
type savedState struct {
	Mailbox   email.Options
	Customers []Customer
	Chats     map[api.ChannelType]json.RawMessage

	path  string
	mutex sync.Mutex
	// isCurrent is false until the chats were loaded or reset, so that a failed start overwrites nothing.
	isCurrent bool
}

func loadState(path string) (*savedState, error) {
	state := &savedState{path: path, Mailbox: email.Options{Address: "sales@zagros.example"}}
	content, err := os.ReadFile(path)
	if errors.Is(err, os.ErrNotExist) {
		return state, nil
	}
	if err != nil {
		return nil, err
	}
	return state, json.Unmarshal(content, state)
}

// LoadChats gives each stand-in the chats of the previous run.
func (w *World) LoadChats() error {
	for channelType, chats := range w.state.Chats {
		if err := w.Platforms[channelType].ImportChats(chats); err != nil {
			return err
		}
	}
	w.state.isCurrent = true
	return nil
}

// ResetChats forgets the previous run, whose database is gone.
func (w *World) ResetChats() {
	w.state.Customers, w.state.isCurrent = nil, true
}

// RegisterCustomer returns the known customer with that number. It remembers a new one that has a name.
func (w *World) RegisterCustomer(channelType api.ChannelType, customer standin.Customer) standin.Customer {
	w.state.mutex.Lock()
	defer w.state.mutex.Unlock()
	for _, known := range w.state.Customers {
		if known.ChannelType == channelType && known.Number == customer.Number {
			return known.Customer
		}
	}
	if customer.Name != "" {
		w.state.Customers = slices.Insert(w.state.Customers, 0, Customer{Customer: customer, ChannelType: channelType})
	}
	return customer
}

// ListCustomers returns the known customers, newest first.
func (w *World) ListCustomers() []Customer {
	w.state.mutex.Lock()
	defer w.state.mutex.Unlock()
	return append([]Customer{}, w.state.Customers...)
}

func (w *World) saveState() (err error) {
	if !w.state.isCurrent {
		return nil
	}
	w.state.Chats = map[api.ChannelType]json.RawMessage{}
	for channelType, platform := range w.Platforms {
		if w.state.Chats[channelType], err = platform.ExportChats(); err != nil {
			return err
		}
	}
	content, err := json.Marshal(w.state)
	if err != nil {
		return err
	}
	return os.WriteFile(w.state.path, content, 0o600)
}
