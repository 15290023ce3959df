package app

import (
	"cmp"
	"time"

	"karwan/internal/assistant"
	"karwan/internal/knowledge"
	"karwan/internal/llm"
)

// AssistantOptions replaces parts of the assistant wiring.
type AssistantOptions struct {
	ReplyModel      assistant.ReplyModel
	LLMReplyTimeout time.Duration
}

func (a *App) wireAssistant() error {
	a.Knowledge = knowledge.NewService(a.Resources)
	replyModel, err := a.buildReplyModel()
	if err != nil {
		return err
	}
	a.Assistant = assistant.NewService(a.Resources, a.Inbox, a.Knowledge, replyModel)
	return nil
}

func (a *App) buildReplyModel() (assistant.ReplyModel, error) {
	if a.options.ReplyModel != nil {
		return a.options.ReplyModel, nil
	}
	builtin := assistant.BuiltinModel{GetBase: a.Knowledge.GetBase}
	if a.config.LLMURL == "" {
		return builtin, nil
	}
	client, err := llm.NewClient(a.config.LLMURL, a.config.LLMModel, cmp.Or(a.options.LLMReplyTimeout, llm.DefaultTimeout))
	return assistant.LLMModel{Builtin: builtin, Client: client, Logger: a.Resources.Logger}, err
}
