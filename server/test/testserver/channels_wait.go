package testserver

import (
	"fmt"
	"slices"

	"github.com/google/uuid"

	"karwan/api"
	"karwan/internal/model"
)

// WaitForChannelStatus returns the channel once it has status.
func (s *Server) WaitForChannelStatus(channelID uuid.UUID, status api.ChannelStatus) (current model.Channel) {
	s.t.Helper()
	s.WaitUntil("the channel is "+string(status), func() bool {
		return s.DB.Where("id = ? AND status = ?", channelID, status).Find(&current).RowsAffected > 0
	})
	return current
}

// WaitForText returns the message with text once it is stored and no longer queued.
func (s *Server) WaitForText(text string) api.Message {
	s.t.Helper()
	return s.WaitForMessageWhere("text = ? AND NOT is_queued", text)
}

// WaitForMessageWhere returns a message of the first organization once it meets an SQL condition.
func (s *Server) WaitForMessageWhere(condition string, arguments ...any) api.Message {
	s.t.Helper()
	var row model.Message
	s.WaitUntil(fmt.Sprintf("a message has %s %v", condition, arguments), func() bool {
		return s.DB.Where(condition, arguments...).Limit(1).Find(&row).RowsAffected > 0
	})
	messages := s.Admin.ListMessages(row.ConversationID)
	return messages[slices.IndexFunc(messages, func(message api.Message) bool { return message.ID == row.ID })]
}
