package fakes

import (
	"bytes"
	"context"
	"crypto/rand"
	"io"
	"slices"
	"sync"

	"karwan/api"
	"karwan/internal/channel"
)

// Template is the one approved template of Connector.
var Template = api.Template{
	Name: "follow_up", Language: "en", Category: "MARKETING", Text: "Hello {{1}}, are you still interested?", Variables: []string{"1"},
}

// Action is an edit, a deletion or a reaction that Connector received.
type Action struct {
	Type   api.MessageActionType
	Target channel.Target
	Value  string
}

// Connector is a platform that accepts everything and records it.
type Connector struct {
	mutex       sync.Mutex
	sent        []channel.OutboundMessage
	actions     []Action
	sendHook    func(channel.OutboundMessage) error
	actionError error
	media       sync.Map
}

// GetExternalID returns the external ID that Connector gives message.
func GetExternalID(message channel.OutboundMessage) string {
	return "sent:" + message.Key
}

// SetSendHook runs hook at the start of every later send. Its error fails that send.
func (c *Connector) SetSendHook(hook func(channel.OutboundMessage) error) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.sendHook = hook
}

// SetActionError makes every later edit, deletion and reaction fail with err.
func (c *Connector) SetActionError(err error) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.actionError = err
}

// AddMedia returns a reference that DownloadMedia answers with content.
func (c *Connector) AddMedia(content []byte) (reference string) {
	reference = rand.Text()
	c.media.Store(reference, content)
	return reference
}

// ListSent returns the accepted messages, oldest first.
func (c *Connector) ListSent() []channel.OutboundMessage {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return slices.Clone(c.sent)
}

// ListSentTexts returns the text of each accepted message, oldest first.
func (c *Connector) ListSentTexts() []string {
	return api.ToArray(c.ListSent(), func(message channel.OutboundMessage) string { return message.Text })
}

// ListActions returns the accepted actions, oldest first.
func (c *Connector) ListActions() []Action {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return slices.Clone(c.actions)
}

// ValidateAccount implements channel.Connector.
func (c *Connector) ValidateAccount(_ context.Context, account channel.Account) (channel.Profile, error) {
	return channel.Profile{ExternalAccountID: account.ID.String(), AccountName: "@shop"}, nil
}

// SendMessage implements channel.Connector.
func (c *Connector) SendMessage(_ context.Context, _ channel.Account, message channel.OutboundMessage) (string, error) {
	c.mutex.Lock()
	hook := c.sendHook
	c.mutex.Unlock()
	if hook != nil {
		if err := hook(message); err != nil {
			return "", err
		}
	}
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.sent = append(c.sent, message)
	return GetExternalID(message), nil
}

// DownloadMedia implements channel.Connector.
func (c *Connector) DownloadMedia(_ context.Context, _ channel.Account, reference string) (io.ReadCloser, error) {
	content, ok := c.media.Load(reference)
	if !ok {
		return nil, channel.NewError(channel.ClassPermanent, api.ErrorCodeMediaRejected, "media %s does not exist", reference)
	}
	return io.NopCloser(bytes.NewReader(content.([]byte))), nil
}

// EditMessage implements channel.Editor.
func (c *Connector) EditMessage(_ context.Context, _ channel.Account, target channel.Target, text string) error {
	return c.recordAction(Action{Type: api.MessageActionTypeEdit, Target: target, Value: text})
}

// DeleteMessage implements channel.Editor.
func (c *Connector) DeleteMessage(_ context.Context, _ channel.Account, target channel.Target) error {
	return c.recordAction(Action{Type: api.MessageActionTypeDelete, Target: target})
}

// SetReaction implements channel.Reactor.
func (c *Connector) SetReaction(_ context.Context, _ channel.Account, target channel.Target, emoji string) error {
	return c.recordAction(Action{Type: api.MessageActionTypeReact, Target: target, Value: emoji})
}

// ListTemplates implements channel.TemplateLister.
func (c *Connector) ListTemplates(context.Context, channel.Account) ([]api.Template, error) {
	return []api.Template{Template}, nil
}

func (c *Connector) recordAction(action Action) error {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.actionError == nil {
		c.actions = append(c.actions, action)
	}
	return c.actionError
}
