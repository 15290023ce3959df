package fakes

import (
	"context"
	"slices"
	"sync"
	"testing"

	"karwan/internal/assistant"
)

// ReplyModel gives every question the same reply, and records the questions.
type ReplyModel struct {
	mutex     sync.Mutex
	reply     assistant.Reply
	questions []assistant.Question
	// gate is write-locked while the model is blocked.
	gate sync.RWMutex
}

// NewReplyModel returns a model that replies with text at confidence.
func NewReplyModel(text string, confidence float64) *ReplyModel {
	replyModel := &ReplyModel{}
	replyModel.SetReply(text, confidence)
	return replyModel
}

// SetReply changes the reply to later questions.
func (m *ReplyModel) SetReply(text string, confidence float64) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.reply = assistant.Reply{Text: text, Confidence: confidence}
}

// Block makes each call record its question and then wait until release is called or the test ends.
func (m *ReplyModel) Block(t testing.TB) (release func()) {
	m.gate.Lock()
	release = sync.OnceFunc(m.gate.Unlock)
	t.Cleanup(release)
	return release
}

// ListQuestions returns the question of each call so far, oldest first.
func (m *ReplyModel) ListQuestions() []assistant.Question {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return slices.Clone(m.questions)
}

// GenerateReply implements assistant.ReplyModel.
func (m *ReplyModel) GenerateReply(_ context.Context, question assistant.Question) (assistant.Reply, error) {
	m.mutex.Lock()
	m.questions = append(m.questions, question)
	reply := m.reply
	m.mutex.Unlock()

	m.gate.RLock()
	defer m.gate.RUnlock()
	return reply, nil
}
